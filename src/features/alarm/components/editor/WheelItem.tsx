import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";

import { Text } from "../../../../ui/Text";

export const WHEEL_ITEM_HEIGHT_DP = 57;

const NEIGHBOR_OPACITY = 0.62;
const NEIGHBOR_SCALES = { wheel: 0.54, header: 0.9 };

export function wrapIndex(index: number, itemCount: number): number {
  "worklet";
  return ((index % itemCount) + itemCount) % itemCount;
}

/** Returns the signed distance in items from `position` to `index`, the shorter way round on a loop. */
export function getItemOffset(
  index: number,
  position: number,
  loopLength: number | null,
): number {
  "worklet";
  const offset = index - position;
  return loopLength === null
    ? offset
    : wrapIndex(offset + loopLength / 2, loopLength) - loopLength / 2;
}

interface WheelItemProps {
  text: string;
  index: number;
  position: SharedValue<number>;
  loopLength: number | null;
  size: keyof typeof NEIGHBOR_SCALES;
}

export const WheelItem = memo(function WheelItem({
  text,
  index,
  position,
  loopLength,
  size,
}: WheelItemProps): ReactNode {
  const neighborScale = NEIGHBOR_SCALES[size];
  const animatedStyle = useAnimatedStyle(() => {
    const offset = getItemOffset(index, position.get(), loopLength);
    const distance = Math.min(Math.abs(offset), 2);
    return {
      opacity: interpolate(
        distance,
        [0, 1, 1.6, 2],
        [1, NEIGHBOR_OPACITY, 0, 0],
      ),
      transform: [
        { translateY: Math.sign(offset) * distance * WHEEL_ITEM_HEIGHT_DP },
        {
          scale: interpolate(
            distance,
            [0, 1, 2],
            [1, neighborScale, neighborScale],
          ),
        },
      ],
    };
  });
  return (
    <Animated.View style={[styles.item, animatedStyle]}>
      <Text
        size={size}
        weight={size === "wheel" ? "regular" : "medium"}
        maxFontSizeMultiplier={1}
      >
        {text}
      </Text>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  item: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
  },
});
