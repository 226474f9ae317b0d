import { useAtomValue } from "jotai";
import { type ReactNode, useCallback } from "react";
import { useTranslation } from "react-i18next";
import { type ListRenderItemInfo, StyleSheet, View } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { loadStatusAtom, sortedAlarmsAtom } from "../../../atoms/dataAtoms";
import type { ScreenProps } from "../../../hooks/useAppNavigation";
import type { Alarm } from "../../../models/Alarm";
import { IconButton } from "../../../ui/IconButton";
import { screenStyles } from "../../../ui/Screen";
import { Text } from "../../../ui/Text";
import { SPACING, TRANSITION_MS } from "../../../ui/tokens";
import { AlarmDialog } from "../components/AlarmDialog";
import {
  ADD_BUTTON_CLEARANCE_DP,
  AddButton,
} from "../components/list/AddButton";
import { AlarmRow } from "../components/list/AlarmRow";
import { EmptyList } from "../components/list/EmptyList";
import { ListSummary } from "../components/list/ListSummary";
import { useAlarmActions } from "../hooks/useAlarmActions";

const ROW_TRANSITION = LinearTransition.duration(TRANSITION_MS);

export function ListScreen({ navigation }: ScreenProps<"List">): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const alarms = useAtomValue(sortedAlarmsAtom);
  const isLoaded = useAtomValue(loadStatusAtom) === "ready";
  const { actions, prompt } = useAlarmActions();
  const hasAlarms = alarms.length > 0;

  const renderRow = useCallback(
    ({ item }: ListRenderItemInfo<Alarm>) => (
      <AlarmRow alarm={item} actions={actions} />
    ),
    [actions],
  );
  const addAlarm = (): void => actions.openEditor();

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[screenStyles.column, styles.header]}>
        <Text
          role="heading"
          size="title"
          weight="semiBold"
          style={styles.title}
        >
          {t("list.title")}
        </Text>
        <IconButton
          icon="cog-outline"
          aria-label={t("settings.title")}
          disabled={!isLoaded}
          onPress={() => navigation.navigate("Settings")}
        />
      </View>
      <Animated.FlatList
        data={alarms}
        renderItem={renderRow}
        itemLayoutAnimation={ROW_TRANSITION}
        skipEnteringExitingAnimations
        windowSize={7}
        ListHeaderComponent={
          <ListSummary hasAlarms={hasAlarms} actions={actions} />
        }
        ListEmptyComponent={<EmptyList isLoaded={isLoaded} onAdd={addAlarm} />}
        contentContainerStyle={[
          screenStyles.column,
          styles.content,
          { paddingBottom: insets.bottom + ADD_BUTTON_CLEARANCE_DP },
        ]}
      />
      {hasAlarms && <AddButton onPress={addAlarm} />}
      {prompt && <AlarmDialog prompt={prompt} actions={actions} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: 62,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
  },
  title: { flex: 1 },
  content: { flexGrow: 1 },
});
