import { millisecondsInSecond } from "date-fns/constants";

import { createIosScheduler } from "../../../../src/core/platform/ios/scheduler";
import { buildScheduledAlarm, FIRST_RING_TIME } from "../../../fakes/builders";
import { createFakeClock } from "../../../fakes/fakeClock";
import { createFakeLifecycle } from "../../../fakes/fakeServices";
import { createFakeAlarmKit } from "./fakeAlarmKit";
import { createFakeNotifyKit } from "./fakeNotifyKit";

export const ALARM_KIT_MODES = ["granted", "denied", "unsupported", "full"];

export const FIRST_RING_MS = Date.parse(FIRST_RING_TIME);

/** Converts an instant to seconds after the first ring. */
export const toRingSeconds = (atMs) =>
  (atMs - FIRST_RING_MS) / millisecondsInSecond;

const FULL_ALARM_COUNT = 2;

const ALERT_TEXT = {
  title: "Alarm",
  body: "Walk to stop it.",
  openButton: "Walk to stop",
  stopButton: "Stop",
};

/** The system state of an iPhone, which outlives each app process. */
export function createFakeIphone(alarmKitMode, clock = createFakeClock()) {
  const { center, notifee, library } = createFakeNotifyKit(clock);
  const { manager, alarmKit } =
    alarmKitMode === "full"
      ? createFakeAlarmKit(clock, "granted", FULL_ALARM_COUNT)
      : createFakeAlarmKit(clock, alarmKitMode, Infinity);
  const lifecycle = createFakeLifecycle();

  const phone = {
    clock,
    center,
    notifee,
    manager,
    alarmKit,
    logError: jest.fn(),
    openSettings: jest.fn(async () => {}),

    /** Returns the services of a new app process. */
    launchApp() {
      const services = { clock, lifecycle, logError: phone.logError };
      const scheduler = createIosScheduler({
        ...services,
        notificationLibrary: library,
        alarmKit: {
          ...alarmKit,
          setNotificationInstant: center.setNotificationInstant,
        },
        openSettings: phone.openSettings,
        text: ALERT_TEXT,
      });
      return { ...services, scheduler };
    },
    setForeground: lifecycle.setForeground,
    /** Advances to this many seconds after the first ring, and returns the notifications delivered meanwhile. */
    advanceToRingSeconds(seconds) {
      clock.advanceTime(
        FIRST_RING_MS + seconds * millisecondsInSecond - clock.getNowMs(),
      );
      return center.deliverDueNotifications();
    },

    getNotificationTimesMs: () =>
      [...center.pending.values()]
        .map(({ trigger }) => trigger.timestamp)
        .sort((a, b) => a - b),
    /** Returns the time of the earliest notification or system alarm; Infinity if there is none. */
    getNextAlertMs: () =>
      Math.min(
        ...phone.getNotificationTimesMs(),
        ...manager.getAlarms().map(({ atMs }) => atMs),
      ),
    getNextAlertSeconds: () => toRingSeconds(phone.getNextAlertMs()),
    getScheduledIds: () =>
      [
        ...center.pending.keys(),
        ...manager.getAlarms().map(({ id }) => id),
      ].sort(),
  };
  return phone;
}

/** Schedules a daily 07:00 alarm on a new phone. */
export async function scheduleAlarm(alarmKitMode, overrides = {}) {
  const phone = createFakeIphone(alarmKitMode);
  const { scheduler } = phone.launchApp();
  await scheduler.schedule(buildScheduledAlarm(overrides));
  return { phone, scheduler };
}
