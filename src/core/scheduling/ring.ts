import { millisecondsInHour } from "date-fns/constants";

import type { RingSession } from "../../models/RingSession";

/** A ring without interaction for this long is missed. */
export const RING_TIMEOUT_MS = millisecondsInHour;

/** One period of ringing: the first of an occurrence, or the one after a snooze. */
export interface Ring {
  alarmId: string;
  occurrenceKey: string;
  /** The number of snoozes before this ring. */
  snoozesUsed: number;
  startedAtMs: number;
}

/** What the system needs to sound a ring while the app is closed. */
export interface RingContent {
  label: string;
  toneId: string;
  vibrate: boolean;
}

export interface ActiveRing extends Ring, RingContent {
  /** RING_TIMEOUT_MS after the last interaction, or after startedAtMs if there was none. */
  expiresAtMs: number;
}

export function getOccurrenceId({
  alarmId,
  occurrenceKey,
}: Pick<Ring, "alarmId" | "occurrenceKey">): string {
  return `${alarmId}@${occurrenceKey}`;
}

export function getRingId(ring: Omit<Ring, "startedAtMs">): string {
  return `${getOccurrenceId(ring)}#${ring.snoozesUsed}`;
}

/** An undelivered ring starts now. One that is RING_TIMEOUT_MS late keeps dueMs, so it has expired. */
export function getOverdueStartMs(dueMs: number, nowMs: number): number {
  return nowMs - dueMs < RING_TIMEOUT_MS ? nowMs : dueMs;
}

export function getExpiryMs(session: RingSession): number {
  return Date.parse(session.lastInteractionAt) + RING_TIMEOUT_MS;
}

type RingFields = Omit<Ring, "startedAtMs"> & RingContent;

/** Returns only the fields that identify a ring and say how it sounds. */
export function getRingFields(source: RingFields): RingFields {
  const { alarmId, occurrenceKey, snoozesUsed, label, toneId, vibrate } =
    source;
  return { alarmId, occurrenceKey, snoozesUsed, label, toneId, vibrate };
}

export function getActiveRing(session: RingSession): ActiveRing {
  return {
    ...getRingFields(session),
    startedAtMs: Date.parse(session.ringStartedAt),
    expiresAtMs: getExpiryMs(session),
  };
}
