import { AppState } from "react-native";

import type { Lifecycle } from "./services";

export const deviceLifecycle: Lifecycle = {
  isForeground: () => AppState.currentState === "active",
  onChange(handler) {
    const subscription = AppState.addEventListener("change", (status) =>
      handler(status === "active"),
    );
    return () => subscription.remove();
  },
};
