import { buildDraft, MONDAY_TO_FRIDAY } from "../fakes/builders";
import { getTimestamp, startScheduledPhone } from "../fakes/phoneStates";

describe("Skip once on Tuesday night, for a Monday to Friday alarm", () => {
  let phone;

  beforeEach(async () => {
    phone = await startScheduledPhone(
      { repeatDays: MONDAY_TO_FRIDAY },
      { now: getTimestamp("Tue 22:00") },
    );
    await phone.commands.setAlarmSkipped("alarm-1", true);
  });

  test("stores Wednesday as the skipped date", () => {
    expect(phone.store.getValue("alarms")).toMatchObject([
      { enabled: true, skippedDate: "2027-01-13" },
    ]);
  });

  test("neither rings nor logs a miss on Wednesday", async () => {
    await phone.advanceTo(getTimestamp("Wed 12:00"));
    expect(phone.firedRings).toEqual([]);
    expect(phone.getSessions()).toEqual([]);
  });

  test("rings from Thursday to next Wednesday after a reboot, without the app being opened", async () => {
    await phone.powerOffUntil(getTimestamp("Wed 03:00"));
    await phone.advanceTo("2027-01-20T12:00:00Z");
    expect(phone.getFireTimes()).toEqual(
      [14, 15, 18, 19, 20].map((date) => `2027-01-${date}T06:00:00.000Z`),
    );
  });

  test("survives a restart", async () => {
    await phone.launchApp();
    expect(phone.getNextTriggerTime()).toBe(getTimestamp("Thu 07:00"));
  });

  test("skips only Wednesday on a double tap", async () => {
    await phone.commands.setAlarmSkipped("alarm-1", true);
    expect(phone.getNextTriggerTime()).toBe(getTimestamp("Thu 07:00"));
  });

  test("can be undone", async () => {
    await phone.commands.setAlarmSkipped("alarm-1", false);
    expect(phone.getNextTriggerTime()).toBe(getTimestamp("Wed 07:00"));
  });

  test("does not ring late if it is undone after the skipped time", async () => {
    await phone.advanceTo(getTimestamp("Wed 07:10"));
    await phone.commands.setAlarmSkipped("alarm-1", false);
    await phone.advanceTo(getTimestamp("Wed 07:15"));
    expect(phone.getSessions()).toEqual([]);
  });

  test.each([
    [{ label: "Exam" }, "Thu 07:00"],
    [{ hour: 8 }, "Wed 08:00"],
    [{ repeatDays: [3] }, "Wed 07:00"],
  ])("rings, after the edit %j, next on %s", async (change, expectedTime) => {
    await phone.commands.saveAlarm(
      "alarm-1",
      buildDraft({ repeatDays: MONDAY_TO_FRIDAY, ...change }),
    );
    expect(phone.getNextTriggerTime()).toBe(getTimestamp(expectedTime));
  });

  test("is cleared by switching the alarm off and on", async () => {
    await phone.commands.toggleAlarm("alarm-1", false);
    await phone.commands.toggleAlarm("alarm-1", true);
    expect(phone.getNextTriggerTime()).toBe(getTimestamp("Wed 07:00"));
  });
});

test("a one-time alarm cannot be skipped", async () => {
  const phone = await startScheduledPhone();
  await phone.commands.setAlarmSkipped("alarm-1", true);
  expect(phone.getNextTriggerTime()).toBe(getTimestamp("Mon 07:00"));
});
