import { type Atom, atom } from "jotai/vanilla";
import { selectAtom } from "jotai/vanilla/utils";

import { getRemainingSnoozeCount } from "../core/session/snooze";
import {
  isActive,
  isRinging,
  isSnoozed,
  type RingSession,
} from "../models/RingSession";
import { sessionListAtom } from "./dataAtoms";

/** The alarmId of a "Try this alarm" session. */
export const TEST_ALARM_ID = "test";

/** The session of "Try this alarm". It is never stored or scheduled. */
export const testSessionAtom = atom<RingSession | null>(null);

/** The dismissed session while "Good morning" shows. */
export const completedSessionAtom = atom<RingSession | null>(null);

/** Keeps its value while the matching sessions are unchanged, so that a step renders no other screen. */
function selectSessions(
  isMatch: (session: RingSession) => boolean,
): Atom<RingSession[]> {
  return selectAtom(
    sessionListAtom,
    (sessions) => sessions.filter(isMatch),
    (a, b) =>
      a.length === b.length &&
      a.every((session, index) => session === b[index]),
  );
}

export const snoozedSessionsAtom = selectSessions(isSnoozed);
export const endedSessionsAtom = selectSessions(
  (session) => !isActive(session),
);
export const missedNoticeSessionsAtom = selectSessions(
  (session) => session.state === "missed" && !session.isMissedNoticeDismissed,
);

/** The ringing sessions, earliest first. A real alarm replaces a test. */
export const ringingSessionsAtom = atom((get) => {
  const sessions = get(sessionListAtom).filter(isRinging);
  const testSession = get(testSessionAtom);
  return sessions.length === 0 && testSession ? [testSession] : sessions;
});

/** The session that owns the Ringing screen and the tone. */
export const primarySessionAtom = atom(
  (get) => get(ringingSessionsAtom).at(0) ?? null,
);

export const isRingingAtom = atom((get) => get(primarySessionAtom) !== null);

/** Why the Ringing screen is open, or null if it is closed. */
export const ringSourceAtom = atom((get): "alarm" | "test" | null => {
  const session = get(primarySessionAtom) ?? get(completedSessionAtom);
  return session && (session.alarmId === TEST_ALARM_ID ? "test" : "alarm");
});

export const remainingSnoozeCountAtom = atom((get) =>
  getRemainingSnoozeCount(get(ringingSessionsAtom)),
);
