import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "./Text";
import { SPACING } from "./tokens";

export function Section({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.section}>
      <Text
        role="heading"
        size="secondary"
        weight="semiBold"
        color="onSurfaceVariant"
        style={styles.title}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, paddingTop: SPACING.xs },
  title: { paddingHorizontal: SPACING.sm },
});
