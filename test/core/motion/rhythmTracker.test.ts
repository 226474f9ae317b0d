import { createRhythmTracker } from "../../../src/core/motion/rhythmTracker";

const STEP = { intervalMs: 600, heightG: 3, isPlausible: true };
const IMPLAUSIBLE_PEAK = { ...STEP, isPlausible: false };
const WEAK_PEAK = { ...STEP, heightG: 1.4 };
const WALK = [STEP, STEP, STEP, STEP];

function createSteps(...intervalsMs: number[]) {
  return intervalsMs.map((intervalMs) => ({ ...STEP, intervalMs }));
}

/** Returns the number of steps that each candidate confirms. */
function getConfirmedCounts(candidates: (typeof STEP)[]) {
  const tracker = createRhythmTracker();
  let timeMs = 0;
  return candidates.map(({ intervalMs, heightG, isPlausible }) => {
    timeMs += intervalMs;
    return tracker.addCandidate({ timeMs, heightG }, isPlausible).length;
  });
}

describe("before a walk", () => {
  test("confirms four even candidates together", () => {
    expect(getConfirmedCounts(WALK)).toEqual([0, 0, 0, 4]);
  });

  test("confirms seven uneven candidates together", () => {
    const limp = createSteps(500, 800, 500, 800, 500, 800, 500);

    expect(getConfirmedCounts(limp)).toEqual([0, 0, 0, 0, 0, 0, 7]);
  });

  test("confirms nothing when intervals differ by more than a factor of 2", () => {
    const irregular = createSteps(400, 900, 400, 900, 400, 900, 400, 900);

    expect(Math.max(...getConfirmedCounts(irregular))).toBe(0);
  });

  test("includes a slower first step", () => {
    const candidates = createSteps(0, 900, 600, 600, 600);

    expect(getConfirmedCounts(candidates)).toEqual([0, 0, 0, 0, 5]);
  });

  test("excludes a peak long before the first step", () => {
    const candidates = createSteps(0, 2000, 600, 600, 600);

    expect(getConfirmedCounts(candidates)).toEqual([0, 0, 0, 0, 4]);
  });

  test("restarts with an implausible candidate as the first step", () => {
    const candidates = [STEP, IMPLAUSIBLE_PEAK, ...WALK];

    expect(getConfirmedCounts(candidates)).toEqual([0, 0, 0, 0, 0, 5]);
  });
});

describe("during a walk", () => {
  function getCountsAfterWalk(...candidates: (typeof STEP)[]) {
    return getConfirmedCounts([...WALK, ...candidates]).slice(WALK.length);
  }

  test("confirms each candidate immediately", () => {
    expect(getCountsAfterWalk(STEP, STEP)).toEqual([1, 1]);
  });

  test("keeps the rhythm through a 3300 ms pause", () => {
    expect(getCountsAfterWalk(...createSteps(3300))).toEqual([1]);
  });

  test("ends the rhythm after a 3400 ms pause", () => {
    expect(getCountsAfterWalk(...createSteps(3400))).toEqual([0]);
  });

  test("defers three implausible candidates until a plausible step", () => {
    const counts = getCountsAfterWalk(...Array(3).fill(IMPLAUSIBLE_PEAK), STEP);

    expect(counts).toEqual([0, 0, 0, 4]);
  });

  test("ends the rhythm at the fourth implausible candidate", () => {
    const counts = getCountsAfterWalk(...Array(4).fill(IMPLAUSIBLE_PEAK), STEP);

    expect(counts).toEqual([0, 0, 0, 0, 0]);
  });

  test("defers a weak peak until a step of normal height", () => {
    expect(getCountsAfterWalk(WEAK_PEAK, STEP)).toEqual([0, 2]);
  });

  test("does not defer a weak peak that repeats on the same foot", () => {
    expect(getCountsAfterWalk(WEAK_PEAK, STEP, WEAK_PEAK)).toEqual([0, 2, 1]);
  });
});
