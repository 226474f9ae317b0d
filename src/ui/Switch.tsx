import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

import { RADII, TOUCH_TARGET_DP, TRANSITION_MS } from "./tokens";
import { Touchable, type TouchableProps } from "./Touchable";
import { useColors } from "./useColors";

export const SWITCH_WIDTH_DP = 52;
const HEIGHT_DP = 32;
const OFF_THUMB_SCALE = 2 / 3;

interface SwitchProps extends TouchableProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDanger?: boolean;
}

export function Switch({
  isOn,
  onChange,
  isDanger,
  ...props
}: SwitchProps): ReactNode {
  const colors = useColors();
  const onTrackColor = isDanger ? colors.error : colors.primary;
  const onThumbColor = isDanger ? colors.onError : colors.onPrimary;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? SWITCH_WIDTH_DP - HEIGHT_DP : 0, {
          duration: TRANSITION_MS,
        }),
      },
      {
        scale: withTiming(isOn ? 1 : OFF_THUMB_SCALE, {
          duration: TRANSITION_MS,
        }),
      },
    ],
  }));
  return (
    <Touchable
      {...props}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      hitSlop={(TOUCH_TARGET_DP - HEIGHT_DP) / 2}
      style={[
        styles.track,
        {
          backgroundColor: isOn ? onTrackColor : colors.surfaceVariant,
          borderColor: isOn ? onTrackColor : colors.outline,
        },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? onThumbColor : colors.outline },
          thumbStyle,
        ]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: SWITCH_WIDTH_DP,
    height: HEIGHT_DP,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADII.full,
  },
  thumb: { width: 24, height: 24, borderRadius: RADII.full },
});
