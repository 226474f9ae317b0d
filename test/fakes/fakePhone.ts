import {
  createShakeSamples,
  createWalkSamples,
} from "../../dev/motion/syntheticSamples";
import { alarmListAtom, sessionListAtom } from "../../src/atoms/dataAtoms";
import type { Ring } from "../../src/core/scheduling/ring";
import { startAppProcess } from "./appProcess";
import { createFakeServices, type FakeServicesOptions } from "./fakeServices";
import { flushPromises } from "./flushPromises";

const TIMER_RESOLUTION_MS = 250;

/** The fake services, an app process without screens, and what a user and the system do to both. */
export function createFakePhone(options?: FakeServicesOptions) {
  const services = createFakeServices(options);
  const { clock, scheduler, lifecycle, motion } = services;
  let app: ReturnType<typeof startAppProcess> | null = null;

  function beforeCall(method, argument) {
    if (!method.startsWith("get")) {
      if (phone.sideEffects.length >= phone.maxSideEffectCount) {
        return phone.terminateApp();
      }
      phone.sideEffects.push(method === "save" ? `save ${argument}` : method);
    }
    if (phone.failingSchedulerMethods.includes(method)) {
      throw new Error(`scheduler.${method} failed`);
    }
  }

  const phone = {
    ...services,
    /** Each attempted write and scheduler change, such as "save alarms" or "cancel". */
    sideEffects: [] as string[],
    maxSideEffectCount: Infinity,
    failingSchedulerMethods: [] as string[],
    /** Each ring that a trigger has started. */
    firedRings: [] as Ring[],

    get commands() {
      return app.commands;
    },
    isAppRunning: () => app !== null,
    readAtom: (atom) => app.state.get(atom),
    getAlarms: () => phone.readAtom(alarmListAtom),
    getSessions: () => phone.readAtom(sessionListAtom),
    getFireTimes: () =>
      phone.firedRings.map(({ startedAtMs }) => new Date(startedAtMs).toJSON()),
    getNextTriggerTime: () =>
      new Date(scheduler.getNextTriggerMs() ?? NaN).toJSON(),

    /** Starts a new process, after terminating the current one. */
    async launchApp() {
      app?.terminateProcess();
      app = startAppProcess(services, beforeCall);
      await flushPromises();
    },
    terminateApp() {
      app?.terminateProcess();
      app = null;
      phone.maxSideEffectCount = Infinity;
    },
    /** Lets sideEffectCount more side effects happen, and terminates the process at the next one. */
    terminateAppAfter(sideEffectCount) {
      phone.maxSideEffectCount = phone.sideEffects.length + sideEffectCount;
    },

    /** Delivers a ring whether or not a trigger is due, as a tap on its notification does. */
    async deliverRing(ring) {
      scheduler.fireRing(ring);
      await flushPromises();
    },
    async fireDueTriggers() {
      phone.firedRings.push(...scheduler.fireDueTriggers());
      await flushPromises();
    },
    /** Fires each trigger on time. The app's timers run only then and at the end, as in a suspended process. */
    async advanceTo(time) {
      const endMs = new Date(time).getTime();
      while (clock.getNowMs() < endMs) {
        const nextMs = Math.min(scheduler.getNextTriggerMs() ?? endMs, endMs);
        clock.advanceWithoutTimers(nextMs - clock.getNowMs());
        await phone.fireDueTriggers();
        clock.advanceTime(0);
        await flushPromises();
      }
    },
    /** Runs each of the app's timers on time, and fires no trigger. */
    async runTimers(durationMs) {
      const endMs = clock.getMonotonicMs() + durationMs;
      while (clock.getMonotonicMs() < endMs) {
        clock.advanceTime(
          Math.min(endMs - clock.getMonotonicMs(), TIMER_RESOLUTION_MS),
        );
        await flushPromises();
      }
    },
    /** Leaves the app closed. */
    async powerOffUntil(time) {
      phone.terminateApp();
      clock.advanceWithoutTimers(new Date(time).getTime() - clock.getNowMs());
      await phone.fireDueTriggers();
    },
    async setTime(time) {
      clock.setTime(time);
      await phone.fireDueTriggers();
    },
    async setTimeZone(timeZone) {
      clock.setTimeZone(timeZone);
      await phone.fireDueTriggers();
    },
    /** Leaves the app for the system settings, and returns. */
    async setPermissions(change) {
      lifecycle.setForeground(false);
      scheduler.permissions = { ...scheduler.permissions, ...change };
      lifecycle.setForeground(true);
      await flushPromises();
    },

    walkSteps: (stepCount) => motion.emitSamples(createWalkSamples(stepCount)),
    shakeOnce: () => motion.emitSamples(createShakeSamples()),
    async holdButton(durationMs) {
      app.commands.setHoldPressed(true);
      await phone.runTimers(durationMs);
      app.commands.setHoldPressed(false);
    },
  };
  return phone;
}

/** Returns a phone whose app has finished its start-up. */
export async function startFakePhone(options?: FakeServicesOptions) {
  const phone = createFakePhone(options);
  await phone.launchApp();
  return phone;
}
