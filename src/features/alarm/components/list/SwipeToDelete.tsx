import { type PropsWithChildren, type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import Animated, {
  FadeIn,
  FadeOut,
  type SharedValue,
  useAnimatedStyle,
} from "react-native-reanimated";

import { Icon } from "../../../../ui/Icon";
import { Text } from "../../../../ui/Text";
import { RADII, SPACING, TRANSITION_MS } from "../../../../ui/tokens";
import { useColors } from "../../../../ui/useColors";

const ENTERING = FadeIn.duration(TRANSITION_MS);
const EXITING = FadeOut.duration(TRANSITION_MS);

export function SwipeToDelete({
  onSwipe,
  children,
}: PropsWithChildren<{ onSwipe: () => void }>): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <Animated.View entering={ENTERING} exiting={EXITING} style={styles.row}>
      <Swipeable
        ref={swipeableRef}
        overshootRight={false}
        containerStyle={styles.swipeable}
        renderRightActions={(progress) => <DeleteAction progress={progress} />}
        onSwipeableWillOpen={() => {
          swipeableRef.current?.close();
          onSwipe();
        }}
      >
        {children}
      </Swipeable>
    </Animated.View>
  );
}

function DeleteAction({
  progress,
}: {
  progress: SharedValue<number>;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  // Hidden at rest, or its colour would show around the card's antialiased corners.
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: progress.get() > 0.01 ? 1 : 0,
  }));
  return (
    <Animated.View aria-hidden style={[styles.action, visibilityStyle]}>
      <View
        style={[styles.actionBackground, { backgroundColor: colors.error }]}
      />
      <Icon name="trash-can-outline" color="onError" />
      <Text size="secondary" weight="medium" color="onError">
        {t("common.delete")}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.md },
  swipeable: { overflow: "visible" },
  action: {
    minWidth: 96,
    paddingHorizontal: SPACING.lg,
    alignItems: "center",
    justifyContent: "center",
  },
  actionBackground: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: -2 * RADII.card,
    borderRadius: RADII.card,
  },
});
