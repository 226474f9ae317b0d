import { memo, type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  RadialGradient,
  Stop,
} from "react-native-svg";

import { SUN_COLORS } from "./palettes";

const GLOW_RADIUS_FACTOR = 2.8;

export interface DiscProps {
  radius: number;
  /** The centre, measured from the left and bottom edges of the parent. */
  left: `${number}%`;
  bottom: number;
}

export const Sun = memo(function Sun({
  radius,
  left,
  bottom,
}: DiscProps): ReactNode {
  const glowId = useId();
  const discId = useId();
  const glowRadius = radius * GLOW_RADIUS_FACTOR;
  return (
    <View
      style={[
        styles.sun,
        { left, marginLeft: -glowRadius, bottom: bottom - glowRadius },
      ]}
    >
      <Svg width={2 * glowRadius} height={2 * glowRadius}>
        <Defs>
          <RadialGradient id={glowId}>
            <Stop offset="0.3" stopColor={SUN_COLORS.glow} stopOpacity={0.55} />
            <Stop
              offset="0.55"
              stopColor={SUN_COLORS.glow}
              stopOpacity={0.22}
            />
            <Stop offset="0.8" stopColor={SUN_COLORS.glow} stopOpacity={0.05} />
            <Stop offset="1" stopColor={SUN_COLORS.glow} stopOpacity={0} />
          </RadialGradient>
          <LinearGradient id={discId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={SUN_COLORS.top} />
            <Stop offset="1" stopColor={SUN_COLORS.bottom} />
          </LinearGradient>
        </Defs>
        <Circle
          cx={glowRadius}
          cy={glowRadius}
          r={glowRadius}
          fill={`url(#${glowId})`}
        />
        <Circle
          cx={glowRadius}
          cy={glowRadius}
          r={radius}
          fill={`url(#${discId})`}
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  sun: { position: "absolute" },
});
