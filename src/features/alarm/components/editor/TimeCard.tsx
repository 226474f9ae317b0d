import { minutesInHour } from "date-fns/constants";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { uses24HourClockAtom } from "../../../../atoms/timeAtoms";
import {
  formatHour,
  formatTwoDigits,
  HOURS_PER_PERIOD,
} from "../../../../core/i18n/format";
import { type Alarm, ALARM_RANGES } from "../../../../models/Alarm";
import { Card } from "../../../../ui/Card";
import { FieldError } from "../../../../ui/FieldError";
import { Text } from "../../../../ui/Text";
import { RADII, SPACING } from "../../../../ui/tokens";
import { useColors } from "../../../../ui/useColors";
import type { DraftFormProps } from "../../hooks/useAlarmDraft";
import { DraftCountdown } from "./DraftCountdown";
import { NumberWheel, SELECTION_FRAME } from "./NumberWheel";
import { RepeatDaySelector } from "./RepeatDaySelector";
import { Wheel } from "./Wheel";

const MINUTE_ITEMS = Array.from({ length: minutesInHour }, (_, minute) =>
  formatTwoDigits(minute),
);
const TWELVE_HOUR_RANGE = { min: 1, max: HOURS_PER_PERIOD };

/** Whether each wheel holds typed text that is not one of its numbers. */
export type InvalidTimeFields = Record<"hour" | "minute", boolean>;

interface TimeCardProps extends DraftFormProps {
  alarm: Alarm | undefined;
  invalidFields: InvalidTimeFields;
  onInvalidFieldsChange: (fields: InvalidTimeFields) => void;
}

export function TimeCard({
  alarm,
  draft,
  onChange,
  invalidFields,
  onInvalidFieldsChange,
}: TimeCardProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const uses24HourClock = useAtomValue(uses24HourClockAtom);
  const hourCount = uses24HourClock ? 2 * HOURS_PER_PERIOD : HOURS_PER_PERIOD;
  const hourIndex = draft.hour % hourCount;
  const periodIndex = Math.floor(draft.hour / hourCount);

  const error =
    (invalidFields.hour &&
      t(
        "editor.hourError",
        uses24HourClock ? ALARM_RANGES.hour : TWELVE_HOUR_RANGE,
      )) ||
    (invalidFields.minute && t("editor.minuteError", ALARM_RANGES.minute));

  return (
    <Card style={styles.card}>
      <View style={styles.wheels}>
        <View
          style={[styles.selection, { backgroundColor: colors.surfaceVariant }]}
        />
        <NumberWheel
          label={t("editor.hour")}
          items={Array.from({ length: hourCount }, (_, hour) =>
            formatHour(hour, uses24HourClock),
          )}
          selectedIndex={hourIndex}
          isInvalid={invalidFields.hour}
          onSelect={(index) =>
            onChange({ hour: periodIndex * hourCount + index })
          }
          onInvalidChange={(hour) =>
            onInvalidFieldsChange({ ...invalidFields, hour })
          }
        />
        <Text aria-hidden size="wheel" style={styles.separator}>
          :
        </Text>
        <NumberWheel
          label={t("editor.minute")}
          items={MINUTE_ITEMS}
          selectedIndex={draft.minute}
          isInvalid={invalidFields.minute}
          onSelect={(minute) => onChange({ minute })}
          onInvalidChange={(minute) =>
            onInvalidFieldsChange({ ...invalidFields, minute })
          }
        />
        {!uses24HourClock && (
          <View style={styles.period}>
            <Wheel
              label={t("editor.period")}
              items={[t("time.am"), t("time.pm")]}
              selectedIndex={periodIndex}
              isLooping={false}
              onSelect={(index) =>
                onChange({ hour: index * hourCount + hourIndex })
              }
            />
          </View>
        )}
      </View>
      {error ? (
        <FieldError message={error} isCentered />
      ) : (
        <DraftCountdown alarm={alarm} draft={draft} />
      )}
      <RepeatDaySelector
        repeatDays={draft.repeatDays}
        onChange={(repeatDays) => onChange({ repeatDays })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.lg },
  wheels: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
  },
  selection: { ...SELECTION_FRAME, borderRadius: RADII.toast },
  separator: { paddingBottom: SPACING.sm },
  period: { width: 68 },
});
