import { mapChanged } from "../../core/mapChanged";
import {
  createRingSession,
  reduceRingSession,
  type SessionEvent,
} from "../../core/session/reducer";
import { toOccurrenceKey } from "../../core/time/localTime";
import { type AlarmDraft, parseAlarmDraft } from "../../models/Alarm";
import { isRinging, isSnoozed } from "../../models/RingSession";
import {
  notificationStatusAtom,
  sessionListAtom,
  storedDataAtom,
  userSettingsAtom,
} from "../dataAtoms";
import {
  completedSessionAtom,
  isRingingAtom,
  remainingSnoozeCountAtom,
  ringingSessionsAtom,
  TEST_ALARM_ID,
  testSessionAtom,
} from "../sessionAtoms";
import { localNowMsAtom } from "../timeAtoms";
import type { CommandContext } from "./context";
import { commitChange, flushState } from "./flush";
import { synchronizeState } from "./synchronize";

export type ProgressEvent = Extract<
  SessionEvent,
  "step" | "shake" | "holdProgress" | "holdComplete"
>;

/** Applies the event to every ringing session. The state changes even if the write fails. */
export async function recordProgress(
  context: CommandContext,
  event: ProgressEvent,
): Promise<void> {
  const { services, state } = context;
  const nowMs = services.clock.getNowMs();
  const results = state
    .get(ringingSessionsAtom)
    .map((session) => reduceRingSession(session, event, nowMs));
  if (results.length === 0) {
    return;
  }
  // Set before the sessions, so that the Ringing screen stays open in between.
  if (!results.some(isRinging)) {
    state.set(completedSessionAtom, results[0]);
  }
  if (state.get(testSessionAtom)) {
    state.set(testSessionAtom, results.find(isRinging) ?? null);
    return;
  }

  const resultsById = new Map(results.map((session) => [session.id, session]));
  const sessions = state
    .get(sessionListAtom)
    .map((session) => resultsById.get(session.id) ?? session);
  state.set(storedDataAtom, (data) => ({ ...data, sessions }));
  // After a dismissal, synchronizing also disables a one-time alarm.
  await (results.every(isRinging)
    ? flushState(context)
    : synchronizeState(context));
}

/** Snoozes every ringing session. After "failed", they keep ringing. */
export async function snoozeSessions(
  context: CommandContext,
): Promise<"snoozed" | "failed" | "unavailable"> {
  const { services, state } = context;
  if (state.get(remainingSnoozeCountAtom) === 0 || state.get(testSessionAtom)) {
    return "unavailable";
  }
  if (state.get(notificationStatusAtom) !== "granted") {
    return "failed";
  }
  const nowMs = services.clock.getNowMs();
  const sessions = state
    .get(sessionListAtom)
    .map((session) => reduceRingSession(session, "snooze", nowMs));
  const isSaved = await commitChange(context, { sessions }, async () => {
    for (const session of sessions.filter(isSnoozed)) {
      await services.scheduler.scheduleSnooze(session);
    }
  });
  if (!isSaved) {
    return "failed";
  }
  await flushState(context);
  return "snoozed";
}

/** Ends every snooze early, so that one walk finishes them all. */
export async function resumeSnoozedSessions(
  context: CommandContext,
): Promise<void> {
  const { services, state } = context;
  const nowMs = services.clock.getNowMs();
  const sessions = mapChanged(state.get(sessionListAtom), (session) =>
    reduceRingSession(session, "resume", nowMs),
  );
  state.set(storedDataAtom, (data) => ({ ...data, sessions }));
  context.areTriggersStale = true;
  await synchronizeState(context);
}

export function startTestRing(
  { services, state }: CommandContext,
  draft: AlarmDraft,
): void {
  if (state.get(isRingingAtom)) {
    return;
  }
  const ring = {
    alarmId: TEST_ALARM_ID,
    occurrenceKey: toOccurrenceKey(state.get(localNowMsAtom)),
    snoozesUsed: 0,
    startedAtMs: services.clock.getNowMs(),
  };
  state.set(
    testSessionAtom,
    createRingSession(
      ring,
      parseAlarmDraft(draft),
      state.get(userSettingsAtom),
    ),
  );
}

export function dismissMissedNotice(context: CommandContext): Promise<boolean> {
  const sessions = mapChanged(context.state.get(sessionListAtom), (session) =>
    session.state === "missed"
      ? { ...session, isMissedNoticeDismissed: true }
      : session,
  );
  return commitChange(context, { sessions });
}
