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
      <View
        style={[styles.leading, !canWrap && styles.flexible]}
        {...textAccessibility}
      >
        {!isNarrow && <Icon name={icon} color={iconColor} />}
        <View style={canWrap ? styles.shrinkable : styles.flexible}>
          <View style={styles.titleLine}>
            <Text color={titleColor} style={styles.shrinkable}>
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
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  // Not for a wrapping row. Yoga measures a sole flexible child as 0 wide, and
  // the parent of a growing child as full width, so it wraps never or always.
  flexible: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  titleLine: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
});
