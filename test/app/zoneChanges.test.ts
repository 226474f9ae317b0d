import { nextAlarmAtom } from "../../src/atoms/dataAtoms";
import { DEFAULT_DRAFT } from "../../src/models/Alarm";
import { buildAlarm, EVERY_DAY } from "../fakes/builders";
import { HOUR_MS } from "../fakes/durations";
import { startFakePhone } from "../fakes/fakePhone";
import {
  getTimestamp,
  startRingingPhone,
  startScheduledPhone,
} from "../fakes/phoneStates";

const DAILY = { repeatDays: EVERY_DAY };

describe("in Berlin at 23:00 before daylight saving starts", () => {
  const options = { now: "2027-03-27T23:00:00+01:00" };

  test("an 08:30 alarm is 8 h 30 min away, at 06:30Z", async () => {
    const phone = await startScheduledPhone({ hour: 8, minute: 30 }, options);
    const { atMs } = phone.readAtom(nextAlarmAtom).occurrence;
    expect((atMs - phone.clock.getNowMs()) / HOUR_MS).toBe(8.5);
    expect(phone.getNextTriggerTime()).toBe("2027-03-28T06:30:00.000Z");
  });

  test("a 02:30 alarm rings once, at 01:30Z", async () => {
    const phone = await startScheduledPhone(
      { ...DAILY, hour: 2, minute: 30 },
      options,
    );
    await phone.advanceTo("2027-03-28T12:00:00Z");
    expect(phone.getFireTimes()).toEqual(["2027-03-28T01:30:00.000Z"]);
    expect(phone.getSessions()).toHaveLength(1);
  });
});

test("when daylight saving ends in Berlin, 02:30 and 09:00 ring only at 00:30Z and 08:00Z", async () => {
  const phone = await startFakePhone({
    now: "2027-10-30T21:00:00Z",
    alarms: [
      buildAlarm({ ...DAILY, hour: 2, minute: 30 }),
      buildAlarm({ ...DAILY, id: "alarm-2", hour: 9 }),
    ],
  });
  await phone.advanceTo("2027-10-31T01:30:00Z");
  await phone.advanceTo("2027-10-31T12:00:00Z");
  expect(phone.getFireTimes()).toEqual([
    "2027-10-31T00:30:00.000Z",
    "2027-10-31T08:00:00.000Z",
  ]);
  expect(phone.getSessions()).toHaveLength(2);
});

test("a daily 07:00 saved in Berlin rings at 06:00Z in London without the app being opened", async () => {
  const phone = await startScheduledPhone(DAILY, {
    now: "2027-06-07T10:00:00Z",
  });
  phone.terminateApp();
  await phone.setTimeZone("Europe/London");
  await phone.advanceTo("2027-06-08T12:00:00Z");
  expect(phone.getFireTimes()).toEqual(["2027-06-08T06:00:00.000Z"]);
});

test("a zone change replaces the triggers", async () => {
  const phone = await startScheduledPhone();
  phone.sideEffects = [];
  await phone.setTimeZone("Europe/London");
  expect(phone.sideEffects).toEqual(["replaceTriggers"]);
});

describe("an eastward zone change", () => {
  test("rings an alarm that is 30 minutes overdue in the new zone", async () => {
    const phone = await startScheduledPhone(DAILY);
    await phone.advanceTo(getTimestamp("Mon 06:30"));
    await phone.setTimeZone("Europe/Athens");
    expect(phone.getSessions()).toMatchObject([{ state: "ringing" }]);
  });

  test("logs a miss for an alarm that is 90 minutes overdue in the new zone", async () => {
    const phone = await startScheduledPhone(DAILY);
    await phone.advanceTo(getTimestamp("Mon 06:30"));
    await phone.setTimeZone("Europe/Istanbul");
    expect(phone.getSessions()).toMatchObject([{ state: "missed" }]);
  });

  test("logs a miss for a one-time alarm that the new zone moves before its save", async () => {
    const phone = await startScheduledPhone();
    await phone.setTimeZone("Australia/Lord_Howe");
    expect(phone.getSessions()).toMatchObject([{ state: "missed" }]);
  });
});

describe("a westward zone change", () => {
  test("does not repeat an occurrence that has rung", async () => {
    const phone = await startRingingPhone(DAILY);
    await phone.walkSteps(30);
    await phone.setTimeZone("America/New_York");
    expect(phone.getNextTriggerTime()).toBe("2027-01-12T12:00:00.000Z");
  });

  test("does not repeat an occurrence whose write of alarms was interrupted", async () => {
    const phone = await startScheduledPhone(DAILY);
    phone.terminateAppAfter(1);
    await phone.advanceTo(getTimestamp("Mon 07:00"));
    await phone.setTimeZone("America/New_York");
    await phone.launchApp();
    expect(phone.getNextTriggerTime()).toBe("2027-01-12T12:00:00.000Z");
  });

  test("rings an occurrence that passed in the old zone while the phone was off", async () => {
    const phone = await startScheduledPhone(DAILY);
    await phone.powerOffUntil(getTimestamp("Mon 09:00"));
    await phone.launchApp();
    await phone.setTimeZone("America/New_York");
    await phone.advanceTo("2027-01-11T07:00:00-05:00");
    expect(phone.getSessions()).toMatchObject([{ state: "ringing" }]);
  });
});

test("a one-time alarm fires in a closed app when a zone change moves it before its save", async () => {
  const phone = await startFakePhone({ now: getTimestamp("Mon 06:30") });
  await phone.commands.saveAlarm("once", DEFAULT_DRAFT);
  phone.terminateApp();
  await phone.setTimeZone("Europe/Helsinki");
  expect(phone.firedRings).toHaveLength(1);
});
