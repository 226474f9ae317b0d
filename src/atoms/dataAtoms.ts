import { atom, type createStore } from "jotai/vanilla";

import {
  getNextOccurrence,
  getTimeOfDayMs,
  type Occurrence,
} from "../core/time/occurrence";
import type { Alarm } from "../models/Alarm";
import type { Permissions } from "../models/Permission";
import { EMPTY_DATA, type StoredData } from "../models/StoredData";
import { zonedTimeAtom } from "./timeAtoms";

export type AtomStore = ReturnType<typeof createStore>;

interface NextAlarm {
  alarm: Alarm;
  occurrence: Occurrence;
}

// Only commands write these atoms.
export const storedDataAtom = atom<StoredData>(EMPTY_DATA);
export const loadStatusAtom = atom<"loading" | "ready" | "error">("loading");
export const hasRecoveryNoticeAtom = atom(false);
export const permissionsAtom = atom<Permissions>({});
export const coverageEndMsAtom = atom<number | null>(null);
/** True while storage or the scheduler is behind the state in memory. */
export const needsRetryAtom = atom(false);

export const alarmListAtom = atom((get) => get(storedDataAtom).alarms);
export const sessionListAtom = atom((get) => get(storedDataAtom).sessions);
export const userSettingsAtom = atom((get) => get(storedDataAtom).settings);

export const notificationStatusAtom = atom(
  (get) => get(userSettingsAtom).notificationStatus,
);

export const sortedAlarmsAtom = atom((get) =>
  [...get(alarmListAtom)].sort((a, b) => getTimeOfDayMs(a) - getTimeOfDayMs(b)),
);

export const nextAlarmAtom = atom((get) => {
  const time = get(zonedTimeAtom);
  let next: NextAlarm | null = null;
  for (const alarm of get(alarmListAtom)) {
    const occurrence = alarm.enabled && getNextOccurrence(alarm, time);
    if (occurrence && (!next || occurrence.atMs < next.occurrence.atMs)) {
      next = { alarm, occurrence };
    }
  }
  return next;
});
