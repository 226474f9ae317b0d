import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { useAnnouncement } from "./accessibility";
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
      <Text
        role="alert"
        size="secondary"
        weight="medium"
        color="error"
        isCentered={isCentered}
        style={styles.message}
      >
        {message}
      </Text>
    )
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACING.card, paddingBottom: SPACING.md },
});
