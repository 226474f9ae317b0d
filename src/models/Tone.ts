export const TONE_GROUPS = ["gentle", "lively", "loud"] as const;

/**
 * The bundled tones. `file` is a name in assets/tones. The display name is the
 * `tones.<id>.name` translation.
 */
export const TONES = [
  {
    id: "first-light",
    group: "gentle",
    file: "first_light.wav",
    durationSec: 24,
  },
  {
    id: "marimba-walk",
    group: "gentle",
    file: "marimba_walk.wav",
    durationSec: 24,
  },
  { id: "music-box", group: "gentle", file: "music_box.wav", durationSec: 24 },
  {
    id: "early-bird",
    group: "lively",
    file: "early_bird.wav",
    durationSec: 24,
  },
  {
    id: "bugle-call",
    group: "lively",
    file: "bugle_call.wav",
    durationSec: 24,
  },
  { id: "arcade", group: "lively", file: "arcade.wav", durationSec: 24 },
  {
    id: "bedside-beeper",
    group: "loud",
    file: "bedside_beeper.wav",
    durationSec: 24,
  },
  {
    id: "heavy-sleeper",
    group: "loud",
    file: "heavy_sleeper.wav",
    durationSec: 24,
  },
] as const;

export type Tone = (typeof TONES)[number];

export const DEFAULT_TONE: Tone = TONES[0];

/** Returns DEFAULT_TONE for an unknown toneId. */
export function getTone(toneId: string): Tone {
  return TONES.find((tone) => tone.id === toneId) ?? DEFAULT_TONE;
}
