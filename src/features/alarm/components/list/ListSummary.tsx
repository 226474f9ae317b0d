import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { notificationStatusAtom } from "../../../../atoms/dataAtoms";
import { snoozedSessionsAtom } from "../../../../atoms/sessionAtoms";
import { SPACING } from "../../../../ui/tokens";
import type { AlarmActions } from "../../hooks/useAlarmActions";
import { SilentModeHint } from "../SilentModeHint";
import { NextAlarmCard } from "./NextAlarmCard";
import {
  CoverageNotice,
  MissedNotice,
  PermissionNotice,
  RecoveryNotice,
} from "./Notices";
import { SnoozeCard } from "./SnoozeCard";

interface ListSummaryProps {
  hasAlarms: boolean;
  actions: AlarmActions;
}

/** Everything above the first row: notices, then what rings next. */
export function ListSummary({
  hasAlarms,
  actions,
}: ListSummaryProps): ReactNode {
  const snoozedSessions = useAtomValue(snoozedSessionsAtom);
  const canRing = useAtomValue(notificationStatusAtom) === "granted";
  return (
    <View style={styles.summary}>
      <PermissionNotice />
      <RecoveryNotice />
      <CoverageNotice />
      <MissedNotice />
      {snoozedSessions.length > 0 ? (
        <SnoozeCard sessions={snoozedSessions} />
      ) : (
        hasAlarms &&
        canRing && <NextAlarmCard onSetSkipped={actions.setSkipped} />
      )}
      <SilentModeHint />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md, paddingBottom: SPACING.md },
});
