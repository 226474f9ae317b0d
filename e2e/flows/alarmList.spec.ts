import { buildAlarm } from "../../test/fakes/builders";
import { expect, test } from "../support/fixtures";
import { EXAM_ALARM, getTimestamp } from "../support/seedData";

const SWIPE = { x: -140 };
/** Past the touch slop, but less than half the width of the Delete action. */
const SHORT_SWIPE = { x: -40 };

test.describe("with one alarm", () => {
  test.beforeEach(({ phone }) => phone.launchApp({ alarms: [EXAM_ALARM] }));

  test("an alarm that is switched off does not ring", async ({
    phone,
    panel,
  }) => {
    await phone.tapElement(phone.getAlarmSwitch("07:00"));
    await phone.advanceClockTo(getTimestamp("Mon", "07:00"));

    await expect(phone.getByText("All alarms are off")).toBeVisible();
    await expect(panel.getReading("Speaker")).toHaveText("silent");
  });

  test("a confirmed swipe deletes the alarm", async ({ phone, touch }) => {
    await touch.dragElement(phone.getAlarmRow("07:00"), SWIPE);
    await phone.tapButton("Delete");

    await expect(phone.getByText("No alarms yet")).toBeVisible();
    await expect(phone.getAlarmRow("07:00")).toBeHidden();
  });

  test("a cancelled deletion returns the row to its position", async ({
    phone,
    touch,
  }) => {
    const row = phone.getAlarmRow("07:00");
    const expectedBox = await row.boundingBox();

    await touch.flingElement(row, SWIPE);
    await phone.tapButton("Cancel");

    await expect(phone.getByRole("button", "Cancel")).toBeHidden();
    expect((await row.boundingBox())!.x).toBeCloseTo(expectedBox!.x, 0);
  });

  test("a short swipe opens neither the Editor nor the dialog", async ({
    phone,
    touch,
  }) => {
    await touch.dragElement(phone.getAlarmRow("07:00"), SHORT_SWIPE);

    await expect(phone.getByRole("heading")).toHaveText(["Alarms"]);
  });

  test("a swipe that starts on the switch does not toggle it", async ({
    phone,
    touch,
  }) => {
    await touch.dragElement(phone.getAlarmSwitch("07:00"), SWIPE);
    await phone.tapButton("Cancel");

    await expect(phone.getAlarmSwitch("07:00")).toBeChecked();
  });

  test("the keyboard toggles the focused switch", async ({ phone }) => {
    await phone.getAlarmSwitch("07:00").press("Enter");

    await expect(phone.getAlarmSwitch("07:00")).not.toBeChecked();
  });
});

test("switching an alarm on shows when it rings", async ({ phone }) => {
  await phone.launchApp({ alarms: [{ ...EXAM_ALARM, enabled: false }] });

  await phone.tapElement(phone.getAlarmSwitch("07:00"));

  await expect(phone.getAlert("Rings in 7 h 12 min")).toBeVisible();
});

test("a vertical drag on a row scrolls the list", async ({ phone, touch }) => {
  await phone.launchApp({
    alarms: [4, 5, 6, 7, 8, 9].map((hour) =>
      buildAlarm({ id: `alarm-${hour}`, hour, label: "Work" }),
    ),
  });
  await expect(phone.getAlarmRow("09:00")).not.toBeInViewport();

  await touch.dragElement(phone.getAlarmRow("06:00"), { y: -400 });

  await expect(phone.getAlarmRow("09:00")).toBeInViewport();
});

test("granting notifications schedules an alarm that was blocked", async ({
  phone,
  panel,
}) => {
  await phone.launchApp({
    alarms: [EXAM_ALARM],
    preview: { permissions: { notifications: "denied" } },
  });

  await panel.selectOption("Notification permission", "granted");
  await panel.tapButton("Fire next alarm");

  await expect(phone.getByText("0 / 40")).toBeVisible();
});
