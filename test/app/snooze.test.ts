import {
  remainingSnoozeCountAtom,
  snoozedSessionsAtom,
} from "../../src/atoms/sessionAtoms";
import { buildDraft, EVERY_DAY } from "../fakes/builders";
import {
  getTimestamp,
  startRingingPhone,
  startSnoozedPhone,
} from "../fakes/phoneStates";

const getSnoozeTriggers = ({ scheduler }) =>
  scheduler.getTriggers().filter(({ kind }) => kind === "snooze");

describe("Snooze", () => {
  test("silences the alarm and schedules a trigger after snoozeMinutes", async () => {
    const phone = await startSnoozedPhone();
    expect(phone.player.toneId).toBeNull();
    expect(await phone.scheduler.getRings()).toEqual([]);
    expect(phone.getNextTriggerTime()).toBe(getTimestamp("Mon 07:09"));
  });

  test("releases the lock screen at once", async () => {
    const phone = await startSnoozedPhone();
    expect(phone.scheduler.isLockScreenHeld).toBe(false);
  });

  test("rings again with no steps counted and the penalties kept", async () => {
    const phone = await startRingingPhone();
    await phone.walkSteps(12);
    await phone.shakeOnce();
    await phone.commands.snoozeSessions();
    await phone.advanceTo(getTimestamp("Mon 07:10"));
    expect(phone.getSessions()).toMatchObject([
      { state: "ringing", stepsCounted: 0, targetSteps: 40 },
    ]);
  });

  test("does not move tomorrow's 07:00", async () => {
    const phone = await startSnoozedPhone({ repeatDays: EVERY_DAY });
    await phone.launchApp();
    await phone.advanceTo(getTimestamp("Mon 07:09"));
    await phone.walkSteps(30);
    expect(phone.getNextTriggerTime()).toBe(getTimestamp("Tue 07:00"));
  });

  test("acts once on a double tap", async () => {
    const { commands, getSessions } = await startRingingPhone();
    await Promise.all([commands.snoozeSessions(), commands.snoozeSessions()]);
    expect(getSessions()).toMatchObject([{ snoozesUsed: 1 }]);
  });

  test("is unavailable on the third ring when maxSnoozes is 2", async () => {
    const phone = await startSnoozedPhone({ maxSnoozes: 2 });
    await phone.advanceTo(getTimestamp("Mon 07:09"));
    await phone.commands.snoozeSessions();
    await phone.advanceTo(getTimestamp("Mon 07:18"));
    expect(await phone.commands.snoozeSessions()).toBe("unavailable");
    expect(phone.getSessions()).toMatchObject([
      { state: "ringing", snoozesUsed: 2 },
    ]);
  });

  test("is unavailable in Evil Mode", async () => {
    const phone = await startRingingPhone({ evilMode: true });
    expect(phone.readAtom(remainingSnoozeCountAtom)).toBe(0);
  });

  test.each([
    ["the write fails", (phone) => (phone.store.failsOnWrite = true)],
    [
      "the scheduler throws",
      (phone) => (phone.failingSchedulerMethods = ["scheduleSnooze"]),
    ],
    [
      "permission is denied",
      (phone) => phone.setPermissions({ notifications: "denied" }),
    ],
  ])("fails and keeps ringing if %s", async (_name, injectFault) => {
    const phone = await startRingingPhone();
    await injectFault(phone);
    expect(await phone.commands.snoozeSessions()).toBe("failed");
    expect(phone.getSessions()).toMatchObject([
      { state: "ringing", snoozesUsed: 0 },
    ]);
    expect(phone.player.toneId).toBe("first-light");
    expect(getSnoozeTriggers(phone)).toEqual([]);
  });
});

describe("a snooze until 07:09", () => {
  test("rings exactly once, at 07:09, after a restart at 07:03", async () => {
    const phone = await startSnoozedPhone();
    await phone.advanceTo(getTimestamp("Mon 07:03"));
    await phone.launchApp();
    await phone.advanceTo(getTimestamp("Mon 07:30"));
    expect(phone.getFireTimes()).toEqual(
      ["Mon 07:00", "Mon 07:09"].map(getTimestamp),
    );
  });

  test("ends in an open app without a delivery", async () => {
    const phone = await startSnoozedPhone();
    await phone.advanceTo(getTimestamp("Mon 07:08:55"));
    await phone.runTimers(5000);
    expect(phone.getSessions()).toMatchObject([{ state: "ringing" }]);
  });

  test.each([
    ["Mon 08:08", "ringing"],
    ["Mon 08:09", "missed"],
  ])("on a phone that is off until %s is then %s", async (time, state) => {
    const phone = await startSnoozedPhone();
    await phone.powerOffUntil(getTimestamp(time));
    await phone.launchApp();
    expect(phone.getSessions()).toMatchObject([{ state }]);
  });

  test("keeps its instant after a zone change", async () => {
    const phone = await startSnoozedPhone();
    await phone.setTimeZone("Europe/London");
    expect(phone.getNextTriggerTime()).toBe(getTimestamp("Mon 07:09"));
  });

  test("ends at 05:09 after the clock is set back to 05:00", async () => {
    const phone = await startSnoozedPhone();
    await phone.setTime(getTimestamp("Mon 05:00"));
    expect(phone.getNextTriggerTime()).toBe(getTimestamp("Mon 05:09"));
  });

  test.each([
    ["toggleAlarm", false],
    ["saveAlarm", buildDraft({ hour: 9 })],
    ["setAlarmSkipped", true],
    ["deleteAlarm", undefined],
  ])("blocks %s", async (command, argument) => {
    const phone = await startSnoozedPhone({ repeatDays: EVERY_DAY });
    const expectedAlarms = phone.getAlarms();
    expect(await phone.commands[command]("alarm-1", argument)).toBe("blocked");
    expect(phone.getAlarms()).toEqual(expectedAlarms);
  });

  test("does not block another alarm", async () => {
    const phone = await startSnoozedPhone();
    expect(await phone.commands.saveAlarm("alarm-2", buildDraft())).toBe(
      "saved",
    );
  });
});

describe("Walk now", () => {
  test("is offered with the end of the snooze", async () => {
    const phone = await startSnoozedPhone();
    expect(phone.readAtom(snoozedSessionsAtom)).toMatchObject([
      { nextRingAt: getTimestamp("Mon 07:09") },
    ]);
  });

  test("starts ringing and cancels the snooze trigger", async () => {
    const phone = await startSnoozedPhone();
    await phone.commands.resumeSnoozedSessions();
    expect(phone.player.toneId).toBe("first-light");
    expect(getSnoozeTriggers(phone)).toEqual([]);
  });

  test("keeps ringing if the app is terminated before the walk ends", async () => {
    const phone = await startSnoozedPhone();
    await phone.commands.resumeSnoozedSessions();
    phone.terminateApp();
    expect(await phone.scheduler.getRings()).toMatchObject([
      { snoozesUsed: 1 },
    ]);
  });

  test("leaves tomorrow as the next ring once the walk ends", async () => {
    const phone = await startSnoozedPhone({ repeatDays: EVERY_DAY });
    await phone.commands.resumeSnoozedSessions();
    await phone.walkSteps(30);
    expect(phone.getNextTriggerTime()).toBe(getTimestamp("Tue 07:00"));
  });
});
