import { useAtomValue } from "jotai";
import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { localNowMsAtom } from "../../../atoms/timeAtoms";
import { getPendingSkipLocalMs } from "../../../core/scheduling/alarmChanges";
import { isOneTime } from "../../../core/time/occurrence";
import type { Alarm } from "../../../models/Alarm";
import { Button } from "../../../ui/Button";
import type { AlarmActions } from "../hooks/useAlarmActions";

interface SkipButtonProps extends Pick<
  ComponentProps<typeof Button>,
  "variant" | "size" | "style" | "disabled"
> {
  alarm: Alarm;
  onSetSkipped: AlarmActions["setSkipped"];
}

/** Skips the next occurrence or undoes that. Only an enabled repeating alarm has the button. */
export function SkipButton({
  alarm,
  onSetSkipped,
  ...props
}: SkipButtonProps): ReactNode {
  const { t } = useTranslation();
  const isSkipped =
    getPendingSkipLocalMs(alarm, useAtomValue(localNowMsAtom)) !== null;
  return (
    alarm.enabled &&
    !isOneTime(alarm) && (
      <Button
        {...props}
        label={t(isSkipped ? "alarm.undoSkip" : "alarm.skipOnce")}
        icon={isSkipped ? "undo-variant" : "skip-next"}
        onPress={() => onSetSkipped(alarm.id, !isSkipped)}
      />
    )
  );
}
