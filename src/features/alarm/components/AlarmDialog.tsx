import { daysInWeek } from "date-fns/constants";
import type { TFunction } from "i18next";
import { useAtomValue } from "jotai";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { isRingingAtom } from "../../../atoms/sessionAtoms";
import { uses24HourClockAtom } from "../../../atoms/timeAtoms";
import { formatRepeatDays, formatTime } from "../../../core/i18n/format";
import { getTimeOfDayMs, isOneTime } from "../../../core/time/occurrence";
import { useRuntime } from "../../../hooks/useRuntime";
import type { Alarm } from "../../../models/Alarm";
import { Dialog } from "../../../ui/Dialog";
import type { AlarmActions, AlarmPrompt } from "../hooks/useAlarmActions";

interface AlarmDialogProps {
  prompt: AlarmPrompt;
  actions: AlarmActions;
  onDeleted?: () => void;
}

export function AlarmDialog({
  prompt,
  actions,
  onDeleted,
}: AlarmDialogProps): ReactNode {
  const { t } = useTranslation();
  const { commands } = useRuntime();
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const isRinging = useAtomValue(isRingingAtom);

  useEffect(() => {
    if (isRinging) {
      actions.closePrompt();
    }
  }, [actions, isRinging]);

  if (prompt.type === "walkNow") {
    return (
      <Dialog
        icon="alarm-snooze"
        title={t("dialogs.walkNowTitle")}
        body={t("dialogs.walkNowBody")}
        cancelLabel={t("dialogs.keepSnoozing")}
        confirmLabel={t("alarm.walkNow")}
        onCancel={actions.closePrompt}
        onConfirm={commands.resumeSnoozedSessions}
      />
    );
  }

  const { alarm } = prompt;
  return (
    <Dialog
      icon="trash-can-outline"
      title={t("dialogs.deleteTitle", {
        time: formatTime(getTimeOfDayMs(alarm), uses24HourClock),
      })}
      body={formatDeleteBody(alarm, t)}
      cancelLabel={t("common.cancel")}
      confirmLabel={t("common.delete")}
      isDestructive
      onCancel={actions.closePrompt}
      onConfirm={async () => {
        actions.closePrompt();
        if (await actions.deleteAlarm(alarm.id)) {
          onDeleted?.();
        }
      }}
    />
  );
}

/** The label is never passed to i18next, which would interpret `{{name}}` and `$t(key)` in it. */
function formatDeleteBody(alarm: Alarm, t: TFunction): string {
  const subject =
    alarm.label === "" ? t("dialogs.deleteSubject") : `“${alarm.label}”`;
  if (isOneTime(alarm)) {
    return `${subject} ${t("dialogs.deleteOnce")}`;
  }
  if (alarm.repeatDays.length === daysInWeek) {
    return `${subject} ${t("dialogs.deleteDaily")}`;
  }
  return `${subject} ${t("dialogs.deleteRepeating", { days: formatRepeatDays(alarm.repeatDays) })}`;
}
