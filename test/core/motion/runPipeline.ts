import { createMotionPipeline } from "../../../src/core/motion/pipeline";
import type { MotionSample } from "../../../src/core/motion/types";

export const DEFAULT_SENSITIVITY = { stepSensitivity: 5, shakeSensitivity: 5 };

export function runPipeline(samples: MotionSample[], sensitivity = {}) {
  const result = {
    stepCount: 0,
    shakeCount: 0,
    candidateCount: 0,
    movementMs: 0,
    creditTimesMs: [] as number[],
  };
  let timeMs = 0;
  const pipeline = createMotionPipeline(
    { ...DEFAULT_SENSITIVITY, ...sensitivity },
    {
      onStep() {
        result.stepCount++;
        result.creditTimesMs.push(timeMs);
      },
      onShake: () => result.shakeCount++,
      onStepCandidate: () => result.candidateCount++,
      onMovement: (durationMs) => (result.movementMs += durationMs),
    },
  );
  for (const sample of samples) {
    timeMs = sample.t;
    pipeline.processSample(sample);
  }
  return result;
}
