import { useAtomValue } from "jotai";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, type ScrollView, View } from "react-native";
import { v4 as createUuid } from "uuid";

import { alarmListAtom } from "../../../atoms/dataAtoms";
import type { ScreenProps } from "../../../hooks/useAppNavigation";
import { useRuntime } from "../../../hooks/useRuntime";
import { Button } from "../../../ui/Button";
import { Dialog } from "../../../ui/Dialog";
import { Screen } from "../../../ui/Screen";
import { showToast } from "../../../ui/Toast";
import { AlarmDialog } from "../components/AlarmDialog";
import { LabelCard } from "../components/editor/LabelCard";
import { SnoozeRulesCard } from "../components/editor/SnoozeRulesCard";
import { SoundCard } from "../components/editor/SoundCard";
import { StepGoalCard } from "../components/editor/StepGoalCard";
import {
  type InvalidTimeFields,
  TimeCard,
} from "../components/editor/TimeCard";
import { SilentModeHint } from "../components/SilentModeHint";
import { SkipButton } from "../components/SkipButton";
import { useAlarmActions } from "../hooks/useAlarmActions";
import { useAlarmDraft } from "../hooks/useAlarmDraft";
import { useDiscardGuard } from "../hooks/useDiscardGuard";

export function EditorScreen({
  navigation,
  route,
}: ScreenProps<"Editor">): ReactNode {
  const { t } = useTranslation();
  const { commands } = useRuntime();
  const { actions, prompt } = useAlarmActions();
  // Fixed for the life of the screen, so that a second Save cannot create a second alarm.
  const [alarmId] = useState(() => route.params.alarmId ?? createUuid());
  const alarm = useAtomValue(alarmListAtom).find(
    ({ id }) => id === route.params.alarmId,
  );
  const { isDirty, ...form } = useAlarmDraft(alarm, route.params.toneId);
  const { draft, errors } = form;
  const { isConfirming, keepEditing, closeEditor } = useDiscardGuard(isDirty);
  const [invalidTimeFields, setInvalidTimeFields] = useState<InvalidTimeFields>(
    { hour: false, minute: false },
  );
  const [isSaving, setIsSaving] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const cardOffsetsRef = useRef({ time: 0, label: 0, stepGoal: 0, snooze: 0 });

  /** Scrolls to the first card with an error, if there is one. */
  function validateDraft(): boolean {
    const invalidCard =
      ((invalidTimeFields.hour || invalidTimeFields.minute) && "time") ||
      (errors.label && "label") ||
      (errors.stepGoal && "stepGoal") ||
      ((errors.maxSnoozes || errors.snoozeMinutes) && "snooze");
    if (invalidCard) {
      scrollRef.current?.scrollTo({ y: cardOffsetsRef.current[invalidCard] });
      showToast("alert-circle-outline", t("editor.invalid"));
    }
    return !invalidCard;
  }

  async function saveDraft(): Promise<void> {
    Keyboard.dismiss();
    if (!validateDraft()) {
      return;
    }
    setIsSaving(true);
    if (await actions.saveAlarm(alarmId, draft)) {
      closeEditor();
    } else {
      setIsSaving(false);
    }
  }

  return (
    <Screen
      title={t(route.params.alarmId ? "editor.editTitle" : "editor.newTitle")}
      onBack={navigation.goBack}
      scrollRef={scrollRef}
      footer={
        <Button
          label={t("editor.save")}
          size="large"
          disabled={isSaving}
          onPress={saveDraft}
        />
      }
    >
      <TimeCard
        {...form}
        alarm={alarm}
        invalidFields={invalidTimeFields}
        onInvalidFieldsChange={setInvalidTimeFields}
      />
      <View
        onLayout={(event) =>
          (cardOffsetsRef.current.label = event.nativeEvent.layout.y)
        }
      >
        <LabelCard {...form} />
      </View>
      <View
        onLayout={(event) =>
          (cardOffsetsRef.current.stepGoal = event.nativeEvent.layout.y)
        }
      >
        <StepGoalCard {...form} />
      </View>
      <View
        onLayout={(event) =>
          (cardOffsetsRef.current.snooze = event.nativeEvent.layout.y)
        }
      >
        <SnoozeRulesCard {...form} />
      </View>
      <SoundCard
        {...form}
        onPickTone={() =>
          navigation.navigate("TonePicker", {
            toneId: draft.toneId,
            editorKey: route.key,
          })
        }
      />
      <SilentModeHint />
      <Button
        label={t("editor.try")}
        icon="play-outline"
        variant="tonal"
        size="large"
        onPress={() => validateDraft() && commands.startTestRing(draft)}
      />
      {alarm && (
        <>
          <SkipButton
            alarm={alarm}
            onSetSkipped={actions.setSkipped}
            variant="text"
          />
          <Button
            label={t("editor.delete")}
            icon="trash-can-outline"
            variant="dangerText"
            onPress={() => actions.requestDelete(alarm)}
          />
        </>
      )}
      {prompt && (
        <AlarmDialog
          prompt={prompt}
          actions={actions}
          onDeleted={closeEditor}
        />
      )}
      {isConfirming && (
        <Dialog
          icon="pencil-off-outline"
          title={t("dialogs.discardTitle")}
          body={t("dialogs.discardBody")}
          cancelLabel={t("dialogs.keepEditing")}
          confirmLabel={t("dialogs.discard")}
          isDestructive
          onCancel={keepEditing}
          onConfirm={closeEditor}
        />
      )}
    </Screen>
  );
}
