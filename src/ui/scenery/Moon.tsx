import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { SUN_COLORS } from "./palettes";
import type { DiscProps } from "./Sun";

const CRESCENT = "M10 1.2A11 11 0 1 0 22.8 14A9.2 9.2 0 0 1 10 1.2Z";

export function Moon({ radius, left, bottom }: DiscProps): ReactNode {
  return (
    <View
      style={[
        styles.moon,
        { left, marginLeft: -radius, bottom: bottom - radius },
      ]}
    >
      <Svg width={2 * radius} height={2 * radius} viewBox="0 0 24 24">
        <Path d={CRESCENT} fill={SUN_COLORS.top} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  moon: { position: "absolute" },
});
