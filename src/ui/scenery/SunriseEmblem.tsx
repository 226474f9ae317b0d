import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { RADII } from "../tokens";
import { Hills } from "./Hills";
import { SKIES } from "./palettes";
import { Sky } from "./Sky";
import { type Star, Stars } from "./Stars";
import { Sun } from "./Sun";

const SIZE_DP = 200;
const GROUND_HEIGHT_DP = 32;
const STARS: Star[] = [
  [18, 26, 1.2],
  [33, 13, 0.8],
  [44, 24, 1],
  [60, 10, 1.4],
  [72, 22, 0.8],
  [85, 33, 1],
  [11, 44, 0.8],
];

/** The round illustration of empty and error states. */
export function SunriseEmblem({ isNight }: { isNight?: boolean }): ReactNode {
  const palette = isNight ? SKIES.card : SKIES.dawn;
  return (
    <View aria-hidden style={styles.emblem}>
      <View style={styles.sky}>
        <Sky palette={palette} />
      </View>
      <Stars stars={STARS} />
      {!isNight && <Sun radius={38} left="50%" bottom={68} />}
      <Hills
        palette={SKIES.card}
        ridgeHeight={46}
        groundHeight={GROUND_HEIGHT_DP}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {
    width: SIZE_DP,
    height: SIZE_DP,
    borderRadius: RADII.full,
    overflow: "hidden",
  },
  sky: { height: SIZE_DP - GROUND_HEIGHT_DP },
});
