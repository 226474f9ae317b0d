import { useEffect } from "react";
import { AccessibilityInfo, type AccessibilityProps } from "react-native";

import type { IntegerRange } from "../models/fields";

interface AdjustableOptions {
  label: string;
  value: number;
  valueText: string;
  range: IntegerRange;
  onAdjust: (delta: 1 | -1) => void;
  onActivate?: () => void;
}

/** Returns the props of a view whose value a screen reader can increment and decrement. */
export function getAdjustableProps({
  label,
  value,
  valueText,
  range,
  onAdjust,
  onActivate,
}: AdjustableOptions): AccessibilityProps {
  const handlers: Record<string, () => void> = {
    increment: () => onAdjust(1),
    decrement: () => onAdjust(-1),
    ...(onActivate && { activate: onActivate }),
  };
  return {
    accessible: true,
    accessibilityRole: "adjustable",
    "aria-label": label,
    "aria-valuemin": range.min,
    "aria-valuemax": range.max,
    "aria-valuenow": value,
    "aria-valuetext": valueText,
    accessibilityActions: Object.keys(handlers).map((name) => ({ name })),
    onAccessibilityAction: (event) =>
      handlers[event.nativeEvent.actionName]?.(),
  };
}

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
