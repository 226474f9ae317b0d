import { type RefObject, useEffect, useRef } from "react";
import {
  type HostInstance,
  Keyboard,
  type ScrollView,
  type ScrollViewProps,
  TextInput,
} from "react-native";

/** Leaves space for the row's padding and one line of error text. */
const INPUT_MARGIN_DP = 48;

function measureBottom(view: HostInstance): Promise<number> {
  return new Promise((resolve) =>
    view.measureInWindow((_x, y, _width, height) => resolve(y + height)),
  );
}

/**
 * Keeps the focused input visible when the keyboard shrinks the ScrollView,
 * which only Android does natively. Returns the ScrollView's onScroll handler.
 */
export function useScrollToFocusedInput(
  scrollRef: RefObject<ScrollView | null>,
): ScrollViewProps["onScroll"] {
  const offsetRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", async () => {
      const input = TextInput.State.currentlyFocusedInput();
      const viewport = scrollRef.current?.getNativeScrollRef();
      if (!input || !viewport) {
        return;
      }
      const inputBottom = await measureBottom(input);
      const viewportBottom = await measureBottom(viewport);
      const overflowDp = inputBottom + INPUT_MARGIN_DP - viewportBottom;
      if (overflowDp > 0) {
        scrollRef.current?.scrollTo({ y: offsetRef.current + overflowDp });
      }
    });
    return () => subscription.remove();
  }, [scrollRef]);

  return (event) => {
    offsetRef.current = event.nativeEvent.contentOffset.y;
  };
}
