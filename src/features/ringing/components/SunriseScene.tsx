import { useAtomValue } from "jotai";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { Hills } from "../../../ui/scenery/Hills";
import { SKIES } from "../../../ui/scenery/palettes";
import { Sky } from "../../../ui/scenery/Sky";
import { type Star, Stars } from "../../../ui/scenery/Stars";
import { Sun } from "../../../ui/scenery/Sun";
import { isPenaltyAtom, progressAtom } from "../progressAtoms";

// Sizes at scale 1, and heights above the ground.
const RIDGE_HEIGHT_DP = 52;
const SUN_RADIUS_DP = 64;
const SUN_START_TOP_DP = 42;
export const SUN_END_TOP_DP = 120;
const SUN_MORNING_TOP_DP = 250;

/** The progress at which the dawn sky is fully shown. */
const DAWN_PROGRESS = 0.7;

const STEP_EASING_MS = 600;
const PENALTY_FLASH_MS = 120;
const SUNRISE_MS = 1_200;
const EASING = Easing.out(Easing.cubic);

// Along the side edges, where no text reaches.
const STARS: Star[] = [
  [3, 11, 1.2],
  [5, 24, 0.8],
  [2, 35, 1.5],
  [9, 39, 0.8],
  [5, 49, 1.1],
  [8, 59, 0.8],
  [3, 66, 1],
  [96, 9, 0.8],
  [95, 19, 1.5],
  [98, 30, 0.9],
  [91, 37, 1.1],
  [96, 48, 0.8],
  [93, 58, 1.4],
  [98, 67, 0.8],
];

interface SunriseSceneProps {
  groundHeight: number;
  /** Applies to the sun and the hills. */
  scale: number;
  isComplete: boolean;
}

/** The background of the Ringing screen: each step lifts the sun and brightens the sky. */
export function SunriseScene({
  groundHeight,
  scale,
  isComplete,
}: SunriseSceneProps): ReactNode {
  const progress = useAtomValue(progressAtom);
  const isPenalty = useAtomValue(isPenaltyAtom);

  const layers = [
    { palette: SKIES.night, opacity: 1, durationMs: 0 },
    {
      palette: SKIES.dawn,
      opacity: Math.min(progress / DAWN_PROGRESS, 1),
      durationMs: STEP_EASING_MS,
    },
    {
      palette: SKIES.penalty,
      opacity: Number(isPenalty),
      durationMs: isPenalty ? PENALTY_FLASH_MS : STEP_EASING_MS,
    },
    {
      palette: SKIES.morning,
      opacity: Number(isComplete),
      durationMs: STEP_EASING_MS,
    },
  ];

  const riseDp = isComplete
    ? SUN_MORNING_TOP_DP - SUN_START_TOP_DP
    : progress * (SUN_END_TOP_DP - SUN_START_TOP_DP);
  const sunStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: withTiming(-riseDp * scale, {
          duration: isComplete ? SUNRISE_MS : STEP_EASING_MS,
          easing: EASING,
        }),
      },
    ],
  }));

  return (
    <View aria-hidden style={styles.scene}>
      <View style={[StyleSheet.absoluteFill, { bottom: groundHeight }]}>
        {layers.map(({ palette, ...fade }) => (
          <FadeLayer key={palette.top} {...fade}>
            <Sky palette={palette} />
          </FadeLayer>
        ))}
        <FadeLayer opacity={1 - progress} durationMs={STEP_EASING_MS}>
          <Stars stars={STARS} />
        </FadeLayer>
        <Animated.View style={[StyleSheet.absoluteFill, sunStyle]}>
          <Sun
            radius={SUN_RADIUS_DP * scale}
            left="50%"
            bottom={(SUN_START_TOP_DP - SUN_RADIUS_DP) * scale}
          />
        </Animated.View>
      </View>
      {/* Each layer is slightly higher, to cover the antialiased edge of the one below. */}
      {layers.map(({ palette, ...fade }, index) => (
        <FadeLayer key={palette.top} {...fade}>
          <Hills
            palette={palette}
            ridgeHeight={RIDGE_HEIGHT_DP * scale}
            groundHeight={groundHeight + index / 2}
          />
        </FadeLayer>
      ))}
    </View>
  );
}

function FadeLayer({
  opacity,
  durationMs,
  children,
}: PropsWithChildren<{ opacity: number; durationMs: number }>): ReactNode {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(opacity, { duration: durationMs, easing: EASING }),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scene: {
    position: "absolute",
    inset: 0,
    overflow: "hidden",
    pointerEvents: "none",
  },
});
