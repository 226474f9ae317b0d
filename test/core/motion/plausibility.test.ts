import { isPlausibleStep } from "../../../src/core/motion/plausibility";

const TYPICAL_STEP = {
  durationMs: 600,
  oscillationCount: 1,
  verticalRmsG: 0.15,
  horizontalRmsG: 0.09,
  noiseRmsG: 0.07,
};

test.each([
  ["a typical step", {}],
  ["a step with a swinging arm", { horizontalRmsG: 0.28 }],
  ["a firm step with strong sway", { verticalRmsG: 0.45, horizontalRmsG: 0.4 }],
])("accepts %s", (_, overrides) => {
  expect(isPlausibleStep({ ...TYPICAL_STEP, ...overrides })).toBe(true);
});

test.each([
  ["a 3 Hz cycle", { durationMs: 340 }],
  ["two 4 Hz oscillations", { durationMs: 500, oscillationCount: 2 }],
  ["28 cm of vertical travel", { durationMs: 1000, verticalRmsG: 0.4 }],
  ["strong sideways waving", { verticalRmsG: 0.25, horizontalRmsG: 0.4 }],
  ["gentle tilting", { verticalRmsG: 0.04, horizontalRmsG: 0.15 }],
  ["a tap", { noiseRmsG: 0.6 }],
])("rejects %s", (_, overrides) => {
  expect(isPlausibleStep({ ...TYPICAL_STEP, ...overrides })).toBe(false);
});
