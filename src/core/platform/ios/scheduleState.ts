import {
  type ActiveRing,
  getRingId,
  RING_TIMEOUT_MS,
} from "../../scheduling/ring";
import { advanceTrigger, getDueRing } from "../../scheduling/triggerRings";
import type { Trigger } from "../../scheduling/triggers";
import type { ZonedTime } from "../../time/localTime";

/** The input of the plan: triggers by id, and started rings by getRingId. */
export interface ScheduleState {
  triggers: Map<string, Trigger>;
  rings: Map<string, ActiveRing>;
}

export function upsertTriggers(
  state: ScheduleState,
  triggers: Trigger[],
): void {
  triggers.forEach((trigger) => state.triggers.set(trigger.id, trigger));
}

export function upsertRings(state: ScheduleState, rings: ActiveRing[]): void {
  rings.forEach((ring) => state.rings.set(getRingId(ring), ring));
}

/**
 * Starts the ring of each due trigger and removes expired rings. iOS alerts
 * without running app code, so rings follow from the clock, not from an event.
 */
export function advanceState(state: ScheduleState, time: ZonedTime): void {
  for (const trigger of state.triggers.values()) {
    const ring = getDueRing(trigger, time);
    const nextTrigger = advanceTrigger(trigger, ring, time.nowMs);
    if (nextTrigger) {
      upsertTriggers(state, [nextTrigger]);
    } else {
      state.triggers.delete(trigger.id);
    }
    if (ring && !state.rings.has(getRingId(ring))) {
      const { label, toneId, vibrate } = trigger;
      const expiresAtMs = ring.startedAtMs + RING_TIMEOUT_MS;
      upsertRings(state, [{ ...ring, label, toneId, vibrate, expiresAtMs }]);
    }
  }
  for (const [ringId, { expiresAtMs }] of state.rings) {
    if (expiresAtMs <= time.nowMs) {
      state.rings.delete(ringId);
    }
  }
}
