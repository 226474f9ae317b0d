import { type Alarm, getDueAfterMs } from "../../models/Alarm";
import { isSnoozed, type RingSession } from "../../models/RingSession";
import { getSnoozeDurationMs, getSnoozeEndMs } from "../session/snooze";
import { isOneTime, type TimeOfDay } from "../time/occurrence";
import { getRingFields, getRingId, type RingContent } from "./ring";

interface BaseTrigger extends RingContent {
  /** Deterministic. It includes the time, so an edit adds new triggers before it cancels the old ones. */
  id: string;
  alarmId: string;
}

interface LocalTimeTrigger extends BaseTrigger, TimeOfDay {
  /** The local date on which the trigger does not fire. */
  skippedDate: string | null;
  /** The occurrence that has already rung. */
  lastOccurrenceKey: string | null;
  /** Only occurrences after this instant can be overdue. */
  dueAfterMs: number;
}

interface WeeklyTrigger extends LocalTimeTrigger {
  kind: "weekly";
  /** 0 is Sunday. */
  weekday: number;
}

interface OnceTrigger extends LocalTimeTrigger {
  kind: "once";
  date: string;
}

export interface SnoozeTrigger extends BaseTrigger {
  kind: "snooze";
  occurrenceKey: string;
  snoozesUsed: number;
  atMs: number;
  /** After a backward clock change, atMs is clamped to now + durationMs. */
  durationMs: number;
}

export type AlarmTrigger = WeeklyTrigger | OnceTrigger;

export type Trigger = AlarmTrigger | SnoozeTrigger;

/** Returns the weekdays or the date of the alarm's triggers; none if it is not scheduled (dueAfter is null). */
function getTriggerDays(alarm: Alarm): (number | string)[] {
  if (alarm.dueAfter === null) {
    return [];
  }
  return isOneTime(alarm) && alarm.onceDate !== null
    ? [alarm.onceDate]
    : alarm.repeatDays;
}

function getTriggerId(
  { id, hour, minute }: Alarm,
  day: number | string,
): string {
  return `${id}/${day}/${hour}:${minute}`;
}

export function getAlarmTriggerIds(alarm: Alarm): string[] {
  return getTriggerDays(alarm).map((day) => getTriggerId(alarm, day));
}

/**
 * Returns the instant after which an occurrence can be overdue. A one-time alarm was
 * ahead when it was scheduled, so it counts even if a zone change moves it before dueAfter.
 */
export function getOverdueLimitMs(alarm: Alarm): number {
  return isOneTime(alarm) ? 0 : getDueAfterMs(alarm);
}

export function getAlarmTriggers(alarm: Alarm): AlarmTrigger[] {
  const dueAfterMs = getOverdueLimitMs(alarm);
  return getTriggerDays(alarm).map((day) => ({
    id: getTriggerId(alarm, day),
    alarmId: alarm.id,
    hour: alarm.hour,
    minute: alarm.minute,
    label: alarm.label,
    toneId: alarm.toneId,
    vibrate: alarm.vibrate,
    skippedDate: alarm.skippedDate,
    lastOccurrenceKey: alarm.lastOccurrenceKey,
    dueAfterMs,
    ...(typeof day === "string"
      ? { kind: "once", date: day }
      : { kind: "weekly", weekday: day }),
  }));
}

export function getSnoozeTrigger(session: RingSession): SnoozeTrigger {
  return {
    kind: "snooze",
    id: getRingId(session),
    ...getRingFields(session),
    atMs: getSnoozeEndMs(session),
    durationMs: getSnoozeDurationMs(session),
  };
}

export function getAllTriggers(
  alarms: Alarm[],
  sessions: RingSession[],
): Trigger[] {
  return [
    ...alarms.flatMap(getAlarmTriggers),
    ...sessions.filter(isSnoozed).map(getSnoozeTrigger),
  ];
}
