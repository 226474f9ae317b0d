import { createPeakDetector } from "../../../src/core/motion/peakDetector";

function findPeaks(signalG: number[]) {
  const detectPeak = createPeakDetector();
  return signalG.flatMap(
    (valueG, index) => detectPeak(index * 20, valueG, 1.35) ?? [],
  );
}

test("returns the time and height of a local maximum above thresholdG", () => {
  expect(findPeaks([1, 1.4, 1.6, 1.5])).toEqual([{ timeMs: 40, heightG: 1.6 }]);
});

test("ignores a maximum that equals thresholdG", () => {
  expect(findPeaks([1, 1.35, 1])).toEqual([]);
});

test("ignores a second maximum while the signal stays above 1 g", () => {
  expect(findPeaks([1.6, 1.1, 1.7, 1.1])).toHaveLength(1);
});

test("returns a second maximum after the signal falls below 1 g", () => {
  expect(findPeaks([1.6, 0.9, 1.7, 1.1])).toHaveLength(2);
});

test("does not report a steep falling edge as a peak", () => {
  expect(findPeaks([3, 2, 0.5, 0.2])).toHaveLength(1);
});
