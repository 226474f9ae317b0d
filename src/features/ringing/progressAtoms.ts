import { atom } from "jotai";

import { HOLD_DURATION_SEC } from "../../atoms/ringing/hold";
import {
  holdSecondsAtom,
  isHoldFallbackAtom,
  walkStatusAtom,
} from "../../atoms/ringing/ringingAtoms";
import { primarySessionAtom } from "../../atoms/sessionAtoms";

/** The completed share of the walk or the hold, from 0 to 1. */
export const progressAtom = atom((get) => {
  const session = get(primarySessionAtom);
  if (!session) {
    return 1;
  }
  return get(isHoldFallbackAtom)
    ? get(holdSecondsAtom) / HOLD_DURATION_SEC
    : session.stepsCounted / session.targetSteps;
});

export const isPenaltyAtom = atom((get) => get(walkStatusAtom) === "penalty");
