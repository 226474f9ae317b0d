import { createRingingSeed, EXAM_ALARM } from "../support/seedData";
import type { Scenario } from "./scenario";

const TIME_ZONE_ERROR = /has no UTC offset/;

export const STARTUP_SCENARIOS: Scenario[] = [
  {
    name: "startup-splash",
    seed: { preview: { stallsReads: true } },
    expectedText: "Sunstep",
  },
  {
    name: "startup-read-error",
    seed: { preview: { failsReads: true } },
    expectedText: "Could not load your alarms",
    expectedError: /Simulated read failure/,
  },
  {
    name: "startup-recovered-data",
    seed: { alarms: [EXAM_ALARM, { ...EXAM_ALARM, id: "damaged", hour: 99 }] },
    expectedText: "Some saved data was damaged",
  },
  {
    name: "error-boundary",
    seed: { alarms: [EXAM_ALARM], preview: { hasUnknownTimeZone: true } },
    expectedText: "Something went wrong",
    expectedError: TIME_ZONE_ERROR,
  },
  {
    name: "error-boundary-ringing",
    seed: {
      ...createRingingSeed({ stepsCounted: 12 }),
      preview: { hasUnknownTimeZone: true },
    },
    expectedText: "12 / 40",
    expectedError: TIME_ZONE_ERROR,
  },
  {
    name: "error-boundary-hold",
    seed: {
      ...createRingingSeed(),
      preview: { hasUnknownTimeZone: true, isSensorAvailable: false },
    },
    expectedText: "Hold for 60 seconds to stop",
    expectedError: TIME_ZONE_ERROR,
  },
];
