import type { ActiveRing } from "../../scheduling/ring";
import type { Trigger } from "../../scheduling/triggers";
import type { ZonedTime } from "../../time/localTime";
import {
  MAX_UPCOMING_RING_COUNT,
  type PlannedNotification,
  planNotifications,
} from "./planNotifications";
import { type PlannedSystemAlarm, planSystemAlarms } from "./planSystemAlarms";
import { getUpcomingRings } from "./upcomingRings";

// Must exceed MAX_UPCOMING_RING_COUNT, so that the first ring without a notification is known.
const SYSTEM_ALARM_RING_COUNT = 30;

interface Plan {
  notifications: PlannedNotification[];
  systemAlarms: PlannedSystemAlarm[];
  nextRingMs: number | null;
  /** The start of the first ring that the notification limit leaves out. */
  coverageEndMs: number | null;
}

/** Returns what iOS must have scheduled so that each ring alerts while the app is closed. */
export function createPlan(
  triggers: Trigger[],
  activeRings: ActiveRing[],
  time: ZonedTime,
): Plan {
  const rings = getUpcomingRings(triggers, time, SYSTEM_ALARM_RING_COUNT);
  const notificationRings = rings.slice(0, MAX_UPCOMING_RING_COUNT);
  return {
    notifications: planNotifications(
      notificationRings,
      activeRings,
      time.nowMs,
    ),
    systemAlarms: planSystemAlarms(rings, activeRings, time),
    nextRingMs: rings.at(0)?.startedAtMs ?? null,
    coverageEndMs: rings.at(MAX_UPCOMING_RING_COUNT)?.startedAtMs ?? null,
  };
}
