import {
  type Alarm,
  type AlarmDraft,
  parseAlarmDraft,
} from "../../models/Alarm";
import { isActive } from "../../models/RingSession";
import type { StoredData } from "../../models/StoredData";
import { mapChanged } from "../mapChanged";
import { toLocalDate, toTimestamp, type ZonedTime } from "../time/localTime";
import {
  getNextOccurrence,
  getOnceDate,
  getTimeOfDayMs,
  isOneTime,
} from "../time/occurrence";
import { getAlarmTriggerIds } from "./triggers";

/** Returns the enabled alarm that saving `input` produces. A skip survives only if the schedule is unchanged. */
export function applyDraft(
  alarmId: string,
  previous: Alarm | undefined,
  input: AlarmDraft,
  time: ZonedTime,
): Alarm {
  const draft = parseAlarmDraft(input);
  const now = toTimestamp(time.nowMs);
  const isSameSchedule =
    previous &&
    getTimeOfDayMs(previous) === getTimeOfDayMs(draft) &&
    previous.repeatDays.join() === draft.repeatDays.join();
  const alarm: Alarm = {
    id: alarmId,
    ...draft,
    enabled: true,
    scheduledIds: [],
    createdAt: previous?.createdAt ?? now,
    updatedAt: now,
    onceDate: null,
    skippedDate: isSameSchedule ? previous.skippedDate : null,
    lastOccurrenceKey: previous?.lastOccurrenceKey ?? null,
    dueAfter: null,
  };
  return { ...alarm, onceDate: getOnceDate(alarm, time) };
}

export function applyEnabled(
  alarm: Alarm,
  enabled: boolean,
  time: ZonedTime,
): Alarm {
  return {
    ...alarm,
    enabled,
    skippedDate: null,
    onceDate: enabled ? getOnceDate(alarm, time) : null,
  };
}

/** Skips the next occurrence of a repeating alarm, or undoes the skip. */
export function applySkip(
  alarm: Alarm,
  isSkipped: boolean,
  time: ZonedTime,
): Alarm {
  const unskipped = { ...alarm, skippedDate: null };
  const occurrence =
    isSkipped && !isOneTime(alarm) && getNextOccurrence(unskipped, time);
  return occurrence
    ? { ...alarm, skippedDate: toLocalDate(occurrence.localMs) }
    : unskipped;
}

/** Returns the local time of the skipped occurrence while it is still ahead, otherwise null. */
export function getPendingSkipLocalMs(
  alarm: Alarm,
  localNowMs: number,
): number | null {
  if (alarm.skippedDate === null) {
    return null;
  }
  const skippedLocalMs = Date.parse(alarm.skippedDate) + getTimeOfDayMs(alarm);
  return skippedLocalMs > localNowMs ? skippedLocalMs : null;
}

/** Derives dueAfter and scheduledIds. dueAfter never exceeds nowMs, so setting the clock back silences nothing. */
export function applyScheduling(
  alarm: Alarm,
  isGranted: boolean,
  nowMs: number,
): Alarm {
  let dueAfter: string | null = null;
  if (alarm.enabled && isGranted) {
    const isCurrent =
      alarm.dueAfter !== null && Date.parse(alarm.dueAfter) <= nowMs;
    dueAfter = isCurrent ? alarm.dueAfter : toTimestamp(nowMs);
  }
  const updated = dueAfter === alarm.dueAfter ? alarm : { ...alarm, dueAfter };
  const scheduledIds = getAlarmTriggerIds(updated);
  return scheduledIds.join() === alarm.scheduledIds.join()
    ? updated
    : { ...updated, scheduledIds };
}

/** Disables each one-time alarm that is over and applies the permission status. Call it after consumeRings. */
export function updateSchedules(data: StoredData, time: ZonedTime): StoredData {
  const activeAlarmIds = new Set(
    data.sessions.filter(isActive).map(({ alarmId }) => alarmId),
  );
  const isGranted = data.settings.notificationStatus === "granted";

  const hasFiredSinceSave = ({ id, updatedAt }: Alarm): boolean =>
    data.sessions.some(
      ({ alarmId, firedAt }) =>
        alarmId === id && Date.parse(firedAt) > Date.parse(updatedAt),
    );

  function updateOneTimeAlarm(alarm: Alarm): Alarm {
    // onceDate is optional in a stored record.
    if (alarm.onceDate === null && !hasFiredSinceSave(alarm)) {
      return { ...alarm, onceDate: getOnceDate(alarm, time) };
    }
    const isOver =
      !activeAlarmIds.has(alarm.id) && !getNextOccurrence(alarm, time);
    return isOver ? { ...alarm, enabled: false } : alarm;
  }

  const alarms = mapChanged(data.alarms, (alarm) =>
    applyScheduling(
      alarm.enabled && isOneTime(alarm) ? updateOneTimeAlarm(alarm) : alarm,
      isGranted,
      time.nowMs,
    ),
  );
  return { ...data, alarms };
}
