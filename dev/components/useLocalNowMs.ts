import { millisecondsInMinute } from "date-fns/constants";
import { useSyncExternalStore } from "react";

import type { Clock } from "../../src/core/platform/services";
import { floorTo, toLocalMs } from "../../src/core/time/localTime";

const POLL_INTERVAL_MS = 200;

function subscribeToPolling(handler: () => void): () => void {
  const timer = setInterval(handler, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The simulated phone's current local minute. */
export function useLocalNowMs(clock: Clock): number {
  return useSyncExternalStore(subscribeToPolling, () =>
    floorTo(
      toLocalMs(clock.getNowMs(), clock.getTimeZone()),
      millisecondsInMinute,
    ),
  );
}
