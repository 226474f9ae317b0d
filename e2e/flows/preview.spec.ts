import { expect, test } from "../support/fixtures";
import { createRingingSeed, EXAM_ALARM } from "../support/seedData";

test("a replayed recording dismisses the alarm", async ({ phone, panel }) => {
  await phone.launchApp(createRingingSeed({ targetSteps: 10 }));

  await panel.replayWalk(12);
  await phone.runClockUntilVisible(phone.getByText("Good morning"));

  await expect(panel.getReading("Speaker")).toHaveText("silent");
});

test("the error for a malformed recording names the line", async ({
  phone,
  panel,
}) => {
  await phone.launchApp();
  await panel.toggleExpanded();

  await panel.replayRecording("malformed.csv", "t,x,y,z\n0,0,0,1\n20,0,abc,1");

  await expect(panel.root.getByRole("alert")).toContainText(
    'malformed.csv: Line 3: y must be a finite number, received "abc"',
  );
});

test("at phone width the app fills the window and the panel is collapsed", async ({
  page,
  phone,
  panel,
}) => {
  await phone.launchApp();

  expect(await page.getByRole("main").boundingBox()).toEqual({
    x: 0,
    y: 0,
    ...page.viewportSize(),
  });
  await expect(panel.root.getByRole("button")).toHaveText(["Controls"]);
});

test.describe("in a wide window", () => {
  test.use({ viewport: { width: 1280, height: 720 }, isMobile: false });
  test.beforeEach(({ phone }) => phone.launchApp({ alarms: [EXAM_ALARM] }));

  test("the panel is open beside the phone", async ({ page }) => {
    const phoneBox = (await page.getByRole("main").boundingBox())!;
    const button = page.getByRole("button", { name: "Fire next alarm" });

    await expect(page.getByRole("main")).toBeInViewport({ ratio: 1 });
    await expect(button).toBeInViewport({ ratio: 1 });
    expect((await button.boundingBox())!.x).toBeGreaterThan(
      phoneBox.x + phoneBox.width,
    );
  });

  test("a dialog stays inside the phone", async ({ page, phone, touch }) => {
    await touch.flingElement(phone.getAlarmRow("07:00"), { x: -140 });

    expect(await page.getByRole("dialog").boundingBox()).toEqual(
      await page.getByRole("main").boundingBox(),
    );
  });

  test("a mouse swipe does not open the Editor", async ({ page, phone }) => {
    const { x, y } = (await phone.getAlarmRow("07:00").boundingBox())!;

    await page.mouse.move(x + 200, y + 40);
    await page.mouse.down();
    await page.mouse.move(x + 60, y + 40, { steps: 8 });
    await page.mouse.up();
    await phone.finishTransitions();

    await expect(phone.getByRole("heading")).toHaveText([
      "Alarms",
      "Delete the 07:00 alarm?",
    ]);
  });

  test("Load sample data adds the sample alarms", async ({ page, phone }) => {
    await page.getByRole("button", { name: "Load sample data" }).click();

    await expect(phone.getAlarmRow("05:45")).toBeVisible();
  });

  test("Reset removes the alarms", async ({ page, phone }) => {
    await page.getByRole("button", { name: "Reset" }).click();

    await expect(phone.getByText("No alarms yet")).toBeVisible();
  });
});
