import type { Composition, Note } from "../sequencer";
import { getCosineRamp } from "../signal";
import { createVibrato, type SinePartial, type Voice } from "../synthesizer";

const WHISTLE_PARTIALS: SinePartial[] = [
  { ratio: 1, amplitude: 1 },
  { ratio: 2, amplitude: 0.1 },
  { ratio: 3, amplitude: 0.03 },
];
const TRILL_RATE_HZ = 24;
const MIN_TRILL_DURATION_SEC = 0.3;

function createChirpVoice(durationSec: number, startSemitones: number): Voice {
  return {
    durationSec: 0.8 * durationSec,
    attackSec: 0.012,
    releaseSec: 0.03,
    pitchBend: (timeSec) =>
      startSemitones * (1 - getCosineRamp(timeSec / (0.6 * durationSec))),
    partials: WHISTLE_PARTIALS,
  };
}

function getTrillGain(timeSec: number): number {
  return 0.65 + 0.35 * Math.cos(2 * Math.PI * TRILL_RATE_HZ * timeSec);
}

function createTrillVoice(durationSec: number): Voice {
  return {
    durationSec,
    attackSec: 0.03,
    releaseSec: 0.12,
    pitchBend: createVibrato({
      rateHz: TRILL_RATE_HZ,
      depthSemitones: 1.6,
      fadeInSec: 0.04,
    }),
    partials: WHISTLE_PARTIALS.map((partial) => ({
      ...partial,
      envelope: getTrillGain,
    })),
  };
}

/** A long note is a trill; a short one glides from startSemitones to its pitch. */
function createBirdVoice({ durationSec }: Note, startSemitones: number): Voice {
  return durationSec >= MIN_TRILL_DURATION_SEC
    ? createTrillVoice(durationSec)
    : createChirpVoice(durationSec, startSemitones);
}

/** Rising chirps alternate with falling ones. C pentatonic, 4/4, 120 BPM. */
export const EARLY_BIRD: Composition = {
  reverb: { decaySec: 0.9, wetGain: 0.25 },
  tracks: [
    {
      createVoice: (note) => createBirdVoice(note, -7),
      gain: 1,
      stepsPerBar: 16,
      bars: [
        "E7 E7 G7 - . E7 E7 G7 - . . . . . . .",
        "E7 E7 G7 A7 G7 - - - . . . . . . . .",
        "D7 D7 E7 - . D7 D7 G7 - . . . . . . .",
        "C7 D7 E7 G7 E7 - - - - . . . . . . .",
        ". . . . G7 G7 G7 . . . . . A7 A7 A7 .",
        ". . . . . . E7 G7 E7 G7 A7 - - - . .",
        "G7 . . G7 . . E7 . . E7 . . D7 E7 G7 .",
        "A7 G7 E7 D7 E7 - - - . . . . . . . .",
        "E7 E7 G7 - . E7 E7 A7 - . . . . . . .",
        "G7 G7 G7 G7 A7 - - - . . . . . . E7 G7",
        ". . E7 G7 . . G7 A7 . . G7 - - - - .",
        "C7 D7 E7 G7 A7 G7 E7 - - - . . . . . .",
      ],
    },
    {
      createVoice: (note) => createBirdVoice(note, 8),
      gain: 0.85,
      stepsPerBar: 16,
      bars: [
        ". . . . . . . . . . C7 C7 A6 - . .",
        ". . . . . . . . . D7 C7 A6 G6 - . .",
        ". . . . . . . . . . A6 A6 G6 - . .",
        ". . . . . . . . . G6 A6 C7 - - - .",
        "C7 C7 A6 . . . . . D7 D7 C7 . . . . .",
        "D7 C7 A6 G6 - . . . . . . . . . C7 .",
        ". C7 . . C7 . . A6 . . A6 . . . . .",
        ". . . . . . . . G6 G6 G6 D7 - - - .",
        ". . . . . . . . . . C7 C7 C7 A6 - .",
        ". . . . . . . . D7 D7 C7 C7 A6 . . .",
        "C7 A6 . . D7 C7 . . D7 C7 . . . . . .",
        ". . . . . . . . . . A6 G6 C7 - - .",
      ],
    },
  ],
};
