import { createAndroidPlayer } from "../../../src/core/platform/android/androidPlayer";
import { createIosAlarmPlayer } from "../../../src/core/platform/ios/alarmPlayer";
import { createSoundPlayer } from "../../../src/core/platform/soundPlayer";
import { TONES } from "../../../src/models/Tone";
import { startAppProcess } from "../../fakes/appProcess";
import { createFakeServices } from "../../fakes/fakeServices";
import { createFakeSoundLibrary } from "../../fakes/fakeSound";
import { flushPromises } from "../../fakes/flushPromises";
import { createFakeAlarmClock } from "./android/fakeAlarmClock";
import { createFakeIphone } from "./ios/fakeIphone";

// A system is the native side of one platform. It outlives each app process.

function createAndroidSystem({ clock }) {
  const { system, nativeModule, createScheduler } = createFakeAlarmClock(clock);
  const output = { toneId: null, volume: 1, isVibrating: false };
  const playerModule = {
    ...nativeModule,
    playTone: (toneId) => Object.assign(output, { toneId }),
    stopTone: () => Object.assign(output, { toneId: null, isVibrating: false }),
    limitVolume: (volume) => Object.assign(output, { volume }),
    setVibrating: (isVibrating) => Object.assign(output, { isVibrating }),
  };
  return {
    createAdapters: () => ({
      scheduler: createScheduler(),
      player: createAndroidPlayer(playerModule, clock),
    }),
    getOutput: () => output,
    getNextAlertMs: system.getNextTriggerMs,
    deliverAlerts: () => system.fireDueTriggers(),
  };
}

function createIosSystem({ clock, logError }, alarmKitMode) {
  const iphone = createFakeIphone(alarmKitMode, clock);
  iphone.logError.mockImplementation(logError);
  const { Sound, finishLoading, getPlayingSounds } = createFakeSoundLibrary();
  let isVibrating = false;
  const vibration = {
    vibrate: () => (isVibrating = true),
    cancel: () => (isVibrating = false),
  };
  return {
    createAdapters: () => ({
      ...iphone.launchApp(),
      player: createIosAlarmPlayer(
        createSoundPlayer(Sound, "Playback", logError),
        vibration,
      ),
    }),
    getOutput() {
      finishLoading();
      const [sound] = getPlayingSounds();
      const tone = TONES.find(({ file }) => sound?.path.endsWith(file));
      return { toneId: tone?.id ?? null, volume: sound?.volume, isVibrating };
    },
    getNextAlertMs: iphone.getNextAlertMs,
    deliverAlerts() {
      const alarms = iphone.manager.getAlertingAlarms();
      // The alert ends here, so that the next call does not report it again.
      alarms.forEach(({ id }) => iphone.alarmKit.stopAlarm(id));
      return [...alarms, ...iphone.center.deliverDue()];
    },
  };
}

export const SYSTEMS = [
  ["Android", createAndroidSystem],
  ...["granted", "unsupported"].map((mode) => [
    `iOS with AlarmKit ${mode}`,
    (services) => createIosSystem(services, mode),
  ]),
];

/** Runs the app, without its screens, on the scheduler and player adapters of a platform. */
export function createPhone(createSystem, now) {
  const services = createFakeServices({ now });
  const { clock, motion, loggedErrors } = services;
  const system = createSystem(services);

  /** Returns the system alerts that came due on the way. */
  async function advanceTo(atMs) {
    clock.advance(atMs - clock.getNowMs());
    const alerts = system.deliverAlerts();
    await flushPromises();
    return alerts;
  }

  return {
    clock,
    motion,
    loggedErrors,
    advanceTo,
    getOutput: system.getOutput,
    getNextAlertMs: system.getNextAlertMs,
    async launchApp() {
      const app = startAppProcess(
        { ...services, ...system.createAdapters() },
        () => {},
      );
      await flushPromises();
      return app;
    },
  };
}
