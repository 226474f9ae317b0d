import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useIsShortScreen } from "../screenSize";
import { RADII } from "../tokens";
import { Hills } from "./Hills";
import { Moon } from "./Moon";
import { SKIES } from "./palettes";
import { Sky } from "./Sky";
import { type Star, Stars } from "./Stars";
import { Sun } from "./Sun";

const SIZE_DP = 200;
const GROUND_HEIGHT_DP = 32;
const SHORT_SCREEN_SCALE = 0.75;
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
  const scale = useIsShortScreen() ? SHORT_SCREEN_SCALE : 1;
  const size = SIZE_DP * scale;
  const groundHeight = GROUND_HEIGHT_DP * scale;
  return (
    <View aria-hidden style={[styles.emblem, { width: size, height: size }]}>
      <View style={{ height: size - groundHeight }}>
        <Sky palette={palette} />
      </View>
      <Stars stars={STARS} />
      {isNight ? (
        <Moon radius={26 * scale} left="52%" bottom={114 * scale} />
      ) : (
        <Sun radius={38 * scale} left="50%" bottom={68 * scale} />
      )}
      <Hills
        palette={SKIES.card}
        ridgeHeight={46 * scale}
        groundHeight={groundHeight}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: {
    borderRadius: RADII.full,
    overflow: "hidden",
  },
});
