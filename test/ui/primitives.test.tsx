import { act, fireEvent, render } from "@testing-library/react-native";
import { useState } from "react";
import { Keyboard } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { Dialog } from "../../src/ui/Dialog";
import { Stepper } from "../../src/ui/Stepper";
import { parseDigits } from "../../src/ui/TextField";
import { showToast, ToastHost } from "../../src/ui/Toast";
import {
  getAnnouncements,
  getButton,
  getHeading,
  getText,
  getTextInput,
  queryText,
} from "../support/queries";
import { enterText, pressButton } from "../support/userActions";

describe("Stepper", () => {
  function CountStepper({ initialValue }) {
    const [value, setValue] = useState(initialValue);
    return (
      <Stepper
        icon="shoe-print"
        title="Count"
        range={{ min: 10, max: 20 }}
        value={value}
        error={undefined}
        onChange={setValue}
      />
    );
  }

  const getValue = () => Number(getTextInput("Count").props.value);

  /** Advances in short intervals, so that each repetition is followed by a render. */
  function advanceTimers(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 10) {
      act(() => jest.advanceTimersByTime(10));
    }
  }

  test.each([
    ["Increase Count", 16],
    ["Decrease Count", 14],
  ])("%s changes 15 to %d", async (buttonName, expectedValue) => {
    render(<CountStepper initialValue={15} />);

    await pressButton(buttonName);

    expect(getValue()).toBe(expectedValue);
  });

  test.each([
    ["Decrease Count", 10],
    ["Increase Count", 20],
  ])("disables %s at %d", (buttonName, value) => {
    render(<CountStepper initialValue={value} />);

    expect(getButton(buttonName)).toBeDisabled();
  });

  test("repeats while a button is held, up to the maximum", () => {
    render(<CountStepper initialValue={10} />);

    fireEvent(getButton("Increase Count"), "longPress");
    advanceTimers(3_000);

    expect(getValue()).toBe(20);
  });

  test("stops repeating on release", () => {
    render(<CountStepper initialValue={10} />);
    fireEvent(getButton("Increase Count"), "longPress");
    advanceTimers(200);

    fireEvent(getButton("Increase Count"), "pressOut");
    const valueAtRelease = getValue();
    advanceTimers(1_000);

    expect(getValue()).toBe(valueAtRelease);
  });

  test.each([
    ["", "Increase Count", 10],
    ["999", "Decrease Count", 20],
  ])(
    "moves the typed text %j into range on %s",
    async (text, buttonName, expectedValue) => {
      render(<CountStepper initialValue={15} />);
      await enterText("Count", text);

      await pressButton(buttonName);

      expect(getValue()).toBe(expectedValue);
    },
  );

  test("keeps invalid text as it was typed", async () => {
    render(<CountStepper initialValue={15} />);

    await enterText("Count", "1,5");

    expect(getTextInput("Count")).toHaveDisplayValue("1,5");
  });
});

test.each([
  ["42", 42],
  [" 007 ", 7],
  ["", NaN],
  ["-1", NaN],
  ["1.5", NaN],
  ["1e2", NaN],
  ["0x10", NaN],
])("parseDigits(%j) returns %d", (text, expectedValue) => {
  expect(parseDigits(text)).toBe(expectedValue);
});

describe("Dialog", () => {
  test.each(["requestClose", "accessibilityEscape"])(
    "cancels on %s",
    (eventName) => {
      const handlers = { onCancel: jest.fn(), onConfirm: jest.fn() };
      render(
        <Dialog
          icon="alarm"
          title="Title"
          body="Body"
          cancelLabel="No"
          confirmLabel="Yes"
          {...handlers}
        />,
      );

      fireEvent(getHeading("Title"), eventName);

      expect(handlers.onCancel).toHaveBeenCalledTimes(1);
      expect(handlers.onConfirm).not.toHaveBeenCalled();
    },
  );
});

describe("Toast", () => {
  function renderToast(message) {
    render(
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <ToastHost />
      </SafeAreaInsetsContext>,
    );
    act(() => showToast("alarm", message));
  }

  test("shows and announces its message", () => {
    renderToast("Saved");

    expect(getText("Saved")).toBeOnTheScreen();
    expect(getAnnouncements()).toEqual(["Saved"]);
  });

  test("dismisses the keyboard, which would cover it", () => {
    const dismissSpy = jest.spyOn(Keyboard, "dismiss");

    renderToast("Saved");

    expect(dismissSpy).toHaveBeenCalledTimes(1);
  });

  test("hides within 10 s", () => {
    renderToast("Saved");

    act(() => jest.advanceTimersByTime(10_000));

    expect(queryText("Saved")).toBeNull();
  });
});
