import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { type AccessibilityProps, StyleSheet, View } from "react-native";
import { AnimatedCircularProgress } from "react-native-circular-progress";
import { useReducedMotion } from "react-native-reanimated";

import { Icon, type IconName } from "../../../ui/Icon";
import { Text } from "../../../ui/Text";
import { useColors } from "../../../ui/useColors";
import { isPenaltyAtom, progressAtom } from "../progressAtoms";
import { StepPulse } from "./StepPulse";

const SIZE_DP = 272;
const MIN_SIZE_DP = 152;
const THICKNESS_DP = 16;
const FILL_EASING_MS = 300;
/** The ring has a fixed size, which limits how far its text can grow. */
const MAX_CAPTION_FONT_SCALE = 1.3;

interface ProgressRingProps extends AccessibilityProps {
  icon: IconName;
  value: number;
  suffix: string;
  caption: string;
}

/** Scales down to the height that the other content leaves. */
export function ProgressRing({
  icon,
  value,
  suffix,
  caption,
  ...accessibilityProps
}: ProgressRingProps): ReactNode {
  const colors = useColors();
  const progress = useAtomValue(progressAtom);
  const accentColor = useAtomValue(isPenaltyAtom) ? "error" : "primary";
  const isMotionReduced = useReducedMotion();
  const [availableHeight, setAvailableHeight] = useState(SIZE_DP);

  return (
    <View
      accessible
      role="progressbar"
      aria-valuemin={0}
      aria-valuenow={value}
      aria-valuetext={`${value} ${suffix}`}
      {...accessibilityProps}
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
      style={styles.area}
    >
      <View
        style={[
          styles.ring,
          { transform: [{ scale: availableHeight / SIZE_DP }] },
        ]}
      >
        <AnimatedCircularProgress
          size={SIZE_DP}
          width={THICKNESS_DP}
          fill={progress * 100}
          rotation={0}
          lineCap="round"
          duration={isMotionReduced ? 0 : FILL_EASING_MS}
          tintColor={colors[accentColor]}
          backgroundColor={colors.skyHighlight}
        />
        <View style={styles.content}>
          <StepPulse>
            <Icon name={icon} size={28} color={accentColor} />
          </StepPulse>
          <Text
            size={value < 100 ? "stepCount" : "clock"}
            weight="semiBold"
            color="onSky"
          >
            {value}
            <Text
              isNested
              size="title"
              color="onSkyVariant"
              maxFontSizeMultiplier={1}
            >{` ${suffix}`}</Text>
          </Text>
          <Text
            size="subtitle"
            color="onSkyVariant"
            maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
          >
            {caption}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 100,
    width: SIZE_DP,
    height: MIN_SIZE_DP,
    maxHeight: SIZE_DP,
  },
  ring: { position: "absolute", top: "50%", marginTop: -SIZE_DP / 2 },
  content: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    paddingBottom: THICKNESS_DP / 2,
  },
});
