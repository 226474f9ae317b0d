import {
  createGentleWalkSamples,
  createIrregularMotionSamples,
  createShakeSamples,
  createStillSamples,
  createWalkSamples,
} from "../../../dev/motion/syntheticSamples";
import { runPipeline } from "../../core/motion/runPipeline";
import { joinSamples } from "../../core/motion/sampleBuilders";

const SENSITIVITIES = [1, 5, 10].map((level) => ({
  stepSensitivity: level,
  shakeSensitivity: level,
}));

describe("createWalkSamples", () => {
  test.each([4, 5, 7, 10, 33, 500])("credits exactly %s steps", (stepCount) => {
    expect(runPipeline(createWalkSamples(stepCount)).stepCount).toBe(stepCount);
  });

  test.each(SENSITIVITIES)("credits every step at %j", (sensitivity) => {
    const result = runPipeline(createWalkSamples(12), sensitivity);

    expect(result).toMatchObject({ stepCount: 12, shakeCount: 0 });
  });

  test.each([
    ["nothing", []],
    ["1 s of stillness", createStillSamples(1000)],
    ["5 s of stillness", createStillSamples(5000)],
    ["a shake", createShakeSamples()],
    ["1 s of irregular motion", createIrregularMotionSamples(1000)],
    ["5 s of irregular motion", createIrregularMotionSamples(5000)],
  ])("credits two walks with %s between them", (_, separator) => {
    const walk = createWalkSamples(4);

    expect(runPipeline(joinSamples(walk, separator, walk)).stepCount).toBe(8);
  });
});

describe("createGentleWalkSamples", () => {
  const samples = createGentleWalkSamples(17);

  test.each([
    [1, 0],
    [5, 17],
    [10, 17],
  ])(
    "at stepSensitivity %s credits %s of 17 steps",
    (stepSensitivity, expected) => {
      expect(runPipeline(samples, { stepSensitivity }).stepCount).toBe(
        expected,
      );
    },
  );

  test("reports movement when no step counts", () => {
    const { movementMs } = runPipeline(samples, { stepSensitivity: 1 });

    expect(movementMs).toBeGreaterThan(9000);
  });
});

describe("createShakeSamples", () => {
  test.each(SENSITIVITIES)(
    "causes one penalty and no step at %j",
    (sensitivity) => {
      const result = runPipeline(createShakeSamples(), sensitivity);

      expect(result).toMatchObject({ stepCount: 0, shakeCount: 1 });
    },
  );
});

describe("createStillSamples", () => {
  test("returns 50 Hz samples from t = 0", () => {
    expect(createStillSamples(80).map(({ t }) => t)).toEqual([0, 20, 40, 60]);
  });

  test("reports no movement", () => {
    expect(runPipeline(createStillSamples(5000)).movementMs).toBe(0);
  });
});

describe("createIrregularMotionSamples", () => {
  const samples = createIrregularMotionSamples(30_000);

  test("reports movement throughout", () => {
    expect(runPipeline(samples).movementMs).toBeGreaterThan(29_000);
  });

  test.each(SENSITIVITIES)("causes no step or penalty at %j", (sensitivity) => {
    const result = runPipeline(samples, sensitivity);

    expect(result).toMatchObject({ stepCount: 0, shakeCount: 0 });
  });
});
