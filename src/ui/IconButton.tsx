import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Icon, type IconName } from "./Icon";
import { RADII, TOUCH_TARGET_DP } from "./tokens";
import { Touchable, type TouchableProps } from "./Touchable";
import { useColors } from "./useColors";

const FILLED_SIZE_DP = 40;

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  isFilled?: boolean;
}

export function IconButton({
  icon,
  isFilled,
  ...props
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const size = isFilled ? FILLED_SIZE_DP : TOUCH_TARGET_DP;
  return (
    <Touchable
      {...props}
      hitSlop={(TOUCH_TARGET_DP - size) / 2}
      style={[
        styles.button,
        { width: size, height: size },
        isFilled && { backgroundColor: colors.surfaceVariant },
      ]}
    >
      <Icon name={icon} size={isFilled ? 20 : 24} color="onSurface" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.full,
  },
});
