import { renderHook } from "@testing-library/react-native";
import { DeviceEventEmitter, TextInput } from "react-native";

import { useScrollToFocusedInput } from "../../src/ui/useScrollToFocusedInput";
import { runAction } from "../support/renderApp";

const createView = (bottom) => ({
  measureInWindow: (callback) => callback(0, bottom - 40, 390, 40),
});

/** Returns the scrollTo mock of a ScrollView at offset 100 whose bottom edge is at 400. */
async function showKeyboard({ inputBottom }) {
  const scrollTo = jest.fn();
  const scrollRef = {
    current: { scrollTo, getNativeScrollRef: () => createView(400) },
  };
  jest
    .spyOn(TextInput.State, "currentlyFocusedInput")
    .mockReturnValue(createView(inputBottom));
  const { result } = renderHook(() => useScrollToFocusedInput(scrollRef));
  result.current({ nativeEvent: { contentOffset: { y: 100 } } });

  await runAction(() => DeviceEventEmitter.emit("keyboardDidShow", {}));
  return scrollTo;
}

test("scrolls a covered input to 48 dp above the bottom edge", async () => {
  const scrollTo = await showKeyboard({ inputBottom: 600 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 348 });
});

test("does not scroll when the input is visible", async () => {
  const scrollTo = await showKeyboard({ inputBottom: 300 });

  expect(scrollTo).not.toHaveBeenCalled();
});
