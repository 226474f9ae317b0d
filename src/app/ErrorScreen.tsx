import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HOLD_DURATION_SEC } from "../atoms/ringing/hold";
import {
  holdSecondsAtom,
  isHoldFallbackAtom,
} from "../atoms/ringing/ringingAtoms";
import { primarySessionAtom } from "../atoms/sessionAtoms";
import { HoldButton } from "../features/ringing/components/HoldButton";
import type { RingSession } from "../models/RingSession";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { MessageView } from "../ui/MessageView";
import { screenStyles } from "../ui/Screen";

const ICON_SIZE_DP = 72;

/** Replaces the screens after a render error. It uses no SVG, animation or time zone, any of which may be the cause. */
export function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const session = useAtomValue(primarySessionAtom);
  return (
    <ScrollView
      contentContainerStyle={[
        screenStyles.column,
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      {session ? (
        <RingingFallback session={session} />
      ) : (
        <MessageView
          illustration={
            <Icon
              name="weather-cloudy-alert"
              size={ICON_SIZE_DP}
              color="primary"
            />
          }
          title={t("crash.title")}
          body={t("crash.body")}
        >
          <Button
            label={t("crash.retry")}
            icon="refresh"
            size="large"
            onPress={onRetry}
          />
        </MessageView>
      )}
    </ScrollView>
  );
}

function RingingFallback({ session }: { session: RingSession }): ReactNode {
  const { t } = useTranslation();
  const isHoldFallback = useAtomValue(isHoldFallbackAtom);
  const remainingSec = HOLD_DURATION_SEC - useAtomValue(holdSecondsAtom);
  return (
    <MessageView
      illustration={
        <Icon
          name={isHoldFallback ? "gesture-tap-hold" : "shoe-print"}
          size={ICON_SIZE_DP}
          color="primary"
        />
      }
      title={
        isHoldFallback
          ? t("time.seconds", { count: remainingSec })
          : `${session.stepsCounted} / ${session.targetSteps}`
      }
      body={t(isHoldFallback ? "ringing.sensorBody" : "ringing.hint")}
    >
      {isHoldFallback && <HoldButton size="extraLarge" />}
    </MessageView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
