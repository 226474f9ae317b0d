import * as v from "valibot";

import { RingSessionSchema } from "../../src/models/RingSession";
import { buildSession } from "../fakes/builders";

test.each([
  { state: "paused" },
  { targetSteps: 0 },
  { stepsCounted: -1 },
  { snoozesUsed: 0.5 },
  { firedAt: "yesterday" },
  { alarmId: "" },
])("a stored session with %j is invalid", (change) => {
  expect(v.is(RingSessionSchema, { ...buildSession(), ...change })).toBe(false);
});

test("a stored stepsCounted is capped at targetSteps", () => {
  const session = v.parse(
    RingSessionSchema,
    buildSession({ stepsCounted: 99 }),
  );
  expect(session.stepsCounted).toBe(30);
});
