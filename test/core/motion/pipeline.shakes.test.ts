import {
  createPause,
  createPulseTrain,
  sampleWaveform,
} from "../../../dev/motion/waveforms";
import { runPipeline } from "./runPipeline";
import {
  createHeelStrikes,
  createSamples,
  createWave,
  shiftSamples,
} from "./sampleBuilders";

const HARD_SHAKE = createWave(5, 2, 1000);

function createPulses(cycleCount: number, peakG: number) {
  return createPulseTrain({
    cycleCount,
    frequencyHz: 1.6,
    amplitudeG: peakG - 1,
  });
}

test.each([
  [2000, 1],
  [5000, 2],
])("penalises %s ms of 8 Hz at 1.6 g %s time(s)", (durationMs, shakeCount) => {
  const samples = createSamples(createWave(8, 0.6, durationMs));

  expect(runPipeline(samples)).toMatchObject({ shakeCount, stepCount: 0 });
});

test("penalises one pulse to 2.8 g", () => {
  expect(runPipeline(createSamples(createPulses(1, 2.8))).shakeCount).toBe(1);
});

test("does not penalise one pulse to 2.3 g", () => {
  expect(runPipeline(createSamples(createPulses(1, 2.3))).shakeCount).toBe(0);
});

test("penalises one pulse to 2 g at shakeSensitivity 10", () => {
  const samples = createSamples(createPulses(1, 2));

  expect(runPipeline(samples, { shakeSensitivity: 10 }).shakeCount).toBe(1);
});

test("does not penalise 2 g steps within a walk at shakeSensitivity 10", () => {
  const samples = createSamples(createHeelStrikes(2), createPulses(10, 2));

  expect(runPipeline(samples, { shakeSensitivity: 10 }).shakeCount).toBe(0);
});

describe("a hard shake in the middle of a walk", () => {
  const walk = createHeelStrikes(10);
  const samples = createSamples(walk, HARD_SHAKE, createPause(1000), walk);

  test("is penalised", () => {
    expect(runPipeline(samples).shakeCount).toBe(1);
  });

  test("leaves the steps before and after it credited", () => {
    expect(runPipeline(samples).stepCount).toBe(20);
  });
});

test("discards unconfirmed steps at a shake", () => {
  const walk = createHeelStrikes(3);
  const samples = createSamples(walk, createPulses(1, 2.8), walk);

  expect(runPipeline(samples).stepCount).toBe(0);
});

test("keeps suppressing penalties across a gap in the samples", () => {
  const shake = sampleWaveform(HARD_SHAKE);

  const { shakeCount } = runPipeline([...shake, ...shiftSamples(shake, 1800)]);

  expect(shakeCount).toBe(1);
});

test("penalises a shake after a backward clock jump", () => {
  const shake = createSamples(HARD_SHAKE);

  const { shakeCount } = runPipeline([
    ...shiftSamples(shake, 3_600_000),
    ...shake,
  ]);

  expect(shakeCount).toBe(2);
});
