import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { SkyPalette } from "./palettes";

// The ridges are drawn in a box of this size and stretched to the parent's width.
const PATH_WIDTH = 390;
const PATH_HEIGHT = 52;
const FAR_RIDGE = "M0 14C70 -6 130 4 195 20S320 38 390 6";
const NEAR_RIDGE = "M0 50C90 30 170 32 240 42S350 54 390 34";

interface HillsProps {
  palette: SkyPalette;
  ridgeHeight: number;
  /** The flat area below the ridges. */
  groundHeight: number;
}

/** Lies along the bottom edge of its parent. */
export const Hills = memo(function Hills({
  palette,
  ridgeHeight,
  groundHeight,
}: HillsProps): ReactNode {
  const height = ridgeHeight + groundHeight;
  const viewBoxHeight = (PATH_HEIGHT * height) / ridgeHeight;
  return (
    <Svg
      width="100%"
      height={height}
      viewBox={`0 0 ${PATH_WIDTH} ${viewBoxHeight}`}
      preserveAspectRatio="none"
      style={styles.hills}
    >
      <Path d={`${FAR_RIDGE}V${viewBoxHeight}H0Z`} fill={palette.farHill} />
      <Path d={`${NEAR_RIDGE}V${viewBoxHeight}H0Z`} fill={palette.nearHill} />
    </Svg>
  );
});

const styles = StyleSheet.create({
  hills: { position: "absolute", left: 0, bottom: 0 },
});
