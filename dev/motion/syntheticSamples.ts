import type { MotionSample } from "../../src/core/motion/types";
import {
  concatenateWaveforms,
  createPause,
  createPulseTrain,
  createSineWave,
  sampleWaveform,
} from "./waveforms";

const CADENCE_HZ = 1.7;
const FIRM_STEP_G = 0.55;
const GENTLE_STEP_G = 0.18;
const WALK_PADDING_MS = 300;

const SHAKE = { cycleCount: 5, frequencyHz: 5, amplitudeG: 2.5 };
// Outlasts the suspension of step counting that follows a shake.
const SHAKE_TAIL_MS = 1200;

const TILT_RADIANS = 0.25;
const ROTATION_MS_PER_RADIAN = 500;
const MODULATION_MS_PER_RADIAN = 370;
const MODULATION_RADIANS = 0.3;

function createStepSamples(
  stepCount: number,
  amplitudeG: number,
): MotionSample[] {
  const padding = createPause(WALK_PADDING_MS);
  const steps = createPulseTrain({
    cycleCount: stepCount,
    frequencyHz: CADENCE_HZ,
    amplitudeG,
  });
  return sampleWaveform(concatenateWaveforms(padding, steps, padding));
}

/** Credits exactly stepCount steps when stepCount is at least 4. */
export function createWalkSamples(stepCount: number): MotionSample[] {
  return createStepSamples(stepCount, FIRM_STEP_G);
}

/** Credits no step at stepSensitivity 1 and every step from 5 to 10. */
export function createGentleWalkSamples(stepCount: number): MotionSample[] {
  return createStepSamples(stepCount, GENTLE_STEP_G);
}

/** Causes one penalty and no step. */
export function createShakeSamples(): MotionSample[] {
  return sampleWaveform(
    concatenateWaveforms(createSineWave(SHAKE), createPause(SHAKE_TAIL_MS)),
  );
}

export function createStillSamples(durationMs: number): MotionSample[] {
  return sampleWaveform(createPause(durationMs));
}

/** A tilted phone that turns at an uneven speed: movement, with a constant magnitude. */
export function createIrregularMotionSamples(
  durationMs: number,
): MotionSample[] {
  return createStillSamples(durationMs).map(({ t }) => {
    const azimuthRadians =
      t / ROTATION_MS_PER_RADIAN +
      MODULATION_RADIANS * Math.sin(t / MODULATION_MS_PER_RADIAN);
    return {
      x: Math.sin(TILT_RADIANS) * Math.cos(azimuthRadians),
      y: Math.sin(TILT_RADIANS) * Math.sin(azimuthRadians),
      z: Math.cos(TILT_RADIANS),
      t,
    };
  });
}
