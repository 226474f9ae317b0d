import { millisecondsInSecond } from "date-fns/constants";

import type { Cycle } from "./cycleMeter";
import { STANDARD_GRAVITY_M_PER_S2 } from "./thresholds";

const MIN_PERIOD_MS = 360;
const MAX_VERTICAL_TRAVEL_M = 0.18;
const MAX_SWAY_RMS_G = 0.3;
const MAX_HORIZONTAL_TO_VERTICAL_RATIO = 2.5;
const MAX_NOISE_TO_VERTICAL_RATIO = 2.5;

/** Peak-to-peak displacement of a sine wave with the cycle's period and vertical RMS. */
function getVerticalTravelM({ durationMs, verticalRmsG }: Cycle): number {
  const angularFrequency = (2 * Math.PI * millisecondsInSecond) / durationMs;
  const peakToPeakG = 2 * Math.SQRT2 * verticalRmsG;
  return (peakToPeakG * STANDARD_GRAVITY_M_PER_S2) / angularFrequency ** 2;
}

/** Horizontal acceleration may exceed the vertical only by as much as a hand sways. */
function getMaxHorizontalRmsG({ verticalRmsG }: Cycle): number {
  const swayRmsG = Math.min(
    MAX_SWAY_RMS_G,
    MAX_HORIZONTAL_TO_VERTICAL_RATIO * verticalRmsG,
  );
  return Math.max(verticalRmsG, swayRmsG);
}

/** Whether a person who walks with the phone in hand can produce the cycle. */
export function isPlausibleStep(cycle: Cycle): boolean {
  return (
    cycle.durationMs / cycle.oscillationCount >= MIN_PERIOD_MS &&
    getVerticalTravelM(cycle) <= MAX_VERTICAL_TRAVEL_M &&
    cycle.horizontalRmsG <= getMaxHorizontalRmsG(cycle) &&
    cycle.noiseRmsG <= MAX_NOISE_TO_VERTICAL_RATIO * cycle.verticalRmsG
  );
}
