import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "../../../ui/Card";
import { Section } from "../../../ui/Section";
import { SPACING } from "../../../ui/tokens";
import { useSettingField } from "../hooks/useSettingField";
import { SensitivitySlider } from "./SensitivitySlider";
import { ShakePenaltyCard } from "./ShakePenaltyCard";
import { TestWalkMeter } from "./TestWalkMeter";

export function CalibrationSection(): ReactNode {
  const { t } = useTranslation();
  const stepSensitivity = useSettingField("stepSensitivity");
  const shakeSensitivity = useSettingField("shakeSensitivity");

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
      <ShakePenaltyCard />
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
