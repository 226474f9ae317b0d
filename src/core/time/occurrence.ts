import {
  daysInWeek,
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from "date-fns/constants";

import { type Alarm, WEEKDAYS } from "../../models/Alarm";
import {
  floorTo,
  getWeekday,
  parseOccurrenceKey,
  toInstantMs,
  toLocalDate,
  toLocalMs,
  toOccurrenceKey,
  type ZonedTime,
} from "./localTime";

export type TimeOfDay = Pick<Alarm, "hour" | "minute">;

export type Schedule = TimeOfDay &
  Pick<Alarm, "repeatDays" | "onceDate" | "skippedDate" | "lastOccurrenceKey">;

export interface Occurrence {
  /** The local date and time, such as 2027-01-10T07:00. It is the same in every zone. */
  key: string;
  localMs: number;
  atMs: number;
}

type OccurrenceTime = Omit<Occurrence, "key">;

// skippedDate and lastOccurrenceKey can each exclude one week.
const SEARCH_DAY_COUNT = 3 * daysInWeek;

export function getTimeOfDayMs({ hour, minute }: TimeOfDay): number {
  return hour * millisecondsInHour + minute * millisecondsInMinute;
}

export function isOneTime({ repeatDays }: Pick<Alarm, "repeatDays">): boolean {
  return repeatDays.length === 0;
}

function isScheduledOnDay(schedule: Schedule, localDayMs: number): boolean {
  const { repeatDays, skippedDate, lastOccurrenceKey } = schedule;
  return (
    (isOneTime(schedule) || repeatDays.includes(getWeekday(localDayMs))) &&
    (skippedDate === null || Date.parse(skippedDate) !== localDayMs) &&
    (lastOccurrenceKey === null ||
      parseOccurrenceKey(lastOccurrenceKey) !==
        localDayMs + getTimeOfDayMs(schedule))
  );
}

/**
 * Finds the occurrence nearest to nowMs: after it for direction 1, at or before it
 * for -1. Formatting a key costs more than the search, so the caller adds it.
 */
function findOccurrence(
  schedule: Schedule,
  { nowMs, timeZone }: ZonedTime,
  direction: 1 | -1,
): OccurrenceTime | null {
  const matchDay = (localDayMs: number): OccurrenceTime | null => {
    if (!isScheduledOnDay(schedule, localDayMs)) {
      return null;
    }
    const localMs = localDayMs + getTimeOfDayMs(schedule);
    const atMs = toInstantMs(localMs, timeZone);
    const isMatch = direction === 1 ? atMs > nowMs : atMs <= nowMs;
    return isMatch ? { localMs, atMs } : null;
  };
  if (isOneTime(schedule)) {
    return schedule.onceDate === null
      ? null
      : matchDay(Date.parse(schedule.onceDate));
  }
  const todayMs = floorTo(toLocalMs(nowMs, timeZone), millisecondsInDay);
  // Index -1 covers an occurrence that a transition moves across midnight.
  for (let dayIndex = -1; dayIndex <= SEARCH_DAY_COUNT; dayIndex++) {
    const match = matchDay(todayMs + direction * dayIndex * millisecondsInDay);
    if (match) {
      return match;
    }
  }
  return null;
}

function createOccurrence({ localMs, atMs }: OccurrenceTime): Occurrence {
  return { key: toOccurrenceKey(localMs), localMs, atMs };
}

/** Returns the first occurrence strictly after nowMs that is not skipped and has not rung. */
export function getNextOccurrence(
  schedule: Schedule,
  time: ZonedTime,
): Occurrence | null {
  const match = findOccurrence(schedule, time, 1);
  return match && createOccurrence(match);
}

/** Returns the latest occurrence in (dueAfterMs, nowMs] that is not skipped and has not rung. */
export function getDueOccurrence(
  schedule: Schedule,
  dueAfterMs: number,
  time: ZonedTime,
): Occurrence | null {
  const match = findOccurrence(schedule, time, -1);
  return match && match.atMs > dueAfterMs ? createOccurrence(match) : null;
}

/** Returns the onceDate for an alarm that is saved or enabled now; null if it repeats. */
export function getOnceDate(
  schedule: Schedule,
  time: ZonedTime,
): string | null {
  if (!isOneTime(schedule)) {
    return null;
  }
  const occurrence = getNextOccurrence(
    { ...schedule, repeatDays: [...WEEKDAYS], skippedDate: null },
    time,
  );
  return occurrence && toLocalDate(occurrence.localMs);
}
