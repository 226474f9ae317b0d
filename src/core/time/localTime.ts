import { tzOffset } from "@date-fns/tz/tzOffset";
import {
  millisecondsInDay,
  millisecondsInMinute,
  millisecondsInWeek,
} from "date-fns/constants";

import { OCCURRENCE_KEY_LENGTH } from "../../models/fields";

// A `localMs` is a local date and time encoded as the UTC instant with the same
// fields. Date's local getters are never used: Hermes caches the zone they read.

/** An instant and the zone in which it is observed. */
export interface ZonedTime {
  nowMs: number;
  timeZone: string;
}

const FIRST_SUNDAY_MS = Date.parse("1970-01-04");

// A power of two, and shorter than the time between two transitions of any zone.
const MAX_INTERVAL_MINUTES = 4096;

const offsetCache = new Map<string, Map<number, number>>();

function lookUpOffsetMs(epochMinute: number, timeZone: string): number {
  const offsets = offsetCache.get(timeZone) ?? new Map<number, number>();
  const cachedOffsetMs = offsets.get(epochMinute);
  if (cachedOffsetMs !== undefined) {
    return cachedOffsetMs;
  }
  const instantMs = epochMinute * millisecondsInMinute;
  const offsetMs =
    tzOffset(timeZone, new Date(instantMs)) * millisecondsInMinute;
  if (Number.isNaN(offsetMs)) {
    throw new RangeError(
      `timeZone "${timeZone}" has no UTC offset at instantMs ${instantMs}`,
    );
  }
  offsetCache.set(timeZone, offsets.set(epochMinute, offsetMs));
  return offsetMs;
}

/**
 * Intl look-ups are slow on a phone. This halves a fixed interval around instantMs
 * until both ends have one offset, so that all instants share a few cached look-ups.
 */
function getOffsetMs(instantMs: number, timeZone: string): number {
  const epochMinute = Math.floor(instantMs / millisecondsInMinute);
  for (let minutes = MAX_INTERVAL_MINUTES; minutes > 1; minutes /= 2) {
    const startMinute = floorTo(epochMinute, minutes);
    const offsetMs = lookUpOffsetMs(startMinute, timeZone);
    if (offsetMs === lookUpOffsetMs(startMinute + minutes, timeZone)) {
      return offsetMs;
    }
  }
  return lookUpOffsetMs(epochMinute, timeZone);
}

export function floorTo(valueMs: number, unitMs: number): number {
  return Math.floor(valueMs / unitMs) * unitMs;
}

export function toLocalMs(instantMs: number, timeZone: string): number {
  return instantMs + getOffsetMs(instantMs, timeZone);
}

/**
 * A local time that daylight saving repeats resolves to its first instant. One
 * that it skips resolves later by the length of the gap.
 */
export function toInstantMs(localMs: number, timeZone: string): number {
  const beforeTransitionMs =
    localMs - getOffsetMs(localMs - millisecondsInDay, timeZone);
  if (toLocalMs(beforeTransitionMs, timeZone) === localMs) {
    return beforeTransitionMs;
  }
  const afterTransitionMs =
    localMs - getOffsetMs(localMs + millisecondsInDay, timeZone);
  const isSkipped = toLocalMs(afterTransitionMs, timeZone) !== localMs;
  return isSkipped ? beforeTransitionMs : afterTransitionMs;
}

/** Returns 0 for Sunday, without the cost of creating a Date. */
export function getWeekday(localMs: number): number {
  const elapsedMs = localMs - FIRST_SUNDAY_MS;
  return Math.floor(
    (elapsedMs - floorTo(elapsedMs, millisecondsInWeek)) / millisecondsInDay,
  );
}

export function toTimestamp(instantMs: number): string {
  return new Date(instantMs).toISOString();
}

export function toLocalDate(localMs: number): string {
  return toTimestamp(localMs).slice(0, "YYYY-MM-DD".length);
}

export function toOccurrenceKey(localMs: number): string {
  return toTimestamp(localMs).slice(0, OCCURRENCE_KEY_LENGTH);
}

/** Returns the localMs of the key. */
export function parseOccurrenceKey(occurrenceKey: string): number {
  return Date.parse(`${occurrenceKey}:00Z`);
}
