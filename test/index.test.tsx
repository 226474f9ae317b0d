import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, render } from "@testing-library/react-native";
import {
  AppRegistry,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from "react-native";

import { name as appName } from "../app.json";
import { createWalkSamples } from "../dev/motion/syntheticSamples";
import { deviceClock } from "../src/core/platform/deviceClock";
import { createFakeAlarmClock } from "./core/platform/android/fakeAlarmClock";
import { createFakeAlarmKit } from "./core/platform/ios/fakeAlarmKit";
import { createFakeNotifyKit } from "./core/platform/ios/fakeNotifyKit";
import { buildAlarm, buildSession, EVERY_DAY } from "./fakes/builders";
import { createFakeSoundLibrary } from "./fakes/fakeSound";
import { flushPromises } from "./fakes/flushPromises";
import { getAlarmRow, getHeading, getText } from "./support/queries";
import { WINDOW_METRICS } from "./support/windowMetrics";

const SENSOR_UNITS_PER_G = Platform.select({ android: 9.80665, ios: 1 });

const alarmClock = createFakeAlarmClock(deviceClock);
const { alarmKit, manager } = createFakeAlarmKit(
  deviceClock,
  "granted",
  Infinity,
);
const keepAwake = { activate: jest.fn(), deactivate: jest.fn() };

function installNativeModules() {
  const { center, library } = createFakeNotifyKit(deviceClock);
  library.default.onBackgroundEvent = jest.fn();
  jest.doMock("react-native-notify-kit", () => ({
    __esModule: true,
    ...library,
  }));
  jest.doMock("react-native-sound", () => createFakeSoundLibrary().Sound);

  Object.assign(NativeModules, {
    ...Platform.select({
      android: { AlarmClockAndroid: alarmClock.nativeModule },
      ios: {
        SunstepAlarmKit: {
          ...alarmKit,
          setNotificationInstant: center.setNotificationInstant,
        },
      },
    }),
    ReactNativeKCKeepAwake: keepAwake,
    RNCSafeAreaContext: {
      getConstants: () => ({ initialWindowMetrics: WINDOW_METRICS }),
    },
    RNSensorsAccelerometer: {
      isAvailable: async () => true,
      setUpdateInterval: jest.fn(),
      startUpdates: jest.fn(),
      stopUpdates: jest.fn(),
      addListener: jest.fn(),
      removeListeners: jest.fn(),
    },
  });
}

async function emitNativeSamples(samples) {
  for (const { z, t } of samples) {
    await act(async () => {
      DeviceEventEmitter.emit("RNSensorsAccelerometer", {
        x: 0,
        y: 0,
        z: z * SENSOR_UNITS_PER_G,
        timestamp: t,
      });
      await flushPromises();
    });
  }
}

// One test, because index.js creates its services once for each module registry.
test("the registered component resumes a stored ring, counts native samples and shows the list", async () => {
  const session = buildSession({ targetSteps: 10 });
  const alarm = buildAlarm({ label: "Exam", repeatDays: EVERY_DAY });
  jest.setSystemTime(Date.parse(session.firedAt));
  await AsyncStorage.setItem("alarms", JSON.stringify([alarm]));
  await AsyncStorage.setItem("sessions", JSON.stringify([session]));
  installNativeModules();
  const registerComponent = jest
    .spyOn(AppRegistry, "registerComponent")
    .mockReturnValue(appName);

  jest.requireActual("../index");
  const [registeredName, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();
  render(<Root />);
  await act(flushPromises);

  expect(registeredName).toBe(appName);
  expect(getText("0 / 10")).toBeOnTheScreen();
  expect(keepAwake.activate).toHaveBeenCalled();

  await emitNativeSamples(createWalkSamples(10));
  await act(() => jest.advanceTimersByTimeAsync(3_000));

  expect(getHeading("Alarms")).toBeOnTheScreen();
  expect(getAlarmRow()).toHaveAccessibleName(/^07:00 alarm · Exam/);
  expect(keepAwake.deactivate).toHaveBeenCalled();
  expect(
    Platform.OS === "android"
      ? alarmClock.system.getTriggers()
      : manager.getAlarms(),
  ).not.toHaveLength(0);
});
