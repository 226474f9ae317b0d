import { secondsInDay } from "date-fns/constants";

import { createPlan } from "../../../../src/core/platform/ios/plan";
import { getActiveRing } from "../../../../src/core/scheduling/ring";
import { getAllTriggers } from "../../../../src/core/scheduling/triggers";
import { buildScheduledAlarm, buildSession } from "../../../fakes/builders";
import { START_TIME } from "../../../fakes/fakeClock";
import { FIRST_RING_MS, toRingSeconds } from "./fakeIphone";

const ONE_TIME = { repeatDays: [], onceDate: "2027-01-11" };

function planAlarms(...overridesList) {
  const alarms = overridesList.map((overrides, index) =>
    buildScheduledAlarm({ id: `alarm-${index}`, ...overrides }),
  );
  const time = { nowMs: Date.parse(START_TIME), timeZone: "Europe/Berlin" };
  return createPlan(getAllTriggers(alarms, []), [], time);
}

function planRings(seconds, sessions = [buildSession()]) {
  const time = {
    nowMs: FIRST_RING_MS + seconds * 1000,
    timeZone: "Europe/Berlin",
  };
  return createPlan([], sessions.map(getActiveRing), time);
}

const getNotificationSeconds = (plan) =>
  plan.notifications.map(({ atMs }) => toRingSeconds(atMs));
const getFixedSeconds = (plan) =>
  plan.systemAlarms.flatMap(({ schedule: { fixed } }) =>
    fixed ? toRingSeconds(fixed.atMs) : [],
  );
const getRelativeSchedules = (plan) =>
  plan.systemAlarms.flatMap(({ schedule }) => schedule.relative ?? []);
const getSchedulesAtMinuteZero = (plan) =>
  getRelativeSchedules(plan).filter(({ minute }) => minute === 0);
const getRelativeMinutes = (plan) =>
  getRelativeSchedules(plan).map(({ minute }) => minute);
const createChain = (startSeconds, length, intervalSeconds = 30) =>
  Array.from({ length }, (_, index) => startSeconds + index * intervalSeconds);

describe("notifications", () => {
  test("form a 10-minute chain with reminders, then a 5-minute chain, then one per ring", () => {
    const plan = planAlarms(
      ONE_TIME,
      { ...ONE_TIME, hour: 8 },
      { ...ONE_TIME, hour: 9 },
    );

    expect(getNotificationSeconds(plan)).toEqual([
      ...createChain(0, 21),
      ...createChain(900, 9, 300),
      ...createChain(3600, 11),
      7200,
    ]);
  });

  test("form one chain for simultaneous rings", () => {
    expect(getNotificationSeconds(planAlarms(ONE_TIME, ONE_TIME))).toEqual([
      0,
      ...getNotificationSeconds(planAlarms(ONE_TIME)),
    ]);
  });

  test("of a started ring begin 60 s after its last interaction", () => {
    expect(getNotificationSeconds(planRings(1))).toEqual([
      ...createChain(60, 20),
      ...createChain(900, 9, 300),
    ]);
  });

  test("of a started ring end before its expiry", () => {
    expect(getNotificationSeconds(planRings(3520))).toEqual([3540, 3570]);
  });

  test("alternate between overlapping rings", () => {
    const sessions = ["alarm-1", "alarm-2"].map((alarmId) =>
      buildSession({ alarmId }),
    );

    const [first, second] = planRings(1, sessions).notifications;

    expect(first.trigger.alarmId).not.toBe(second.trigger.alarmId);
  });
});

describe("system alarms", () => {
  test("merge the weekdays of alarms with the same time, tone and label", () => {
    const plan = planAlarms({ repeatDays: [1, 3] }, { repeatDays: [2] });

    expect(getSchedulesAtMinuteZero(plan)).toMatchObject([
      { hour: 7, minute: 0, weekdays: [1, 2, 3] },
    ]);
  });

  test("assign a shared weekday to one of two tones", () => {
    const plan = planAlarms(
      { repeatDays: [1, 2] },
      { repeatDays: [2, 3], toneId: "arcade" },
    );

    expect(getSchedulesAtMinuteZero(plan)).toMatchObject([
      { weekdays: [1, 2] },
      { weekdays: [3] },
    ]);
  });

  test("follow the next ring after 2, 5 and 10 minutes", () => {
    expect(getRelativeMinutes(planAlarms({}))).toEqual([0, 2, 5, 10]);
  });

  test("move a follow-up after midnight to the next weekday", () => {
    const plan = planAlarms({ hour: 23, minute: 59, repeatDays: [1] });

    expect(getRelativeSchedules(plan)[1]).toMatchObject({
      hour: 0,
      minute: 1,
      weekdays: [2],
    });
  });

  test("shorten timeoutMs of a follow-up by its delay", () => {
    expect(getRelativeSchedules(planAlarms({})).at(-1).timeoutMs).toBe(
      50 * 60_000,
    );
  });

  test("omit a follow-up in the minute of another alarm", () => {
    expect(getRelativeMinutes(planAlarms({}, { minute: 5 }))).toEqual([
      0, 2, 5, 10,
    ]);
  });

  test("use a relative schedule without weekdays for a one-time alarm", () => {
    expect(getSchedulesAtMinuteZero(planAlarms(ONE_TIME))).toMatchObject([
      { hour: 7, weekdays: [] },
    ]);
  });

  test("use a fixed date for a one-time alarm that is over a day away", () => {
    const plan = planAlarms({ ...ONE_TIME, onceDate: "2027-01-12" });

    expect(getFixedSeconds(plan)[0]).toBe(secondsInDay);
  });

  test("omit a skipped weekday from the relative schedule", () => {
    const plan = planAlarms({ repeatDays: [1, 2], skippedDate: "2027-01-11" });

    expect(getSchedulesAtMinuteZero(plan)).toMatchObject([{ weekdays: [2] }]);
  });

  test("use fixed dates for the weeks after a skipped date", () => {
    const plan = planAlarms({ repeatDays: [1, 2], skippedDate: "2027-01-11" });

    expect(getFixedSeconds(plan)).toEqual(
      expect.arrayContaining([7 * secondsInDay, 14 * secondsInDay]),
    );
  });

  test("of a started ring repeat every 2 minutes from 60 s", () => {
    expect(getFixedSeconds(planRings(1))).toEqual([60, 180, 300]);
  });
});

describe("coverageEndMs", () => {
  test("is null when every ring is planned", () => {
    expect(planAlarms(ONE_TIME).coverageEndMs).toBeNull();
  });

  test("is the 21st ring of a daily alarm", () => {
    expect(toRingSeconds(planAlarms({}).coverageEndMs)).toBe(20 * secondsInDay);
  });
});
