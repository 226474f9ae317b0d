import { type ActiveRing, getRingId } from "../../scheduling/ring";
import { getAlarmTriggers, getSnoozeTrigger } from "../../scheduling/triggers";
import { createSerialQueue } from "../../serialQueue";
import type { ZonedTime } from "../../time/localTime";
import type { Spec } from "../native/NativeAlarmKitIOS";
import type { AlarmScheduler, Services, Unsubscribe } from "../services";
import type { AlertText } from "./alertContent";
import { CHAIN_INTERVAL_MS, getFallbackStartMs } from "./fallbackTimes";
import {
  createNotificationCenter,
  type NotificationLibrary,
} from "./notificationCenter";
import { createPlan } from "./plan";
import { delayNotifications } from "./planNotifications";
import {
  advanceState,
  type ScheduleState,
  upsertRings,
  upsertTriggers,
} from "./scheduleState";
import { createSystemAlarms } from "./systemAlarms";

interface SchedulerDependencies extends Pick<
  Services,
  "clock" | "lifecycle" | "logError"
> {
  notificationLibrary: NotificationLibrary;
  alarmKit: Spec;
  openSettings(): Promise<void>;
  text: AlertText;
}

export function createIosScheduler({
  notificationLibrary,
  alarmKit,
  openSettings,
  text,
  clock,
  lifecycle,
  logError,
}: SchedulerDependencies): AlarmScheduler {
  const notificationCenter = createNotificationCenter(
    notificationLibrary,
    alarmKit,
    text,
    clock,
  );
  const systemAlarms = createSystemAlarms(alarmKit, text, logError);
  const enqueue = createSerialQueue();
  const fireHandlers = new Set<() => void>();
  const state: ScheduleState = { triggers: new Map(), rings: new Map() };
  let isRestored = false;
  let coverageEndMs: number | null = null;
  let lastPlanMs = -Infinity;
  let lastExtensionKey = "";
  let stopFireTimer: Unsubscribe | undefined;

  async function hasNotificationPermission(): Promise<boolean> {
    return (await notificationCenter.getStatus()).notifications === "granted";
  }

  /** Brings the state up to the current time, applies the change, and returns that time. */
  async function updateState(change?: () => void): Promise<ZonedTime> {
    if (!isRestored) {
      // Reversed, so that each trigger keeps the dueAfterMs of its earliest notification.
      upsertTriggers(
        state,
        (await notificationCenter.readTriggers()).reverse(),
      );
      isRestored = true;
    }
    const canRing = await hasNotificationPermission();
    const time = { nowMs: clock.getNowMs(), timeZone: clock.getTimeZone() };
    advanceState(state, time);
    if (change) {
      change();
      advanceState(state, time);
    }
    if (!canRing) {
      state.triggers.clear();
      state.rings.clear();
    }
    return time;
  }

  /** A timer can end before the wall clock reaches atMs; it then starts again. */
  function startFireTimer(atMs: number): void {
    stopFireTimer = clock.startTimer(atMs - clock.getNowMs(), () =>
      clock.getNowMs() < atMs
        ? startFireTimer(atMs)
        : fireHandlers.forEach((handler) => handler()),
    );
  }

  async function applyPlan(
    time: ZonedTime,
    shouldStopAlerts: boolean,
  ): Promise<void> {
    const rings = [...state.rings.values()];
    const plan = createPlan([...state.triggers.values()], rings, time);
    coverageEndMs = plan.coverageEndMs;
    stopFireTimer?.();
    if (plan.nextRingMs !== null) {
      startFireTimer(plan.nextRingMs);
    }
    if (shouldStopAlerts || rings.length === 0) {
      await systemAlarms.stopAlerts();
      await notificationCenter.removeDeliveredNotifications();
    }
    const hasSystemAlarms = await systemAlarms.reconcileAlarms(
      plan.systemAlarms,
    );
    await notificationCenter.reconcileNotifications(
      hasSystemAlarms
        ? delayNotifications(plan.notifications)
        : plan.notifications,
    );
    lastPlanMs = time.nowMs;
  }

  function applyChange(change: () => void): Promise<void> {
    return enqueue(async () => applyPlan(await updateState(change), false));
  }

  /** Runs after every step, so it calls native code only when the fallback alerts change. */
  async function extendRings(rings: ActiveRing[]): Promise<void> {
    const isForeground = lifecycle.isForeground();
    const ringIds = rings.map(getRingId);
    const extensionKey = JSON.stringify([
      ringIds,
      getFallbackStartMs(rings),
      isForeground,
    ]);
    const hasChanged =
      extensionKey !== lastExtensionKey ||
      ringIds.some((id) => !state.rings.has(id));
    const isPlanStale =
      Math.abs(clock.getNowMs() - lastPlanMs) >= CHAIN_INTERVAL_MS;
    upsertRings(state, rings);
    if (hasChanged || isPlanStale) {
      // An app in the background cannot start its tone, so there the system alert continues.
      await applyPlan(await updateState(), hasChanged && isForeground);
      lastExtensionKey = extensionKey;
    }
  }

  return {
    async requestPermission() {
      await notificationCenter.requestPermission();
      if (await hasNotificationPermission()) {
        await systemAlarms.requestPermission();
      }
    },
    async getStatus() {
      const permissions = await notificationCenter.getStatus();
      const status = await systemAlarms.getStatus();
      return status ? { ...permissions, systemAlarms: status } : permissions;
    },
    openSystemSettings: () => openSettings(),

    schedule: (alarm) =>
      applyChange(() => upsertTriggers(state, getAlarmTriggers(alarm))),
    scheduleSnooze: (session) =>
      applyChange(() => upsertTriggers(state, [getSnoozeTrigger(session)])),
    cancel: (triggerIds) =>
      applyChange(() => triggerIds.forEach((id) => state.triggers.delete(id))),
    replaceTriggers: (triggers) =>
      applyChange(() => {
        state.triggers.clear();
        upsertTriggers(state, triggers);
      }),
    getCoverageEndMs: () => coverageEndMs,

    onFire(handler) {
      fireHandlers.add(handler);
      return () => fireHandlers.delete(handler);
    },
    getRings: () =>
      enqueue(async () => {
        await updateState();
        // A system alarm can alert minutes late, after its ring has ended.
        if (state.rings.size === 0 && lifecycle.isForeground()) {
          await systemAlarms.stopAlerts();
        }
        return [...state.rings.values()];
      }),
    async extendRings(rings) {
      if (rings.length > 0) {
        await enqueue(() => extendRings(rings));
      }
    },
    finishRings: (ringIds) =>
      applyChange(() => ringIds.forEach((id) => state.rings.delete(id))),
    // iOS never shows an app over the lock screen.
    setLockScreenHold() {},
  };
}
