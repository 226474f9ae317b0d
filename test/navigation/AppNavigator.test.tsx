import { screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";

import { buildAlarm, EVERY_DAY } from "../fakes/builders";
import {
  LABEL_FIELD,
  openNewAlarm,
  openSettings,
  openStoredAlarm,
} from "../support/openScreens";
import {
  getAlarmRow,
  getButton,
  getHeading,
  getStepRing,
  getText,
  getTextInput,
  queryAlarmRows,
  queryButton,
  queryHeading,
  queryOpenDialogs,
  queryText,
} from "../support/queries";
import { renderApp, renderRingingApp, runAction } from "../support/renderApp";
import {
  enterText,
  navigateBackWithSystem,
  pressButton,
  pressByRole,
  pressElement,
  swipeRowLeft,
} from "../support/userActions";

const alarms = [buildAlarm({ stepGoal: 10 })];

function expectRinging(phone) {
  expect(getStepRing()).toBeOnTheScreen();
  expect(phone.player.toneId).toBe("first-light");
}

describe("the system's back navigation", () => {
  test("returns from Settings to the list", async () => {
    await openSettings();

    await navigateBackWithSystem();

    expect(getHeading("Alarms")).toBeOnTheScreen();
  });

  test("does not leave the Ringing screen", async () => {
    const phone = await renderRingingApp();

    await navigateBackWithSystem();

    expectRinging(phone);
  });
});

describe("a ring over an Editor with unsaved changes", () => {
  async function ringOverChangedDraft() {
    const phone = await openStoredAlarm({
      stepGoal: 10,
      repeatDays: EVERY_DAY,
    });
    await enterText(LABEL_FIELD, "Exam");
    await phone.fireNextAlarm();
    return phone;
  }

  test("opens without a question and closes the keyboard", async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

    const phone = await ringOverChangedDraft();

    expectRinging(phone);
    expect(queryOpenDialogs()).toHaveLength(0);
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test("keeps the draft and asks before discarding it after the walk", async () => {
    const phone = await ringOverChangedDraft();

    await phone.completeWalk(10);
    await pressButton("Keep editing");

    expect(getTextInput(LABEL_FIELD)).toHaveDisplayValue("Exam");
  });

  test.each(["Save", "Skip once", "Delete alarm"])(
    "offers Walk now instead of %s after Snooze",
    async (buttonName) => {
      const phone = await ringOverChangedDraft();
      await pressButton(/^Snooze/);
      await pressButton("Keep editing");
      const expectedAlarms = phone.store.getValue("alarms");

      await pressButton(buttonName);

      expect(getButton("Walk now")).toBeOnTheScreen();
      expect(phone.store.getValue("alarms")).toEqual(expectedAlarms);
    },
  );
});

describe("a ring over a dialog", () => {
  test("closes the delete dialog permanently", async () => {
    const phone = await renderApp({ alarms });
    await swipeRowLeft(getAlarmRow());
    expect(queryOpenDialogs()).toHaveLength(1);

    await phone.fireNextAlarm();
    expect(queryOpenDialogs()).toHaveLength(0);

    await pressButton(/^Snooze/);
    expect(queryOpenDialogs()).toHaveLength(0);
  });

  test("hides the discard dialog until the ring ends", async () => {
    const phone = await openNewAlarm({ alarms });
    await enterText(LABEL_FIELD, "Exam");
    await pressButton("Back");

    await phone.fireNextAlarm();
    expect(queryOpenDialogs()).toHaveLength(0);

    await pressButton(/^Snooze/);
    expect(getHeading("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("a ring over a tone preview", () => {
  async function ringOverPreview() {
    const phone = await openNewAlarm({ alarms });
    await pressButton(/^Tone/);
    await pressByRole("radio", "Arcade");
    await phone.fireNextAlarm();
    return phone;
  }

  test("stops the preview and plays the alarm's tone", async () => {
    const phone = await ringOverPreview();

    expectRinging(phone);
    expect(phone.previewPlayer.toneId).toBeNull();
  });

  test("returns to the list when the picked tone is then discarded", async () => {
    await ringOverPreview();
    await pressButton(/^Snooze/);

    // The dialog is a native modal, although the Editor that owns it may be hidden.
    await pressElement(
      screen.getByText("Discard", { includeHiddenElements: true }),
    );

    expect(getHeading("Alarms")).toBeOnTheScreen();
  });
});

describe("a ring over a test walk", () => {
  async function ringOverTestWalk() {
    const phone = await openSettings({ alarms });
    await pressButton("Start test");
    await phone.fireNextAlarm();
    return phone;
  }

  test("leaves the ring as the only sensor subscriber", async () => {
    const phone = await ringOverTestWalk();

    expectRinging(phone);
    expect(phone.motion.getSubscriberCount()).toBe(1);
  });

  test("closes to the list after the walk", async () => {
    const phone = await ringOverTestWalk();

    await phone.completeWalk(10);

    expect(getHeading("Alarms")).toBeOnTheScreen();
  });
});

test("a ring stays open when a pending Save completes under it", async () => {
  const phone = await openNewAlarm({
    alarms,
    permissions: { notifications: "granted", systemAlarms: "undetermined" },
  });
  let answerPrompt;
  phone.scheduler.requestPermission = () =>
    new Promise((resolve) => (answerPrompt = resolve));
  await pressButton("Save");
  await phone.fireNextAlarm();

  await runAction(answerPrompt);

  expectRinging(phone);
  await pressButton(/^Snooze/);
  expect(queryAlarmRows()).toHaveLength(2);
});

test("a ring replaces a test alarm", async () => {
  const phone = await openNewAlarm({ alarms, now: "2027-01-11T06:59+01:00" });
  await pressButton("Try this alarm");

  await phone.fireNextAlarm();

  expectRinging(phone);
  expect(getText("0 / 10")).toBeOnTheScreen();
  expect(queryText("Test alarm")).toBeNull();
  expect(queryButton("End test")).toBeNull();
});

test("a ring replaces Good morning and stays open", async () => {
  const phone = await renderApp({
    alarms: [...alarms, buildAlarm({ id: "later", minute: 1 })],
  });
  await phone.advanceTo("2027-01-11T07:00:53+01:00");
  await phone.walkSteps(10);
  expect(getHeading("Good morning")).toBeOnTheScreen();

  await phone.fireNextAlarm();
  await phone.runTimers(5_000);

  expectRinging(phone);
  expect(queryHeading("Good morning")).toBeNull();
});

test("a ring hides a toast", async () => {
  const phone = await renderApp({ alarms: [buildAlarm({ enabled: false })] });
  await pressByRole("switch", "07:00 alarm");

  await phone.fireNextAlarm();

  expect(queryText(/Rings in/)).toBeNull();
});
