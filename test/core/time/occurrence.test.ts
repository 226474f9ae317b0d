import {
  getDueOccurrence,
  getNextOccurrence,
  getOnceDate,
} from "../../../src/core/time/occurrence";
import { buildAlarm, EVERY_DAY } from "../../fakes/builders";
import { HOUR_MS } from "../../fakes/durations";

const daily = buildAlarm({ repeatDays: EVERY_DAY });

const createTime = (now, timeZone = "Europe/Berlin") => ({
  nowMs: Date.parse(now),
  timeZone,
});

describe("getNextOccurrence", () => {
  test.each([
    ["2027-01-11T05:59:59.999Z", "2027-01-11T07:00"],
    ["2027-01-11T06:00:00.000Z", "2027-01-12T07:00"],
  ])("is strictly after %s", (now, expectedKey) => {
    expect(getNextOccurrence(daily, createTime(now)).key).toBe(expectedKey);
  });

  test("reads repeat day 0 as Sunday", () => {
    const alarm = buildAlarm({ repeatDays: [0] });
    expect(getNextOccurrence(alarm, createTime("2027-01-11T12:00Z")).key).toBe(
      "2027-01-17T07:00",
    );
  });

  test("follows the local time, not 168 hours, across a transition", () => {
    const time = createTime("2027-03-22T06:00Z");
    const { atMs } = getNextOccurrence(buildAlarm({ repeatDays: [1] }), time);
    expect((atMs - time.nowMs) / HOUR_MS).toBe(167);
  });

  test("searches past a week that has rung and a week that is skipped", () => {
    const alarm = buildAlarm({
      repeatDays: [1],
      lastOccurrenceKey: "2027-01-18T07:00",
      skippedDate: "2027-01-25",
    });
    expect(getNextOccurrence(alarm, createTime("2027-01-11T12:00Z")).key).toBe(
      "2027-02-01T07:00",
    );
  });

  test("is not hidden by a lastOccurrenceKey in the future", () => {
    const alarm = { ...daily, lastOccurrenceKey: "2030-01-01T07:00" };
    expect(getNextOccurrence(alarm, createTime("2027-01-11T12:00Z")).key).toBe(
      "2027-01-12T07:00",
    );
  });

  test("is null for a one-time alarm that has passed", () => {
    const alarm = buildAlarm({ onceDate: "2027-01-11" });
    expect(
      getNextOccurrence(alarm, createTime("2027-01-11T12:00Z")),
    ).toBeNull();
  });

  test("throws an error that names an unknown zone", () => {
    expect(() =>
      getNextOccurrence(daily, createTime("2027-01-11T12:00Z", "Unknown/Zone")),
    ).toThrow('timeZone "Unknown/Zone"');
  });
});

describe("getDueOccurrence", () => {
  const time = createTime("2027-01-13T06:00Z");

  test("returns the latest occurrence, including one at nowMs", () => {
    expect(getDueOccurrence(daily, 0, time).key).toBe("2027-01-13T07:00");
  });

  test("excludes an occurrence at dueAfterMs", () => {
    expect(getDueOccurrence(daily, time.nowMs, time)).toBeNull();
  });
});

test.each([
  ["2027-01-11T05:00Z", "Europe/Berlin", "2027-01-11"],
  ["2027-01-11T06:00Z", "Europe/Berlin", "2027-01-12"],
  ["2027-01-11T19:00Z", "Pacific/Auckland", "2027-01-13"],
])("getOnceDate for 07:00 at %s in %s is %s", (now, timeZone, expectedDate) => {
  expect(getOnceDate(buildAlarm(), createTime(now, timeZone))).toBe(
    expectedDate,
  );
});
