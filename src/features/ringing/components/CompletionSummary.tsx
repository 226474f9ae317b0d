import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { formatWakeDuration } from "../../../core/i18n/format";
import { getWakeDurationMs } from "../../../core/session/history";
import type { RingSession } from "../../../models/RingSession";
import { useAnnouncement } from "../../../ui/accessibility";
import { Card } from "../../../ui/Card";
import { useIsShortScreen } from "../../../ui/screenSize";
import { Text } from "../../../ui/Text";
import { SPACING } from "../../../ui/tokens";

/** Keeps the three statistics on one line. */
const MAX_STATISTIC_FONT_SCALE = 1.15;

export function CompletionSummary({
  session,
}: {
  session: RingSession;
}): ReactNode {
  const { t } = useTranslation();
  const isShort = useIsShortScreen();
  useAnnouncement(t("ringing.goodMorning"));
  const statistics = [
    {
      value: session.stepsCounted,
      caption: t("common.stepUnit", { count: session.stepsCounted }),
    },
    {
      value: formatWakeDuration(getWakeDurationMs(session) ?? 0),
      caption: t("ringing.toGetUp"),
    },
    {
      value: session.snoozesUsed,
      caption: t("ringing.snoozeUnit", { count: session.snoozesUsed }),
    },
  ];
  return (
    <Animated.View entering={FadeIn} style={styles.summary}>
      <Text
        role="heading"
        size="display"
        weight="semiBold"
        color="onMorningSky"
        isCentered
        style={styles.title}
      >
        {t("ringing.goodMorning")}
      </Text>
      {session.label !== "" && (
        <Text
          size={isShort ? "body" : "header"}
          color="onMorningSky"
          isCentered
        >
          {session.label}
        </Text>
      )}
      <Card color="morningSkyHighlight" style={styles.statistics}>
        {statistics.map(({ value, caption }) => (
          <View key={caption} accessible style={styles.statistic}>
            <Text
              size={isShort ? "subtitle" : "headline"}
              maxFontSizeMultiplier={MAX_STATISTIC_FONT_SCALE}
              weight="medium"
              color="onMorningSky"
            >
              {value}
            </Text>
            <Text size="caption" color="onMorningSky">
              {caption}
            </Text>
          </View>
        ))}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  summary: { alignSelf: "stretch", gap: SPACING.xs },
  title: { letterSpacing: -1 },
  statistics: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.md,
    marginTop: SPACING.xl,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.card,
  },
  statistic: { flexGrow: 1, alignItems: "center" },
});
