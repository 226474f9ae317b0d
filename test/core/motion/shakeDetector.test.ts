import { sampleWaveform } from "../../../dev/motion/waveforms";
import {
  createShakeDetector,
  getEffectiveShakeThresholdG,
} from "../../../src/core/motion/shakeDetector";
import { getShakeThresholdG } from "../../../src/core/motion/thresholds";
import { createWave } from "./sampleBuilders";

function containsShake(magnitudesG: number[]) {
  const detectShake = createShakeDetector();
  return magnitudesG.some((magnitudeG, index) =>
    detectShake(index * 20, magnitudeG, 2.5),
  );
}

function createMagnitudes(frequencyHz: number, amplitudeG: number) {
  return sampleWaveform(createWave(frequencyHz, amplitudeG)).map(({ z }) => z);
}

describe("createShakeDetector", () => {
  test("detects two consecutive samples above thresholdG", () => {
    expect(containsShake([1, 2.6, 2.6, 1])).toBe(true);
  });

  test("ignores a single sample above thresholdG", () => {
    expect(containsShake([1, 4, 1, 1])).toBe(false);
  });

  test("detects 7 peaks a second", () => {
    expect(containsShake(createMagnitudes(7, 0.6))).toBe(true);
  });

  test("ignores 6 peaks a second", () => {
    expect(containsShake(createMagnitudes(6, 0.6))).toBe(false);
  });

  test("ignores fast peaks below 1.35 g", () => {
    expect(containsShake(createMagnitudes(8, 0.33))).toBe(false);
  });

  test("ignores a fast ripple with less than 0.4 g of prominence", () => {
    const ripple = createMagnitudes(8, 0.15).map((valueG) => valueG + 0.5);

    expect(containsShake(ripple)).toBe(false);
  });
});

describe("getEffectiveShakeThresholdG", () => {
  test("returns the plain threshold when isWalking is false", () => {
    expect(getEffectiveShakeThresholdG(10, false)).toBe(getShakeThresholdG(10));
  });

  test.each([1, 5])("ignores walking at shakeSensitivity %s", (sensitivity) => {
    expect(getEffectiveShakeThresholdG(sensitivity, true)).toBe(
      getShakeThresholdG(sensitivity),
    );
  });

  test("returns 2.25 g during a walk at shakeSensitivity 10", () => {
    expect(getEffectiveShakeThresholdG(10, true)).toBeCloseTo(2.25);
  });

  test("never rises with shakeSensitivity during a walk", () => {
    const thresholdsG = Array.from({ length: 10 }, (_, index) =>
      getEffectiveShakeThresholdG(index + 1, true),
    );

    expect(thresholdsG).toEqual(
      [...thresholdsG].sort((first, second) => second - first),
    );
  });
});
