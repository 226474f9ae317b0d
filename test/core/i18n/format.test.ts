import {
  formatDate,
  formatDay,
  formatRepeatDays,
  formatRingsIn,
  formatTime,
  formatTimeParts,
  formatWakeDuration,
  formatWeekday,
  joinDetails,
} from "../../../src/core/i18n/format";

const SECOND_MS = 1_000;
const MINUTE_MS = 60 * SECOND_MS;
const HOUR_MS = 60 * MINUTE_MS;

const parseLocalMs = (localTime) => Date.parse(`${localTime}Z`);

describe("formatTime", () => {
  const TIMES = [
    ["00:00", "12:00 AM"],
    ["00:30", "12:30 AM"],
    ["07:05", "7:05 AM"],
    ["11:59", "11:59 AM"],
    ["12:00", "12:00 PM"],
    ["13:00", "1:00 PM"],
    ["23:59", "11:59 PM"],
  ];

  test.each(TIMES)("returns %s on a 24-hour clock", (time) => {
    expect(formatTime(parseLocalMs(`2027-01-11T${time}`), true)).toBe(time);
  });

  test.each(TIMES)("formats %s as %s on a 12-hour clock", (time, expected) => {
    expect(formatTime(parseLocalMs(`2027-01-11T${time}`), false)).toBe(
      expected,
    );
  });
});

test.each([
  [true, { digits: "19:05", period: "" }],
  [false, { digits: "7:05", period: "PM" }],
])(
  "formatTimeParts with uses24HourClock %s returns %j",
  (uses24HourClock, expected) => {
    expect(
      formatTimeParts(parseLocalMs("2027-01-11T19:05"), uses24HourClock),
    ).toEqual(expected);
  },
);

test.each([
  ["2027-01-05T00:00", "Tue 5 Jan"],
  ["2027-12-31T23:59", "Fri 31 Dec"],
  ["2028-02-29T12:00", "Tue 29 Feb"],
])("formatDate formats %s as %s", (localTime, expected) => {
  expect(formatDate(parseLocalMs(localTime))).toBe(expected);
});

test.each([
  ["2027-01-08T23:59", "Fri 8 Jan"],
  ["2027-01-09T00:00", "Yesterday"],
  ["2027-01-10T00:00", "Today"],
  ["2027-01-10T23:59", "Today"],
  ["2027-01-11T00:00", "Tomorrow"],
  ["2027-01-11T23:59", "Tomorrow"],
  ["2027-01-12T00:00", "Tue 12 Jan"],
])("formatDay on 2027-01-10 formats %s as %s", (localTime, expected) => {
  const localNowMs = parseLocalMs("2027-01-10T23:48");

  expect(formatDay(parseLocalMs(localTime), localNowMs)).toBe(expected);
});

test.each([
  ["short", "Su"],
  ["abbreviated", "Sun"],
  ["wide", "Sunday"],
])("formatWeekday formats weekday 0 at width %s as %s", (width, expected) => {
  expect(formatWeekday(0, width)).toBe(expected);
});

test.each([
  [[], "Once"],
  [[0, 1, 2, 3, 4, 5, 6], "Every day"],
  [[3], "Wed"],
  [[0, 6], "Sat, Sun"],
  [[1, 2, 3, 4, 5], "Mon–Fri"],
  [[0, 5, 6], "Fri–Sun"],
  [[0, 1, 2], "Mon, Tue, Sun"],
  [[1, 2, 3, 5], "Mon, Tue, Wed, Fri"],
])("formatRepeatDays formats %j as %s", (repeatDays, expected) => {
  expect(formatRepeatDays(repeatDays)).toBe(expected);
});

test.each([
  [1, "Rings in 1 min"],
  [MINUTE_MS, "Rings in 1 min"],
  [MINUTE_MS + 1, "Rings in 2 min"],
  [HOUR_MS - 1, "Rings in 1 h"],
  [7 * HOUR_MS + 12 * MINUTE_MS, "Rings in 7 h 12 min"],
  [24 * HOUR_MS - MINUTE_MS, "Rings in 23 h 59 min"],
  [24 * HOUR_MS - 1, "Rings in 1 d"],
  [24 * HOUR_MS + 5 * MINUTE_MS, "Rings in 1 d 5 min"],
  [167 * HOUR_MS + MINUTE_MS, "Rings in 6 d 23 h 1 min"],
])("formatRingsIn formats %d ms as %s", (durationMs, expected) => {
  const nowMs = Date.parse("2027-01-10T22:48:00Z");

  expect(formatRingsIn(nowMs + durationMs, nowMs)).toBe(expected);
});

test.each([
  [0, "1 s"],
  [MINUTE_MS - 1, "59 s"],
  [MINUTE_MS, "1 min"],
  [10 * MINUTE_MS - SECOND_MS, "9 min 59 s"],
  [10 * MINUTE_MS + 30 * SECOND_MS, "10 min"],
  [HOUR_MS + 5 * MINUTE_MS + SECOND_MS, "1 h 5 min"],
])("formatWakeDuration formats %d ms as %s", (durationMs, expected) => {
  expect(formatWakeDuration(durationMs)).toBe(expected);
});

test("joinDetails omits empty parts", () => {
  expect(joinDetails("", "Once", false, null, "Today")).toBe("Once · Today");
});
