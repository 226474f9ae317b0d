import {
  concatenateWaveforms,
  createPause,
  createPulseTrain,
  createSineWave,
  sampleWaveform,
  type Waveform,
} from "../../../dev/motion/waveforms";
import { SAMPLE_INTERVAL_MS } from "../../../src/core/motion/thresholds";
import type { MotionSample } from "../../../src/core/motion/types";

/** 200 ms pulses to 1.5 g. */
export function createHeelStrikes(cycleCount: number, frequencyHz = 1.6) {
  return createPulseTrain({ cycleCount, frequencyHz, amplitudeG: 0.5 });
}

export function createWave(
  frequencyHz: number,
  amplitudeG: number,
  durationMs = 10_000,
) {
  const cycleCount = (frequencyHz * durationMs) / 1000;
  return createSineWave({ cycleCount, frequencyHz, amplitudeG });
}

/** Samples the waveforms in order, with 1 s of stillness at each end. */
export function createSamples(...waveforms: Waveform[]) {
  const padding = createPause(1000);
  return sampleWaveform(concatenateWaveforms(padding, ...waveforms, padding));
}

export function shiftSamples(samples: MotionSample[], offsetMs: number) {
  return samples.map((sample) => ({ ...sample, t: sample.t + offsetMs }));
}

export function joinSamples(...parts: MotionSample[][]) {
  return parts
    .flat()
    .map((sample, index) => ({ ...sample, t: index * SAMPLE_INTERVAL_MS }));
}

/** Adds a vibration motor that runs for 500 ms of each second. */
export function addVibration(
  samples: MotionSample[],
  frequencyHz: number,
  amplitudeG: number,
) {
  const { getAccelerationG } = createWave(frequencyHz, amplitudeG);
  return samples.map(({ x, y, z, t }) => {
    const vibrationG = t % 1000 < 500 ? getAccelerationG(t + 1) : 0;
    return { x: x + vibrationG, y, z: z + vibrationG, t };
  });
}
