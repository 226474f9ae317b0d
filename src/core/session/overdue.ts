import { type Alarm, getDueAfterMs } from "../../models/Alarm";
import type { StoredData } from "../../models/StoredData";
import { mapChanged } from "../mapChanged";
import {
  getOverdueStartMs,
  type Ring,
  RING_TIMEOUT_MS,
} from "../scheduling/ring";
import { createFirstRing } from "../scheduling/triggerRings";
import { getOverdueLimitMs } from "../scheduling/triggers";
import {
  parseOccurrenceKey,
  toInstantMs,
  toTimestamp,
  type ZonedTime,
} from "../time/localTime";
import { getDueOccurrence, type Occurrence } from "../time/occurrence";
import type { DueRing } from "./reconcile";

/** Includes an occurrence that has rung, because it supersedes the earlier ones. */
function getLatestOccurrence(alarm: Alarm, time: ZonedTime): Occurrence | null {
  if (!alarm.enabled || alarm.dueAfter === null) {
    return null;
  }
  return getDueOccurrence(
    { ...alarm, lastOccurrenceKey: null },
    getOverdueLimitMs(alarm),
    time,
  );
}

/** Returns a ring for each alarm that is due by the clock, and the alarms with dueAfter advanced. */
export function collectOverdueRings(
  data: StoredData,
  time: ZonedTime,
): { alarms: Alarm[]; rings: DueRing[] } {
  const isGranted = data.settings.notificationStatus === "granted";
  const rings: DueRing[] = [];
  const alarms = mapChanged(data.alarms, (alarm) => {
    const occurrence = isGranted && getLatestOccurrence(alarm, time);
    if (!occurrence) {
      return alarm;
    }
    if (occurrence.key !== alarm.lastOccurrenceKey) {
      const startedAtMs = getOverdueStartMs(occurrence.atMs, time.nowMs);
      rings.push({
        ...createFirstRing(alarm.id, occurrence),
        startedAtMs,
        isTooLate: startedAtMs < time.nowMs,
      });
    }
    return occurrence.atMs > getDueAfterMs(alarm)
      ? { ...alarm, dueAfter: toTimestamp(occurrence.atMs) }
      : alarm;
  });
  return { alarms, rings };
}

/**
 * Omits each ring that expired before its alarm's dueAfter. The scheduler reports
 * such a ring again if finishRings failed, possibly after its session was evicted.
 */
export function excludeSupersededRings(
  rings: Ring[],
  alarms: Alarm[],
  nowMs: number,
): Ring[] {
  return rings.filter(({ alarmId, startedAtMs }) => {
    const alarm = alarms.find(({ id }) => id === alarmId);
    const dueAfterMs = alarm ? getDueAfterMs(alarm) : Infinity;
    return dueAfterMs < startedAtMs + RING_TIMEOUT_MS || dueAfterMs > nowMs;
  });
}

/**
 * A clock or zone that is wrongly ahead logs occurrences as missed without ringing.
 * Once such an occurrence is ahead again, its miss is withdrawn, and a one-time
 * alarm that the miss disabled is enabled again.
 */
export function removeFutureMisses(
  data: StoredData,
  { nowMs, timeZone }: ZonedTime,
): StoredData {
  const misses = data.sessions.filter(
    ({ hasRung, occurrenceKey }) =>
      !hasRung &&
      toInstantMs(parseOccurrenceKey(occurrenceKey), timeZone) > nowMs,
  );
  if (misses.length === 0) {
    return data;
  }
  const wasDisabledByMiss = ({ id, onceDate }: Alarm): boolean =>
    onceDate !== null &&
    misses.some(
      ({ alarmId, occurrenceKey }) =>
        alarmId === id && occurrenceKey.startsWith(onceDate),
    );
  return {
    ...data,
    sessions: data.sessions.filter((session) => !misses.includes(session)),
    alarms: mapChanged(data.alarms, (alarm) =>
      wasDisabledByMiss(alarm) ? { ...alarm, enabled: true } : alarm,
    ),
  };
}
