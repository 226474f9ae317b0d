import { buildAlarm, buildSession } from "../../test/fakes/builders";
import {
  createSnoozedSeed,
  EXAM_ALARM,
  getTimestamp,
  LONGEST_LABEL,
} from "../support/seedData";
import type { Scenario } from "./scenario";

const alarms = [
  buildAlarm({
    id: "shift",
    hour: 5,
    minute: 45,
    repeatDays: [6],
    label: "Early shift",
    stepGoal: 80,
    evilMode: true,
    maxSnoozes: 0,
  }),
  EXAM_ALARM,
  buildAlarm({
    id: "market",
    hour: 9,
    minute: 30,
    repeatDays: [0],
    label: "Farmers’ market",
    enabled: false,
  }),
];

export const LIST_SCENARIOS: Scenario[] = [
  { name: "list-empty", expectedText: "No alarms yet" },
  {
    name: "list",
    seed: { alarms },
    expectedText: "Rings in 7 h 12 min",
    capturesAllPages: true,
  },
  {
    name: "list-longest-values",
    seed: {
      alarms: [
        buildAlarm({
          hour: 22,
          minute: 38,
          repeatDays: [0, 2, 3, 4, 6],
          label: LONGEST_LABEL,
          stepGoal: 500,
          evilMode: true,
          maxSnoozes: 0,
        }),
        buildAlarm({ id: "unlabelled", hour: 23, enabled: false }),
      ],
      preview: { uses24HourClock: false },
    },
    expectedText: "Rings in 1 d 22 h 50 min",
    capturesAllPages: true,
  },
  {
    name: "list-all-off",
    seed: { alarms: alarms.map((alarm) => ({ ...alarm, enabled: false })) },
    expectedText: "All alarms are off",
  },
  {
    name: "list-skipped",
    seed: { alarms: [EXAM_ALARM] },
    enterState: ({ phone }) => phone.tapButton("Skip once"),
    expectedText: "Skipping Mon 11 Jan",
  },
  {
    name: "list-enabled-toast",
    seed: {
      alarms: [
        buildAlarm({
          hour: 14,
          minute: 15,
          label: "Night shift nap",
          enabled: false,
        }),
      ],
    },
    enterState: ({ phone }) => phone.tapElement(phone.getAlarmSwitch("14:15")),
    expectedText: "Once · Tomorrow",
  },
  {
    name: "list-swiped",
    seed: { alarms },
    async enterState({ phone, touch }) {
      await touch.pressElement(phone.getAlarmRow("05:45"));
      await touch.movePointer({ x: -140 });
    },
    expectedText: "Delete",
  },
  {
    name: "list-delete-dialog",
    seed: { alarms },
    enterState: ({ phone, touch }) =>
      touch.dragElement(phone.getAlarmRow("07:00"), { x: -140 }),
    expectedText: "Delete the 07:00 alarm?",
  },
  {
    name: "list-pressed-and-focused",
    seed: { alarms },
    async enterState({ phone, touch }) {
      await phone.getAlarmSwitch("05:45").focus();
      await touch.pressElement(phone.getByRole("button", "Add alarm"));
    },
    expectedText: "Early shift",
  },
  {
    name: "list-snoozed",
    seed: createSnoozedSeed(alarms),
    expectedText: "Snoozed until 07:09",
  },
  {
    name: "list-walk-now-dialog",
    seed: createSnoozedSeed(),
    enterState: ({ phone }) => phone.tapElement(phone.getAlarmSwitch("07:00")),
    expectedText: "This alarm is snoozed",
  },
  {
    name: "list-missed",
    seed: {
      now: getTimestamp("Mon", "09:15"),
      alarms,
      sessions: [
        buildSession({
          label: "Exam",
          state: "missed",
          endedAt: getTimestamp("Mon", "08:00"),
        }),
      ],
    },
    expectedText: "You missed an alarm",
  },
  {
    name: "list-notifications-denied",
    seed: {
      alarms: [{ ...EXAM_ALARM, enabled: false }],
      preview: { permissions: { notifications: "denied" } },
    },
    enterState: ({ phone }) => phone.tapElement(phone.getAlarmSwitch("07:00")),
    expectedText: "Alarms cannot ring: allow notifications",
  },
  {
    name: "list-notifications-undetermined",
    seed: {
      alarms,
      preview: { permissions: { notifications: "undetermined" } },
    },
    expectedText: "Allow",
  },
  {
    name: "list-lock-screen-denied",
    seed: {
      alarms,
      preview: {
        permissions: { notifications: "granted", fullScreen: "denied" },
      },
    },
    expectedText: "Alarms will ring, but cannot open on the lock screen",
  },
  {
    name: "list-ios-coverage",
    seed: { alarms, preview: { isTriggerLimitReached: true } },
    expectedText: "Open Sunstep again soon",
  },
];
