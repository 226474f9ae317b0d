import type { Peak } from "./peakDetector";
import { MIN_CADENCE_HZ } from "./thresholds";

const CONFIRMATION_STEP_COUNT = 4;
const MAX_INTERVAL_RATIO = 1.35;

export function createRhythmTracker(): (peak: Peak) => Peak[] {
  let pending: Peak[] = [];
  let isConfirmed = false;
  let previousTimeMs = -Infinity;
  return (peak) => {
    if (peak.timeMs - previousTimeMs > 1000 / MIN_CADENCE_HZ) {
      pending = [];
      isConfirmed = false;
    }
    previousTimeMs = peak.timeMs;
    if (isConfirmed) return [peak];
    pending = [...pending, peak].slice(-CONFIRMATION_STEP_COUNT);
    const intervalsMs = pending
      .slice(1)
      .map(({ timeMs }, index) => timeMs - pending[index].timeMs);
    isConfirmed =
      pending.length === CONFIRMATION_STEP_COUNT &&
      Math.max(...intervalsMs) <= MAX_INTERVAL_RATIO * Math.min(...intervalsMs);
    return isConfirmed ? pending : [];
  };
}
