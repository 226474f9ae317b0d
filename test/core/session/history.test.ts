import {
  addUnsavedSessions,
  getMedianWakeDurationMs,
  getWakeDurationMs,
  trimHistory,
} from "../../../src/core/session/history";
import { buildSession } from "../../fakes/builders";

const buildSessions = (length, state) =>
  Array.from({ length }, (_, index) =>
    buildSession({ alarmId: `${state}-${index}`, state }),
  );

function buildDismissedSession(durationMs) {
  const endedMs = Date.parse(buildSession().firedAt) + durationMs;
  return buildSession({
    state: "dismissed",
    endedAt: new Date(endedMs).toISOString(),
  });
}

describe("trimHistory", () => {
  test("keeps the last 30 sessions", () => {
    const sessions = buildSessions(32, "dismissed");
    expect(trimHistory(sessions)).toEqual(sessions.slice(2));
  });

  test("evicts an ended session instead of an older snoozed one", () => {
    const snoozed = buildSession({ state: "snoozed" });
    const ended = buildSessions(30, "missed");
    expect(trimHistory([snoozed, ...ended])).toEqual([
      snoozed,
      ...ended.slice(1),
    ]);
  });

  test("keeps more than 30 ringing sessions", () => {
    expect(trimHistory(buildSessions(35, "ringing"))).toHaveLength(35);
  });
});

describe("addUnsavedSessions", () => {
  test("keeps the stored values of a session that still rings", () => {
    const stored = buildSession({ id: "stored-id", targetSteps: 80 });
    expect(addUnsavedSessions([stored], [buildSession()])).toEqual([stored]);
  });

  test("does not change a stored session that has ended", () => {
    const stored = buildDismissedSession(20_000);
    expect(
      addUnsavedSessions([stored], [buildDismissedSession(90_000)]),
    ).toEqual([stored]);
  });

  test("caps the steps of a dismissal at the stored target", () => {
    const stored = [
      buildSession({ alarmId: "alarm-2" }),
      buildSession({ targetSteps: 10 }),
    ];
    const unsaved = { ...buildDismissedSession(20_000), stepsCounted: 30 };
    expect(addUnsavedSessions(stored, [unsaved])).toMatchObject([
      { stepsCounted: 0 },
      { stepsCounted: 10 },
    ]);
  });
});

describe("getWakeDurationMs", () => {
  test("runs from the first ring, across snoozes", () => {
    const session = {
      ...buildDismissedSession(600_000),
      ringStartedAt: "2027-01-11T06:09:00.000Z",
    };
    expect(getWakeDurationMs(session)).toBe(600_000);
  });

  test("is null for a missed session", () => {
    expect(
      getWakeDurationMs({
        ...buildDismissedSession(3_600_000),
        state: "missed",
      }),
    ).toBeNull();
  });

  test("is 0 if the clock was set back during the ring", () => {
    expect(getWakeDurationMs(buildDismissedSession(-60_000))).toBe(0);
  });
});

test.each([
  [[], null],
  [[100_000, 9000, 20_000], 20_000],
  [[40_000, 10_000, 900_000, 20_000], 30_000],
])(
  "the median of the durations %j and a miss is %s",
  (durationsMs, expectedMs) => {
    const sessions = [
      ...durationsMs.map(buildDismissedSession),
      buildSession({ state: "missed" }),
    ];
    expect(getMedianWakeDurationMs(sessions)).toBe(expectedMs);
  },
);
