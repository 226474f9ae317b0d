import type { ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { type ColorName, SPACING } from "./tokens";

interface RowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  iconColor?: ColorName;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  textAccessibility?: AccessibilityProps;
  /** Moves a wide control below the text when both do not fit on one line. */
  canWrap?: boolean;
  children?: ReactNode;
}

/** An icon, a title and a trailing control inside a Card. */
export function Row({
  icon,
  title,
  subtitle,
  iconColor,
  titleColor,
  subtitleColor = "onSurfaceVariant",
  textAccessibility,
  canWrap,
  children,
}: RowProps): ReactNode {
  return (
    <View style={[styles.row, canWrap && styles.wrapping]}>
      <View style={styles.leading} {...textAccessibility}>
        <Icon name={icon} color={iconColor} />
        <View style={styles.text}>
          <Text color={titleColor}>{title}</Text>
          {subtitle !== undefined && (
            <Text size="caption" color={subtitleColor}>
              {subtitle}
            </Text>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.sm,
  },
  wrapping: { flexWrap: "wrap", alignContent: "center" },
  leading: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
