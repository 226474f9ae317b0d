import { secondsInDay } from "date-fns/constants";

import { getAllTriggers } from "../../../../src/core/scheduling/triggers";
import {
  buildScheduledAlarm,
  buildSnoozedSession,
  FIRST_RING_ID,
} from "../../../fakes/builders";
import {
  createFakeIphone,
  FIRST_RING_MS,
  scheduleAlarm,
  toRingSeconds,
} from "./fakeIphone";

const getFirstNotification = (phone) =>
  [...phone.center.pending.values()][0].notification;

describe("notifications", () => {
  test("are time-sensitive, with the literal label and the chosen tone", async () => {
    const label = "<b>100%</b> {{count}} 🌅";
    const { phone } = await scheduleAlarm("denied", {
      label,
      toneId: "arcade",
    });

    expect(getFirstNotification(phone)).toMatchObject({
      title: label,
      ios: { sound: "arcade.wav", interruptionLevel: "timeSensitive" },
    });
  });

  test("have no category, so iOS offers no Stop action", async () => {
    const { phone } = await scheduleAlarm("denied");
    expect(getFirstNotification(phone).ios).not.toHaveProperty("categoryId");
  });

  test("use the default title when the label is empty", async () => {
    const { phone } = await scheduleAlarm("denied");

    expect(getFirstNotification(phone).title).toBe("Alarm");
  });

  test.each([
    ["granted", 30],
    ["denied", 0],
    ["unsupported", 0],
    ["full", 0],
  ])(
    "with AlarmKit %s start %i s after the alarm time",
    async (alarmKitMode, expectedSeconds) => {
      const { phone } = await scheduleAlarm(alarmKitMode);

      expect(toRingSeconds(phone.getNotificationTimesMs()[0])).toBe(
        expectedSeconds,
      );
    },
  );

  test("start at the alarm time when AlarmKit rejects", async () => {
    const phone = createFakeIphone("granted");
    phone.alarmKit.scheduleAlarm.mockRejectedValue(new Error("code 0"));

    await phone.launchApp().scheduler.schedule(buildScheduledAlarm());

    expect(phone.getNotificationTimesMs()[0]).toBe(FIRST_RING_MS);
  });

  test("of a snooze are replaced after a zone change", async () => {
    const phone = createFakeIphone("unsupported");
    const { scheduler } = phone.launchApp();
    const triggers = getAllTriggers([], [buildSnoozedSession()]);
    await scheduler.replaceTriggers(triggers);
    const [previousId] = phone.getScheduledIds();

    phone.clock.setTimeZone("Europe/London");
    await scheduler.replaceTriggers(triggers);

    expect(phone.getScheduledIds()).not.toContain(previousId);
  });

  test("of later days are kept when lastOccurrenceKey changes", async () => {
    const { phone, scheduler } = await scheduleAlarm("unsupported");
    const lastId = phone.getScheduledIds().at(-1);
    const alarm = buildScheduledAlarm({
      lastOccurrenceKey: "2027-01-11T07:00",
    });

    await scheduler.schedule(alarm);

    expect(phone.getScheduledIds()).toContain(lastId);
  });

  test("omit a request that is under 1 s away", async () => {
    const phone = createFakeIphone("unsupported");
    phone.advanceToRingSeconds(-0.5);

    await phone.launchApp().scheduler.schedule(buildScheduledAlarm());

    expect(phone.getNextAlertSeconds()).toBe(30);
  });

  test("reject schedule when iOS refuses a request", async () => {
    const { phone, scheduler } = await scheduleAlarm("granted");
    phone.notifee.createTriggerNotification.mockRejectedValue(
      new Error("refused"),
    );

    await expect(
      scheduler.schedule(buildScheduledAlarm({ hour: 6 })),
    ).rejects.toThrow("refused");
  });

  test("of a finished ring are cancelled even if iOS refuses new requests", async () => {
    const { phone, scheduler } = await scheduleAlarm("unsupported");
    phone.advanceToRingSeconds(10);
    phone.notifee.createTriggerNotification.mockRejectedValue(
      new Error("refused"),
    );

    await Promise.allSettled([scheduler.finishRings([FIRST_RING_ID])]);

    expect(phone.getNextAlertSeconds()).toBe(secondsInDay);
  });
});

describe("system alarms", () => {
  test("have the fields that AlarmRequest decodes", async () => {
    const { phone } = await scheduleAlarm("granted", {
      label: "Exam",
      repeatDays: [1],
    });

    expect(JSON.parse(phone.alarmKit.scheduleAlarm.mock.calls[0][0])).toEqual({
      id: expect.stringMatching(/^[0-9a-f-]{36}$/),
      title: "Exam",
      soundFile: "first_light.wav",
      openButton: "Walk to stop",
      stopButton: "Stop",
      schedule: {
        relative: { hour: 7, minute: 0, weekdays: [1], timeoutMs: 3_600_000 },
      },
    });
  });

  test("at the limit are replaced by earlier ones", async () => {
    const { phone, scheduler } = await scheduleAlarm("full", { hour: 8 });

    await scheduler.schedule(buildScheduledAlarm({ id: "alarm-2" }));

    expect(
      phone.manager.getAlarms().map(({ atMs }) => toRingSeconds(atMs)),
    ).toEqual([0, 120]);
  });

  test("after a rejected one are still scheduled", async () => {
    const phone = createFakeIphone("granted");
    phone.alarmKit.scheduleAlarm.mockRejectedValueOnce(new Error("code 0"));

    await phone.launchApp().scheduler.schedule(buildScheduledAlarm());

    expect(phone.manager.getAlarms()).toHaveLength(3);
  });

  test("cause no error before iOS 26", async () => {
    const { phone } = await scheduleAlarm("unsupported");

    expect(phone.logError).not.toHaveBeenCalled();
  });
});
