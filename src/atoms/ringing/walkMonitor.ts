import { createMotionPipeline } from "../../core/motion/pipeline";
import type { MotionSample, Sensitivity } from "../../core/motion/types";
import { QUIET_DURATION_MS } from "../../core/session/volume";
import { SENSITIVITY_RANGE } from "../../models/Settings";
import type { Runtime } from "../runtime";
import {
  holdStartMsAtom,
  isHoldFallbackAtom,
  stepCandidateCountAtom,
  type WalkStatus,
} from "./ringingAtoms";

const PENALTY_WARNING_MS = 2_500;
// Durations of movement without a counted step.
const HINT_DELAY_MS = 10_000;
const SENSITIVITY_INCREASE_DELAY_MS = 30_000;

interface WalkMonitor {
  processSample(sample: MotionSample): void;
  setSensitivity(sensitivity: Sensitivity): void;
  isWalking(): boolean;
  isMoving(): boolean;
  getStatus(): WalkStatus;
}

/** Turns the samples of one ring into step and shake commands, and tracks recent activity. */
export function createWalkMonitor(
  { services: { clock }, state, commands }: Runtime,
  initialSensitivity: Sensitivity,
): WalkMonitor {
  let sensitivity = initialSensitivity;
  let isSensitivityRaised = false;
  let uncountedMovementMs = 0;
  let lastStepMs = -Infinity;
  let lastShakeMs = -Infinity;
  let lastMovementMs = -Infinity;

  const pipeline = createMotionPipeline(sensitivity, {
    onStepCandidate() {
      // Vibration then pauses for longer than MAX_STEP_INTERVAL_MS, so its pulses cannot confirm a rhythm.
      lastMovementMs = clock.getMonotonicMs();
      state.set(stepCandidateCountAtom, (count) => count + 1);
    },
    onStep() {
      lastStepMs = clock.getMonotonicMs();
      uncountedMovementMs = 0;
      // A step proves that the sensor works again. The fallback stays enabled during a hold.
      if (state.get(holdStartMsAtom) === null) {
        state.set(isHoldFallbackAtom, false);
      }
      void commands.recordProgress("step");
    },
    onShake() {
      lastShakeMs = clock.getMonotonicMs();
      void commands.recordProgress("shake");
    },
    onMovement(durationMs) {
      lastMovementMs = clock.getMonotonicMs();
      uncountedMovementMs += durationMs;
      if (
        !isSensitivityRaised &&
        uncountedMovementMs >= SENSITIVITY_INCREASE_DELAY_MS
      ) {
        isSensitivityRaised = true;
        setSensitivity(sensitivity);
      }
    },
  });

  function setSensitivity(newSensitivity: Sensitivity): void {
    sensitivity = newSensitivity;
    pipeline.setSensitivity({
      stepSensitivity: isSensitivityRaised
        ? SENSITIVITY_RANGE.max
        : sensitivity.stepSensitivity,
      shakeSensitivity: sensitivity.shakeSensitivity,
    });
  }

  const getElapsedMs = (sinceMs: number): number =>
    clock.getMonotonicMs() - sinceMs;
  const isWalking = (): boolean => getElapsedMs(lastStepMs) < QUIET_DURATION_MS;

  return {
    processSample: (sample) => pipeline.processSample(sample),
    setSensitivity,
    isWalking,
    isMoving: () => getElapsedMs(lastMovementMs) < QUIET_DURATION_MS,
    getStatus() {
      if (getElapsedMs(lastShakeMs) < PENALTY_WARNING_MS) {
        return "penalty";
      }
      if (isWalking()) {
        return "walking";
      }
      return uncountedMovementMs >= HINT_DELAY_MS ? "unsteady" : "idle";
    },
  };
}
