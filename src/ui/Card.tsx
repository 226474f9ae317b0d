import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { type ColorName, RADII, SPACING } from "./tokens";
import { useColors } from "./useColors";

export function Card({
  color = "surface",
  style,
  ...props
}: ViewProps & { color?: ColorName }): ReactNode {
  const colors = useColors();
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: colors[color] }, style]}
    />
  );
}

export function CardDivider(): ReactNode {
  const colors = useColors();
  return (
    <View
      style={[styles.divider, { backgroundColor: colors.outlineVariant }]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, overflow: "hidden" },
  divider: { height: 1, marginHorizontal: SPACING.card },
});
