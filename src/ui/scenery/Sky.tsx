import { memo, type ReactNode, useId } from "react";
import { StyleSheet } from "react-native";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";

import type { SkyPalette } from "./palettes";

/** Fills its parent. */
export const Sky = memo(function Sky({
  palette,
}: {
  palette: SkyPalette;
}): ReactNode {
  const gradientId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.top} />
          <Stop offset="0.62" stopColor={palette.middle} />
          <Stop offset="1" stopColor={palette.horizon} />
        </LinearGradient>
      </Defs>
      <Rect width="100" height="100" fill={`url(#${gradientId})`} />
    </Svg>
  );
});
