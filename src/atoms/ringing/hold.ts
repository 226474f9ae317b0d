import { millisecondsToSeconds } from "date-fns/millisecondsToSeconds";

import { HOLD_DURATION_MS } from "../../core/session/reducer";
import type { Runtime } from "../runtime";
import {
  holdSecondsAtom,
  holdStartMsAtom,
  isHoldFallbackAtom,
} from "./ringingAtoms";

export const HOLD_DURATION_SEC = millisecondsToSeconds(HOLD_DURATION_MS);

/** While the button is held, an interaction is recorded after 1 s and then at this interval. */
const INTERACTION_INTERVAL_SEC = 5;

export function updateHold({ services, state, commands }: Runtime): void {
  const startMs = state.get(isHoldFallbackAtom)
    ? state.get(holdStartMsAtom)
    : null;
  const heldSec =
    startMs === null
      ? 0
      : millisecondsToSeconds(services.clock.getMonotonicMs() - startMs);
  if (heldSec === state.get(holdSecondsAtom)) {
    return;
  }
  state.set(holdSecondsAtom, Math.min(heldSec, HOLD_DURATION_SEC));
  if (heldSec >= HOLD_DURATION_SEC) {
    void commands.recordProgress("holdComplete");
  } else if (heldSec % INTERACTION_INTERVAL_SEC === 1) {
    void commands.recordProgress("holdProgress");
  }
}
