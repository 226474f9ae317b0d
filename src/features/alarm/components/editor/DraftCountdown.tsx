import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { zonedTimeAtom } from "../../../../atoms/timeAtoms";
import { formatRingsIn } from "../../../../core/i18n/format";
import { applyDraft } from "../../../../core/scheduling/alarmChanges";
import { getNextOccurrence } from "../../../../core/time/occurrence";
import {
  type Alarm,
  type AlarmDraft,
  DEFAULT_DRAFT,
} from "../../../../models/Alarm";
import { Text } from "../../../../ui/Text";
import { SPACING } from "../../../../ui/tokens";

interface DraftCountdownProps {
  alarm: Alarm | undefined;
  draft: AlarmDraft;
}

/** Shows when the alarm would ring if it were saved now. */
export function DraftCountdown({
  alarm,
  draft: { hour, minute, repeatDays },
}: DraftCountdownProps): ReactNode {
  const time = useAtomValue(zonedTimeAtom);
  // Only the schedule comes from the draft, because its other fields may be invalid.
  const savedAlarm = applyDraft(
    "draft",
    alarm,
    { ...DEFAULT_DRAFT, hour, minute, repeatDays },
    time,
  );
  const occurrence = getNextOccurrence(savedAlarm, time);
  return (
    <Text
      size="secondary"
      weight="medium"
      color="primary"
      isCentered
      style={styles.countdown}
    >
      {occurrence && formatRingsIn(occurrence.atMs, time.nowMs)}
    </Text>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingBottom: SPACING.md },
});
