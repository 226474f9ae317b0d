import { expect, test } from "../support/fixtures";
import { EXAM_ALARM } from "../support/seedData";

const LABEL_FIELD = "Why are you getting up?";

test("Save adds a row with the entered values", async ({ phone }) => {
  await phone.launchApp();
  await phone.tapButton("Add alarm");
  await phone.tapElement(phone.getByRole("checkbox", "Monday"));
  await phone.tapElement(phone.getByRole("checkbox", "Thursday"));
  await phone.fillField(LABEL_FIELD, "Exam");
  await phone.tapElement(phone.getByRole("radio", "50 steps"));

  await phone.tapButton("Save");

  await expect(phone.getAlarmRow("07:00")).toHaveAccessibleName(
    "07:00 alarm · Exam · Mon, Thu · 50 steps",
  );
  await expect(phone.getAlert("Rings in 7 h 12 min")).toBeVisible();
});

test.describe("with an existing alarm", () => {
  test.beforeEach(async ({ phone }) => {
    await phone.launchApp({ alarms: [EXAM_ALARM] });
    await phone.tapElement(phone.getAlarmRow("07:00"));
  });

  test("Save changes only the edited fields", async ({ phone }) => {
    await phone.fillField(LABEL_FIELD, "Flight");
    await phone.tapElement(phone.getByRole("switch", "Evil Mode"));

    await phone.tapButton("Save");

    await expect(phone.getAlarmRow("07:00")).toHaveAccessibleName(
      "07:00 alarm · Flight · Mon–Fri · 40 steps · Evil Mode",
    );
  });

  test("Discard leaves the alarm unchanged", async ({ phone }) => {
    await phone.fillField(LABEL_FIELD, "Flight");
    await phone.tapButton("Back");

    await phone.tapButton("Discard");

    await expect(phone.getAlarmRow("07:00")).toContainText("Exam");
  });

  test("a pasted line break becomes a space in the label", async ({
    phone,
  }) => {
    await phone.fillField(LABEL_FIELD, "Pack bag\nCall taxi");

    await expect(phone.getByRole("textbox", LABEL_FIELD)).toHaveValue(
      "Pack bag Call taxi",
    );
  });

  test("a tap on a stepper changes its value by one", async ({ phone }) => {
    await phone.tapButton("Decrease Steps to stop");

    await expect(phone.getByRole("textbox", "Steps to stop")).toHaveValue("39");
  });

  test("a held stepper repeats up to its maximum", async ({ phone, touch }) => {
    const button = phone.getByRole("button", "Increase Max snoozes");

    await touch.pressElement(button);
    await phone.runClock(3_000);

    await expect(phone.getByRole("textbox", "Max snoozes")).toHaveValue("10");
    await expect(button).toBeDisabled();
  });

  test("a released stepper stops repeating", async ({ phone, touch }) => {
    const field = phone.getByRole("textbox", "Steps to stop");
    await touch.pressElement(
      phone.getByRole("button", "Increase Steps to stop"),
    );
    await phone.runClock(1_000);

    await touch.releasePointer();
    const releasedValue = await field.inputValue();
    await phone.runClock(1_000);

    expect(Number(releasedValue)).toBeGreaterThan(EXAM_ALARM.stepGoal + 1);
    await expect(field).toHaveValue(releasedValue);
  });

  test("typing replaces a tapped stepper value", async ({ page, phone }) => {
    await phone.tapElement(phone.getByRole("textbox", "Steps to stop"));

    await page.keyboard.type("137");
    await phone.tapButton("Save");

    await expect(phone.getAlarmRow("07:00")).toContainText("137 steps");
  });

  test("Save scrolls to a value that is out of range", async ({ phone }) => {
    await phone.fillField("Snooze length", "31");
    await phone.getByRole("slider", "Hour").scrollIntoViewIfNeeded();

    await phone.tapButton("Save");

    await expect(
      phone.getAlert("Choose between 1 and 30 minutes"),
    ).toBeInViewport();
  });

  test("the next ring plays the chosen tone", async ({ phone, panel }) => {
    await phone.tapButton("Tone · First Light");
    await phone.tapElement(phone.getByRole("radio", "Bugle Call"));
    await phone.tapButton("Back");
    await phone.tapButton("Save");

    await panel.tapButton("Fire next alarm");

    await expect(panel.getReading("Speaker")).toContainText("bugle-call");
  });
});
