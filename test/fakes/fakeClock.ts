import { createEmitter } from "../../dev/fakes/emitter";

/** Sunday 23:48 in Europe/Berlin. */
export const START_TIME = "2027-01-10T22:48:00Z";

/** A Clock that moves only when a test moves it. */
export function createFakeClock(now = START_TIME, timeZone = "Europe/Berlin") {
  let monotonicMs = 0;
  let offsetMs = Date.parse(now);
  let is24Hour = true;
  const timers = new Set<{ dueMs: number; handler: () => void }>();
  const changeEmitter = createEmitter();

  const findDueTimer = (endMs) =>
    [...timers]
      .filter((timer) => timer.dueMs <= endMs)
      .sort((a, b) => a.dueMs - b.dueMs)[0];

  return {
    getNowMs: () => monotonicMs + offsetMs,
    getMonotonicMs: () => monotonicMs,
    getTimeZone: () => timeZone,
    uses24HourClock: () => is24Hour,
    onChange: changeEmitter.subscribe,
    startTimer(delayMs, handler) {
      const timer = { dueMs: monotonicMs + Math.max(delayMs, 0), handler };
      timers.add(timer);
      return () => void timers.delete(timer);
    },

    /** Lets time pass, and runs each timer at its due time. */
    advanceTime(durationMs) {
      const endMs = monotonicMs + durationMs;
      for (
        let timer = findDueTimer(endMs);
        timer;
        timer = findDueTimer(endMs)
      ) {
        timers.delete(timer);
        monotonicMs = Math.max(monotonicMs, timer.dueMs);
        timer.handler();
      }
      monotonicMs = endMs;
    },
    /** Lets time pass without running timers, as in a suspended process. */
    advanceWithoutTimers(durationMs) {
      monotonicMs += durationMs;
    },
    /** Changes the wall clock, as the user can in the system settings. */
    setTime(time) {
      offsetMs = new Date(time).getTime() - monotonicMs;
      changeEmitter.emit();
    },
    setTimeZone(newTimeZone) {
      timeZone = newTimeZone;
      changeEmitter.emit();
    },
    set24HourClock(isEnabled) {
      is24Hour = isEnabled;
      changeEmitter.emit();
    },
  };
}
