import { getActiveRing } from "../../../../src/core/scheduling/ring";
import { toTimestamp } from "../../../../src/core/time/localTime";
import {
  buildScheduledAlarm,
  buildSession,
  buildSnoozedSession,
} from "../../../fakes/builders";
import { createFakeClock } from "../../../fakes/fakeClock";
import { createFakeIphone, scheduleAlarm } from "./fakeIphone";

let phone, scheduler;

function launchAppAt(time, alarmKitMode) {
  const clock = createFakeClock(time, "Europe/Berlin");
  phone = createFakeIphone(alarmKitMode, clock);
  scheduler = phone.launchApp().scheduler;
}

const scheduleDailyAlarm = (overrides) =>
  scheduler.schedule(
    buildScheduledAlarm({
      dueAfter: toTimestamp(phone.clock.getNowMs()),
      ...overrides,
    }),
  );

const scheduleSnoozeUntil = (nextRingAt) =>
  scheduler.scheduleSnooze(buildSnoozedSession({ nextRingAt }));

const getNextAlertTime = () => toTimestamp(phone.getNextAlertMs());

// On 2027-10-31, the hour from 02:00 starts at 00:00Z and again at 01:00Z.
describe("in the hour that daylight saving repeats,", () => {
  test("a snooze alerts at its instant", async () => {
    launchAppAt("2027-10-31T00:55:00Z", "unsupported");

    await scheduleSnoozeUntil("2027-10-31T01:04:00Z");

    expect(getNextAlertTime()).toBe("2027-10-31T01:04:00.000Z");
  });

  test("a fallback notification alerts at its instant", async () => {
    const firedAt = "2027-10-31T01:04:00Z";
    launchAppAt(firedAt, "unsupported");

    await scheduler.extendRings([getActiveRing(buildSession({ firedAt }))]);

    expect(getNextAlertTime()).toBe("2027-10-31T01:05:00.000Z");
  });

  test.each(["granted", "unsupported"])(
    "no follow-up alerts before its alarm with AlarmKit %s",
    async (alarmKitMode) => {
      launchAppAt("2027-10-30T21:00:00Z", alarmKitMode);

      await scheduleDailyAlarm({ hour: 2, minute: 55 });

      expect(getNextAlertTime()).toBe("2027-10-31T00:55:00.000Z");
    },
  );

  test("an alarm that has rung gets no relative schedule, which could match again", async () => {
    launchAppAt("2027-10-31T00:31:00Z", "granted");

    await scheduleDailyAlarm({ hour: 2, minute: 30 });

    expect(
      phone.manager.getAlarms().filter(({ schedule }) => schedule.relative),
    ).toEqual([]);
  });
});

test.each([
  ["skips", "2027-03-27T22:00:00Z", "2027-03-28T01:30:00Z"],
  ["repeats", "2027-10-30T21:00:00Z", "2027-10-31T00:30:00Z"],
])(
  "a time that daylight saving %s gets a system alarm with a fixed date",
  async (_verb, startTime, expectedTime) => {
    launchAppAt(startTime, "granted");

    await scheduleDailyAlarm({ hour: 2, minute: 30 });

    expect(phone.manager.getAlarms()[0].schedule).toMatchObject({
      fixed: { atMs: Date.parse(expectedTime) },
    });
  },
);

describe.each(["granted", "unsupported"])(
  "after a zone change with the app closed and AlarmKit %s,",
  (alarmKitMode) => {
    test("a snooze keeps its instant", async () => {
      launchAppAt("2027-01-11T06:00:00Z", alarmKitMode);
      await scheduleSnoozeUntil("2027-01-11T06:09:00Z");

      phone.clock.setTimeZone("Europe/Helsinki");

      expect(getNextAlertTime()).toBe("2027-01-11T06:09:00.000Z");
    });

    test.each([
      ["repeating", {}],
      ["one-time", { repeatDays: [], onceDate: "2027-01-11" }],
    ])(
      "a %s alarm first alerts at its local time",
      async (_kind, overrides) => {
        ({ phone } = await scheduleAlarm(alarmKitMode, overrides));

        phone.clock.setTimeZone("America/New_York");

        expect(getNextAlertTime()).toBe("2027-01-11T12:00:00.000Z");
      },
    );
  },
);
