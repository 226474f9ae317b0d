import { createEmitter } from "../../../../dev/fakes/emitter";
import { createWalkSamples } from "../../../../dev/motion/syntheticSamples";
import { startRuntime } from "../../../../src/app/startRuntime";
import { sessionListAtom } from "../../../../src/atoms/dataAtoms";
import { SAMPLE_INTERVAL_MS } from "../../../../src/core/motion/thresholds";
import { createIosAlarmPlayer } from "../../../../src/core/platform/ios/alarmPlayer";
import { createSoundPlayer } from "../../../../src/core/platform/soundPlayer";
import { createFakeSoundLibrary } from "../../../fakes/fakeSound";

/** Starts the app, without its screens, on the iOS adapters of a fake iPhone. */
export async function startAppProcess(phone, store) {
  const soundLibrary = createFakeSoundLibrary();
  const sampleEmitter = createEmitter();
  const createPlayer = () =>
    createSoundPlayer(soundLibrary.Sound, "Playback", phone.logError);
  const { state, commands } = startRuntime({
    ...phone.launchApp(),
    store,
    player: createIosAlarmPlayer(createPlayer(), {
      vibrate: jest.fn(),
      cancel: jest.fn(),
    }),
    previewPlayer: createPlayer(),
    motion: sampleEmitter,
    keepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  });

  async function waitUntilIdle() {
    await new Promise(setImmediate);
    soundLibrary.finishLoading();
  }
  await waitUntilIdle();

  return {
    commands,
    waitUntilIdle,
    getSessions: () => state.get(sessionListAtom),
    getPlayingSounds: soundLibrary.getPlayingSounds,
    async walkSteps(stepCount) {
      for (const sample of createWalkSamples(stepCount)) {
        phone.clock.advance(SAMPLE_INTERVAL_MS);
        sampleEmitter.emit({ ...sample, t: phone.clock.getMonotonicMs() });
        await waitUntilIdle();
      }
    },
  };
}
