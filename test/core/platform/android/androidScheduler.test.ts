import { getNotificationStatus } from "../../../../src/models/Permission";
import { buildScheduledAlarm } from "../../../fakes/builders";
import { createFakeClock } from "../../../fakes/fakeClock";
import { describeSchedulerContract } from "../schedulerContract";
import { createFakeAlarmClock } from "./fakeAlarmClock";

describeSchedulerContract((clock) => {
  const android = createFakeAlarmClock(clock);
  return {
    launchApp: android.createScheduler,
    deliverDueTriggers: android.system.fireDueTriggers,
    setNotificationPermission: android.setNotificationPermission,
  };
});

describe("createAndroidScheduler", () => {
  let android, scheduler;

  function getStatusWith(capabilities) {
    Object.assign(android.capabilities, capabilities);
    return scheduler.getStatus();
  }

  beforeEach(() => {
    android = createFakeAlarmClock(createFakeClock());
    scheduler = android.createScheduler();
  });

  test.each([
    [30, []],
    [31, ["exactAlarms"]],
    [32, ["exactAlarms"]],
    [33, []],
    [34, ["fullScreen"]],
  ])("on API %i, reports the extra permissions %j", async (apiLevel, kinds) => {
    const permissions = await getStatusWith({ apiLevel });
    expect(Object.keys(permissions)).toEqual([
      "notifications",
      "alarmChannel",
      ...kinds,
    ]);
  });

  test.each([
    [32, "denied"],
    [33, "undetermined"],
  ])(
    "on API %i, reports notifications that were never enabled as %s",
    async (apiLevel, status) => {
      android.setNotificationPermission("undetermined");
      expect((await getStatusWith({ apiLevel })).notifications).toBe(status);
    },
  );

  test.each([
    ["alarmChannel", "denied", { isChannelEnabled: false }],
    ["exactAlarms", "denied", { apiLevel: 31, canScheduleExactAlarms: false }],
    ["fullScreen", "granted", { canUseFullScreenIntent: false }],
  ])(
    "with %s denied, the combined status is %s",
    async (kind, status, capabilities) => {
      const permissions = await getStatusWith(capabilities);
      expect(permissions[kind]).toBe("denied");
      expect(getNotificationStatus(permissions)).toBe(status);
    },
  );

  test("reports denied after the user declines the prompt", async () => {
    android.setNotificationPermission("undetermined");
    android.system.promptAnswer = "denied";
    await scheduler.requestPermission();
    expect((await scheduler.getStatus()).notifications).toBe("denied");
  });

  test.each(["granted", "denied"])(
    "shows no prompt when %s",
    async (status) => {
      android.setNotificationPermission(status);
      await scheduler.requestPermission();
      expect(android.showPrompt).not.toHaveBeenCalled();
    },
  );

  test("opens the settings page of the given permission", async () => {
    await scheduler.openSystemSettings("alarmChannel");
    expect(android.system.openedSettings).toEqual(["alarmChannel"]);
  });

  test("rejects when native code cannot persist a trigger", async () => {
    android.nativeModule.upsertTriggers.mockRejectedValue(new Error("ENOSPC"));
    await expect(scheduler.schedule(buildScheduledAlarm())).rejects.toThrow(
      "ENOSPC",
    );
  });
});
