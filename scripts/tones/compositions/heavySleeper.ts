import type { Composition, Note } from "../sequencer";
import {
  applySchroederPhases,
  createDecay,
  createHarmonics,
  type Voice,
} from "../synthesizer";

const FORMANTS = [
  { centerHz: 750, widthHz: 300, gain: 1 },
  { centerHz: 1400, widthHz: 450, gain: 0.7 },
  { centerHz: 2700, widthHz: 800, gain: 0.4 },
];
const MIN_HARMONIC_GAIN = 0.04;
const BANDWIDTH_HZ = 5000;
const ROUGHNESS_RATE_HZ = 32;
const ONSET_BEND_SEMITONES = -5;
const NOTE_GAP_SEC = 0.05;

function getFormantGain(frequencyHz: number): number {
  return FORMANTS.reduce(
    (sum, { centerHz, widthHz, gain }) =>
      sum + gain * Math.exp(-(((frequencyHz - centerHz) / widthHz) ** 2)),
    MIN_HARMONIC_GAIN,
  );
}

function getRoughnessGain(timeSec: number): number {
  return 1 + 0.25 * Math.sin(2 * Math.PI * ROUGHNESS_RATE_HZ * timeSec);
}

/**
 * A phone speaker cannot reproduce these fundamentals, so FORMANTS put the
 * energy in the harmonics, whose spacing is heard as the low pitch.
 */
function createKlaxonVoice({ frequencyHz, durationSec }: Note): Voice {
  const harmonicCount = Math.floor(BANDWIDTH_HZ / frequencyHz);
  const onsetBend = createDecay(durationSec / 6);
  return {
    durationSec: durationSec - NOTE_GAP_SEC,
    attackSec: 0.006,
    releaseSec: 0.02,
    pitchBend: (timeSec) => ONSET_BEND_SEMITONES * onsetBend(timeSec),
    partials: applySchroederPhases(
      createHarmonics(harmonicCount, (harmonic) => ({
        amplitude: getFormantGain(harmonic * frequencyHz),
        envelope: getRoughnessGain,
      })),
    ),
  };
}

/** Klaxon tritones and semitones in an irregular rhythm. 4/4, 120 BPM. */
export const HEAVY_SLEEPER: Composition = {
  tracks: [
    {
      createVoice: createKlaxonVoice,
      gain: 1,
      stepsPerBar: 8,
      bars: [
        "A2 - A2 - D#3 - - .",
        "A2 - A2 - D#3 D#3 D#3 .",
        "A2 A2 A#2 - A2 A2 E3 -",
        "D#3 - - - - - - .",
        "C3 - F#3 - C3 - F#3 -",
        "C3 C3 C3 . F#3 - - .",
        "B2 F3 B2 F3 A#2 E3 A#2 E3",
        "G2 - - - G#2 - - .",
        "A2 - - D#3 - - A2 A2",
        "E3 - - A#2 - - E3 E3",
        "A2 A#2 B2 C3 C#3 D3 D#3 E3",
        "G3 - - - D#3 D#3 D#3 .",
      ],
    },
  ],
};
