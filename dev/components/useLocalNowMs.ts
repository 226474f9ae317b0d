import { millisecondsInMinute } from "date-fns/constants";
import { useSyncExternalStore } from "react";

import { floorTo, toLocalMs } from "../../src/core/time/localTime";
import { browserClock } from "../fakes/browserClock";

const POLL_INTERVAL_MS = 200;

function subscribeToPolling(handler: () => void): () => void {
  const timer = setInterval(handler, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The simulated phone's current local minute. */
export function useLocalNowMs(): number {
  return useSyncExternalStore(subscribeToPolling, () =>
    floorTo(
      toLocalMs(browserClock.getNowMs(), browserClock.getTimeZone()),
      millisecondsInMinute,
    ),
  );
}
