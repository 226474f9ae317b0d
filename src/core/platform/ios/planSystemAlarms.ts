import { millisecondsInMinute } from "date-fns/constants";

import { WEEKDAYS } from "../../../models/Alarm";
import { type ActiveRing, RING_TIMEOUT_MS } from "../../scheduling/ring";
import { getNextRing } from "../../scheduling/triggerRings";
import type { AlarmTrigger } from "../../scheduling/triggers";
import { floorTo, type ZonedTime } from "../../time/localTime";
import { getNextOccurrence, type TimeOfDay } from "../../time/occurrence";
import { getFallbackTimesMs, getLatestExpiryMs } from "./fallbackTimes";
import type { UpcomingRing } from "./upcomingRings";

const FOLLOW_UP_DELAYS_MINUTES = [2, 5, 10];
const FALLBACK_INTERVAL_MS = 2 * millisecondsInMinute;
const FALLBACK_COUNT = 3;

interface AlarmContent {
  label: string;
  toneId: string;
}

export interface PlannedSystemAlarm extends AlarmContent {
  /** Decoded as AlarmRequest.Schedule in Swift. A relative schedule without weekdays alerts once. */
  schedule:
    | { fixed: { atMs: number; expiresAtMs: number } }
    | { relative: TimeOfDay & { weekdays: number[]; timeoutMs: number } };
}

/** One instant at which the system must alert. */
interface Alert {
  atMs: number;
  expiresAtMs: number;
  content: AlarmContent;
  /** Set if a relative schedule, which follows the phone's time zone, can produce the alert. */
  relativeTrigger?: AlarmTrigger;
}

/** A relative schedule cannot exclude a date, so its first match must be the trigger's next ring. */
function canBeRelative(trigger: AlarmTrigger, time: ZonedTime): boolean {
  const firstMatch = getNextOccurrence(
    {
      hour: trigger.hour,
      minute: trigger.minute,
      repeatDays: trigger.kind === "weekly" ? [trigger.weekday] : [...WEEKDAYS],
      onceDate: null,
      skippedDate: null,
      lastOccurrenceKey: null,
    },
    time,
  );
  return firstMatch?.key === getNextRing(trigger, time)?.occurrenceKey;
}

function createAlert(ring: UpcomingRing, delayMinutes: number): Alert {
  return {
    atMs: ring.startedAtMs + delayMinutes * millisecondsInMinute,
    expiresAtMs: ring.startedAtMs + RING_TIMEOUT_MS,
    content: ring.trigger,
  };
}

function createFirstAlert(ring: UpcomingRing, time: ZonedTime): Alert {
  const { trigger } = ring;
  const alert = createAlert(ring, 0);
  return trigger.kind !== "snooze" && canBeRelative(trigger, time)
    ? { ...alert, relativeTrigger: trigger }
    : alert;
}

function createFollowUps(ring: UpcomingRing): Alert[] {
  return FOLLOW_UP_DELAYS_MINUTES.map((delayMinutes) =>
    createAlert(ring, delayMinutes),
  );
}

function createFallbackAlerts(rings: ActiveRing[], nowMs: number): Alert[] {
  return getFallbackTimesMs(
    rings,
    nowMs,
    FALLBACK_INTERVAL_MS,
    FALLBACK_COUNT,
  ).map((atMs) => ({
    atMs,
    expiresAtMs: getLatestExpiryMs(rings),
    content: rings[0],
  }));
}

/** Two system alarms in the same minute can both stay silent. */
function keepFirstPerMinute(alerts: Alert[]): Alert[] {
  const minutesMs = alerts.map(({ atMs }) =>
    floorTo(atMs, millisecondsInMinute),
  );
  return alerts.filter(
    (_, index) => minutesMs.indexOf(minutesMs[index]) === index,
  );
}

/** Weekly alerts with the same time of day, tone and label form one group; any other alert forms its own. */
function groupAlerts(alerts: Alert[]): Alert[][] {
  const groups = new Map<string, Alert[]>();
  for (const alert of alerts) {
    const trigger = alert.relativeTrigger;
    const key =
      trigger?.kind === "weekly"
        ? `${trigger.hour}:${trigger.minute}/${trigger.toneId}/${trigger.label}`
        : `${alert.atMs}`;
    groups.set(key, [...(groups.get(key) ?? []), alert]);
  }
  return [...groups.values()];
}

function createSystemAlarm(group: Alert[]): PlannedSystemAlarm {
  const { atMs, expiresAtMs, content, relativeTrigger } = group[0];
  const { label, toneId } = content;
  if (!relativeTrigger) {
    return { label, toneId, schedule: { fixed: { atMs, expiresAtMs } } };
  }
  const { hour, minute } = relativeTrigger;
  const weekdays = WEEKDAYS.filter((weekday) =>
    group.some(
      ({ relativeTrigger: trigger }) =>
        trigger?.kind === "weekly" && trigger.weekday === weekday,
    ),
  );
  const relative = { hour, minute, weekdays, timeoutMs: RING_TIMEOUT_MS };
  return { label, toneId, schedule: { relative } };
}

/** Returns the AlarmKit alarms, ordered by their first alert. */
export function planSystemAlarms(
  upcomingRings: UpcomingRing[],
  activeRings: ActiveRing[],
  time: ZonedTime,
): PlannedSystemAlarm[] {
  const firstAlerts = upcomingRings.map((ring) => createFirstAlert(ring, time));
  const alerts = keepFirstPerMinute([
    // A weekly alert has priority, because its alarm cannot omit one week.
    ...firstAlerts.filter((alert) => alert.relativeTrigger?.kind === "weekly"),
    ...firstAlerts,
    ...createFallbackAlerts(activeRings, time.nowMs),
    ...upcomingRings.slice(0, 1).flatMap(createFollowUps),
  ]);
  alerts.sort((a, b) => a.atMs - b.atMs);
  return groupAlerts(alerts).map(createSystemAlarm);
}
