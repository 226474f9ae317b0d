import { loadStatusAtom } from "../../src/atoms/dataAtoms";
import { EVERY_DAY, MONDAY_TO_FRIDAY } from "../fakes/builders";
import { startFakePhone } from "../fakes/fakePhone";
import {
  getTimestamp,
  startRingingPhone,
  startScheduledPhone,
  startSnoozedPhone,
} from "../fakes/phoneStates";

test("a fresh install starts with no alarms, sessions or triggers", async () => {
  const phone = await startFakePhone();
  expect(phone.readAtom(loadStatusAtom)).toBe("ready");
  expect(phone.getAlarms()).toEqual([]);
  expect(phone.getSessions()).toEqual([]);
  expect(phone.scheduler.getTriggers()).toEqual([]);
});

describe.each([
  ["scheduled", startScheduledPhone],
  ["ringing", startRingingPhone],
  ["snoozed", startSnoozedPhone],
])("start-up with a %s alarm", (_name, startPhone) => {
  test.each([[[]], [MONDAY_TO_FRIDAY]])(
    "with repeatDays %j writes nothing",
    async (repeatDays) => {
      const phone = await startPhone({ repeatDays });
      await phone.advanceTo(phone.clock.getNowMs() + 120_000);
      phone.store.writtenKeys = [];
      await phone.launchApp();
      expect(phone.store.writtenKeys).toEqual([]);
    },
  );

  test("restores lost triggers with the same ids", async () => {
    const phone = await startPhone({ repeatDays: MONDAY_TO_FRIDAY });
    const getTriggerIds = () =>
      phone.scheduler.getTriggers().map(({ id }) => id);
    const expectedIds = getTriggerIds();
    await phone.scheduler.replaceTriggers([]);
    await phone.launchApp();
    expect(getTriggerIds()).toEqual(expectedIds);
  });
});

test("start-up replaces the triggers in one call and cancels nothing first", async () => {
  const phone = await startScheduledPhone({ repeatDays: MONDAY_TO_FRIDAY });
  phone.sideEffects = [];
  await phone.launchApp();
  expect(phone.sideEffects).toEqual(["replaceTriggers"]);
});

test("start-up stores a pending ring before it replaces the triggers", async () => {
  const phone = await startScheduledPhone();
  phone.terminateApp();
  await phone.advanceTo(getTimestamp("Mon 07:10"));
  phone.sideEffects = [];
  await phone.launchApp();
  expect(phone.sideEffects).toEqual([
    "save sessions",
    "save alarms",
    "extendRings",
    "replaceTriggers",
  ]);
});

test("start-up expires yesterday's session and rings today's", async () => {
  const phone = await startRingingPhone({ repeatDays: EVERY_DAY });
  await phone.powerOffUntil(getTimestamp("Tue 07:10"));
  await phone.launchApp();
  expect(phone.getSessions()).toMatchObject([
    { state: "missed" },
    { state: "ringing" },
  ]);
});

test("a failed replaceTriggers is retried after 5 s", async () => {
  const phone = await startScheduledPhone();
  await phone.scheduler.replaceTriggers([]);
  phone.failingSchedulerMethods = ["replaceTriggers"];
  await phone.launchApp();
  phone.failingSchedulerMethods = [];
  await phone.runTimers(5000);
  expect(phone.getNextTriggerTime()).toBe(getTimestamp("Mon 07:00"));
});

test("an idle app has no side effects", async () => {
  const phone = await startScheduledPhone();
  phone.sideEffects = [];
  await phone.runTimers(180_000);
  expect(phone.sideEffects).toEqual([]);
});

test("start-up writes nothing after a permission grant during a one-time alarm's ring", async () => {
  const phone = await startRingingPhone();
  await phone.advanceTo(getTimestamp("Mon 07:01"));
  await phone.setPermissions({ notifications: "denied" });
  await phone.setPermissions({ notifications: "granted" });
  phone.store.writtenKeys = [];
  await phone.launchApp();
  expect(phone.store.writtenKeys).toEqual([]);
});

test("a ring that could not be finished gets no second session after its first is evicted", async () => {
  const phone = await startRingingPhone({ repeatDays: EVERY_DAY });
  phone.failingSchedulerMethods = ["finishRings"];
  await phone.advanceTo(getTimestamp("Tue 08:00"));
  const expectedSessions = phone.getSessions().slice(1);
  phone.store.texts.set("sessions", JSON.stringify(expectedSessions));
  await phone.launchApp();
  expect(phone.getSessions()).toEqual(expectedSessions);
});
