import type { AlarmScheduler, Clock } from "../../src/core/platform/services";
import {
  getRingId,
  type Ring,
  RING_TIMEOUT_MS,
} from "../../src/core/scheduling/ring";
import {
  advanceTrigger,
  getDueRing,
  getNextRing,
} from "../../src/core/scheduling/triggerRings";
import {
  getAlarmTriggers,
  getSnoozeTrigger,
  type Trigger,
} from "../../src/core/scheduling/triggers";
import type { ZonedTime } from "../../src/core/time/localTime";
import {
  getNotificationStatus,
  type PermissionKind,
  type Permissions,
  type PermissionStatus,
} from "../../src/models/Permission";
import { createEmitter } from "./emitter";

export interface FakeScheduler extends AlarmScheduler {
  permissions: Permissions;
  /** The user's answer to the permission prompt. */
  promptAnswer: PermissionStatus;
  promptCount: number;
  openedSettings: PermissionKind[];
  isLockScreenHeld: boolean;
  coverageEndMs: number | null;
  getTriggers(): Trigger[];
  /** Returns null when no trigger fires in the future. */
  getNextTriggerMs(): number | null;
  /** Starts a ring for each trigger that is due, as the system would, and returns those rings. */
  fireDueTriggers(): Ring[];
  /** Delivers a ring whether or not a trigger is due. */
  fireRing(ring: Ring): void;
}

export function createFakeScheduler(clock: Clock): FakeScheduler {
  const triggers = new Map<string, Trigger>();
  const rings = new Map<string, Ring>();
  const fireEmitter = createEmitter();

  const getTime = (): ZonedTime => ({
    nowMs: clock.getNowMs(),
    timeZone: clock.getTimeZone(),
  });

  function upsertTriggers(newTriggers: Trigger[]): void {
    newTriggers.forEach((trigger) => triggers.set(trigger.id, trigger));
  }

  function startRing({
    alarmId,
    occurrenceKey,
    snoozesUsed,
    startedAtMs,
  }: Ring): void {
    const ring = { alarmId, occurrenceKey, snoozesUsed, startedAtMs };
    rings.set(getRingId(ring), rings.get(getRingId(ring)) ?? ring);
  }

  function consumeTrigger(trigger: Trigger, time: ZonedTime): Ring[] {
    const ring = getDueRing(trigger, time);
    const canRing =
      ring !== null &&
      time.nowMs - ring.startedAtMs < RING_TIMEOUT_MS &&
      getNotificationStatus(scheduler.permissions) === "granted";
    const nextTrigger = advanceTrigger(trigger, ring, time.nowMs);
    if (nextTrigger) {
      upsertTriggers([nextTrigger]);
    } else {
      triggers.delete(trigger.id);
    }
    return canRing ? [{ ...ring, startedAtMs: time.nowMs }] : [];
  }

  const scheduler: FakeScheduler = {
    permissions: { notifications: "granted", fullScreen: "granted" },
    promptAnswer: "granted",
    promptCount: 0,
    openedSettings: [],
    isLockScreenHeld: false,
    coverageEndMs: null,

    async requestPermission() {
      if (scheduler.permissions.notifications === "undetermined") {
        scheduler.promptCount++;
        scheduler.permissions = {
          ...scheduler.permissions,
          notifications: scheduler.promptAnswer,
        };
      }
    },
    getStatus: async () => scheduler.permissions,
    async openSystemSettings(kind) {
      scheduler.openedSettings.push(kind);
    },
    schedule: async (alarm) => upsertTriggers(getAlarmTriggers(alarm)),
    scheduleSnooze: async (session) =>
      upsertTriggers([getSnoozeTrigger(session)]),
    cancel: async (triggerIds) =>
      triggerIds.forEach((id) => triggers.delete(id)),
    async replaceTriggers(newTriggers) {
      triggers.clear();
      upsertTriggers(newTriggers);
    },
    getCoverageEndMs: () => scheduler.coverageEndMs,
    onFire: fireEmitter.subscribe,
    getRings: async () => [...rings.values()],
    extendRings: async (activeRings) => activeRings.forEach(startRing),
    finishRings: async (ringIds) => ringIds.forEach((id) => rings.delete(id)),
    setLockScreenHold(isHeld) {
      scheduler.isLockScreenHeld = isHeld;
    },

    getTriggers: () => [...triggers.values()],
    getNextTriggerMs() {
      const timesMs = scheduler
        .getTriggers()
        .flatMap(
          (trigger) => getNextRing(trigger, getTime())?.startedAtMs ?? [],
        );
      return timesMs.length === 0 ? null : Math.min(...timesMs);
    },
    fireDueTriggers() {
      const dueRings = scheduler
        .getTriggers()
        .flatMap((trigger) => consumeTrigger(trigger, getTime()));
      dueRings.forEach(scheduler.fireRing);
      return dueRings;
    },
    fireRing(ring) {
      startRing(ring);
      fireEmitter.emit();
    },
  };
  return scheduler;
}
