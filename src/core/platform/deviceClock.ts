import { getTimeZone, uses24HourClock } from "react-native-localize";

import type { Clock } from "./services";

declare const performance: { now(): number };

// Neither React Native nor react-native-localize has a clock or zone change event.
const POLL_INTERVAL_MS = 2_000;
const CLOCK_JUMP_THRESHOLD_MS = 2_000;

const readPreferences = (): string => `${getTimeZone()} ${uses24HourClock()}`;
const readClockOffsetMs = (): number => Date.now() - performance.now();

export const deviceClock: Clock = {
  getNowMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  // On iOS, Hermes accepts some zone names only after Intl has resolved them as the default.
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  uses24HourClock,
  startTimer(delayMs, handler) {
    const timer = setTimeout(handler, delayMs);
    return () => clearTimeout(timer);
  },
  onChange(handler) {
    let lastPreferences = readPreferences();
    let lastOffsetMs = readClockOffsetMs();
    const timer = setInterval(() => {
      const preferences = readPreferences();
      const offsetMs = readClockOffsetMs();
      const hasChanged =
        preferences !== lastPreferences ||
        Math.abs(offsetMs - lastOffsetMs) > CLOCK_JUMP_THRESHOLD_MS;
      lastPreferences = preferences;
      lastOffsetMs = offsetMs;
      if (hasChanged) {
        handler();
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
