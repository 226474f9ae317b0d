import assert from "node:assert/strict";

import { HOUR_MS } from "../fakes/durations";
import {
  getAllSessions,
  getOccurrenceId,
  getRingId,
  getRingingSessions,
  isHistoryFull,
  listStoredChanges,
} from "./records";

export function assertDismissalNeedsTargetOrHold(transitions) {
  const stepCountsByRingId = new Map();
  const completedIds = new Set();

  for (const { action, before, after } of transitions) {
    const isFullHold = action.type === "holdButton" && action.seconds >= 60;
    for (const session of getRingingSessions(before)) {
      const stepCount =
        (stepCountsByRingId.get(getRingId(session)) ?? 0) +
        (action.stepCount ?? 0);
      stepCountsByRingId.set(getRingId(session), stepCount);
      if (isFullHold || stepCount >= session.targetSteps) {
        completedIds.add(getOccurrenceId(session));
      }
    }
    for (const session of getAllSessions(after)) {
      assert(
        session.state !== "dismissed" ||
          completedIds.has(getOccurrenceId(session)),
        `${session.id} was dismissed by ${action.type}`,
      );
    }
  }
}

export function assertActiveSessionsPersist(transitions) {
  for (const { previous, next, after } of listStoredChanges(transitions)) {
    assert(
      next || previous.endedAt !== null || isHistoryFull(after),
      `${previous.id} was removed while ${previous.state}`,
    );
    if (next?.state === "missed") {
      const idleMs =
        Date.parse(next.endedAt) - Date.parse(next.lastInteractionAt);
      assert(idleMs >= HOUR_MS, `${next.id} was missed after ${idleMs} ms`);
    }
  }
}

export function assertOutputsFollowRinging(transitions) {
  for (const { after } of transitions) {
    const isOn =
      getRingingSessions(after).length > 0 || Boolean(after.app?.isTestRinging);
    assert.deepEqual(after.outputs, {
      tone: isOn,
      sensor: isOn,
      keepAwake: isOn,
    });
  }
}

export function assertSystemRingsFollowSessions(transitions) {
  for (const { after } of transitions) {
    if (after.isHealthy) {
      assert.deepEqual(
        after.unfinishedRings.map(getRingId).sort(),
        getRingingSessions(after).map(getRingId).sort(),
      );
    }
  }
}

export function assertSnoozeLimitHolds(transitions) {
  for (const { after } of transitions) {
    for (const session of getAllSessions(after)) {
      const limit = session.evilMode ? 0 : session.maxSnoozes;
      assert(
        session.snoozesUsed <= limit,
        `${session.id} used ${session.snoozesUsed} of ${limit} snoozes`,
      );
    }
  }
}

export function assertTargetNeverFalls(transitions) {
  for (const { previous, next } of listStoredChanges(transitions)) {
    assert(
      !next || !previous.hasRung || next.targetSteps >= previous.targetSteps,
      `targetSteps of ${previous.id} fell from ${previous.targetSteps} to ${next?.targetSteps}`,
    );
  }
}
