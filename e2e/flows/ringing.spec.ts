import { expect, test } from "../support/fixtures";
import {
  createRingingSeed,
  EXAM_ALARM,
  getTimestamp,
} from "../support/seedData";

test("an alarm rings at its time", async ({ phone, panel }) => {
  await phone.launchApp({ alarms: [EXAM_ALARM] });

  await phone.advanceClockTo(getTimestamp("Mon", "07:00"));

  await expect(phone.getByText("0 / 40")).toBeVisible();
  await expect(panel.getReading("Speaker")).toContainText("first-light");
  await expect(panel.getReading("Display")).toHaveText("kept awake");
});

test("a ring replaces an open dialog", async ({ phone, touch }) => {
  await phone.launchApp({ alarms: [EXAM_ALARM] });
  await touch.flingElement(phone.getAlarmRow("07:00"), { x: -140 });
  await expect(phone.getByText("Delete the 07:00 alarm?")).toBeVisible();

  await phone.advanceClockTo(getTimestamp("Mon", "07:00"));

  await expect(phone.getByRole("heading")).toHaveText(["07:00"]);
});

test("a shake raises the target by 10", async ({ phone, panel }) => {
  await phone.launchApp(createRingingSeed());

  await panel.tapButton("Shake");
  await phone.runClockUntilVisible(
    phone.getAlert("Shaking detected: +10 steps"),
  );

  await expect(phone.getByText("0 / 50")).toBeVisible();
});

test("a completed walk stops the tone and returns to the list", async ({
  phone,
  panel,
}) => {
  await phone.launchApp(createRingingSeed({ targetSteps: 10 }));

  await panel.walkUntilDismissed();
  await expect(panel.getReading("Speaker")).toHaveText("silent");
  await phone.runClock(3_000);

  await expect(phone.getByRole("heading", "Alarms")).toBeVisible();
});

test("the history has the walk after a restart", async ({ phone, panel }) => {
  await phone.launchApp(createRingingSeed({ stepsCounted: 35 }));
  await panel.walkUntilDismissed();

  await phone.restartApp();
  await phone.tapButton("Settings");

  await expect(phone.getByText("Today, 07:00")).toBeVisible();
  await expect(
    phone.getByText("40 steps · no penalties · no snoozes"),
  ).toBeVisible();
});

test("a restart during a ring keeps the step count", async ({
  phone,
  panel,
}) => {
  await phone.launchApp(createRingingSeed());
  await panel.replayWalk(8);
  await phone.runClock(7_000);
  const expectedCount = await phone.getByText(/^[1-9] \/ 40$/).innerText();

  await phone.restartApp();

  await expect(phone.getByText(expectedCount)).toBeVisible();
  await expect(panel.getReading("Speaker")).toContainText("first-light");
});

test("a snoozed alarm rings again with its count reset", async ({
  phone,
  panel,
}) => {
  await phone.launchApp(createRingingSeed({ stepsCounted: 12 }));
  await phone.tapButton("Snooze · 3 left");
  await expect(panel.getReading("Speaker")).toHaveText("silent");

  await panel.tapButton("Fire next alarm");

  await expect(phone.getByRole("heading", "07:09")).toBeVisible();
  await expect(phone.getByText("0 / 40")).toBeVisible();
  await expect(phone.getByRole("button", "Snooze · 2 left")).toBeVisible();
});

test.describe("without a motion sensor", () => {
  test.beforeEach(async ({ phone, touch }) => {
    await phone.launchApp({
      ...createRingingSeed(),
      preview: { isSensorAvailable: false },
    });
    await touch.pressElement(
      phone.getByRole("button", "Hold for 60 seconds to stop"),
    );
    await phone.runClockUntilVisible(phone.getByText("keep holding"));
  });

  test("a hold of 60 seconds dismisses the alarm", async ({ page, phone }) => {
    await page.clock.fastForward(59_000);
    await expect(phone.getByText("1 s")).toBeVisible();

    await phone.runClock(1_000);
    await phone.finishTransitions();

    await expect(phone.getByText("Good morning")).toBeVisible();
  });

  test("a release resets the hold", async ({ page, phone, touch }) => {
    await page.clock.fastForward(20_000);
    await expect(phone.getByText("40 s")).toBeVisible();

    await touch.releasePointer();

    await expect(phone.getByText("60 s")).toBeVisible();
  });

  test("a finger that drifts keeps the hold", async ({ phone, touch }) => {
    await touch.movePointer({ x: 30, y: -20 });

    await expect(phone.getByText("keep holding")).toBeVisible();
  });
});
