import { millisecondsInDay } from "date-fns/constants";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import {
  coverageEndMsAtom,
  hasRecoveryNoticeAtom,
  nextAlarmAtom,
  notificationStatusAtom,
  permissionsAtom,
} from "../../../../atoms/dataAtoms";
import { missedNoticeSessionsAtom } from "../../../../atoms/sessionAtoms";
import { zonedTimeAtom } from "../../../../atoms/timeAtoms";
import { joinDetails } from "../../../../core/i18n/format";
import { useInstantFormatter } from "../../../../hooks/useInstantFormatter";
import { useRuntime } from "../../../../hooks/useRuntime";
import { PERMISSION_KINDS } from "../../../../models/Permission";
import { showSaveFailedToast } from "../../../../ui/Toast";
import { Banner } from "./Banner";

const MAX_LISTED_MISS_COUNT = 3;

/** Names the most important missing permission. An undetermined one matters only once an alarm is on. */
export function PermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const { commands } = useRuntime();
  const permissions = useAtomValue(permissionsAtom);
  const canRing = useAtomValue(notificationStatusAtom) === "granted";
  const needsPrompt =
    useAtomValue(nextAlarmAtom) !== null &&
    permissions.notifications === "undetermined";
  const kind = needsPrompt
    ? "notifications"
    : PERMISSION_KINDS.find((candidate) => permissions[candidate] === "denied");
  return (
    kind && (
      <Banner
        isError={!canRing}
        icon={canRing ? "alert-outline" : "bell-off-outline"}
        title={t(`permissions.${kind}.problem`)}
        action={{
          label: t(
            needsPrompt ? "permissions.allow" : "permissions.openSettings",
          ),
          onPress: () => commands.changePermission(kind),
        }}
      />
    )
  );
}

export function MissedNotice(): ReactNode {
  const { t } = useTranslation();
  const { commands } = useRuntime();
  const formatInstant = useInstantFormatter();
  const sessions = useAtomValue(missedNoticeSessionsAtom);

  const lines = sessions
    .slice(-MAX_LISTED_MISS_COUNT)
    .reverse()
    .map(({ firedAt, label }) =>
      joinDetails(formatInstant(Date.parse(firedAt)), label),
    );
  if (sessions.length > MAX_LISTED_MISS_COUNT) {
    lines.push(
      t("list.moreAlarms", { count: sessions.length - MAX_LISTED_MISS_COUNT }),
    );
  }

  async function dismissNotice(): Promise<void> {
    if (!(await commands.dismissMissedNotice())) {
      showSaveFailedToast();
    }
  }

  return (
    sessions.length > 0 && (
      <Banner
        icon="alarm-off"
        title={t("list.missedTitle", { count: sessions.length })}
        body={lines.join("\n")}
        action={{ label: t("common.gotIt"), onPress: dismissNotice }}
      />
    )
  );
}

export function RecoveryNotice(): ReactNode {
  const { t } = useTranslation();
  const { commands } = useRuntime();
  return (
    useAtomValue(hasRecoveryNoticeAtom) && (
      <Banner
        icon="database-alert-outline"
        title={t("list.recoveredTitle")}
        body={t("list.recoveredBody")}
        action={{
          label: t("common.gotIt"),
          onPress: commands.dismissRecoveryNotice,
        }}
      />
    )
  );
}

/** Warns when system limits leave an occurrence of the next 24 hours unscheduled. */
export function CoverageNotice(): ReactNode {
  const { t } = useTranslation();
  const formatInstant = useInstantFormatter();
  const endMs = useAtomValue(coverageEndMsAtom);
  const { nowMs } = useAtomValue(zonedTimeAtom);
  return (
    endMs !== null &&
    endMs - nowMs < millisecondsInDay && (
      <Banner
        icon="clock-alert-outline"
        title={t("list.coverageTitle")}
        body={t("list.coverageBody", { time: formatInstant(endMs) })}
      />
    )
  );
}
