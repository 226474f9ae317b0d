import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { DARK_COLORS } from "../tokens";

export type Star = [xPercent: number, yPercent: number, radius: number];

/** Fills its parent. Larger stars are brighter. */
export const Stars = memo(function Stars({
  stars,
}: {
  stars: Star[];
}): ReactNode {
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {stars.map(([x, y, radius]) => (
        <Circle
          key={`${x},${y}`}
          cx={`${x}%`}
          cy={`${y}%`}
          r={radius}
          fill={DARK_COLORS.onSky}
          opacity={radius / 2}
        />
      ))}
    </Svg>
  );
});
