import { millisecondsInSecond } from "date-fns/constants";

import { MAX_CADENCE_HZ } from "./thresholds";

const MAX_TOKEN_COUNT = 6;

/**
 * Token bucket that applies MAX_CADENCE_HZ as an average, because single
 * intervals of an ordinary walk are often shorter. Returns whether the step at
 * timeMs is within the limit.
 */
export function createCadenceLimiter(): (timeMs: number) => boolean {
  let tokenCount = MAX_TOKEN_COUNT;
  let previousTimeMs = -Infinity;

  return (timeMs) => {
    const refillCount =
      ((timeMs - previousTimeMs) / millisecondsInSecond) * MAX_CADENCE_HZ;
    tokenCount = Math.min(MAX_TOKEN_COUNT, tokenCount + refillCount);
    previousTimeMs = timeMs;
    if (tokenCount < 1) return false;
    tokenCount -= 1;
    return true;
  };
}
