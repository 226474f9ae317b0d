import { createStillSamples } from "../../../dev/motion/syntheticSamples";
import {
  concatenateWaveforms,
  createPause,
  sampleWaveform,
  type Waveform,
} from "../../../dev/motion/waveforms";
import type { MotionSample } from "../../../src/core/motion/types";
import { runPipeline } from "./runPipeline";
import {
  createHeelStrikes,
  createSamples,
  createWave,
  shiftSamples,
} from "./sampleBuilders";

function sampleWithJitter(waveform: Waveform, rateHz: number) {
  const padded = concatenateWaveforms(createPause(1000), waveform);
  const intervalMs = 1000 / rateHz;
  return sampleWaveform(padded, intervalMs).map((sample, index) => {
    const t = sample.t + 0.3 * intervalMs * Math.sin(index ** 2);
    return { ...sample, z: 1 + padded.getAccelerationG(t), t };
  });
}

describe.each([35, 50, 100])("%s Hz input with jitter", (rateHz) => {
  test("counts 40 heel strikes", () => {
    const samples = sampleWithJitter(createHeelStrikes(40), rateHz);

    expect(runPipeline(samples).stepCount).toBe(40);
  });

  test("penalises 2 s of 8 Hz at 1.6 g once", () => {
    const samples = sampleWithJitter(createWave(8, 0.6, 2000), rateHz);

    expect(runPipeline(samples).shakeCount).toBe(1);
  });
});

describe.each<[string, (sample: MotionSample) => MotionSample]>([
  ["a NaN axis", (sample) => ({ ...sample, x: NaN, t: sample.t + 1 })],
  [
    "an infinite axis",
    (sample) => ({ ...sample, z: Infinity, t: sample.t + 1 }),
  ],
  ["a NaN timestamp", (sample) => ({ ...sample, z: 4, t: NaN })],
  ["a repeated timestamp", (sample) => ({ ...sample, z: 4 })],
])("interleaved samples with %s", (_, corruptSample) => {
  test("do not change the counts of a walk", () => {
    const samples = createSamples(createHeelStrikes(20)).flatMap((sample) => [
      sample,
      corruptSample(sample),
    ]);

    expect(runPipeline(samples)).toMatchObject({
      stepCount: 20,
      shakeCount: 0,
    });
  });
});

describe.each([
  ["gap", 700],
  ["forward clock jump", 1e12],
  ["backward clock jump", -3_600_000],
])("a %s", (_, offsetMs) => {
  test("does not stall counting", () => {
    const walk = createSamples(createHeelStrikes(10));
    const laterWalk = shiftSamples(walk, walk[walk.length - 1].t + offsetMs);

    expect(runPipeline([...walk, ...laterWalk]).stepCount).toBe(20);
  });

  test("between alternating readings counts nothing", () => {
    const samples = createStillSamples(1000).map((sample, index) => ({
      ...sample,
      z: index % 2 === 0 ? 0.8 : 1.2,
      t: index * offsetMs,
    }));

    expect(runPipeline(samples)).toMatchObject({ stepCount: 0, shakeCount: 0 });
  });
});

test("counts a walk after the sensor has reported only zeros", () => {
  const zeros = createStillSamples(2000).map((sample) => ({ ...sample, z: 0 }));
  const walk = shiftSamples(createSamples(createHeelStrikes(10)), 2000);

  expect(runPipeline([...zeros, ...walk]).stepCount).toBe(10);
});
