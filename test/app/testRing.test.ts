import {
  primarySessionAtom,
  ringSourceAtom,
} from "../../src/atoms/sessionAtoms";
import { buildDraft } from "../fakes/builders";
import {
  getTimestamp,
  startRingingPhone,
  startScheduledPhone,
} from "../fakes/phoneStates";

const draft = buildDraft({ stepGoal: 20, toneId: "arcade" });

describe("Try this alarm", () => {
  let phone;

  beforeEach(async () => {
    phone = await startScheduledPhone();
    phone.sideEffects = [];
    await phone.commands.startTestRing(draft);
  });

  test("rings with the draft, marked as a test", () => {
    expect(phone.readAtom(ringSourceAtom)).toBe("test");
    expect(phone.readAtom(primarySessionAtom).targetSteps).toBe(20);
    expect(phone.player.toneId).toBe("arcade");
  });

  test("does not show the app over the lock screen", () => {
    expect(phone.scheduler.isLockScreenHeld).toBe(false);
  });

  test("applies a penalty for a shake", async () => {
    await phone.shakeOnce();
    expect(phone.readAtom(primarySessionAtom).targetSteps).toBe(30);
  });

  test.each([
    ["the walk", () => phone.walkSteps(20)],
    ["End test", () => phone.commands.endTestRing()],
    ["60 minutes", () => phone.advanceTo(getTimestamp("Mon 00:48"))],
  ])(
    "ends after %s, and logs and schedules nothing",
    async (_name, endTest) => {
      await endTest();
      expect(phone.player.toneId).toBeNull();
      expect(phone.getSessions()).toEqual([]);
      expect(phone.sideEffects).toEqual([]);
    },
  );

  test("cannot be snoozed", async () => {
    expect(await phone.commands.snoozeSessions()).toBe("unavailable");
  });
});

describe("a real alarm that fires during a test", () => {
  let phone;

  beforeEach(async () => {
    phone = await startScheduledPhone();
    await phone.advanceTo(getTimestamp("Mon 06:59"));
    await phone.commands.startTestRing(draft);
    await phone.walkSteps(10);
    await phone.advanceTo(getTimestamp("Mon 07:00"));
  });

  test("takes over with its own tone and no steps counted", () => {
    expect(phone.readAtom(primarySessionAtom)).toMatchObject({
      alarmId: "alarm-1",
      stepsCounted: 0,
    });
    expect(phone.player.toneId).toBe("first-light");
  });

  test("is not stopped by End test", async () => {
    await phone.commands.endTestRing();
    expect(phone.player.toneId).toBe("first-light");
  });

  test("does not return to the test after its dismissal", async () => {
    await phone.walkSteps(30);
    expect(phone.player.toneId).toBeNull();
  });
});

test("a test cannot start while a real alarm rings", async () => {
  const phone = await startRingingPhone();
  await phone.commands.startTestRing(draft);
  await phone.walkSteps(30);
  expect(phone.getSessions()).toMatchObject([{ state: "dismissed" }]);
});
