import AsyncStorage from "@react-native-async-storage/async-storage";
import { AppState } from "react-native";
import { getTimeZone, uses24HourClock } from "react-native-localize";

import { deviceClock } from "../../../src/core/platform/deviceClock";
import { deviceLifecycle } from "../../../src/core/platform/deviceLifecycle";
import { deviceStore } from "../../../src/core/platform/deviceStore";
import { HOUR_MS } from "../../fakes/durations";

const handler = jest.fn();

const shiftWallClock = (offsetMs) => jest.setSystemTime(Date.now() + offsetMs);

describe("deviceClock", () => {
  beforeEach(() => {
    getTimeZone.mockReturnValue("Europe/Berlin");
    uses24HourClock.mockReturnValue(true);
  });

  test("getNowMs follows the wall clock", () => {
    jest.setSystemTime(HOUR_MS);

    expect(deviceClock.getNowMs()).toBe(HOUR_MS);
  });

  test("getMonotonicMs measures elapsed time across a wall clock change", () => {
    const startMs = deviceClock.getMonotonicMs();

    shiftWallClock(-HOUR_MS);
    jest.advanceTimersByTime(500);

    expect(deviceClock.getMonotonicMs() - startMs).toBe(500);
  });

  test("getTimeZone reads the zone from Intl on each call", () => {
    jest
      .spyOn(Intl.DateTimeFormat.prototype, "resolvedOptions")
      .mockReturnValueOnce({ timeZone: "Europe/Berlin" })
      .mockReturnValueOnce({ timeZone: "Asia/Tokyo" });

    expect(deviceClock.getTimeZone()).toBe("Europe/Berlin");
    expect(deviceClock.getTimeZone()).toBe("Asia/Tokyo");
  });

  test("uses24HourClock follows the system setting", () => {
    uses24HourClock.mockReturnValue(false);

    expect(deviceClock.uses24HourClock()).toBe(false);
  });

  test("startTimer calls the handler once, after delayMs", () => {
    deviceClock.startTimer(1_000, handler);

    jest.advanceTimersByTime(999);
    expect(handler).not.toHaveBeenCalled();
    jest.advanceTimersByTime(10_000);
    expect(handler).toHaveBeenCalledTimes(1);
  });

  test("a cancelled timer does not call its handler", () => {
    const cancelTimer = deviceClock.startTimer(1_000, handler);

    cancelTimer();
    jest.advanceTimersByTime(1_000);

    expect(handler).not.toHaveBeenCalled();
  });

  test.each([
    ["a forward clock change", () => shiftWallClock(HOUR_MS)],
    ["a backward clock change", () => shiftWallClock(-HOUR_MS)],
    ["a zone change", () => getTimeZone.mockReturnValue("Asia/Tokyo")],
    ["an hour format change", () => uses24HourClock.mockReturnValue(false)],
  ])("onChange reports %s once", (_, applyChange) => {
    deviceClock.onChange(handler);

    applyChange();
    jest.advanceTimersByTime(10_000);

    expect(handler).toHaveBeenCalledTimes(1);
  });

  test("onChange ignores elapsed time and a correction of 1 s", () => {
    deviceClock.onChange(handler);

    shiftWallClock(1_000);
    jest.advanceTimersByTime(60_000);

    expect(handler).not.toHaveBeenCalled();
  });

  test("onChange reports nothing after unsubscribing", () => {
    const unsubscribe = deviceClock.onChange(handler);

    unsubscribe();
    shiftWallClock(HOUR_MS);
    jest.advanceTimersByTime(10_000);

    expect(handler).not.toHaveBeenCalled();
  });
});

describe("deviceLifecycle", () => {
  const APP_STATES = [
    ["active", true],
    ["inactive", false],
    ["background", false],
  ];

  test.each(APP_STATES)("isForeground in state %s is %s", (state, expected) => {
    AppState.currentState = state;

    expect(deviceLifecycle.isForeground()).toBe(expected);
  });

  test.each(APP_STATES)(
    "onChange reports state %s as %s",
    (state, expected) => {
      deviceLifecycle.onChange(handler);
      const [eventName, listener] = AppState.addEventListener.mock.lastCall;

      listener(state);

      expect(eventName).toBe("change");
      expect(handler.mock.calls).toEqual([[expected]]);
    },
  );

  test("unsubscribing removes the listener", () => {
    const unsubscribe = deviceLifecycle.onChange(handler);
    const subscription = AppState.addEventListener.mock.results[0].value;

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});

describe("deviceStore", () => {
  beforeEach(() => AsyncStorage.clear());

  test("save writes the text under the same AsyncStorage key", async () => {
    await deviceStore.save("alarms", '["🌅"]');

    expect(await AsyncStorage.getItem("alarms")).toBe('["🌅"]');
  });

  test("load returns the stored text without parsing it", async () => {
    await AsyncStorage.setItem("alarms", "not JSON");

    expect(await deviceStore.load("alarms")).toBe("not JSON");
  });

  test("load returns null after remove", async () => {
    await deviceStore.save("alarms", "[]");

    await deviceStore.remove("alarms");

    expect(await deviceStore.load("alarms")).toBeNull();
  });

  test.each([
    ["load", "getItem"],
    ["save", "setItem"],
    ["remove", "removeItem"],
  ])("%s rejects when %s fails", async (method, libraryMethod) => {
    const error = new Error("storage is unavailable");
    jest.spyOn(AsyncStorage, libraryMethod).mockRejectedValueOnce(error);

    await expect(deviceStore[method]("alarms", "[]")).rejects.toBe(error);
  });
});
