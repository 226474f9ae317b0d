import { createContext, type ReactNode, useContext } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";

import { type ColorName, FONTS, getMaxFontScale, TEXT_SIZES } from "./tokens";
import { useColors } from "./useColors";

/** Limits the font scale of the text on a screen that has to fit without scrolling. */
export const MaxFontScaleContext = createContext(Infinity);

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
  const maxFontScale = useContext(MaxFontScaleContext);
  const { fontSize, lineHeight } = TEXT_SIZES[size];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(getMaxFontScale(fontSize), maxFontScale)}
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
