import * as v from "valibot";

import { AlarmSchema, DEFAULT_DRAFT } from "../../../src/models/Alarm";
import { RingSessionSchema } from "../../../src/models/RingSession";

/** Sunday 23:48 in Europe/Berlin. */
export const START_TIME = "2027-01-10T22:48:00Z";

/** Monday 07:00 in Europe/Berlin, the first occurrence of the default alarm. */
export const FIRST_RING_TIME = "2027-01-11T06:00:00Z";

export const FIRST_RING_ID = "alarm-1@2027-01-11T07:00#0";

/** Returns a scheduled 07:00 alarm that repeats daily. */
export function createScheduledAlarm(overrides = {}) {
  return v.parse(AlarmSchema, {
    ...DEFAULT_DRAFT,
    id: "alarm-1",
    repeatDays: [0, 1, 2, 3, 4, 5, 6],
    enabled: true,
    scheduledIds: [],
    createdAt: START_TIME,
    updatedAt: START_TIME,
    dueAfter: START_TIME,
    ...overrides,
  });
}

/** Returns the session of FIRST_RING_ID. */
export function createRingingSession(overrides = {}) {
  return v.parse(RingSessionSchema, {
    id: "session-1",
    alarmId: "alarm-1",
    occurrenceKey: "2027-01-11T07:00",
    firedAt: FIRST_RING_TIME,
    state: "ringing",
    targetSteps: 30,
    stepsCounted: 0,
    penaltiesApplied: 0,
    snoozesUsed: 0,
    nextRingAt: null,
    endedAt: null,
    ...overrides,
  });
}

/** Returns the session of FIRST_RING_ID, snoozed until 07:09. */
export function createSnoozedSession() {
  return createRingingSession({
    state: "snoozed",
    snoozesUsed: 1,
    nextRingAt: "2027-01-11T06:09:00Z",
  });
}
