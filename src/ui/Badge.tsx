import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { type ColorName, RADII, SPACING } from "./tokens";
import { useColors } from "./useColors";

const VARIANTS = {
  accent: { background: "secondaryContainer", content: "onSecondaryContainer" },
  danger: { background: "errorContainer", content: "onErrorContainer" },
  muted: { background: "surfaceVariant", content: "onSurfaceVariant" },
  onSky: { background: "skyShade", content: "onSky" },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

interface BadgeProps {
  icon: IconName;
  text: string;
  variant: keyof typeof VARIANTS;
}

export function Badge({ icon, text, variant }: BadgeProps): ReactNode {
  const colors = useColors();
  const { background, content } = VARIANTS[variant];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={16} color={content} />
      <Text size="caption" weight="medium" color={content} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  text: { flexShrink: 1 },
});
