import { createRuntime, type Runtime } from "../atoms/runtime";
import type { Services } from "../core/platform/services";
import { subscribeToRings } from "./ringSubscriptions";
import { startSynchronizationTimer } from "./synchronizationTimer";

/**
 * Creates the runtime and connects it to its services for the life of the process.
 * Android unmounts <App> with its activity, and that must not end a ring.
 */
export function startRuntime(services: Services): Runtime {
  const runtime = createRuntime(services);
  const { commands } = runtime;

  subscribeToRings(runtime);
  startSynchronizationTimer(runtime);
  services.scheduler.onFire(commands.synchronizeState);
  services.clock.onChange(commands.rebuildTriggers);
  services.lifecycle.onChange((isForeground) => {
    if (isForeground) {
      void commands.rebuildTriggers();
    }
  });
  void commands.rebuildTriggers();
  return runtime;
}
