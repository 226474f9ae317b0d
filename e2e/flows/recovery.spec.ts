import { expect, test } from "../support/fixtures";
import { createRingingSeed, EXAM_ALARM } from "../support/seedData";

test.describe("after a storage failure", () => {
  test.use({ expectedError: /Simulated (read|write) failure/ });

  test("the alarms return once reads succeed", async ({ phone, panel }) => {
    await phone.launchApp({
      alarms: [EXAM_ALARM],
      preview: { failsReads: true },
    });
    await phone.tapButton("Retry");
    await expect(phone.getByText("Could not load your alarms")).toBeVisible();

    await panel.toggleOption("Fail reads on reload");

    await expect(phone.getAlarmRow("07:00")).toBeVisible();
  });

  test("a second Save stores the same draft", async ({ phone, panel }) => {
    await phone.launchApp({ preview: { failsWrites: true } });
    await phone.tapButton("Add alarm");
    await phone.fillField("Why are you getting up?", "Exam");
    await phone.tapButton("Save");
    await expect(phone.getAlert("Could not save, try again")).toBeVisible();

    await panel.toggleOption("Fail writes");
    await phone.tapButton("Save");

    await expect(phone.getAlarmRow("07:00")).toContainText("Exam");
  });
});

test.describe("after a render error", () => {
  const preview = { hasUnknownTimeZone: true };
  test.use({ expectedError: /has no UTC offset/ });

  test("Try again shows the list", async ({ phone, panel }) => {
    await phone.launchApp({ alarms: [EXAM_ALARM], preview });
    await panel.toggleOption("Unknown time zone");

    await phone.tapButton("Try again");

    await expect(phone.getAlarmRow("07:00")).toBeVisible();
  });

  test("a walk still stops the ring", async ({ phone, panel }) => {
    await phone.launchApp({
      ...createRingingSeed({ stepsCounted: 35 }),
      preview,
    });
    await expect(panel.getReading("Speaker")).toContainText("first-light");

    await panel.tapButton("Walk");
    await phone.runClockUntilVisible(phone.getByText("Something went wrong"));

    await expect(panel.getReading("Speaker")).toHaveText("silent");
  });
});
