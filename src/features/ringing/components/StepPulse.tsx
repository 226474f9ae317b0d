import { useStore } from "jotai";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";

import { stepCandidateCountAtom } from "../../../atoms/ringing/ringingAtoms";

const PULSE_SCALE = 1.45;
const GROW_MS = 80;
const SHRINK_MS = 220;

/** Pulses on each step candidate, so that the first steps get feedback before they are counted. */
export function StepPulse({ children }: PropsWithChildren): ReactNode {
  const state = useStore();
  const scale = useSharedValue(1);

  useEffect(
    () =>
      state.sub(stepCandidateCountAtom, () =>
        scale.set(
          withSequence(
            withTiming(PULSE_SCALE, { duration: GROW_MS }),
            withTiming(1, { duration: SHRINK_MS }),
          ),
        ),
      ),
    [scale, state],
  );

  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  return <Animated.View style={pulseStyle}>{children}</Animated.View>;
}
