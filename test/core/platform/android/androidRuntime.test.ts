import { createStillSamples } from "../../../../dev/motion/syntheticSamples";
import { getAllTriggers } from "../../../../src/core/scheduling/triggers";
import { DEFAULT_DRAFT } from "../../../../src/models/Alarm";
import {
  buildScheduledAlarm,
  buildSettings,
  FIRST_RING_TIME,
} from "../../../fakes/builders";
import { createAndroidSystem, createPlatformPhone } from "../platformPhone";

const SECOND_RING_MS = Date.parse("2027-01-12T06:00:00Z");

let phone, android, commands;

/** Schedules the alarms and leaves the app closed. No timer ever runs, as with the display off. */
async function setUpPhone(alarms) {
  phone = createPlatformPhone(createAndroidSystem, {
    alarms,
    settings: buildSettings(),
  });
  phone.clock.advanceTime = phone.clock.advanceWithoutTimers;
  android = phone.android;
  await android.system.replaceTriggers(getAllTriggers(alarms, []));
}

const getSessionStates = () =>
  phone.store.getValue("sessions").map(({ state }) => state);

test("start-up with 1,000 alarms and a pending ring makes at most 6 native scheduler calls", async () => {
  await setUpPhone(
    Array.from({ length: 1000 }, (_, index) =>
      buildScheduledAlarm({ id: `alarm-${index}`, hour: index === 0 ? 7 : 8 }),
    ),
  );
  await phone.advanceTo(FIRST_RING_TIME);
  await phone.launchApp();
  expect(android.nativeModule.replaceTriggers).toHaveBeenCalledTimes(1);
  expect(android.getSchedulerCallCount()).toBeLessThanOrEqual(6);
});

test("one walk ends two rings that start together", async () => {
  await setUpPhone([
    buildScheduledAlarm(),
    buildScheduledAlarm({ id: "alarm-2", stepGoal: 50 }),
  ]);
  await phone.advanceTo(FIRST_RING_TIME);
  await phone.launchApp();
  await phone.walkSteps(50);
  expect(getSessionStates()).toEqual(["dismissed", "dismissed"]);
  expect(await android.system.getRings()).toEqual([]);
});

describe("a cold start after 07:00", () => {
  beforeEach(async () => {
    await setUpPhone([buildScheduledAlarm()]);
    await phone.advanceTo(FIRST_RING_TIME);
  });

  test("rings over the lock screen for the pending ring", async () => {
    await phone.launchApp();
    expect(getSessionStates()).toEqual(["ringing"]);
    expect(android.system.isLockScreenHeld).toBe(true);
  });

  test("logs an expired ring as missed and finishes it", async () => {
    await phone.advanceTo("2027-01-11T07:00:00Z");
    await phone.launchApp();
    expect(getSessionStates()).toEqual(["missed"]);
    expect(await android.system.getRings()).toEqual([]);
  });
});

describe("a running app", () => {
  beforeEach(async () => {
    await setUpPhone([buildScheduledAlarm()]);
    ({ commands } = await phone.launchApp());
  });

  test("plays a test alarm without a native ring", async () => {
    await commands.startTestRing({ ...DEFAULT_DRAFT, toneId: "arcade" });
    expect(android.nativeModule.playTone).toHaveBeenCalledWith("arcade");
    expect(await android.system.getRings()).toEqual([]);
  });

  test("replaces a test alarm with a real one", async () => {
    await phone.advanceTo("2027-01-11T05:59:00Z");
    await commands.startTestRing({ ...DEFAULT_DRAFT, toneId: "arcade" });
    await phone.advanceTo(FIRST_RING_TIME);
    expect(android.nativeModule.playTone).toHaveBeenLastCalledWith(
      "first-light",
    );
  });

  test("moves the next trigger by a day after Skip once", async () => {
    await commands.setAlarmSkipped("alarm-1", true);
    expect(android.system.getNextTriggerMs()).toBe(SECOND_RING_MS);
  });

  describe("that has rung for a minute", () => {
    beforeEach(async () => {
      await phone.advanceTo(FIRST_RING_TIME);
      await phone.advanceTo("2027-01-11T06:01:00Z");
    });

    test("lowers the volume and pauses vibration during a walk", async () => {
      await phone.walkSteps(10);
      expect(android.nativeModule.limitVolume).toHaveBeenLastCalledWith(0.3);
      expect(android.nativeModule.setVibrating).toHaveBeenLastCalledWith(false);
    });

    test("restores the volume and vibration after the walk pauses", async () => {
      await phone.walkSteps(10);
      await phone.motion.emitSamples(createStillSamples(6_000));
      expect(android.nativeModule.limitVolume).toHaveBeenLastCalledWith(1);
      expect(android.nativeModule.setVibrating).toHaveBeenLastCalledWith(true);
    });

    test("ends the ring and leaves the lock screen after Snooze", async () => {
      await commands.snoozeSessions();
      expect(await android.system.getRings()).toEqual([]);
      expect(android.system.isLockScreenHeld).toBe(false);
    });

    test("cancels the snooze and keeps the next day after Walk now", async () => {
      await commands.snoozeSessions();
      await commands.resumeSnoozedSessions();
      await phone.walkSteps(30);
      expect(getSessionStates()).toEqual(["dismissed"]);
      expect(android.system.getNextTriggerMs()).toBe(SECOND_RING_MS);
    });
  });
});
