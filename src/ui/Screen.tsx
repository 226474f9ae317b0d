import { type ReactNode, type RefObject, useRef } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { MAX_CONTENT_WIDTH_DP, SPACING } from "./tokens";
import { useColors } from "./useColors";
import { useScrollToFocusedInput } from "./useScrollToFocusedInput";

const SCROLL_EVENT_INTERVAL_MS = 16;

interface ScreenProps {
  title: string;
  onBack: () => void;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

/** A scrolling screen with a back button. */
export function Screen({
  title,
  onBack,
  footer,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const defaultScrollRef = useRef<ScrollView>(null);
  const scrollViewRef = scrollRef ?? defaultScrollRef;
  const handleScroll = useScrollToFocusedInput(scrollViewRef);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      <View style={[screenStyles.column, styles.header]}>
        <IconButton
          icon="arrow-left"
          aria-label={t("common.back")}
          onPress={onBack}
        />
        <Text role="heading" size="header" weight="medium" style={styles.title}>
          {title}
        </Text>
      </View>
      <ScrollView
        ref={scrollViewRef}
        onScroll={handleScroll}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          screenStyles.column,
          styles.content,
          { paddingBottom: SPACING.lg + (footer ? 0 : insets.bottom) },
        ]}
      >
        {children}
      </ScrollView>
      {footer && (
        <View
          style={[
            styles.footer,
            {
              borderTopColor: colors.outlineVariant,
              paddingBottom: insets.bottom + SPACING.md,
            },
          ]}
        >
          <View style={screenStyles.column}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

export const screenStyles = StyleSheet.create({
  column: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH_DP,
    alignSelf: "center",
    paddingHorizontal: SPACING.lg,
  },
});

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md },
  footer: { borderTopWidth: 1, paddingTop: SPACING.md },
});
