import { setImmediate } from "node:timers/promises";

/** Resolves after all pending promise callbacks have run. Jest's fake timers do not affect it. */
export function flushPromises() {
  return setImmediate();
}
