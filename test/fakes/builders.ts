import { createRingSession } from "../../src/core/session/reducer";
import {
  type Alarm,
  type AlarmDraft,
  DEFAULT_DRAFT,
} from "../../src/models/Alarm";
import type { RingSession } from "../../src/models/RingSession";
import { INITIAL_SETTINGS, type Settings } from "../../src/models/Settings";

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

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

/** A session of buildAlarm() that rings since Monday 2027-01-11, 07:00 in Berlin. Its id and times follow firedAt. */
export function buildSession(
  overrides: Partial<RingSession> = {},
): RingSession {
  const { alarmId = "alarm-1", firedAt = "2027-01-11T06:00:00.000Z" } =
    overrides;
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
