// Runs the patched react-native-sensors package on a fake of its native module.
import { createEmitter } from "../../../dev/fakes/emitter";
import { createSensorMotionSource } from "../../../src/core/platform/sensorMotionSource";
import { flushPromises } from "../../fakes/flushPromises";

let readings, nativeSensor, sensors, onSample, onUnavailable, logError;

function subscribe(platformOs = "ios") {
  const source = createSensorMotionSource(sensors, platformOs, logError);
  return source.subscribe(onSample, onUnavailable);
}

async function emitReading(overrides = {}) {
  await flushPromises();
  if (nativeSensor.isRunning) {
    readings.emit({ x: 0, y: 0, z: 1, timestamp: 5_000, ...overrides });
  }
}

beforeEach(() => {
  readings = createEmitter();
  nativeSensor = {
    isRunning: false,
    isAvailable: jest.fn().mockResolvedValue(null),
    setUpdateInterval: jest.fn(),
    startUpdates: () => (nativeSensor.isRunning = true),
    stopUpdates: () => (nativeSensor.isRunning = false),
  };
  onSample = jest.fn();
  onUnavailable = jest.fn();
  logError = jest.fn();
  jest.resetModules();
  jest.doMock("react-native", () => ({
    NativeModules: { RNSensorsAccelerometer: nativeSensor },
    NativeEventEmitter: class {
      addListener(_eventName, handler) {
        return { remove: readings.subscribe(handler) };
      }
    },
  }));
  sensors = jest.requireActual("react-native-sensors");
});

test.each([
  ["android", 9.80665],
  ["ios", 1],
])("converts %s readings to g", async (platformOs, gravity) => {
  subscribe(platformOs);
  await emitReading({ x: gravity / 2, y: -gravity, z: 2 * gravity });
  expect(onSample).toHaveBeenCalledWith({ x: 0.5, y: -1, z: 2, t: 5_000 });
});

test("requests a 10 ms interval", () => {
  subscribe();
  expect(nativeSensor.setUpdateInterval).toHaveBeenCalledWith(10);
});

test("keeps t increasing across a backward clock change", async () => {
  subscribe();
  for (const timestamp of [5_000, 5_020, 1_000, 1_020]) {
    await emitReading({ timestamp });
  }
  const timesMs = onSample.mock.calls.map(([sample]) => sample.t);
  expect(timesMs).toEqual([5_000, 5_020, 5_030, 5_050]);
});

test("stops the sensor after the last subscriber unsubscribes", async () => {
  const unsubscribe = subscribe();
  await flushPromises();
  unsubscribe();
  expect(nativeSensor.isRunning).toBe(false);
});

test("does not start the sensor after an unsubscribe during the availability check", async () => {
  const unsubscribe = subscribe();
  unsubscribe();
  await flushPromises();
  expect(nativeSensor.isRunning).toBe(false);
});

test("adds one native listener after a resubscribe during the availability check", async () => {
  const unsubscribe = subscribe();
  unsubscribe();
  subscribe();
  await flushPromises();
  expect(readings.getHandlerCount()).toBe(1);
});

test("keeps emitting after an overlapping subscriber unsubscribes", async () => {
  const unsubscribe = subscribe();
  subscribe();
  await flushPromises();
  unsubscribe();
  await emitReading();
  expect(onSample).toHaveBeenCalledTimes(1);
});

describe("after a failed availability check", () => {
  beforeEach(async () => {
    nativeSensor.isAvailable.mockRejectedValue(new Error("no accelerometer"));
    subscribe();
    await flushPromises();
  });

  test("reports the sensor as unavailable", () => {
    expect(onUnavailable).toHaveBeenCalledTimes(1);
    expect(logError).toHaveBeenCalledTimes(1);
  });

  test("reports it to the next subscriber too", async () => {
    subscribe();
    await flushPromises();
    expect(onUnavailable).toHaveBeenCalledTimes(2);
  });

  test("emits to the next subscriber if the sensor has recovered", async () => {
    nativeSensor.isAvailable.mockResolvedValue(null);
    subscribe();
    await emitReading();
    expect(onSample).toHaveBeenCalledTimes(1);
  });
});
