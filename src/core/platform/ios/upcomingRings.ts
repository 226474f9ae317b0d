import type { Ring } from "../../scheduling/ring";
import { getNextRing } from "../../scheduling/triggerRings";
import type { Trigger } from "../../scheduling/triggers";
import type { ZonedTime } from "../../time/localTime";

export interface UpcomingRing extends Ring {
  trigger: Trigger;
}

/** The id breaks ties, so that the plan does not depend on the order of the triggers. */
function compareRings(a: UpcomingRing, b: UpcomingRing): number {
  return (
    a.startedAtMs - b.startedAtMs || (a.trigger.id < b.trigger.id ? -1 : 1)
  );
}

/** Returns the earliest maxCount rings after nowMs. A weekly trigger can contribute several. */
export function getUpcomingRings(
  triggers: Trigger[],
  { nowMs, timeZone }: ZonedTime,
  maxCount: number,
): UpcomingRing[] {
  const rings: UpcomingRing[] = [];

  function insertNextRing(trigger: Trigger, afterMs: number): void {
    const ring = getNextRing(trigger, { nowMs: afterMs, timeZone });
    const cutoffMs = rings.at(maxCount - 1)?.startedAtMs ?? Infinity;
    if (ring && ring.startedAtMs <= cutoffMs) {
      rings.push({ ...ring, trigger });
      rings.sort(compareRings).splice(maxCount);
    }
  }

  triggers.forEach((trigger) => insertNextRing(trigger, nowMs));
  // A ring's successor sorts after it, so this loop visits each successor too.
  for (const { trigger, startedAtMs } of rings) {
    insertNextRing(trigger, startedAtMs);
  }
  return rings;
}
