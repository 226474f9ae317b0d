import { createEmitter } from "../../../../dev/fakes/emitter";
import { startRuntime } from "../../../../src/app/startRuntime";
import { createAndroidPlayer } from "../../../../src/core/platform/android/androidPlayer";
import { getAllTriggers } from "../../../../src/core/scheduling/triggers";
import { INITIAL_SETTINGS } from "../../../../src/models/Settings";
import { createFakeServices } from "../../../fakes/fakeServices";
import { flushPromises } from "../../../fakes/flushPromises";
import { START_TIME } from "../schedulerFixtures";
import { createFakeAlarmClock } from "./fakeAlarmClock";

/** Runs the app's logic on the Android adapters. No timer ever runs, as with the display off. */
export async function createAndroidRuntime(alarms) {
  const settings = { ...INITIAL_SETTINGS, notificationStatus: "granted" };
  const services = createFakeServices({ now: START_TIME, alarms, settings });
  const { clock } = services;
  const android = createFakeAlarmClock(clock);
  const motion = createEmitter();
  await android.system.replaceTriggers(getAllTriggers(alarms, []));

  return {
    ...android,
    getStoredSessions: () => services.store.getValue("sessions"),
    /** Returns the commands. */
    async launchApp() {
      const { commands } = startRuntime({
        ...services,
        motion,
        scheduler: android.createScheduler(),
        player: createAndroidPlayer(android.nativeModule, clock),
      });
      await flushPromises();
      return commands;
    },
    async advanceTo(time) {
      clock.advanceWithoutTimers(Date.parse(time) - clock.getNowMs());
      android.system.fireDueTriggers();
      await flushPromises();
    },
    async emitSamples(samples) {
      for (const [index, sample] of samples.entries()) {
        clock.advanceWithoutTimers(sample.t - (samples[index - 1] ?? sample).t);
        motion.emit({ ...sample, t: clock.getMonotonicMs() });
        await flushPromises();
      }
    },
  };
}
