import { createVectorLowPassFilter } from "./filters";
import { SAMPLE_INTERVAL_MS } from "./thresholds";
import { getDistance, type Vector } from "./vector";

const WINDOW_MS = 240;
const CUTOFF_HZ = 2;
const MIN_CHANGE_G = 0.015;

export function createMovementDetector(
  initialValue: Vector,
  onMovement: (durationMs: number) => void,
): (sample: Vector) => void {
  const applyLowPass = createVectorLowPassFilter(CUTOFF_HZ, initialValue);
  let windowStart = initialValue;
  let elapsedMs = 0;
  let hasMoved = false;
  return (sample) => {
    const smoothed = applyLowPass(sample);
    hasMoved ||= getDistance(smoothed, windowStart) > MIN_CHANGE_G;
    elapsedMs += SAMPLE_INTERVAL_MS;
    if (elapsedMs < WINDOW_MS) return;
    if (hasMoved) onMovement(elapsedMs);
    windowStart = smoothed;
    elapsedMs = 0;
    hasMoved = false;
  };
}
