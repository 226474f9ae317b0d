import { createExponentialAverage, createLowPassFilter } from "./filters";
import { BASE_SENSITIVITY, GRAVITY_G } from "./thresholds";

const FIRST_CUTOFF_HZ = 2.2;
const SECOND_CUTOFF_HZ = 2.5;
const BASELINE_TIME_CONSTANT_MS = 1000;
const FULL_GAIN = 12;
const GAIN_DECREMENT = 2;

function getGain(stepSensitivity: number): number {
  return (
    FULL_GAIN - GAIN_DECREMENT * Math.max(0, BASE_SENSITIVITY - stepSensitivity)
  );
}

export function createSignalConditioner(
  initialMagnitudeG: number,
): (magnitudeG: number, stepSensitivity: number) => number {
  const applyFirstLowPass = createLowPassFilter(
    FIRST_CUTOFF_HZ,
    initialMagnitudeG,
  );
  const applySecondLowPass = createLowPassFilter(
    SECOND_CUTOFF_HZ,
    initialMagnitudeG,
  );
  const updateBaseline = createExponentialAverage(
    BASELINE_TIME_CONSTANT_MS,
    GRAVITY_G,
  );
  return (magnitudeG, stepSensitivity) => {
    const smoothedG = applySecondLowPass(applyFirstLowPass(magnitudeG));
    return (
      GRAVITY_G +
      getGain(stepSensitivity) * (smoothedG - updateBaseline(smoothedG))
    );
  };
}
