import { GRAVITY_G } from "./thresholds";

export interface Peak {
  timeMs: number;
  heightG: number;
}

export function createPeakDetector(): (
  timeMs: number,
  signalG: number,
  thresholdG: number,
) => Peak | null {
  let highest: Peak | null = null;
  return (timeMs, signalG, thresholdG) => {
    if (signalG > (highest?.heightG ?? thresholdG))
      highest = { timeMs, heightG: signalG };
    if (signalG >= GRAVITY_G) return null;
    const peak = highest;
    highest = null;
    return peak;
  };
}
