import { createMovementDetector } from "./movementDetector";
import { createResampler, type SampleHandler } from "./resampler";
import {
  createShakeDetector,
  getEffectiveShakeThresholdG,
} from "./shakeDetector";
import { createStepDetector } from "./stepDetector";
import { PENALTY_SUPPRESSION_MS } from "./thresholds";
import type {
  MotionListener,
  MotionPipeline,
  MotionSample,
  Sensitivity,
} from "./types";
import { getMagnitude } from "./vector";

const STEP_SUSPENSION_AFTER_SHAKE_MS = 1000;

/**
 * Detects steps, shakes and movement. The output depends only on the samples
 * and the sensitivity; docs/step-detection.md describes the stages.
 */
export function createMotionPipeline(
  sensitivity: Sensitivity,
  listener: MotionListener,
): MotionPipeline {
  let { stepSensitivity, shakeSensitivity } = sensitivity;
  let penaltyTimeMs = -Infinity;

  function reportShake(timeMs: number): void {
    // The absolute value keeps a backward clock jump from suppressing all later penalties.
    if (Math.abs(timeMs - penaltyTimeMs) < PENALTY_SUPPRESSION_MS) return;
    penaltyTimeMs = timeMs;
    listener.onShake?.();
  }

  function startSegment(firstSample: MotionSample): SampleHandler {
    const detectMovement = createMovementDetector(firstSample, listener);
    const detectShake = createShakeDetector();
    const stepDetector = createStepDetector(firstSample, listener);

    return (sample) => {
      detectMovement(sample);
      const shakeThresholdG = getEffectiveShakeThresholdG(
        shakeSensitivity,
        stepDetector.isWalking(sample.t),
      );
      if (detectShake(sample.t, getMagnitude(sample), shakeThresholdG)) {
        stepDetector.suspendUntil(sample.t + STEP_SUSPENSION_AFTER_SHAKE_MS);
        reportShake(sample.t);
      }
      stepDetector.processSample(sample, stepSensitivity);
    };
  }

  return {
    processSample: createResampler(startSegment),
    setSensitivity(nextSensitivity) {
      ({ stepSensitivity, shakeSensitivity } = nextSensitivity);
    },
  };
}
