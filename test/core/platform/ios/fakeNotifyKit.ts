import { toInstantMs, toLocalMs } from "../../../../src/core/time/localTime";

const AUTHORIZATION_CODES = { undetermined: -1, denied: 0, granted: 1 };

/** The part of react-native-notify-kit that the app uses, over a model of iOS's notification center. */
export function createFakeNotifyKit(clock) {
  const center = {
    status: "granted",
    hasSound: true,
    pending: new Map(),
    delivered: new Map(),
    maxPendingCount: 0,

    /** The method of the app's native module. */
    async setNotificationInstant(id, atMs) {
      const request = center.pending.get(id);
      if (request) {
        request.trigger = { timestamp: atMs };
      }
    },

    /** Delivers each due notification and returns them. */
    deliverDueNotifications() {
      const dueRequests = [...center.pending.values()].filter(
        ({ trigger }) => trigger.timestamp <= clock.getNowMs(),
      );
      for (const request of dueRequests) {
        center.pending.delete(request.notification.id);
        center.delivered.set(request.notification.id, request);
      }
      return dueRequests;
    },
  };

  /** notify-kit gives iOS the local date and time of the timestamp, without a zone. */
  function createCalendarTrigger(timestamp) {
    const localMs = toLocalMs(timestamp, clock.getTimeZone());
    return {
      get timestamp() {
        return toInstantMs(localMs, clock.getTimeZone());
      },
    };
  }

  const notifee = {
    getNotificationSettings: jest.fn(async () => ({
      authorizationStatus: AUTHORIZATION_CODES[center.status],
      ios: { sound: center.hasSound ? 1 : 0 },
    })),
    async requestPermission() {
      center.status = center.status === "denied" ? "denied" : "granted";
    },
    createTriggerNotification: jest.fn(async (notification, { timestamp }) => {
      if (timestamp <= clock.getNowMs()) {
        throw new Error("'trigger.timestamp' date must be in the future.");
      }
      const trigger = createCalendarTrigger(timestamp);
      if (trigger.timestamp > clock.getNowMs()) {
        center.pending.set(notification.id, { notification, trigger });
      }
      center.maxPendingCount = Math.max(
        center.maxPendingCount,
        center.pending.size,
      );
    }),
    getTriggerNotificationIds: async () => [...center.pending.keys()],
    getTriggerNotifications: jest.fn(async () => [...center.pending.values()]),
    getDisplayedNotifications: async () => [...center.delivered.values()],
    cancelTriggerNotifications: jest.fn(async (ids) =>
      ids.forEach((id) => center.pending.delete(id)),
    ),
    cancelDisplayedNotifications: async () => center.delivered.clear(),
  };

  const library = {
    default: notifee,
    AuthorizationStatus: { NOT_DETERMINED: -1, AUTHORIZED: 1 },
    IOSNotificationSetting: { ENABLED: 1 },
    TriggerType: { TIMESTAMP: 0 },
  };
  return { center, notifee, library };
}
