import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Tone } from "../../../models/Tone";
import { Icon } from "../../../ui/Icon";
import { Text } from "../../../ui/Text";
import { RADII, SPACING } from "../../../ui/tokens";
import { Touchable } from "../../../ui/Touchable";
import { useColors } from "../../../ui/useColors";
import { PlaybackIndicator } from "./PlaybackIndicator";

interface ToneRowProps {
  tone: Tone;
  isSelected: boolean;
  isPlaying: boolean;
  onPress: () => void;
}

export function ToneRow({
  tone,
  isSelected,
  isPlaying,
  onPress,
}: ToneRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const name = t(`tones.${tone.id}.name`);
  const description = t(`tones.${tone.id}.description`);
  return (
    <Touchable
      role="radio"
      aria-label={name}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <View
        style={[
          styles.indicator,
          {
            backgroundColor: isPlaying ? colors.primary : colors.surfaceVariant,
          },
        ]}
      >
        {isPlaying ? <PlaybackIndicator /> : <Icon name="play" />}
      </View>
      <View style={styles.text}>
        <Text weight={isSelected ? "semiBold" : "regular"}>{name}</Text>
        <Text size="caption" color="onSurfaceVariant">
          {description}
        </Text>
      </View>
      {isSelected && <Icon name="check" color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
  },
  indicator: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.full,
  },
  text: { flex: 1 },
});
