import { DEFAULT_DRAFT, WEEKDAYS } from "../../../../src/models/Alarm";
import { startAppProcess } from "./appProcess";
import { ALARM_KIT_MODES, createFakeIphone, toRingSeconds } from "./fakeIphone";

const DAY_SECONDS = 86_400;
let phone, store, app;

/** Saves a daily 07:00 alarm of 30 steps. */
async function saveDailyAlarm(alarmKitMode) {
  const entries = new Map();
  store = {
    load: async (key) => entries.get(key) ?? null,
    save: async (key, text) => void entries.set(key, text),
  };
  phone = createFakeIphone(alarmKitMode);
  app = await startAppProcess(phone, store);
  await app.commands.saveAlarm("alarm-1", {
    ...DEFAULT_DRAFT,
    repeatDays: WEEKDAYS,
  });
}

async function coldStartAt(seconds) {
  phone.terminateApp();
  phone.advanceToRingSeconds(seconds);
  app = await startAppProcess(phone, store);
}

async function runUntil(seconds) {
  phone.advanceToRingSeconds(seconds);
  await app.waitUntilIdle();
}

const getNextAlertSeconds = () => toRingSeconds(phone.getNextAlertMs());

describe.each(ALARM_KIT_MODES)("with AlarmKit %s", (alarmKitMode) => {
  beforeEach(() => saveDailyAlarm(alarmKitMode));

  test("an alarm that comes due in the open app plays at once", async () => {
    await runUntil(0);

    expect(app.getPlayingSounds()).toHaveLength(1);
  });

  test("a notification tap on a cold start rings", async () => {
    phone.terminateApp();
    const [{ notification }] = phone.advanceToRingSeconds(35);
    // iOS removes a notification when it is tapped.
    phone.center.delivered.delete(notification.id);

    await coldStartAt(36);

    expect(app.getSessions()).toMatchObject([{ state: "ringing" }]);
  });

  test("opening from the icon mid-chain replaces the system alerts with the tone", async () => {
    await coldStartAt(200);

    expect(app.getPlayingSounds()).toHaveLength(1);
    expect(phone.center.delivered.size).toBe(0);
    expect(phone.manager.getAlertingAlarms()).toEqual([]);
  });

  test("after the walk, the next alert is tomorrow's", async () => {
    await coldStartAt(200);

    await app.walkSteps(32);

    expect(getNextAlertSeconds()).toBe(DAY_SECONDS);
  });

  test("backgrounding mid-walk keeps the tone and the fallback alerts", async () => {
    await coldStartAt(10);
    await app.walkSteps(12);

    phone.setForeground(false);
    await runUntil(80);

    expect(app.getPlayingSounds()).toHaveLength(1);
    expect(getNextAlertSeconds()).toBe(90);
  });

  test("after termination mid-walk, notifications continue for 10 minutes", async () => {
    await coldStartAt(10);
    await app.walkSteps(12);

    phone.terminateApp();

    expect(phone.advanceToRingSeconds(690)).toHaveLength(20);
  });

  test("a relaunch mid-walk resumes the same session", async () => {
    await coldStartAt(10);
    await app.walkSteps(12);
    const [{ id }] = app.getSessions();

    await coldStartAt(250);

    expect(app.getSessions()).toMatchObject([{ id, state: "ringing" }]);
  });

  test("the tone resumes after an audio interruption", async () => {
    await coldStartAt(10);
    app.getPlayingSounds()[0].pause();

    await runUntil(11);

    expect(app.getPlayingSounds()).toHaveLength(1);
  });

  test("after Snooze, the next alert is at the end of the snooze", async () => {
    await coldStartAt(10);

    await app.commands.snoozeSessions();

    expect(getNextAlertSeconds()).toBe(550);
  });

  test("walking early cancels the snooze and keeps tomorrow's alarm", async () => {
    await coldStartAt(10);
    await app.commands.snoozeSessions();
    await coldStartAt(100);

    await app.commands.resumeSnoozedSessions();
    await app.walkSteps(32);

    expect(getNextAlertSeconds()).toBe(DAY_SECONDS);
  });

  test("after the timeout, the next alert is tomorrow's", async () => {
    await coldStartAt(10);

    await runUntil(3600);

    expect(getNextAlertSeconds()).toBe(DAY_SECONDS);
  });

  test.each([
    [[true], DAY_SECONDS],
    [[true, false], 0],
  ])(
    "after setAlarmSkipped with %j, the next alert is at %i s",
    async (values, expectedSeconds) => {
      for (const isSkipped of values) {
        await app.commands.setAlarmSkipped("alarm-1", isSkipped);
      }

      expect(getNextAlertSeconds()).toBe(expectedSeconds);
    },
  );

  test("a skipped weekday alerts a week later without the app", async () => {
    await app.commands.setAlarmSkipped("alarm-1", true);
    phone.terminateApp();

    phone.advanceToRingSeconds(7 * DAY_SECONDS - 1);

    expect(phone.advanceToRingSeconds(7 * DAY_SECONDS + 30)).toHaveLength(1);
  });

  test("a test ring schedules nothing", async () => {
    const expectedIds = phone.getScheduledIds();

    await app.commands.startTestRing(DEFAULT_DRAFT);
    await app.walkSteps(12);

    expect(phone.getScheduledIds()).toEqual(expectedIds);
  });

  test("with unreadable storage, the walk ends the ring and keeps tomorrow's alarm", async () => {
    store.load = () => Promise.reject(new Error("read error"));
    await coldStartAt(40);

    await app.walkSteps(32);

    expect(app.getSessions()).toMatchObject([{ state: "dismissed" }]);
    expect(getNextAlertSeconds()).toBe(DAY_SECONDS);
  });
});

describe("the system's Stop control", () => {
  beforeEach(async () => {
    await saveDailyAlarm("granted");
    phone.terminateApp();
    phone.advanceToRingSeconds(5);
    phone.manager.pressStop();
  });

  test("opens the app on a ringing session", async () => {
    await coldStartAt(6);

    expect(app.getSessions()).toMatchObject([{ state: "ringing" }]);
  });

  test("has its retry replaced by the fallback alerts once the app is open", async () => {
    await coldStartAt(6);

    expect(getNextAlertSeconds()).toBe(60);
  });

  test("has its retry stopped when the app opens after the expiry", async () => {
    await coldStartAt(3700);

    expect(getNextAlertSeconds()).toBe(DAY_SECONDS);
  });
});
