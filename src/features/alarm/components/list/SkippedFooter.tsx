import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatDate } from "../../../../core/i18n/format";
import { Button } from "../../../../ui/Button";
import { CardDivider } from "../../../../ui/Card";
import { Icon } from "../../../../ui/Icon";
import { Text } from "../../../../ui/Text";
import { SPACING } from "../../../../ui/tokens";

interface SkippedFooterProps {
  skippedLocalMs: number;
  onUndo: () => void;
}

export function SkippedFooter({
  skippedLocalMs,
  onUndo,
}: SkippedFooterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <CardDivider />
      <View style={styles.footer}>
        <Icon name="skip-next" size={20} color="primary" />
        <Text
          size="secondary"
          weight="medium"
          color="primary"
          style={styles.text}
        >
          {t("alarm.skipping", { date: formatDate(skippedLocalMs) })}
        </Text>
        <Button
          label={t("alarm.undo")}
          variant="tonal"
          size="small"
          onPress={onUndo}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
