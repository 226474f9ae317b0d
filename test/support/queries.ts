import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

const ALARM_ROW_NAME = /^\d+:\d\d( [AP]M)? alarm/;

export const getText = (text) => screen.getByText(text);
export const queryText = (text) => screen.queryByText(text);
export const getButton = (name) => screen.getByRole("button", { name });
export const queryButton = (name) => screen.queryByRole("button", { name });
export const getHeading = (name) => screen.getByRole("heading", { name });
export const queryHeading = (name) => screen.queryByRole("heading", { name });
export const getSwitch = (name) => screen.getByRole("switch", { name });
export const getAdjustable = (name) => screen.getByRole("adjustable", { name });

export const getAlarmRow = () => getButton(ALARM_ROW_NAME);
export const queryAlarmRows = () =>
  screen.queryAllByRole("button", { name: ALARM_ROW_NAME });

export const getStepRing = () =>
  screen.getByRole("progressbar", { name: "Steps" });

/** A text input has no role in React Native, and shares its label with its stepper or wheel. */
export const getTextInput = (label) =>
  screen.getAllByLabelText(label).find(({ type }) => type === "TextInput");

export const getAccessibleName = ({ props }) => props.accessibilityLabel;

/** A native modal covers the window even when the screen that owns it is hidden. */
export const queryOpenDialogs = () =>
  screen.root.findAll(({ type }) => type === "Modal");

/** Returns what the screen reader was asked to speak, in order. */
export const getAnnouncements = () =>
  AccessibilityInfo.announceForAccessibility.mock.calls.flat();

/** Returns the element or its nearest ancestor that has the prop. */
export function findClosestWithProp(element, propName) {
  return element.props[propName] === undefined
    ? findClosestWithProp(element.parent, propName)
    : element;
}
