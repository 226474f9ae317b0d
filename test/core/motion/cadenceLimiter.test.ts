import { createCadenceLimiter } from "../../../src/core/motion/cadenceLimiter";

function createStepTimes(stepCount: number, intervalMs: number) {
  return Array.from({ length: stepCount }, (_, index) => index * intervalMs);
}

test("passes every step at 2 steps/s", () => {
  const timesMs = createStepTimes(500, 500);

  expect(timesMs.filter(createCadenceLimiter())).toHaveLength(500);
});

test("passes a burst of 20 steps at 2.5 steps/s", () => {
  const timesMs = createStepTimes(20, 400);

  expect(timesMs.filter(createCadenceLimiter())).toHaveLength(20);
});

test("limits 100 s at 2.5 steps/s to 2 steps/s plus the burst", () => {
  const timesMs = createStepTimes(250, 400);

  expect(timesMs.filter(createCadenceLimiter())).toHaveLength(205);
});

test("does not accumulate more than 6 tokens during a pause", () => {
  const timesMs = [-60_000, ...createStepTimes(20, 1)];

  expect(timesMs.filter(createCadenceLimiter())).toHaveLength(1 + 6);
});
