import { createIosAlarmPlayer } from "../../../../src/core/platform/ios/alarmPlayer";

let tonePlayer, vibration, player;

beforeEach(() => {
  tonePlayer = { stop: jest.fn() };
  vibration = { vibrate: jest.fn(), cancel: jest.fn() };
  player = createIosAlarmPlayer(tonePlayer, vibration);
  player.setVibrating(true);
});

test("starts one repeating pattern for repeated setVibrating calls", () => {
  player.setVibrating(true);

  expect(vibration.vibrate.mock.calls).toEqual([[expect.any(Array), true]]);
});

test("cancels the pattern when setVibrating receives false", () => {
  player.setVibrating(false);

  expect(vibration.cancel).toHaveBeenCalledTimes(1);
});

test("stop ends the tone and the vibration", () => {
  player.stop();

  expect(tonePlayer.stop).toHaveBeenCalled();
  expect(vibration.cancel).toHaveBeenCalled();
});
