import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { HOLD_DURATION_SEC } from "../../../atoms/ringing/hold";
import {
  holdSecondsAtom,
  holdStartMsAtom,
} from "../../../atoms/ringing/ringingAtoms";
import { useAnnouncement } from "../../../ui/accessibility";
import { ProgressRing } from "./ProgressRing";

const ANNOUNCEMENT_INTERVAL_SEC = 10;

export function HoldProgress(): ReactNode {
  const { t } = useTranslation();
  const isHolding = useAtomValue(holdStartMsAtom) !== null;
  const remainingSec = HOLD_DURATION_SEC - useAtomValue(holdSecondsAtom);
  useAnnouncement(
    isHolding && remainingSec % ANNOUNCEMENT_INTERVAL_SEC === 0
      ? t("ringing.secondsToGo", { count: remainingSec })
      : null,
  );

  return (
    <ProgressRing
      aria-label={t("ringing.holdProgress")}
      aria-valuemax={HOLD_DURATION_SEC}
      icon="gesture-tap-hold"
      value={remainingSec}
      suffix={t("ringing.secondUnit")}
      caption={t(isHolding ? "ringing.keepHolding" : "ringing.pressAndHold")}
    />
  );
}
