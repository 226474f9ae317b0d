/** Half of the 48 kHz output rate of phones; keeps all tones under 10 MB. */
export const SAMPLE_RATE_HZ = 24_000;

export const PCM_FULL_SCALE = 2 ** 15;

export function getSampleCount(durationSec: number): number {
  return Math.round(durationSec * SAMPLE_RATE_HZ);
}

export function convertDbToAmplitude(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

export function measurePeak(samples: Float64Array): number {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

export function measureMeanSquare(samples: Float64Array): number {
  return samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
}

/** A raised-cosine ramp: 0 for progress <= 0, and 1 for progress >= 1. */
export function getCosineRamp(progress: number): number {
  if (progress <= 0) return 0;
  if (progress >= 1) return 1;
  return (1 - Math.cos(Math.PI * progress)) / 2;
}
