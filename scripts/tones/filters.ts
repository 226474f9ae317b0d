import { SAMPLE_RATE_HZ } from "./signal";

/** A stateful function from one input sample to one output sample. */
export type Filter = (input: number) => number;

/** The coefficients of a second-order polynomial. */
type Coefficients = [number, number, number];

/**
 * Returns the steady-state response to the repeating loop: a first pass sets
 * the filter state, so the output is continuous from its end to its start.
 */
export function filterLoop(loop: Float64Array, filter: Filter): Float64Array {
  loop.forEach(filter);
  return loop.map(filter);
}

/** Converts the coefficients of s², s and 1 to those of 1, z⁻¹ and z⁻². */
function applyBilinearTransform(
  [quadratic, linear, constant]: Coefficients,
  cutoffHz: number,
): Coefficients {
  const warp = Math.tan((Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
  return [
    quadratic + linear * warp + constant * warp ** 2,
    2 * (constant * warp ** 2 - quadratic),
    quadratic - linear * warp + constant * warp ** 2,
  ];
}

/** A biquad with Butterworth poles: H(s) = numerator / (s² + √2 s + 1). */
function createBiquad(numerator: Coefficients, cutoffHz: number): Filter {
  const [b0, b1, b2] = applyBilinearTransform(numerator, cutoffHz);
  const [a0, a1, a2] = applyBilinearTransform([1, Math.SQRT2, 1], cutoffHz);
  let state1 = 0;
  let state2 = 0;
  return (input) => {
    const output = (b0 * input + state1) / a0;
    state1 = b1 * input - a1 * output + state2;
    state2 = b2 * input - a2 * output;
    return output;
  };
}

export function createHighPass(cutoffHz: number): Filter {
  return createBiquad([1, 0, 0], cutoffHz);
}

export function createHighShelf(cutoffHz: number, gain: number): Filter {
  return createBiquad([gain, Math.sqrt(2 * gain), 1], cutoffHz);
}
