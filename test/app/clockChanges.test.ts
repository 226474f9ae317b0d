import { nextAlarmAtom } from "../../src/atoms/dataAtoms";
import { EVERY_DAY } from "../fakes/builders";
import {
  getTimestamp,
  startRingingPhone,
  startScheduledPhone,
} from "../fakes/phoneStates";

const DAILY = { repeatDays: EVERY_DAY };

describe("after a daily 07:00 alarm was dismissed on Monday", () => {
  let phone;

  beforeEach(async () => {
    phone = await startRingingPhone({ ...DAILY, stepGoal: 10 });
    await phone.walkSteps(10);
  });

  test("setting the clock back to 06:50 does not repeat it, even without its session", async () => {
    phone.store.texts.delete("sessions");
    await phone.launchApp();
    await phone.setTime(getTimestamp("Mon 06:50"));
    await phone.advanceTo(getTimestamp("Mon 07:05"));
    expect(phone.firedRings).toHaveLength(1);
    expect(phone.getSessions()).toEqual([]);
  });

  test("a clock that is reset to 2020 and corrected logs no miss", async () => {
    await phone.setTime("2020-01-01T00:00:00Z");
    await phone.setTime(getTimestamp("Mon 07:05"));
    expect(phone.getSessions()).toMatchObject([{ state: "dismissed" }]);
  });
});

test("a ring under a wrong future clock does not silence the earlier days", async () => {
  const phone = await startScheduledPhone({ ...DAILY, stepGoal: 10 });
  await phone.setTime(getTimestamp("Fri 07:00"));
  await phone.walkSteps(10);
  await phone.setTime(getTimestamp("Sun 23:50"));
  await phone.advanceTo(getTimestamp("Mon 07:00"));
  expect(phone.getSessions()).toMatchObject([
    { state: "dismissed" },
    { state: "ringing" },
  ]);
});

describe.each([
  ["daily", DAILY],
  ["one-time", {}],
])("after a wrong future clock logged a %s alarm as missed", (_name, alarm) => {
  let phone;

  beforeEach(async () => {
    phone = await startScheduledPhone(alarm);
    await phone.setTime(getTimestamp("Mon 23:48"));
  });

  test("correcting the clock withdraws the miss", async () => {
    await phone.setTime(getTimestamp("Sun 23:50"));
    expect(phone.getSessions()).toEqual([]);
  });

  test("the occurrence rings once the clock is corrected", async () => {
    await phone.setTime(getTimestamp("Sun 23:50"));
    await phone.advanceTo(getTimestamp("Mon 07:00"));
    expect(phone.getSessions()).toMatchObject([{ state: "ringing" }]);
  });
});

test.each([0, 1, 2])(
  "a wrongly missed occurrence rings if the app is terminated %i side effects after the clock is corrected",
  async (sideEffectCount) => {
    const phone = await startScheduledPhone(DAILY);
    await phone.setTime(getTimestamp("Mon 23:48"));
    phone.terminateAppAfter(sideEffectCount);
    await phone.setTime(getTimestamp("Sun 23:50"));
    await phone.advanceTo(getTimestamp("Mon 07:00"));
    await phone.launchApp();
    expect(phone.getFireTimes()).toEqual([getTimestamp("Mon 07:00")]);
    expect(phone.getSessions()).toMatchObject([{ state: "ringing" }]);
  },
);

test("setting the clock back does not withdraw a miss that rang", async () => {
  const phone = await startRingingPhone(DAILY);
  await phone.advanceTo(getTimestamp("Mon 08:00"));
  await phone.setTime(getTimestamp("Mon 06:00"));
  expect(phone.getSessions()).toMatchObject([{ state: "missed" }]);
});

test("a ring times out 60 minutes after the clock is set back", async () => {
  const phone = await startRingingPhone();
  await phone.setTime(getTimestamp("Mon 03:00"));
  await phone.advanceTo(getTimestamp("Mon 04:00"));
  expect(phone.getSessions()).toMatchObject([{ state: "missed" }]);
});

test("a restart does not move a passed one-time alarm to tomorrow", async () => {
  const phone = await startScheduledPhone();
  await phone.powerOffUntil(getTimestamp("Mon 12:00"));
  await phone.launchApp();
  expect(phone.readAtom(nextAlarmAtom)).toBeNull();
  expect(phone.scheduler.getTriggers()).toEqual([]);
});

test("an alarm saved under a future clock rings after the clock is corrected while the app is closed", async () => {
  const phone = await startScheduledPhone(DAILY, { now: "2030-01-01T12:00Z" });
  phone.terminateApp();
  await phone.setTime(getTimestamp("Sun 23:50"));
  await phone.advanceTo(getTimestamp("Mon 07:00"));
  await phone.launchApp();
  expect(phone.getSessions()).toMatchObject([{ state: "ringing" }]);
});
