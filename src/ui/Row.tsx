import type { ReactNode } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";

import { Icon, type IconName } from "./Icon";
import { useIsNarrowScreen } from "./screenSize";
import { Text } from "./Text";
import { type ColorName, SPACING } from "./tokens";

interface RowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  /** Shares the line of the title, which leaves the subtitle the full width. */
  titleAccessory?: ReactNode;
  iconColor?: ColorName;
  titleColor?: ColorName;
  subtitleColor?: ColorName;
  textAccessibility?: AccessibilityProps;
  /** Moves a wide control below the text when both do not fit on one line. */
  canWrap?: boolean;
  children?: ReactNode;
}

/** An icon, a title and a trailing control inside a Card. A narrow screen omits the icon. */
export function Row({
  icon,
  title,
  subtitle,
  titleAccessory,
  iconColor,
  titleColor,
  subtitleColor = "onSurfaceVariant",
  textAccessibility,
  canWrap,
  children,
}: RowProps): ReactNode {
  const isNarrow = useIsNarrowScreen();
  return (
    <View
      style={[
        styles.row,
        isNarrow && styles.narrow,
        canWrap && styles.wrapping,
      ]}
    >
      <View style={styles.leading} {...textAccessibility}>
        {!isNarrow && <Icon name={icon} color={iconColor} />}
        <View style={styles.text}>
          <View style={styles.titleLine}>
            <Text color={titleColor} style={styles.text}>
              {title}
            </Text>
            {titleAccessory}
          </View>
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
  narrow: { paddingRight: SPACING.lg },
  wrapping: { flexWrap: "wrap", alignContent: "center", columnGap: 0 },
  leading: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.sm,
  },
});
