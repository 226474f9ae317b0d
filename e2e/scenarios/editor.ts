import { buildAlarm } from "../../test/fakes/builders";
import type { Drivers } from "../support/fixtures";
import { EXAM_ALARM, LONGEST_LABEL } from "../support/seedData";
import type { Scenario } from "./scenario";

const LABEL_FIELD = "Why are you getting up?";

/** Returns a scenario whose `enterState` starts in the Editor of the only alarm. */
function createEditorScenario({
  seed,
  enterState,
  ...scenario
}: Scenario): Scenario {
  return {
    ...scenario,
    seed: { alarms: [EXAM_ALARM], ...seed },
    async enterState(drivers: Drivers) {
      await drivers.phone.tapButton(/ alarm · /);
      await enterState?.(drivers);
    },
  };
}

export const EDITOR_SCENARIOS: Scenario[] = [
  {
    name: "editor-new",
    enterState: ({ phone }) => phone.tapButton("Add alarm"),
    expectedText: "New alarm",
  },
  createEditorScenario({
    name: "editor",
    expectedText: "Edit alarm",
    capturesAllPages: true,
  }),
  createEditorScenario({
    name: "editor-evil-mode-12-hour",
    seed: {
      alarms: [
        buildAlarm({
          hour: 10,
          minute: 45,
          label: LONGEST_LABEL,
          stepGoal: 500,
          evilMode: true,
          maxSnoozes: 0,
          toneId: "bedside-beeper",
        }),
      ],
      preview: { uses24HourClock: false },
    },
    expectedText: "Edit alarm",
    capturesAllPages: true,
  }),
  createEditorScenario({
    name: "editor-time-error",
    async enterState({ phone }) {
      await phone.tapElement(phone.getByRole("slider", "Minute"));
      await phone.fillField("Minute", "75");
    },
    expectedText: "Choose a minute between 0 and 59",
  }),
  createEditorScenario({
    name: "editor-field-errors",
    async enterState({ phone }) {
      await phone.fillField(LABEL_FIELD, `${LONGEST_LABEL}s`);
      await phone.fillField("Steps to stop", "7");
      await phone.fillField("Snooze length", "45");
    },
    expectedText: "Keep the label to 60 characters",
    capturesAllPages: true,
  }),
  createEditorScenario({
    name: "editor-save-failed",
    seed: { preview: { failsWrites: true } },
    enterState: ({ phone }) => phone.tapButton("Save"),
    expectedText: "Could not save, try again",
    expectedError: /Simulated write failure/,
  }),
  createEditorScenario({
    name: "editor-discard-dialog",
    async enterState({ phone }) {
      await phone.tapElement(phone.getByRole("checkbox", "Saturday"));
      await phone.tapButton("Back");
    },
    expectedText: "Discard your changes?",
  }),
  createEditorScenario({
    name: "editor-delete-dialog",
    seed: { alarms: [{ ...EXAM_ALARM, label: LONGEST_LABEL }] },
    enterState: ({ phone }) => phone.tapButton("Delete alarm"),
    expectedText: "Delete the 07:00 alarm?",
  }),
  createEditorScenario({
    name: "tone-picker",
    async enterState({ phone }) {
      await phone.tapButton(/^Tone/);
      await phone.tapElement(phone.getByRole("radio", "Marimba Walk"));
    },
    expectedText: "Gentle",
    capturesAllPages: true,
  }),
];
