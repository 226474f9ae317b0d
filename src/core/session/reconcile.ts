import { type Alarm, DEFAULT_DRAFT } from "../../models/Alarm";
import type { RingSession } from "../../models/RingSession";
import type { StoredData } from "../../models/StoredData";
import { mapChanged } from "../mapChanged";
import { getOccurrenceId, getRingId, type Ring } from "../scheduling/ring";
import { trimHistory } from "./history";
import { createRingSession, reduceRingSession } from "./reducer";

export interface DueRing extends Ring {
  /** True for an undelivered occurrence that is RING_TIMEOUT_MS or more overdue. */
  isTooLate?: boolean;
}

/**
 * Starts or resumes a session for each ring, then applies nowMs to all sessions.
 * Of several rings for one occurrence, the last starts its session.
 */
export function consumeRings(
  data: StoredData,
  rings: DueRing[],
  nowMs: number,
  hasUnreadableRecords: boolean,
): StoredData {
  const sessions = mapChanged(
    addSessions(
      resumeSessions(data.sessions, rings),
      createCandidates(data, rings, hasUnreadableRecords),
    ),
    (session) => reduceRingSession(session, "clockTick", nowMs),
  );
  return {
    ...data,
    alarms: recordLastOccurrences(data.alarms, sessions),
    sessions: trimHistory(sessions),
  };
}

function resumeSessions(sessions: RingSession[], rings: Ring[]): RingSession[] {
  const ringsById = new Map(rings.map((ring) => [getRingId(ring), ring]));
  return mapChanged(sessions, (session) => {
    const ring = ringsById.get(getRingId(session));
    return ring
      ? reduceRingSession(session, "resume", ring.startedAtMs)
      : session;
  });
}

/** Omits each ring that the records show to be obsolete. With unreadable records, no ring is known to be. */
function createCandidates(
  { alarms, settings }: StoredData,
  rings: DueRing[],
  hasUnreadableRecords: boolean,
): RingSession[] {
  const alarmsById = new Map(alarms.map((alarm) => [alarm.id, alarm]));
  return rings.flatMap((ring) => {
    const alarm = alarmsById.get(ring.alarmId);
    const isObsolete =
      !alarm?.enabled || alarm.lastOccurrenceKey === ring.occurrenceKey;
    if (isObsolete && !hasUnreadableRecords) {
      return [];
    }
    return {
      ...createRingSession(ring, alarm ?? DEFAULT_DRAFT, settings),
      hasRung: !ring.isTooLate,
    };
  });
}

/** Keeps one session for each occurrence. Only a miss that never rang is replaced, by a candidate that rings. */
function addSessions(
  sessions: RingSession[],
  candidates: RingSession[],
): RingSession[] {
  const additions = new Map(
    candidates.map((candidate) => [getOccurrenceId(candidate), candidate]),
  );
  for (const session of sessions) {
    const occurrenceId = getOccurrenceId(session);
    if (session.hasRung || !additions.get(occurrenceId)?.hasRung) {
      additions.delete(occurrenceId);
    }
  }
  if (additions.size === 0) {
    return sessions;
  }
  return [
    ...sessions.filter((session) => !additions.has(getOccurrenceId(session))),
    ...[...additions.values()].sort(
      (a, b) => Date.parse(a.firedAt) - Date.parse(b.firedAt),
    ),
  ];
}

/** Derived from all sessions, so that it also completes a write of `alarms` that was interrupted. */
function recordLastOccurrences(
  alarms: Alarm[],
  sessions: RingSession[],
): Alarm[] {
  const keysByAlarmId = new Map(
    sessions
      .filter(({ hasRung }) => hasRung)
      .map(({ alarmId, occurrenceKey }) => [alarmId, occurrenceKey]),
  );
  return mapChanged(alarms, (alarm) => {
    const lastOccurrenceKey = keysByAlarmId.get(alarm.id);
    return lastOccurrenceKey && lastOccurrenceKey !== alarm.lastOccurrenceKey
      ? { ...alarm, lastOccurrenceKey }
      : alarm;
  });
}
