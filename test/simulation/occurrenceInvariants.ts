import assert from "node:assert/strict";

import { listOccurrences, readOffsetMs } from "../core/time/occurrenceOracle";
import {
  findSession,
  getAllSessions,
  getOccurrenceId,
  isHistoryFull,
  listStoredChanges,
} from "./records";

export function assertOneSessionPerOccurrence(transitions) {
  for (const { after } of transitions) {
    const ids = (after.app ?? after.stored).sessions.map(getOccurrenceId);
    assert.equal(new Set(ids).size, ids.length, `duplicate in ${ids}`);
  }
  for (const { previous, next } of listStoredChanges(transitions)) {
    // A miss that never rang is withdrawn when its occurrence is due again.
    if (next && previous.hasRung) {
      assert(
        next.firedAt === previous.firedAt &&
          (previous.endedAt === null || next.endedAt === previous.endedAt),
        `${previous.id} was restarted after it was ${previous.state}`,
      );
    }
  }
}

const getLocalMs = ({ nowMs, timeZone }) =>
  nowMs + readOffsetMs(nowMs, timeZone);

const listScheduledAlarms = ({ isGranted, stored }) =>
  stored.alarms.filter(({ enabled }) => enabled && isGranted);

function listDueOccurrences(alarm, afterMs, snapshot) {
  return listOccurrences(alarm, snapshot)
    .filter(({ atMs }) => atMs > afterMs && atMs <= snapshot.nowMs)
    .map(({ key, atMs }) => ({ alarmId: alarm.id, occurrenceKey: key, atMs }));
}

/** Whenever the app is healthy, the latest due occurrence of each scheduled alarm has had a session. */
export function assertDueOccurrencesAreLogged(transitions) {
  const scheduledAlarms = new Map();
  const evictedIds = new Set();

  for (const { action, result, before, after } of transitions) {
    const isSetBack =
      after.nowMs < before.nowMs ||
      (action.type === "setTimeZone" && getLocalMs(after) < getLocalMs(before));
    if (!after.isGranted || isSetBack) {
      scheduledAlarms.clear();
    }
    if (result !== "failed" && result !== "blocked") {
      scheduledAlarms.delete(action.alarmId);
    }
    if (isHistoryFull(after)) {
      getAllSessions(before).forEach((session) =>
        evictedIds.add(getOccurrenceId(session)),
      );
    }
    if (!after.isHealthy) {
      continue;
    }
    for (const { alarm, sinceMs } of scheduledAlarms.values()) {
      const due = listDueOccurrences(alarm, sinceMs, after).at(-1);
      assert(
        !due ||
          findSession(after.stored.sessions, due) ||
          evictedIds.has(getOccurrenceId(due)),
        `${due && getOccurrenceId(due)} has no session after ${action.type}`,
      );
    }
    for (const alarm of listScheduledAlarms(after)) {
      if (!scheduledAlarms.has(alarm.id)) {
        // A one-time alarm has no other occurrence, so a zone change must not drop it.
        const sinceMs = alarm.repeatDays.length > 0 ? after.nowMs : -Infinity;
        scheduledAlarms.set(alarm.id, { alarm, sinceMs });
      }
    }
  }
}

const TIME_ACTION_TYPES = ["advanceTime", "fireNextAlarm"];

/** After a healthy run of the app, the triggers alone ring each occurrence at its instant, and nothing else. */
export function assertTriggersFireOnTime(transitions) {
  const rungIds = new Set();
  let areTriggersCurrent = false;

  for (const { action, before, after } of transitions) {
    if (areTriggersCurrent && TIME_ACTION_TYPES.includes(action.type)) {
      const describeNewRings = (rings) =>
        rings
          .filter((ring) => !rungIds.has(getOccurrenceId(ring)))
          .map((ring) => [getOccurrenceId(ring), ring.atMs ?? ring.startedAtMs])
          .sort();
      const expectedRings = listScheduledAlarms(before).flatMap((alarm) =>
        listDueOccurrences(alarm, before.nowMs, after),
      );
      assert.deepEqual(
        describeNewRings(after.firedRings.slice(before.firedRings.length)),
        describeNewRings(expectedRings),
      );
    }
    [
      ...after.firedRings,
      ...getAllSessions(after).filter(({ hasRung }) => hasRung),
    ].forEach((ring) => rungIds.add(getOccurrenceId(ring)));
    const isAppIdle =
      action.type === "terminateApp" ||
      (!before.app && !["launchApp", "setPermission"].includes(action.type));
    areTriggersCurrent = after.isHealthy || (areTriggersCurrent && isAppIdle);
  }
}
