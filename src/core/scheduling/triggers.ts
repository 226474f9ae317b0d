import type { Alarm } from "../../models/Alarm";
import { isSnoozed, type RingSession } from "../../models/RingSession";
import { getSnoozeDurationMs, getSnoozeEndMs } from "../session/snooze";
import { isOneTime, type TimeOfDay } from "../time/occurrence";
import { getRingId, type RingContent } from "./ring";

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

/** Returns no triggers for an alarm that is not scheduled (dueAfter is null). */
export function getAlarmTriggers(alarm: Alarm): AlarmTrigger[] {
  if (alarm.dueAfter === null) {
    return [];
  }
  const {
    id: alarmId,
    hour,
    minute,
    label,
    toneId,
    vibrate,
    skippedDate,
    lastOccurrenceKey,
    onceDate,
  } = alarm;
  const dueAfterMs = Date.parse(alarm.dueAfter);
  const fields = {
    alarmId,
    hour,
    minute,
    label,
    toneId,
    vibrate,
    skippedDate,
    lastOccurrenceKey,
    dueAfterMs,
  };
  const createId = (day: string | number): string =>
    `${alarmId}/${day}/${hour}:${minute}`;

  if (isOneTime(alarm) && onceDate !== null) {
    return [
      { kind: "once", id: createId(onceDate), date: onceDate, ...fields },
    ];
  }
  return alarm.repeatDays.map((weekday) => ({
    kind: "weekly",
    id: createId(weekday),
    weekday,
    ...fields,
  }));
}

export function getSnoozeTrigger(session: RingSession): SnoozeTrigger {
  const { alarmId, occurrenceKey, snoozesUsed, label, toneId, vibrate } =
    session;
  return {
    kind: "snooze",
    id: getRingId(session),
    alarmId,
    occurrenceKey,
    snoozesUsed,
    label,
    toneId,
    vibrate,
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
