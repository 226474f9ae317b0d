import {
  createCascadedLowPassFilter,
  createSecondDifferenceFilter,
  createVectorFilter,
} from "./filters";
import type { SampleHandler } from "./resampler";
import { SAMPLE_INTERVAL_MS } from "./thresholds";
import type { MotionListener, MotionSample } from "./types";
import { getDistance, getMagnitude, type Vector } from "./vector";

const WINDOW_SAMPLE_COUNT = 12;
const MOVEMENT_CUTOFF_HZ = 2;
const FILTER_SETTLING_MS = 500;
const MIN_CHANGE_THRESHOLD_G = 0.015;
// Keeps strong vibration from masking a walk.
const MAX_CHANGE_THRESHOLD_G = 0.25;
const NOISE_DECAY_PER_WINDOW = 0.65;
const START_CHANGE_TO_NOISE_RATIO = 1.5;
const STOP_CHANGE_TO_NOISE_RATIO = 0.3;

interface MovementWindow {
  start: Vector;
  sampleCount: number;
  /** Largest distance of the low-passed acceleration from start. */
  changeG: number;
  /** Mean magnitude of the second difference. */
  noiseG: number;
}

function createWindow(start: Vector): MovementWindow {
  return { start, sampleCount: 0, changeG: 0, noiseG: 0 };
}

/**
 * Reports each window in which the low-passed acceleration changes, as it does
 * when the phone tilts or travels. Vibration leaks through the low-pass, so the
 * change must also exceed the noise, with hysteresis.
 */
export function createMovementDetector(
  firstSample: MotionSample,
  listener: MotionListener,
): SampleHandler {
  const applyLowPass = createVectorFilter(
    (initialG) => createCascadedLowPassFilter(MOVEMENT_CUTOFF_HZ, initialG),
    firstSample,
  );
  const extractNoise = createVectorFilter(
    createSecondDifferenceFilter,
    firstSample,
  );
  let currentWindow = createWindow(firstSample);
  let noiseEnvelopeG = 0;
  let isMoving = false;

  function evaluateWindow(): void {
    const changeToNoiseRatio = isMoving
      ? STOP_CHANGE_TO_NOISE_RATIO
      : START_CHANGE_TO_NOISE_RATIO;
    const thresholdG = Math.min(
      MAX_CHANGE_THRESHOLD_G,
      Math.max(MIN_CHANGE_THRESHOLD_G, changeToNoiseRatio * noiseEnvelopeG),
    );
    isMoving = currentWindow.changeG > thresholdG;
    if (isMoving)
      listener.onMovement?.(WINDOW_SAMPLE_COUNT * SAMPLE_INTERVAL_MS);
  }

  return (sample) => {
    const smoothed = applyLowPass(sample);
    const distanceG = getDistance(smoothed, currentWindow.start);
    currentWindow.changeG = Math.max(currentWindow.changeG, distanceG);
    currentWindow.noiseG +=
      getMagnitude(extractNoise(sample)) / WINDOW_SAMPLE_COUNT;
    currentWindow.sampleCount += 1;
    if (currentWindow.sampleCount < WINDOW_SAMPLE_COUNT) return;

    // The low-pass delays a vibration's leakage, so noiseEnvelopeG must decay more slowly.
    noiseEnvelopeG = Math.max(
      currentWindow.noiseG,
      NOISE_DECAY_PER_WINDOW * noiseEnvelopeG,
    );
    if (sample.t - firstSample.t >= FILTER_SETTLING_MS) evaluateWindow();
    currentWindow = createWindow(smoothed);
  };
}
