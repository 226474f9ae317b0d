import type { Composition } from "../sequencer";
import { createDecay, type Voice } from "../synthesizer";

/** A plucked steel tine; the second mode of a cantilever has the ratio 6.27. */
function createTineVoice(): Voice {
  return {
    durationSec: 2,
    attackSec: 0.0015,
    releaseSec: 0.6,
    partials: [
      { ratio: 1, amplitude: 1, envelope: createDecay(0.42) },
      { ratio: 1.002, amplitude: 0.15, envelope: createDecay(0.5) },
      { ratio: 2, amplitude: 0.2, envelope: createDecay(0.22) },
      { ratio: 3, amplitude: 0.08, envelope: createDecay(0.12) },
      { ratio: 4.4, amplitude: 0.12, envelope: createDecay(0.012) },
      { ratio: 6.27, amplitude: 0.22, envelope: createDecay(0.07) },
    ],
  };
}

/** A high waltz over broken chords. C major, 3/4, 120 BPM. */
export const MUSIC_BOX: Composition = {
  reverb: { decaySec: 0.8, wetGain: 0.25 },
  tracks: [
    {
      createVoice: createTineVoice,
      gain: 1,
      stepsPerBar: 6,
      bars: [
        "E6 - G6 - C7 G6",
        "A6 - E6 - C6 E6",
        "F6 - A6 - D7 A6",
        "B6 - G6 - D6 -",
        "E6 - G6 - C7 D7",
        "E7 - C7 - A6 C7",
        "D7 - A6 F6 A6 C7",
        "B6 - - - G6 -",
        "A6 C7 F7 - C7 A6",
        "G6 C7 E7 - C7 G6",
        "F6 A6 D7 - A6 F6",
        "E6 G#6 B6 - E7 -",
        "C7 - A6 - E6 A6",
        "C7 - A6 - F6 A6",
        "G6 - D7 - B6 D7",
        "C7 - - - G6 D6",
      ],
    },
    {
      createVoice: createTineVoice,
      gain: 0.5,
      stepsPerBar: 3,
      bars: [
        "C5 G5 E5+C6",
        "A4 E5 A5",
        "D5 A5 F5+D6",
        "G4 D5 G5+B5",
        "C5 G5 E5+C6",
        "A4 E5 A5+C6",
        "D5 A5 F5+D6",
        "G5 B5+D6 B5+D6",
        "F5 A5 C6",
        "E5 G5 C6",
        "D5 F5 A5",
        "E5 G#5 B5",
        "A4 E5 A5+C6",
        "F5 A5 C6",
        "G5 B5 F5+D6",
        "C5 E5+C6 G5",
      ],
    },
  ],
};
