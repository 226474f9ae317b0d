import { atom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  remainingSnoozeCountAtom,
  ringingSessionsAtom,
  ringSourceAtom,
} from "../../../atoms/sessionAtoms";
import { useRuntime } from "../../../hooks/useRuntime";
import { Button } from "../../../ui/Button";
import { Icon } from "../../../ui/Icon";
import { Text } from "../../../ui/Text";
import { showSaveFailedToast } from "../../../ui/Toast";
import { SPACING } from "../../../ui/tokens";

const isEvilModeAtom = atom((get) =>
  get(ringingSessionsAtom).some((session) => session.evilMode),
);

/** Snooze, End test, or the reason why there is neither. */
export function RingingControls(): ReactNode {
  const { t } = useTranslation();
  const { commands } = useRuntime();
  const isTest = useAtomValue(ringSourceAtom) === "test";
  const isEvilMode = useAtomValue(isEvilModeAtom);
  const snoozeCount = useAtomValue(remainingSnoozeCountAtom);

  async function snoozeAlarm(): Promise<void> {
    if ((await commands.snoozeSessions()) === "failed") {
      showSaveFailedToast();
    }
  }

  if (isTest) {
    return (
      <Button
        label={t("ringing.endTest")}
        icon="stop"
        variant="onSky"
        size="large"
        onPress={commands.endTestRing}
      />
    );
  }
  if (snoozeCount === 0) {
    return (
      <View style={styles.note}>
        <Icon
          name={isEvilMode ? "emoticon-devil-outline" : "sleep-off"}
          size={18}
          color="onSkyVariant"
        />
        <Text color="onSkyVariant">
          {t(isEvilMode ? "ringing.evilModeOn" : "ringing.noSnoozesLeft")}
        </Text>
      </View>
    );
  }
  return (
    <>
      <Button
        label={t("ringing.snooze", { count: snoozeCount })}
        icon="alarm-snooze"
        variant="onSky"
        size="large"
        onPress={snoozeAlarm}
      />
      {snoozeCount === 1 && (
        <Text size="caption" color="onSkyVariant" isCentered>
          {t("ringing.lastSnooze")}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
  },
});
