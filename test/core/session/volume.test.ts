import { getRingVolume } from "../../../src/core/session/volume";

test.each([
  [-5000, 0.2],
  [7500, 0.4],
  [3_600_000, 1],
])("the volume after %i ms is %d", (elapsedMs, expectedVolume) => {
  expect(getRingVolume(elapsedMs, false)).toBeCloseTo(expectedVolume);
});

test("walking does not raise a volume that is below 0.3", () => {
  expect(getRingVolume(0, true)).toBe(0.2);
});
