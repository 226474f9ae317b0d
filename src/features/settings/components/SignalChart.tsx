import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  type SharedValue,
  useAnimatedProps,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { getStepThresholdG } from "../../../core/motion/thresholds";
import { useColors } from "../../../ui/useColors";
import { getTraceY, TRACE_HEIGHT_DP, type TracePaths } from "../signalTrace";

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface SignalChartProps {
  paths: SharedValue<TracePaths>;
  width: number;
  stepSensitivity: number;
}

export function SignalChart({
  paths,
  width,
  stepSensitivity,
}: SignalChartProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  // The leading move keeps a path without points valid.
  const signalProps = useAnimatedProps(() => ({
    d: `M0 0${paths.get().signal}`,
  }));
  const stepProps = useAnimatedProps(() => ({ d: `M0 0${paths.get().steps}` }));
  return (
    <View accessible role="img" aria-label={t("settings.signal")}>
      <Svg width={width} height={TRACE_HEIGHT_DP} fill="none">
        <Path
          d={`M0 ${getTraceY(getStepThresholdG(stepSensitivity))}H${width}`}
          stroke={colors.outline}
          strokeDasharray="3 4"
        />
        <AnimatedPath
          animatedProps={signalProps}
          stroke={colors.onSurfaceVariant}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <AnimatedPath
          animatedProps={stepProps}
          stroke={colors.primary}
          strokeWidth={9}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
