import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";

import { flushPromises } from "../fakes/flushPromises";
import {
  findClosestWithProp,
  getAdjustable,
  getAlarmRow,
  getButton,
  getTextInput,
} from "./queries";
import { runAction } from "./renderApp";

const ROW_WIDTH_DP = 358;

export const pressElement = (element) =>
  runAction(() => fireEvent.press(element));

export const pressByRole = (role, name) =>
  pressElement(screen.getByRole(role, { name }));

export const pressButton = (name) => pressByRole("button", name);

/** Both taps arrive before the first one has caused a render. */
export function doubleTapButton(name) {
  const button = getButton(name);
  return runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

export const enterText = (label, text) =>
  runAction(() => fireEvent.changeText(getTextInput(label), text));

/** Performs a screen reader action, which the element must offer. */
export async function performAccessibilityAction(element, actionName) {
  expect(element.props.accessibilityActions).toContainEqual(
    expect.objectContaining({ name: actionName }),
  );
  fireEvent(element, "accessibilityAction", { nativeEvent: { actionName } });
  await act(flushPromises);
}

export const requestDelete = () =>
  performAccessibilityAction(getAlarmRow(), "delete");

/** Increments or decrements a wheel, stepper or slider as a screen reader does. */
export async function adjustValue(name, delta) {
  const control = getAdjustable(name);
  for (let count = 0; count < Math.abs(delta); count++) {
    await performAccessibilityAction(
      control,
      delta > 0 ? "increment" : "decrement",
    );
  }
}

export async function enterWheelText(name, text) {
  await performAccessibilityAction(getAdjustable(name), "activate");
  await enterText(name, text);
}

/** Returns the nearest gesture of this type around the element, and its detector. */
function findGesture(element, gestureType) {
  const detector = findClosestWithProp(element, "gesture");
  const { gestures = [detector.props.gesture] } = detector.props.gesture;
  const gesture = gestures.find(({ type }) => type === gestureType);
  return gesture
    ? { detector, gesture }
    : findGesture(detector.parent, gestureType);
}

export function tapElement(element, position) {
  const { gesture } = findGesture(element, "TapGestureHandler");
  return runAction(() => fireGestureHandler(gesture, [position]));
}

/** Drags by translationX or translationY, and releases without velocity. */
export function dragElement(element, translation) {
  const { gesture } = findGesture(element, "PanGestureHandler");
  const start = {
    translationX: 0,
    translationY: 0,
    velocityX: 0,
    velocityY: 0,
  };
  const end = { ...start, ...translation };
  return runAction(() =>
    fireGestureHandler(gesture, [
      { state: State.BEGAN, ...start },
      { state: State.ACTIVE, ...start },
      { state: State.ACTIVE, ...end },
      { state: State.END, ...end },
    ]),
  );
}

export function swipeRowLeft(row, distanceDp = ROW_WIDTH_DP) {
  const { detector } = findGesture(row, "PanGestureHandler");
  const container = detector.find(({ props }) => props.onLayout);
  fireEvent(container, "layout", {
    nativeEvent: { layout: { width: ROW_WIDTH_DP } },
  });
  return dragElement(row, { translationX: -distanceDp });
}

/** Presses Android's Back button, or swipes back on iOS if the screen allows that gesture. */
export function navigateBackWithSystem() {
  if (Platform.OS === "android") {
    return runAction(() => DeviceEventEmitter.emit("hardwareBackPress"));
  }
  const [heading] = screen.getAllByRole("heading");
  const { props } = findClosestWithProp(heading, "onNativeDismissCancelled");
  const onSwipe = props.preventNativeDismiss
    ? props.onNativeDismissCancelled
    : props.onDismissed;
  return runAction(() => {
    if (props.gestureEnabled !== false) {
      onSwipe({ nativeEvent: { dismissCount: 1 } });
    }
  });
}
