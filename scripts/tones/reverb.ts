import { type Filter, filterLoop } from "./filters";
import { convertDbToAmplitude, getSampleCount } from "./signal";

// Prime lengths, so that the echoes of two delay lines rarely coincide.
const COMB_DELAYS_SAMPLES = [607, 691, 773, 859, 947, 1049];
const ALL_PASS_DELAYS_SAMPLES = [241, 113, 41];
const ALL_PASS_FEEDBACK = 0.6;
const DECAY_DB = 60;

export interface Reverb {
  /** Time for the reverberation to fall by DECAY_DB. */
  decaySec: number;
  wetGain: number;
}

function createComb(delaySamples: number, feedback: number): Filter {
  const buffer = new Float64Array(delaySamples);
  let index = 0;
  return (input) => {
    const output = buffer[index];
    buffer[index] = input + feedback * output;
    index = (index + 1) % delaySamples;
    return output;
  };
}

function createAllPass(delaySamples: number): Filter {
  const comb = createComb(delaySamples, ALL_PASS_FEEDBACK);
  return (input) =>
    (1 - ALL_PASS_FEEDBACK ** 2) * comb(input) - ALL_PASS_FEEDBACK * input;
}

/** A Schroeder reverberator: parallel combs, then all-pass filters in series. */
export function addReverb(loop: Float64Array, reverb: Reverb): Float64Array {
  const decayDbPerSample = -DECAY_DB / getSampleCount(reverb.decaySec);
  const combs = COMB_DELAYS_SAMPLES.map((delaySamples) =>
    createComb(
      delaySamples,
      convertDbToAmplitude(decayDbPerSample * delaySamples),
    ),
  );
  const allPasses = ALL_PASS_DELAYS_SAMPLES.map(createAllPass);
  return filterLoop(loop, (input) => {
    const combSum = combs.reduce((sum, comb) => sum + comb(input), 0);
    const wet = allPasses.reduce((sample, filter) => filter(sample), combSum);
    return input + (reverb.wetGain * wet) / combs.length;
  });
}
