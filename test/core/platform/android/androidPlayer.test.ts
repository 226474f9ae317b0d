import { createAndroidPlayer } from "../../../../src/core/platform/android/androidPlayer";
import { createFakeClock } from "../../../fakes/fakeClock";
import { createFakeAlarmClock } from "./fakeAlarmClock";

let clock, nativeModule, player;

beforeEach(() => {
  clock = createFakeClock();
  nativeModule = createFakeAlarmClock(clock).nativeModule;
  player = createAndroidPlayer(nativeModule, clock);
});

test.each([
  ["arcade", "arcade"],
  ["unknown-tone", "first-light"],
])("play(%s) plays %s", (toneId, expectedToneId) => {
  player.play(toneId);
  expect(nativeModule.playTone).toHaveBeenCalledWith(expectedToneId);
});

test("does not send a volume change under 0.05", () => {
  player.setVolume(0.2);
  player.setVolume(0.24);
  expect(nativeModule.limitVolume.mock.calls).toEqual([[0.2]]);
});

describe.each([
  ["setVolume", "limitVolume", 1, 0.3],
  ["setVibrating", "setVibrating", true, false],
])("%s", (method, nativeMethod, value, otherValue) => {
  test("sends a changed value at once", () => {
    player[method](value);
    player[method](otherValue);
    expect(nativeModule[nativeMethod]).toHaveBeenLastCalledWith(otherValue);
  });

  test("sends an unchanged value once a second while timers are paused", () => {
    for (let callIndex = 0; callIndex < 100; callIndex++) {
      player[method](value);
      clock.advanceWithoutTimers(100);
    }
    expect(nativeModule[nativeMethod]).toHaveBeenCalledTimes(10);
  });

  test("sends an unchanged value again after stop", () => {
    player[method](value);
    player.stop();
    player[method](value);
    expect(nativeModule[nativeMethod]).toHaveBeenCalledTimes(2);
  });
});
