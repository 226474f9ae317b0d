export const getOccurrenceId = ({ alarmId, occurrenceKey }) =>
  `${alarmId} at ${occurrenceKey}`;

export const getRingId = (ring) =>
  `${getOccurrenceId(ring)} after ${ring.snoozesUsed} snoozes`;

export const getRingingSessions = ({ app }) =>
  app?.sessions.filter(({ state }) => state === "ringing") ?? [];

/** Returns the sessions in storage, then those in memory. */
export const getAllSessions = ({ stored, app }) => [
  ...stored.sessions,
  ...(app?.sessions ?? []),
];

/** Only then can a session end and be evicted between two snapshots. */
export const isHistoryFull = ({ stored }) => stored.sessions.length >= 30;

export function findSession(sessions, occurrence) {
  return sessions.find(
    ({ alarmId, occurrenceKey }) =>
      alarmId === occurrence.alarmId &&
      occurrenceKey === occurrence.occurrenceKey,
  );
}

/** Pairs each stored session with its stored successor, which is undefined if it was removed. */
export function listStoredChanges(transitions) {
  return transitions.flatMap(({ before, after }) =>
    before.stored.sessions.map((previous) => ({
      previous,
      next: findSession(after.stored.sessions, previous),
      after,
    })),
  );
}
