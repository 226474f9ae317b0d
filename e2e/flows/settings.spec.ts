import { expect, test } from "../support/fixtures";

/** From the centre of a slider to beyond either end. */
const SLIDER_DRAG_PX = 170;

test.beforeEach(async ({ phone }) => {
  await phone.launchApp();
  await phone.tapButton("Settings");
});

for (const [name, x, expectedValue] of [
  ["Step sensitivity", SLIDER_DRAG_PX, "10"],
  ["Shake sensitivity", -SLIDER_DRAG_PX, "1"],
] as const) {
  test(`${name} keeps a dragged value after a restart`, async ({
    phone,
    touch,
  }) => {
    const slider = phone.getByRole("slider", name);

    await touch.dragElement(slider, { x });
    await phone.restartApp();
    await phone.tapButton("Settings");

    await expect(slider).toHaveAttribute("aria-valuenow", expectedValue);
  });
}

test("a typed shake penalty applies to the next ring", async ({
  phone,
  panel,
}) => {
  await phone.fillField("Shake penalty", "25");
  await phone.tapButton("Back");
  await phone.tapButton("Add alarm");
  await phone.tapButton("Try this alarm");

  await panel.tapButton("Shake");
  await phone.runClockUntilVisible(phone.getAlert("+25 steps"));

  await expect(phone.getByText("0 / 55")).toBeVisible();
});

test("the test walk counts a shake and no step for it", async ({
  phone,
  panel,
}) => {
  await phone.tapButton("Start test");

  await panel.tapButton("Shake");
  await phone.runClock(3_000);

  await expect(phone.getByText("1 shake")).toBeVisible();
  await expect(phone.getByText("0 steps")).toBeVisible();
});
