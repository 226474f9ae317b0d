import type { AlarmScheduler } from "../../../src/core/platform/services";
import {
  getActiveRing,
  getRingId,
  RING_TIMEOUT_MS,
} from "../../../src/core/scheduling/ring";
import { getAllTriggers } from "../../../src/core/scheduling/triggers";
import {
  getNotificationStatus,
  type PermissionStatus,
} from "../../../src/models/Permission";
import {
  buildScheduledAlarm,
  buildSession,
  buildSnoozedSession,
  FIRST_RING_ID,
  FIRST_RING_TIME,
} from "../../fakes/builders";
import { createFakeClock, START_TIME } from "../../fakes/fakeClock";

/** A fake operating system. It starts with permission granted, and its user accepts every prompt. */
interface SchedulerHarness {
  /** Returns the scheduler of a new app process. System state survives. */
  launchApp(): AlarmScheduler;
  /** Does what the system does at the clock's current time. */
  deliverDueTriggers(): unknown;
  setNotificationPermission(status: PermissionStatus): void;
}

const SNOOZE_RING_ID = "alarm-1@2027-01-11T07:00#1";
const alarm = buildScheduledAlarm();
const triggers = getAllTriggers([alarm], []);

/** Declares the tests that every AlarmScheduler must pass. */
export function describeSchedulerContract(
  createHarness: (
    clock: ReturnType<typeof createFakeClock>,
  ) => SchedulerHarness,
) {
  let clock, harness, scheduler;

  async function advanceTo(time) {
    clock.advanceTime(Date.parse(time) - clock.getNowMs());
    await harness.deliverDueTriggers();
  }

  async function getRingIds() {
    return (await scheduler.getRings())
      .filter((ring) => clock.getNowMs() - ring.startedAtMs < RING_TIMEOUT_MS)
      .map(getRingId)
      .sort();
  }

  async function getRingIdsAt(time) {
    await advanceTo(time);
    return getRingIds();
  }

  describe("AlarmScheduler contract", () => {
    beforeEach(() => {
      clock = createFakeClock(START_TIME, "Europe/Berlin");
      harness = createHarness(clock);
      scheduler = harness.launchApp();
    });

    test.each([
      ["undetermined", "granted"],
      ["denied", "denied"],
    ])("requestPermission changes %s to %s", async (status, expectedStatus) => {
      harness.setNotificationPermission(status);
      await scheduler.requestPermission();
      const permissions = await scheduler.getStatus();
      expect(getNotificationStatus(permissions)).toBe(expectedStatus);
    });

    describe("with a daily 07:00 alarm", () => {
      beforeEach(() => scheduler.schedule(alarm));

      test("has no ring before 07:00", async () => {
        expect(await getRingIdsAt("2027-01-11T05:59:59Z")).toEqual([]);
      });

      test("rings once after the alarm is scheduled twice", async () => {
        await scheduler.schedule(alarm);
        expect(await getRingIdsAt(FIRST_RING_TIME)).toEqual([FIRST_RING_ID]);
      });

      test("calls the onFire handler at 07:00", async () => {
        const handler = jest.fn();
        scheduler.onFire(handler);
        await advanceTo(FIRST_RING_TIME);
        expect(handler).toHaveBeenCalled();
      });

      test("does not call an unsubscribed onFire handler", async () => {
        const handler = jest.fn();
        const unsubscribe = scheduler.onFire(handler);
        unsubscribe();
        await advanceTo(FIRST_RING_TIME);
        expect(handler).not.toHaveBeenCalled();
      });

      test("reports a ring for each of two alarms at 07:00", async () => {
        await scheduler.schedule(buildScheduledAlarm({ id: "alarm-2" }));
        expect(await getRingIdsAt(FIRST_RING_TIME)).toEqual([
          FIRST_RING_ID,
          "alarm-2@2027-01-11T07:00#0",
        ]);
      });

      test("does not ring after cancel", async () => {
        await scheduler.cancel(triggers.map(({ id }) => id));
        expect(await getRingIdsAt(FIRST_RING_TIME)).toEqual([]);
      });

      test("does not ring after replaceTriggers omits the alarm", async () => {
        await scheduler.replaceTriggers([]);
        expect(await getRingIdsAt(FIRST_RING_TIME)).toEqual([]);
      });

      test.each([
        ["cancel", triggers.map(({ id }) => id)],
        ["replaceTriggers", []],
        ["finishRings", ["unknown-id"]],
        ["extendRings", [getActiveRing(buildSession())]],
      ])("keeps one started ring after %s", async (method, argument) => {
        await getRingIdsAt(FIRST_RING_TIME);
        await scheduler[method](argument);
        expect(await getRingIds()).toEqual([FIRST_RING_ID]);
      });

      test.each([
        ["2027-01-11T06:01:00Z", []],
        ["2027-01-12T06:00:00Z", ["alarm-1@2027-01-12T07:00#0"]],
      ])("after finishRings, has at %s the rings %j", async (time, ringIds) => {
        await scheduler.finishRings(await getRingIdsAt(FIRST_RING_TIME));
        expect(await getRingIdsAt(time)).toEqual(ringIds);
      });

      test.each([
        [FIRST_RING_TIME, []],
        ["2027-01-11T07:00:00Z", [FIRST_RING_ID]],
      ])("in Europe/London, has at %s the rings %j", async (time, ringIds) => {
        clock.setTimeZone("Europe/London");
        await scheduler.replaceTriggers(triggers);
        expect(await getRingIdsAt(time)).toEqual(ringIds);
      });
    });

    test.each([
      [FIRST_RING_TIME, [FIRST_RING_ID]],
      ["2027-01-12T06:00:00Z", []],
    ])("a one-time alarm has at %s the rings %j", async (time, ringIds) => {
      await scheduler.schedule(
        buildScheduledAlarm({ repeatDays: [], onceDate: "2027-01-11" }),
      );
      expect(await getRingIdsAt(time)).toEqual(ringIds);
    });

    test.each([
      [FIRST_RING_TIME, []],
      ["2027-01-18T06:00:00Z", ["alarm-1@2027-01-18T07:00#0"]],
    ])("a skipped alarm has at %s the rings %j", async (time, ringIds) => {
      await scheduler.schedule(
        buildScheduledAlarm({ repeatDays: [1], skippedDate: "2027-01-11" }),
      );
      expect(await getRingIdsAt(time)).toEqual(ringIds);
    });

    test.each([
      ["2027-01-11T06:08:59Z", []],
      ["2027-01-11T06:09:00Z", [SNOOZE_RING_ID]],
    ])("a snooze has at %s the rings %j", async (time, ringIds) => {
      await advanceTo(FIRST_RING_TIME);
      await scheduler.scheduleSnooze(buildSnoozedSession());
      expect(await getRingIdsAt(time)).toEqual(ringIds);
    });

    test("rings a snooze once after a restart replaces the triggers", async () => {
      const session = buildSnoozedSession();
      await advanceTo(FIRST_RING_TIME);
      await scheduler.scheduleSnooze(session);
      scheduler = harness.launchApp();
      await scheduler.replaceTriggers(getAllTriggers([], [session]));
      expect(await getRingIdsAt(session.nextRingAt)).toEqual([SNOOZE_RING_ID]);
    });

    test("extendRings starts a ring for which no trigger fired", async () => {
      await advanceTo(FIRST_RING_TIME);
      await scheduler.extendRings([getActiveRing(buildSession())]);
      expect(await getRingIds()).toEqual([FIRST_RING_ID]);
    });
  });
}
