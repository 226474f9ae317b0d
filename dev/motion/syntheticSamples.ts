import {
  GRAVITY_G,
  SAMPLE_INTERVAL_MS,
} from "../../src/core/motion/thresholds";
import type { MotionSample } from "../../src/core/motion/types";

const STEP_INTERVAL_MS = 580;
const PADDING_MS = 300;

function createVerticalSamples(
  durationMs: number,
  getAccelerationG: (timeMs: number) => number,
): MotionSample[] {
  return Array.from(
    { length: Math.round(durationMs / SAMPLE_INTERVAL_MS) },
    (_, index) => {
      const t = index * SAMPLE_INTERVAL_MS;
      return { x: 0, y: 0, z: GRAVITY_G + getAccelerationG(t), t };
    },
  );
}

function createWaveSamples(
  cycleCount: number,
  periodMs: number,
  amplitudeG: number,
): MotionSample[] {
  return createVerticalSamples(
    cycleCount * periodMs + 2 * PADDING_MS,
    (timeMs) => {
      const phase = (timeMs - PADDING_MS) / periodMs;
      return phase > 0 && phase < cycleCount
        ? amplitudeG * Math.sin(2 * Math.PI * phase)
        : 0;
    },
  );
}

export function createWalkSamples(stepCount: number): MotionSample[] {
  return createWaveSamples(stepCount, STEP_INTERVAL_MS, 0.2);
}

export function createGentleWalkSamples(stepCount: number): MotionSample[] {
  return createWaveSamples(stepCount, STEP_INTERVAL_MS, 0.06);
}

export function createShakeSamples(): MotionSample[] {
  return createWaveSamples(5, 200, 2.5).concat(
    createStillSamples(1000).map((sample) => ({
      ...sample,
      t: sample.t + 1600,
    })),
  );
}

export function createStillSamples(durationMs: number): MotionSample[] {
  return createVerticalSamples(durationMs, () => 0);
}

/** A phone that is tilted back and forth. Rotation keeps the magnitude at 1 g. */
export function createIrregularMotionSamples(
  durationMs: number,
): MotionSample[] {
  return createStillSamples(durationMs).map(({ t }) => {
    const angle = t / 500 + 0.3 * Math.sin(t / 370);
    return { x: 0.6 * Math.cos(angle), y: 0.6 * Math.sin(angle), z: 0.8, t };
  });
}
