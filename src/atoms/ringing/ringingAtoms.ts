import { atom } from "jotai/vanilla";

/** "unsteady" is prolonged movement without a counted step. */
export type WalkStatus = "idle" | "walking" | "unsteady" | "penalty";

export const walkStatusAtom = atom<WalkStatus>("idle");

/** Increases on each step candidate. Subscribe to it outside React, so that it causes no render. */
export const stepCandidateCountAtom = atom(0);

export const isHoldFallbackAtom = atom(false);

/** The monotonic time at which the hold button was pressed, or null while it is released. */
export const holdStartMsAtom = atom<number | null>(null);

export const holdSecondsAtom = atom(0);
