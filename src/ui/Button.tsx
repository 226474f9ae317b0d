import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { type ColorName, RADII, SPACING, TOUCH_TARGET_DP } from "./tokens";
import { Touchable, type TouchableProps } from "./Touchable";
import { useColors } from "./useColors";

const VARIANTS = {
  primary: { background: "primary", content: "onPrimary" },
  tonal: { background: "secondaryContainer", content: "onSecondaryContainer" },
  text: { background: null, content: "onSurface" },
  danger: { background: "error", content: "onError" },
  dangerText: { background: null, content: "error" },
  onError: { background: "onErrorContainer", content: "errorContainer" },
  onWarning: {
    background: "onTertiaryContainer",
    content: "tertiaryContainer",
  },
  onSky: { background: "skyHighlight", content: "onSky" },
} satisfies Record<
  string,
  { background: ColorName | null; content: ColorName }
>;

const HEIGHTS_DP = {
  small: 32,
  medium: TOUCH_TARGET_DP,
  large: 56,
  extraLarge: 72,
};

interface ButtonProps extends Partial<TouchableProps> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof HEIGHTS_DP;
}

export function Button({
  label,
  icon,
  variant = "primary",
  size = "medium",
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, content } = VARIANTS[variant];
  const isSmall = size === "small";
  return (
    <Touchable
      aria-label={label}
      hitSlop={Math.max((TOUCH_TARGET_DP - HEIGHTS_DP[size]) / 2, 0)}
      stateLayerColor={content}
      {...props}
      style={[
        styles.button,
        (isSmall || !background) && styles.narrow,
        { minHeight: HEIGHTS_DP[size] },
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon && <Icon name={icon} size={isSmall ? 18 : 24} color={content} />}
      <Text
        size={isSmall ? "secondary" : "body"}
        weight={isSmall ? "medium" : "semiBold"}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
  },
  narrow: { minWidth: 72, paddingHorizontal: SPACING.md },
  label: { flexShrink: 1, userSelect: "none" },
});
