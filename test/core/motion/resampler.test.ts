import { createResampler } from "../../../src/core/motion/resampler";
import type { MotionSample } from "../../../src/core/motion/types";

function resampleSegments(samples: MotionSample[]) {
  const segments: MotionSample[][] = [];
  const processSample = createResampler(() => {
    const segment: MotionSample[] = [];
    segments.push(segment);
    return (sample) => segment.push(sample);
  });
  samples.forEach(processSample);
  return segments;
}

function resampleTimes(timesMs: number[]) {
  const samples = timesMs.map((t) => ({ x: 0, y: 0, z: 1, t }));
  return resampleSegments(samples).map((segment) => segment.map(({ t }) => t));
}

test("interpolates each axis linearly", () => {
  const [segment] = resampleSegments([
    { x: 0, y: 2, z: 4, t: 0 },
    { x: 2, y: 0, z: 8, t: 40 },
  ]);

  expect(segment[1]).toEqual({ x: 1, y: 1, z: 6, t: 20 });
});

test("emits one sample every 20 ms from uneven input", () => {
  expect(resampleTimes([5, 12, 31, 38, 90])).toEqual([[5, 25, 45, 65, 85]]);
});

test("drops repeated, reordered and NaN timestamps", () => {
  expect(resampleTimes([0, 20, 20, 10, NaN, 40])).toEqual([[0, 20, 40]]);
});

test.each([
  ["a gap", 1000],
  ["a backward clock jump", -1000],
])("starts a new segment after %s", (_, timeMs) => {
  const segments = resampleTimes([0, 20, timeMs]);

  expect(segments).toEqual([[0, 20], [timeMs]]);
});

test("drops a sample whose magnitude overflows", () => {
  expect(resampleSegments([{ x: 1e200, y: 0, z: 0, t: 0 }])).toEqual([]);
});
