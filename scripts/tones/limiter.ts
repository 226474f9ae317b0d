import { filterLoop } from "./filters";
import {
  convertDbToAmplitude,
  getCosineRamp,
  getSampleCount,
  measurePeak,
} from "./signal";

/** Leaves headroom for the inter-sample peaks that resampling exposes. */
const CEILING_DBFS = -1.2;
const BLOCK_DURATION_SEC = 0.005;
const RELEASE_TIME_CONSTANT_SEC = 0.12;

/**
 * A look-ahead limiter that keeps the loop under CEILING_DBFS. Its gain changes
 * smoothly between blocks, so it adds no harmonics that could alias.
 */
export function limitPeaks(loop: Float64Array): Float64Array {
  const ceiling = convertDbToAmplitude(CEILING_DBFS);
  const blockSize = getSampleCount(BLOCK_DURATION_SEC);
  const blockCount = Math.ceil(loop.length / blockSize);
  const blockPeaks = Float64Array.from({ length: blockCount }, (_, index) =>
    measurePeak(loop.subarray(index * blockSize, (index + 1) * blockSize)),
  );

  const decay = Math.exp(-BLOCK_DURATION_SEC / RELEASE_TIME_CONSTANT_SEC);
  let envelope = ceiling;
  const blockGains = filterLoop(blockPeaks, (peak) => {
    envelope = Math.max(ceiling, peak, envelope * decay);
    return ceiling / envelope;
  });

  // The gain at a boundary must be low enough for the blocks on both sides.
  const boundaryGains = blockGains.map((gain, index) =>
    Math.min(gain, blockGains[(index + blockCount - 1) % blockCount]),
  );
  return loop.map((sample, index) => {
    const blockIndex = Math.floor(index / blockSize);
    const startGain = boundaryGains[blockIndex];
    const endGain = boundaryGains[(blockIndex + 1) % blockCount];
    const ramp = getCosineRamp(index / blockSize - blockIndex);
    return sample * (startGain + (endGain - startGain) * ramp);
  });
}
