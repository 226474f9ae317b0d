import {
  hasRecoveryNoticeAtom,
  loadStatusAtom,
} from "../../src/atoms/dataAtoms";
import { ringSourceAtom } from "../../src/atoms/sessionAtoms";
import { buildAlarm, buildDraft } from "../fakes/builders";
import { startFakePhone } from "../fakes/fakePhone";
import {
  getTimestamp,
  startRingingPhone,
  startScheduledPhone,
  startSnoozedPhone,
} from "../fakes/phoneStates";

describe("while writes fail", () => {
  let phone;

  beforeEach(async () => {
    phone = await startScheduledPhone();
    phone.store.failsOnWrite = true;
    await phone.advanceTo(getTimestamp("Mon 07:00"));
  });

  test("an alarm rings", () => {
    expect(phone.player.toneId).toBe("first-light");
  });

  test("the failure is logged", () => {
    expect(phone.loggedErrors[0].operation).toBe("save");
  });

  test.each([
    ["the walk", () => phone.walkSteps(30)],
    ["the timeout", () => phone.advanceTo(getTimestamp("Mon 08:00"))],
  ])("%s stops the ring", async (_name, endRing) => {
    await endRing();
    expect(phone.player.toneId).toBeNull();
    expect(await phone.scheduler.getRings()).toEqual([]);
  });

  test("a penalty raises the target", async () => {
    await phone.shakeOnce();
    expect(phone.getSessions()).toMatchObject([{ targetSteps: 40 }]);
  });

  test("a dismissal is written within 5 s once writes succeed", async () => {
    await phone.walkSteps(30);
    phone.store.failsOnWrite = false;
    await phone.runTimers(5000);
    expect(phone.store.getValue("sessions")).toMatchObject([
      { state: "dismissed" },
    ]);
    expect(phone.store.getValue("alarms")).toMatchObject([{ enabled: false }]);
  });
});

describe("after a read error", () => {
  let phone;

  beforeEach(async () => {
    phone = await startScheduledPhone({ stepGoal: 50 });
    phone.store.failsOnRead = true;
    phone.sideEffects = [];
    await phone.launchApp();
  });

  test("start-up reports the error, and neither writes nor changes triggers", () => {
    expect(phone.readAtom(loadStatusAtom)).toBe("error");
    expect(phone.sideEffects).toEqual([]);
  });

  test("a save is refused without a side effect", async () => {
    expect(await phone.commands.saveAlarm("alarm-2", buildDraft())).toBe(
      "failed",
    );
    expect(phone.sideEffects).toEqual([]);
  });

  test("Retry loads the alarms", async () => {
    phone.store.failsOnRead = false;
    await phone.commands.synchronizeState();
    expect(phone.readAtom(loadStatusAtom)).toBe("ready");
    expect(phone.getAlarms()).toMatchObject([{ stepGoal: 50 }]);
  });

  test("a ring takes over the screen with the default values", async () => {
    await phone.advanceTo(getTimestamp("Mon 07:00"));
    expect(phone.readAtom(ringSourceAtom)).toBe("alarm");
    expect(phone.getSessions()).toMatchObject([{ targetSteps: 30 }]);
  });

  test("a dismissed ring is stored, and does not ring again, once storage is readable", async () => {
    await phone.advanceTo(getTimestamp("Mon 07:00"));
    await phone.walkSteps(30);
    phone.store.failsOnRead = false;
    await phone.runTimers(5000);
    expect(phone.store.getValue("sessions")).toMatchObject([
      { state: "dismissed" },
    ]);
    expect(phone.player.toneId).toBeNull();
  });
});

test("a dismissal during a read error keeps the stored session's target and label", async () => {
  const phone = await startRingingPhone({ stepGoal: 35, label: "Exam" });
  phone.store.failsOnRead = true;
  await phone.launchApp();
  await phone.walkSteps(30);
  phone.store.failsOnRead = false;
  await phone.runTimers(5000);
  expect(phone.store.getValue("sessions")).toMatchObject([
    { state: "dismissed", targetSteps: 35, label: "Exam" },
  ]);
});

describe("with unreadable text", () => {
  test("under alarms, a ring gets a session with the default values", async () => {
    const phone = await startScheduledPhone({ stepGoal: 50 });
    phone.terminateApp();
    phone.store.texts.set("alarms", "{");
    await phone.advanceTo(getTimestamp("Mon 07:00"));
    await phone.launchApp();
    expect(phone.getSessions()).toMatchObject([
      { state: "ringing", targetSteps: 30 },
    ]);
  });

  test("under sessions, the ring after a snooze still needs its walk", async () => {
    const phone = await startSnoozedPhone({ stepGoal: 50 });
    phone.terminateApp();
    phone.store.texts.set("sessions", "{");
    await phone.advanceTo(getTimestamp("Mon 07:09"));
    await phone.launchApp();
    expect(phone.getSessions()).toMatchObject([
      { state: "ringing", targetSteps: 50, snoozesUsed: 1 },
    ]);
  });

  test("beside a valid alarm, that alarm is scheduled", async () => {
    const phone = await startFakePhone({ alarms: [{ id: 7 }, buildAlarm()] });
    expect(phone.getNextTriggerTime()).toBe(getTimestamp("Mon 07:00"));
  });

  test.each(["alarms", "sessions", "settings"])(
    "under %s, the recovery notice shows",
    async (key) => {
      const phone = await startFakePhone({ [key]: "{" });
      expect(phone.readAtom(hasRecoveryNoticeAtom)).toBe(true);
    },
  );

  test("the notice can be dismissed", async () => {
    const phone = await startFakePhone({ alarms: "{" });
    phone.commands.dismissRecoveryNotice();
    await phone.commands.synchronizeState();
    expect(phone.readAtom(hasRecoveryNoticeAtom)).toBe(false);
  });
});
