import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ALARM_RANGES, DEFAULT_DRAFT } from "../../../../models/Alarm";
import { Card, CardDivider } from "../../../../ui/Card";
import { Row } from "../../../../ui/Row";
import { Stepper } from "../../../../ui/Stepper";
import { Switch } from "../../../../ui/Switch";
import type { DraftFormProps } from "../../hooks/useAlarmDraft";

export function SnoozeRulesCard({
  draft,
  errors,
  onChange,
}: DraftFormProps): ReactNode {
  const { t } = useTranslation();
  const contentColor = draft.evilMode ? "onErrorContainer" : undefined;

  // Evil Mode hides both fields, so an invalid value in one could no longer be corrected.
  const setEvilMode = (evilMode: boolean): void =>
    onChange({
      evilMode,
      maxSnoozes: errors.maxSnoozes
        ? DEFAULT_DRAFT.maxSnoozes
        : draft.maxSnoozes,
      snoozeMinutes: errors.snoozeMinutes
        ? DEFAULT_DRAFT.snoozeMinutes
        : draft.snoozeMinutes,
    });

  return (
    <Card color={draft.evilMode ? "errorContainer" : "surface"}>
      <Row
        icon="emoticon-devil-outline"
        title={t("alarm.evilMode")}
        subtitle={t("editor.evilModeHint")}
        iconColor={contentColor}
        titleColor={contentColor}
        subtitleColor={contentColor}
      >
        <Switch
          aria-label={t("alarm.evilMode")}
          isOn={draft.evilMode}
          isDanger
          onChange={setEvilMode}
        />
      </Row>
      {!draft.evilMode && (
        <>
          <CardDivider />
          <Stepper
            icon="alarm-snooze"
            title={t("editor.maxSnoozes")}
            range={ALARM_RANGES.maxSnoozes}
            value={draft.maxSnoozes}
            error={errors.maxSnoozes}
            onChange={(maxSnoozes) => onChange({ maxSnoozes })}
          />
          <CardDivider />
          <Stepper
            icon="timer-sand"
            title={t("editor.snoozeMinutes")}
            unit={t("editor.minuteUnit")}
            range={ALARM_RANGES.snoozeMinutes}
            value={draft.snoozeMinutes}
            error={errors.snoozeMinutes}
            onChange={(snoozeMinutes) => onChange({ snoozeMinutes })}
          />
        </>
      )}
    </Card>
  );
}
