import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { joinDetails } from "../../../../core/i18n/format";
import { getTone } from "../../../../models/Tone";
import { Card, CardDivider } from "../../../../ui/Card";
import { Icon } from "../../../../ui/Icon";
import { Row } from "../../../../ui/Row";
import { Switch } from "../../../../ui/Switch";
import { Text } from "../../../../ui/Text";
import { SPACING } from "../../../../ui/tokens";
import { Touchable } from "../../../../ui/Touchable";
import type { DraftFormProps } from "../../hooks/useAlarmDraft";

interface SoundCardProps extends DraftFormProps {
  onPickTone: () => void;
}

export function SoundCard({
  draft,
  onChange,
  onPickTone,
}: SoundCardProps): ReactNode {
  const { t } = useTranslation();
  const toneName = t(`tones.${getTone(draft.toneId).id}.name`);
  return (
    <Card>
      <Touchable
        aria-label={joinDetails(t("editor.tone"), toneName)}
        onPress={onPickTone}
      >
        <Row icon="music-note" title={t("editor.tone")} canWrap>
          <View style={styles.tone}>
            <Text color="onSurfaceVariant" style={styles.toneName}>
              {toneName}
            </Text>
            <Icon name="chevron-right" />
          </View>
        </Row>
      </Touchable>
      <CardDivider />
      <Row icon="vibrate" title={t("editor.vibrate")}>
        <Switch
          aria-label={t("editor.vibrate")}
          isOn={draft.vibrate}
          onChange={(vibrate) => onChange({ vibrate })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  tone: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    marginLeft: SPACING.lg,
  },
  toneName: { flexShrink: 1, textAlign: "right" },
});
