import { createStillSamples } from "../../../dev/motion/syntheticSamples";
import { sampleWaveform } from "../../../dev/motion/waveforms";
import { createCycleMeter } from "../../../src/core/motion/cycleMeter";
import type { Vector } from "../../../src/core/motion/vector";
import { createWave } from "./sampleBuilders";

const VERTICAL_WAVE = sampleWaveform(createWave(1, 0.2));
const WAVE_RMS_G = 0.2 * Math.SQRT1_2;

function measureCycle(samples: Vector[]) {
  const meter = createCycleMeter(samples[0]);
  samples.forEach(meter.addSample);
  return meter.finishCycle();
}

test("measures motion along gravity as vertical", () => {
  const tilted = VERTICAL_WAVE.map(({ z }) => ({
    x: 0.6 * z,
    y: 0.8 * z,
    z: 0,
  }));

  const cycle = measureCycle(tilted);

  expect(cycle.verticalRmsG).toBeCloseTo(WAVE_RMS_G);
  expect(cycle.horizontalRmsG).toBeCloseTo(0);
});

test("measures motion across gravity as horizontal", () => {
  const sideways = VERTICAL_WAVE.map(({ z }) => ({ x: z - 1, y: 0, z: 1 }));

  const cycle = measureCycle(sideways);

  expect(cycle.horizontalRmsG).toBeCloseTo(WAVE_RMS_G);
  expect(cycle.verticalRmsG).toBeCloseTo(0);
});

test("measures a 20 Hz wave as noise", () => {
  const cycle = measureCycle(sampleWaveform(createWave(20, 0.2)));

  expect(cycle.noiseRmsG).toBeGreaterThan(WAVE_RMS_G);
  expect(cycle.verticalRmsG).toBeCloseTo(0);
});

test.each([1, 4])(
  "counts the oscillations in 1 s of a %s Hz wave",
  (frequencyHz) => {
    const cycle = measureCycle(
      sampleWaveform(createWave(frequencyHz, 0.2, 1000)),
    );

    expect(cycle.oscillationCount).toBe(frequencyHz);
  },
);

test("retains at most the last 1000 ms", () => {
  expect(measureCycle(createStillSamples(60_000)).durationMs).toBe(1000);
});

test("starts a new cycle at finishCycle", () => {
  const samples = createStillSamples(400);
  const meter = createCycleMeter(samples[0]);
  samples.forEach(meter.addSample);
  meter.finishCycle();

  samples.forEach(meter.addSample);

  expect(meter.finishCycle().durationMs).toBe(400);
});
