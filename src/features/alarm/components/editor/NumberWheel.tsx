import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { parseDigits, TextField } from "../../../../ui/TextField";
import { TEXT_SIZES } from "../../../../ui/tokens";
import { useColors } from "../../../../ui/useColors";
import { Wheel } from "./Wheel";
import { WHEEL_ITEM_HEIGHT_DP } from "./WheelItem";

/** The frame of the selected item inside a wheel. */
export const SELECTION_FRAME = {
  position: "absolute",
  top: (3 * WHEEL_ITEM_HEIGHT_DP - TEXT_SIZES.wheel.lineHeight) / 2,
  height: TEXT_SIZES.wheel.lineHeight,
  width: "100%",
} as const;

interface NumberWheelProps {
  label: string;
  items: string[];
  selectedIndex: number;
  isInvalid: boolean;
  onSelect: (index: number) => void;
  onInvalidChange: (isInvalid: boolean) => void;
}

/** A looping wheel whose selected number can be typed. Invalid text stays until it is corrected or cleared. */
export function NumberWheel({
  isInvalid,
  onSelect,
  onInvalidChange,
  ...props
}: NumberWheelProps): ReactNode {
  const colors = useColors();
  const [typedText, setTypedText] = useState<string | null>(null);

  function handleText(text: string): void {
    const index = props.items.findIndex(
      (item) => Number(item) === parseDigits(text),
    );
    setTypedText(text);
    onInvalidChange(text !== "" && index === -1);
    if (index !== -1) {
      onSelect(index);
    }
  }

  function handleSelect(index: number): void {
    setTypedText(null);
    onInvalidChange(false);
    onSelect(index);
  }

  return (
    <View style={styles.column}>
      <Wheel
        {...props}
        isLooping
        onSelect={handleSelect}
        onPressSelected={() => handleText("")}
      />
      {typedText !== null && (
        <TextField
          aria-label={props.label}
          size="wheel"
          inputMode="numeric"
          maxLength={2}
          autoFocus
          isInvalid={isInvalid}
          placeholder={props.items[props.selectedIndex]}
          value={typedText}
          onChangeText={handleText}
          onBlur={() => setTypedText(isInvalid ? typedText : null)}
          style={[styles.input, { backgroundColor: colors.surfaceVariant }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexShrink: 1, width: 96 },
  input: { ...SELECTION_FRAME, textAlign: "center", includeFontPadding: false },
});
