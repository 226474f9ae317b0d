import { type ReactNode, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, type TextInput, View } from "react-native";

import { getLabelLength, MAX_LABEL_LENGTH } from "../../../../models/Alarm";
import { Card } from "../../../../ui/Card";
import { FieldError } from "../../../../ui/FieldError";
import { Icon } from "../../../../ui/Icon";
import { useIsNarrowScreen } from "../../../../ui/screenSize";
import { Text } from "../../../../ui/Text";
import { TextField } from "../../../../ui/TextField";
import { SPACING } from "../../../../ui/tokens";
import type { DraftFormProps } from "../../hooks/useAlarmDraft";

/** Leaves most of the line to the caption. */
const MAX_COUNTER_FONT_SCALE = 1.4;

export function LabelCard({
  draft,
  errors,
  onChange,
}: DraftFormProps): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const inputRef = useRef<TextInput>(null);
  const isInvalid = errors.label !== undefined;
  return (
    <Card>
      {/* Extends the input's touch target to the whole card. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        style={styles.row}
      >
        {!isNarrow && <Icon name="label-outline" />}
        <View style={styles.field}>
          <View style={styles.captions}>
            <Text
              aria-hidden
              size="caption"
              color="onSurfaceVariant"
              style={styles.field}
            >
              {t("editor.label")}
            </Text>
            <Text
              size="caption"
              maxFontSizeMultiplier={MAX_COUNTER_FONT_SCALE}
              color={isInvalid ? "error" : "onSurfaceVariant"}
            >{`${getLabelLength(draft.label)}/${MAX_LABEL_LENGTH}`}</Text>
          </View>
          {/* No maxLength: it counts UTF-16 units and would cut an emoji or pasted text. */}
          <TextField
            ref={inputRef}
            aria-label={t("editor.label")}
            placeholder={t("editor.labelPlaceholder")}
            isInvalid={isInvalid}
            value={draft.label}
            multiline
            scrollEnabled={false}
            submitBehavior="blurAndSubmit"
            onChangeText={(text) =>
              onChange({ label: text.replace(/[\r\n]+/g, " ") })
            }
          />
        </View>
      </Pressable>
      <FieldError message={errors.label} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.md,
  },
  field: { flex: 1 },
  captions: { flexDirection: "row", gap: SPACING.sm },
});
