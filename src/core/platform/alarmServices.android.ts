import { PermissionsAndroid } from "react-native";
import Sound from "react-native-sound";

import { createAndroidPlayer } from "./android/androidPlayer";
import { createAndroidScheduler } from "./android/androidScheduler";
import NativeAlarmClock from "./native/NativeAlarmClockAndroid";
import type { Services } from "./services";
import { createSoundPlayer } from "./soundPlayer";

export function createAlarmServices({
  clock,
  logError,
}: Pick<Services, "clock" | "lifecycle" | "logError">): Pick<
  Services,
  "scheduler" | "player" | "previewPlayer"
> {
  return {
    scheduler: createAndroidScheduler(NativeAlarmClock, () =>
      PermissionsAndroid.request(
        PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS,
      ),
    ),
    player: createAndroidPlayer(NativeAlarmClock, clock),
    previewPlayer: createSoundPlayer(Sound, "Alarm", logError),
  };
}
