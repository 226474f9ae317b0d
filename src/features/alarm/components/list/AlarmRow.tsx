import { useAtomValue } from "jotai";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  localNowMsAtom,
  uses24HourClockAtom,
} from "../../../../atoms/timeAtoms";
import {
  formatDay,
  formatRepeatDays,
  formatTime,
  joinDetails,
} from "../../../../core/i18n/format";
import { getPendingSkipLocalMs } from "../../../../core/scheduling/alarmChanges";
import { getTimeOfDayMs } from "../../../../core/time/occurrence";
import type { Alarm } from "../../../../models/Alarm";
import { Badge } from "../../../../ui/Badge";
import { Card } from "../../../../ui/Card";
import { ClockText } from "../../../../ui/ClockText";
import { Switch, SWITCH_WIDTH_DP } from "../../../../ui/Switch";
import { Text } from "../../../../ui/Text";
import { SPACING } from "../../../../ui/tokens";
import { Touchable } from "../../../../ui/Touchable";
import type { AlarmActions } from "../../hooks/useAlarmActions";
import { SkippedFooter } from "./SkippedFooter";
import { SwipeToDelete } from "./SwipeToDelete";

interface AlarmRowProps {
  alarm: Alarm;
  actions: AlarmActions;
}

export const AlarmRow = memo(function AlarmRow({
  alarm,
  actions,
}: AlarmRowProps): ReactNode {
  const { t } = useTranslation();
  const localNowMs = useAtomValue(localNowMsAtom);
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const { id, enabled, label, evilMode, onceDate } = alarm;

  const timeOfDayMs = getTimeOfDayMs(alarm);
  const name = joinDetails(
    t("list.rowName", { time: formatTime(timeOfDayMs, uses24HourClock) }),
    label,
  );
  const days = joinDetails(
    formatRepeatDays(alarm.repeatDays),
    enabled && onceDate && formatDay(Date.parse(onceDate), localNowMs),
  );
  const steps = t("common.steps", { count: alarm.stepGoal });
  const skippedLocalMs = getPendingSkipLocalMs(alarm, localNowMs);
  const textColor = enabled ? "onSurface" : "onSurfaceVariant";

  return (
    <SwipeToDelete onSwipe={() => actions.requestDelete(alarm)}>
      <Card>
        <Touchable
          aria-label={joinDetails(
            name,
            days,
            steps,
            evilMode && t("alarm.evilMode"),
          )}
          accessibilityHint={t("list.editHint")}
          accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
          onAccessibilityAction={() => actions.requestDelete(alarm)}
          onPress={() => actions.openEditor(id)}
          style={styles.content}
        >
          <ClockText
            localMs={timeOfDayMs}
            size="display"
            weight={enabled ? "regular" : "light"}
            color={textColor}
            style={styles.time}
          />
          {label !== "" && (
            <Text weight="medium" color={textColor}>
              {label}
            </Text>
          )}
          <View style={styles.details}>
            <Text size="secondary" color="onSurfaceVariant" style={styles.days}>
              {days}
            </Text>
            <View style={styles.badges}>
              {evilMode && (
                <Badge
                  icon="emoticon-devil-outline"
                  text={t("alarm.evilMode")}
                  variant={enabled ? "danger" : "muted"}
                />
              )}
              <Badge
                icon="shoe-print"
                text={steps}
                variant={enabled ? "accent" : "muted"}
              />
            </View>
          </View>
        </Touchable>
        <View style={styles.toggle}>
          <Switch
            aria-label={name}
            isOn={enabled}
            onChange={(isOn) => actions.toggleAlarm(id, isOn)}
          />
        </View>
        {skippedLocalMs !== null && (
          <SkippedFooter
            skippedLocalMs={skippedLocalMs}
            onUndo={() => actions.setSkipped(id, false)}
          />
        )}
      </Card>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.card,
    paddingTop: 10,
    paddingBottom: SPACING.lg,
  },
  time: { marginRight: SWITCH_WIDTH_DP },
  details: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
  days: { flexGrow: 1, flexShrink: 1 },
  badges: { flexShrink: 1, flexDirection: "row", flexWrap: "wrap", gap: 6 },
  toggle: {
    position: "absolute",
    top: SPACING.md,
    right: SPACING.md,
    padding: SPACING.sm,
  },
});
