import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "../../../hooks/useAppNavigation";
import { Screen } from "../../../ui/Screen";
import { CalibrationSection } from "../components/CalibrationSection";
import { HistorySection } from "../components/HistorySection";
import { PermissionSection } from "../components/PermissionSection";

export function SettingsScreen({
  navigation,
}: ScreenProps<"Settings">): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.title")} onBack={navigation.goBack}>
      <CalibrationSection />
      <PermissionSection />
      <HistorySection />
    </Screen>
  );
}
