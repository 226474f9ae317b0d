import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "./accessibility";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { SPACING } from "./tokens";

interface FieldErrorProps {
  message: string | undefined;
  isCentered?: boolean;
}

export function FieldError({
  message,
  isCentered,
}: FieldErrorProps): ReactNode {
  useAnnouncement(message);
  return (
    message !== undefined && (
      <View style={[styles.row, isCentered && styles.centered]}>
        <Icon name="alert-circle" size={16} color="error" />
        <Text
          role="alert"
          size="secondary"
          weight="medium"
          color="error"
          style={styles.message}
        >
          {message}
        </Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.card,
    paddingBottom: SPACING.md,
  },
  centered: { justifyContent: "center", paddingHorizontal: 0 },
  message: { flexShrink: 1 },
});
