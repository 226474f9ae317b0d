import { createHighPass, createHighShelf, filterLoop } from "./filters";
import { limitPeaks } from "./limiter";
import { convertDbToAmplitude, measureMeanSquare } from "./signal";

// The K-weighting of ITU-R BS.1770.
const SHELF_CUTOFF_HZ = 1682;
const SHELF_GAIN_DB = 4;
const HIGH_PASS_CUTOFF_HZ = 38;
const LOUDNESS_OFFSET_DB = -0.691;

const TOLERANCE_LU = 0.1;
const MAX_ITERATIONS = 20;

/** Returns the K-weighted loudness of the whole loop, without gating. */
export function measureLoudnessLufs(loop: Float64Array): number {
  const shelfGain = convertDbToAmplitude(SHELF_GAIN_DB);
  const shelf = createHighShelf(SHELF_CUTOFF_HZ, shelfGain);
  const highPass = createHighPass(HIGH_PASS_CUTOFF_HZ);
  const weighted = filterLoop(loop, (sample) => highPass(shelf(sample)));
  return LOUDNESS_OFFSET_DB + 10 * Math.log10(measureMeanSquare(weighted));
}

/** Limiting lowers the loudness, so the gain is found by iteration. */
export function normalizeLoudness(
  loop: Float64Array,
  targetLufs: number,
): Float64Array {
  let gainDb = targetLufs - measureLoudnessLufs(loop);
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const gain = convertDbToAmplitude(gainDb);
    const limited = limitPeaks(loop.map((sample) => sample * gain));
    const errorLu = targetLufs - measureLoudnessLufs(limited);
    if (Math.abs(errorLu) <= TOLERANCE_LU) return limited;
    gainDb += errorLu;
  }
  throw new Error(
    `loudness did not reach targetLufs ${targetLufs} in ${MAX_ITERATIONS} iterations`,
  );
}
