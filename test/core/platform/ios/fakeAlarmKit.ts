import { randomUUID } from "node:crypto";

import { getNextOccurrence } from "../../../../src/core/time/occurrence";
import { EVERY_DAY } from "../../../fakes/builders";

const RETRY_DELAY_MS = 30_000;

/** A model of the SunstepAlarmKit module, AlarmKit and StopAlarmIntent. */
export function createFakeAlarmKit(clock, status, maxAlarmCount) {
  /** Returns the first instant after afterMs at which the schedule alerts. */
  function getAlertMs({ fixed, relative }, afterMs) {
    if (fixed) {
      return fixed.atMs;
    }
    const { hour, minute, weekdays } = relative;
    const repeatDays = weekdays.length > 0 ? weekdays : EVERY_DAY;
    return getNextOccurrence(
      { hour, minute, repeatDays, skippedDate: null },
      { nowMs: afterMs, timeZone: clock.getTimeZone() },
    ).atMs;
  }

  const requests = new Map();

  function addAlarm(request) {
    if (requests.has(request.id)) {
      throw new Error(`id ${request.id} is already scheduled`);
    }
    if (requests.size < maxAlarmCount) {
      requests.set(request.id, { ...request, scheduledAtMs: clock.getNowMs() });
    }
    return requests.has(request.id);
  }

  function stopAlarm(id) {
    const request = requests.get(id);
    requests.delete(id);
    if (request.schedule.relative?.weekdays.length > 0) {
      addAlarm(request);
    }
  }

  const manager = {
    status,
    getAlarms: () =>
      [...requests.values()]
        .map((request) => {
          const atMs = getAlertMs(request.schedule, request.scheduledAtMs);
          return { ...request, atMs, isAlerting: atMs <= clock.getNowMs() };
        })
        .sort((a, b) => a.atMs - b.atMs),
    getAlertingAlarms: () =>
      manager.getAlarms().filter(({ isAlerting }) => isAlerting),

    /** Presses the system's Stop control of the earliest alert. */
    pressStop() {
      const [alarm] = manager.getAlertingAlarms();
      const { fixed, relative } = alarm.schedule;
      const atMs = clock.getNowMs() + RETRY_DELAY_MS;
      const expiresAtMs = fixed?.expiresAtMs ?? alarm.atMs + relative.timeoutMs;
      stopAlarm(alarm.id);
      if (atMs < expiresAtMs) {
        addAlarm({
          ...alarm,
          id: randomUUID(),
          schedule: { fixed: { atMs, expiresAtMs } },
        });
      }
    },
  };

  const requireSupport = (operation) =>
    jest.fn(async (argument) => {
      if (manager.status === "unsupported") {
        throw new Error("AlarmKit requires iOS 26");
      }
      return operation(argument);
    });

  const alarmKit = {
    getAuthorizationStatus: async () => manager.status,
    requestAuthorization: requireSupport(() => {
      manager.status = "granted";
    }),
    getAlarms: requireSupport(manager.getAlarms),
    scheduleAlarm: requireSupport((json) => addAlarm(JSON.parse(json))),
    stopAlarm: requireSupport(stopAlarm),
    cancelAlarm: requireSupport((id) => void requests.delete(id)),
  };
  return { manager, alarmKit };
}
