import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { isInRange } from "../../../models/fields";
import { SHAKE_PENALTY_RANGE } from "../../../models/Settings";
import { Card } from "../../../ui/Card";
import { Section } from "../../../ui/Section";
import { Stepper } from "../../../ui/Stepper";
import { SPACING } from "../../../ui/tokens";
import { useSettingField } from "../hooks/useSettingField";
import { SensitivitySlider } from "./SensitivitySlider";
import { TestWalkMeter } from "./TestWalkMeter";

export function CalibrationSection(): ReactNode {
  const { t } = useTranslation();
  const stepSensitivity = useSettingField("stepSensitivity");
  const shakeSensitivity = useSettingField("shakeSensitivity");
  const penalty = useSettingField("shakePenalty");
  const isValidPenalty = (value: number): boolean =>
    isInRange(value, SHAKE_PENALTY_RANGE);

  return (
    <Section title={t("settings.testWalk")}>
      <Card style={styles.card}>
        <TestWalkMeter
          stepSensitivity={stepSensitivity.value}
          shakeSensitivity={shakeSensitivity.value}
        />
        <SensitivitySlider
          title={t("settings.stepSensitivity")}
          lowLabel={t("settings.stepSensitivityLow")}
          highLabel={t("settings.stepSensitivityHigh")}
          field={stepSensitivity}
        />
        <SensitivitySlider
          title={t("settings.shakeSensitivity")}
          lowLabel={t("settings.shakeSensitivityLow")}
          highLabel={t("settings.shakeSensitivityHigh")}
          field={shakeSensitivity}
        />
      </Card>
      <Card>
        <Stepper
          icon="vibrate"
          title={t("settings.shakePenalty")}
          subtitle={t("settings.shakePenaltyHint")}
          prefix="+"
          range={SHAKE_PENALTY_RANGE}
          value={penalty.value}
          error={
            isValidPenalty(penalty.value)
              ? undefined
              : t("settings.shakePenaltyError", SHAKE_PENALTY_RANGE)
          }
          onChange={(value) =>
            isValidPenalty(value)
              ? penalty.saveValue(value)
              : penalty.previewValue(value)
          }
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.card,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.lg,
  },
});
