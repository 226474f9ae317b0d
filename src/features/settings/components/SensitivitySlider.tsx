import Slider from "@react-native-community/slider";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { clamp } from "react-native-reanimated";

import { SENSITIVITY_RANGE } from "../../../models/Settings";
import { getAdjustableProps } from "../../../ui/accessibility";
import { Text } from "../../../ui/Text";
import { SPACING, TOUCH_TARGET_DP } from "../../../ui/tokens";
import { useColors } from "../../../ui/useColors";
import type { SettingField } from "../hooks/useSettingField";

interface SensitivitySliderProps {
  title: string;
  lowLabel: string;
  highLabel: string;
  field: SettingField;
}

export function SensitivitySlider({
  title,
  lowLabel,
  highLabel,
  field,
}: SensitivitySliderProps): ReactNode {
  const colors = useColors();
  const { min, max } = SENSITIVITY_RANGE;
  // The native slider reports no onSlidingComplete for a screen reader, so the group is the control.
  const adjustableProps = getAdjustableProps({
    label: title,
    value: field.value,
    valueText: String(field.value),
    range: SENSITIVITY_RANGE,
    onAdjust: (delta) => field.saveValue(clamp(field.value + delta, min, max)),
  });
  return (
    <View {...adjustableProps}>
      <View style={styles.labels}>
        <Text style={styles.startLabel}>{title}</Text>
        <Text weight="semiBold">{field.value}</Text>
      </View>
      <View aria-hidden style={styles.track}>
        <Slider
          minimumValue={min}
          maximumValue={max}
          step={1}
          tapToSeek
          value={field.value}
          onValueChange={field.previewValue}
          onSlidingComplete={field.saveValue}
          thumbSize={22}
          thumbTintColor={colors.primary}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.inactiveTrack}
          style={styles.slider}
        />
      </View>
      <View style={styles.labels}>
        <Text size="caption" color="onSurfaceVariant" style={styles.startLabel}>
          {lowLabel}
        </Text>
        <Text size="caption" color="onSurfaceVariant" style={styles.endLabel}>
          {highLabel}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: "row", gap: SPACING.md },
  startLabel: { flex: 1 },
  endLabel: { flex: 1, textAlign: "right" },
  track: { zIndex: 1, marginVertical: -SPACING.sm },
  slider: { height: TOUCH_TARGET_DP },
});
