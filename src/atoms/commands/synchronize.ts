import { updateSchedules } from "../../core/scheduling/alarmChanges";
import { getExpiryMs, getRingId, type Ring } from "../../core/scheduling/ring";
import { addUnsavedSessions } from "../../core/session/history";
import {
  collectOverdueRings,
  excludeSupersededRings,
  removeFutureMisses,
} from "../../core/session/overdue";
import { consumeRings } from "../../core/session/reconcile";
import type { ZonedTime } from "../../core/time/localTime";
import { getNotificationStatus } from "../../models/Permission";
import { isRinging } from "../../models/RingSession";
import type { Settings } from "../../models/Settings";
import type { StoredData } from "../../models/StoredData";
import {
  hasRecoveryNoticeAtom,
  loadStatusAtom,
  permissionsAtom,
  sessionListAtom,
  storedDataAtom,
} from "../dataAtoms";
import { testSessionAtom } from "../sessionAtoms";
import { uses24HourClockAtom, zonedTimeAtom } from "../timeAtoms";
import type { CommandContext } from "./context";
import { flushState } from "./flush";

/**
 * Reads storage (until that has succeeded once), the permissions, the delivered
 * rings and the clock, applies them to the state, and flushes what changed.
 */
export async function synchronizeState(context: CommandContext): Promise<void> {
  const {
    services: { clock },
    state,
  } = context;

  const loadedData = await loadData(context);
  const previous = loadedData ?? state.get(storedDataAtom);
  const settings = await readPermissions(context, previous.settings);
  const rings = await readRings(context);
  const time = { nowMs: clock.getNowMs(), timeZone: clock.getTimeZone() };

  const data = reconcileData(context, { ...previous, settings }, rings, time);
  context.areTriggersStale ||=
    data.alarms !== previous.alarms ||
    data.sessions !== previous.sessions ||
    data.settings !== previous.settings;

  state.set(zonedTimeAtom, time);
  state.set(uses24HourClockAtom, clock.uses24HourClock());
  state.set(storedDataAtom, data);
  state.set(loadStatusAtom, loadedData ? "ready" : "error");

  const testSession = state.get(testSessionAtom);
  if (
    testSession &&
    (data.sessions.some(isRinging) || time.nowMs >= getExpiryMs(testSession))
  ) {
    state.set(testSessionAtom, null);
  }
  await flushState(context);
}

function reconcileData(
  { services, hasUnreadableRecords }: CommandContext,
  previous: StoredData,
  unfinishedRings: Ring[],
  time: ZonedTime,
): StoredData {
  const deliveredRings = excludeSupersededRings(
    unfinishedRings,
    previous.alarms,
    time.nowMs,
  );
  const applyRings = (data: StoredData, rings: Ring[]): StoredData =>
    consumeRings(data, rings, time.nowMs, hasUnreadableRecords);
  try {
    const data = removeFutureMisses(previous, time);
    const { alarms, rings } = collectOverdueRings(data, time);
    return updateSchedules(
      applyRings({ ...data, alarms }, [...rings, ...deliveredRings]),
      time,
    );
  } catch (error) {
    // An unknown timeZone throws. A delivered ring still needs its session, or it could not be stopped.
    services.logError("reconcileData", error);
    return applyRings(previous, deliveredRings);
  }
}

/** Returns null after a read error. */
async function loadData(context: CommandContext): Promise<StoredData | null> {
  const { services, state, repository } = context;
  if (state.get(loadStatusAtom) === "ready") {
    return state.get(storedDataAtom);
  }
  try {
    const { data, damagedKeys } = await repository.load();
    context.hasUnreadableRecords = damagedKeys.some(
      (key) => key !== "settings",
    );
    state.set(hasRecoveryNoticeAtom, damagedKeys.length > 0);
    return {
      ...data,
      sessions: addUnsavedSessions(data.sessions, state.get(sessionListAtom)),
    };
  } catch (error) {
    services.logError("load", error);
    return null;
  }
}

/** Returns the settings with the current notificationStatus, or with the last known one on failure. */
async function readPermissions(
  { services, state }: CommandContext,
  settings: Settings,
): Promise<Settings> {
  try {
    const permissions = await services.scheduler.getStatus();
    state.set(permissionsAtom, permissions);
    const notificationStatus = getNotificationStatus(permissions);
    return notificationStatus === settings.notificationStatus
      ? settings
      : { ...settings, notificationStatus };
  } catch (error) {
    services.logError("getStatus", error);
    return settings;
  }
}

async function readRings({
  services,
  openRingIds,
}: CommandContext): Promise<Ring[]> {
  try {
    const rings = await services.scheduler.getRings();
    rings.forEach((ring) => openRingIds.add(getRingId(ring)));
    return rings;
  } catch (error) {
    services.logError("getRings", error);
    return [];
  }
}
