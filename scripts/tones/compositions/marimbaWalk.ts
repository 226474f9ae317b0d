import type { Composition, Note } from "../sequencer";
import { createDecay, type Voice } from "../synthesizer";

/**
 * A marimba bar has modes near 1, 4 and 10 times its pitch, and a lower bar
 * decays more slowly. The three short partials are the mallet impact.
 */
function createMarimbaVoice({ frequencyHz }: Note): Voice {
  const decaySec = 6 / Math.sqrt(frequencyHz);
  return {
    durationSec: 5 * decaySec,
    attackSec: 0.002,
    releaseSec: decaySec,
    partials: [
      { ratio: 1, amplitude: 1, envelope: createDecay(decaySec) },
      { ratio: 3.98, amplitude: 0.42, envelope: createDecay(decaySec / 4) },
      { ratio: 9.9, amplitude: 0.1, envelope: createDecay(decaySec / 12) },
      { ratio: 1.62, amplitude: 0.2, envelope: createDecay(0.01) },
      { ratio: 2.71, amplitude: 0.18, envelope: createDecay(0.008) },
      { ratio: 5.83, amplitude: 0.1, envelope: createDecay(0.006) },
    ],
  };
}

/** A syncopated melody over even quarter notes. G major, 4/4, 120 BPM. */
export const MARIMBA_WALK: Composition = {
  reverb: { decaySec: 1, wetGain: 0.25 },
  tracks: [
    {
      createVoice: createMarimbaVoice,
      gain: 1,
      stepsPerBar: 8,
      bars: [
        "B5 . D6 B5 G5 A5 B5 D6",
        "E6 . C6 G5 . C6 E6 C6",
        "B5 . D6 B5 G5 A5 B5 G5",
        "A5 . F#5 D5 . F#5 A5 C6",
        "B5 . D6 B5 G5 B5 D6 G6",
        "E6 . G6 E6 . D6 C6 E6",
        "D6 . A5 D6 . C6 B5 A5",
        "G5+B5 . D5 G5 . A5 B5 D6",
        "B5+E6 . G6 E6 B5 G5 B5 E6",
        "C6+E6 . G6 E6 C6 G5 C6 D6",
        "C6+E6 . C6 A5 . B5 C6 E6",
        "A5+D6 . F#6 D6 A5 F#5 G5 A5",
      ],
    },
    {
      createVoice: createMarimbaVoice,
      gain: 0.5,
      stepsPerBar: 4,
      bars: [
        "G4 D5+G5 B4 D5+G5",
        "C5 E5+G5 G4 E5+G5",
        "G4 D5+G5 B4 D5+G5",
        "D4 D5+F#5 A4 D5+F#5",
        "G4 D5+G5 B4 D5+G5",
        "C5 E5+G5 A4 E5+A5",
        "D5 F#5+A5 A4 D5+F#5",
        "G4 B4+D5 G4 D5+F#5",
        "E4 E5+G5 B4 E5+G5",
        "C5 E5+G5 G4 E5+G5",
        "A4 E5+A5 C5 E5+A5",
        "D5 F#5+A5 A4 C5+D5",
      ],
    },
  ],
};
