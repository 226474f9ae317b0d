import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { primarySessionAtom } from "../../../atoms/sessionAtoms";
import { useAnnouncement } from "../../../ui/accessibility";
import { ProgressRing } from "./ProgressRing";

const ANNOUNCEMENT_STEP_INTERVAL = 10;

export function StepProgress(): ReactNode {
  const { t } = useTranslation();
  const { stepsCounted = 0, targetSteps = 0 } =
    useAtomValue(primarySessionAtom) ?? {};
  const remainingCount = targetSteps - stepsCounted;
  const caption = t("ringing.stepsToGo", { count: remainingCount });
  useAnnouncement(
    stepsCounted > 0 && remainingCount % ANNOUNCEMENT_STEP_INTERVAL === 0
      ? caption
      : null,
  );

  return (
    <ProgressRing
      aria-label={t("ringing.progress")}
      aria-valuemax={targetSteps}
      icon="shoe-print"
      value={stepsCounted}
      suffix={`/ ${targetSteps}`}
      caption={caption}
    />
  );
}
