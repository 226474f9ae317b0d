import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { primarySessionAtom } from "../atoms/sessionAtoms";
import { Button } from "../ui/Button";
import { IconEmblem } from "../ui/IconEmblem";
import { MessageView } from "../ui/MessageView";
import { screenStyles } from "../ui/Screen";
import { RingingFallback } from "./RingingFallback";

/** Replaces the screens after a render error. It uses no SVG, animation or time zone, any of which may be the cause. */
export function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const session = useAtomValue(primarySessionAtom);
  return (
    <ScrollView
      contentContainerStyle={[
        screenStyles.column,
        styles.content,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      {session ? (
        <RingingFallback session={session} />
      ) : (
        <MessageView
          illustration={<IconEmblem name="weather-cloudy-alert" />}
          title={t("crash.title")}
          body={t("crash.body")}
        >
          <Button
            label={t("crash.retry")}
            icon="refresh"
            size="large"
            onPress={onRetry}
          />
        </MessageView>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
