import {
  createPause,
  createPulseTrain,
  type Waveform,
} from "../../../dev/motion/waveforms";
import { createStepDetector } from "../../../src/core/motion/stepDetector";
import { createHeelStrikes, createSamples } from "./sampleBuilders";

function runDetector(waveforms: Waveform[], suspendedUntilMs = 0) {
  const samples = createSamples(...waveforms);
  const listener = { onStepCandidate: jest.fn(), onStep: jest.fn() };
  const detector = createStepDetector(samples[0], listener);
  detector.suspendUntil(suspendedUntilMs);
  samples.forEach((sample) => detector.processSample(sample, 5));
  const isWalking = detector.isWalking(samples[samples.length - 1].t);
  return { ...listener, isWalking };
}

test("ignores a peak within 300 ms of the previous candidate", () => {
  const strikes = createPulseTrain({
    cycleCount: 20,
    frequencyHz: 3.6,
    amplitudeG: 1,
  });

  expect(runDetector([strikes]).onStepCandidate).toHaveBeenCalledTimes(10);
});

test("ignores peaks before the time given to suspendUntil", () => {
  const { onStep } = runDetector([createHeelStrikes(10, 1)], 5000);

  expect(onStep).toHaveBeenCalledTimes(6);
});

test("credits 40 s at 2.5 steps/s as 2 steps/s plus the burst", () => {
  const { onStep } = runDetector([createHeelStrikes(100, 2.5)]);

  expect(onStep).toHaveBeenCalledTimes(85);
});

test("returns true from isWalking after one plausible peak", () => {
  expect(runDetector([createHeelStrikes(1)]).isWalking).toBe(true);
});

test("returns false from isWalking 4 s after the last step", () => {
  const { isWalking } = runDetector([createHeelStrikes(6), createPause(3000)]);

  expect(isWalking).toBe(false);
});
