import { GRAVITY_G, SAMPLE_INTERVAL_MS } from "./thresholds";

export interface Peak {
  timeMs: number;
  heightG: number;
}

type PeakDetector = (
  timeMs: number,
  signalG: number,
  thresholdG: number,
) => Peak | null;

/**
 * Returns the first local maximum above thresholdG, one sample after it. The
 * signal must fall below GRAVITY_G before the next peak.
 */
export function createPeakDetector(): PeakDetector {
  let previousG = GRAVITY_G;
  let isArmed = true;

  return (timeMs, signalG, thresholdG) => {
    const heightG = previousG;
    previousG = signalG;
    isArmed ||= heightG < GRAVITY_G;
    if (!isArmed || heightG <= thresholdG || signalG >= heightG) return null;
    isArmed = false;
    return { timeMs: timeMs - SAMPLE_INTERVAL_MS, heightG };
  };
}
