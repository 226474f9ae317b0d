import { getActiveRing, getRingId } from "../../core/scheduling/ring";
import { getAllTriggers } from "../../core/scheduling/triggers";
import { isRinging } from "../../models/RingSession";
import type { StoredData } from "../../models/StoredData";
import {
  coverageEndMsAtom,
  loadStatusAtom,
  needsRetryAtom,
  sessionListAtom,
  storedDataAtom,
} from "../dataAtoms";
import { type CommandContext, tryOperation } from "./context";

/**
 * Brings storage, rings and triggers up to date with the state in memory. A
 * failure of one blocks neither the others nor the state; it is retried.
 */
export async function flushState(context: CommandContext): Promise<void> {
  const { services, state, repository } = context;
  // After a read error the state is incomplete, so it must not replace stored data or triggers.
  const isLoaded = state.get(loadStatusAtom) === "ready";

  const results = [
    isLoaded &&
      (await tryOperation(context, "save", () =>
        repository.save(state.get(storedDataAtom)),
      )),
    await tryOperation(context, "extendRings", () =>
      extendRingingRings(context),
    ),
    await tryOperation(context, "finishRings", () => finishEndedRings(context)),
    isLoaded &&
      (await tryOperation(context, "replaceTriggers", () =>
        replaceStaleTriggers(context),
      )),
  ];
  state.set(needsRetryAtom, results.includes(false));
  state.set(coverageEndMsAtom, services.scheduler.getCoverageEndMs());
}

/**
 * Applies a change that the user can be asked to repeat: schedule, write, update
 * the state. On failure it restores the triggers, changes nothing and returns false.
 */
export async function commitChange(
  context: CommandContext,
  change: Partial<StoredData>,
  scheduleTriggers?: () => Promise<void>,
): Promise<boolean> {
  const { state, repository } = context;
  if (state.get(loadStatusAtom) !== "ready") {
    return false;
  }
  const data = state.get(storedDataAtom);
  const isSaved = await tryOperation(context, "commitChange", async () => {
    await scheduleTriggers?.();
    // Writes that are still pending go first, so that the change itself is a single write.
    await repository.save(data);
    await repository.save({ ...data, ...change });
  });
  if (isSaved) {
    state.set(storedDataAtom, { ...data, ...change });
  } else {
    context.areTriggersStale = true;
    await flushState(context);
  }
  return isSaved;
}

async function extendRingingRings({
  services,
  state,
  openRingIds,
}: CommandContext): Promise<void> {
  const rings = state.get(sessionListAtom).filter(isRinging).map(getActiveRing);
  if (rings.length > 0) {
    rings.forEach((ring) => openRingIds.add(getRingId(ring)));
    await services.scheduler.extendRings(rings);
  }
}

async function finishEndedRings({
  services,
  state,
  openRingIds,
}: CommandContext): Promise<void> {
  const ringingIds = new Set(
    state.get(sessionListAtom).filter(isRinging).map(getRingId),
  );
  const endedIds = [...openRingIds].filter((id) => !ringingIds.has(id));
  if (endedIds.length > 0) {
    await services.scheduler.finishRings(endedIds);
    endedIds.forEach((id) => openRingIds.delete(id));
  }
}

async function replaceStaleTriggers(context: CommandContext): Promise<void> {
  if (context.areTriggersStale) {
    const { alarms, sessions, settings } = context.state.get(storedDataAtom);
    const isGranted = settings.notificationStatus === "granted";
    await context.services.scheduler.replaceTriggers(
      isGranted ? getAllTriggers(alarms, sessions) : [],
    );
    context.areTriggersStale = false;
  }
}
