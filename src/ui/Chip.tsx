import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Text } from "./Text";
import { SPACING } from "./tokens";
import { Touchable, type TouchableProps } from "./Touchable";
import { useColors } from "./useColors";

/** Several chips share one line, which limits how far their text can grow. */
const MAX_FONT_SCALE = 1.25;

interface ChipProps extends TouchableProps {
  text: string;
  role: "checkbox" | "radio";
  isSelected: boolean;
}

export function Chip({
  text,
  isSelected,
  style,
  ...props
}: ChipProps): ReactNode {
  const colors = useColors();
  const contentColor = isSelected ? "onPrimary" : "onSurfaceVariant";
  return (
    <Touchable
      {...props}
      aria-checked={isSelected}
      hitSlop={SPACING.xs}
      stateLayerColor={contentColor}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected ? colors.primary : colors.surfaceVariant,
        },
        style,
      ]}
    >
      <Text
        weight="medium"
        color={contentColor}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { flex: 1, alignItems: "center", justifyContent: "center" },
});
