import { loadStatusAtom } from "../../src/atoms/dataAtoms";
import { testSessionAtom } from "../../src/atoms/sessionAtoms";
import { createFakePhone } from "../fakes/fakePhone";
import { SYSTEM_ACTIONS, USER_ACTIONS } from "./actions";

const ACTIONS = { ...USER_ACTIONS, ...SYSTEM_ACTIONS };

async function takeSnapshot(phone, startMs) {
  const { clock, store, scheduler, failingSchedulerMethods } = phone;
  const hasFault =
    store.failsOnRead ||
    store.failsOnWrite !== false ||
    failingSchedulerMethods.length > 0;
  return {
    nowMs: clock.getNowMs(),
    correctNowMs: startMs + clock.getMonotonicMs(),
    timeZone: clock.getTimeZone(),
    isGranted: scheduler.permissions.notifications === "granted",
    /** The app has started, and nothing keeps it from being up to date. */
    isHealthy: phone.isAppRunning() && !hasFault,
    failingSchedulerMethods,
    stored: {
      alarms: store.getValue("alarms") ?? [],
      sessions: store.getValue("sessions") ?? [],
    },
    /** Null while no process runs. */
    app: phone.isAppRunning()
      ? {
          isLoaded: phone.readAtom(loadStatusAtom) === "ready",
          isTestRinging: phone.readAtom(testSessionAtom) !== null,
          alarms: phone.getAlarms(),
          sessions: phone.getSessions(),
        }
      : null,
    triggers: scheduler.getTriggers(),
    unfinishedRings: await scheduler.getRings(),
    firedRings: [...phone.firedRings],
    outputs: {
      tone: phone.player.toneId !== null,
      sensor: phone.motion.getSubscriberCount() > 0,
      keepAwake: phone.keepAwake.isActive,
    },
  };
}

/** Runs the actions on a new phone. Returns a transition for each: { action, result, before, after }. */
export async function runScenario({ now, timeZone, drafts, actions }) {
  const phone = createFakePhone({
    now,
    timeZone,
    permissions: { notifications: "undetermined" },
  });
  const transitions = [];
  let before = await takeSnapshot(phone, Date.parse(now));

  async function runAction({ alarmIndex, ...action }) {
    if (alarmIndex !== undefined) {
      action.alarmId =
        before.stored.alarms[alarmIndex]?.id ?? `alarm-${transitions.length}`;
    }
    if (action.type in USER_ACTIONS && !phone.isAppRunning()) {
      await runAction({ type: "launchApp" });
    }
    phone.terminateAppAfter(action.terminateAfter ?? Infinity);
    const result = await ACTIONS[action.type](phone, action, before);
    const after = await takeSnapshot(phone, Date.parse(now));
    transitions.push({ action, result, before, after });
    before = after;
  }

  for (const [alarmIndex, draft] of drafts.entries()) {
    await runAction({ type: "saveAlarm", alarmIndex, draft });
  }
  for (const action of actions) {
    await runAction(action);
  }
  await runAction({ type: "terminateApp" });
  await runAction({ type: "setFault", fault: {} });
  await runAction({ type: "launchApp" });
  return transitions;
}
