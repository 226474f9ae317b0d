import type { ReactNode } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";

import { type ColorName, FONTS, getMaxFontScale, TEXT_SIZES } from "./tokens";
import { useColors } from "./useColors";

interface TextProps extends NativeTextProps {
  size?: keyof typeof TEXT_SIZES;
  weight?: keyof typeof FONTS;
  color?: ColorName;
  isCentered?: boolean;
  /** Set inside a larger Text. Android would apply a nested lineHeight to the whole line. */
  isNested?: boolean;
}

export function Text({
  size = "body",
  weight = "regular",
  color = "onSurface",
  isCentered,
  isNested,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const { fontSize, lineHeight } = TEXT_SIZES[size];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(fontSize)}
      {...props}
      style={[
        !isNested && { lineHeight },
        { fontSize, fontFamily: FONTS[weight], color: colors[color] },
        isCentered && { textAlign: "center" },
        style,
      ]}
    />
  );
}
