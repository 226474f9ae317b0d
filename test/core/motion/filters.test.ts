import { sampleWaveform } from "../../../dev/motion/waveforms";
import {
  createCascadedLowPassFilter,
  createExponentialAverage,
  createLowPassFilter,
  createMedianFilter,
  createSecondDifferenceFilter,
  createVectorFilter,
} from "../../../src/core/motion/filters";
import { createWave } from "./sampleBuilders";

function measureGain(
  applyFilter: (input: number) => number,
  frequencyHz: number,
) {
  const outputs = sampleWaveform(createWave(frequencyHz, 1)).map(({ z }) =>
    applyFilter(z),
  );
  const settled = outputs.slice(outputs.length / 2).map((value) => value - 1);
  return Math.hypot(...settled) * Math.sqrt(2 / settled.length);
}

describe("createLowPassFilter", () => {
  test("starts in steady state at initialValue", () => {
    expect([3, 3, 3].map(createLowPassFilter(2, 3))).toEqual([3, 3, 3]);
  });

  test.each([
    [0.2, 1],
    [2, Math.SQRT1_2],
    [10, 0.03],
  ])("with a 2 Hz cutoff scales %s Hz by %s", (frequencyHz, expectedGain) => {
    const gain = measureGain(createLowPassFilter(2, 1), frequencyHz);

    expect(gain).toBeCloseTo(expectedGain);
  });
});

test("createCascadedLowPassFilter halves the cutoff frequency's amplitude", () => {
  expect(measureGain(createCascadedLowPassFilter(2, 1), 2)).toBeCloseTo(0.5);
});

test("createExponentialAverage covers 63% of a change in one time constant", () => {
  const outputs = Array(100).fill(1).map(createExponentialAverage(2000, 0));

  expect(outputs[99]).toBeCloseTo(0.63);
});

describe("createMedianFilter", () => {
  test("removes a single-sample spike", () => {
    expect([1, 9, 1, 1].map(createMedianFilter(1))).toEqual([1, 1, 1, 1]);
  });

  test("keeps a two-sample pulse", () => {
    expect([9, 9, 1, 1].map(createMedianFilter(1))).toEqual([1, 9, 9, 1]);
  });
});

test("createSecondDifferenceFilter responds only to a change of slope", () => {
  const outputs = [1, 2, 3, 3].map(createSecondDifferenceFilter(0));

  expect(outputs).toEqual([1, 0, 0, -1]);
});

test("createVectorFilter filters each axis from its own initial value", () => {
  const applyFilter = createVectorFilter(createSecondDifferenceFilter, {
    x: 1,
    y: 2,
    z: 3,
  });

  expect(applyFilter({ x: 5, y: 5, z: 5 })).toEqual({ x: 4, y: 3, z: 2 });
});
