import type NativeSound from "react-native-sound";

import { getTone } from "../../models/Tone";
import type { LogError, TonePlayer } from "./services";

const INFINITE_LOOP_COUNT = -1;

/**
 * Loops a tone from the iOS main bundle or the Android raw resources. It never
 * deactivates the audio session, which all players share on iOS.
 */
export function createSoundPlayer(
  Sound: typeof NativeSound,
  category: "Alarm" | "Playback",
  logError: LogError,
): TonePlayer {
  let currentSound: NativeSound | null = null;
  let volume = 1;

  function startPlayback(sound: NativeSound): void {
    sound.play(() =>
      logError("play tone", new Error("Playback of a looping tone ended")),
    );
  }

  function resumeIfPaused(sound: NativeSound): void {
    sound.getCurrentTime((_positionSec, isPlaying) => {
      if (!isPlaying && sound === currentSound) {
        startPlayback(sound);
      }
    });
  }

  function stop(): void {
    currentSound?.release();
    currentSound = null;
  }

  return {
    play(toneId) {
      stop();
      // Android selects the audio stream when the sound is created.
      Sound.setCategory(category);
      const { file } = getTone(toneId);
      const sound = new Sound(file, Sound.MAIN_BUNDLE, (error: unknown) => {
        if (error) {
          logError(`load tone ${file}`, error);
        } else if (sound === currentSound) {
          sound.setNumberOfLoops(INFINITE_LOOP_COUNT).setVolume(volume);
          startPlayback(sound);
        } else {
          // release had no effect while the sound was loading.
          sound.release();
        }
      });
      currentSound = sound;
    },
    stop,
    // A ring sets its volume several times a second, so this also resumes
    // playback after an audio interruption or a route change.
    setVolume(newVolume) {
      volume = newVolume;
      if (currentSound?.isLoaded()) {
        currentSound.setVolume(volume);
        resumeIfPaused(currentSound);
      }
    },
  };
}
