import type { AlarmDraft } from "../../models/Alarm";
import type { RingSession } from "../../models/RingSession";
import type { Settings } from "../../models/Settings";
import {
  getExpiryMs,
  getOccurrenceId,
  getOverdueStartMs,
  type Ring,
} from "../scheduling/ring";
import { toTimestamp } from "../time/localTime";
import {
  getRemainingSnoozeCount,
  getSnoozeDurationMs,
  getSnoozeEndMs,
} from "./snooze";

export const HOLD_DURATION_MS = 60_000;

export type SessionEvent =
  | "step"
  | "shake"
  | "holdProgress"
  | "holdComplete"
  | "snooze"
  | "resume"
  | "clockTick";

export function createRingSession(
  ring: Ring,
  alarm: AlarmDraft,
  settings: Settings,
): RingSession {
  const startedAt = toTimestamp(ring.startedAtMs);
  return {
    id: getOccurrenceId(ring),
    alarmId: ring.alarmId,
    occurrenceKey: ring.occurrenceKey,
    state: "ringing",
    firedAt: startedAt,
    ringStartedAt: startedAt,
    lastInteractionAt: startedAt,
    nextRingAt: null,
    endedAt: null,
    targetSteps: alarm.stepGoal,
    stepsCounted: 0,
    penaltiesApplied: 0,
    snoozesUsed: ring.snoozesUsed,
    hasRung: true,
    isMissedNoticeDismissed: false,
    label: alarm.label,
    evilMode: alarm.evilMode,
    maxSnoozes: alarm.maxSnoozes,
    snoozeMinutes: alarm.snoozeMinutes,
    toneId: alarm.toneId,
    vibrate: alarm.vibrate,
    stepSensitivity: settings.stepSensitivity,
    shakeSensitivity: settings.shakeSensitivity,
    shakePenalty: settings.shakePenalty,
  };
}

/** Returns `session` itself for an event that does not apply to its state. */
export function reduceRingSession(
  session: RingSession,
  event: SessionEvent,
  nowMs: number,
): RingSession {
  switch (session.state) {
    case "ringing":
      return reduceRinging(session, event, nowMs);
    case "snoozed":
      return reduceSnoozed(session, event, nowMs);
    default:
      return session;
  }
}

function reduceRinging(
  session: RingSession,
  event: SessionEvent,
  nowMs: number,
): RingSession {
  const now = toTimestamp(nowMs);
  const interacted: RingSession = { ...session, lastInteractionAt: now };
  const dismissed: RingSession = {
    ...interacted,
    state: "dismissed",
    endedAt: now,
  };

  switch (event) {
    case "step":
      return session.stepsCounted + 1 < session.targetSteps
        ? { ...interacted, stepsCounted: session.stepsCounted + 1 }
        : { ...dismissed, stepsCounted: session.targetSteps };
    case "shake":
      return {
        ...session,
        targetSteps: session.targetSteps + session.shakePenalty,
        penaltiesApplied: session.penaltiesApplied + 1,
      };
    case "holdProgress":
      return interacted;
    case "holdComplete":
      // A ring that started during the hold needs a hold of its own.
      return nowMs - Date.parse(session.ringStartedAt) >= HOLD_DURATION_MS
        ? dismissed
        : interacted;
    case "snooze":
      if (getRemainingSnoozeCount([session]) === 0) {
        return session;
      }
      return {
        ...interacted,
        state: "snoozed",
        snoozesUsed: session.snoozesUsed + 1,
        nextRingAt: toTimestamp(nowMs + getSnoozeDurationMs(session)),
      };
    case "clockTick": {
      if (nowMs >= getExpiryMs(session)) {
        return {
          ...session,
          state: "missed",
          endedAt: toTimestamp(getExpiryMs(session)),
        };
      }
      const wasClockSetBack = Date.parse(session.lastInteractionAt) > nowMs;
      return wasClockSetBack ? { ...interacted, ringStartedAt: now } : session;
    }
    case "resume":
      return session;
  }
}

function reduceSnoozed(
  session: RingSession,
  event: SessionEvent,
  nowMs: number,
): RingSession {
  if (event === "resume") {
    const now = toTimestamp(nowMs);
    return {
      ...session,
      state: "ringing",
      stepsCounted: 0,
      nextRingAt: null,
      ringStartedAt: now,
      lastInteractionAt: now,
    };
  }
  if (event !== "clockTick") {
    return session;
  }
  const endMs = getSnoozeEndMs(session);
  if (endMs <= nowMs) {
    const resumed = reduceSnoozed(
      session,
      "resume",
      getOverdueStartMs(endMs, nowMs),
    );
    return reduceRinging(resumed, "clockTick", nowMs);
  }
  const latestEndMs = nowMs + getSnoozeDurationMs(session);
  return endMs > latestEndMs
    ? { ...session, nextRingAt: toTimestamp(latestEndMs) }
    : session;
}
