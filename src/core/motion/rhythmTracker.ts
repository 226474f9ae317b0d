import type { Peak } from "./peakDetector";
import { GRAVITY_G, MAX_STEP_INTERVAL_MS } from "./thresholds";

const MAX_DEFERRED_COUNT = 3;
const WEAK_PEAK_RATIO = 0.3;

interface Gait {
  stepCount: number;
  /** Limit of the longest step interval divided by the shortest. */
  maxIntervalRatio: number;
}

const EVEN_GAIT: Gait = { stepCount: 4, maxIntervalRatio: 1.25 };
const UNEVEN_GAIT: Gait = { stepCount: 7, maxIntervalRatio: 2 };

interface RhythmTracker {
  /** Returns the steps that the candidate confirms, oldest first. */
  addCandidate(peak: Peak, isPlausible: boolean): Peak[];
  resetRhythm(): void;
}

function hasRegularIntervals(
  peaks: Peak[],
  { maxIntervalRatio }: Gait,
): boolean {
  const intervalsMs = peaks
    .slice(1)
    .map(({ timeMs }, index) => timeMs - peaks[index].timeMs);
  return (
    Math.max(...intervalsMs) <= maxIntervalRatio * Math.min(...intervalsMs)
  );
}

/** Drops the leading peaks that do not belong to the walk, such as picking up the phone. */
function trimIrregularStart(peaks: Peak[]): Peak[] {
  return hasRegularIntervals(peaks, UNEVEN_GAIT)
    ? peaks
    : trimIrregularStart(peaks.slice(1));
}

/** Whether peak is far lower than the last step of each foot, as when the body comes to rest. */
function isWeakPeak(peak: Peak, previousPeaks: Peak[]): boolean {
  return previousPeaks.every(
    ({ heightG }) =>
      peak.heightG - GRAVITY_G < WEAK_PEAK_RATIO * (heightG - GRAVITY_G),
  );
}

/**
 * Buffers candidates until they form a gait, then confirms each immediately.
 * During a walk, an implausible or weak candidate is deferred until one that
 * is neither follows it.
 */
export function createRhythmTracker(): RhythmTracker {
  let isConfirmed = false;
  let plausibleCount = 0;
  let pendingPeaks: Peak[] = [];
  let lastTwoPeaks: Peak[] = [];
  let expiryTimeMs = -Infinity;

  function resetRhythm(): void {
    isConfirmed = false;
    plausibleCount = 0;
    pendingPeaks = [];
  }

  function matchesGait(gait: Gait): boolean {
    return (
      plausibleCount >= gait.stepCount &&
      hasRegularIntervals(pendingPeaks.slice(-gait.stepCount), gait)
    );
  }

  function startWalk(peak: Peak, isPlausible: boolean): Peak[] {
    // An implausible peak can be the first step: its cycle holds the motion before the walk.
    if (isPlausible) plausibleCount += 1;
    else resetRhythm();
    pendingPeaks = [...pendingPeaks, peak].slice(-UNEVEN_GAIT.stepCount);
    isConfirmed = matchesGait(EVEN_GAIT) || matchesGait(UNEVEN_GAIT);
    return isConfirmed ? trimIrregularStart(pendingPeaks.splice(0)) : [];
  }

  function continueWalk(peak: Peak, isPlausible: boolean): Peak[] {
    pendingPeaks.push(peak);
    if (isPlausible && !isWeakPeak(peak, lastTwoPeaks)) {
      return pendingPeaks.splice(0);
    }
    if (pendingPeaks.length > MAX_DEFERRED_COUNT) resetRhythm();
    return [];
  }

  return {
    addCandidate(peak, isPlausible) {
      if (peak.timeMs > expiryTimeMs) resetRhythm();
      const steps = isConfirmed
        ? continueWalk(peak, isPlausible)
        : startWalk(peak, isPlausible);
      lastTwoPeaks = [...lastTwoPeaks.slice(-1), peak];
      expiryTimeMs = peak.timeMs + MAX_STEP_INTERVAL_MS;
      return steps;
    },
    resetRhythm,
  };
}
