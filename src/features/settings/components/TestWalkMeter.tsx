import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { HOLD_DURATION_SEC } from "../../../atoms/ringing/hold";
import type { Sensitivity } from "../../../core/motion/types";
import { useAnnouncement } from "../../../ui/accessibility";
import { Button } from "../../../ui/Button";
import { Card } from "../../../ui/Card";
import { Icon } from "../../../ui/Icon";
import { Text } from "../../../ui/Text";
import { RADII, SPACING } from "../../../ui/tokens";
import { useTestWalk } from "../hooks/useTestWalk";
import { TRACE_HEIGHT_DP } from "../signalTrace";
import { SignalChart } from "./SignalChart";

export function TestWalkMeter(sensitivity: Sensitivity): ReactNode {
  const { t } = useTranslation();
  const [chartWidth, setChartWidth] = useState(0);
  const {
    isRunning,
    isSensorUnavailable,
    stepCount,
    shakeCount,
    paths,
    startTest,
    stopTest,
  } = useTestWalk(sensitivity, chartWidth);
  const error = isSensorUnavailable
    ? t("settings.testNoSensor", { count: HOLD_DURATION_SEC })
    : null;
  useAnnouncement(error);

  return (
    <View style={styles.meter}>
      <View style={styles.counts}>
        <Count
          value={stepCount}
          unit={t("common.stepUnit", { count: stepCount })}
        />
        <Count
          value={shakeCount}
          unit={t("settings.shakeUnit", { count: shakeCount })}
        />
      </View>
      <View
        onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}
        style={styles.chart}
      >
        {isRunning ? (
          <SignalChart
            paths={paths}
            width={chartWidth}
            stepSensitivity={sensitivity.stepSensitivity}
          />
        ) : (
          <Card
            color={error ? "errorContainer" : "surfaceVariant"}
            style={styles.note}
          >
            <Icon
              name={error ? "alert-circle-outline" : "sine-wave"}
              color={error ? "onErrorContainer" : "primary"}
            />
            <Text
              size="secondary"
              color={error ? "onErrorContainer" : "onSurfaceVariant"}
              style={styles.noteText}
            >
              {error ?? t("settings.testIdle")}
            </Text>
          </Card>
        )}
      </View>
      <Button
        label={t(isRunning ? "settings.stopTest" : "settings.startTest")}
        icon={isRunning ? "stop" : "walk"}
        variant={isRunning ? "tonal" : "primary"}
        onPress={isRunning ? stopTest : startTest}
      />
    </View>
  );
}

function Count({ value, unit }: { value: number; unit: string }): ReactNode {
  return (
    <Text size="display">
      {value}
      <Text isNested color="onSurfaceVariant">{` ${unit}`}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  meter: { gap: SPACING.xs },
  counts: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.xxl },
  chart: {
    minHeight: TRACE_HEIGHT_DP,
    marginBottom: SPACING.sm,
  },
  note: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.toast,
  },
  noteText: { flex: 1 },
});
