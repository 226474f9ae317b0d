import { getTone } from "../../../models/Tone";
import type { Spec } from "../native/NativeAlarmClockAndroid";
import type { AlarmPlayer, Clock } from "../services";

// Native code drops an override after 5 s, so an unchanged value is sent again.
const RESEND_INTERVAL_MS = 1_000;
const MIN_VOLUME_CHANGE = 0.05;

interface Throttle<Value> {
  setValue(value: Value): void;
  /** Makes the next setValue call send its value. */
  clearValue(): void;
}

function createThrottle<Value>(
  clock: Clock,
  sendValue: (value: Value) => void,
  hasChanged: (sentValue: Value, value: Value) => boolean,
): Throttle<Value> {
  let lastSent: { value: Value; atMs: number } | null = null;
  return {
    setValue(value) {
      const nowMs = clock.getMonotonicMs();
      if (
        lastSent === null ||
        hasChanged(lastSent.value, value) ||
        nowMs - lastSent.atMs >= RESEND_INTERVAL_MS
      ) {
        lastSent = { value, atMs: nowMs };
        sendValue(value);
      }
    },
    clearValue() {
      lastSent = null;
    },
  };
}

/** The ring service plays and ramps the tone itself; setVolume can only lower it. */
export function createAndroidPlayer(
  alarmClock: Spec,
  clock: Clock,
): AlarmPlayer {
  const volume = createThrottle<number>(
    clock,
    (value) => alarmClock.limitVolume(value),
    (sentValue, value) => Math.abs(value - sentValue) >= MIN_VOLUME_CHANGE,
  );
  const vibration = createThrottle<boolean>(
    clock,
    (value) => alarmClock.setVibrating(value),
    (sentValue, value) => value !== sentValue,
  );
  return {
    play: (toneId) => alarmClock.playTone(getTone(toneId).id),
    stop() {
      volume.clearValue();
      vibration.clearValue();
      alarmClock.stopTone();
    },
    setVolume: volume.setValue,
    setVibrating: vibration.setValue,
  };
}
