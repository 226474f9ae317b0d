import { CommonActions } from "@react-navigation/native";
import { Fragment, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ScreenProps } from "../../../hooks/useAppNavigation";
import { getTone, type Tone, TONE_GROUPS, TONES } from "../../../models/Tone";
import { Card, CardDivider } from "../../../ui/Card";
import { Screen } from "../../../ui/Screen";
import { Section } from "../../../ui/Section";
import { ToneRow } from "../components/ToneRow";
import { useTonePreview } from "../hooks/useTonePreview";

export function TonePickerScreen({
  navigation,
  route,
}: ScreenProps<"TonePicker">): ReactNode {
  const { t } = useTranslation();
  const selectedTone = getTone(route.params.toneId);
  const [isPlaying, setIsPlaying] = useTonePreview(selectedTone.id);

  function selectTone(tone: Tone): void {
    setIsPlaying(tone !== selectedTone || !isPlaying);
    navigation.setParams({ toneId: tone.id });
    // The Editor gets the choice at once, so that every way of going back keeps it.
    navigation.dispatch({
      ...CommonActions.setParams({ toneId: tone.id }),
      source: route.params.editorKey,
    });
  }

  return (
    <Screen title={t("editor.tone")} onBack={navigation.goBack}>
      {TONE_GROUPS.map((group) => (
        <Section key={group} title={t(`toneGroups.${group}`)}>
          <Card role="radiogroup" aria-label={t(`toneGroups.${group}`)}>
            {TONES.filter((tone) => tone.group === group).map((tone, index) => (
              <Fragment key={tone.id}>
                {index > 0 && <CardDivider />}
                <ToneRow
                  tone={tone}
                  isSelected={tone === selectedTone}
                  isPlaying={isPlaying && tone === selectedTone}
                  onPress={() => selectTone(tone)}
                />
              </Fragment>
            ))}
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
