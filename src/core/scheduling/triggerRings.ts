import type { ZonedTime } from "../time/localTime";
import {
  getDueOccurrence,
  getNextOccurrence,
  type Occurrence,
  type Schedule,
} from "../time/occurrence";
import { type Ring, RING_TIMEOUT_MS } from "./ring";
import type { AlarmTrigger, SnoozeTrigger, Trigger } from "./triggers";

function getTriggerSchedule(trigger: AlarmTrigger): Schedule {
  const { hour, minute, skippedDate, lastOccurrenceKey } = trigger;
  const repeatDays = trigger.kind === "weekly" ? [trigger.weekday] : [];
  const onceDate = trigger.kind === "once" ? trigger.date : null;
  return { hour, minute, skippedDate, lastOccurrenceKey, repeatDays, onceDate };
}

export function createFirstRing(
  alarmId: string,
  { key, atMs }: Occurrence,
): Ring {
  return { alarmId, occurrenceKey: key, snoozesUsed: 0, startedAtMs: atMs };
}

function createSnoozeRing({
  alarmId,
  occurrenceKey,
  snoozesUsed,
  atMs,
}: SnoozeTrigger): Ring {
  return { alarmId, occurrenceKey, snoozesUsed, startedAtMs: atMs };
}

/** Returns the first ring that the trigger starts strictly after nowMs. */
export function getNextRing(trigger: Trigger, time: ZonedTime): Ring | null {
  if (trigger.kind === "snooze") {
    return trigger.atMs > time.nowMs ? createSnoozeRing(trigger) : null;
  }
  const occurrence = getNextOccurrence(getTriggerSchedule(trigger), time);
  return occurrence && createFirstRing(trigger.alarmId, occurrence);
}

/** Returns the latest ring of the trigger that was due at or before nowMs, however long ago. */
export function getDueRing(trigger: Trigger, time: ZonedTime): Ring | null {
  if (trigger.kind === "snooze") {
    return trigger.atMs <= time.nowMs ? createSnoozeRing(trigger) : null;
  }
  const occurrence = getDueOccurrence(
    getTriggerSchedule(trigger),
    trigger.dueAfterMs,
    time,
  );
  return occurrence && createFirstRing(trigger.alarmId, occurrence);
}

/**
 * Returns the trigger without `dueRing`, its getDueRing result, or null for a snooze
 * that is over. It also clamps instants that a backward clock change left in the future.
 */
export function advanceTrigger(
  trigger: Trigger,
  dueRing: Ring | null,
  nowMs: number,
): Trigger | null {
  if (trigger.kind === "snooze") {
    const atMs = Math.min(trigger.atMs, nowMs + trigger.durationMs);
    return dueRing ? null : { ...trigger, atMs };
  }
  if (!dueRing && trigger.dueAfterMs <= nowMs) {
    return trigger;
  }
  // An occurrence that was too late to ring can still ring once a wrong clock is corrected.
  const hasRung = dueRing && nowMs - dueRing.startedAtMs < RING_TIMEOUT_MS;
  const lastOccurrenceKey = hasRung
    ? dueRing.occurrenceKey
    : trigger.lastOccurrenceKey;
  return { ...trigger, dueAfterMs: nowMs, lastOccurrenceKey };
}
