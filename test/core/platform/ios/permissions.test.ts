import { buildScheduledAlarm } from "../../../fakes/builders";
import { createFakeIphone } from "./fakeIphone";

test.each([
  ["undetermined", true, "undetermined"],
  ["denied", true, "denied"],
  ["granted", false, "denied"],
  ["granted", true, "granted"],
])(
  "with notifications %s and hasSound %s, reports notificationSounds %s",
  async (status, hasSound, expectedSoundStatus) => {
    const phone = createFakeIphone("unsupported");
    Object.assign(phone.center, { status, hasSound });

    expect(await phone.launchApp().scheduler.getStatus()).toStrictEqual({
      notifications: status,
      notificationSounds: expectedSoundStatus,
    });
  },
);

test.each(["granted", "denied", "undetermined"])(
  "reports systemAlarms %s",
  async (status) => {
    const { scheduler } = createFakeIphone(status).launchApp();

    expect((await scheduler.getStatus()).systemAlarms).toBe(status);
  },
);

test.each([
  ["granted", "undetermined", 1],
  ["denied", "undetermined", 0],
  ["granted", "denied", 0],
  ["granted", "unsupported", 0],
])(
  "with notifications %s and AlarmKit %s, shows %i AlarmKit prompts",
  async (notificationStatus, alarmKitMode, expectedCount) => {
    const phone = createFakeIphone(alarmKitMode);
    phone.center.status = notificationStatus;

    await phone.launchApp().scheduler.requestPermission();

    expect(phone.alarmKit.requestAuthorization).toHaveBeenCalledTimes(
      expectedCount,
    );
  },
);

test("opens the app's page in Settings", async () => {
  const phone = createFakeIphone("denied");

  await phone.launchApp().scheduler.openSystemSettings("systemAlarms");

  expect(phone.openSettings).toHaveBeenCalled();
});

test("schedules nothing while notifications are denied", async () => {
  const phone = createFakeIphone("granted");
  phone.center.status = "denied";

  await phone.launchApp().scheduler.schedule(buildScheduledAlarm());

  expect(phone.getScheduledIds()).toEqual([]);
});

test("reports no ring after notifications are revoked", async () => {
  const phone = createFakeIphone("granted");
  const { scheduler } = phone.launchApp();
  await scheduler.schedule(buildScheduledAlarm());
  phone.center.status = "denied";

  phone.advanceToRingSeconds(0);

  expect(await scheduler.getRings()).toEqual([]);
});
