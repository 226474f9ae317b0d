import { fireEvent, screen } from "@testing-library/react-native";

import { createGentleWalkSamples } from "../../../dev/motion/syntheticSamples";
import { buildSession, buildSettings } from "../../fakes/builders";
import { openSettings, startTestWalk } from "../../support/openScreens";
import {
  findClosestWithProp,
  getAdjustable,
  getButton,
  getText,
  getTextInput,
} from "../../support/queries";
import { runAction } from "../../support/renderApp";
import { adjustValue, enterText, pressButton } from "../../support/userActions";

/** The native slider is hidden from screen readers, which adjust its group instead. */
function fireSliderEvent(name, eventName, value) {
  const slider = getAdjustable(name).find(({ type }) => type === "RNCSlider");
  return runAction(() =>
    fireEvent(slider, `onRNCSlider${eventName}`, { nativeEvent: { value } }),
  );
}

describe("calibration", () => {
  test("shows the default and the range of each setting", async () => {
    await openSettings();

    for (const [name, expectedValue] of Object.entries({
      "Step sensitivity": { now: 5, min: 1, max: 10 },
      "Shake sensitivity": { now: 5, min: 1, max: 10 },
      "Shake penalty": { now: 10, min: 5, max: 50 },
    })) {
      expect(getAdjustable(name)).toHaveAccessibilityValue(expectedValue);
    }
  });

  test.each([
    ["Step sensitivity", "stepSensitivity"],
    ["Shake sensitivity", "shakeSensitivity"],
  ])("saves %s when its slider is released", async (name, field) => {
    const phone = await openSettings();
    await fireSliderEvent(name, "ValueChange", 8);
    expect(getAdjustable(name)).toHaveAccessibilityValue({ now: 8 });
    expect(phone.store.getValue("settings")[field]).toBe(5);

    await fireSliderEvent(name, "SlidingComplete", 8);

    expect(phone.store.getValue("settings")[field]).toBe(8);
  });

  test("stops a screen reader's increments at sensitivity 10", async () => {
    const settings = buildSettings({ shakeSensitivity: 9 });
    const phone = await openSettings({ settings });

    await adjustValue("Shake sensitivity", 2);

    expect(phone.store.getValue("settings").shakeSensitivity).toBe(10);
  });

  test("shows the stored value and the toast after a failed write", async () => {
    const phone = await openSettings();
    phone.store.failsOnWrite = true;

    await pressButton("Increase Shake penalty");

    expect(getTextInput("Shake penalty")).toHaveDisplayValue("10");
    expect(getText("Could not save, try again")).toBeOnTheScreen();
  });

  test("saves a typed shake penalty", async () => {
    const phone = await openSettings();

    await enterText("Shake penalty", "50");
    await pressButton("Back");

    expect(phone.store.getValue("settings").shakePenalty).toBe(50);
  });

  test.each(["4", "51", ""])("rejects the shake penalty %j", async (text) => {
    const phone = await openSettings();

    await enterText("Shake penalty", text);

    expect(getText("Choose between 5 and 50 extra steps")).toBeOnTheScreen();
    expect(phone.store.getValue("settings").shakePenalty).toBe(10);
  });

  test("keeps the stored shake penalty when 60 is typed digit by digit", async () => {
    const phone = await openSettings();
    fireEvent(getTextInput("Shake penalty"), "focus");

    await enterText("Shake penalty", "6");
    await enterText("Shake penalty", "60");
    await pressButton("Back");

    expect(phone.store.getValue("settings").shakePenalty).toBe(10);
  });
});

describe("Test walk", () => {
  test("is idle and leaves the sensor off until it is started", async () => {
    const phone = await openSettings();

    expect(getText(/^Start the test, hold your phone/)).toBeOnTheScreen();
    expect(phone.motion.getSubscriberCount()).toBe(0);
  });

  test("counts steps", async () => {
    const phone = await startTestWalk();

    await phone.walkSteps(10);

    expect(getText("10 steps")).toBeOnTheScreen();
    expect(getText("0 shakes")).toBeOnTheScreen();
  });

  test("counts a shake", async () => {
    const phone = await startTestWalk();

    await phone.shakeOnce();

    expect(getText("0 steps")).toBeOnTheScreen();
    expect(getText("1 shake")).toBeOnTheScreen();
  });

  test("applies a sensitivity change while it runs", async () => {
    const settings = buildSettings({ stepSensitivity: 1 });
    const phone = await startTestWalk({ settings });

    await fireSliderEvent("Step sensitivity", "ValueChange", 10);
    await phone.emitSamples(createGentleWalkSamples(12));

    expect(getText(/^[1-9]\d* steps$/)).toBeOnTheScreen();
  });

  test("restarts from zero", async () => {
    const phone = await startTestWalk();
    await phone.shakeOnce();
    await pressButton("Stop test");

    await pressButton("Start test");

    expect(getText("0 shakes")).toBeOnTheScreen();
  });

  test.each([
    ["Stop test", () => pressButton("Stop test")],
    ["Back", () => pressButton("Back")],
    ["leaving the foreground", (phone) => phone.setForeground(false)],
  ])("releases the sensor on %s", async (_, stopTestWalk) => {
    const phone = await startTestWalk();

    await stopTestWalk(phone);

    expect(phone.motion.getSubscriberCount()).toBe(0);
  });

  test.each([
    ["is unavailable", { isAvailable: false }],
    ["emits no sample for 3 s", { isSilent: true }],
  ])("explains the fallback when the sensor %s", async (_, sensorState) => {
    const phone = await openSettings();
    Object.assign(phone.motion, sensorState);

    await pressButton("Start test");
    await phone.runTimers(3_000);

    expect(getText(/hold a button for 60 seconds/)).toBeOnTheScreen();
    expect(getButton("Start test")).toBeOnTheScreen();
  });
});

describe("Wake-up history", () => {
  const buildEndedSession = (day, endTime, overrides) =>
    buildSession({
      firedAt: `2027-01-${day}T06:00:00.000Z`,
      endedAt: `2027-01-${day}T${endTime}.000Z`,
      state: "dismissed",
      ...overrides,
    });
  const sessions = [
    buildEndedSession("08", "06:00:40", {
      targetSteps: 40,
      stepsCounted: 40,
      penaltiesApplied: 1,
    }),
    buildEndedSession("09", "07:00:00", { state: "missed" }),
    buildEndedSession("10", "06:18:20", { stepsCounted: 30, snoozesUsed: 2 }),
  ];

  test("has an empty state", async () => {
    await openSettings();

    expect(getText("No mornings yet")).toBeOnTheScreen();
  });

  test("lists date, steps, penalties and snoozes, newest first", async () => {
    await openSettings({ sessions });

    const rows = screen
      .getAllByText(/, 07:00$/)
      .map((title) => findClosestWithProp(title, "accessible"));
    expect(rows).toHaveLength(3);
    expect(rows[0]).toHaveTextContent(
      /Today.*30 steps · no penalties · 2 snoozes/,
    );
    expect(rows[1]).toHaveTextContent(/Yesterday/);
    expect(rows[2]).toHaveTextContent(
      /Fri 8 Jan.*40 steps · 1 penalty · no snoozes/,
    );
  });

  test("shows each wake duration and their median", async () => {
    await openSettings({ sessions });

    for (const text of ["40 s", "18 min", "9 min 30 s"]) {
      expect(getText(text)).toBeOnTheScreen();
    }
  });

  test("marks a missed session in its row and in the chart", async () => {
    await openSettings({ sessions: [sessions[1]] });

    expect(getText("Missed")).toBeOnTheScreen();
    expect(getText("No walks yet")).toBeOnTheScreen();
    expect(screen.getByRole("img")).toHaveAccessibleName(/1 alarm, 1 missed/);
  });
});
