import { buildAlarm } from "../../test/fakes/builders";
import { expect, test } from "../support/fixtures";
import {
  createRingingSeed,
  getTimestamp,
  SHORT_WALK_ALARM,
} from "../support/seedData";

const alarms = [SHORT_WALK_ALARM];

test.describe("Sunday", () => {
  test.beforeEach(({ phone }) => phone.launchApp({ alarms }));

  test("the list and Settings show that the alarm will ring", async ({
    phone,
  }) => {
    await expect(phone.getByText("Next alarm · Tomorrow 07:00")).toBeVisible();

    await phone.tapButton("Settings");

    await expect(
      phone.getByRole("button", "Notifications · Allowed"),
    ).toBeVisible();
    await expect(
      phone.getByRole("button", "Show on lock screen · Allowed"),
    ).toBeVisible();
  });

  test("a completed test alarm adds nothing to the history", async ({
    phone,
    panel,
  }) => {
    await phone.tapElement(phone.getAlarmRow("07:00"));
    await phone.tapButton("Try this alarm");

    await panel.walkUntilDismissed();
    await phone.runClockUntilVisible(phone.getByText("Edit alarm"));
    await phone.tapButton("Back");
    await phone.tapButton("Settings");

    await expect(phone.getByText("No mornings yet")).toBeVisible();
  });

  test("a real alarm replaces a test alarm", async ({ phone }) => {
    await phone.advanceClockTo(getTimestamp("Mon", "06:59"));
    await phone.tapButton("Add alarm");
    await phone.tapButton("Try this alarm");
    await expect(phone.getByText("Test alarm")).toBeVisible();

    await phone.advanceClockTo(getTimestamp("Mon", "07:00"));

    await expect(phone.getByRole("button", "Snooze · 3 left")).toBeVisible();
    await expect(phone.getByRole("button", "End test")).toBeHidden();
  });
});

test("Monday: the tone and vibration are reduced only during the walk", async ({
  phone,
  panel,
}) => {
  const speaker = panel.getReading("Speaker");
  const vibration = panel.getReading("Vibration");
  await phone.launchApp(createRingingSeed());
  await expect(speaker).toHaveText("first-light, 100%");

  await panel.tapButton("Walk");
  await phone.runClockUntilVisible(
    phone.getByText("Quieter while you keep walking"),
  );
  await panel.tapButton("Stand still");
  await phone.runClock(3_000);
  await expect(speaker).toHaveText("first-light, 30%");
  await expect(vibration).toHaveText("off");

  await phone.runClock(2_500);
  await expect(speaker).toHaveText("first-light, 100%");
  // The movement detector's window ends later than the last step.
  await phone.runClock(2_000);
  await expect(vibration).toHaveText("on");
});

test("Tuesday: Walk now cancels the snooze and keeps Wednesday", async ({
  phone,
  panel,
}) => {
  await phone.launchApp({ now: getTimestamp("Tue", "06:00"), alarms });
  await panel.tapButton("Fire next alarm");
  await phone.tapButton("Snooze · 3 left");

  await phone.tapElement(phone.getAlarmSwitch("07:00"));
  await phone.tapElement(
    phone.page.getByRole("dialog").getByRole("button", { name: "Walk now" }),
  );
  await panel.walkUntilDismissed();
  await panel.tapButton("Fire next alarm");

  await expect(panel.getClockField()).toHaveValue("2027-01-13T07:00");
  await expect(phone.getStepProgress()).toBeVisible();
});

test.describe("Wednesday, after Skip once", () => {
  test.beforeEach(async ({ phone }) => {
    await phone.launchApp({ now: getTimestamp("Wed", "22:00"), alarms });
    await phone.tapButton("Skip once");
    await expect(phone.getByText("Skipping Thu 14 Jan")).toBeVisible();
  });

  test("Undo restores Thursday", async ({ phone }) => {
    await phone.tapButton("Undo");

    await phone.advanceClockTo(getTimestamp("Thu", "07:00"));

    await expect(phone.getStepProgress()).toBeVisible();
  });

  test("Thursday is silent after a restart", async ({ phone, panel }) => {
    await phone.restartApp();

    await phone.advanceClockTo(getTimestamp("Thu", "07:00"));

    await expect(phone.getByText("Rings in 1 d")).toBeVisible();
    await expect(panel.getReading("Speaker")).toHaveText("silent");
  });

  test("Friday has the next trigger after a restart", async ({
    phone,
    panel,
  }) => {
    await phone.restartApp();

    await panel.tapButton("Fire next alarm");

    await expect(panel.getClockField()).toHaveValue("2027-01-15T07:00");
    await expect(phone.getStepProgress()).toBeVisible();
  });

  test("the next Thursday rings although the app stayed closed", async ({
    phone,
  }) => {
    await phone.restartApp(getTimestamp("nextThu", "07:00"));

    await expect(phone.getStepProgress()).toBeVisible();
  });
});

test.describe("Saturday, after an hour of unanswered ringing", () => {
  test.beforeEach(async ({ phone }) => {
    await phone.launchApp({
      now: getTimestamp("Fri", "23:00"),
      alarms: [buildAlarm({ repeatDays: [6], label: "Early shift" })],
    });
    await phone.advanceClockTo(getTimestamp("Sat", "07:00"));
    await expect(phone.getStepProgress()).toBeVisible();
    await phone.advanceClockTo(getTimestamp("Sat", "08:00"));
  });

  test("the list names the missed alarm", async ({ phone, panel }) => {
    await expect(phone.getAlert("You missed an alarm")).toContainText(
      "Today, 07:00 · Early shift",
    );
    await expect(panel.getReading("Speaker")).toHaveText("silent");
  });

  test("the history chart has the missed alarm", async ({ phone }) => {
    await phone.tapButton("Settings");

    await expect(
      phone.getByRole("img", /for 1 alarm, 1 missed$/),
    ).toBeVisible();
  });
});

test.describe("on any day", () => {
  test.beforeEach(({ phone }) => phone.launchApp({ alarms }));

  test("times follow the 12-hour setting", async ({ phone, panel }) => {
    await panel.toggleOption("24-hour clock");

    await expect(phone.getAlarmRow("7:00 AM")).toBeVisible();
    await expect(
      phone.getByText("Next alarm · Tomorrow 7:00 AM"),
    ).toBeVisible();
  });

  test("the countdown continues across midnight", async ({ phone }) => {
    await phone.advanceClockTo(getTimestamp("Mon", "00:01"));

    await expect(phone.getByText("Next alarm · Today 07:00")).toBeVisible();
    await expect(phone.getByText("Rings in 6 h 59 min")).toBeVisible();
  });

  test("the countdown follows a time zone change", async ({ phone, panel }) => {
    await panel.selectOption("Time zone", "Europe/London");

    await expect(phone.getByText("Rings in 8 h 12 min")).toBeVisible();
  });
});
