import { type ReactNode, type Ref, useState } from "react";
import {
  Platform,
  StyleSheet,
  TextInput,
  type TextInputProps,
} from "react-native";

import { FONTS, getMaxFontScale, TEXT_SIZES } from "./tokens";
import { useColors } from "./useColors";

export const UNDERLINE_WIDTH_DP = 2;

interface TextFieldProps extends TextInputProps {
  "aria-label": string;
  size?: keyof typeof TEXT_SIZES;
  weight?: keyof typeof FONTS;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** An input that looks like text until it is focused or invalid. */
export function TextField({
  size = "body",
  weight = "regular",
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const { fontSize } = TEXT_SIZES[size];
  return (
    <TextInput
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      placeholderTextColor={colors.onSurfaceVariant}
      // Android takes the cursor and a translucent selection from the theme's colorAccent.
      selectionColor={Platform.select({ ios: colors.primary })}
      returnKeyType="done"
      {...props}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        { fontSize, fontFamily: FONTS[weight], color: colors.onSurface },
        isFocused && { borderBottomColor: colors.primary },
        isInvalid && { borderBottomColor: colors.error },
        style,
      ]}
    />
  );
}

/** Returns NaN unless the text consists of digits only. */
export function parseDigits(text: string): number {
  return /^\d+$/.test(text.trim()) ? Number(text) : NaN;
}

const styles = StyleSheet.create({
  input: {
    padding: 0,
    borderBottomWidth: UNDERLINE_WIDTH_DP,
    borderBottomColor: "transparent",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
