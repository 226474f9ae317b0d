import { startRuntime } from "../../src/app/startRuntime";

export const SCHEDULER_METHODS = [
  "getStatus",
  "getRings",
  "schedule",
  "scheduleSnooze",
  "cancel",
  "replaceTriggers",
  "extendRings",
  "finishRings",
];

/**
 * Starts the runtime as a process that can be terminated, while the store, the
 * scheduler and the clock outlive it. beforeCall(method, argument) runs before
 * each store write and scheduler call, and may throw or terminate the process.
 */
export function startAppProcess(services, beforeCall) {
  const { clock, store, scheduler, lifecycle, motion } = services;
  const subscriptions = new Set<() => void>();
  let isRunning = true;

  const trackSubscription =
    (subscribe) =>
    (...parameters) => {
      const unsubscribe = subscribe(...parameters);
      subscriptions.add(unsubscribe);
      return unsubscribe;
    };

  const interceptCalls = (service, methods) =>
    Object.fromEntries(
      methods.map((method) => [
        method,
        async (...parameters) => {
          beforeCall?.(method, parameters[0]);
          // A promise that never settles stops the caller, as termination does.
          return isRunning
            ? service[method](...parameters)
            : new Promise(() => {});
        },
      ]),
    );

  const runtime = startRuntime({
    ...services,
    store: { ...store, ...interceptCalls(store, ["save"]) },
    scheduler: {
      ...scheduler,
      ...interceptCalls(scheduler, SCHEDULER_METHODS),
      onFire: trackSubscription(scheduler.onFire),
    },
    clock: {
      ...clock,
      startTimer: trackSubscription(clock.startTimer),
      onChange: trackSubscription(clock.onChange),
    },
    lifecycle: {
      ...lifecycle,
      onChange: trackSubscription(lifecycle.onChange),
    },
    motion: { subscribe: trackSubscription(motion.subscribe) },
  });

  function terminateProcess() {
    isRunning = false;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    services.player.stop();
    services.keepAwake.deactivate();
  }

  return { ...runtime, terminateProcess };
}
