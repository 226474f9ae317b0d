import {
  getActiveRing,
  getRingId,
  RING_TIMEOUT_MS,
} from "../../../../src/core/scheduling/ring";
import {
  buildSession,
  buildSnoozedSession,
  FIRST_RING_ID,
} from "../../../fakes/builders";
import { scheduleAlarm, toRingSeconds } from "./fakeIphone";

const ring = getActiveRing(buildSession());
let phone, scheduler;

beforeEach(async () => {
  ({ phone, scheduler } = await scheduleAlarm("granted"));
});

async function extendRingAt(seconds) {
  phone.advanceToRingSeconds(seconds);
  await scheduler.extendRings([ring]);
}

async function recordStepAt(seconds) {
  phone.advanceToRingSeconds(seconds);
  const expiresAtMs = phone.clock.getNowMs() + RING_TIMEOUT_MS;
  await scheduler.extendRings([{ ...ring, expiresAtMs }]);
}

describe("extendRings", () => {
  test("replaces the system alert with fallback alerts from 60 s", async () => {
    await extendRingAt(1);

    expect(phone.getNextAlertSeconds()).toBe(60);
  });

  test("leaves the system alert sounding while the app is in the background", async () => {
    phone.setForeground(false);

    await extendRingAt(1);

    expect(phone.manager.getAlertingAlarms()).toHaveLength(1);
  });

  test("schedules fallback notifications that sound in the foreground", async () => {
    await extendRingAt(1);

    const [{ notification }] = phone.advanceToRingSeconds(60);

    expect(notification.ios.foregroundPresentationOptions.sound).toBe(true);
  });

  test("does not postpone the fallback alerts without an interaction", async () => {
    await extendRingAt(1);

    await extendRingAt(50);

    expect(phone.getNextAlertSeconds()).toBe(60);
  });

  test("does not stop a fallback alert without an interaction", async () => {
    await extendRingAt(1);

    await extendRingAt(70);

    expect(phone.manager.getAlertingAlarms()).toHaveLength(1);
  });

  test("does not cancel the retry after Stop without an interaction", async () => {
    await extendRingAt(1);
    phone.advanceToRingSeconds(65);
    phone.manager.pressStop();

    await extendRingAt(70);

    expect(toRingSeconds(phone.manager.getAlarms()[0].atMs)).toBe(95);
  });

  test("in the background, replaces a retry in the minute of a fallback alert", async () => {
    phone.setForeground(false);
    phone.advanceToRingSeconds(35);
    phone.manager.pressStop();

    await extendRingAt(36);

    expect(
      phone.manager
        .getAlarms()
        .slice(0, 2)
        .map(({ atMs }) => toRingSeconds(atMs)),
    ).toEqual([60, 180]);
  });

  test("after a step, leaves no alert for at least 60 s", async () => {
    await extendRingAt(1);

    await recordStepAt(70);

    expect(phone.getNextAlertSeconds()).toBe(150);
  });

  test("updates the plan twice in a minute of steps at 2 Hz", async () => {
    await extendRingAt(0);
    phone.notifee.getNotificationSettings.mockClear();

    for (let seconds = 0.5; seconds <= 60; seconds += 0.5) {
      await recordStepAt(seconds);
    }

    expect(phone.notifee.getNotificationSettings).toHaveBeenCalledTimes(2);
  });

  test("refills the fallback alerts while the ring is unanswered", async () => {
    await extendRingAt(1);

    await extendRingAt(1800);

    expect(toRingSeconds(phone.getNotificationTimesMs()[0])).toBe(1830);
  });

  test("starts a finished ring again", async () => {
    await extendRingAt(1);
    await scheduler.finishRings([FIRST_RING_ID]);

    await extendRingAt(2);

    expect(phone.getNextAlertSeconds()).toBe(60);
  });

  test("with no rings leaves the system alert sounding", async () => {
    phone.advanceToRingSeconds(1);

    await scheduler.extendRings([]);

    expect(phone.manager.getAlertingAlarms()).toHaveLength(1);
  });
});

test("scheduleSnooze schedules a ring id that was finished", async () => {
  const session = buildSnoozedSession();
  await extendRingAt(1);
  await scheduler.finishRings([FIRST_RING_ID, getRingId(session)]);

  await scheduler.scheduleSnooze(session);

  expect(phone.getNextAlertSeconds()).toBe(540);
});

test("onFire waits for the wall clock after a small backward adjustment", () => {
  const fireTimesSeconds = [];
  scheduler.onFire(() =>
    fireTimesSeconds.push(toRingSeconds(phone.clock.getNowMs())),
  );
  phone.clock.setTime(phone.clock.getNowMs() - 500);

  phone.advanceToRingSeconds(1);

  expect(fireTimesSeconds).toEqual([0]);
});

test("getRings stops a system alarm that alerts after its ring has ended", async () => {
  await extendRingAt(1);
  await scheduler.finishRings([FIRST_RING_ID]);
  const [{ id }] = phone.manager.getAlarms();
  phone.alarmKit.stopAlarm.mockClear();
  phone.alarmKit.getAlarms.mockResolvedValueOnce([{ id, isAlerting: true }]);

  await scheduler.getRings();

  expect(phone.alarmKit.stopAlarm).toHaveBeenCalledWith(id);
});
