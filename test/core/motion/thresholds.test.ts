import {
  getShakeThresholdG,
  getStepThresholdG,
} from "../../../src/core/motion/thresholds";

test.each([
  [1, 1.47],
  [5, 1.35],
  [10, 1.2],
])("getStepThresholdG(%s) returns %s", (stepSensitivity, expectedG) => {
  expect(getStepThresholdG(stepSensitivity)).toBeCloseTo(expectedG);
});

test.each([
  [1, 3.1],
  [5, 2.5],
  [10, 1.75],
])("getShakeThresholdG(%s) returns %s", (shakeSensitivity, expectedG) => {
  expect(getShakeThresholdG(shakeSensitivity)).toBeCloseTo(expectedG);
});
