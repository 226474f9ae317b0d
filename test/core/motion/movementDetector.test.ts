import { createStillSamples } from "../../../dev/motion/syntheticSamples";
import { sampleWaveform } from "../../../dev/motion/waveforms";
import { createMovementDetector } from "../../../src/core/motion/movementDetector";
import type { MotionSample } from "../../../src/core/motion/types";
import { addVibration, createWave, joinSamples } from "./sampleBuilders";

const STILL_SAMPLES = createStillSamples(10_000);
const LOW_AMPLITUDE_WALK = sampleWaveform(createWave(1.5, 0.05));

function getReportedDurations(samples: MotionSample[]) {
  const durationsMs: number[] = [];
  const onMovement = (durationMs: number) => durationsMs.push(durationMs);
  samples.forEach(createMovementDetector(samples[0], { onMovement }));
  return durationsMs;
}

test("reports every 240 ms of a low-amplitude walk once the filter has settled", () => {
  expect(getReportedDurations(LOW_AMPLITUDE_WALK)).toEqual(Array(39).fill(240));
});

test("stops reporting within three windows of the end of a walk", () => {
  const walkReportCount = getReportedDurations(LOW_AMPLITUDE_WALK).length;

  const durationsMs = getReportedDurations(
    joinSamples(LOW_AMPLITUDE_WALK, STILL_SAMPLES),
  );

  expect(durationsMs.length - walkReportCount).toBeLessThanOrEqual(3);
});

test("reports nothing for a still phone with sensor noise", () => {
  const samples = STILL_SAMPLES.map((sample, index) => ({
    ...sample,
    z: 0.95 + 0.01 * Math.sin(index ** 2),
  }));

  expect(getReportedDurations(samples)).toEqual([]);
});

test.each([0.05, 0.3, 0.5])(
  "reports nothing for %s g of vibration",
  (amplitudeG) => {
    expect(
      getReportedDurations(addVibration(STILL_SAMPLES, 160, amplitudeG)),
    ).toEqual([]);
  },
);

test("reports a vibrating phone that is tilted upright within 1 s", () => {
  const samples = STILL_SAMPLES.map(({ t }) => {
    const progress = Math.min(1, Math.max(0, (t - 3000) / 1000));
    const tiltRadians = (progress * Math.PI) / 2;
    return { x: 0, y: Math.sin(tiltRadians), z: Math.cos(tiltRadians), t };
  });

  expect(getReportedDurations(addVibration(samples, 170, 0.1))).not.toEqual([]);
});

test("reports a vibrating phone that is carried on a walk", () => {
  const walk = sampleWaveform(createWave(1.6, 0.2));

  expect(getReportedDurations(addVibration(walk, 170, 0.3))).not.toEqual([]);
});
