import type { Vibration } from "react-native";

import type { AlarmPlayer, TonePlayer } from "../services";

// On iOS each value is the delay before a vibration, which has a fixed length.
const VIBRATION_PATTERN_MS = [0, 1_200];

export function createIosAlarmPlayer(
  tonePlayer: TonePlayer,
  vibration: typeof Vibration,
): AlarmPlayer {
  let isVibrating = false;

  function setVibrating(shouldVibrate: boolean): void {
    if (shouldVibrate && !isVibrating) {
      vibration.vibrate(VIBRATION_PATTERN_MS, true);
    } else if (!shouldVibrate && isVibrating) {
      vibration.cancel();
    }
    isVibrating = shouldVibrate;
  }

  return {
    ...tonePlayer,
    setVibrating,
    stop() {
      tonePlayer.stop();
      setVibrating(false);
    },
  };
}
