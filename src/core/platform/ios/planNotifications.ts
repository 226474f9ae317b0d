import { millisecondsInDay, millisecondsInMinute } from "date-fns/constants";

import {
  type ActiveRing,
  getRingFields,
  getRingId,
  RING_TIMEOUT_MS,
} from "../../scheduling/ring";
import type { Trigger } from "../../scheduling/triggers";
import { floorTo } from "../../time/localTime";
import {
  CHAIN_INTERVAL_MS,
  getFallbackTimesMs,
  getLatestExpiryMs,
} from "./fallbackTimes";
import type { UpcomingRing } from "./upcomingRings";

/** iOS keeps 64 pending requests and drops the rest without an error. */
export const MAX_NOTIFICATION_COUNT = 60;

// The number of follow-ups for the nearest ring and for the one after it.
const LONG_CHAIN_LENGTH = 20;
const SHORT_CHAIN_LENGTH = 10;

// Reminders cover the time from the end of the long chain to the ring's expiry.
const REMINDER_INTERVAL_MS = 5 * millisecondsInMinute;
const REMINDER_COUNT =
  (RING_TIMEOUT_MS - LONG_CHAIN_LENGTH * CHAIN_INTERVAL_MS) /
  REMINDER_INTERVAL_MS;

export const MAX_UPCOMING_RING_COUNT =
  MAX_NOTIFICATION_COUNT -
  LONG_CHAIN_LENGTH -
  SHORT_CHAIN_LENGTH -
  REMINDER_COUNT;

// Exceeds the largest difference between two UTC offsets.
const ZONE_CHANGE_MARGIN_MS = 2 * millisecondsInDay;

export interface PlannedNotification {
  atMs: number;
  /** True if its ring has already started. */
  isFallback: boolean;
  /** Stored in the notification, so that a new process can restore the ring without the app's storage. */
  trigger: Trigger;
}

/** Replaces the fields that change with each ring, which would reschedule all of the alarm's notifications. */
function getUpcomingTrigger({ trigger, startedAtMs }: UpcomingRing): Trigger {
  if (trigger.kind === "snooze") {
    return trigger;
  }
  const dueAfterMs = startedAtMs - ZONE_CHANGE_MARGIN_MS;
  return { ...trigger, lastOccurrenceKey: null, dueAfterMs };
}

/** A started ring is stored as a snooze that has already ended. */
function getStartedTrigger(ring: ActiveRing): Trigger {
  return {
    kind: "snooze",
    id: getRingId(ring),
    atMs: ring.startedAtMs,
    durationMs: 0,
    ...getRingFields(ring),
  };
}

/** Overlapping rings alternate in one chain. */
function planFallbackChain(
  rings: ActiveRing[],
  nowMs: number,
): PlannedNotification[] {
  return getFallbackTimesMs(
    rings,
    nowMs,
    CHAIN_INTERVAL_MS,
    LONG_CHAIN_LENGTH,
  ).map((atMs) => {
    const ring = rings[(atMs / CHAIN_INTERVAL_MS) % rings.length];
    return { atMs, isFallback: true, trigger: getStartedTrigger(ring) };
  });
}

function planChain(
  ring: UpcomingRing,
  followUpCount: number,
): PlannedNotification[] {
  return Array.from({ length: 1 + followUpCount }, (_, index) => ({
    atMs: ring.startedAtMs + index * CHAIN_INTERVAL_MS,
    isFallback: false,
    trigger: getUpcomingTrigger(ring),
  }));
}

function planReminders(
  chain: PlannedNotification[],
  expiresAtMs: number,
): PlannedNotification[] {
  const lastNotification = chain.at(-1);
  if (!lastNotification) {
    return [];
  }
  // Rounded, so that reminders keep their times while the fallback chain moves.
  const startMs = floorTo(lastNotification.atMs, REMINDER_INTERVAL_MS);
  return Array.from({ length: REMINDER_COUNT }, (_, index) => ({
    ...lastNotification,
    atMs: startMs + (index + 1) * REMINDER_INTERVAL_MS,
  })).filter(({ atMs }) => atMs + CHAIN_INTERVAL_MS < expiresAtMs);
}

function planLongChain(ring: UpcomingRing): PlannedNotification[] {
  const chain = planChain(ring, LONG_CHAIN_LENGTH);
  return [
    ...chain,
    ...planReminders(chain, ring.startedAtMs + RING_TIMEOUT_MS),
  ];
}

/** Returns one notification per upcoming ring, the two chains and the reminders, earliest first. */
export function planNotifications(
  upcomingRings: UpcomingRing[],
  activeRings: ActiveRing[],
  nowMs: number,
): PlannedNotification[] {
  const fallbackChain = planFallbackChain(activeRings, nowMs);
  // Simultaneous rings share the chain of the first one.
  const [firstRing, secondRing] = upcomingRings.filter(
    (ring, index) => ring.startedAtMs !== upcomingRings[index - 1]?.startedAtMs,
  );
  const [longChainRing, shortChainRing] =
    fallbackChain.length > 0 ? [null, firstRing] : [firstRing, secondRing];
  return [
    ...fallbackChain,
    ...planReminders(fallbackChain, getLatestExpiryMs(activeRings)),
    ...upcomingRings.flatMap((ring) =>
      ring === longChainRing
        ? planLongChain(ring)
        : planChain(ring, ring === shortChainRing ? SHORT_CHAIN_LENGTH : 0),
    ),
  ].sort((a, b) => a.atMs - b.atMs);
}

/** Delays each upcoming ring's notifications, so that they follow its system alarm as a backup. */
export function delayNotifications(
  notifications: PlannedNotification[],
): PlannedNotification[] {
  return notifications.map((notification) =>
    notification.isFallback
      ? notification
      : { ...notification, atMs: notification.atMs + CHAIN_INTERVAL_MS },
  );
}
