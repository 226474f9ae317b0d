import type { ReactNode } from "react";
import { AccessibilityInfo, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from "react-native-toast-message";

import { i18n } from "../core/i18n/i18n";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { MAX_CONTENT_WIDTH_DP, RADII, SHADOW, SPACING } from "./tokens";
import { useColors } from "./useColors";

/** Keeps the toast above the add, Save and Snooze buttons. */
const BOTTOM_OFFSET_DP = 100;

export function showToast(icon: IconName, message: string): void {
  // The library avoids the keyboard only on iOS.
  Keyboard.dismiss();
  Toast.show({ type: "message", text1: message, props: { icon } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSaveFailedToast(): void {
  showToast("alert-circle-outline", i18n.t("common.saveFailed"));
}

export function hideToast(): void {
  Toast.hide();
}

function ToastMessage({
  text1,
  props,
  isVisible,
}: ToastConfigParams<{ icon: IconName }>): ReactNode {
  const colors = useColors();
  return (
    <View role="alert" aria-hidden={!isVisible} style={styles.container}>
      <View style={[styles.toast, { backgroundColor: colors.inverseSurface }]}>
        <Icon name={props.icon} color="onInverseSurface" />
        <Text weight="medium" color="onInverseSurface" style={styles.message}>
          {text1}
        </Text>
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  message: (params) => <ToastMessage {...params} />,
  // The library renders this type until the first toast is shown.
  success: () => null,
};

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET_DP}
      swipeable={false}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH_DP,
    paddingHorizontal: SPACING.lg,
    pointerEvents: "none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADII.toast,
    boxShadow: SHADOW,
  },
  message: { flex: 1 },
});
