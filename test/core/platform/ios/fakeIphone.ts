import { createEmitter } from "../../../../dev/fakes/emitter";
import { createIosScheduler } from "../../../../src/core/platform/ios/scheduler";
import { createFakeClock } from "../../../fakes/fakeClock";
import {
  createScheduledAlarm,
  FIRST_RING_TIME,
  START_TIME,
} from "../schedulerFixtures";
import { createFakeAlarmKit } from "./fakeAlarmKit";
import { createFakeNotifyKit } from "./fakeNotifyKit";

export const ALARM_KIT_MODES = ["granted", "denied", "unsupported", "full"];

export const FIRST_RING_MS = Date.parse(FIRST_RING_TIME);

/** Converts an instant to seconds after the first ring. */
export const toRingSeconds = (atMs) => (atMs - FIRST_RING_MS) / 1000;

const FULL_ALARM_COUNT = 2;

const TEXT = {
  title: "Alarm",
  body: "Walk to stop it.",
  openButton: "Walk to stop",
  stopButton: "Stop",
};

/** The system state of an iPhone, which outlives each app process. */
export function createFakeIphone(
  alarmKitMode,
  clock = createFakeClock(START_TIME, "Europe/Berlin"),
) {
  const { center, notifee, library } = createFakeNotifyKit(clock);
  const { manager, alarmKit } =
    alarmKitMode === "full"
      ? createFakeAlarmKit(clock, "granted", FULL_ALARM_COUNT)
      : createFakeAlarmKit(clock, alarmKitMode, Infinity);
  let isForeground = true;
  let currentProcess = null;

  const phone = {
    clock,
    center,
    notifee,
    manager,
    alarmKit,
    logError: jest.fn(),
    openSettings: jest.fn(async () => {}),

    /** Starts a new process and returns its services. The previous one gets no more events. */
    launchApp() {
      const appProcess = { foregroundEmitter: createEmitter() };
      const ifRunning = (handler) => () =>
        appProcess === currentProcess && handler();
      currentProcess = appProcess;
      isForeground = true;
      const services = {
        clock: {
          ...clock,
          startTimer: (delayMs, handler) =>
            clock.startTimer(delayMs, ifRunning(handler)),
          onChange: (handler) => clock.onChange(ifRunning(handler)),
        },
        lifecycle: {
          isForeground: () => isForeground,
          onChange: appProcess.foregroundEmitter.subscribe,
        },
        logError: phone.logError,
      };
      const scheduler = createIosScheduler({
        ...services,
        notificationLibrary: library,
        alarmKit: {
          ...alarmKit,
          setNotificationInstant: center.setNotificationInstant,
        },
        openSettings: phone.openSettings,
        text: TEXT,
      });
      return { ...services, scheduler };
    },
    terminateApp() {
      currentProcess = null;
    },
    setForeground(value) {
      isForeground = value;
      currentProcess.foregroundEmitter.emit(value);
    },
    /** Advances to this many seconds after the first ring, and returns the notifications delivered meanwhile. */
    advanceToRingSeconds(seconds) {
      clock.advance(FIRST_RING_MS + seconds * 1000 - clock.getNowMs());
      return center.deliverDue();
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
  await scheduler.schedule(createScheduledAlarm(overrides));
  return { phone, scheduler };
}
