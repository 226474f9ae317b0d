import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { ScrollView, StatusBar, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { isHoldFallbackAtom } from "../../../atoms/ringing/ringingAtoms";
import {
  completedSessionAtom,
  isRingingAtom,
} from "../../../atoms/sessionAtoms";
import { screenStyles } from "../../../ui/Screen";
import { useIsShortScreen } from "../../../ui/screenSize";
import { MaxFontScaleContext } from "../../../ui/Text";
import { DARK_COLORS, SPACING } from "../../../ui/tokens";
import { ColorsContext } from "../../../ui/useColors";
import { CompletionSummary } from "../components/CompletionSummary";
import { HoldButton } from "../components/HoldButton";
import { HoldProgress } from "../components/HoldProgress";
import { RingingControls } from "../components/RingingControls";
import { RingingHeader } from "../components/RingingHeader";
import { RingingHint } from "../components/RingingHint";
import { StepProgress } from "../components/StepProgress";
import { SUN_END_TOP_DP, SunriseScene } from "../components/SunriseScene";
import { useSceneScale } from "../hooks/useSceneScale";

const MIN_CONTROLS_HEIGHT_DP = 56;

// The count and the hint must be visible together, because a walking user does not scroll.
const MAX_FONT_SCALE = 1.35;
const SHORT_SCREEN_MAX_FONT_SCALE = 1.25;

export function RingingScreen(): ReactNode {
  const isShort = useIsShortScreen();
  return (
    <ColorsContext value={DARK_COLORS}>
      <MaxFontScaleContext
        value={isShort ? SHORT_SCREEN_MAX_FONT_SCALE : MAX_FONT_SCALE}
      >
        <RingingLayout />
      </MaxFontScaleContext>
    </ColorsContext>
  );
}

function RingingLayout(): ReactNode {
  const insets = useSafeAreaInsets();
  const isShort = useIsShortScreen();
  const isRinging = useAtomValue(isRingingAtom);
  const isHoldFallback = useAtomValue(isHoldFallbackAtom);
  const completedSession = useAtomValue(completedSessionAtom);
  const [controlsHeight, setControlsHeight] = useState(MIN_CONTROLS_HEIGHT_DP);

  const sceneScale = useSceneScale();
  const bottomMargin = Math.max(insets.bottom + SPACING.md, SPACING.lg);

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: bottomMargin },
      ]}
    >
      <StatusBar
        barStyle={completedSession ? "dark-content" : "light-content"}
      />
      <SunriseScene
        groundHeight={SPACING.md + controlsHeight + bottomMargin}
        scale={sceneScale}
        isComplete={completedSession !== null}
      />
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        style={{ marginBottom: SUN_END_TOP_DP * sceneScale + SPACING.sm }}
        contentContainerStyle={[screenStyles.column, styles.content]}
      >
        <View style={styles.spacer} />
        {isRinging && (
          <>
            <RingingHeader />
            <View style={styles.spacer} />
            {isHoldFallback ? <HoldProgress /> : <StepProgress />}
            <View style={styles.smallSpacer} />
            <RingingHint />
          </>
        )}
        {completedSession && <CompletionSummary session={completedSession} />}
        <View
          style={completedSession ? styles.largeSpacer : styles.smallSpacer}
        />
      </ScrollView>
      <View
        onLayout={(event) => setControlsHeight(event.nativeEvent.layout.height)}
        style={[screenStyles.column, styles.controls]}
      >
        {isHoldFallback && (
          <HoldButton size={isShort ? "large" : "extraLarge"} />
        )}
        {isRinging && <RingingControls />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
  content: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: SPACING.card,
  },
  smallSpacer: { flexGrow: 1, height: SPACING.md },
  spacer: { flexGrow: 2, height: SPACING.md },
  largeSpacer: { flexGrow: 6 },
  controls: {
    minHeight: MIN_CONTROLS_HEIGHT_DP,
    justifyContent: "center",
    gap: SPACING.sm,
    maxWidth: 360,
  },
});
