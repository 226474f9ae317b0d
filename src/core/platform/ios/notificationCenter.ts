import { millisecondsInDay } from "date-fns/constants";
import type * as NotifyKit from "react-native-notify-kit";

import type { Permissions } from "../../../models/Permission";
import type { Trigger } from "../../scheduling/triggers";
import type { Spec } from "../native/NativeAlarmKitIOS";
import type { Clock } from "../services";
import {
  type AlertText,
  createRequestId,
  getAlertContent,
} from "./alertContent";
import { isNearOffsetChange } from "./offsetChange";
import {
  MAX_NOTIFICATION_COUNT,
  type PlannedNotification,
} from "./planNotifications";

// notify-kit truncates a timestamp to the second and rejects one that has passed.
const MIN_LEAD_TIME_MS = 1_000;

export type NotificationLibrary = Pick<
  typeof NotifyKit,
  "default" | "AuthorizationStatus" | "IOSNotificationSetting" | "TriggerType"
>;

interface NotificationCenter {
  getStatus(): Promise<Permissions>;
  requestPermission(): Promise<void>;
  /** Returns the trigger stored in each pending or delivered notification, earliest first. */
  readTriggers(): Promise<Trigger[]>;
  removeDeliveredNotifications(): Promise<void>;
  /** Makes these the only pending notifications. */
  reconcileNotifications(notifications: PlannedNotification[]): Promise<void>;
}

interface NotificationRequest {
  id: string;
  atMs: number;
  /** True if a zone change must not move it. */
  isInstant: boolean;
  content: NotifyKit.Notification;
}

export function createNotificationCenter(
  library: NotificationLibrary,
  nativeModule: Spec,
  text: AlertText,
  clock: Clock,
): NotificationCenter {
  const {
    default: notifee,
    AuthorizationStatus,
    IOSNotificationSetting,
    TriggerType,
  } = library;

  function createRequest(
    { atMs, isFallback, trigger }: PlannedNotification,
    timeZone: string,
  ): NotificationRequest {
    const { title, soundFile } = getAlertContent(trigger, text);
    const content: NotifyKit.Notification = {
      title,
      body: text.body,
      data: { trigger: JSON.stringify(trigger) },
      ios: {
        sound: soundFile,
        interruptionLevel: "timeSensitive",
        // The open app starts the tone itself, but a fallback must sound even if that tone is muted.
        foregroundPresentationOptions: {
          alert: false,
          badge: false,
          banner: isFallback,
          list: isFallback,
          sound: isFallback,
        },
      },
    };
    // The id sorts by time. It includes timeZone because iOS stores atMs as local date components.
    const id = `${atMs}/${createRequestId({ content, timeZone })}`;
    return { id, atMs, isInstant: trigger.kind === "snooze", content };
  }

  /**
   * notify-kit stores a timestamp as a local time, and its interval triggers
   * always repeat, so the app's own module sets an instant afterwards.
   */
  async function addRequest({
    id,
    atMs,
    isInstant,
    content,
  }: NotificationRequest): Promise<void> {
    if (atMs - clock.getNowMs() < MIN_LEAD_TIME_MS) {
      return;
    }
    const isAmbiguous = isNearOffsetChange(atMs, clock.getTimeZone());
    // An ambiguous local time can resolve to the past, where the request would not stay pending.
    const timestamp = isAmbiguous ? atMs + millisecondsInDay : atMs;
    await notifee.createTriggerNotification(
      { id, ...content },
      { type: TriggerType.TIMESTAMP, timestamp },
    );
    if (isInstant || isAmbiguous) {
      await nativeModule.setNotificationInstant(id, atMs);
    }
  }

  return {
    async getStatus() {
      const { authorizationStatus, ios } =
        await notifee.getNotificationSettings();
      if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
        return {
          notifications: "undetermined",
          notificationSounds: "undetermined",
        };
      }
      const isGranted = authorizationStatus === AuthorizationStatus.AUTHORIZED;
      const hasSound = ios.sound === IOSNotificationSetting.ENABLED;
      return {
        notifications: isGranted ? "granted" : "denied",
        notificationSounds: isGranted && hasSound ? "granted" : "denied",
      };
    },

    async requestPermission() {
      await notifee.requestPermission({ badge: false, carPlay: false });
    },

    async readTriggers() {
      // Pending first: a notification that is delivered between the reads is then in both lists.
      const pending = await notifee.getTriggerNotifications();
      const delivered = await notifee.getDisplayedNotifications();
      return [...pending, ...delivered]
        .map(({ notification }) => notification)
        .sort((a, b) => (String(a.id) < String(b.id) ? -1 : 1))
        .map(({ data }) => data?.trigger)
        .filter((triggerJson) => typeof triggerJson === "string")
        .map((triggerJson): Trigger => JSON.parse(triggerJson));
    },

    removeDeliveredNotifications: () => notifee.cancelDisplayedNotifications(),

    async reconcileNotifications(notifications) {
      const timeZone = clock.getTimeZone();
      const requests = notifications.map((notification) =>
        createRequest(notification, timeZone),
      );
      const requestIds = requests.map(({ id }) => id);
      const pendingIds = await notifee.getTriggerNotificationIds();
      const missingRequests = requests.filter(
        ({ id }) => !pendingIds.includes(id),
      );
      const obsoleteIds = pendingIds
        .filter((id) => !requestIds.includes(id))
        .sort();
      const freeCount = MAX_NOTIFICATION_COUNT - pendingIds.length;

      // Adding precedes cancelling, so a process that ends here still leaves alerts scheduled.
      try {
        for (const [index, request] of missingRequests.entries()) {
          if (index >= freeCount) {
            await notifee.cancelTriggerNotifications(obsoleteIds.splice(-1));
          }
          await addRequest(request);
        }
      } finally {
        if (obsoleteIds.length > 0) {
          await notifee.cancelTriggerNotifications(obsoleteIds);
        }
      }
    },
  };
}
