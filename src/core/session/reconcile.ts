import { type Alarm, DEFAULT_DRAFT } from "../../models/Alarm";
import { isSnoozed, type RingSession } from "../../models/RingSession";
import type { StoredData } from "../../models/StoredData";
import { mapChanged } from "../mapChanged";
import {
  getOccurrenceId,
  getRingId,
  type Ring,
  RING_TIMEOUT_MS,
} from "../scheduling/ring";
import { createFirstRing } from "../scheduling/triggerRings";
import { toTimestamp, type ZonedTime } from "../time/localTime";
import { getDueOccurrence } from "../time/occurrence";
import { createRingSession, reduceRingSession } from "./reducer";
import { getSnoozeEndMs } from "./snooze";

/** Starts or resumes a session for each ring that the scheduler delivered, then expires sessions. */
export function consumeRings(
  data: StoredData,
  rings: Ring[],
  nowMs: number,
  hasUnreadableAlarms: boolean,
): StoredData {
  const ringsById = new Map(rings.map((ring) => [getRingId(ring), ring]));
  const sessions = mapChanged(data.sessions, (session) => {
    const ring = ringsById.get(getRingId(session));
    return ring
      ? reduceRingSession(session, "resume", ring.startedAtMs)
      : session;
  });

  const alarmsById = new Map(data.alarms.map((alarm) => [alarm.id, alarm]));
  const candidates = rings.flatMap((ring) => {
    const alarm = alarmsById.get(ring.alarmId);
    if (!alarm) {
      return hasUnreadableAlarms
        ? createRingSession(ring, DEFAULT_DRAFT, data.settings)
        : [];
    }
    const isNew =
      alarm.enabled && alarm.lastOccurrenceKey !== ring.occurrenceKey;
    return isNew ? createRingSession(ring, alarm, data.settings) : [];
  });
  const newSessions = excludeKnownOccurrences(candidates, sessions);

  return {
    ...data,
    alarms: recordOccurrences(data.alarms, newSessions),
    sessions: appendAndExpire(sessions, newSessions, nowMs),
  };
}

/**
 * Handles the snoozes and occurrences that are due but were not delivered. One
 * that is less than RING_TIMEOUT_MS late rings now; an older one is missed.
 */
export function handleOverdue(data: StoredData, time: ZonedTime): StoredData {
  const { nowMs } = time;
  const getStartMs = (dueMs: number): number =>
    nowMs - dueMs < RING_TIMEOUT_MS ? nowMs : dueMs;

  const sessions = mapChanged(data.sessions, (session) =>
    isSnoozed(session) && getSnoozeEndMs(session) <= nowMs
      ? reduceRingSession(
          session,
          "resume",
          getStartMs(getSnoozeEndMs(session)),
        )
      : session,
  );

  const isGranted = data.settings.notificationStatus === "granted";
  const candidates = data.alarms.flatMap((alarm) => {
    const occurrence =
      isGranted &&
      alarm.dueAfter &&
      getDueOccurrence(alarm, Date.parse(alarm.dueAfter), time);
    if (!occurrence) {
      return [];
    }
    const ring = {
      ...createFirstRing(alarm.id, occurrence),
      startedAtMs: getStartMs(occurrence.atMs),
    };
    return {
      ...createRingSession(ring, alarm, data.settings),
      hasRung: ring.startedAtMs === nowMs,
    };
  });

  return {
    ...data,
    // A candidate already has a session if the process ended between the two writes.
    alarms: recordOccurrences(data.alarms, candidates),
    sessions: appendAndExpire(
      sessions,
      excludeKnownOccurrences(candidates, sessions),
      nowMs,
    ),
  };
}

/**
 * A clock that is wrongly set ahead logs occurrences as missed without ringing.
 * Once it is corrected, removing those sessions lets the real occurrences ring.
 */
export function removeFutureMisses(
  data: StoredData,
  nowMs: number,
): StoredData {
  const futureIds = new Set(
    data.sessions
      .filter(({ hasRung, firedAt }) => !hasRung && Date.parse(firedAt) > nowMs)
      .map(getOccurrenceId),
  );
  if (futureIds.size === 0) {
    return data;
  }
  return {
    ...data,
    sessions: data.sessions.filter(
      (session) => !futureIds.has(getOccurrenceId(session)),
    ),
    alarms: mapChanged(data.alarms, (alarm) => {
      const { id: alarmId, lastOccurrenceKey: occurrenceKey } = alarm;
      const isRemoved =
        occurrenceKey &&
        futureIds.has(getOccurrenceId({ alarmId, occurrenceKey }));
      return isRemoved ? { ...alarm, lastOccurrenceKey: null } : alarm;
    }),
  };
}

/** Returns one candidate for each occurrence that has no session, earliest first. */
function excludeKnownOccurrences(
  candidates: RingSession[],
  sessions: RingSession[],
): RingSession[] {
  const candidatesById = new Map(
    candidates.map((candidate) => [getOccurrenceId(candidate), candidate]),
  );
  sessions.forEach((session) =>
    candidatesById.delete(getOccurrenceId(session)),
  );
  return [...candidatesById.values()].sort(
    (a, b) => Date.parse(a.firedAt) - Date.parse(b.firedAt),
  );
}

function recordOccurrences(alarms: Alarm[], sessions: RingSession[]): Alarm[] {
  const sessionsByAlarmId = new Map(
    sessions.map((session) => [session.alarmId, session]),
  );
  return mapChanged(alarms, (alarm) => {
    const session = sessionsByAlarmId.get(alarm.id);
    if (!session) {
      return alarm;
    }
    const dueAfter =
      alarm.dueAfter &&
      toTimestamp(
        Math.max(Date.parse(alarm.dueAfter), Date.parse(session.firedAt)),
      );
    return { ...alarm, lastOccurrenceKey: session.occurrenceKey, dueAfter };
  });
}

function appendAndExpire(
  sessions: RingSession[],
  newSessions: RingSession[],
  nowMs: number,
): RingSession[] {
  const allSessions =
    newSessions.length === 0 ? sessions : [...sessions, ...newSessions];
  return mapChanged(allSessions, (session) =>
    reduceRingSession(session, "clockTick", nowMs),
  );
}
