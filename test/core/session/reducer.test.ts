import fc from "fast-check";

import { reduceRingSession } from "../../../src/core/session/reducer";
import { buildSession } from "../../fakes/builders";

const EVENTS = [
  "step",
  "shake",
  "holdProgress",
  "holdComplete",
  "snooze",
  "resume",
  "clockTick",
] as const;

const NOW = "2027-01-11T06:05:00.000Z";

const applyEvent = (session, event) =>
  reduceRingSession(session, event, Date.parse(NOW));

describe("a ringing session", () => {
  test.each([
    ["step", { stepsCounted: 1, lastInteractionAt: NOW }],
    ["shake", { targetSteps: 40, penaltiesApplied: 1 }],
    ["holdProgress", { lastInteractionAt: NOW }],
    [
      "holdComplete",
      { state: "dismissed", endedAt: NOW, lastInteractionAt: NOW },
    ],
    [
      "snooze",
      {
        state: "snoozed",
        snoozesUsed: 1,
        nextRingAt: "2027-01-11T06:14:00.000Z",
        lastInteractionAt: NOW,
      },
    ],
    ["resume", {}],
    ["clockTick", {}],
  ])("on %s changes exactly %j", (event, expectedChange) => {
    const session = buildSession();
    expect(applyEvent(session, event)).toEqual({
      ...session,
      ...expectedChange,
    });
  });

  test("is dismissed by the step that reaches its target", () => {
    expect(
      applyEvent(buildSession({ stepsCounted: 29 }), "step"),
    ).toMatchObject({ state: "dismissed", stepsCounted: 30, endedAt: NOW });
  });

  test.each([{ evilMode: true }, { maxSnoozes: 0 }, { snoozesUsed: 3 }])(
    "with %j ignores snooze",
    (overrides) => {
      const session = buildSession(overrides);
      expect(applyEvent(session, "snooze")).toBe(session);
    },
  );
});

test.each(EVENTS.filter((event) => event !== "resume"))(
  "a snoozed session ignores %s",
  (event) => {
    const session = applyEvent(buildSession(), "snooze");
    expect(applyEvent(session, event)).toBe(session);
  },
);

test.each(["dismissed", "missed"] as const)(
  "a %s session ignores every event",
  (state) => {
    const session = buildSession({ state, endedAt: NOW });
    expect(EVENTS.reduce(applyEvent, session)).toBe(session);
  },
);

test("stepsCounted never exceeds targetSteps", () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...EVENTS)), (events) => {
      const session = events.reduce(
        applyEvent,
        buildSession({ stepsCounted: 29 }),
      );
      expect(session.stepsCounted).toBeLessThanOrEqual(session.targetSteps);
    }),
    { seed: 1 },
  );
});
