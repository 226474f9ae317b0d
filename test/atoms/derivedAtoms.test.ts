import {
  coverageEndMsAtom,
  nextAlarmAtom,
  sortedAlarmsAtom,
} from "../../src/atoms/dataAtoms";
import { endedSessionsAtom } from "../../src/atoms/sessionAtoms";
import { localNowMsAtom, uses24HourClockAtom } from "../../src/atoms/timeAtoms";
import { buildAlarm, buildSession, EVERY_DAY } from "../fakes/builders";
import { startFakePhone } from "../fakes/fakePhone";
import { flushPromises } from "../fakes/flushPromises";
import {
  getTimestamp,
  startRingingPhone,
  startScheduledPhone,
} from "../fakes/phoneStates";

const alarms = [
  buildAlarm({ id: "12:30", hour: 12, minute: 30 }),
  buildAlarm({ id: "00:30", hour: 0, minute: 30, enabled: false }),
  buildAlarm({ id: "07:00", repeatDays: EVERY_DAY }),
];

test("the list is sorted by time of day, with 00:30 before 12:30", async () => {
  const phone = await startFakePhone({ alarms });
  expect(phone.readAtom(sortedAlarmsAtom).map(({ id }) => id)).toEqual([
    "00:30",
    "07:00",
    "12:30",
  ]);
});

test("toggling one alarm keeps the identity of the others", async () => {
  const phone = await startFakePhone({ alarms });
  const previousAlarms = phone.getAlarms();
  await phone.commands.toggleAlarm("07:00", false);
  expect(
    phone.getAlarms().filter((alarm) => !previousAlarms.includes(alarm)),
  ).toMatchObject([{ id: "07:00" }]);
});

test("steps keep the identity of the alarm list and the history", async () => {
  const phone = await startRingingPhone(
    {},
    { sessions: [buildSession({ alarmId: "alarm-2", state: "missed" })] },
  );
  const sortedAlarms = phone.readAtom(sortedAlarmsAtom);
  const endedSessions = phone.readAtom(endedSessionsAtom);
  await phone.walkSteps(10);
  expect(phone.readAtom(sortedAlarmsAtom)).toBe(sortedAlarms);
  expect(phone.readAtom(endedSessionsAtom)).toBe(endedSessions);
});

describe("the next alarm", () => {
  test("is the earliest enabled one", async () => {
    const phone = await startFakePhone({ alarms });
    expect(phone.readAtom(nextAlarmAtom).alarm.id).toBe("07:00");
  });

  test("is not a skipped occurrence", async () => {
    const phone = await startFakePhone({ alarms });
    await phone.commands.setAlarmSkipped("07:00", true);
    expect(phone.readAtom(nextAlarmAtom).alarm.id).toBe("12:30");
  });

  test("follows a zone change", async () => {
    const phone = await startScheduledPhone();
    await phone.setTimeZone("America/New_York");
    expect(phone.readAtom(nextAlarmAtom).occurrence.atMs).toBe(
      Date.parse("2027-01-11T07:00:00-05:00"),
    );
  });
});

test("the local time advances on the minute, across midnight", async () => {
  const phone = await startFakePhone({ now: getTimestamp("Sun 23:59:50") });
  await phone.runTimers(10_000);
  expect(phone.readAtom(localNowMsAtom)).toBe(Date.parse("2027-01-11T00:00Z"));
});

test("the hour format follows the phone's setting", async () => {
  const phone = await startFakePhone();
  phone.clock.set24HourClock(false);
  await flushPromises();
  expect(phone.readAtom(uses24HourClockAtom)).toBe(false);
});

test("the coverage end follows the scheduler", async () => {
  const phone = await startScheduledPhone();
  phone.scheduler.coverageEndMs = Date.parse(getTimestamp("Mon 12:00"));
  await phone.commands.toggleAlarm("alarm-1", true);
  expect(phone.readAtom(coverageEndMsAtom)).toBe(phone.scheduler.coverageEndMs);
});
