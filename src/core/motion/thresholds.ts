import { millisecondsInSecond } from "date-fns/constants";

export const SAMPLE_RATE_HZ = 50;
export const SAMPLE_INTERVAL_MS = millisecondsInSecond / SAMPLE_RATE_HZ;
export const GRAVITY_G = 1;
export const STANDARD_GRAVITY_M_PER_S2 = 9.80665;

/** The sensitivity at which both thresholds have their base value. */
export const BASE_SENSITIVITY = 5;

const MIN_CADENCE_HZ = 0.3;
export const MAX_CADENCE_HZ = 2;
export const MIN_STEP_INTERVAL_MS = 300;
export const MAX_STEP_INTERVAL_MS = millisecondsInSecond / MIN_CADENCE_HZ;

export const SHAKE_WINDOW_MS = 1000;
export const MAX_PEAKS_PER_SHAKE_WINDOW = 6;
export const PENALTY_SUPPRESSION_MS = 3000;

const BASE_STEP_THRESHOLD_G = 1.35;
const STEP_THRESHOLD_DECREMENT_G = 0.03;
const BASE_SHAKE_THRESHOLD_G = 2.5;
const SHAKE_THRESHOLD_DECREMENT_G = 0.15;

/** Tₛ: a step peaks above this value in the conditioned signal. */
export function getStepThresholdG(stepSensitivity: number): number {
  return (
    BASE_STEP_THRESHOLD_G -
    STEP_THRESHOLD_DECREMENT_G * (stepSensitivity - BASE_SENSITIVITY)
  );
}

/** Tₕ: a magnitude above this value is a shake. */
export function getShakeThresholdG(shakeSensitivity: number): number {
  return (
    BASE_SHAKE_THRESHOLD_G -
    SHAKE_THRESHOLD_DECREMENT_G * (shakeSensitivity - BASE_SENSITIVITY)
  );
}
