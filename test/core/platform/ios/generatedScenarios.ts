import fc from "fast-check";

import { getAllTriggers } from "../../../../src/core/scheduling/triggers";
import { toTimestamp } from "../../../../src/core/time/localTime";
import {
  getNextOccurrence,
  getOnceDate,
} from "../../../../src/core/time/occurrence";
import { buildScheduledAlarm, EVERY_DAY } from "../../../fakes/builders";
import { createFakeClock } from "../../../fakes/fakeClock";
import { ALARM_KIT_MODES, createFakeIphone } from "./fakeIphone";

const SEED = 20270111;

const SIZES = [
  { alarmCount: 0, numRuns: 4 },
  { alarmCount: 1, numRuns: 30 },
  { alarmCount: 3, numRuns: 30 },
  { alarmCount: 10, numRuns: 20 },
  { alarmCount: 100, numRuns: 6 },
  { alarmCount: 1000, numRuns: 2 },
];

const draftArbitrary = fc.record({
  hour: fc.integer({ min: 0, max: 23 }),
  minute: fc.integer({ min: 0, max: 59 }),
  repeatDays: fc.oneof(fc.constant([]), fc.subarray(EVERY_DAY)),
  toneId: fc.constantFrom("first-light", "arcade"),
  isSkipped: fc.boolean(),
});

function createAlarm({ isSkipped, ...draft }, index, time) {
  const id = `alarm-${index}`;
  const alarm = buildScheduledAlarm({
    ...draft,
    id,
    label: id,
    dueAfter: toTimestamp(time.nowMs),
  });
  const skippedKey = isSkipped ? getNextOccurrence(alarm, time)?.key : null;
  return {
    ...alarm,
    onceDate: getOnceDate(alarm, time),
    skippedDate: skippedKey?.slice(0, 10) ?? null,
  };
}

/** Returns a phone that has never had other triggers than these. */
export async function createScheduledPhone(
  alarmKitMode,
  triggers,
  { nowMs, timeZone },
) {
  const phone = createFakeIphone(
    alarmKitMode,
    createFakeClock(toTimestamp(nowMs), timeZone),
  );
  const { scheduler } = phone.launchApp();
  await scheduler.replaceTriggers(triggers);
  return { phone, scheduler };
}

/** Runs the assertion on seeded scenarios with minAlarmCount to 1,000 scheduled alarms. */
export async function assertProperty(minAlarmCount, assertion) {
  for (const { alarmCount, numRuns } of SIZES.filter(
    (size) => size.alarmCount >= minAlarmCount,
  )) {
    const inputArbitrary = fc.record({
      drafts: fc.array(draftArbitrary, {
        minLength: alarmCount,
        maxLength: alarmCount,
      }),
      alarmKitMode: fc.constantFrom(...ALARM_KIT_MODES),
      timeZone: fc.constantFrom(
        "Europe/Berlin",
        "America/New_York",
        "Australia/Lord_Howe",
      ),
      // Each zone has a daylight saving transition in this range.
      nowMs: fc.noBias(
        fc.integer({
          min: Date.parse("2027-03-10"),
          max: Date.parse("2027-04-05"),
        }),
      ),
    });
    const property = fc.asyncProperty(
      inputArbitrary,
      async ({ drafts, alarmKitMode, ...time }) => {
        const alarms = drafts.map((draft, index) =>
          createAlarm(draft, index, time),
        );
        const { phone, scheduler } = await createScheduledPhone(
          alarmKitMode,
          getAllTriggers(alarms, []),
          time,
        );
        await assertion({ phone, scheduler, alarms, alarmKitMode, time });
        expect(phone.logError).not.toHaveBeenCalled();
      },
    );
    await fc.assert(property, {
      seed: SEED + alarmCount,
      numRuns,
      endOnFailure: true,
    });
  }
}
