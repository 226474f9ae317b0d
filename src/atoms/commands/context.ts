import type { Services } from "../../core/platform/services";
import type { Repository } from "../../core/storage/repository";
import type { AtomStore } from "../dataAtoms";

export interface CommandContext {
  services: Services;
  state: AtomStore;
  repository: Repository;
  /** The ids of the rings that the scheduler delivered or extended and has not finished. */
  openRingIds: Set<string>;
  /** True while the scheduler's triggers may differ from those of the current state. */
  areTriggersStale: boolean;
  /** True if a ring may belong to an alarm or session that could not be read. */
  hasUnreadableRecords: boolean;
}

/** Runs an operation that must not stop its command. Logs a failure and returns whether it succeeded. */
export async function tryOperation(
  { services }: CommandContext,
  name: string,
  operation: () => Promise<void> | void,
): Promise<boolean> {
  try {
    await operation();
    return true;
  } catch (error) {
    services.logError(name, error);
    return false;
  }
}
