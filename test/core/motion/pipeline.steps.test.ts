import {
  createGentleWalkSamples,
  createStillSamples,
} from "../../../dev/motion/syntheticSamples";
import { createSineWave, sampleWaveform } from "../../../dev/motion/waveforms";
import { createMotionPipeline } from "../../../src/core/motion/pipeline";
import { DEFAULT_SENSITIVITY, runPipeline } from "./runPipeline";
import {
  addVibration,
  createHeelStrikes,
  createSamples,
  createWave,
  joinSamples,
} from "./sampleBuilders";

describe("walking", () => {
  test.each([0.4, 0.5, 0.6, 0.8, 1, 1.2, 1.4, 1.6, 1.8, 2])(
    "counts 40 heel strikes at %s steps/s",
    (cadenceHz) => {
      const samples = createSamples(createHeelStrikes(40, cadenceHz));

      expect(runPipeline(samples)).toMatchObject({
        stepCount: 40,
        shakeCount: 0,
      });
    },
  );

  test.each([
    ["face down", 0, 0, -1],
    ["upright", 0, 1, 0],
    ["on its side", -1, 0, 0],
    ["tilted", 0.48, 0.6, 0.64],
  ])("counts 40 heel strikes with the phone %s", (_, x, y, z) => {
    const samples = createSamples(createHeelStrikes(40)).map((sample) => ({
      x: x * sample.z,
      y: y * sample.z,
      z: z * sample.z,
      t: sample.t,
    }));

    expect(runPipeline(samples).stepCount).toBe(40);
  });

  test.each([
    [1, 0.15],
    [1.4, 0.25],
    [1.6, 0.5],
    [2, 0.4],
  ])(
    "counts a smooth wave of %s Hz and %s g to within one step",
    (frequencyHz, amplitudeG) => {
      const wave = createSineWave({ cycleCount: 40, frequencyHz, amplitudeG });

      const { stepCount } = runPipeline(createSamples(wave));

      expect(Math.abs(stepCount - 40)).toBeLessThanOrEqual(1);
    },
  );

  test("counts at least 90% of 6-step walks separated by 1 s turns", () => {
    const turn = createStillSamples(1000).map((sample) => ({
      ...sample,
      x: 0.2 * Math.sin((Math.PI * sample.t) / 1000),
    }));
    const lap = [...sampleWaveform(createHeelStrikes(6)), ...turn];

    const { stepCount } = runPipeline(joinSamples(...Array(10).fill(lap)));

    expect(stepCount).toBeGreaterThanOrEqual(54);
    expect(stepCount).toBeLessThanOrEqual(60);
  });

  test("counts a limp whose intervals alternate between 500 and 800 ms", () => {
    const stride = [createHeelStrikes(1, 2), createHeelStrikes(1, 1.25)];
    const samples = createSamples(...Array(5).fill(stride).flat());

    expect(runPipeline(samples).stepCount).toBe(10);
  });

  test("counts a walk while the phone vibrates", () => {
    const walk = createSamples(createHeelStrikes(40));

    expect(runPipeline(addVibration(walk, 170, 0.1)).stepCount).toBe(40);
  });
});

describe("motion that is not walking", () => {
  test("counts no heel strikes at 0.25 steps/s", () => {
    const samples = createSamples(createHeelStrikes(40, 0.25));

    expect(runPipeline(samples).stepCount).toBe(0);
  });

  test.each([3, 3.5, 4, 5])(
    "counts no steps in a %s Hz wave",
    (frequencyHz) => {
      const samples = createSamples(createWave(frequencyHz, 0.5));

      expect(runPipeline(samples).stepCount).toBe(0);
    },
  );

  test("counts no steps when only some peaks of a 4 Hz wave reach the threshold", () => {
    expect(runPipeline(createSamples(createWave(4, 0.4))).stepCount).toBe(0);
  });

  test("counts no steps when the phone is raised and lowered by 40 cm", () => {
    expect(runPipeline(createSamples(createWave(1, 0.8))).stepCount).toBe(0);
  });

  test.each([20, 40])("ignores %s ms taps at walking pace", (tapMs) => {
    const samples = createStillSamples(20_000).map((sample) => ({
      ...sample,
      z: sample.t % 600 < tapMs ? 1.8 : 1,
    }));

    expect(runPipeline(samples)).toMatchObject({ stepCount: 0, shakeCount: 0 });
  });

  test.each([137, 160, 170, 235])(
    "ignores %s Hz vibration at the highest sensitivities",
    (frequencyHz) => {
      const samples = addVibration(
        createStillSamples(20_000),
        frequencyHz,
        0.3,
      );

      const result = runPipeline(samples, {
        stepSensitivity: 10,
        shakeSensitivity: 10,
      });

      expect(result).toMatchObject({
        stepCount: 0,
        shakeCount: 0,
        movementMs: 0,
      });
    },
  );
});

describe("latency at 1.6 steps/s", () => {
  const samples = sampleWaveform(createHeelStrikes(20, 1.6));

  test("credits the first step within 3 s", () => {
    expect(runPipeline(samples).creditTimesMs[0]).toBeLessThanOrEqual(3000);
  });

  test("credits each later step within 350 ms of the start of its pulse", () => {
    const { creditTimesMs } = runPipeline(samples);

    const delaysMs = creditTimesMs.map((timeMs, index) => timeMs - index * 625);
    expect(delaysMs).toHaveLength(20);
    expect(Math.max(...delaysMs.slice(3))).toBeLessThanOrEqual(350);
  });

  test("reports a candidate before its rhythm is confirmed", () => {
    const result = runPipeline(createSamples(createHeelStrikes(1)));

    expect(result).toMatchObject({ candidateCount: 1, stepCount: 0 });
  });
});

describe("listener", () => {
  test("receives each step as a point on the conditioned signal", () => {
    const listener = { onSignal: jest.fn(), onStep: jest.fn() };
    const pipeline = createMotionPipeline(DEFAULT_SENSITIVITY, listener);

    createSamples(createHeelStrikes(5)).forEach(pipeline.processSample);

    expect(listener.onStep).toHaveBeenCalledTimes(5);
    expect(listener.onSignal.mock.calls).toEqual(
      expect.arrayContaining(listener.onStep.mock.calls),
    );
  });

  test("receives gentle steps as soon as setSensitivity raises stepSensitivity", () => {
    const onStep = jest.fn();
    const pipeline = createMotionPipeline(
      { ...DEFAULT_SENSITIVITY, stepSensitivity: 1 },
      { onStep },
    );
    const walk = createGentleWalkSamples(10);
    walk.forEach(pipeline.processSample);

    pipeline.setSensitivity({ ...DEFAULT_SENSITIVITY, stepSensitivity: 10 });
    joinSamples(walk, walk).slice(walk.length).forEach(pipeline.processSample);

    expect(onStep).toHaveBeenCalledTimes(10);
  });
});
