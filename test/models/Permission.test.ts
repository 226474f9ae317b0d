import { getNotificationStatus } from "../../src/models/Permission";

test.each([
  [{}, "undetermined"],
  [{ notifications: "granted" }, "granted"],
  [{ notifications: "granted", alarmChannel: "denied" }, "denied"],
  [{ notifications: "undetermined", exactAlarms: "denied" }, "denied"],
  [{ notifications: "granted", systemAlarms: "denied" }, "granted"],
  [{ notifications: "granted", notificationSounds: "denied" }, "granted"],
] as const)(
  "the permissions %j combine to %s",
  (permissions, expectedStatus) => {
    expect(getNotificationStatus(permissions)).toBe(expectedStatus);
  },
);
