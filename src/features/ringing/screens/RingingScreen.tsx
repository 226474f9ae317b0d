import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { ScrollView, StatusBar, StyleSheet, View } from "react-native";
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from "react-native-safe-area-context";

import { isHoldFallbackAtom } from "../../../atoms/ringing/ringingAtoms";
import {
  completedSessionAtom,
  isRingingAtom,
} from "../../../atoms/sessionAtoms";
import { screenStyles } from "../../../ui/Screen";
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

const COMPACT_HEIGHT_DP = 720;
const COMPACT_SCENE_SCALE = 0.55;
const MIN_CONTROLS_HEIGHT_DP = 56;

export function RingingScreen(): ReactNode {
  const insets = useSafeAreaInsets();
  const isCompact = useSafeAreaFrame().height < COMPACT_HEIGHT_DP;
  const isRinging = useAtomValue(isRingingAtom);
  const isHoldFallback = useAtomValue(isHoldFallbackAtom);
  const completedSession = useAtomValue(completedSessionAtom);
  const [controlsHeight, setControlsHeight] = useState(MIN_CONTROLS_HEIGHT_DP);

  // The hold button needs the height that a full-size sun would take.
  const sceneScale = isCompact || isHoldFallback ? COMPACT_SCENE_SCALE : 1;
  const bottomMargin = Math.max(insets.bottom + SPACING.xs, SPACING.lg);

  return (
    <ColorsContext value={DARK_COLORS}>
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
          style={{ marginBottom: SUN_END_TOP_DP * sceneScale + SPACING.md }}
          contentContainerStyle={[screenStyles.column, styles.content]}
        >
          <View style={styles.spacer} />
          {isRinging && (
            <>
              <RingingHeader isCompact={isCompact} />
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
          onLayout={(event) =>
            setControlsHeight(event.nativeEvent.layout.height)
          }
          style={[screenStyles.column, styles.controls]}
        >
          {isHoldFallback && (
            <HoldButton size={isCompact ? "large" : "extraLarge"} />
          )}
          {isRinging && <RingingControls />}
        </View>
      </View>
    </ColorsContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: DARK_COLORS.background },
  content: {
    flexGrow: 1,
    alignItems: "center",
    paddingHorizontal: SPACING.card,
  },
  smallSpacer: { flexGrow: 1, height: SPACING.sm },
  spacer: { flexGrow: 2, height: SPACING.sm },
  largeSpacer: { flexGrow: 6 },
  controls: {
    minHeight: MIN_CONTROLS_HEIGHT_DP,
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xxl,
  },
});
