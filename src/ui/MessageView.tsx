import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Text } from "./Text";
import { SPACING, type TEXT_SIZES } from "./tokens";

interface MessageViewProps {
  illustration?: ReactNode;
  title: string;
  titleSize?: keyof typeof TEXT_SIZES;
  body: string;
  /** The action that resolves the state. */
  children: ReactNode;
}

/** An empty or error state that fills the space it is given. */
export function MessageView({
  illustration,
  title,
  titleSize = "headline",
  body,
  children,
}: MessageViewProps): ReactNode {
  return (
    <View style={styles.container}>
      {illustration}
      <View style={styles.text}>
        <Text role="heading" size={titleSize} weight="semiBold" isCentered>
          {title}
        </Text>
        <Text color="onSurfaceVariant" isCentered>
          {body}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
    padding: SPACING.sm,
  },
  text: { width: "100%", maxWidth: 320, gap: SPACING.sm },
});
