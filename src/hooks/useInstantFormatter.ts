import { useAtomValue } from "jotai";

import {
  localNowMsAtom,
  uses24HourClockAtom,
  zonedTimeAtom,
} from "../atoms/timeAtoms";
import { formatDay, formatTime } from "../core/i18n/format";
import { toLocalMs } from "../core/time/localTime";

/** Returns a function that formats an instant in the current zone, such as "Today, 07:00". */
export function useInstantFormatter(): (instantMs: number) => string {
  const { timeZone } = useAtomValue(zonedTimeAtom);
  const localNowMs = useAtomValue(localNowMsAtom);
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  return (instantMs) => {
    const localMs = toLocalMs(instantMs, timeZone);
    return `${formatDay(localMs, localNowMs)}, ${formatTime(localMs, uses24HourClock)}`;
  };
}
