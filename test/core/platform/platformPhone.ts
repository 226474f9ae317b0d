import { createWalkSamples } from "../../../dev/motion/syntheticSamples";
import { createAndroidPlayer } from "../../../src/core/platform/android/androidPlayer";
import { createIosAlarmPlayer } from "../../../src/core/platform/ios/alarmPlayer";
import { createSoundPlayer } from "../../../src/core/platform/soundPlayer";
import { TONES } from "../../../src/models/Tone";
import { startAppProcess } from "../../fakes/appProcess";
import {
  createFakeServices,
  type FakeServicesOptions,
} from "../../fakes/fakeServices";
import { createFakeSoundLibrary } from "../../fakes/fakeSound";
import { flushPromises } from "../../fakes/flushPromises";
import { createFakeAlarmClock } from "./android/fakeAlarmClock";
import { createFakeIphone } from "./ios/fakeIphone";

// A system is the native side of one platform. It outlives each app process.

export function createAndroidSystem({ clock }) {
  const android = createFakeAlarmClock(clock);
  return {
    android,
    createAdapters: () => ({
      scheduler: android.createScheduler(),
      player: createAndroidPlayer(android.nativeModule, clock),
    }),
    getOutput: () => android.output,
    getNextAlertMs: android.system.getNextTriggerMs,
    deliverAlerts: android.system.fireDueTriggers,
  };
}

export function createIosSystem({ clock, logError }, alarmKitMode) {
  const iphone = createFakeIphone(alarmKitMode, clock);
  iphone.logError.mockImplementation(logError);
  const soundLibrary = createFakeSoundLibrary();
  let isVibrating = false;
  const vibration = {
    vibrate: () => (isVibrating = true),
    cancel: () => (isVibrating = false),
  };

  function getPlayingSounds() {
    soundLibrary.finishLoading();
    return soundLibrary.getPlayingSounds();
  }

  return {
    iphone,
    getPlayingSounds,
    createAdapters: () => ({
      ...iphone.launchApp(),
      player: createIosAlarmPlayer(
        createSoundPlayer(soundLibrary.Sound, "Playback", logError),
        vibration,
      ),
    }),
    getOutput() {
      const [sound] = getPlayingSounds();
      const tone = TONES.find(({ file }) => sound?.path.endsWith(file));
      return { toneId: tone?.id ?? null, volume: sound?.volume, isVibrating };
    },
    getNextAlertMs: iphone.getNextAlertMs,
    deliverAlerts() {
      const alarms = iphone.manager.getAlertingAlarms();
      // The alert ends here, so that the next call does not report it again.
      alarms.forEach(({ id }) => iphone.alarmKit.stopAlarm(id));
      return [...alarms, ...iphone.center.deliverDueNotifications()];
    },
  };
}

/** Runs the app, without its screens, on the scheduler and player adapters of a platform. */
export function createPlatformPhone(
  createSystem,
  options?: FakeServicesOptions,
) {
  const services = createFakeServices(options);
  const { clock, store, motion, loggedErrors } = services;
  const { createAdapters, deliverAlerts, ...system } = createSystem(services);

  return {
    ...system,
    clock,
    store,
    motion,
    loggedErrors,
    async launchApp() {
      const app = startAppProcess({ ...services, ...createAdapters() });
      await flushPromises();
      return app;
    },
    /** Returns the system alerts that became due. */
    async advanceTo(time) {
      clock.advanceTime(new Date(time).getTime() - clock.getNowMs());
      const alerts = deliverAlerts();
      await flushPromises();
      return alerts;
    },
    walkSteps: (stepCount) => motion.emitSamples(createWalkSamples(stepCount)),
  };
}
