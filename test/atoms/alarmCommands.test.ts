import { endedSessionsAtom } from "../../src/atoms/sessionAtoms";
import { buildDraft, EVERY_DAY, MONDAY_TO_FRIDAY } from "../fakes/builders";
import { startFakePhone } from "../fakes/fakePhone";
import {
  getTimestamp,
  startRingingPhone,
  startScheduledPhone,
} from "../fakes/phoneStates";

describe("saveAlarm", () => {
  test("stores a Monday to Friday alarm with the ids of its five triggers", async () => {
    const phone = await startFakePhone();
    const draft = buildDraft({
      repeatDays: MONDAY_TO_FRIDAY,
      label: "Exam",
      stepGoal: 40,
    });
    await phone.commands.saveAlarm("alarm-1", draft);
    const scheduledIds = phone.scheduler.getTriggers().map(({ id }) => id);
    expect(scheduledIds).toHaveLength(5);
    expect(phone.store.getValue("alarms")).toMatchObject([
      { ...draft, scheduledIds },
    ]);
  });

  test("stores the local date of a one-time alarm", async () => {
    const phone = await startFakePhone();
    await phone.commands.saveAlarm("alarm-1", buildDraft());
    expect(phone.store.getValue("alarms")).toMatchObject([
      { onceDate: "2027-01-11" },
    ]);
  });

  test("enables a disabled alarm", async () => {
    const phone = await startScheduledPhone({ enabled: false });
    await phone.commands.saveAlarm("alarm-1", buildDraft());
    expect(phone.getAlarms()).toMatchObject([{ enabled: true }]);
  });

  test("schedules, writes and cancels the obsolete triggers, in that order", async () => {
    const phone = await startScheduledPhone();
    phone.sideEffects = [];
    await phone.commands.saveAlarm("alarm-1", buildDraft({ hour: 8 }));
    expect(phone.sideEffects).toEqual(["schedule", "save alarms", "cancel"]);
    expect(phone.scheduler.getTriggers()).toMatchObject([{ hour: 8 }]);
  });

  test("creates one alarm on a double tap", async () => {
    const phone = await startFakePhone();
    const saveAlarm = () => phone.commands.saveAlarm("alarm-1", buildDraft());
    await Promise.all([saveAlarm(), saveAlarm()]);
    expect(phone.store.getValue("alarms")).toHaveLength(1);
    expect(phone.scheduler.getTriggers()).toHaveLength(1);
  });

  test("loses none of 20 concurrent saves", async () => {
    const phone = await startFakePhone();
    await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        phone.commands.saveAlarm(`alarm-${index}`, buildDraft()),
      ),
    );
    expect(phone.store.getValue("alarms")).toHaveLength(20);
  });

  test("rejects an invalid draft without a side effect", async () => {
    const phone = await startFakePhone();
    phone.sideEffects = [];
    await expect(
      phone.commands.saveAlarm("alarm-1", buildDraft({ stepGoal: 7 })),
    ).rejects.toThrow("stepGoal");
    expect(phone.sideEffects).toEqual([]);
  });

  test("succeeds and removes the obsolete triggers if cancel throws", async () => {
    const phone = await startScheduledPhone();
    phone.failingSchedulerMethods = ["cancel"];
    expect(
      await phone.commands.saveAlarm("alarm-1", buildDraft({ hour: 8 })),
    ).toBe("saved");
    expect(phone.scheduler.getTriggers()).toMatchObject([{ hour: 8 }]);
  });

  test("is refused if schedule throws", async () => {
    const phone = await startScheduledPhone();
    phone.failingSchedulerMethods = ["schedule"];
    expect(
      await phone.commands.saveAlarm("alarm-1", buildDraft({ hour: 8 })),
    ).toBe("failed");
    expect(phone.store.getValue("alarms")).toMatchObject([{ hour: 7 }]);
  });

  test("has its triggers restored by the next start-up if the rollback also fails", async () => {
    const phone = await startScheduledPhone();
    phone.store.failsOnWrite = true;
    phone.failingSchedulerMethods = ["replaceTriggers"];
    await phone.commands.saveAlarm("alarm-1", buildDraft({ hour: 8 }));
    phone.failingSchedulerMethods = [];
    await phone.launchApp();
    expect(phone.scheduler.getTriggers()).toMatchObject([{ hour: 7 }]);
  });
});

test.each([
  ["saveAlarm", buildDraft({ hour: 8 })],
  ["toggleAlarm", false],
  ["setAlarmSkipped", true],
  ["deleteAlarm", undefined],
])(
  "a failed write refuses %s and leaves the list and triggers unchanged",
  async (command, argument) => {
    const phone = await startScheduledPhone({ repeatDays: EVERY_DAY });
    const expectedAlarms = phone.getAlarms();
    const expectedTriggers = phone.scheduler.getTriggers();
    phone.store.failsOnWrite = true;
    expect(await phone.commands[command]("alarm-1", argument)).toBe("failed");
    expect(phone.getAlarms()).toEqual(expectedAlarms);
    expect(phone.scheduler.getTriggers()).toEqual(expectedTriggers);
  },
);

describe("toggleAlarm", () => {
  test("off keeps the alarm from ringing", async () => {
    const phone = await startScheduledPhone();
    await phone.commands.toggleAlarm("alarm-1", false);
    await phone.advanceTo(getTimestamp("Mon 07:05"));
    expect(phone.scheduler.getTriggers()).toEqual([]);
    expect(phone.getSessions()).toEqual([]);
  });

  test("on schedules a dismissed one-time alarm for the next day", async () => {
    const phone = await startRingingPhone();
    await phone.walkSteps(30);
    await phone.commands.toggleAlarm("alarm-1", true);
    expect(phone.getNextTriggerTime()).toBe(getTimestamp("Tue 07:00"));
  });

  test("off is blocked by an occurrence that is due but not yet delivered", async () => {
    const phone = await startScheduledPhone();
    await phone.advanceTo(getTimestamp("Mon 06:59:59"));
    phone.clock.advanceWithoutTimers(1000);
    expect(await phone.commands.toggleAlarm("alarm-1", false)).toBe("blocked");
  });

  test("does not restore a deleted alarm", async () => {
    const phone = await startScheduledPhone();
    await phone.commands.deleteAlarm("alarm-1");
    await phone.commands.toggleAlarm("alarm-1", true);
    expect(phone.getAlarms()).toEqual([]);
  });
});

describe("deleteAlarm", () => {
  test("removes the alarm and its triggers", async () => {
    const phone = await startScheduledPhone({ repeatDays: EVERY_DAY });
    await phone.commands.deleteAlarm("alarm-1");
    expect(phone.store.getValue("alarms")).toEqual([]);
    expect(phone.scheduler.getTriggers()).toEqual([]);
  });

  test("keeps the alarm's history", async () => {
    const phone = await startRingingPhone({ label: "Exam" });
    await phone.walkSteps(30);
    await phone.commands.deleteAlarm("alarm-1");
    await phone.launchApp();
    expect(phone.readAtom(endedSessionsAtom)).toMatchObject([
      { label: "Exam" },
    ]);
  });
});
