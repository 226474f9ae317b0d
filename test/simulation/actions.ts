import { findNextOccurrence } from "../core/time/occurrenceOracle";
import { buildDraft } from "../fakes/builders";
import { MINUTE_MS } from "../fakes/durations";
import { flushPromises } from "../fakes/flushPromises";

const addMinutes = (phone, minutes) =>
  phone.clock.getNowMs() + minutes * MINUTE_MS;

/** Returns undefined if the process is terminated before the command ends. */
async function awaitCommand(command) {
  const result = await Promise.race([command, flushPromises()]);
  await flushPromises();
  return result;
}

/** These need the app to be open. */
export const USER_ACTIONS = {
  saveAlarm: ({ commands }, { alarmId, draft }) =>
    awaitCommand(commands.saveAlarm(alarmId, buildDraft(draft))),
  toggleAlarm: ({ commands }, { alarmId, isEnabled }) =>
    awaitCommand(commands.toggleAlarm(alarmId, isEnabled)),
  skipAlarm: ({ commands }, { alarmId, isSkipped }) =>
    awaitCommand(commands.setAlarmSkipped(alarmId, isSkipped)),
  deleteAlarm: ({ commands }, { alarmId }) =>
    awaitCommand(commands.deleteAlarm(alarmId)),
  setPenalty: ({ commands }, { shakePenalty }) =>
    awaitCommand(commands.updateSettings({ shakePenalty })),
  shakeOnce: ({ commands }) => awaitCommand(commands.recordProgress("shake")),
  pressSnooze: ({ commands }) => awaitCommand(commands.snoozeSessions()),
  pressWalkNow: ({ commands }) =>
    awaitCommand(commands.resumeSnoozedSessions()),
  startTestRing: ({ commands }, { draft }) =>
    awaitCommand(commands.startTestRing(buildDraft(draft))),
  endTestRing: ({ commands }) => awaitCommand(commands.endTestRing()),
  walkSteps: ({ commands }, { stepCount }) =>
    awaitCommand(
      Promise.all(
        Array.from({ length: stepCount }, () =>
          commands.recordProgress("step"),
        ),
      ),
    ),
  async holdButton(phone, { seconds }) {
    const { commands, motion } = phone;
    motion.reportUnavailable();
    commands.setHoldPressed(true);
    await phone.advanceTo(phone.clock.getNowMs() + seconds * 1000);
    commands.setHoldPressed(false);
    motion.isAvailable = true;
  },
};

/** These happen whether or not the app is open. */
export const SYSTEM_ACTIONS = {
  launchApp: (phone) => phone.launchApp(),
  terminateApp: (phone) => phone.terminateApp(),
  advanceTime: (phone, { minutes }) =>
    phone.advanceTo(addMinutes(phone, minutes)),
  powerOff: (phone, { minutes }) =>
    phone.powerOffUntil(addMinutes(phone, minutes)),
  shiftClock: (phone, { offsetMinutes }) =>
    phone.setTime(addMinutes(phone, offsetMinutes)),
  correctClock: (phone, _action, { correctNowMs }) =>
    phone.setTime(correctNowMs),
  setTimeZone: (phone, { timeZone }) => phone.setTimeZone(timeZone),
  setPermission: (phone, { status }) =>
    phone.setPermissions({ notifications: status }),
  async fireNextAlarm(phone, _action, snapshot) {
    const { alarms, sessions } = snapshot.stored;
    const timesMs = [
      ...alarms
        .filter(({ enabled }) => enabled)
        .map((alarm) => findNextOccurrence(alarm, snapshot)?.atMs),
      ...sessions.map(({ nextRingAt }) => Date.parse(nextRingAt)),
    ].filter((timeMs) => timeMs > snapshot.nowMs);
    if (timesMs.length > 0) {
      await phone.advanceTo(Math.min(...timesMs));
    }
  },
  async repeatLastDelivery(phone) {
    if (phone.firedRings.length > 0) {
      await phone.deliverRing(phone.firedRings.at(-1));
    }
  },
  /** Replaces the previous fault, then gives the app a minute to retry by itself. */
  setFault(phone, { fault }) {
    phone.store.failsOnRead = fault.failsOnRead ?? false;
    phone.store.failsOnWrite = fault.failsOnWrite ?? false;
    phone.failingSchedulerMethods = fault.schedulerMethods ?? [];
    return phone.advanceTo(addMinutes(phone, 1));
  },
};
