import { Linking, Vibration } from "react-native";
import * as notificationLibrary from "react-native-notify-kit";
import Sound from "react-native-sound";

import { i18n } from "../i18n/i18n";
import { createIosAlarmPlayer } from "./ios/alarmPlayer";
import { createIosScheduler } from "./ios/scheduler";
import alarmKit from "./native/NativeAlarmKitIOS";
import type { Services } from "./services";
import { createSoundPlayer } from "./soundPlayer";

export function createAlarmServices({
  clock,
  lifecycle,
  logError,
}: Pick<Services, "clock" | "lifecycle" | "logError">): Pick<
  Services,
  "scheduler" | "player" | "previewPlayer"
> {
  // notify-kit warns without a handler. A tap needs none: it opens the app, which then reads its rings.
  notificationLibrary.default.onBackgroundEvent(() => Promise.resolve());

  return {
    scheduler: createIosScheduler({
      notificationLibrary,
      alarmKit,
      openSettings: () => Linking.openSettings(),
      text: {
        title: i18n.t("notification.title"),
        body: i18n.t("notification.body"),
        openButton: i18n.t("notification.openButton"),
        stopButton: i18n.t("notification.stopButton"),
      },
      clock,
      lifecycle,
      logError,
    }),
    player: createIosAlarmPlayer(
      createSoundPlayer(Sound, "Playback", logError),
      Vibration,
    ),
    previewPlayer: createSoundPlayer(Sound, "Playback", logError),
  };
}
