import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SunriseEmblem } from "../ui/scenery/SunriseEmblem";
import { Text } from "../ui/Text";
import { SPACING } from "../ui/tokens";

export function SplashScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={styles.screen}
    >
      <SunriseEmblem />
      <Text size="title" weight="semiBold">
        {t("common.appName")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
  },
});
