import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { endedSessionsAtom } from "../../../atoms/sessionAtoms";
import { formatWakeDuration, joinDetails } from "../../../core/i18n/format";
import { getWakeDurationMs } from "../../../core/session/history";
import { useInstantFormatter } from "../../../hooks/useInstantFormatter";
import type { RingSession } from "../../../models/RingSession";
import { Card, CardDivider } from "../../../ui/Card";
import { Row } from "../../../ui/Row";
import { Section } from "../../../ui/Section";
import { Text } from "../../../ui/Text";
import { HistoryChart } from "./HistoryChart";

export function HistorySection(): ReactNode {
  const { t } = useTranslation();
  const sessions = [...useAtomValue(endedSessionsAtom)].sort(
    (a, b) => Date.parse(a.firedAt) - Date.parse(b.firedAt),
  );
  return (
    <Section title={t("history.title")}>
      <Card>
        {sessions.length === 0 ? (
          <Row
            icon="weather-night"
            iconColor="primary"
            title={t("history.emptyTitle")}
            subtitle={t("history.emptyBody")}
          />
        ) : (
          <HistoryChart sessions={sessions} />
        )}
        {[...sessions].reverse().map((session) => (
          <HistoryRow key={session.id} session={session} />
        ))}
      </Card>
    </Section>
  );
}

function HistoryRow({ session }: { session: RingSession }): ReactNode {
  const { t } = useTranslation();
  const formatInstant = useInstantFormatter();
  const durationMs = getWakeDurationMs(session);
  const isMissed = durationMs === null;
  return (
    <>
      <CardDivider />
      <Row
        icon={isMissed ? "alarm-off" : "weather-sunset-up"}
        iconColor={isMissed ? "error" : "primary"}
        title={formatInstant(Date.parse(session.firedAt))}
        subtitle={joinDetails(
          t("common.steps", { count: session.stepsCounted }),
          t("history.penalties", { count: session.penaltiesApplied }),
          t("history.snoozes", { count: session.snoozesUsed }),
        )}
        textAccessibility={{ accessible: true }}
        titleAccessory={
          <Text
            size="secondary"
            color={isMissed ? "error" : "onSurfaceVariant"}
          >
            {isMissed ? t("history.missed") : formatWakeDuration(durationMs)}
          </Text>
        }
      />
    </>
  );
}
