import type { Composition, Note } from "../sequencer";
import { getCosineRamp } from "../signal";
import {
  applySchroederPhases,
  createDecay,
  createHarmonics,
  createVibrato,
  type Voice,
} from "../synthesizer";

const FORMANT_HZ = 1400;
const NOTE_GAP_SEC = 0.015;
const ONSET_BEND_SEMITONES = -0.7;
const REST_BAR = ". . . . . . . . . . . .";

function getFormantGain(frequencyHz: number): number {
  const ratio = frequencyHz / FORMANT_HZ;
  return ratio / (1 + ratio ** 3.2);
}

/** A brass note starts flat, and its upper harmonics start later and end sooner. */
function createBugleVoice(note: Note): Voice {
  const durationSec = note.durationSec - NOTE_GAP_SEC;
  const onsetBend = createDecay(0.02);
  const accent = createDecay(0.1);
  const vibrato = createVibrato({
    rateHz: 5.5,
    depthSemitones: 0.12,
    fadeInSec: 0.6,
  });
  const harmonics = createHarmonics(16, (harmonic) => {
    const rampSec = 0.01 + 0.006 * harmonic;
    return {
      amplitude: getFormantGain(harmonic * note.frequencyHz),
      envelope: (timeSec) =>
        getCosineRamp(timeSec / rampSec) *
        getCosineRamp((durationSec - timeSec) / rampSec) *
        (1 + 0.5 * accent(timeSec)),
    };
  });
  return {
    durationSec,
    attackSec: 0.008,
    releaseSec: 0.025,
    pitchBend: (timeSec) =>
      ONSET_BEND_SEMITONES * onsetBend(timeSec) + vibrato(timeSec),
    partials: applySchroederPhases(harmonics),
  };
}

/** A fanfare on a bugle's natural harmonics, solo then duet. C major, 12/8, 120 BPM. */
export const BUGLE_CALL: Composition = {
  reverb: { decaySec: 1.3, wetGain: 0.3 },
  tracks: [
    {
      createVoice: createBugleVoice,
      gain: 1,
      stepsPerBar: 12,
      bars: [
        "C5 C5 C5 G5 - - E5 - C5 G5 - -",
        "E5 E5 E5 G5 - E5 C5 - E5 G4 - -",
        "C5 C5 C5 G5 - - E5 - G5 C6 - -",
        "G5 - E5 C5 - E5 G5 - - - - .",
        "E5 - E5 E5 C5 E5 G5 - G5 G5 E5 G5",
        "C6 - - G5 - E5 G5 - - - - .",
        "E5 - E5 E5 C5 E5 G5 - E5 C5 - E5",
        "G4 G4 G4 C5 - E5 C5 - - - - .",
        "G5 G5 G5 C6 - - G5 - E5 C6 - -",
        "G5 G5 G5 E5 E5 E5 C5 E5 G5 E5 - -",
        "C5 C5 C5 E5 E5 E5 G5 G5 G5 C6 - G5",
        "C6 - - - - - - - . G4 - G4",
      ],
    },
    {
      createVoice: createBugleVoice,
      gain: 0.5,
      stepsPerBar: 12,
      bars: [
        REST_BAR,
        REST_BAR,
        REST_BAR,
        ". . . . . . . . . G4 G4 G4",
        "C5 - C5 C5 G4 C5 E5 - E5 E5 C5 E5",
        "E5 - - E5 - C5 E5 - - C5 C5 C5",
        "C5 - C5 C5 G4 C5 E5 - C5 G4 - C5",
        ". . . G4 - C5 G4 - - G4 C5 E5",
        "E5 E5 E5 E5 - - E5 - C5 E5 - -",
        "E5 E5 E5 C5 C5 C5 G4 C5 E5 C5 - -",
        "G4 G4 G4 C5 C5 C5 E5 E5 E5 E5 - E5",
        "E5 - - C5 E5 G5 E5 - . . . .",
      ],
    },
  ],
};
