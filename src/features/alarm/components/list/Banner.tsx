import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "../../../../ui/Button";
import { Card } from "../../../../ui/Card";
import { Icon, type IconName } from "../../../../ui/Icon";
import { Text } from "../../../../ui/Text";
import { SPACING } from "../../../../ui/tokens";

interface BannerProps {
  isError?: boolean;
  icon: IconName;
  title: string;
  body?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  isError,
  icon,
  title,
  body,
  action,
}: BannerProps): ReactNode {
  const contentColor = isError ? "onErrorContainer" : "onTertiaryContainer";
  return (
    <Card
      role="alert"
      color={isError ? "errorContainer" : "tertiaryContainer"}
      style={styles.banner}
    >
      <Icon name={icon} color={contentColor} />
      <View style={styles.content}>
        <Text weight="semiBold" color={contentColor}>
          {title}
        </Text>
        {body !== undefined && (
          <Text size="secondary" color={contentColor}>
            {body}
          </Text>
        )}
        {action && (
          <Button
            {...action}
            variant={isError ? "onError" : "onWarning"}
            size={isError ? "medium" : "small"}
            style={styles.action}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.lg,
  },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: "flex-start", maxWidth: "100%", marginTop: SPACING.sm },
});
