import { atom, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  primarySessionAtom,
  ringSourceAtom,
} from "../../../atoms/sessionAtoms";
import { localNowMsAtom } from "../../../atoms/timeAtoms";
import { Badge } from "../../../ui/Badge";
import { ClockText } from "../../../ui/ClockText";
import { useIsShortScreen } from "../../../ui/screenSize";
import { Text } from "../../../ui/Text";

const labelAtom = atom((get) => get(primarySessionAtom)?.label ?? "");

export function RingingHeader(): ReactNode {
  const isShort = useIsShortScreen();
  const { t } = useTranslation();
  const localNowMs = useAtomValue(localNowMsAtom);
  const label = useAtomValue(labelAtom);
  const isTest = useAtomValue(ringSourceAtom) === "test";
  return (
    <View style={styles.header}>
      {isTest && (
        <Badge icon="flask-outline" text={t("ringing.test")} variant="accent" />
      )}
      <ClockText
        role="heading"
        localMs={localNowMs}
        size={isShort ? "display" : "clock"}
        weight="light"
        color="onSky"
      />
      {label !== "" && (
        <Text
          size={isShort ? "body" : "header"}
          weight="medium"
          color="onSky"
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignSelf: "stretch", alignItems: "center" },
  label: { alignSelf: "stretch" },
});
