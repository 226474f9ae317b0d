import { createCadenceLimiter } from "./cadenceLimiter";
import { createCycleMeter } from "./cycleMeter";
import { createPeakDetector, type Peak } from "./peakDetector";
import { isPlausibleStep } from "./plausibility";
import { createRhythmTracker } from "./rhythmTracker";
import { createSignalConditioner } from "./signalConditioner";
import {
  getStepThresholdG,
  MAX_STEP_INTERVAL_MS,
  MIN_STEP_INTERVAL_MS,
} from "./thresholds";
import type { MotionListener, MotionSample } from "./types";
import { getMagnitude } from "./vector";

interface StepDetector {
  processSample(sample: MotionSample, stepSensitivity: number): void;
  /** Whether a plausible peak occurred within MAX_STEP_INTERVAL_MS before timeMs. */
  isWalking(timeMs: number): boolean;
  /** Discards the rhythm and its pending steps, and ignores peaks before timeMs. */
  suspendUntil(timeMs: number): void;
}

/** Connects the step stages for one segment of resampled samples. */
export function createStepDetector(
  firstSample: MotionSample,
  listener: MotionListener,
): StepDetector {
  const conditionSignal = createSignalConditioner();
  const detectPeak = createPeakDetector();
  const cycleMeter = createCycleMeter(firstSample);
  const acquireCadenceToken = createCadenceLimiter();
  const rhythmTracker = createRhythmTracker();
  let plausiblePeakTimeMs = -Infinity;
  let earliestCandidateTimeMs = -Infinity;

  function processPeak(peak: Peak): void {
    const isPlausible = isPlausibleStep(cycleMeter.finishCycle());
    if (isPlausible) plausiblePeakTimeMs = peak.timeMs;
    if (peak.timeMs < earliestCandidateTimeMs) return;
    earliestCandidateTimeMs = peak.timeMs + MIN_STEP_INTERVAL_MS;
    listener.onStepCandidate?.();

    const steps = rhythmTracker.addCandidate(peak, isPlausible);
    for (const { timeMs, heightG } of steps) {
      if (acquireCadenceToken(timeMs)) listener.onStep?.(timeMs, heightG);
    }
  }

  return {
    processSample(sample, stepSensitivity) {
      cycleMeter.addSample(sample);
      const signalG = conditionSignal(getMagnitude(sample), stepSensitivity);
      listener.onSignal?.(sample.t, signalG);
      const thresholdG = getStepThresholdG(stepSensitivity);
      const peak = detectPeak(sample.t, signalG, thresholdG);
      if (peak) processPeak(peak);
    },
    isWalking: (timeMs) => timeMs - plausiblePeakTimeMs <= MAX_STEP_INTERVAL_MS,
    suspendUntil(timeMs) {
      rhythmTracker.resetRhythm();
      earliestCandidateTimeMs = timeMs;
    },
  };
}
