import { secondsInMinute } from "date-fns/constants";
import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ALARM_RANGES } from "../../../../models/Alarm";
import { Card } from "../../../../ui/Card";
import { Chip } from "../../../../ui/Chip";
import { Stepper } from "../../../../ui/Stepper";
import { RADII, SPACING } from "../../../../ui/tokens";
import type { DraftFormProps } from "../../hooks/useAlarmDraft";

const PRESET_GOALS = [20, 30, 50, 100, 200];
const TYPICAL_STEPS_PER_SEC = 1.6;
const ESTIMATE_PRECISION_SEC = 5;

export function StepGoalCard({
  draft,
  errors,
  onChange,
}: DraftFormProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Stepper
        icon="shoe-print"
        title={t("editor.stepGoal")}
        subtitle={
          errors.stepGoal ? undefined : formatWalkEstimate(draft.stepGoal, t)
        }
        range={ALARM_RANGES.stepGoal}
        value={draft.stepGoal}
        error={errors.stepGoal}
        onChange={(stepGoal) => onChange({ stepGoal })}
      />
      <View role="radiogroup" style={styles.presets}>
        {PRESET_GOALS.map((stepGoal) => (
          <Chip
            key={stepGoal}
            role="radio"
            aria-label={t("common.steps", { count: stepGoal })}
            text={String(stepGoal)}
            isSelected={stepGoal === draft.stepGoal}
            onPress={() => onChange({ stepGoal })}
            style={styles.preset}
          />
        ))}
      </View>
    </Card>
  );
}

function formatWalkEstimate(stepGoal: number, t: TFunction): string {
  const durationSec =
    Math.round(stepGoal / TYPICAL_STEPS_PER_SEC / ESTIMATE_PRECISION_SEC) *
    ESTIMATE_PRECISION_SEC;
  return durationSec < secondsInMinute
    ? t("editor.aboutSeconds", { count: durationSec })
    : t("editor.aboutMinutes", {
        count: Math.round(durationSec / secondsInMinute),
      });
}

const styles = StyleSheet.create({
  presets: {
    flexDirection: "row",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.card,
    paddingBottom: SPACING.lg,
  },
  preset: { height: 40, borderRadius: RADII.chip },
});
