import { screen } from "@testing-library/react-native";

import { buildAlarm } from "../../fakes/builders";
import {
  LABEL_FIELD,
  openNewAlarm,
  openStoredAlarm,
} from "../../support/openScreens";
import {
  getAlarmRow,
  getButton,
  getHeading,
  getSwitch,
  getText,
  getTextInput,
  queryAlarmRows,
  queryButton,
  queryHeading,
} from "../../support/queries";
import {
  adjustValue,
  doubleTapButton,
  enterText,
  navigateBackWithSystem,
  pressButton,
  pressByRole,
} from "../../support/userActions";

const DISCARD_TITLE = "Discard your changes?";

async function openChangedDraft() {
  const phone = await openNewAlarm();
  await enterText(LABEL_FIELD, "Exam");
  return phone;
}

describe("Save", () => {
  test("returns to the list and shows the time until the saved alarm rings", async () => {
    await openNewAlarm({ alarms: [buildAlarm({ hour: 5 })] });

    await pressButton("Save");

    expect(queryAlarmRows()).toHaveLength(2);
    expect(getText("Rings in 7 h 12 min")).toBeOnTheScreen();
  });

  test("updates and enables a stored alarm", async () => {
    await openStoredAlarm({ label: "Gym", stepGoal: 80, enabled: false });
    expect(getHeading("Edit alarm")).toBeOnTheScreen();
    await adjustValue("Hour", 1);

    await pressButton("Save");

    expect(getAlarmRow()).toHaveAccessibleName(/^08:00 alarm · Gym.*80 steps/);
    expect(getSwitch("08:00 alarm · Gym")).toBeChecked();
  });

  test("creates one alarm on a double tap", async () => {
    const phone = await openNewAlarm();

    await doubleTapButton("Save");

    expect(queryAlarmRows()).toHaveLength(1);
    expect(phone.scheduler.getTriggers()).toHaveLength(1);
  });

  test.each([
    ["store", "save"],
    ["scheduler", "schedule"],
  ])(
    "keeps the draft and shows the toast when %s.%s fails",
    async (service, method) => {
      const phone = await openChangedDraft();
      jest.spyOn(phone[service], method).mockRejectedValue(new Error("failed"));

      await pressButton("Save");

      expect(getText("Could not save, try again")).toBeOnTheScreen();
      expect(getTextInput(LABEL_FIELD)).toHaveDisplayValue("Exam");
      expect(phone.scheduler.getTriggers()).toEqual([]);
    },
  );

  test("succeeds when repeated after a failed write", async () => {
    const phone = await openChangedDraft();
    phone.store.failsOnWrite = true;
    await pressButton("Save");
    phone.store.failsOnWrite = false;

    await pressButton("Save");

    expect(getAlarmRow()).toHaveAccessibleName(/Exam/);
  });
});

describe("leaving the Editor", () => {
  test("does not ask when every change was reverted", async () => {
    await openChangedDraft();
    await enterText(LABEL_FIELD, "");

    await navigateBackWithSystem();

    expect(getHeading("Alarms")).toBeOnTheScreen();
  });

  test("with the system's back navigation asks about unsaved changes", async () => {
    await openChangedDraft();

    await navigateBackWithSystem();

    expect(getHeading(DISCARD_TITLE)).toBeOnTheScreen();
  });

  test("is cancelled by Keep editing", async () => {
    await openChangedDraft();
    await pressButton("Back");

    await pressButton("Keep editing");

    expect(queryHeading(DISCARD_TITLE)).toBeNull();
    expect(getTextInput(LABEL_FIELD)).toHaveDisplayValue("Exam");
  });

  test("with Discard saves nothing", async () => {
    await openChangedDraft();
    await pressButton("Back");

    await pressButton("Discard");

    expect(getText("No alarms yet")).toBeOnTheScreen();
  });
});

describe("Delete alarm", () => {
  test("is not offered for a new alarm", async () => {
    await openNewAlarm();

    expect(getHeading("New alarm")).toBeOnTheScreen();
    expect(queryButton("Delete alarm")).toBeNull();
  });

  test("returns to the list without asking about unsaved changes", async () => {
    await openStoredAlarm();
    await enterText(LABEL_FIELD, "Exam");

    await pressButton("Delete alarm");
    await pressButton("Delete");

    expect(getText("No alarms yet")).toBeOnTheScreen();
  });
});

describe("Tone Picker", () => {
  async function previewTone(name) {
    const phone = await openNewAlarm();
    await pressButton(/^Tone/);
    await pressByRole("radio", name);
    return phone;
  }

  test("lists eight tones and checks the alarm's tone without playing it", async () => {
    const phone = await openStoredAlarm({ toneId: "music-box" });

    await pressButton("Tone · Music Box");

    expect(screen.getAllByRole("radio")).toHaveLength(8);
    expect(screen.getByRole("radio", { checked: true })).toHaveAccessibleName(
      "Music Box",
    );
    expect(phone.previewPlayer.playedToneIds).toEqual([]);
  });

  test("previews and checks a tapped tone", async () => {
    const phone = await previewTone("Arcade");

    expect(phone.previewPlayer.toneId).toBe("arcade");
    expect(screen.getByRole("radio", { name: "Arcade" })).toBeChecked();
  });

  test.each([
    ["a second tap", () => pressByRole("radio", "Arcade")],
    ["Back", () => pressButton("Back")],
    ["leaving the foreground", (phone) => phone.setForeground(false)],
  ])("stops the preview on %s", async (_, stopPreview) => {
    const phone = await previewTone("Arcade");

    await stopPreview(phone);

    expect(phone.previewPlayer.toneId).toBeNull();
  });

  test("keeps the choice after the system's back navigation", async () => {
    await previewTone("Arcade");

    await navigateBackWithSystem();

    expect(getButton("Tone · Arcade")).toBeOnTheScreen();
  });
});

describe("Try this alarm", () => {
  async function startTestAlarm(stepGoal = "10") {
    const phone = await openNewAlarm();
    await enterText("Steps to stop", stepGoal);
    await pressButton("Try this alarm");
    return phone;
  }

  test("rings the draft, marked as a test and without Snooze", async () => {
    const phone = await startTestAlarm();

    expect(getText("Test alarm")).toBeOnTheScreen();
    expect(getText("0 / 10")).toBeOnTheScreen();
    expect(queryButton(/Snooze/)).toBeNull();
    expect(phone.player.toneId).toBe("first-light");
  });

  test.each([
    ["End test", () => pressButton("End test")],
    ["the walk", (phone) => phone.completeWalk(10)],
  ])("returns to the draft and stores nothing after %s", async (_, endTest) => {
    const phone = await startTestAlarm();

    await endTest(phone);

    expect(getTextInput("Steps to stop")).toHaveDisplayValue("10");
    expect(queryHeading(DISCARD_TITLE)).toBeNull();
    expect(phone.player.toneId).toBeNull();
    expect(phone.store.getValue("sessions")).toBeNull();
    expect(phone.scheduler.getTriggers()).toEqual([]);
  });

  test("does not ring an invalid draft", async () => {
    const phone = await startTestAlarm("9");

    expect(getText("Check the field marked in red")).toBeOnTheScreen();
    expect(phone.player.playedToneIds).toEqual([]);
  });
});
