import { screen, within } from "@testing-library/react-native";

import { EVERY_DAY } from "../fakes/builders";
import {
  getAlarmRow,
  getButton,
  getHeading,
  getText,
  queryButton,
  queryHeading,
  queryText,
} from "../support/queries";
import { renderRingingApp } from "../support/renderApp";
import {
  doubleTapButton,
  pressButton,
  pressByRole,
  pressElement,
  requestDelete,
} from "../support/userActions";

describe("Snooze", () => {
  test("is the only control", async () => {
    await renderRingingApp();

    expect(screen.getByRole("button")).toHaveAccessibleName("Snooze · 3 left");
  });

  test("acts once on a double tap", async () => {
    await renderRingingApp({ snoozeMinutes: 5 });

    await doubleTapButton(/^Snooze/);

    expect(getText("Snoozed until 07:05")).toBeOnTheScreen();
    expect(getText("2 snoozes left")).toBeOnTheScreen();
    expect(queryText("Could not save, try again")).toBeNull();
  });

  test("resets the count and keeps the penalty for the next ring", async () => {
    const phone = await renderRingingApp();
    await phone.walkSteps(10);
    await phone.shakeOnce();

    await pressButton(/^Snooze/);
    await phone.fireNextAlarm();

    expect(getHeading("07:09")).toBeOnTheScreen();
    expect(getText("0 / 40")).toBeOnTheScreen();
  });

  test("keeps ringing and shows the toast after a failed write", async () => {
    const phone = await renderRingingApp();
    phone.store.failsOnWrite = true;

    await pressButton(/^Snooze/);

    expect(getText("Could not save, try again")).toBeOnTheScreen();
    expect(getButton("Snooze · 3 left")).toBeEnabled();
    expect(phone.player.toneId).toBe("first-light");
  });

  test.each([
    [{ maxSnoozes: 1 }, "This is your last snooze"],
    [{ maxSnoozes: 0 }, "No snoozes left"],
    [{ maxSnoozes: 0, evilMode: true }, "Evil Mode is on"],
  ])("with %j has the note %j", async (overrides, expectedNote) => {
    await renderRingingApp(overrides);

    expect(getText(expectedNote)).toBeOnTheScreen();
  });
});

describe("a snoozed alarm", () => {
  async function renderSnoozedAlarm(overrides = {}) {
    const phone = await renderRingingApp({
      repeatDays: EVERY_DAY,
      stepGoal: 10,
      ...overrides,
    });
    await pressButton(/^Snooze/);
    return phone;
  }

  test.each([
    ["toggling", () => pressByRole("switch", "07:00 alarm")],
    ["editing", () => pressElement(getAlarmRow())],
    ["changing its skip", () => pressButton("Undo")],
    ["deleting", requestDelete],
  ])("offers Walk now instead of %s", async (_, changeAlarm) => {
    const phone = await renderSnoozedAlarm({ skippedDate: "2027-01-12" });
    const expectedAlarms = phone.store.getValue("alarms");

    await changeAlarm();

    expect(getHeading("This alarm is snoozed")).toBeOnTheScreen();
    expect(phone.store.getValue("alarms")).toEqual(expectedAlarms);
  });

  test("has no Skip once button", async () => {
    await renderSnoozedAlarm();

    expect(queryButton("Skip once")).toBeNull();
  });

  test("stays snoozed on Keep snoozing", async () => {
    await renderSnoozedAlarm();
    await pressByRole("switch", "07:00 alarm");

    await pressButton("Keep snoozing");

    expect(queryHeading("This alarm is snoozed")).toBeNull();
    expect(getText("Snoozed until 07:09")).toBeOnTheScreen();
  });

  test("rings on the card's Walk now", async () => {
    await renderSnoozedAlarm();

    await pressButton("Walk now");

    expect(getText("0 / 10")).toBeOnTheScreen();
  });

  test("next rings tomorrow after the dialog's Walk now and the walk", async () => {
    const phone = await renderSnoozedAlarm();
    await pressByRole("switch", "07:00 alarm");
    const dialog = within(screen.getByLabelText("This alarm is snoozed"));

    await pressElement(dialog.getByRole("button", { name: "Walk now" }));
    await phone.completeWalk(10);

    expect(queryHeading("This alarm is snoozed")).toBeNull();
    expect(getText("Next alarm · Tomorrow 07:00")).toBeOnTheScreen();
  });
});
