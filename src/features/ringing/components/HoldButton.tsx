import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { HOLD_DURATION_SEC } from "../../../atoms/ringing/hold";
import { holdStartMsAtom } from "../../../atoms/ringing/ringingAtoms";
import { useRuntime } from "../../../hooks/useRuntime";
import { Button } from "../../../ui/Button";

/** How far a finger may drift off the button without releasing it. */
const PRESS_RETENTION_DP = 80;

export function HoldButton({
  size,
}: {
  size: "large" | "extraLarge";
}): ReactNode {
  const { t } = useTranslation();
  const { commands } = useRuntime();
  const isHolding = useAtomValue(holdStartMsAtom) !== null;
  // A screen reader cannot keep a button pressed, so its double tap starts and ends the hold.
  const toggleHold = (): void => commands.setHoldPressed(!isHolding);
  return (
    <Button
      label={t("ringing.hold", { count: HOLD_DURATION_SEC })}
      size={size}
      pressRetentionOffset={PRESS_RETENTION_DP}
      onPressIn={() => commands.setHoldPressed(true)}
      onPressOut={() => commands.setHoldPressed(false)}
      accessibilityHint={t("ringing.holdHint")}
      accessibilityActions={[{ name: "activate" }]}
      onAccessibilityAction={toggleHold}
      onAccessibilityTap={toggleHold}
    />
  );
}
