import type { Composition, Note } from "../sequencer";
import {
  createDecay,
  createHarmonics,
  createVibrato,
  type Voice,
} from "../synthesizer";

const PAD_CROSSFADE_SEC = 0.8;

/** The detuned pairs beat slowly, and the inharmonic partials form the strike. */
function createBellVoice(): Voice {
  return {
    durationSec: 3,
    attackSec: 0.004,
    releaseSec: 1,
    partials: [
      { ratio: 0.5, amplitude: 0.1, envelope: createDecay(0.9) },
      { ratio: 1, amplitude: 1, envelope: createDecay(0.65) },
      { ratio: 1.003, amplitude: 0.2, envelope: createDecay(0.8) },
      { ratio: 2, amplitude: 0.34, envelope: createDecay(0.4) },
      { ratio: 2.005, amplitude: 0.12, envelope: createDecay(0.45) },
      { ratio: 3.01, amplitude: 0.2, envelope: createDecay(0.25) },
      { ratio: 4.17, amplitude: 0.12, envelope: createDecay(0.14) },
      { ratio: 5.43, amplitude: 0.06, envelope: createDecay(0.08) },
      { ratio: 6.8, amplitude: 0.03, envelope: createDecay(0.04) },
    ],
  };
}

function createPadVoice({ durationSec }: Note): Voice {
  return {
    durationSec: durationSec + PAD_CROSSFADE_SEC,
    attackSec: PAD_CROSSFADE_SEC,
    releaseSec: PAD_CROSSFADE_SEC,
    pitchBend: createVibrato({ rateHz: 4, depthSemitones: 0.05, fadeInSec: 1 }),
    partials: createHarmonics(4, (harmonic) => ({
      amplitude: 1 / harmonic ** 1.5,
    })),
  };
}

/** Rising bell arpeggios over a soft pad. D major, 4/4, 80 BPM. */
export const FIRST_LIGHT: Composition = {
  reverb: { decaySec: 2, wetGain: 0.25 },
  tracks: [
    {
      createVoice: createBellVoice,
      gain: 1,
      stepsPerBar: 8,
      bars: [
        "D5 F#5 A5 D6 E6 - F#6 -",
        "D5 G5 B5 D6 G6 - - -",
        "D5 F#5 A5 B5 D6 - F#6 -",
        "E5 A5 B5 C#6 E6 - - -",
        "F#5 A5 D6 E6 F#6 - A6 -",
        "G5 B5 D6 E6 G6 A6 B6 -",
        "E5 G5 B5 D6 E6 - G6 -",
        "C#5 E5 A5 C#6 E6 - A6 -",
      ],
    },
    {
      createVoice: createPadVoice,
      gain: 0.11,
      stepsPerBar: 1,
      bars: [
        "D4+A4+F#5",
        "G4+B4+D5",
        "F#4+B4+D5",
        "E4+A4+C#5",
        "F#4+A4+D5",
        "G4+B4+D5",
        "G4+B4+E5",
        "A4+C#5+E5",
      ],
    },
  ],
};
