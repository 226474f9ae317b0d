import { screen } from "@testing-library/react-native";

import { WHEEL_ITEM_HEIGHT_DP } from "../../../src/features/alarm/components/editor/WheelItem";
import {
  LABEL_FIELD,
  openNewAlarm,
  openStoredAlarm,
} from "../../support/openScreens";
import {
  getAccessibleName,
  getAdjustable,
  getAnnouncements,
  getSwitch,
  getText,
  getTextInput,
  queryText,
} from "../../support/queries";
import {
  adjustValue,
  dragElement,
  enterText,
  enterWheelText,
  pressButton,
  pressByRole,
  tapElement,
} from "../../support/userActions";

const getFieldError = (name) => screen.getByRole("alert", { name });

async function saveAndReadAlarm(phone) {
  await pressButton("Save");
  return phone.store.getValue("alarms")[0];
}

describe("a new alarm", () => {
  test("shows the default and the range of each number", async () => {
    await openNewAlarm();

    for (const [name, expectedValue] of Object.entries({
      Hour: { text: "07", min: 0, max: 23 },
      Minute: { text: "00", min: 0, max: 59 },
      "Steps to stop": { text: "30", min: 10, max: 500 },
      "Max snoozes": { text: "3", min: 0, max: 10 },
      "Snooze length": { text: "9 min", min: 1, max: 30 },
    })) {
      expect(getAdjustable(name)).toHaveAccessibilityValue(expectedValue);
    }
  });

  test("starts with Monday to Sunday unchecked, Evil Mode off and Vibrate on", async () => {
    await openNewAlarm();

    const days = screen.getAllByRole("checkbox", { checked: false });
    expect(days.map(getAccessibleName).join(" ")).toBe(
      "Monday Tuesday Wednesday Thursday Friday Saturday Sunday",
    );
    expect(getSwitch("Evil Mode")).not.toBeChecked();
    expect(getSwitch("Vibrate")).toBeChecked();
  });

  test("is stored with the value of each control", async () => {
    const phone = await openNewAlarm();

    await adjustValue("Hour", -1);
    await enterWheelText("Minute", "37");
    await pressByRole("checkbox", "Saturday");
    await pressByRole("checkbox", "Sunday");
    await enterText(LABEL_FIELD, "  Long run  ");
    await enterText("Steps to stop", "137");
    await pressButton("Increase Max snoozes");
    await pressButton("Decrease Snooze length");
    await pressByRole("switch", "Vibrate");

    expect(await saveAndReadAlarm(phone)).toMatchObject({
      hour: 6,
      minute: 37,
      repeatDays: [0, 6],
      label: "Long run",
      stepGoal: 137,
      maxSnoozes: 4,
      snoozeMinutes: 8,
      vibrate: false,
    });
  });
});

describe("time", () => {
  test("a wheel wraps from its first value to its last", async () => {
    await openNewAlarm();

    await adjustValue("Minute", -1);

    expect(getAdjustable("Minute")).toHaveAccessibilityValue({ text: "59" });
  });

  test("dragging a wheel up by two items adds two to its value and to the countdown", async () => {
    await openNewAlarm();

    await dragElement(getAdjustable("Hour"), {
      translationY: -2 * WHEEL_ITEM_HEIGHT_DP,
    });

    expect(getAdjustable("Hour")).toHaveAccessibilityValue({ text: "09" });
    expect(getText("Rings in 9 h 12 min")).toBeOnTheScreen();
  });

  test("tapping the item above the selection selects it", async () => {
    await openNewAlarm();

    await tapElement(getAdjustable("Hour"), { y: WHEEL_ITEM_HEIGHT_DP / 2 });

    expect(getAdjustable("Hour")).toHaveAccessibilityValue({ text: "06" });
  });

  test("unchecking a repeat day moves the countdown to the next one", async () => {
    await openStoredAlarm({ repeatDays: [1, 3] });

    await pressByRole("checkbox", "Monday");

    expect(getText("Rings in 2 d 7 h 12 min")).toBeOnTheScreen();
  });

  test.each([
    ["Hour", "24", "Choose an hour between 0 and 23"],
    ["Minute", "60", "Choose a minute between 0 and 59"],
  ])("%s %s gets a field error and is not saved", async (name, text, error) => {
    const phone = await openNewAlarm();
    await enterWheelText(name, text);

    await pressButton("Save");

    expect(getFieldError(error)).toBeOnTheScreen();
    expect(phone.store.getValue("alarms")).toBeNull();
  });
});

describe.each([
  ["Steps to stop", 10, 500, "Choose between 10 and 500 steps"],
  ["Max snoozes", 0, 10, "Choose between 0 and 10 snoozes"],
  ["Snooze length", 1, 30, "Choose between 1 and 30 minutes"],
])("%s", (name, min, max, expectedError) => {
  test(`accepts only integers from ${min} to ${max}`, async () => {
    await openNewAlarm();
    const acceptedValues = [];

    for (const value of [min - 1, min, max, max + 1, "", `${min}.5`]) {
      await enterText(name, String(value));
      if (!queryText(expectedError)) {
        acceptedValues.push(value);
      }
    }

    expect(acceptedValues).toEqual([min, max]);
  });

  test("blocks Save and announces why while it is out of range", async () => {
    const phone = await openNewAlarm();
    await enterText(name, String(max + 1));

    await pressButton("Save");

    expect(phone.store.getValue("alarms")).toBeNull();
    expect(getAnnouncements()).toEqual([
      expectedError,
      "Check the field marked in red",
    ]);
  });
});

test("a step preset sets the goal and its duration estimate", async () => {
  await openNewAlarm();
  expect(getText("About 20 seconds")).toBeOnTheScreen();

  await pressByRole("radio", "200 steps");

  expect(getTextInput("Steps to stop")).toHaveDisplayValue("200");
  expect(getText("About 2 minutes")).toBeOnTheScreen();
});

describe("label", () => {
  test("accepts 60 emoji between surrounding spaces", async () => {
    const phone = await openNewAlarm();
    const label = "🌅".repeat(60);

    await enterText(LABEL_FIELD, ` ${label} `);

    expect(getText("60/60")).toBeOnTheScreen();
    expect(await saveAndReadAlarm(phone)).toMatchObject({ label });
  });

  test("of 61 code points gets a field error and is neither cut nor saved", async () => {
    const phone = await openNewAlarm();
    const label = `${"a".repeat(60)}🌅`;
    await enterText(LABEL_FIELD, label);

    await pressButton("Save");

    expect(getFieldError("Keep the label to 60 characters")).toBeOnTheScreen();
    expect(getTextInput(LABEL_FIELD)).toHaveDisplayValue(label);
    expect(phone.store.getValue("alarms")).toBeNull();
  });
});

describe("Evil Mode", () => {
  test("hides Max snoozes and stores it as 0", async () => {
    const phone = await openNewAlarm();

    await pressByRole("switch", "Evil Mode");

    expect(queryText("Max snoozes")).toBeNull();
    expect(await saveAndReadAlarm(phone)).toMatchObject({
      evilMode: true,
      maxSnoozes: 0,
    });
  });

  test("restores the draft's snooze count when turned off", async () => {
    await openNewAlarm();
    await enterText("Max snoozes", "7");
    await pressByRole("switch", "Evil Mode");

    await pressByRole("switch", "Evil Mode");

    expect(getTextInput("Max snoozes")).toHaveDisplayValue("7");
  });

  test("of a stored alarm restores 3 snoozes when turned off", async () => {
    await openStoredAlarm({ evilMode: true, maxSnoozes: 0 });

    await pressByRole("switch", "Evil Mode");

    expect(getTextInput("Max snoozes")).toHaveDisplayValue("3");
  });

  test("does not let a hidden invalid field block Save", async () => {
    const phone = await openNewAlarm();
    await enterText("Snooze length", "99");

    await pressByRole("switch", "Evil Mode");

    expect(await saveAndReadAlarm(phone)).toMatchObject({ snoozeMinutes: 9 });
  });
});
