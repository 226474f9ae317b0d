import { createStillSamples } from "../../../dev/motion/syntheticSamples";
import {
  nextAlarmAtom,
  permissionsAtom,
  sessionListAtom,
} from "../../../src/atoms/dataAtoms";
import {
  endedSessionsAtom,
  missedNoticeSessionsAtom,
  ringSourceAtom,
} from "../../../src/atoms/sessionAtoms";
import {
  uses24HourClockAtom,
  zonedTimeAtom,
} from "../../../src/atoms/timeAtoms";
import { DEFAULT_DRAFT, WEEKDAYS } from "../../../src/models/Alarm";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../fakes/durations";
import { flushPromises } from "../../fakes/flushPromises";
import {
  createAndroidSystem,
  createIosSystem,
  createPlatformPhone,
} from "./platformPhone";

// 07:00 in Berlin on each day.
const MONDAY_MS = Date.parse("2027-01-11T06:00:00Z");
const [TUESDAY_MS, WEDNESDAY_MS, THURSDAY_MS, FRIDAY_MS, SATURDAY_MS] = [
  1, 2, 3, 4, 5,
].map((dayCount) => MONDAY_MS + dayCount * DAY_MS);

const TEST_DRAFT = { ...DEFAULT_DRAFT, toneId: "arcade" };
const SYSTEMS = [
  ["Android", createAndroidSystem],
  ...["granted", "unsupported"].map((mode) => [
    `iOS with AlarmKit ${mode}`,
    (services) => createIosSystem(services, mode),
  ]),
];

describe.each(SYSTEMS)("%s", (_name, createSystem) => {
  let phone, app;

  /** Saves a daily 07:00 alarm at 22:00 on the evening before ringMs. */
  async function saveAlarmBefore(ringMs) {
    phone = createPlatformPhone(createSystem, {
      now: new Date(ringMs - 9 * HOUR_MS).toISOString(),
    });
    app = await phone.launchApp();
    await app.commands.saveAlarm("daily", {
      ...DEFAULT_DRAFT,
      repeatDays: WEEKDAYS,
    });
  }

  const getCountdownMs = () =>
    app.state.get(nextAlarmAtom).occurrence.atMs -
    app.state.get(zonedTimeAtom).nowMs;

  afterEach(() => expect(phone.loggedErrors).toEqual([]));

  describe("on Sunday evening", () => {
    beforeEach(() => saveAlarmBefore(MONDAY_MS));

    test("the next alarm is the one that the system has scheduled", () => {
      expect(app.state.get(nextAlarmAtom).occurrence.atMs).toBe(MONDAY_MS);
      expect(phone.getNextAlertMs()).toBe(MONDAY_MS);
    });

    test("each permission is granted", () => {
      const statuses = Object.values(app.state.get(permissionsAtom));
      expect(new Set(statuses)).toEqual(new Set(["granted"]));
    });

    test("a test alarm plays the tone of its draft", async () => {
      await app.commands.startTestRing(TEST_DRAFT);
      expect(phone.getOutput().toneId).toBe("arcade");
    });

    test("a walk ends a test alarm without adding to the history", async () => {
      await app.commands.startTestRing(TEST_DRAFT);
      await phone.walkSteps(32);
      expect(phone.getOutput().toneId).toBeNull();
      expect(app.state.get(sessionListAtom)).toEqual([]);
    });

    test("a real alarm replaces a test alarm", async () => {
      await phone.advanceTo(MONDAY_MS - MINUTE_MS);
      await app.commands.startTestRing(TEST_DRAFT);
      await phone.advanceTo(MONDAY_MS);
      expect(app.state.get(ringSourceAtom)).toBe("alarm");
      expect(phone.getOutput().toneId).toBe(DEFAULT_DRAFT.toneId);
    });

    test("the hour format follows the phone's setting", async () => {
      phone.clock.set24HourClock(false);
      await flushPromises();
      expect(app.state.get(uses24HourClockAtom)).toBe(false);
    });

    test("the countdown continues across midnight", async () => {
      await phone.advanceTo(MONDAY_MS - 6 * HOUR_MS);
      expect(getCountdownMs()).toBe(6 * HOUR_MS);
    });

    test("the countdown and the alert follow a zone change", async () => {
      phone.clock.setTimeZone("Europe/London");
      await flushPromises();
      expect(getCountdownMs()).toBe(10 * HOUR_MS);
      expect(phone.getNextAlertMs()).toBe(MONDAY_MS + HOUR_MS);
    });
  });

  describe("on Monday, after 10 steps", () => {
    beforeEach(async () => {
      await saveAlarmBefore(MONDAY_MS);
      await phone.advanceTo(MONDAY_MS);
      await phone.advanceTo(MONDAY_MS + MINUTE_MS);
      await phone.walkSteps(10);
    });

    test.each([
      [3_000, { volume: 0.3, isVibrating: false }],
      [6_000, { volume: 1, isVibrating: true }],
    ])("%i ms at rest give %j", async (durationMs, expectedOutput) => {
      await phone.motion.emitSamples(createStillSamples(durationMs));
      expect(phone.getOutput()).toMatchObject(expectedOutput);
    });
  });

  describe("on Tuesday, after Snooze", () => {
    beforeEach(async () => {
      await saveAlarmBefore(TUESDAY_MS);
      await phone.advanceTo(TUESDAY_MS);
      await app.commands.snoozeSessions();
    });

    test("switching the alarm off is blocked and keeps the snooze", async () => {
      expect(await app.commands.toggleAlarm("daily", false)).toBe("blocked");
      expect(phone.getNextAlertMs()).toBe(TUESDAY_MS + 9 * MINUTE_MS);
    });

    test("Walk now cancels the snooze and keeps Wednesday", async () => {
      await app.commands.resumeSnoozedSessions();
      await phone.walkSteps(32);
      expect(app.state.get(sessionListAtom)).toMatchObject([
        { state: "dismissed" },
      ]);
      expect(phone.getNextAlertMs()).toBe(WEDNESDAY_MS);
    });
  });

  describe("on Wednesday night, after Skip once", () => {
    beforeEach(async () => {
      await saveAlarmBefore(THURSDAY_MS);
      await app.commands.setAlarmSkipped("daily", true);
    });

    test("Undo restores Thursday", async () => {
      await app.commands.setAlarmSkipped("daily", false);
      expect(phone.getNextAlertMs()).toBe(THURSDAY_MS);
    });

    test("nothing alerts before Friday", () => {
      expect(phone.getNextAlertMs()).toBe(FRIDAY_MS);
    });

    test.each([
      ["Friday", FRIDAY_MS],
      ["the next Thursday", THURSDAY_MS + 7 * DAY_MS],
    ])("%s alerts without an app process", async (_day, atMs) => {
      app.terminateProcess();
      await phone.advanceTo(atMs - 1);
      expect(await phone.advanceTo(atMs)).not.toEqual([]);
    });
  });

  describe("on Saturday, an alarm that is unanswered for an hour", () => {
    beforeEach(() => saveAlarmBefore(SATURDAY_MS));

    test("stops in the open app and keeps Sunday", async () => {
      await phone.advanceTo(SATURDAY_MS);
      await phone.advanceTo(SATURDAY_MS + HOUR_MS);
      expect(phone.getOutput().toneId).toBeNull();
      expect(phone.getNextAlertMs()).toBe(SATURDAY_MS + DAY_MS);
    });

    test.each([
      ["the notice", missedNoticeSessionsAtom],
      ["the history", endedSessionsAtom],
    ])("is missed in %s at the next launch", async (_view, sessionsAtom) => {
      app.terminateProcess();
      await phone.advanceTo(SATURDAY_MS);
      await phone.advanceTo(SATURDAY_MS + HOUR_MS);
      app = await phone.launchApp();
      expect(app.state.get(sessionsAtom)).toMatchObject([{ state: "missed" }]);
    });
  });
});
