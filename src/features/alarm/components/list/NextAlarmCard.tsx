import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { nextAlarmAtom } from "../../../../atoms/dataAtoms";
import {
  localNowMsAtom,
  uses24HourClockAtom,
  zonedTimeAtom,
} from "../../../../atoms/timeAtoms";
import {
  formatDay,
  formatRingsIn,
  formatTime,
} from "../../../../core/i18n/format";
import { toLocalMs } from "../../../../core/time/localTime";
import { Card } from "../../../../ui/Card";
import { Hills } from "../../../../ui/scenery/Hills";
import { Moon } from "../../../../ui/scenery/Moon";
import { SKIES } from "../../../../ui/scenery/palettes";
import { Sky } from "../../../../ui/scenery/Sky";
import { type Star, Stars } from "../../../../ui/scenery/Stars";
import { Sun } from "../../../../ui/scenery/Sun";
import { useIsNarrowScreen } from "../../../../ui/screenSize";
import { Text } from "../../../../ui/Text";
import { SPACING } from "../../../../ui/tokens";
import type { AlarmActions } from "../../hooks/useAlarmActions";
import { SkipButton } from "../SkipButton";

const STARS: Star[] = [
  [76, 5, 0.8],
  [88, 6, 1.4],
  [97, 30, 1],
  [95, 48, 0.8],
];

export function NextAlarmCard({
  onSetSkipped,
}: {
  onSetSkipped: AlarmActions["setSkipped"];
}): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const next = useAtomValue(nextAlarmAtom);
  const { nowMs, timeZone } = useAtomValue(zonedTimeAtom);
  const localNowMs = useAtomValue(localNowMsAtom);
  const uses24HourClock = useAtomValue(uses24HourClockAtom);

  function formatCaption(atMs: number): string {
    const localMs = toLocalMs(atMs, timeZone);
    return t("list.nextAlarm", {
      day: formatDay(localMs, localNowMs),
      time: formatTime(localMs, uses24HourClock),
    });
  }

  return (
    <Card>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Sky palette={SKIES.card} />
        <Stars stars={STARS} />
        {next ? (
          <Sun radius={26} left="82%" bottom={20} />
        ) : (
          <Moon radius={16} left="85%" bottom={42} />
        )}
        <Hills palette={SKIES.card} ridgeHeight={22} groundHeight={0} />
      </View>
      <View style={styles.content}>
        <Text size="secondary" color="onSkyVariant">
          {next ? formatCaption(next.occurrence.atMs) : t("list.allOffCaption")}
        </Text>
        <Text
          size={isNarrow ? "header" : "headline"}
          weight="medium"
          color="onSky"
        >
          {next
            ? preventBreakBeforeUnits(
                formatRingsIn(next.occurrence.atMs, nowMs),
              )
            : t("list.allOffTitle")}
        </Text>
        <View style={styles.action}>
          {next && (
            <SkipButton
              alarm={next.alarm}
              onSetSkipped={onSetSkipped}
              variant="onSky"
              size="small"
            />
          )}
        </View>
      </View>
    </Card>
  );
}

function preventBreakBeforeUnits(text: string): string {
  return text.replace(/(\d) /g, "$1\u00A0");
}

const styles = StyleSheet.create({
  content: {
    gap: 2,
    paddingHorizontal: SPACING.card,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xl + SPACING.xs,
  },
  action: { minHeight: 32, marginTop: SPACING.xs, alignItems: "flex-start" },
});
