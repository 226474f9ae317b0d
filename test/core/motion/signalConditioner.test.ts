import { sampleWaveform, type Waveform } from "../../../dev/motion/waveforms";
import { createSignalConditioner } from "../../../src/core/motion/signalConditioner";
import { getStepThresholdG } from "../../../src/core/motion/thresholds";
import { createWave } from "./sampleBuilders";

function getSettledPeakG(waveform: Waveform, stepSensitivity = 5) {
  const conditionSignal = createSignalConditioner();
  const signalG = sampleWaveform(waveform).map(({ z }) =>
    conditionSignal(z, stepSensitivity),
  );
  return Math.max(...signalG.slice(signalG.length / 2));
}

test("amplifies a 0.1 g step above the default threshold", () => {
  const peakG = getSettledPeakG(createWave(1.5, 0.1));

  expect(peakG).toBeGreaterThan(getStepThresholdG(5));
});

test("leaves a 0.1 g step below the threshold at stepSensitivity 1", () => {
  const peakG = getSettledPeakG(createWave(1.5, 0.1), 1);

  expect(peakG).toBeLessThan(getStepThresholdG(1));
});

test("applies the same gain at stepSensitivity 5 and 10", () => {
  const wave = createWave(1.5, 0.1);

  expect(getSettledPeakG(wave, 10)).toBe(getSettledPeakG(wave, 5));
});

test("attenuates 0.5 g at 10 Hz below the lowest threshold", () => {
  const peakG = getSettledPeakG(createWave(10, 0.5));

  expect(peakG).toBeLessThan(getStepThresholdG(10));
});

test("removes a constant sensor bias", () => {
  const bias = { durationMs: 10_000, getAccelerationG: () => 0.08 };

  expect(getSettledPeakG(bias)).toBeCloseTo(1);
});
