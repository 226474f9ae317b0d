import { tzOffset } from "@date-fns/tz/tzOffset";
import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

// A `localMs` is a local date and time encoded as the UTC instant with the same
// fields. Date's local getters are never used: Hermes caches the zone they read.

/** An instant and the zone in which it is observed. */
export interface ZonedTime {
  nowMs: number;
  timeZone: string;
}

const offsetCache = new Map<string, Map<number, number>>();

function lookUpOffsetMs(instantMs: number, timeZone: string): number {
  const offsets = offsetCache.get(timeZone) ?? new Map<number, number>();
  const cachedOffsetMs = offsets.get(instantMs);
  if (cachedOffsetMs !== undefined) {
    return cachedOffsetMs;
  }
  const offsetMs =
    tzOffset(timeZone, new Date(instantMs)) * millisecondsInMinute;
  if (Number.isNaN(offsetMs)) {
    throw new RangeError(
      `timeZone "${timeZone}" has no UTC offset at instantMs ${instantMs}`,
    );
  }
  offsetCache.set(timeZone, offsets.set(instantMs, offsetMs));
  return offsetMs;
}

/** Intl look-ups are slow on a phone, so a day without a transition costs at most two. */
function getOffsetMs(instantMs: number, timeZone: string): number {
  const dayStartMs = floorTo(instantMs, millisecondsInDay);
  const startOffsetMs = lookUpOffsetMs(dayStartMs, timeZone);
  const endOffsetMs = lookUpOffsetMs(dayStartMs + millisecondsInDay, timeZone);
  return startOffsetMs === endOffsetMs
    ? startOffsetMs
    : lookUpOffsetMs(floorTo(instantMs, millisecondsInMinute), timeZone);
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

export function toTimestamp(instantMs: number): string {
  return new Date(instantMs).toISOString();
}

export function toLocalDate(localMs: number): string {
  return toTimestamp(localMs).slice(0, "YYYY-MM-DD".length);
}

export function toOccurrenceKey(localMs: number): string {
  return toTimestamp(localMs).slice(0, "YYYY-MM-DDTHH:mm".length);
}

/** Returns the localMs of the key. */
export function parseOccurrenceKey(occurrenceKey: string): number {
  return Date.parse(`${occurrenceKey}:00Z`);
}
