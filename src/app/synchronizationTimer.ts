import { millisecondsInMinute } from "date-fns/constants";

import { needsRetryAtom, sessionListAtom } from "../atoms/dataAtoms";
import type { Runtime } from "../atoms/runtime";
import { zonedTimeAtom } from "../atoms/timeAtoms";
import type { Unsubscribe } from "../core/platform/services";
import { getExpiryMs } from "../core/scheduling/ring";
import { getSnoozeEndMs } from "../core/session/snooze";
import { floorTo } from "../core/time/localTime";
import { isRinging, isSnoozed } from "../models/RingSession";

const RETRY_DELAY_MS = 5_000;

/** Synchronizes at the next minute, snooze end, ring timeout or retry, whichever is first. */
export function startSynchronizationTimer({
  services: { clock },
  state,
  commands,
}: Runtime): void {
  let cancelTimer: Unsubscribe | null = null;

  function restartTimer(): void {
    const nowMs = clock.getNowMs();
    const sessions = state.get(sessionListAtom);
    const dueMs = Math.min(
      floorTo(state.get(zonedTimeAtom).nowMs, millisecondsInMinute) +
        millisecondsInMinute,
      state.get(needsRetryAtom) ? nowMs + RETRY_DELAY_MS : Infinity,
      ...sessions.filter(isSnoozed).map(getSnoozeEndMs),
      ...sessions.filter(isRinging).map(getExpiryMs),
    );
    cancelTimer?.();
    cancelTimer = clock.startTimer(
      Math.max(dueMs - nowMs, 0),
      commands.synchronizeState,
    );
  }

  state.sub(zonedTimeAtom, restartTimer);
  state.sub(sessionListAtom, restartTimer);
  state.sub(needsRetryAtom, restartTimer);
}
