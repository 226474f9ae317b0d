import { millisecondsInMinute } from "date-fns/constants";

import { WEEKDAYS } from "../../../models/Alarm";
import { type ActiveRing, RING_TIMEOUT_MS } from "../../scheduling/ring";
import { getNextRing } from "../../scheduling/triggerRings";
import type { Trigger } from "../../scheduling/triggers";
import { floorTo, toLocalMs, type ZonedTime } from "../../time/localTime";
import { getNextOccurrence, type TimeOfDay } from "../../time/occurrence";
import { getFallbackTimesMs, getLatestExpiryMs } from "./fallbackTimes";
import { isNearOffsetChange } from "./offsetChange";
import type { UpcomingRing } from "./upcomingRings";

const FOLLOW_UP_DELAYS_MINUTES = [2, 5, 10];
const FALLBACK_INTERVAL_MS = 2 * millisecondsInMinute;
const FALLBACK_COUNT = 3;

interface AlarmContent {
  label: string;
  toneId: string;
}

/** A local time, which follows the phone's time zone. Without weekdays it alerts once. */
interface RelativeSchedule extends TimeOfDay {
  weekdays: number[];
  /** The time from the alert to the expiry of its ring. */
  timeoutMs: number;
}

export interface PlannedSystemAlarm extends AlarmContent {
  /** Decoded as AlarmRequest.Schedule in Swift. */
  schedule:
    | { fixed: { atMs: number; expiresAtMs: number } }
    | { relative: RelativeSchedule };
}

/** One instant at which the system must alert. */
interface Alert {
  atMs: number;
  expiresAtMs: number;
  content: AlarmContent;
  /** Null if only a fixed date can produce the alert. */
  relative: RelativeSchedule | null;
}

const isWeeklyAlert = ({ relative }: Alert): boolean =>
  relative !== null && relative.weekdays.length > 0;

/** Returns the schedule that alerts delayMs after each ring of the trigger, or null if there is none. */
function findRelativeSchedule(
  trigger: Trigger,
  delayMs: number,
  time: ZonedTime,
): RelativeSchedule | null {
  const { nowMs, timeZone } = time;
  const nextRing = getNextRing(trigger, time);
  if (trigger.kind === "snooze" || !nextRing) {
    return null;
  }
  const atMs = nextRing.startedAtMs + delayMs;
  // nowMs counts too: in a repeated hour, a time that has just rung could match again.
  if (
    isNearOffsetChange(atMs, timeZone) ||
    isNearOffsetChange(nowMs, timeZone)
  ) {
    return null;
  }
  const localDate = new Date(toLocalMs(atMs, timeZone));
  const hour = localDate.getUTCHours();
  const minute = localDate.getUTCMinutes();
  const weekdays = trigger.kind === "weekly" ? [localDate.getUTCDay()] : [];
  const firstMatch = getNextOccurrence(
    {
      hour,
      minute,
      repeatDays: trigger.kind === "weekly" ? weekdays : [...WEEKDAYS],
      onceDate: null,
      skippedDate: null,
      lastOccurrenceKey: null,
    },
    time,
  );
  // A relative schedule cannot exclude a date, so it must not match before atMs.
  return firstMatch?.atMs === atMs
    ? { hour, minute, weekdays, timeoutMs: RING_TIMEOUT_MS - delayMs }
    : null;
}

function createAlert(
  { trigger, startedAtMs }: UpcomingRing,
  delayMinutes: number,
  time: ZonedTime,
): Alert {
  const delayMs = delayMinutes * millisecondsInMinute;
  return {
    atMs: startedAtMs + delayMs,
    expiresAtMs: startedAtMs + RING_TIMEOUT_MS,
    content: trigger,
    relative: findRelativeSchedule(trigger, delayMs, time),
  };
}

function createFollowUps(ring: UpcomingRing, time: ZonedTime): Alert[] {
  return FOLLOW_UP_DELAYS_MINUTES.map((delayMinutes) =>
    createAlert(ring, delayMinutes, time),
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
    relative: null,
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

/** Weekly alerts that differ only in their weekday form one group; any other alert forms its own. */
function groupAlerts(alerts: Alert[]): Alert[][] {
  const groups = new Map<string, Alert[]>();
  for (const alert of alerts) {
    const { atMs, content, relative } = alert;
    const key = JSON.stringify(
      isWeeklyAlert(alert)
        ? [{ ...relative, weekdays: [] }, content.toneId, content.label]
        : atMs,
    );
    groups.set(key, [...(groups.get(key) ?? []), alert]);
  }
  return [...groups.values()];
}

function createSystemAlarm(group: Alert[]): PlannedSystemAlarm {
  const { atMs, expiresAtMs, content, relative } = group[0];
  const { label, toneId } = content;
  if (!relative) {
    return { label, toneId, schedule: { fixed: { atMs, expiresAtMs } } };
  }
  const weekdays = WEEKDAYS.filter((weekday) =>
    group.some((alert) => alert.relative?.weekdays.includes(weekday)),
  );
  return { label, toneId, schedule: { relative: { ...relative, weekdays } } };
}

/** Returns the AlarmKit alarms, ordered by their first alert. */
export function planSystemAlarms(
  upcomingRings: UpcomingRing[],
  activeRings: ActiveRing[],
  time: ZonedTime,
): PlannedSystemAlarm[] {
  const firstAlerts = upcomingRings.map((ring) => createAlert(ring, 0, time));
  const alerts = keepFirstPerMinute([
    // A weekly alert has priority, because its alarm cannot omit one week.
    ...firstAlerts.filter(isWeeklyAlert),
    ...firstAlerts,
    ...createFallbackAlerts(activeRings, time.nowMs),
    ...upcomingRings.slice(0, 1).flatMap((ring) => createFollowUps(ring, time)),
  ]);
  alerts.sort((a, b) => a.atMs - b.atMs);
  return groupAlerts(alerts).map(createSystemAlarm);
}
