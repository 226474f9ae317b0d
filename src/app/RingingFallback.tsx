import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { HOLD_DURATION_SEC } from "../atoms/ringing/hold";
import {
  holdSecondsAtom,
  isHoldFallbackAtom,
} from "../atoms/ringing/ringingAtoms";
import { HoldButton } from "../features/ringing/components/HoldButton";
import { isPenaltyAtom, progressAtom } from "../features/ringing/progressAtoms";
import type { RingSession } from "../models/RingSession";
import { IconEmblem } from "../ui/IconEmblem";
import { MessageView } from "../ui/MessageView";
import { RADII } from "../ui/tokens";
import { useColors } from "../ui/useColors";

/** Keeps a ring stoppable after a render error. */
export function RingingFallback({
  session,
}: {
  session: RingSession;
}): ReactNode {
  const { t } = useTranslation();
  const isHoldFallback = useAtomValue(isHoldFallbackAtom);
  const isPenalty = useAtomValue(isPenaltyAtom);
  const remainingSec = HOLD_DURATION_SEC - useAtomValue(holdSecondsAtom);
  return isHoldFallback ? (
    <MessageView
      illustration={<IconEmblem name="gesture-tap-hold" />}
      title={t("time.seconds", { count: remainingSec })}
      titleSize="wheel"
      body={t("ringing.sensorBody")}
    >
      <ProgressBar />
      <HoldButton size="extraLarge" />
    </MessageView>
  ) : (
    <MessageView
      illustration={<IconEmblem name="shoe-print" />}
      title={`${session.stepsCounted} / ${session.targetSteps}`}
      titleSize="wheel"
      body={
        isPenalty
          ? t("ringing.penalty", { count: session.shakePenalty })
          : t("ringing.hint")
      }
    >
      <ProgressBar />
    </MessageView>
  );
}

function ProgressBar(): ReactNode {
  const colors = useColors();
  const progress = useAtomValue(progressAtom);
  return (
    <View
      style={[styles.track, { backgroundColor: colors.secondaryContainer }]}
    >
      <View
        style={[
          styles.fill,
          { width: `${progress * 100}%`, backgroundColor: colors.primary },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 240,
    height: 16,
    borderRadius: RADII.full,
    overflow: "hidden",
  },
  fill: { flex: 1, borderRadius: RADII.full },
});
