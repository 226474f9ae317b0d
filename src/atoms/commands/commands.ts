import * as v from "valibot";

import type { Services } from "../../core/platform/services";
import {
  applyDraft,
  applyEnabled,
  applySkip,
} from "../../core/scheduling/alarmChanges";
import { createSerialQueue } from "../../core/serialQueue";
import { createRepository } from "../../core/storage/repository";
import type { AlarmDraft } from "../../models/Alarm";
import type { PermissionKind } from "../../models/Permission";
import { type Settings, SettingsSchema } from "../../models/Settings";
import {
  type AtomStore,
  hasRecoveryNoticeAtom,
  permissionsAtom,
  userSettingsAtom,
} from "../dataAtoms";
import { holdStartMsAtom } from "../ringing/ringingAtoms";
import { testSessionAtom } from "../sessionAtoms";
import {
  type AlarmChangeResult,
  type AlarmUpdate,
  changeAlarm,
} from "./alarmCommands";
import { type CommandContext, tryOperation } from "./context";
import { commitChange } from "./flush";
import {
  dismissMissedNotice,
  type ProgressEvent,
  recordProgress,
  resumeSnoozedSessions,
  snoozeSessions,
  startTestRing,
} from "./sessionCommands";
import { synchronizeState } from "./synchronize";

/** A command rejects only for an invalid argument. A boolean result says whether the change was saved. */
export interface Commands {
  synchronizeState(): Promise<void>;
  /** Synchronizes, and replaces the triggers even if the state is unchanged. */
  rebuildTriggers(): Promise<void>;
  saveAlarm(alarmId: string, draft: AlarmDraft): Promise<AlarmChangeResult>;
  toggleAlarm(alarmId: string, isEnabled: boolean): Promise<AlarmChangeResult>;
  setAlarmSkipped(
    alarmId: string,
    isSkipped: boolean,
  ): Promise<AlarmChangeResult>;
  deleteAlarm(alarmId: string): Promise<AlarmChangeResult>;
  recordProgress(event: ProgressEvent): Promise<void>;
  setHoldPressed(isPressed: boolean): void;
  snoozeSessions(): ReturnType<typeof snoozeSessions>;
  resumeSnoozedSessions(): Promise<void>;
  startTestRing(draft: AlarmDraft): Promise<void>;
  endTestRing(): Promise<void>;
  updateSettings(
    change: Partial<Omit<Settings, "notificationStatus">>,
  ): Promise<boolean>;
  /** Shows the system prompt if the permission is undetermined, otherwise its settings page. */
  changePermission(kind: PermissionKind): Promise<void>;
  dismissMissedNotice(): Promise<boolean>;
  dismissRecoveryNotice(): void;
}

export function createCommands(services: Services, state: AtomStore): Commands {
  const { scheduler, clock } = services;
  const context: CommandContext = {
    services,
    state,
    repository: createRepository(services.store, clock),
    openRingIds: new Set(),
    areTriggersStale: true,
    hasUnreadableRecords: true,
  };
  const enqueue = createSerialQueue();
  const enqueueSynchronization = (): Promise<void> =>
    enqueue(() => synchronizeState(context));
  const enqueueAlarmChange = (
    alarmId: string,
    update: AlarmUpdate,
  ): Promise<AlarmChangeResult> =>
    enqueue(() => changeAlarm(context, alarmId, update));

  // A prompt can stay open indefinitely, so it runs outside the queue, where it cannot delay a ring.
  const requestPermission = (): Promise<boolean> =>
    tryOperation(context, "requestPermission", () =>
      scheduler.requestPermission(),
    );

  async function enableAlarm(
    alarmId: string,
    update: AlarmUpdate,
  ): Promise<AlarmChangeResult> {
    if (Object.values(state.get(permissionsAtom)).includes("undetermined")) {
      await requestPermission();
    }
    return enqueueAlarmChange(alarmId, update);
  }

  return {
    synchronizeState: enqueueSynchronization,
    rebuildTriggers: () =>
      enqueue(() => {
        context.areTriggersStale = true;
        return synchronizeState(context);
      }),

    saveAlarm: (alarmId, draft) =>
      enableAlarm(alarmId, (alarm, time) =>
        applyDraft(alarmId, alarm, draft, time),
      ),
    toggleAlarm(alarmId, isEnabled) {
      const update: AlarmUpdate = (alarm, time) =>
        alarm && applyEnabled(alarm, isEnabled, time);
      return isEnabled
        ? enableAlarm(alarmId, update)
        : enqueueAlarmChange(alarmId, update);
    },
    setAlarmSkipped: (alarmId, isSkipped) =>
      enqueueAlarmChange(
        alarmId,
        (alarm, time) => alarm && applySkip(alarm, isSkipped, time),
      ),
    deleteAlarm: (alarmId) => enqueueAlarmChange(alarmId, () => undefined),

    recordProgress: (event) => enqueue(() => recordProgress(context, event)),
    setHoldPressed: (isPressed) =>
      state.set(holdStartMsAtom, isPressed ? clock.getMonotonicMs() : null),
    snoozeSessions: () => enqueue(() => snoozeSessions(context)),
    resumeSnoozedSessions: () => enqueue(() => resumeSnoozedSessions(context)),
    startTestRing: (draft) => enqueue(() => startTestRing(context, draft)),
    endTestRing: () => enqueue(() => state.set(testSessionAtom, null)),

    updateSettings: (change) =>
      enqueue(() => {
        const settings = v.parse(SettingsSchema, {
          ...state.get(userSettingsAtom),
          ...change,
        });
        return commitChange(context, { settings });
      }),
    async changePermission(kind) {
      if (state.get(permissionsAtom)[kind] === "undetermined") {
        await requestPermission();
        await enqueueSynchronization();
      } else {
        await tryOperation(context, "openSystemSettings", () =>
          scheduler.openSystemSettings(kind),
        );
      }
    },
    dismissMissedNotice: () => enqueue(() => dismissMissedNotice(context)),
    dismissRecoveryNotice: () => state.set(hasRecoveryNoticeAtom, false),
  };
}
