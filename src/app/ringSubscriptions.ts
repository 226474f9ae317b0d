import { startRingEffects } from "../atoms/ringing/ringEffects";
import type { Runtime } from "../atoms/runtime";
import {
  completedSessionAtom,
  isRingingAtom,
  primarySessionAtom,
  ringSourceAtom,
} from "../atoms/sessionAtoms";
import type { Unsubscribe } from "../core/platform/services";

const COMPLETION_SCREEN_MS = 3_000;

/** Derives the side effects of ringing from the state, independently of any screen. */
export function subscribeToRings(runtime: Runtime): void {
  const { services, state } = runtime;
  let stopRingEffects: Unsubscribe | null = null;
  let cancelCompletionTimer: Unsubscribe | null = null;

  state.sub(isRingingAtom, () => {
    const session = state.get(primarySessionAtom);
    if (session) {
      services.previewPlayer.stop();
      state.set(completedSessionAtom, null);
    }
    stopRingEffects?.();
    stopRingEffects = session && startRingEffects(runtime, session);
  });

  state.sub(completedSessionAtom, () => {
    cancelCompletionTimer?.();
    cancelCompletionTimer =
      state.get(completedSessionAtom) &&
      services.clock.startTimer(COMPLETION_SCREEN_MS, () =>
        state.set(completedSessionAtom, null),
      );
  });

  state.sub(ringSourceAtom, () =>
    services.scheduler.setLockScreenHold(state.get(ringSourceAtom) === "alarm"),
  );
}
