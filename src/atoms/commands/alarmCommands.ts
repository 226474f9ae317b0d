import { applyScheduling } from "../../core/scheduling/alarmChanges";
import { toTimestamp, type ZonedTime } from "../../core/time/localTime";
import type { Alarm } from "../../models/Alarm";
import { isActive } from "../../models/RingSession";
import { storedDataAtom } from "../dataAtoms";
import { zonedTimeAtom } from "../timeAtoms";
import { type CommandContext, tryOperation } from "./context";
import { commitChange, flushState } from "./flush";
import { synchronizeState } from "./synchronize";

/** "blocked" means that the alarm is ringing or snoozed, and needs its walk first. */
export type AlarmChangeResult = "saved" | "failed" | "blocked";

/** Receives undefined for a new alarm; returns undefined to delete. */
export type AlarmUpdate = (
  previous: Alarm | undefined,
  time: ZonedTime,
) => Alarm | undefined;

/** Creates, updates or deletes one alarm, together with its triggers. */
export async function changeAlarm(
  context: CommandContext,
  alarmId: string,
  update: AlarmUpdate,
): Promise<AlarmChangeResult> {
  const {
    services: { scheduler },
    state,
  } = context;

  // An occurrence that is already due gets its session first, so that no change can remove it.
  await synchronizeState(context);
  const { alarms, sessions, settings } = state.get(storedDataAtom);
  if (
    sessions.some((session) => session.alarmId === alarmId && isActive(session))
  ) {
    return "blocked";
  }

  const time = state.get(zonedTimeAtom);
  const now = toTimestamp(time.nowMs);
  const previous = alarms.find(({ id }) => id === alarmId);
  const updated = update(previous, time);
  const isGranted = settings.notificationStatus === "granted";
  const next =
    updated &&
    applyScheduling(
      { ...updated, updatedAt: now, dueAfter: now },
      isGranted,
      time.nowMs,
    );

  const isSaved = await commitChange(
    context,
    { alarms: replaceAlarm(alarms, previous, next) },
    async () => {
      if (next && next.scheduledIds.length > 0) {
        await scheduler.schedule(next);
      }
    },
  );
  if (!isSaved) {
    return "failed";
  }

  const obsoleteIds =
    previous?.scheduledIds.filter((id) => !next?.scheduledIds.includes(id)) ??
    [];
  if (obsoleteIds.length > 0) {
    const isCancelled = await tryOperation(context, "cancel", () =>
      scheduler.cancel(obsoleteIds),
    );
    context.areTriggersStale ||= !isCancelled;
  }
  await flushState(context);
  return "saved";
}

function replaceAlarm(
  alarms: Alarm[],
  previous: Alarm | undefined,
  next: Alarm | undefined,
): Alarm[] {
  if (previous) {
    return alarms.flatMap((alarm) =>
      alarm === previous ? (next ?? []) : alarm,
    );
  }
  return next ? [...alarms, next] : alarms;
}
