import { getNextOccurrence } from "../../../src/core/time/occurrence";
import { buildAlarm, EVERY_DAY } from "../../fakes/builders";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../fakes/durations";
import { listOccurrences, readOffsetMs, SLOT_MS } from "./occurrenceOracle";

const SAMPLE_ZONES = [
  "Europe/Berlin",
  "America/New_York",
  "America/Havana", // Changes at midnight.
  "America/Santiago", // Repeats the last hour of a day.
  "America/Nuuk", // Skips the last hour of a day.
  "America/St_Johns", // Has a negative offset with half an hour.
  "Antarctica/Troll", // Changes by two hours.
  "Australia/Lord_Howe", // Changes by half an hour.
  "Africa/Cairo", // Changes on weekdays.
  "Pacific/Chatham", // Changes at 02:45.
  "Pacific/Kiritimati", // Has the highest offset and no transition.
];

const timeZones = process.env.ALL_ZONES
  ? Intl.supportedValuesOf("timeZone")
  : SAMPLE_ZONES;

const START_MS = Date.UTC(2027, 0);
const END_MS = Date.UTC(2029, 0);

function createRange(start, end, step) {
  return Array.from(
    { length: (end - start) / step + 1 },
    (_, index) => start + index * step,
  );
}

function findTransitions(timeZone) {
  const hasChanged = (instantMs, intervalMs) =>
    readOffsetMs(instantMs - intervalMs, timeZone) !==
    readOffsetMs(instantMs, timeZone);
  return createRange(START_MS, END_MS, DAY_MS)
    .filter((dayEndMs) => hasChanged(dayEndMs, DAY_MS))
    .map((dayEndMs) =>
      createRange(dayEndMs - DAY_MS + SLOT_MS, dayEndMs, SLOT_MS).find(
        (instantMs) => hasChanged(instantMs, SLOT_MS),
      ),
    );
}

/** Returns a daily, a weekly and a one-time alarm for each quarter of an hour around localMs, and the minute before it. */
function createAlarmsAround(localMs) {
  return createRange(localMs - 3 * HOUR_MS, localMs + 3 * HOUR_MS, SLOT_MS)
    .flatMap((slotMs) => [new Date(slotMs - MINUTE_MS), new Date(slotMs)])
    .flatMap((date) =>
      [
        { repeatDays: EVERY_DAY },
        { repeatDays: [date.getUTCDay()] },
        { onceDate: date.toISOString().slice(0, 10) },
      ].map((days) =>
        buildAlarm({
          hour: date.getUTCHours(),
          minute: date.getUTCMinutes(),
          ...days,
        }),
      ),
    );
}

function findMismatchesAround(instantMs, timeZone) {
  const localMs = instantMs + readOffsetMs(instantMs, timeZone);
  return createAlarmsAround(localMs).flatMap((alarm) => {
    const occurrences = listOccurrences(alarm, { nowMs: instantMs, timeZone });
    // The result can change only at an occurrence or at the transition.
    const boundariesMs = [
      instantMs,
      ...occurrences.map(({ atMs }) => atMs),
    ].filter((boundaryMs) => Math.abs(boundaryMs - instantMs) < 2 * DAY_MS);
    return boundariesMs
      .flatMap((boundaryMs) =>
        [-6 * DAY_MS, -1, 0, HOUR_MS / 2].map(
          (deltaMs) => boundaryMs + deltaMs,
        ),
      )
      .map((nowMs) => ({
        nowMs,
        expected: occurrences.find(({ atMs }) => atMs > nowMs),
        actual: getNextOccurrence(alarm, { nowMs, timeZone }),
      }))
      .filter(
        ({ expected, actual }) =>
          expected?.atMs !== actual?.atMs || expected?.key !== actual?.key,
      );
  });
}

test("the search finds the four transitions of Europe/Berlin", () => {
  expect(findTransitions("Europe/Berlin")).toEqual(
    ["2027-03-28", "2027-10-31", "2028-03-26", "2028-10-29"].map((date) =>
      Date.parse(`${date}T01:00Z`),
    ),
  );
});

test.each(timeZones)(
  "getNextOccurrence agrees with brute force around each 2027 and 2028 transition of %s",
  (timeZone) => {
    const mismatches = [START_MS, ...findTransitions(timeZone)].flatMap(
      (instantMs) => findMismatchesAround(instantMs, timeZone),
    );
    expect(mismatches).toEqual([]);
  },
);
