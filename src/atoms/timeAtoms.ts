import { millisecondsInMinute } from "date-fns/constants";
import { atom } from "jotai/vanilla";

import { floorTo, toLocalMs, type ZonedTime } from "../core/time/localTime";

/** The time of the last synchronization, which runs at least at the start of each minute. */
export const zonedTimeAtom = atom<ZonedTime>({ nowMs: 0, timeZone: "UTC" });

export const uses24HourClockAtom = atom(true);

/** The current local minute. Components that read it render at most once a minute. */
export const localNowMsAtom = atom((get) => {
  const { nowMs, timeZone } = get(zonedTimeAtom);
  return floorTo(toLocalMs(nowMs, timeZone), millisecondsInMinute);
});
