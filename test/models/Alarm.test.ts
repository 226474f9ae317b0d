import * as v from "valibot";

import { AlarmSchema, parseAlarmDraft } from "../../src/models/Alarm";
import { buildAlarm, buildDraft } from "../fakes/builders";

const parseDraft = (overrides) => parseAlarmDraft(buildDraft(overrides));

describe.each([
  ["hour", 0, 23],
  ["minute", 0, 59],
  ["stepGoal", 10, 500],
  ["maxSnoozes", 0, 10],
  ["snoozeMinutes", 1, 30],
])("%s", (name, min, max) => {
  test(`accepts every integer from ${min} to ${max}`, () => {
    const values = Array.from(
      { length: max - min + 1 },
      (_, index) => min + index,
    );
    expect(values.map((value) => parseDraft({ [name]: value })[name])).toEqual(
      values,
    );
  });

  test.each([min - 1, max + 1, min + 0.5])(
    "rejects %d with its name and range",
    (value) => {
      expect(() => parseDraft({ [name]: value })).toThrow(
        `${name} must be an integer from ${min} to ${max}, received ${value}`,
      );
    },
  );
});

describe("repeatDays", () => {
  test("become unique and sorted", () => {
    expect(parseDraft({ repeatDays: [5, 0, 5, 1] }).repeatDays).toEqual([
      0, 1, 5,
    ]);
  });

  test("reject 7", () => {
    expect(() => parseDraft({ repeatDays: [7] })).toThrow("received 7");
  });
});

describe("the label", () => {
  test("is trimmed before its 60 code points are counted", () => {
    const label = "🌅".repeat(60);
    expect(parseDraft({ label: `  ${label}\n` }).label).toBe(label);
  });

  test("is rejected, not cut, at 61 code points", () => {
    expect(() => parseDraft({ label: `${"a".repeat(60)}🌅` })).toThrow(
      "label must have at most 60 code points, received 61",
    );
  });

  test("keeps markup and interpolation syntax as it is", () => {
    const label = "<b>{{count}} & $t(x)";
    expect(parseDraft({ label }).label).toBe(label);
  });
});

test("Evil Mode forces maxSnoozes to 0", () => {
  expect(parseDraft({ evilMode: true, maxSnoozes: 5 }).maxSnoozes).toBe(0);
});

test.each([
  ["onceDate", "2027-02-30"],
  ["skippedDate", "tomorrow"],
  ["lastOccurrenceKey", "2027-01-11 07:00"],
  ["dueAfter", 0],
])(
  "a stored %s of %j falls back to null and keeps the alarm",
  (name, value) => {
    expect(v.parse(AlarmSchema, buildAlarm({ [name]: value }))).toEqual(
      buildAlarm(),
    );
  },
);
