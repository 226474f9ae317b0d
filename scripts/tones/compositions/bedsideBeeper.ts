import type { Composition, Note } from "../sequencer";
import type { Voice } from "../synthesizer";

/** A piezoelectric buzzer, gated on for 65% of the note. */
function createBeepVoice({ durationSec }: Note): Voice {
  return {
    durationSec: 0.65 * durationSec,
    attackSec: 0.003,
    releaseSec: 0.008,
    partials: [
      { ratio: 1, amplitude: 1 },
      { ratio: 2, amplitude: 0.12 },
      { ratio: 3, amplitude: 0.25 },
      { ratio: 4, amplitude: 0.04 },
    ],
  };
}

/** Four beeps every second, on one pitch at first and then on changing pitches. */
export const BEDSIDE_BEEPER: Composition = {
  reverb: { decaySec: 0.3, wetGain: 0.1 },
  tracks: [
    {
      createVoice: createBeepVoice,
      gain: 1,
      stepsPerBar: 16,
      bars: [
        "C7 C7 C7 C7 . . . . C7 C7 C7 C7 . . . .",
        "C7 C7 C7 C7 . . . . C7 C7 C7 C7 . . . .",
        "C7 C7 C7 C7 . . . . C7 C7 C7 C7 . . . .",
        "C7 C7 C7 C7 . . . . C7 C7 C7 E7 . . . .",
        "D7 D7 D7 D7 . . . . D7 D7 D7 D7 . . . .",
        "D7 D7 D7 D7 . . . . D7 D7 D7 F7 . . . .",
        "E7 E7 E7 E7 . . . . E7 E7 E7 E7 . . . .",
        "E7 E7 E7 E7 . . . . E7 E7 E7 G7 . . . .",
        "G7 E7 G7 E7 . . . . G7 E7 G7 E7 . . . .",
        "F7 D7 F7 D7 . . . . F7 D7 F7 D7 . . . .",
        "E7 C7 E7 C7 . . . . C7 D7 E7 G7 . . . .",
        "G7 G7 G7 G7 . . . . G7 F7 E7 D7 . . . .",
      ],
    },
  ],
};
