import { isActive, type RingSession } from "../../models/RingSession";
import { getOccurrenceId } from "../scheduling/ring";

const MAX_SESSION_COUNT = 30;

/** Evicts the oldest ended sessions above MAX_SESSION_COUNT. */
export function trimHistory(sessions: RingSession[]): RingSession[] {
  const excessCount = Math.max(sessions.length - MAX_SESSION_COUNT, 0);
  const evicted = new Set(
    sessions.filter((session) => !isActive(session)).slice(0, excessCount),
  );
  return evicted.size === 0
    ? sessions
    : sessions.filter((session) => !evicted.has(session));
}

/**
 * Adds the sessions that rang, with default values, while storage was unreadable.
 * A stored session for the same occurrence keeps its own values, and is dismissed
 * if the user has completed that ring in the meantime.
 */
export function addUnsavedSessions(
  stored: RingSession[],
  unsaved: RingSession[],
): RingSession[] {
  return unsaved.reduce((sessions, session) => {
    const match = sessions.find(
      (other) => getOccurrenceId(other) === getOccurrenceId(session),
    );
    if (!match) {
      return [...sessions, session];
    }
    if (!isActive(match) || session.state !== "dismissed") {
      return sessions;
    }
    const dismissed: RingSession = {
      ...match,
      state: "dismissed",
      stepsCounted: Math.min(session.stepsCounted, match.targetSteps),
      nextRingAt: null,
      endedAt: session.endedAt,
    };
    return sessions.map((other) => (other === match ? dismissed : other));
  }, stored);
}

/** Returns the time from the first ring to dismissal, or null if the session was not dismissed. */
export function getWakeDurationMs({
  state,
  firedAt,
  endedAt,
}: RingSession): number | null {
  return state === "dismissed" && endedAt !== null
    ? Math.max(Date.parse(endedAt) - Date.parse(firedAt), 0)
    : null;
}

export function getMedianWakeDurationMs(
  sessions: RingSession[],
): number | null {
  const durationsMs = sessions
    .flatMap((session) => getWakeDurationMs(session) ?? [])
    .sort((a, b) => a - b);
  if (durationsMs.length === 0) {
    return null;
  }
  const middleIndex = (durationsMs.length - 1) / 2;
  return (
    (durationsMs[Math.floor(middleIndex)] +
      durationsMs[Math.ceil(middleIndex)]) /
    2
  );
}
