import type { Alarm } from "../../src/models/Alarm";
import type { RingSession } from "../../src/models/RingSession";
import {
  buildAlarm,
  buildSession,
  MONDAY_TO_FRIDAY,
} from "../../test/fakes/builders";
import type { Seed } from "./Phone";

const DATES = {
  Sun: "2027-01-10",
  Mon: "2027-01-11",
  Tue: "2027-01-12",
  Wed: "2027-01-13",
  Thu: "2027-01-14",
  Fri: "2027-01-15",
  Sat: "2027-01-16",
  nextThu: "2027-01-21",
};

/** Returns the timestamp of a local time in Berlin, the zone of playwright.config.ts. */
export function getTimestamp(day: keyof typeof DATES, time: string): string {
  return new Date(`${DATES[day]}T${time}+01:00`).toISOString();
}

export const SUNDAY_NIGHT = getTimestamp("Sun", "23:48");

/** 60 characters, the maximum. */
export const LONGEST_LABEL =
  "Catch the airport train before the Wednesday morning meeting";

export const EXAM_ALARM = buildAlarm({
  repeatDays: MONDAY_TO_FRIDAY,
  label: "Exam",
  stepGoal: 40,
});

/** EXAM_ALARM with the minimum stepGoal, for tests that walk all of it. */
export const SHORT_WALK_ALARM = { ...EXAM_ALARM, stepGoal: 10 };

/** The phone on Monday, 30 s after EXAM_ALARM started ringing. */
export function createRingingSeed(
  session: Partial<RingSession> = {},
  alarms: Alarm[] = [EXAM_ALARM],
): Seed {
  return {
    now: getTimestamp("Mon", "07:00:30"),
    alarms,
    sessions: [buildSession({ label: "Exam", targetSteps: 40, ...session })],
  };
}

export function createSnoozedSeed(alarms?: Alarm[]): Seed {
  return createRingingSeed(
    {
      state: "snoozed",
      snoozesUsed: 1,
      nextRingAt: getTimestamp("Mon", "07:09"),
    },
    alarms,
  );
}
