export const TONE_GROUPS = ["gentle", "lively", "loud"] as const;

const TONE_DURATION_SEC = 24;

/**
 * The bundled tones. `file` is a name in assets/tones. The display name is the
 * `tones.<id>.name` translation.
 */
export const TONES = [
  {
    id: "first-light",
    group: "gentle",
    file: "first_light.wav",
    durationSec: TONE_DURATION_SEC,
  },
  {
    id: "marimba-walk",
    group: "gentle",
    file: "marimba_walk.wav",
    durationSec: TONE_DURATION_SEC,
  },
  {
    id: "music-box",
    group: "gentle",
    file: "music_box.wav",
    durationSec: TONE_DURATION_SEC,
  },
  {
    id: "early-bird",
    group: "lively",
    file: "early_bird.wav",
    durationSec: TONE_DURATION_SEC,
  },
  {
    id: "bugle-call",
    group: "lively",
    file: "bugle_call.wav",
    durationSec: TONE_DURATION_SEC,
  },
  {
    id: "arcade",
    group: "lively",
    file: "arcade.wav",
    durationSec: TONE_DURATION_SEC,
  },
  {
    id: "bedside-beeper",
    group: "loud",
    file: "bedside_beeper.wav",
    durationSec: TONE_DURATION_SEC,
  },
  {
    id: "heavy-sleeper",
    group: "loud",
    file: "heavy_sleeper.wav",
    durationSec: TONE_DURATION_SEC,
  },
] as const;

export type Tone = (typeof TONES)[number];

export const DEFAULT_TONE: Tone = TONES[0];

/** Returns DEFAULT_TONE for an unknown toneId. */
export function getTone(toneId: string): Tone {
  return TONES.find((tone) => tone.id === toneId) ?? DEFAULT_TONE;
}
