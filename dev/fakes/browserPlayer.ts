import type { AlarmPlayer, TonePlayer } from "../../src/core/platform/services";
import { getTone } from "../../src/models/Tone";
import {
  isVibratingAtom,
  panelMessageAtom,
  playingToneIdAtom,
  previewStore,
  volumeAtom,
} from "../previewState";

const TONE_URLS = import.meta.glob<string>("../../assets/tones/*.wav", {
  eager: true,
  import: "default",
});

export function createBrowserTonePlayer(): TonePlayer {
  const audio = new Audio();
  audio.loop = true;
  return {
    play(toneId) {
      audio.src = TONE_URLS[`../../assets/tones/${getTone(toneId).file}`];
      audio.play().catch((error: DOMException) => {
        // AbortError only means that stop or another play came first.
        if (error.name !== "AbortError") {
          previewStore.set(panelMessageAtom, {
            text: `The browser did not play the tone: ${error.message}`,
            isError: true,
          });
        }
      });
    },
    stop: () => audio.pause(),
    setVolume(volume) {
      audio.volume = volume;
    },
  };
}

/** Plays like the tone player, and shows its state in the control panel. */
export function createBrowserAlarmPlayer(): AlarmPlayer {
  const player = createBrowserTonePlayer();
  return {
    play(toneId) {
      player.play(toneId);
      previewStore.set(playingToneIdAtom, toneId);
    },
    stop() {
      player.stop();
      previewStore.set(playingToneIdAtom, null);
      previewStore.set(isVibratingAtom, false);
    },
    setVolume(volume) {
      player.setVolume(volume);
      previewStore.set(volumeAtom, volume);
    },
    setVibrating: (isVibrating) =>
      previewStore.set(isVibratingAtom, isVibrating),
  };
}
