import { NativeModules } from "react-native";

import { createAlarmServices } from "../../../../src/core/platform/alarmServices.ios";
import { buildScheduledAlarm, FIRST_RING_TIME } from "../../../fakes/builders";
import { createFakeClock, START_TIME } from "../../../fakes/fakeClock";
import { flushPromises } from "../../../fakes/flushPromises";

// Only the native modules are replaced, so each library's JavaScript validates the adapter's calls.
jest.mock("react-native", () => {
  const settings = { authorizationStatus: 1, ios: { sound: 1 } };
  const nativeModules = {
    SunstepAlarmKit: { getAuthorizationStatus: async () => "unsupported" },
    NotifeeApiModule: {
      requestPermission: jest.fn(async () => settings),
      getNotificationSettings: async () => settings,
      getTriggerNotifications: async () => [],
      getTriggerNotificationIds: async () => ["obsolete-id"],
      getDisplayedNotifications: async () => [],
      createTriggerNotification: jest.fn(async () => {}),
      cancelTriggerNotificationsWithIds: jest.fn(async () => {}),
      cancelDisplayedNotifications: async () => {},
    },
    RNSound: {
      getDirectories: () => ({ MainBundlePath: "/Sunstep.app" }),
      prepare: jest.fn((path, key, options, onLoad) =>
        queueMicrotask(() => onLoad(null, {})),
      ),
      setCategory: jest.fn(),
      setNumberOfLoops: jest.fn(),
      setVolume: jest.fn(),
      play: jest.fn(),
    },
  };
  return {
    Platform: { OS: "ios", select: (options) => options.ios },
    NativeModules: nativeModules,
    TurboModuleRegistry: { getEnforcing: (name) => nativeModules[name] },
    NativeEventEmitter: jest.fn(() => ({ addListener: jest.fn() })),
  };
});

global.__DEV__ = true;

const { NotifeeApiModule, RNSound } = NativeModules;
let services;

beforeEach(() => {
  jest.clearAllMocks();
  // notify-kit compares each timestamp with Date.now.
  jest.spyOn(Date, "now").mockReturnValue(Date.parse(START_TIME));
  services = createAlarmServices({
    clock: createFakeClock(START_TIME),
    lifecycle: { isForeground: () => true },
    logError: jest.fn(),
  });
});

test("requests alerts and sounds, but no badge", async () => {
  await services.scheduler.requestPermission();

  expect(NotifeeApiModule.requestPermission).toHaveBeenCalledWith(
    expect.objectContaining({ alert: true, sound: true, badge: false }),
  );
});

test("creates a one-time notification with the translated text", async () => {
  await services.scheduler.schedule(buildScheduledAlarm());

  expect(
    NotifeeApiModule.createTriggerNotification.mock.calls[0],
  ).toMatchObject([
    {
      title: "Alarm",
      ios: { sound: "first_light.wav", interruptionLevel: "timeSensitive" },
    },
    { timestamp: Date.parse(FIRST_RING_TIME), repeatFrequency: -1 },
  ]);
});

test("cancels obsolete notifications by id", async () => {
  await services.scheduler.replaceTriggers([]);

  expect(
    NotifeeApiModule.cancelTriggerNotificationsWithIds,
  ).toHaveBeenCalledWith(["obsolete-id"]);
});

test("plays a ring in the category that ignores silent mode", () => {
  services.player.play("arcade");

  expect(RNSound.setCategory).toHaveBeenCalledWith("Playback", false);
});

test("passes all three arguments to the native setVolume", async () => {
  services.player.setVolume(0.2);

  services.player.play("arcade");
  await flushPromises();

  expect(RNSound.setVolume).toHaveBeenCalledWith(expect.any(Number), 0.2, 0.2);
});
