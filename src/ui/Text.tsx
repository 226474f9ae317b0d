import { createContext, type ReactNode, useContext } from "react";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  useWindowDimensions,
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
  /** Set inside a Text of size "display" or larger, whose lineHeight and allowFontScaling it inherits. */
  isNested?: boolean;
}

export function Text({
  size = "body",
  weight = "regular",
  color = "onSurface",
  isCentered,
  isNested,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const screenMaxScale = useContext(MaxFontScaleContext);
  const { fontSize, lineHeight } = TEXT_SIZES[size];
  const maxScale =
    maxFontSizeMultiplier ??
    Math.min(getMaxFontScale(fontSize), screenMaxScale);

  // Native scaling would enlarge lineHeight past maxScale: Android limits only
  // fontSize, and nested text scales the lineHeight that it inherits.
  const usesNativeScaling = fontScale <= (isNested ? 1 : maxScale);
  const scale = usesNativeScaling ? 1 : Math.min(fontScale, maxScale);

  return (
    <NativeText
      allowFontScaling={usesNativeScaling}
      maxFontSizeMultiplier={maxScale}
      {...props}
      style={[
        !isNested && { lineHeight: lineHeight * scale },
        {
          fontSize: fontSize * scale,
          fontFamily: FONTS[weight],
          color: colors[color],
        },
        isCentered && { textAlign: "center" },
        style,
      ]}
    />
  );
}
