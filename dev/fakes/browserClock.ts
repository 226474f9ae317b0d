import type { Clock } from "../../src/core/platform/services";
import {
  getPhoneOptions,
  phoneOptionsAtom,
  previewStore,
} from "../previewState";

/** The browser's clock, shifted by the offset that the control panel sets. */
export const browserClock: Clock = {
  getNowMs: () => Date.now() + getPhoneOptions().clockOffsetMs,
  getMonotonicMs: () => performance.now(),
  getTimeZone: () => getPhoneOptions().timeZone,
  uses24HourClock: () => getPhoneOptions().uses24HourClock,
  startTimer(delayMs, handler) {
    const timer = setTimeout(handler, delayMs);
    return () => clearTimeout(timer);
  },
  // Any option counts, so that the app also reads a changed permission.
  onChange: (handler) => previewStore.sub(phoneOptionsAtom, handler),
};
