import fc from "fast-check";

import { SCHEDULER_METHODS } from "../fakes/appProcess";
import { EVERY_DAY } from "../fakes/builders";

// The days before a transition in Europe, North America and Lord Howe Island, and a plain week.
const START_TIMES = [
  "2027-01-10T22:48:00Z",
  "2027-03-12T18:00:30Z",
  "2027-03-26T05:59:59Z",
  "2027-04-01T12:00:00Z",
  "2027-10-29T21:15:00Z",
];

const timeZone = fc.constantFrom(
  "Europe/Berlin",
  "Europe/London",
  "America/Los_Angeles",
  "America/Havana",
  "Asia/Kathmandu",
  "Australia/Lord_Howe",
  "Pacific/Auckland",
);

// Few distinct times, so that alarms overlap and meet the transitions.
const draft = fc.record({
  hour: fc.constantFrom(7, 7, 7, 0, 2, 23),
  minute: fc.constantFrom(0, 2, 30),
  repeatDays: fc.oneof(
    fc.constant([]),
    fc.constant(EVERY_DAY),
    fc.subarray(EVERY_DAY),
  ),
  stepGoal: fc.constantFrom(10, 12, 35),
  evilMode: fc.constantFrom(false, false, false, true),
  maxSnoozes: fc.constantFrom(1, 2, 0),
  snoozeMinutes: fc.constantFrom(9, 1, 30),
  toneId: fc.constantFrom("first-light", "arcade"),
});

/** Saving at an index past the end of the list creates an alarm. */
const alarmIndex = fc.nat(2);
const minutes = fc.constantFrom(1, 5, 30, 59, 60, 61, 600, 1440, 4000, 10_080);
const offsetMinutes = fc.oneof(
  minutes,
  minutes.map((value) => -value),
);

const fault = fc.oneof(
  fc.record({
    failsOnWrite: fc.constantFrom(true, "alarms", "sessions", "settings"),
  }),
  fc.record({
    schedulerMethods: fc.subarray(SCHEDULER_METHODS, { minLength: 1 }),
  }),
  fc.constantFrom(
    { failsOnRead: true },
    { failsOnWrite: true, schedulerMethods: SCHEDULER_METHODS },
  ),
);

/** The number of side effects after which the process is terminated. */
const terminateAfter = fc.oneof(
  { withCrossShrink: true },
  { weight: 5, arbitrary: fc.constant(null) },
  { weight: 1, arbitrary: fc.nat(3) },
);

function defineAction(weight, type, parameters = {}) {
  const fields = { type: fc.constant(type), ...parameters, terminateAfter };
  return { weight, arbitrary: fc.record(fields, { noNullPrototype: true }) };
}

const action = fc.oneof(
  defineAction(4, "saveAlarm", { alarmIndex, draft }),
  defineAction(3, "toggleAlarm", { alarmIndex, isEnabled: fc.boolean() }),
  defineAction(3, "skipAlarm", { alarmIndex, isSkipped: fc.boolean() }),
  defineAction(1, "deleteAlarm", { alarmIndex }),
  defineAction(1, "setPenalty", { shakePenalty: fc.constantFrom(5, 20) }),
  defineAction(12, "fireNextAlarm"),
  defineAction(1, "repeatLastDelivery"),
  defineAction(6, "walkSteps", { stepCount: fc.constantFrom(1, 9, 10, 45) }),
  defineAction(2, "shakeOnce"),
  defineAction(6, "pressSnooze"),
  defineAction(2, "pressWalkNow"),
  defineAction(2, "holdButton", { seconds: fc.constantFrom(60, 59, 5) }),
  defineAction(1, "startTestRing", { draft }),
  defineAction(1, "endTestRing"),
  defineAction(3, "advanceTime", { minutes }),
  defineAction(2, "powerOff", { minutes }),
  defineAction(3, "shiftClock", { offsetMinutes }),
  defineAction(2, "correctClock"),
  defineAction(3, "setTimeZone", { timeZone }),
  defineAction(3, "setPermission", {
    status: fc.constantFrom("granted", "granted", "granted", "denied"),
  }),
  defineAction(3, "setFault", { fault }),
  defineAction(6, "setFault", { fault: fc.constant({}) }),
  defineAction(2, "terminateApp"),
  defineAction(3, "launchApp"),
);

export const scenarioArbitrary = fc.record({
  now: fc.constantFrom(...START_TIMES),
  timeZone,
  drafts: fc.array(draft, { minLength: 1, maxLength: 3 }),
  actions: fc.array(action, { maxLength: 80, size: "max" }),
});
