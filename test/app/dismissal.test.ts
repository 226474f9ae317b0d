import {
  completedSessionAtom,
  ringSourceAtom,
} from "../../src/atoms/sessionAtoms";
import { EVERY_DAY } from "../fakes/builders";
import { getTimestamp, startRingingPhone } from "../fakes/phoneStates";

describe("walking", () => {
  test("keeps ringing one step short of the target", async () => {
    const phone = await startRingingPhone({ stepGoal: 40 });
    await phone.walkSteps(39);
    expect(phone.getSessions()).toMatchObject([
      { state: "ringing", stepsCounted: 39 },
    ]);
  });

  test("logs the session as dismissed and counts no step beyond the target", async () => {
    const phone = await startRingingPhone({ stepGoal: 40 });
    await phone.walkSteps(45);
    expect(phone.store.getValue("sessions")).toMatchObject([
      { state: "dismissed", stepsCounted: 40 },
    ]);
  });

  test("releases the tone, vibration, sensor, keep-awake and system ring", async () => {
    const phone = await startRingingPhone();
    await phone.walkSteps(30);
    expect(phone.player).toMatchObject({ toneId: null, isVibrating: false });
    expect(phone.motion.getSubscriberCount()).toBe(0);
    expect(phone.keepAwake.isActive).toBe(false);
    expect(await phone.scheduler.getRings()).toEqual([]);
  });

  test("disables a one-time alarm", async () => {
    const phone = await startRingingPhone();
    await phone.walkSteps(30);
    expect(phone.store.getValue("alarms")).toMatchObject([
      { enabled: false, scheduledIds: [] },
    ]);
    expect(phone.scheduler.getTriggers()).toEqual([]);
  });

  test("keeps a repeating alarm scheduled", async () => {
    const phone = await startRingingPhone({ repeatDays: EVERY_DAY });
    await phone.walkSteps(30);
    expect(phone.getNextTriggerTime()).toBe(getTimestamp("Tue 07:00"));
  });

  test("shows the completed session over the lock screen", async () => {
    const phone = await startRingingPhone();
    await phone.walkSteps(30);
    expect(phone.readAtom(completedSessionAtom).state).toBe("dismissed");
    expect(phone.scheduler.isLockScreenHeld).toBe(true);
  });

  test("closes the completed session and releases the lock screen after 3 s", async () => {
    const phone = await startRingingPhone();
    await phone.walkSteps(30);
    await phone.runTimers(3000);
    expect(phone.readAtom(ringSourceAtom)).toBeNull();
    expect(phone.scheduler.isLockScreenHeld).toBe(false);
  });
});

describe("the last step of a one-time alarm", () => {
  let phone;

  beforeEach(async () => {
    phone = await startRingingPhone({ stepGoal: 10 });
    await phone.walkSteps(9);
  });

  test("writes sessions before alarms", async () => {
    phone.store.writtenKeys = [];
    await phone.commands.recordProgress("step");
    expect(phone.store.writtenKeys).toEqual(["sessions", "alarms"]);
  });

  test("has its interrupted disable completed by the next start-up", async () => {
    phone.terminateAppAfter(1);
    await phone.walkSteps(10);
    expect(phone.store.getValue("alarms")).toMatchObject([{ enabled: true }]);
    await phone.launchApp();
    expect(phone.store.getValue("alarms")).toMatchObject([{ enabled: false }]);
  });
});

describe("leaving the app", () => {
  test("for the background keeps the session and its tone", async () => {
    const phone = await startRingingPhone();
    phone.lifecycle.setForeground(false);
    await phone.advanceTo(getTimestamp("Mon 07:30"));
    expect(phone.getSessions()).toMatchObject([{ state: "ringing" }]);
    expect(phone.player.toneId).toBe("first-light");
  });

  test("by termination at 12 / 40 resumes there 4 minutes later", async () => {
    const phone = await startRingingPhone();
    await phone.walkSteps(12);
    await phone.shakeOnce();
    phone.terminateApp();
    await phone.advanceTo(getTimestamp("Mon 07:04"));
    await phone.launchApp();
    expect(phone.getSessions()).toMatchObject([
      {
        state: "ringing",
        stepsCounted: 12,
        targetSteps: 40,
        penaltiesApplied: 1,
      },
    ]);
    expect(phone.player.toneId).toBe("first-light");
  });
});
