import {
  applyDraft,
  applyScheduling,
  getPendingSkipLocalMs,
} from "../../../src/core/scheduling/alarmChanges";
import { buildAlarm, buildDraft, EVERY_DAY } from "../../fakes/builders";

const NOW = "2027-01-11T12:00:00.000Z";
const time = { nowMs: Date.parse(NOW), timeZone: "Europe/Berlin" };

test("applyDraft keeps createdAt and lastOccurrenceKey", () => {
  const previous = buildAlarm({ lastOccurrenceKey: "2027-01-11T07:00" });
  expect(applyDraft(previous.id, previous, buildDraft(), time)).toMatchObject({
    createdAt: previous.createdAt,
    lastOccurrenceKey: previous.lastOccurrenceKey,
  });
});

test("applyScheduling clamps a dueAfter in the future to now", () => {
  const alarm = buildAlarm({
    repeatDays: EVERY_DAY,
    dueAfter: "2030-01-01T00:00:00.000Z",
  });
  expect(applyScheduling(alarm, true, time.nowMs).dueAfter).toBe(NOW);
});

test.each([
  ["2027-01-13", "2027-01-13T06:59Z", Date.parse("2027-01-13T07:00Z")],
  ["2027-01-13", "2027-01-13T07:00Z", null],
  [null, "2027-01-13T06:59Z", null],
])(
  "getPendingSkipLocalMs for skippedDate %s at local time %s is %s",
  (skippedDate, localNow, expectedLocalMs) => {
    expect(
      getPendingSkipLocalMs(buildAlarm({ skippedDate }), Date.parse(localNow)),
    ).toBe(expectedLocalMs);
  },
);
