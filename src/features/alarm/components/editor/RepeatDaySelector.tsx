import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatWeekday } from "../../../../core/i18n/format";
import { WEEKDAYS } from "../../../../models/Alarm";
import { Chip } from "../../../../ui/Chip";
import { RADII, SPACING } from "../../../../ui/tokens";

interface RepeatDaySelectorProps {
  repeatDays: number[];
  onChange: (repeatDays: number[]) => void;
}

export function RepeatDaySelector({
  repeatDays,
  onChange,
}: RepeatDaySelectorProps): ReactNode {
  const { t } = useTranslation();
  const toggleDay = (weekday: number): void =>
    onChange(
      repeatDays.includes(weekday)
        ? repeatDays.filter((day) => day !== weekday)
        : [...repeatDays, weekday].sort(),
    );

  return (
    <View role="group" aria-label={t("editor.repeat")} style={styles.days}>
      {WEEKDAYS.map((weekday) => (
        <Chip
          key={weekday}
          role="checkbox"
          aria-label={formatWeekday(weekday, "wide")}
          text={formatWeekday(weekday, "short")}
          isSelected={repeatDays.includes(weekday)}
          onPress={() => toggleDay(weekday)}
          style={styles.day}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: "row", gap: SPACING.xs },
  day: { height: 44, borderRadius: RADII.full },
});
