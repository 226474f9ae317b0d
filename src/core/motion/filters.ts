import { SAMPLE_INTERVAL_MS, SAMPLE_RATE_HZ } from "./thresholds";
import type { Vector } from "./vector";

/** Takes the next input value at SAMPLE_RATE_HZ and returns the next output value. */
type Filter<Value = number> = (input: Value) => Value;

/** Second-order Butterworth low-pass, in steady state at initialValue. */
export function createLowPassFilter(
  cutoffHz: number,
  initialValue: number,
): Filter {
  const warpedCutoff = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
  const a0 = 1 + Math.SQRT2 * warpedCutoff + warpedCutoff ** 2;
  const a1 = (2 * (warpedCutoff ** 2 - 1)) / a0;
  const a2 = (1 - Math.SQRT2 * warpedCutoff + warpedCutoff ** 2) / a0;
  const b0 = warpedCutoff ** 2 / a0;
  const state = { first: 0, second: 0 };

  return (value) => {
    const input = value - initialValue;
    const output = b0 * input + state.first;
    state.first = 2 * b0 * input - a1 * output + state.second;
    state.second = b0 * input - a2 * output;
    return output + initialValue;
  };
}

/** Two Butterworth sections in series, for twice the roll-off. */
export function createCascadedLowPassFilter(
  cutoffHz: number,
  initialValue: number,
): Filter {
  const applyFirstSection = createLowPassFilter(cutoffHz, initialValue);
  const applySecondSection = createLowPassFilter(cutoffHz, initialValue);
  return (input) => applySecondSection(applyFirstSection(input));
}

export function createExponentialAverage(
  timeConstantMs: number,
  initialValue: number,
): Filter {
  const weight = SAMPLE_INTERVAL_MS / timeConstantMs;
  let average = initialValue;
  return (input) => {
    average += weight * (input - average);
    return average;
  };
}

/** Median of the last three values, which removes single-sample spikes. */
export function createMedianFilter(initialValue: number): Filter {
  let oldest = initialValue;
  let previous = initialValue;
  return (input) => {
    const lowerBound = Math.min(oldest, previous);
    const upperBound = Math.max(oldest, previous);
    oldest = previous;
    previous = input;
    return Math.min(Math.max(input, lowerBound), upperBound);
  };
}

/** Second difference, which is large for impacts and vibration and small for body movement. */
export function createSecondDifferenceFilter(initialValue: number): Filter {
  let previous = initialValue;
  let previousDifference = 0;
  return (input) => {
    const difference = input - previous;
    const secondDifference = difference - previousDifference;
    previous = input;
    previousDifference = difference;
    return secondDifference;
  };
}

/** Applies a separate filter from createFilter to each axis. */
export function createVectorFilter(
  createFilter: (initialValue: number) => Filter,
  initialValue: Vector,
): Filter<Vector> {
  const filterX = createFilter(initialValue.x);
  const filterY = createFilter(initialValue.y);
  const filterZ = createFilter(initialValue.z);
  return ({ x, y, z }) => ({ x: filterX(x), y: filterY(y), z: filterZ(z) });
}
