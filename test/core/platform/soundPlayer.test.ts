import { createSoundPlayer } from "../../../src/core/platform/soundPlayer";
import { createFakeSoundLibrary } from "../../fakes/fakeSound";
import { flushPromises } from "../../fakes/flushPromises";

let library, logError, player;

beforeEach(() => {
  library = createFakeSoundLibrary();
  logError = jest.fn();
  player = createSoundPlayer(library.Sound, "Alarm", logError);
});

function playAndLoad(toneId) {
  player.play(toneId);
  library.finishLoading();
}

test("loops the tone's file in the given category", () => {
  playAndLoad("music-box");

  expect(library.getPlayingSounds()).toMatchObject([
    { path: "/bundle/music_box.wav", category: "Alarm", loopCount: -1 },
  ]);
});

test("plays the default tone for an unknown toneId", () => {
  playAndLoad("unknown");

  expect(library.sounds[0].path).toBe("/bundle/first_light.wav");
});

test("starts at the volume that was set before play", () => {
  player.setVolume(0.2);

  playAndLoad("arcade");

  expect(library.sounds[0].volume).toBe(0.2);
});

test("changes the volume during playback", () => {
  playAndLoad("arcade");

  player.setVolume(0.3);

  expect(library.sounds[0].volume).toBe(0.3);
});

test("releases the previous tone when another one plays", () => {
  playAndLoad("arcade");

  playAndLoad("music-box");

  expect(library.sounds).toMatchObject([
    { state: "released" },
    { state: "playing" },
  ]);
});

test("releases a tone that was stopped while loading", () => {
  player.play("arcade");
  player.stop();

  library.finishLoading();

  expect(library.sounds[0].state).toBe("released");
});

test("keeps playing when another player stops", () => {
  const previewPlayer = createSoundPlayer(library.Sound, "Alarm", logError);
  previewPlayer.play("music-box");
  playAndLoad("arcade");

  previewPlayer.stop();

  expect(library.getPlayingSounds()).toMatchObject([
    { path: "/bundle/arcade.wav" },
  ]);
});

test("resumes at the next setVolume after an audio interruption", async () => {
  playAndLoad("arcade");
  library.sounds[0].pause();

  player.setVolume(1);
  await flushPromises();

  expect(library.sounds[0].state).toBe("playing");
});

test("does not resume an interrupted tone after stop", async () => {
  playAndLoad("arcade");
  library.sounds[0].pause();
  const play = jest.spyOn(library.sounds[0], "play");

  player.setVolume(1);
  player.stop();
  await flushPromises();

  expect(play).not.toHaveBeenCalled();
});

test("logs a load failure", () => {
  const error = { message: "resource not found" };
  player.play("arcade");

  library.finishLoading(error);

  expect(logError).toHaveBeenCalledWith("load tone arcade.wav", error);
});

test("logs the end of playback as a failure", () => {
  playAndLoad("arcade");

  library.sounds[0].onEnd(false);

  expect(logError).toHaveBeenCalledWith("play tone", expect.any(Error));
});
