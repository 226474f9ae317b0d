import { createMedianFilter } from "./filters";
import { createMovementDetector } from "./movementDetector";
import { createPeakDetector } from "./peakDetector";
import { createResampler, type SampleHandler } from "./resampler";
import { createRhythmTracker } from "./rhythmTracker";
import { createSignalConditioner } from "./signalConditioner";
import {
  getShakeThresholdG,
  getStepThresholdG,
  GRAVITY_G,
  PENALTY_SUPPRESSION_MS,
} from "./thresholds";
import type {
  MotionListener,
  MotionPipeline,
  MotionSample,
  Sensitivity,
} from "./types";
import { getMagnitude } from "./vector";

export function createMotionPipeline(
  initialSensitivity: Sensitivity,
  listener: MotionListener,
): MotionPipeline {
  let sensitivity = initialSensitivity;

  function startSegment(firstSample: MotionSample): SampleHandler {
    const conditionSignal = createSignalConditioner(getMagnitude(firstSample));
    const detectPeak = createPeakDetector();
    const confirmSteps = createRhythmTracker();
    const applyMedian = createMedianFilter(GRAVITY_G);
    const detectMovement = createMovementDetector(firstSample, (durationMs) =>
      listener.onMovement?.(durationMs),
    );
    let shakeTimeMs = -Infinity;
    let penaltyTimeMs = -Infinity;
    return (sample) => {
      const magnitudeG = getMagnitude(sample);
      detectMovement(sample);
      if (
        applyMedian(magnitudeG) >
        getShakeThresholdG(sensitivity.shakeSensitivity)
      ) {
        shakeTimeMs = sample.t;
        if (sample.t - penaltyTimeMs >= PENALTY_SUPPRESSION_MS) {
          penaltyTimeMs = sample.t;
          listener.onShake?.();
        }
      }
      const signalG = conditionSignal(magnitudeG, sensitivity.stepSensitivity);
      listener.onSignal?.(sample.t, signalG);
      const peak = detectPeak(
        sample.t,
        signalG,
        getStepThresholdG(sensitivity.stepSensitivity),
      );
      if (!peak || sample.t - shakeTimeMs < 1000) return;
      listener.onStepCandidate?.();
      for (const step of confirmSteps(peak))
        listener.onStep?.(step.timeMs, step.heightG);
    };
  }

  return {
    processSample: createResampler(startSegment),
    setSensitivity(nextSensitivity) {
      sensitivity = nextSensitivity;
    },
  };
}
