import { useMemo, useState } from "react";

import type { AlarmChangeResult } from "../../../atoms/commands/alarmCommands";
import {
  alarmListAtom,
  type AtomStore,
  notificationStatusAtom,
  permissionsAtom,
} from "../../../atoms/dataAtoms";
import { snoozedSessionsAtom } from "../../../atoms/sessionAtoms";
import { zonedTimeAtom } from "../../../atoms/timeAtoms";
import { formatRingsIn } from "../../../core/i18n/format";
import { i18n } from "../../../core/i18n/i18n";
import { getNextOccurrence } from "../../../core/time/occurrence";
import { useAppNavigation } from "../../../hooks/useAppNavigation";
import { useRuntime } from "../../../hooks/useRuntime";
import type { Alarm, AlarmDraft } from "../../../models/Alarm";
import { showSaveFailedToast, showToast } from "../../../ui/Toast";

export type AlarmPrompt =
  { type: "delete"; alarm: Alarm } | { type: "walkNow" };

/** Each promise resolves to whether the change was saved. */
export interface AlarmActions {
  openEditor(alarmId?: string): void;
  saveAlarm(alarmId: string, draft: AlarmDraft): Promise<boolean>;
  toggleAlarm(alarmId: string, isEnabled: boolean): Promise<boolean>;
  setSkipped(alarmId: string, isSkipped: boolean): Promise<boolean>;
  requestDelete(alarm: Alarm): void;
  deleteAlarm(alarmId: string): Promise<boolean>;
  closePrompt(): void;
}

/** Connects the alarm commands to their toasts and dialogs. `actions` is stable between renders. */
export function useAlarmActions(): {
  actions: AlarmActions;
  prompt: AlarmPrompt | null;
} {
  const { commands, state } = useRuntime();
  const navigation = useAppNavigation();
  const [prompt, setPrompt] = useState<AlarmPrompt | null>(null);

  const actions = useMemo((): AlarmActions => {
    function runUnlessSnoozed(
      alarmId: string | undefined,
      action: () => void,
    ): void {
      if (
        state
          .get(snoozedSessionsAtom)
          .some((session) => session.alarmId === alarmId)
      ) {
        setPrompt({ type: "walkNow" });
      } else {
        action();
      }
    }

    function reportResult(
      result: AlarmChangeResult,
      enabledAlarmId?: string,
    ): boolean {
      if (result === "failed") {
        showSaveFailedToast();
      } else if (result === "blocked") {
        setPrompt({ type: "walkNow" });
      } else if (enabledAlarmId) {
        showScheduleToast(state, enabledAlarmId);
      }
      return result === "saved";
    }

    return {
      openEditor: (alarmId) =>
        runUnlessSnoozed(alarmId, () =>
          navigation.navigate("Editor", { alarmId }),
        ),
      saveAlarm: async (alarmId, draft) =>
        reportResult(await commands.saveAlarm(alarmId, draft), alarmId),
      toggleAlarm: async (alarmId, isEnabled) =>
        reportResult(
          await commands.toggleAlarm(alarmId, isEnabled),
          isEnabled ? alarmId : undefined,
        ),
      setSkipped: async (alarmId, isSkipped) =>
        reportResult(await commands.setAlarmSkipped(alarmId, isSkipped)),
      requestDelete: (alarm) =>
        runUnlessSnoozed(alarm.id, () => setPrompt({ type: "delete", alarm })),
      deleteAlarm: async (alarmId) =>
        reportResult(await commands.deleteAlarm(alarmId)),
      closePrompt: () => setPrompt(null),
    };
  }, [commands, navigation, state]);

  return { actions, prompt };
}

function showScheduleToast(state: AtomStore, alarmId: string): void {
  if (state.get(notificationStatusAtom) !== "granted") {
    const needsExactAlarms =
      state.get(permissionsAtom).exactAlarms === "denied";
    showToast(
      "alert-outline",
      i18n.t(
        needsExactAlarms
          ? "alarm.savedWithoutExactAlarms"
          : "alarm.savedWithoutNotifications",
      ),
    );
    return;
  }
  const time = state.get(zonedTimeAtom);
  const alarm = state.get(alarmListAtom).find(({ id }) => id === alarmId);
  const occurrence = alarm && getNextOccurrence(alarm, time);
  if (occurrence) {
    showToast("alarm-check", formatRingsIn(occurrence.atMs, time.nowMs));
  }
}
