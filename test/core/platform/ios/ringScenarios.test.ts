import { secondsInDay } from "date-fns/constants";

import { sessionListAtom } from "../../../../src/atoms/dataAtoms";
import { DEFAULT_DRAFT, WEEKDAYS } from "../../../../src/models/Alarm";
import { flushPromises } from "../../../fakes/flushPromises";
import { createIosSystem, createPlatformPhone } from "../platformPhone";
import { ALARM_KIT_MODES } from "./fakeIphone";

let phone, iphone, app;

/** Saves a daily 07:00 alarm of 30 steps. */
async function saveDailyAlarm(alarmKitMode) {
  phone = createPlatformPhone((services) =>
    createIosSystem(services, alarmKitMode),
  );
  iphone = phone.iphone;
  app = await phone.launchApp();
  await app.commands.saveAlarm("alarm-1", {
    ...DEFAULT_DRAFT,
    repeatDays: WEEKDAYS,
  });
}

async function relaunchAppAt(seconds) {
  app.terminateProcess();
  iphone.advanceToRingSeconds(seconds);
  app = await phone.launchApp();
}

async function runAppUntil(seconds) {
  iphone.advanceToRingSeconds(seconds);
  await flushPromises();
}

const getSessions = () => app.state.get(sessionListAtom);

describe.each(ALARM_KIT_MODES)("with AlarmKit %s", (alarmKitMode) => {
  beforeEach(() => saveDailyAlarm(alarmKitMode));

  test("an alarm that comes due in the open app plays at once", async () => {
    await runAppUntil(0);

    expect(phone.getPlayingSounds()).toHaveLength(1);
  });

  test("a notification tap on a cold start rings", async () => {
    app.terminateProcess();
    const [{ notification }] = iphone.advanceToRingSeconds(35);
    // iOS removes a notification when it is tapped.
    iphone.center.delivered.delete(notification.id);

    await relaunchAppAt(36);

    expect(getSessions()).toMatchObject([{ state: "ringing" }]);
  });

  test("opening from the icon mid-chain replaces the system alerts with the tone", async () => {
    await relaunchAppAt(200);

    expect(phone.getPlayingSounds()).toHaveLength(1);
    expect(iphone.center.delivered.size).toBe(0);
    expect(iphone.manager.getAlertingAlarms()).toEqual([]);
  });

  test("after the walk, the next alert is tomorrow's", async () => {
    await relaunchAppAt(200);

    await phone.walkSteps(32);

    expect(iphone.getNextAlertSeconds()).toBe(secondsInDay);
  });

  test("backgrounding mid-walk keeps the tone and the fallback alerts", async () => {
    await relaunchAppAt(10);
    await phone.walkSteps(12);

    iphone.setForeground(false);
    await runAppUntil(80);

    expect(phone.getPlayingSounds()).toHaveLength(1);
    expect(iphone.getNextAlertSeconds()).toBe(90);
  });

  test("after termination mid-walk, notifications continue for 10 minutes", async () => {
    await relaunchAppAt(10);
    await phone.walkSteps(12);

    app.terminateProcess();

    expect(iphone.advanceToRingSeconds(690)).toHaveLength(20);
  });

  test("a relaunch mid-walk resumes the same session", async () => {
    await relaunchAppAt(10);
    await phone.walkSteps(12);
    const [{ id }] = getSessions();

    await relaunchAppAt(250);

    expect(getSessions()).toMatchObject([{ id, state: "ringing" }]);
  });

  test("the tone resumes after an audio interruption", async () => {
    await relaunchAppAt(10);
    phone.getPlayingSounds()[0].pause();

    await runAppUntil(11);

    expect(phone.getPlayingSounds()).toHaveLength(1);
  });

  test("after Snooze, the next alert is at the end of the snooze", async () => {
    await relaunchAppAt(10);

    await app.commands.snoozeSessions();

    expect(iphone.getNextAlertSeconds()).toBe(550);
  });

  test("walking early cancels the snooze and keeps tomorrow's alarm", async () => {
    await relaunchAppAt(10);
    await app.commands.snoozeSessions();
    await relaunchAppAt(100);

    await app.commands.resumeSnoozedSessions();
    await phone.walkSteps(32);

    expect(iphone.getNextAlertSeconds()).toBe(secondsInDay);
  });

  test("after the timeout, the next alert is tomorrow's", async () => {
    await relaunchAppAt(10);

    await runAppUntil(3600);

    expect(iphone.getNextAlertSeconds()).toBe(secondsInDay);
  });

  test.each([
    [[true], secondsInDay],
    [[true, false], 0],
  ])(
    "after setAlarmSkipped with %j, the next alert is at %i s",
    async (values, expectedSeconds) => {
      for (const isSkipped of values) {
        await app.commands.setAlarmSkipped("alarm-1", isSkipped);
      }

      expect(iphone.getNextAlertSeconds()).toBe(expectedSeconds);
    },
  );

  test("a skipped weekday alerts a week later without the app", async () => {
    await app.commands.setAlarmSkipped("alarm-1", true);
    app.terminateProcess();

    iphone.advanceToRingSeconds(7 * secondsInDay - 1);

    expect(iphone.advanceToRingSeconds(7 * secondsInDay + 30)).toHaveLength(1);
  });

  test("a test ring schedules nothing", async () => {
    const expectedIds = iphone.getScheduledIds();

    await app.commands.startTestRing(DEFAULT_DRAFT);
    await phone.walkSteps(12);

    expect(iphone.getScheduledIds()).toEqual(expectedIds);
  });

  test("with unreadable storage, the walk ends the ring and keeps tomorrow's alarm", async () => {
    phone.store.load = () => Promise.reject(new Error("read error"));
    await relaunchAppAt(40);

    await phone.walkSteps(32);

    expect(getSessions()).toMatchObject([{ state: "dismissed" }]);
    expect(iphone.getNextAlertSeconds()).toBe(secondsInDay);
  });
});

describe("the system's Stop control", () => {
  beforeEach(async () => {
    await saveDailyAlarm("granted");
    app.terminateProcess();
    iphone.advanceToRingSeconds(5);
    iphone.manager.pressStop();
  });

  test("opens the app on a ringing session", async () => {
    await relaunchAppAt(6);

    expect(getSessions()).toMatchObject([{ state: "ringing" }]);
  });

  test("has its retry replaced by the fallback alerts once the app is open", async () => {
    await relaunchAppAt(6);

    expect(iphone.getNextAlertSeconds()).toBe(60);
  });

  test("has its retry stopped when the app opens after the expiry", async () => {
    await relaunchAppAt(3700);

    expect(iphone.getNextAlertSeconds()).toBe(secondsInDay);
  });
});
