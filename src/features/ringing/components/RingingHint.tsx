import { atom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  isHoldFallbackAtom,
  walkStatusAtom,
} from "../../../atoms/ringing/ringingAtoms";
import { primarySessionAtom } from "../../../atoms/sessionAtoms";
import { useAnnouncement } from "../../../ui/accessibility";
import { Badge } from "../../../ui/Badge";
import { Card } from "../../../ui/Card";
import { Icon } from "../../../ui/Icon";
import { Text } from "../../../ui/Text";
import { RADII, SPACING } from "../../../ui/tokens";

const shakePenaltyAtom = atom(
  (get) => get(primarySessionAtom)?.shakePenalty ?? 0,
);

export function RingingHint(): ReactNode {
  const { t } = useTranslation();
  const isHoldFallback = useAtomValue(isHoldFallbackAtom);
  const status = useAtomValue(walkStatusAtom);

  function renderContent(): ReactNode {
    if (isHoldFallback) {
      return (
        <Instruction
          title={t("ringing.sensorTitle")}
          body={t("ringing.sensorBody")}
        />
      );
    }
    if (status === "penalty") {
      return <PenaltyWarning />;
    }
    if (status === "unsteady") {
      return (
        <Instruction
          title={t("ringing.unsteadyTitle")}
          body={t("ringing.unsteadyBody")}
        />
      );
    }
    return (
      <>
        <Instruction title={t("ringing.hint")} />
        {status === "walking" && (
          <Badge
            icon="volume-medium"
            text={t("ringing.quieter")}
            variant="onSky"
          />
        )}
      </>
    );
  }

  return <View style={styles.hint}>{renderContent()}</View>;
}

function Instruction({
  title,
  body,
}: {
  title: string;
  body?: string;
}): ReactNode {
  useAnnouncement(title);
  const titleText = (
    <Text size="subtitle" weight="semiBold" color="onSky" isCentered>
      {title}
    </Text>
  );
  // A second line reaches the bright horizon, where white text needs a darker background.
  return body === undefined ? (
    titleText
  ) : (
    <Card color="skyShade" style={styles.instruction}>
      {titleText}
      <Text size="secondary" color="onSky" isCentered>
        {body}
      </Text>
    </Card>
  );
}

function PenaltyWarning(): ReactNode {
  const { t } = useTranslation();
  const message = t("ringing.penalty", {
    count: useAtomValue(shakePenaltyAtom),
  });
  useAnnouncement(message);
  return (
    <Card role="alert" color="onErrorContainer" style={styles.warning}>
      <Icon name="vibrate" color="onError" />
      <Text weight="semiBold" color="onError" style={styles.warningText}>
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: {
    alignSelf: "stretch",
    minHeight: 58,
    alignItems: "center",
    gap: SPACING.sm,
  },
  instruction: {
    maxWidth: "100%",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  warning: {
    maxWidth: "100%",
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.dialog,
  },
  warningText: { flexShrink: 1 },
});
