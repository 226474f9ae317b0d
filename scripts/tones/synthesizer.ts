import {
  getCosineRamp,
  getSampleCount,
  measurePeak,
  SAMPLE_RATE_HZ,
} from "./signal";

/** Leaves room below the Nyquist frequency for modulation sidebands. */
const MAX_PARTIAL_HZ = 10_000;
const SEMITONES_PER_OCTAVE = 12;

type TimeFunction = (timeSec: number) => number;

export interface SinePartial {
  /** Frequency as a multiple of the fundamental. */
  ratio: number;
  amplitude: number;
  phaseRad?: number;
  envelope?: TimeFunction;
}

/** The synthesis parameters of one note. */
export interface Voice {
  /** Includes attackSec and releaseSec. */
  durationSec: number;
  attackSec: number;
  releaseSec: number;
  /** Pitch offset in semitones. */
  pitchBend?: TimeFunction;
  partials: SinePartial[];
}

export function transposeFrequency(
  frequencyHz: number,
  semitones: number,
): number {
  return frequencyHz * 2 ** (semitones / SEMITONES_PER_OCTAVE);
}

export function createDecay(timeConstantSec: number): TimeFunction {
  return (timeSec) => Math.exp(-timeSec / timeConstantSec);
}

export function createVibrato(options: {
  rateHz: number;
  depthSemitones: number;
  fadeInSec: number;
}): TimeFunction {
  return (timeSec) =>
    options.depthSemitones *
    getCosineRamp(timeSec / options.fadeInSec) *
    Math.sin(2 * Math.PI * options.rateHz * timeSec);
}

/** Returns the partials with the ratios 1 to harmonicCount. */
export function createHarmonics(
  harmonicCount: number,
  createPartial: (harmonic: number) => Omit<SinePartial, "ratio">,
): SinePartial[] {
  return Array.from({ length: harmonicCount }, (_, index) => ({
    ratio: index + 1,
    ...createPartial(index + 1),
  }));
}

/**
 * Sets the phases that give harmonics a low crest factor (Schroeder's formula),
 * so the same spectrum is louder at the same peak level.
 */
export function applySchroederPhases(harmonics: SinePartial[]): SinePartial[] {
  const powers = harmonics.map(({ amplitude }) => amplitude ** 2);
  const totalPower = powers.reduce((sum, power) => sum + power);
  let cumulativePower = 0;
  let phaseRad = 0;
  return harmonics.map((harmonic, index) => {
    phaseRad -= (2 * Math.PI * cumulativePower) / totalPower;
    cumulativePower += powers[index];
    return { ...harmonic, phaseRad };
  });
}

/** Additive synthesis. Omits partials above MAX_PARTIAL_HZ, so none aliases. */
export function synthesizeVoice(
  voice: Voice,
  frequencyHz: number,
): Float64Array {
  const frequenciesHz = Float64Array.from(
    { length: getSampleCount(voice.durationSec) },
    (_, index) =>
      transposeFrequency(
        frequencyHz,
        voice.pitchBend?.(index / SAMPLE_RATE_HZ) ?? 0,
      ),
  );
  const maxRatio = MAX_PARTIAL_HZ / measurePeak(frequenciesHz);
  const partials = voice.partials.filter(({ ratio }) => ratio <= maxRatio);

  const samples = new Float64Array(frequenciesHz.length);
  let fundamentalPhaseRad = 0;
  for (let index = 0; index < samples.length; index++) {
    const timeSec = index / SAMPLE_RATE_HZ;
    for (const { ratio, amplitude, phaseRad = 0, envelope } of partials) {
      samples[index] +=
        amplitude *
        (envelope?.(timeSec) ?? 1) *
        Math.sin(ratio * fundamentalPhaseRad + phaseRad);
    }
    samples[index] *=
      getCosineRamp(timeSec / voice.attackSec) *
      getCosineRamp((voice.durationSec - timeSec) / voice.releaseSec);
    fundamentalPhaseRad +=
      (2 * Math.PI * frequenciesHz[index]) / SAMPLE_RATE_HZ;
  }
  return samples;
}
