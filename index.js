import "react-native-get-random-values";

import {
  activateKeepAwake,
  deactivateKeepAwake,
} from "@sayem314/react-native-keep-awake";
import { AppRegistry, Platform } from "react-native";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import * as sensors from "react-native-sensors";

import { name as appName } from "./app.json";
import { App } from "./src/app/App";
import { createAlarmServices } from "./src/core/platform/alarmServices";
import { deviceClock } from "./src/core/platform/deviceClock";
import { deviceLifecycle } from "./src/core/platform/deviceLifecycle";
import { deviceStore } from "./src/core/platform/deviceStore";
import { createSensorMotionSource } from "./src/core/platform/sensorMotionSource";

const logError = (operation, error) =>
  console.warn(`${operation} failed`, error);

const deviceServices = {
  store: deviceStore,
  clock: deviceClock,
  lifecycle: deviceLifecycle,
  motion: createSensorMotionSource(sensors, Platform.OS, logError),
  keepAwake: { activate: activateKeepAwake, deactivate: deactivateKeepAwake },
  logError,
};

const services = { ...deviceServices, ...createAlarmServices(deviceServices) };

const Root = () => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App services={services} />
  </SafeAreaProvider>
);

AppRegistry.registerComponent(appName, () => Root);
