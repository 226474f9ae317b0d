import { millisecondsInHour } from "date-fns/constants";

import { toLocalMs } from "../../time/localTime";

// The largest daylight saving shift of any zone.
const MAX_SHIFT_MS = 2 * millisecondsInHour;

/**
 * True around a daylight saving transition, where a local time can be skipped
 * or repeated. Apple does not document when such a time alerts.
 */
export function isNearOffsetChange(atMs: number, timeZone: string): boolean {
  const localDurationMs =
    toLocalMs(atMs + MAX_SHIFT_MS, timeZone) -
    toLocalMs(atMs - MAX_SHIFT_MS, timeZone);
  return localDurationMs !== 2 * MAX_SHIFT_MS;
}
