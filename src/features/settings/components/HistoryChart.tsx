import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatWakeDuration } from "../../../core/i18n/format";
import {
  getMedianWakeDurationMs,
  getWakeDurationMs,
} from "../../../core/session/history";
import type { RingSession } from "../../../models/RingSession";
import { Text } from "../../../ui/Text";
import { RADII, SPACING } from "../../../ui/tokens";
import { useColors } from "../../../ui/useColors";

const CHART_HEIGHT_DP = 52;
const MIN_BAR_HEIGHT_DP = 10;
/** A shorter history is padded with empty slots, so that it still reads as a chart. */
const MIN_SLOT_COUNT = 10;

/** One bar a session, oldest first, beside the median. A missed session is an outlined bar. */
export function HistoryChart({
  sessions,
}: {
  sessions: RingSession[];
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const medianMs = getMedianWakeDurationMs(sessions);
  const durationsMs = sessions.map(getWakeDurationMs);
  const maxDurationMs = Math.max(
    1,
    ...durationsMs.map((durationMs) => durationMs ?? 0),
  );
  const missedCount = durationsMs.filter(
    (durationMs) => durationMs === null,
  ).length;
  const getBarHeight = (durationMs: number): number =>
    MIN_BAR_HEIGHT_DP +
    ((CHART_HEIGHT_DP - MIN_BAR_HEIGHT_DP) * durationMs) / maxDurationMs;

  return (
    <View style={styles.summary}>
      <View accessible style={styles.median}>
        <Text size="header" weight="medium">
          {medianMs === null
            ? t("history.noWalks")
            : formatWakeDuration(medianMs)}
        </Text>
        <Text size="caption" color="onSurfaceVariant">
          {t("history.typical")}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={t("history.chart", { count: sessions.length, missedCount })}
        style={styles.chart}
      >
        {durationsMs.map((durationMs, index) => (
          <View
            key={sessions[index].id}
            style={[
              styles.bar,
              durationMs === null
                ? [styles.missedBar, { borderColor: colors.error }]
                : {
                    height: getBarHeight(durationMs),
                    backgroundColor: colors.primary,
                  },
            ]}
          />
        ))}
        {Array.from(
          { length: Math.max(MIN_SLOT_COUNT - sessions.length, 0) },
          (_, index) => (
            <View
              key={index}
              style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}
            />
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.lg,
  },
  // The chart fills the width only when it wraps to its own line.
  median: { flexGrow: 1000, flexShrink: 1 },
  chart: {
    flexGrow: 1,
    flexShrink: 1,
    height: CHART_HEIGHT_DP,
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
  bar: {
    flexShrink: 1,
    width: 10,
    height: MIN_BAR_HEIGHT_DP,
    borderRadius: RADII.full,
  },
  missedBar: { height: CHART_HEIGHT_DP, borderWidth: 1.5 },
});
