import { type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { RADII } from "../../../ui/tokens";
import { useColors } from "../../../ui/useColors";

const MIN_BAR_SCALE = 0.4;
const BARS = [
  { height: 12, durationMs: 380 },
  { height: 22, durationMs: 520 },
  { height: 16, durationMs: 300 },
  { height: 24, durationMs: 440 },
];

export function PlaybackIndicator(): ReactNode {
  return (
    <View style={styles.bars}>
      {BARS.map((bar) => (
        <Bar key={bar.durationMs} {...bar} />
      ))}
    </View>
  );
}

function Bar({ height, durationMs }: (typeof BARS)[number]): ReactNode {
  const colors = useColors();
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(
      withRepeat(withTiming(MIN_BAR_SCALE, { duration: durationMs }), -1, true),
    );
  }, [durationMs, scale]);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: scale.get() }],
  }));
  return (
    <Animated.View
      style={[
        styles.bar,
        { height, backgroundColor: colors.onPrimary },
        animatedStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: "row", alignItems: "center", gap: 3 },
  bar: { width: 3, borderRadius: RADII.full },
});
