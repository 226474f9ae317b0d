import { act, render, screen } from "@testing-library/react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import {
  createShakeSamples,
  createWalkSamples,
} from "../../dev/motion/syntheticSamples";
import { App } from "../../src/app/App";
import type { Alarm } from "../../src/models/Alarm";
import { buildAlarm } from "../fakes/builders";
import { createFakePhone } from "../fakes/fakePhone";
import type { FakeServicesOptions } from "../fakes/fakeServices";
import { flushPromises } from "../fakes/flushPromises";
import { WINDOW_METRICS } from "./windowMetrics";

const GOOD_MORNING_MS = 3_000;

/** Runs the action, the commands that it starts and the renders that follow. */
export async function runAction(action: () => unknown) {
  await act(async () => {
    await action();
    await flushPromises();
  });
}

/** A fake phone whose events also update the screens. */
export function createScreenPhone(options?: FakeServicesOptions) {
  const phone = createFakePhone(options);

  for (const name of [
    "advanceTo",
    "runTimers",
    "setPermissions",
    "setTimeZone",
  ]) {
    const runEvent = phone[name];
    phone[name] = (argument) => runAction(() => runEvent(argument));
  }

  /** Renders after each sample, as a phone does. The samples are 20 ms apart. */
  async function emitSamples(samples) {
    for (const sample of samples) {
      await act(() => phone.motion.emitSamples([sample]));
    }
  }

  return Object.assign(phone, {
    emitSamples,
    walkSteps: (stepCount) => emitSamples(createWalkSamples(stepCount)),
    /** Walks, and waits until "Good morning" closes. */
    async completeWalk(stepCount) {
      await phone.walkSteps(stepCount);
      await phone.runTimers(GOOD_MORNING_MS);
    },
    shakeOnce: () => emitSamples(createShakeSamples()),
    fireNextAlarm: () => phone.advanceTo(phone.scheduler.getNextTriggerMs()),
    setForeground: (isForeground) =>
      runAction(() => phone.lifecycle.setForeground(isForeground)),
    set24HourClock: (isEnabled) =>
      runAction(() => phone.clock.set24HourClock(isEnabled)),
  });
}

/** Resolves after start-up. */
export async function mountApp(services) {
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await act(flushPromises);
}

export async function renderApp(options?: FakeServicesOptions) {
  const phone = createScreenPhone(options);
  await mountApp(phone);
  return phone;
}

/** Renders the app with one alarm, and advances to its ring. */
export async function renderRingingApp(
  alarmOverrides?: Partial<Alarm>,
  options?: FakeServicesOptions,
) {
  const phone = await renderApp({
    ...options,
    alarms: [buildAlarm(alarmOverrides)],
  });
  await phone.fireNextAlarm();
  return phone;
}

/** Starts a new process on the phone's stored data. */
export function relaunchApp({ store }, now?: string) {
  screen.unmount();
  return renderApp({ ...Object.fromEntries(store.texts), now });
}
