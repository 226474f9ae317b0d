import type { Composition, Note } from "../sequencer";
import {
  createDecay,
  createHarmonics,
  createVibrato,
  type Voice,
} from "../synthesizer";

/** The Fourier series of a pulse wave that is high for dutyCycle of its period. */
function createPulseVoice({ durationSec }: Note, dutyCycle: number): Voice {
  return {
    durationSec: 0.92 * durationSec,
    attackSec: 0.002,
    releaseSec: 0.012,
    pitchBend: createVibrato({
      rateHz: 7,
      depthSemitones: 0.3,
      fadeInSec: 0.35,
    }),
    partials: createHarmonics(24, (harmonic) => ({
      amplitude: Math.sin(Math.PI * harmonic * dutyCycle) / harmonic,
      phaseRad: Math.PI / 2,
      envelope: createDecay(0.5),
    })),
  };
}

/** Sixteenth-note runs on two pulse channels. C major, 4/4, 160 BPM. */
export const ARCADE: Composition = {
  tracks: [
    {
      createVoice: (note) => createPulseVoice(note, 0.5),
      gain: 1,
      stepsPerBar: 16,
      bars: [
        "C5 E5 G5 C6 E6 - C6 . G6 - E6 . C6 D6 E6 .",
        "C5 E5 A5 C6 E6 - C6 . A6 - E6 . C6 B5 A5 .",
        "F5 A5 C6 F6 E6 F6 C6 A5 F5 A5 C6 F6 A6 - F6 .",
        "G6 F6 E6 D6 B5 - G5 . D6 - - - . G5 F5 D5",
        "C5 E5 G5 C6 E6 - C6 . G6 - E6 . C6 E6 G6 .",
        "A6 G6 E6 C6 A5 - C6 . E6 - A6 . G6 E6 C6 .",
        "D6 F6 A6 F6 D6 A5 F5 A5 G5 B5 D6 G6 F6 D6 B5 D6",
        "C6 - G5 . E6 - D6 . C6 - - - - - . .",
        "A5 . A5 C6 F6 - - . E6 . F6 . A6 - F6 .",
        "B5 . B5 D6 G6 - - . F6 . G6 . B6 - G6 .",
        "E5 G5 B5 E6 G5 B5 E6 G6 B5 E6 G6 B6 G6 E6 B5 G5",
        "A5 - C6 . E6 - G6 . A6 - - - . E6 C6 A5",
        "G#5 C6 D#6 G#6 D#6 C6 G#5 C6 D#6 - G#6 . G#6 - - .",
        "A#5 D6 F6 A#6 F6 D6 A#5 D6 F6 - A#6 . A#6 - - .",
        "C6 E6 G6 C7 G6 E6 C6 E6 G6 - C7 . C7 - - -",
        "B6 A6 G6 F6 E6 D6 C6 B5 A5 G5 F5 E5 D5 - G5 .",
      ],
    },
    {
      createVoice: (note) => createPulseVoice(note, 0.125),
      gain: 0.7,
      stepsPerBar: 8,
      bars: [
        "C3 C4 G3 C4 C3 C4 G3 C4",
        "A2 A3 E3 A3 A2 A3 E3 A3",
        "F3 F4 C4 F4 F3 F4 C4 F4",
        "G3 G4 D4 G4 G3 F3 E3 D3",
        "C3 C4 G3 C4 C3 C4 G3 C4",
        "A2 A3 E3 A3 A2 A3 E3 A3",
        "D3 D4 A3 D4 G3 G4 D4 G4",
        "C3 C4 G3 B3 C4 C3 D3 E3",
        "F3 F4 C4 F4 F3 F4 C4 F4",
        "G3 G4 D4 G4 G3 G4 D4 G4",
        "E3 E4 B3 E4 E3 E4 B3 E4",
        "A2 A3 E3 A3 A2 A3 E3 A3",
        "G#3 G#4 D#4 G#4 G#3 G#4 D#4 G#4",
        "A#3 A#4 F4 A#4 A#3 A#4 F4 A#4",
        "C4 G4 E4 G4 C4 G4 E4 C4",
        "G3 G4 D4 G4 G3 F3 G3 B3",
      ],
    },
  ],
};
