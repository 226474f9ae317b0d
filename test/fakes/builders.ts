import { createRingSession } from "../../src/core/session/reducer";
import {
  type Alarm,
  type AlarmDraft,
  DEFAULT_DRAFT,
} from "../../src/models/Alarm";
import type { RingSession } from "../../src/models/RingSession";
import { INITIAL_SETTINGS, type Settings } from "../../src/models/Settings";
import { START_TIME } from "./fakeClock";

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

/** Monday 07:00 in Europe/Berlin, the first occurrence of buildAlarm(). */
export const FIRST_RING_TIME = "2027-01-11T06:00:00.000Z";
export const FIRST_RING_ID = "alarm-1@2027-01-11T07:00#0";

const SAVED_AT = "2027-01-10T20:00:00.000Z";

export function buildDraft(overrides: Partial<AlarmDraft> = {}): AlarmDraft {
  return { ...DEFAULT_DRAFT, ...overrides };
}

/** An enabled one-time 07:00 alarm that is not scheduled yet, so start-up finds nothing overdue. */
export function buildAlarm(overrides: Partial<Alarm> = {}): Alarm {
  return {
    id: "alarm-1",
    ...DEFAULT_DRAFT,
    enabled: true,
    scheduledIds: [],
    createdAt: SAVED_AT,
    updatedAt: SAVED_AT,
    onceDate: null,
    skippedDate: null,
    lastOccurrenceKey: null,
    dueAfter: null,
    ...overrides,
  };
}

/** A scheduled 07:00 alarm that repeats daily. */
export function buildScheduledAlarm(overrides = {}) {
  return buildAlarm({
    repeatDays: EVERY_DAY,
    dueAfter: START_TIME,
    ...overrides,
  });
}

/** A session of buildAlarm() that has rung since FIRST_RING_TIME. Its id and times follow firedAt. */
export function buildSession(
  overrides: Partial<RingSession> = {},
): RingSession {
  const { alarmId = "alarm-1", firedAt = FIRST_RING_TIME } = overrides;
  const occurrenceKey = overrides.occurrenceKey ?? toBerlinKey(firedAt);
  const ring = {
    alarmId,
    occurrenceKey,
    snoozesUsed: 0,
    startedAtMs: Date.parse(firedAt),
  };
  return {
    ...createRingSession(ring, DEFAULT_DRAFT, INITIAL_SETTINGS),
    ...overrides,
  };
}

/** The session of FIRST_RING_ID, snoozed until 07:09. */
export function buildSnoozedSession(overrides = {}) {
  return buildSession({
    state: "snoozed",
    snoozesUsed: 1,
    nextRingAt: "2027-01-11T06:09:00Z",
    ...overrides,
  });
}

export function buildSettings(overrides: Partial<Settings> = {}): Settings {
  return { ...INITIAL_SETTINGS, notificationStatus: "granted", ...overrides };
}

function toBerlinKey(timestamp) {
  // The Swedish locale formats as "2027-01-11 07:00:00".
  return new Date(timestamp)
    .toLocaleString("sv", { timeZone: "Europe/Berlin" })
    .replace(" ", "T")
    .slice(0, -":00".length);
}
