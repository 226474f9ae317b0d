import { atom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import {
  notificationStatusAtom,
  permissionsAtom,
} from "../../../atoms/dataAtoms";
import { Icon } from "../../../ui/Icon";
import { Text } from "../../../ui/Text";
import { SPACING } from "../../../ui/tokens";

const silentModeAtom = atom((get) => {
  if (get(notificationStatusAtom) === "denied") {
    return "mayBeMuted";
  }
  if (Platform.OS === "android") {
    return "alarmChannel";
  }
  return get(permissionsAtom).systemAlarms === "granted"
    ? "systemAlarms"
    : "mayBeMuted";
});

export function SilentModeHint(): ReactNode {
  const { t } = useTranslation();
  const silentMode = useAtomValue(silentModeAtom);
  return (
    <View style={styles.hint}>
      <Icon
        name={silentMode === "mayBeMuted" ? "volume-off" : "volume-high"}
        size={16}
      />
      <Text size="caption" color="onSurfaceVariant" style={styles.text}>
        {t(`silentMode.${silentMode}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  text: { flex: 1 },
});
