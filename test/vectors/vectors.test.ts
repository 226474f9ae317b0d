// The JUnit tests under android/app/src/test read the same files.
import { getActiveRing } from "../../src/core/scheduling/ring";
import {
  getDueRing,
  getNextRing,
} from "../../src/core/scheduling/triggerRings";
import { getAllTriggers } from "../../src/core/scheduling/triggers";
import { getRingVolume } from "../../src/core/session/volume";
import {
  buildScheduledAlarm,
  buildSession,
  buildSnoozedSession,
} from "../fakes/builders";
import nativeFormat from "./nativeFormat.json";
import occurrenceVectors from "./occurrences.json";
import volumeVectors from "./volume.json";

function evaluateVector(getRing, { trigger, dueAfter, now, timeZone }) {
  const defaults = { skippedDate: null, lastOccurrenceKey: null };
  const ring = getRing(
    { ...defaults, ...trigger, dueAfterMs: Date.parse(dueAfter) },
    { nowMs: Date.parse(now), timeZone },
  );
  return ring && { key: ring.occurrenceKey, atMs: ring.startedAtMs };
}

function parseOccurrence(occurrence) {
  return occurrence && { key: occurrence.key, atMs: Date.parse(occurrence.at) };
}

describe.each(occurrenceVectors)("$name", (vector) => {
  test("getNextRing returns the next occurrence", () => {
    expect(evaluateVector(getNextRing, vector)).toEqual(
      parseOccurrence(vector.next),
    );
  });

  test("getDueRing returns the due occurrence", () => {
    expect(evaluateVector(getDueRing, vector)).toEqual(
      parseOccurrence(vector.due),
    );
  });
});

test.each(volumeVectors)(
  "getRingVolume returns $volume after $elapsedMs ms",
  ({ elapsedMs, volume }) => {
    expect(getRingVolume(elapsedMs, false)).toBeCloseTo(volume, 9);
  },
);

describe("the JSON that Kotlin parses", () => {
  const { label, toneId } = nativeFormat.rings[0];

  test("equals the triggers of getAllTriggers", () => {
    const alarms = [
      buildScheduledAlarm({
        label,
        toneId,
        repeatDays: [1],
        skippedDate: "2027-01-18",
        lastOccurrenceKey: "2027-01-04T07:00",
      }),
      buildScheduledAlarm({
        label,
        toneId,
        repeatDays: [],
        onceDate: "2027-01-11",
      }),
    ];
    const sessions = [{ ...buildSnoozedSession(), label, toneId }];
    expect(getAllTriggers(alarms, sessions)).toEqual(nativeFormat.triggers);
  });

  test("equals the ring of getActiveRing", () => {
    const ring = getActiveRing(buildSession({ label, toneId }));
    expect([ring]).toEqual(nativeFormat.rings);
  });
});
