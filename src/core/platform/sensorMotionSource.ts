import type * as Sensors from "react-native-sensors";

import { STANDARD_GRAVITY_M_PER_S2 } from "../motion/thresholds";
import type { LogError, MotionSource } from "./services";

// On Android the library drops each event that follows the previous one by less
// than the interval, so a request for 20 ms can deliver well under 50 Hz.
const REQUESTED_INTERVAL_MS = 10;

/** Sensor timestamps follow the wall clock. The returned function removes their backward jumps. */
function createTimestampCorrector(): (timestampMs: number) => number {
  let previousMs = -Infinity;
  let offsetMs = 0;
  return (timestampMs) => {
    if (timestampMs < previousMs) {
      offsetMs += previousMs - timestampMs + REQUESTED_INTERVAL_MS;
    }
    previousMs = timestampMs;
    return timestampMs + offsetMs;
  };
}

/** Uses no timer, so samples continue while Android has paused JavaScript timers. */
export function createSensorMotionSource(
  sensors: Pick<typeof Sensors, "accelerometer" | "setUpdateIntervalForType">,
  platformOs: string,
  logError: LogError,
): MotionSource {
  // Android reports m/s² and iOS reports g.
  const unitsPerG = platformOs === "android" ? STANDARD_GRAVITY_M_PER_S2 : 1;
  return {
    subscribe(onSample, onUnavailable) {
      const correctTimestamp = createTimestampCorrector();
      sensors.setUpdateIntervalForType("accelerometer", REQUESTED_INTERVAL_MS);
      const subscription = sensors.accelerometer.subscribe({
        next: ({ x, y, z, timestamp }) =>
          onSample({
            x: x / unitsPerG,
            y: y / unitsPerG,
            z: z / unitsPerG,
            t: correctTimestamp(timestamp),
          }),
        error(error: unknown) {
          logError("accelerometer.subscribe", error);
          onUnavailable();
        },
      });
      return () => subscription.unsubscribe();
    },
  };
}
