import {
  daysInWeek,
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
} from "date-fns/constants";

import { type Alarm, WEEKDAYS } from "../../models/Alarm";
import {
  floorTo,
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

// skippedDate and lastOccurrenceKey can each exclude one week.
const SEARCH_DAY_COUNT = 3 * daysInWeek;

export function getTimeOfDayMs({ hour, minute }: TimeOfDay): number {
  return hour * millisecondsInHour + minute * millisecondsInMinute;
}

export function isOneTime({ repeatDays }: Pick<Alarm, "repeatDays">): boolean {
  return repeatDays.length === 0;
}

function getOccurrenceOnDay(
  schedule: Schedule,
  localDayMs: number,
  timeZone: string,
): Occurrence | null {
  if (
    !isOneTime(schedule) &&
    !schedule.repeatDays.includes(new Date(localDayMs).getUTCDay())
  ) {
    return null;
  }
  const localMs = localDayMs + getTimeOfDayMs(schedule);
  const key = toOccurrenceKey(localMs);
  const isSkipped =
    schedule.skippedDate !== null && key.startsWith(schedule.skippedDate);
  return isSkipped || key === schedule.lastOccurrenceKey
    ? null
    : { key, localMs, atMs: toInstantMs(localMs, timeZone) };
}

/** Finds the occurrence nearest to nowMs: after it for direction 1, at or before it for -1. */
function findOccurrence(
  schedule: Schedule,
  { nowMs, timeZone }: ZonedTime,
  direction: 1 | -1,
): Occurrence | null {
  const matchDay = (localDayMs: number): Occurrence | null => {
    const occurrence = getOccurrenceOnDay(schedule, localDayMs, timeZone);
    const isMatch =
      occurrence &&
      (direction === 1 ? occurrence.atMs > nowMs : occurrence.atMs <= nowMs);
    return isMatch ? occurrence : null;
  };
  if (isOneTime(schedule)) {
    return schedule.onceDate === null
      ? null
      : matchDay(Date.parse(schedule.onceDate));
  }
  const todayMs = floorTo(toLocalMs(nowMs, timeZone), millisecondsInDay);
  // Index -1 covers an occurrence that a transition moves across midnight.
  for (let dayIndex = -1; dayIndex <= SEARCH_DAY_COUNT; dayIndex++) {
    const occurrence = matchDay(
      todayMs + direction * dayIndex * millisecondsInDay,
    );
    if (occurrence) {
      return occurrence;
    }
  }
  return null;
}

/** Returns the first occurrence strictly after nowMs that is not skipped and has not rung. */
export function getNextOccurrence(
  schedule: Schedule,
  time: ZonedTime,
): Occurrence | null {
  return findOccurrence(schedule, time, 1);
}

/** Returns the latest occurrence in (dueAfterMs, nowMs] that is not skipped and has not rung. */
export function getDueOccurrence(
  schedule: Schedule,
  dueAfterMs: number,
  time: ZonedTime,
): Occurrence | null {
  const occurrence = findOccurrence(schedule, time, -1);
  return occurrence && occurrence.atMs > dueAfterMs ? occurrence : null;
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
