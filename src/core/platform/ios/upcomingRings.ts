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
  function getRingAfter(trigger: Trigger, afterMs: number): UpcomingRing[] {
    const ring = getNextRing(trigger, { nowMs: afterMs, timeZone });
    return ring ? [{ ...ring, trigger }] : [];
  }
  const keepEarliest = (candidates: UpcomingRing[]): UpcomingRing[] =>
    candidates.sort(compareRings).slice(0, maxCount);

  let rings = keepEarliest(
    triggers.flatMap((trigger) => getRingAfter(trigger, nowMs)),
  );
  // A ring's successor sorts after it, so the loop visits each successor too.
  for (let index = 0; index < rings.length; index++) {
    const { trigger, startedAtMs } = rings[index];
    rings = keepEarliest([...rings, ...getRingAfter(trigger, startedAtMs)]);
  }
  return rings;
}
