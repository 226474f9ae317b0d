import { SENSITIVITY_RANGE } from "../../models/Settings";
import {
  createCascadedLowPassFilter,
  createExponentialAverage,
} from "./filters";
import { BASE_SENSITIVITY, GRAVITY_G } from "./thresholds";

const STEP_CUTOFF_HZ = 2.1;
const BASELINE_TIME_CONSTANT_MS = 200;
const FULL_GAIN = 14;
const MIN_GAIN = 5;

type SignalConditioner = (
  magnitudeG: number,
  stepSensitivity: number,
) => number;

/** Rises from MIN_GAIN at the lowest stepSensitivity to FULL_GAIN at BASE_SENSITIVITY. */
function getGain(stepSensitivity: number): number {
  const { min } = SENSITIVITY_RANGE;
  const fraction = Math.min(
    1,
    (stepSensitivity - min) / (BASE_SENSITIVITY - min),
  );
  return MIN_GAIN + fraction * (FULL_GAIN - MIN_GAIN);
}

/**
 * Amplifies the step frequencies of the magnitude around GRAVITY_G. The
 * low-pass removes the harmonics of a heel strike. Subtracting the baseline
 * removes sensor bias and attenuates arm swing, which has half the step rate.
 */
export function createSignalConditioner(): SignalConditioner {
  const applyLowPass = createCascadedLowPassFilter(STEP_CUTOFF_HZ, GRAVITY_G);
  const updateBaseline = createExponentialAverage(
    BASELINE_TIME_CONSTANT_MS,
    GRAVITY_G,
  );

  return (magnitudeG, stepSensitivity) => {
    const smoothedG = applyLowPass(magnitudeG);
    const deviationG = smoothedG - updateBaseline(smoothedG);
    return GRAVITY_G + getGain(stepSensitivity) * deviationG;
  };
}
