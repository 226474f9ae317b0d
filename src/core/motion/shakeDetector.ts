import { createMedianFilter } from "./filters";
import {
  BASE_SENSITIVITY,
  getShakeThresholdG,
  getStepThresholdG,
  GRAVITY_G,
  MAX_PEAKS_PER_SHAKE_WINDOW,
  SHAKE_WINDOW_MS,
} from "./thresholds";

// Fixed, so that a higher stepSensitivity cannot cause a penalty.
const MIN_PEAK_HEIGHT_G = getStepThresholdG(BASE_SENSITIVITY);
const MIN_PEAK_PROMINENCE_G = 0.4;
// A 500 ms vibration pulse then has at most 6 peaks, whatever frequency it aliases to.
const MIN_PEAK_INTERVAL_MS = 100;
const WALKING_ATTENUATION = 0.6;

type ShakeDetector = (
  timeMs: number,
  magnitudeG: number,
  thresholdG: number,
) => boolean;

/**
 * Firm steps reach Tₕ at a high shakeSensitivity, so a walk raises it, at most
 * to its value at BASE_SENSITIVITY.
 */
export function getEffectiveShakeThresholdG(
  shakeSensitivity: number,
  isWalking: boolean,
): number {
  const thresholdG = getShakeThresholdG(shakeSensitivity);
  if (!isWalking || shakeSensitivity <= BASE_SENSITIVITY) return thresholdG;
  return Math.min(
    GRAVITY_G + (thresholdG - GRAVITY_G) / WALKING_ATTENUATION,
    getShakeThresholdG(BASE_SENSITIVITY),
  );
}

/** Returns true when the magnitude has risen and fallen by MIN_PEAK_PROMINENCE_G around a peak. */
function createProminentPeakDetector(): (magnitudeG: number) => boolean {
  let isRising = false;
  let extremumG = GRAVITY_G;

  return (magnitudeG) => {
    extremumG = isRising
      ? Math.max(extremumG, magnitudeG)
      : Math.min(extremumG, magnitudeG);
    if (Math.abs(magnitudeG - extremumG) < MIN_PEAK_PROMINENCE_G) return false;
    const isPeak = isRising && extremumG > MIN_PEAK_HEIGHT_G;
    isRising = !isRising;
    extremumG = magnitudeG;
    return isPeak;
  };
}

/** Returns true for a sample that exceeds thresholdG or completes too many peaks in SHAKE_WINDOW_MS. */
export function createShakeDetector(): ShakeDetector {
  const applyMedian = createMedianFilter(GRAVITY_G);
  const detectPeak = createProminentPeakDetector();
  let peakTimesMs: number[] = [];

  return (timeMs, magnitudeG, thresholdG) => {
    const isAboveThreshold = applyMedian(magnitudeG) > thresholdG;
    const intervalMs = timeMs - (peakTimesMs.at(-1) ?? -Infinity);
    if (
      !detectPeak(magnitudeG) ||
      Math.round(intervalMs) < MIN_PEAK_INTERVAL_MS
    ) {
      return isAboveThreshold;
    }
    peakTimesMs = [...peakTimesMs, timeMs].filter(
      (peakTimeMs) => timeMs - peakTimeMs < SHAKE_WINDOW_MS,
    );
    return isAboveThreshold || peakTimesMs.length > MAX_PEAKS_PER_SHAKE_WINDOW;
  };
}
