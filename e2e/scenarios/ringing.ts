import type { Drivers } from "../support/fixtures";
import {
  createRingingSeed,
  getTimestamp,
  LONGEST_LABEL,
} from "../support/seedData";
import type { Scenario } from "./scenario";

const HOLD_BUTTON = "Hold for 60 seconds to stop";

async function finishSunrise({ phone, panel }: Drivers): Promise<void> {
  await panel.walkUntilDismissed();
  await phone.runClock(1_000);
}

export const RINGING_SCENARIOS: Scenario[] = [
  { name: "ringing", seed: createRingingSeed(), expectedText: "0 / 40" },
  {
    name: "ringing-walking",
    seed: createRingingSeed({ stepsCounted: 22 }),
    async enterState({ phone, panel }) {
      await panel.replayWalk(6);
      await phone.runClock(4_000);
    },
    expectedText: "Quieter while you keep walking",
  },
  {
    name: "ringing-last-step",
    seed: createRingingSeed({ stepsCounted: 39, label: "" }),
    expectedText: "1 step to go",
  },
  {
    name: "ringing-penalty",
    seed: createRingingSeed({
      stepsCounted: 12,
      evilMode: true,
      maxSnoozes: 0,
    }),
    enterState: ({ panel }) => panel.tapButton("Shake"),
    expectedText: "Shaking detected: +10 steps",
  },
  {
    name: "ringing-walking-hint",
    seed: createRingingSeed({ stepsCounted: 36 }),
    enterState: ({ panel }) => panel.tapButton("Fidget"),
    expectedText: "Take steady steps",
  },
  {
    name: "ringing-longest-values",
    seed: {
      ...createRingingSeed({
        label: LONGEST_LABEL,
        stepsCounted: 120,
        targetSteps: 500,
        maxSnoozes: 10,
      }),
      preview: { uses24HourClock: false },
    },
    expectedText: "120 / 500",
    capturesAllPages: true,
  },
  {
    name: "ringing-last-snooze",
    seed: createRingingSeed({ snoozesUsed: 2 }),
    expectedText: "This is your last snooze",
  },
  {
    name: "ringing-no-snoozes-left",
    seed: createRingingSeed({ snoozesUsed: 3 }),
    expectedText: "No snoozes left",
  },
  {
    name: "ringing-hold-with-snooze",
    seed: { ...createRingingSeed(), preview: { isSensorAvailable: false } },
    expectedText: "press and hold",
    capturesAllPages: true,
  },
  {
    name: "ringing-holding",
    seed: {
      ...createRingingSeed({ evilMode: true, maxSnoozes: 0 }),
      preview: { isSensorAvailable: false },
    },
    async enterState({ phone, touch }) {
      await touch.pressElement(phone.getByRole("button", HOLD_BUTTON));
      await phone.finishTransitions();
      await phone.page.clock.fastForward("00:50");
      await phone.finishTransitions();
    },
    expectedText: "keep holding",
  },
  {
    name: "ringing-test",
    async enterState({ phone }) {
      await phone.tapButton("Add alarm");
      await phone.tapButton("Try this alarm");
    },
    expectedText: "Test alarm",
  },
  {
    name: "ringing-dismissed",
    seed: createRingingSeed({ stepsCounted: 39 }),
    enterState: finishSunrise,
    expectedText: "Good morning",
  },
  {
    name: "ringing-dismissed-longest-values",
    seed: {
      ...createRingingSeed({
        label: LONGEST_LABEL,
        stepsCounted: 499,
        targetSteps: 500,
        snoozesUsed: 2,
      }),
      now: getTimestamp("Mon", "07:09:40"),
    },
    enterState: finishSunrise,
    expectedText: "Good morning",
  },
];
