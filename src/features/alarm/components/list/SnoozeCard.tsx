import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  uses24HourClockAtom,
  zonedTimeAtom,
} from "../../../../atoms/timeAtoms";
import { formatTime, joinDetails } from "../../../../core/i18n/format";
import {
  getRemainingSnoozeCount,
  getSnoozeEndMs,
} from "../../../../core/session/snooze";
import { toLocalMs } from "../../../../core/time/localTime";
import { useRuntime } from "../../../../hooks/useRuntime";
import type { RingSession } from "../../../../models/RingSession";
import { Button } from "../../../../ui/Button";
import { Card } from "../../../../ui/Card";
import { Icon } from "../../../../ui/Icon";
import { Text } from "../../../../ui/Text";
import { SPACING } from "../../../../ui/tokens";

/** Shows the snooze that ends first. `sessions` is not empty. */
export function SnoozeCard({
  sessions,
}: {
  sessions: RingSession[];
}): ReactNode {
  const { t } = useTranslation();
  const { commands } = useRuntime();
  const { timeZone } = useAtomValue(zonedTimeAtom);
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const [session, ...otherSessions] = [...sessions].sort(
    (a, b) => getSnoozeEndMs(a) - getSnoozeEndMs(b),
  );
  const time = formatTime(
    toLocalMs(getSnoozeEndMs(session), timeZone),
    uses24HourClock,
  );

  return (
    <Card color="tertiaryContainer" style={styles.card}>
      <View style={styles.header}>
        <Icon name="alarm-snooze" color="onTertiaryContainer" />
        <View style={styles.text}>
          <Text size="subtitle" weight="medium" color="onTertiaryContainer">
            {t("list.snoozedUntil", { time })}
          </Text>
          <Text size="secondary" color="onTertiaryContainer">
            {joinDetails(
              session.label,
              t("list.snoozesLeft", {
                count: getRemainingSnoozeCount([session]),
              }),
              otherSessions.length > 0 &&
                t("list.moreAlarms", { count: otherSessions.length }),
            )}
          </Text>
        </View>
      </View>
      <Button
        label={t("alarm.walkNow")}
        icon="walk"
        onPress={commands.resumeSnoozedSessions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.lg,
  },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
});
