import { useNavigationState, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { useAppNavigation } from "../../../hooks/useAppNavigation";

interface DiscardGuard {
  /** True after an attempt to leave with unsaved changes. */
  isConfirming: boolean;
  keepEditing: () => void;
  /** Returns to the list without asking. */
  closeEditor: () => void;
}

export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useAppNavigation();
  const [status, setStatus] = useState<"editing" | "confirming" | "closing">(
    "editing",
  );
  // The Tone Picker closes with the Editor. The Ringing screen has to end first.
  const canClose = useNavigationState(({ routes, index }) =>
    ["Editor", "TonePicker"].includes(routes[index].name),
  );

  usePreventRemove(isDirty && status !== "closing", () =>
    setStatus("confirming"),
  );

  // In an effect, so that the guard above is lifted first.
  useEffect(() => {
    if (status === "closing" && canClose) {
      navigation.popToTop();
    }
  }, [canClose, navigation, status]);

  return {
    isConfirming: status === "confirming",
    keepEditing: () => setStatus("editing"),
    closeEditor: () => setStatus("closing"),
  };
}
