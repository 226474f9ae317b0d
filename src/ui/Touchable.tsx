import { type ReactNode, useState } from "react";
import {
  type AccessibilityProps,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";

import type { ColorName } from "./tokens";
import { useColors } from "./useColors";

export interface TouchableProps extends AccessibilityProps {
  "aria-label": string;
  onPress?: () => void;
  onPressIn?: () => void;
  onPressOut?: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  hitSlop?: number;
  pressRetentionOffset?: number;
  stateLayerColor?: ColorName;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a role, a name, and the pressed, focused and disabled states. */
export function Touchable({
  stateLayerColor = "onSurface",
  style,
  children,
  onPress,
  ...props
}: TouchableProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const layerStyle = {
    backgroundColor: colors[stateLayerColor],
    borderRadius: StyleSheet.flatten(style)?.borderRadius,
  };
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => {
        setIsFocused(false);
        onPress?.();
      }}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[style, props.disabled && styles.disabled]}
    >
      {({ pressed }) => (
        <>
          {(pressed || isFocused) && (
            <View style={[styles.stateLayer, layerStyle]} />
          )}
          {children}
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  stateLayer: {
    position: "absolute",
    inset: 0,
    opacity: 0.1,
    pointerEvents: "none",
  },
  disabled: { opacity: 0.38 },
});
