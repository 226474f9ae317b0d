import { minutesToMilliseconds } from "date-fns/minutesToMilliseconds";

import type { RingSession } from "../../models/RingSession";

/** Overlapping sessions snooze together, so the strictest one sets the count. */
export function getRemainingSnoozeCount(sessions: RingSession[]): number {
  const counts = sessions.map((session) =>
    session.evilMode ? 0 : session.maxSnoozes - session.snoozesUsed,
  );
  return counts.length === 0 ? 0 : Math.max(0, Math.min(...counts));
}

export function getSnoozeDurationMs(session: RingSession): number {
  return minutesToMilliseconds(session.snoozeMinutes);
}

export function getSnoozeEndMs(session: RingSession): number {
  return Date.parse(session.nextRingAt ?? session.lastInteractionAt);
}
