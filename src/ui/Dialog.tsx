import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native";

import { ringSourceAtom } from "../atoms/sessionAtoms";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { RADII, SPACING } from "./tokens";
import { useColors } from "./useColors";

/** Leaves space for the body on a small screen. */
const MAX_TITLE_FONT_SCALE = 1.5;

interface DialogProps {
  icon: IconName;
  title: string;
  body: string;
  cancelLabel: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onCancel: () => void;
  onConfirm: () => void;
}

export function Dialog({
  icon,
  title,
  body,
  cancelLabel,
  confirmLabel,
  isDestructive,
  onCancel,
  onConfirm,
}: DialogProps): ReactNode {
  const colors = useColors();
  // A native modal would cover the Ringing screen.
  const isVisible = useAtomValue(ringSourceAtom) === null;
  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}
    >
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onCancel}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onCancel}
          style={[styles.dialog, { backgroundColor: colors.surface }]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <Icon name={icon} color={isDestructive ? "error" : "primary"} />
            <Text
              role="heading"
              size="header"
              weight="semiBold"
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            >
              {title}
            </Text>
            <Text color="onSurfaceVariant">{body}</Text>
          </ScrollView>
          <View style={styles.actions}>
            <Button label={cancelLabel} variant="text" onPress={onCancel} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? "danger" : "primary"}
              onPress={onConfirm}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
  },
  dialog: {
    width: "90%",
    maxWidth: 400,
    maxHeight: "90%",
    gap: SPACING.card,
    padding: SPACING.xl,
    borderRadius: RADII.dialog,
  },
  content: { gap: SPACING.md },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: SPACING.sm,
  },
});
