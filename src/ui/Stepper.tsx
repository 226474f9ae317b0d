import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { clamp } from "react-native-reanimated";

import type { IntegerRange } from "../models/fields";
import { getAdjustableProps } from "./accessibility";
import { FieldError } from "./FieldError";
import type { IconName } from "./Icon";
import { RepeatButton } from "./RepeatButton";
import { Row } from "./Row";
import { Text } from "./Text";
import { parseDigits, TextField, UNDERLINE_WIDTH_DP } from "./TextField";
import { SPACING, TOUCH_TARGET_DP } from "./tokens";

const MAX_DIGIT_COUNT = 4;

interface StepperProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  prefix?: string;
  unit?: string;
  range: IntegerRange;
  value: number;
  error: string | undefined;
  onFocus?: () => void;
  /** Receives typed values too, which may be out of range or NaN. */
  onChange: (value: number) => void;
}

export function Stepper({
  icon,
  title,
  subtitle,
  prefix = "",
  unit,
  range,
  value,
  error,
  onFocus,
  onChange,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState("");
  const text = Object.is(parseDigits(typedText), value)
    ? typedText
    : String(value);
  const suffix = unit ? ` ${unit}` : "";

  const getAdjustedValue = (delta: number): number =>
    clamp((value || 0) + delta, range.min, range.max);
  const adjustValue = (delta: number): void =>
    onChange(getAdjustedValue(delta));
  const adjustableProps = getAdjustableProps({
    label: title,
    value: getAdjustedValue(0),
    valueText: `${prefix}${text}${suffix}`,
    range,
    onAdjust: adjustValue,
  });

  return (
    <>
      <Row
        icon={icon}
        title={title}
        subtitle={subtitle}
        textAccessibility={adjustableProps}
        canWrap
      >
        <View style={styles.controls}>
          <View style={styles.aboveInput}>
            <RepeatButton
              icon="minus"
              aria-label={t("common.decrease", { name: title })}
              disabled={value <= range.min}
              onPress={() => adjustValue(-1)}
            />
          </View>
          <View style={styles.value}>
            <Text aria-hidden size="subtitle" weight="medium">
              {prefix}
            </Text>
            <View style={styles.number}>
              {/* An invisible copy gives the input the width of its text. */}
              <Text
                aria-hidden
                size="subtitle"
                weight="medium"
                style={styles.invisible}
              >
                {text}
              </Text>
              <View style={styles.inputArea}>
                <TextField
                  aria-label={title}
                  size="subtitle"
                  weight="medium"
                  inputMode="numeric"
                  maxLength={MAX_DIGIT_COUNT}
                  selectTextOnFocus
                  isInvalid={error !== undefined}
                  value={text}
                  onFocus={onFocus}
                  onChangeText={(newText) => {
                    setTypedText(newText);
                    onChange(parseDigits(newText));
                  }}
                  style={styles.input}
                />
              </View>
            </View>
            <Text aria-hidden size="subtitle" weight="medium">
              {suffix}
            </Text>
          </View>
          <View style={styles.aboveInput}>
            <RepeatButton
              icon="plus"
              aria-label={t("common.increase", { name: title })}
              disabled={value >= range.max}
              onPress={() => adjustValue(1)}
            />
          </View>
        </View>
      </Row>
      <FieldError message={error} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: "row", alignItems: "center" },
  value: {
    minWidth: 62,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xs,
  },
  number: { zIndex: 1, minHeight: TOUCH_TARGET_DP, justifyContent: "center" },
  // The input is wider than its text, and must not take touches from the buttons.
  aboveInput: { zIndex: 2 },
  invisible: { opacity: 0 },
  inputArea: {
    position: "absolute",
    top: UNDERLINE_WIDTH_DP,
    bottom: 0,
    left: -SPACING.lg,
    right: -SPACING.lg,
  },
  input: { flex: 1, textAlign: "center" },
});
