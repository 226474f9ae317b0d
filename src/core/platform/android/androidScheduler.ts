import type { Permissions } from "../../../models/Permission";
import type { Ring } from "../../scheduling/ring";
import { getAlarmTriggers, getSnoozeTrigger } from "../../scheduling/triggers";
import type { Spec } from "../native/NativeAlarmClockAndroid";
import type { AlarmScheduler } from "../services";
import { toPermissions } from "./androidPermissions";

export function createAndroidScheduler(
  alarmClock: Spec,
  showNotificationPrompt: () => Promise<unknown>,
): AlarmScheduler {
  async function getStatus(): Promise<Permissions> {
    return toPermissions(await alarmClock.getCapabilities());
  }

  return {
    getStatus,
    async requestPermission() {
      const { notifications } = await getStatus();
      if (notifications === "undetermined") {
        await showNotificationPrompt();
        await alarmClock.recordNotificationDecision();
      }
    },
    openSystemSettings: (kind) => alarmClock.openSystemSettings(kind),

    schedule: (alarm) =>
      alarmClock.upsertTriggers(JSON.stringify(getAlarmTriggers(alarm))),
    scheduleSnooze: (session) =>
      alarmClock.upsertTriggers(JSON.stringify([getSnoozeTrigger(session)])),
    cancel: (triggerIds) => alarmClock.cancelTriggers(triggerIds),
    replaceTriggers: (triggers) =>
      alarmClock.replaceTriggers(JSON.stringify(triggers)),
    getCoverageEndMs: () => null,

    onFire(handler) {
      const subscription = alarmClock.onChange(() => handler());
      return () => subscription.remove();
    },
    getRings: async () => JSON.parse(await alarmClock.getRings()) as Ring[],
    extendRings: (rings) => alarmClock.extendRings(JSON.stringify(rings)),
    finishRings: (ringIds) => alarmClock.finishRings(ringIds),
    setLockScreenHold: (isHeld) => alarmClock.setLockScreenHold(isHeld),
  };
}
