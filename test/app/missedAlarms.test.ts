import {
  endedSessionsAtom,
  missedNoticeSessionsAtom,
} from "../../src/atoms/sessionAtoms";
import { buildAlarm, buildDraft, EVERY_DAY } from "../fakes/builders";
import { startFakePhone } from "../fakes/fakePhone";
import {
  getTimestamp,
  startRingingPhone,
  startScheduledPhone,
} from "../fakes/phoneStates";

describe("an unanswered ring", () => {
  test("still rings after 59 minutes and 59 seconds", async () => {
    const phone = await startRingingPhone();
    await phone.advanceTo(getTimestamp("Mon 07:59:59"));
    expect(phone.player.toneId).toBe("first-light");
  });

  test("is missed and silent after 60 minutes", async () => {
    const phone = await startRingingPhone();
    await phone.advanceTo(getTimestamp("Mon 08:00"));
    expect(phone.readAtom(endedSessionsAtom)).toMatchObject([
      { state: "missed" },
    ]);
    expect(phone.player.toneId).toBeNull();
    expect(await phone.scheduler.getRings()).toEqual([]);
  });

  test("is missed after 60 minutes while the app is closed", async () => {
    const phone = await startRingingPhone();
    phone.terminateApp();
    await phone.advanceTo(getTimestamp("Mon 12:00"));
    await phone.launchApp();
    expect(phone.getSessions()).toMatchObject([
      { state: "missed", endedAt: getTimestamp("Mon 08:00") },
    ]);
  });

  test.each([
    ["a counted step", "ringing", (phone) => phone.walkSteps(10)],
    ["Snooze", "ringing", (phone) => phone.commands.snoozeSessions()],
    [
      "the hold button",
      "ringing",
      async (phone) => {
        phone.motion.reportUnavailable();
        await phone.holdButton(2000);
      },
    ],
    ["a shake", "missed", (phone) => phone.shakeOnce()],
  ])("with %s at 07:30 is %s at 08:29", async (_name, state, performAction) => {
    const phone = await startRingingPhone();
    await phone.advanceTo(getTimestamp("Mon 07:30"));
    await performAction(phone);
    await phone.advanceTo(getTimestamp("Mon 08:29"));
    expect(phone.getSessions()).toMatchObject([{ state }]);
  });

  test("disables a one-time alarm", async () => {
    const phone = await startRingingPhone();
    await phone.advanceTo(getTimestamp("Mon 08:00"));
    expect(phone.getAlarms()).toMatchObject([{ enabled: false }]);
  });

  test("leaves a repeating alarm scheduled", async () => {
    const phone = await startRingingPhone({ repeatDays: EVERY_DAY });
    await phone.advanceTo(getTimestamp("Mon 08:00"));
    expect(phone.getNextTriggerTime()).toBe(getTimestamp("Tue 07:00"));
  });
});

describe("an overdue occurrence", () => {
  test.each([
    ["Mon 07:59:59", "ringing"],
    ["Mon 08:00", "missed"],
  ])("that start-up finds at %s is %s", async (time, state) => {
    const phone = await startScheduledPhone(
      { repeatDays: EVERY_DAY, dueAfter: getTimestamp("Sun 21:00") },
      { now: getTimestamp(time) },
    );
    expect(phone.getSessions()).toMatchObject([{ state }]);
  });

  test.each(["Mon 20:00", "Thu 20:00"])(
    "of a daily 08:00 alarm makes no sound and logs one miss if the phone is off until %s",
    async (time) => {
      const phone = await startScheduledPhone({
        hour: 8,
        repeatDays: EVERY_DAY,
      });
      await phone.powerOffUntil(getTimestamp(time));
      await phone.launchApp();
      await phone.launchApp();
      expect(phone.getSessions()).toMatchObject([{ state: "missed" }]);
      expect(phone.player.playedToneIds).toEqual([]);
      expect(phone.firedRings).toEqual([]);
    },
  );

  test("is not logged again after its session is evicted", async () => {
    const phone = await startFakePhone({
      alarms: Array.from({ length: 40 }, (_, minute) =>
        buildAlarm({ id: `alarm-${minute}`, minute, repeatDays: EVERY_DAY }),
      ),
    });
    await phone.powerOffUntil(getTimestamp("Mon 20:00"));
    await phone.launchApp();
    phone.store.writtenKeys = [];
    await phone.launchApp();
    expect(phone.store.writtenKeys).toEqual([]);
  });

  test.each([
    ["saveAlarm", buildDraft({ repeatDays: EVERY_DAY })],
    ["toggleAlarm", true],
  ])("does not count if it is before %s", async (command, argument) => {
    const phone = await startScheduledPhone({
      repeatDays: EVERY_DAY,
      enabled: false,
    });
    await phone.advanceTo(getTimestamp("Mon 07:01"));
    await phone.commands[command]("alarm-1", argument);
    await phone.launchApp();
    expect(phone.getSessions()).toEqual([]);
  });
});

describe("the missed notice", () => {
  let phone;

  beforeEach(async () => {
    phone = await startRingingPhone({ label: "Exam", repeatDays: EVERY_DAY });
    await phone.advanceTo(getTimestamp("Mon 08:00"));
  });

  test("names the missed alarm, also after a restart", async () => {
    await phone.launchApp();
    expect(phone.readAtom(missedNoticeSessionsAtom)).toMatchObject([
      { label: "Exam" },
    ]);
  });

  test("stays dismissed after a restart, and the history keeps the miss", async () => {
    await phone.commands.dismissMissedNotice();
    await phone.launchApp();
    expect(phone.readAtom(missedNoticeSessionsAtom)).toEqual([]);
    expect(phone.readAtom(endedSessionsAtom)).toHaveLength(1);
  });

  test("returns for the next miss", async () => {
    await phone.commands.dismissMissedNotice();
    await phone.advanceTo(getTimestamp("Tue 08:00"));
    expect(phone.readAtom(missedNoticeSessionsAtom)).toMatchObject([
      { firedAt: getTimestamp("Tue 07:00") },
    ]);
  });
});
