import {
  getAlarmTriggers,
  getAllTriggers,
} from "../../../src/core/scheduling/triggers";
import { buildScheduledAlarm, buildSession } from "../../fakes/builders";

test("a repeating alarm has one weekly local-time trigger for each day", () => {
  expect(
    getAlarmTriggers(buildScheduledAlarm({ repeatDays: [0, 3] })),
  ).toMatchObject([
    { kind: "weekly", weekday: 0, hour: 7, minute: 0 },
    { kind: "weekly", weekday: 3, hour: 7, minute: 0 },
  ]);
});

test("a one-time alarm has one trigger on its local date", () => {
  expect(
    getAlarmTriggers(
      buildScheduledAlarm({ repeatDays: [], onceDate: "2027-01-11" }),
    ),
  ).toMatchObject([{ kind: "once", date: "2027-01-11", hour: 7, minute: 0 }]);
});

test("a trigger carries the plain label, the tone and the vibration", () => {
  const content = {
    label: "<b>{{count}} & $t(x)",
    toneId: "arcade",
    vibrate: false,
  };
  expect(
    getAlarmTriggers(buildScheduledAlarm({ repeatDays: [1], ...content })),
  ).toMatchObject([content]);
});

test("trigger ids differ by alarm, day and time", () => {
  const ids = [
    {},
    { id: "alarm-2" },
    { repeatDays: [2] },
    { hour: 8 },
    { minute: 1 },
  ].map(
    (change) =>
      getAlarmTriggers(buildScheduledAlarm({ repeatDays: [1], ...change }))[0]
        .id,
  );
  expect(new Set(ids).size).toBe(5);
});

test("only a snoozed session has a trigger", () => {
  const nextRingAt = "2027-01-11T06:09:00.000Z";
  const sessions = [
    buildSession(),
    buildSession({ state: "dismissed" }),
    buildSession({ state: "snoozed", nextRingAt }),
  ];
  expect(getAllTriggers([], sessions)).toMatchObject([
    { kind: "snooze", atMs: Date.parse(nextRingAt), durationMs: 540_000 },
  ]);
});
