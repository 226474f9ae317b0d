import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon } from "../../../../ui/Icon";
import { RADII, SHADOW, SPACING } from "../../../../ui/tokens";
import { Touchable } from "../../../../ui/Touchable";
import { useColors } from "../../../../ui/useColors";

const SIZE_DP = 68;

/** The space below the last row that lets it scroll clear of the button. */
export const ADD_BUTTON_CLEARANCE_DP = SIZE_DP + SPACING.xl;

export function AddButton({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Touchable
      aria-label={t("list.add")}
      onPress={onPress}
      stateLayerColor="onPrimary"
      style={[
        styles.button,
        {
          backgroundColor: colors.primary,
          right: insets.right + SPACING.card,
          bottom: insets.bottom + SPACING.lg,
        },
      ]}
    >
      <Icon name="plus" size={32} color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    width: SIZE_DP,
    height: SIZE_DP,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.card,
    boxShadow: SHADOW,
  },
});
