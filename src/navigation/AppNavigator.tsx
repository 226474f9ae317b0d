import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useAtomValue } from "jotai";
import { type ReactNode, useEffect, useRef } from "react";
import { Keyboard } from "react-native";

import { ringSourceAtom } from "../atoms/sessionAtoms";
import { EditorScreen } from "../features/alarm/screens/EditorScreen";
import { ListScreen } from "../features/alarm/screens/ListScreen";
import { TonePickerScreen } from "../features/alarm/screens/TonePickerScreen";
import { RingingScreen } from "../features/ringing/screens/RingingScreen";
import { SettingsScreen } from "../features/settings/screens/SettingsScreen";
import type { RouteParams } from "../hooks/useAppNavigation";
import { hideToast } from "../ui/Toast";
import { DARK_COLORS } from "../ui/tokens";
import { useColors } from "../ui/useColors";

const Stack = createNativeStackNavigator<RouteParams>();

// A start during a ring must not show the list over the lock screen, even for one frame.
const RINGING_STATE = {
  index: 1,
  routes: [{ name: "List" }, { name: "Ringing" }],
};

/** The Ringing route follows ringSourceAtom; nothing else opens or closes it. */
export function AppNavigator(): ReactNode {
  const colors = useColors();
  const navigation = useNavigationContainerRef<RouteParams>();
  const ringSource = useAtomValue(ringSourceAtom);
  const previousSourceRef = useRef(ringSource);

  useEffect(() => {
    const previousSource = previousSourceRef.current;
    previousSourceRef.current = ringSource;
    if (ringSource && !previousSource) {
      Keyboard.dismiss();
      hideToast();
      navigation.navigate("Ringing");
    } else if (!ringSource && previousSource) {
      navigation.dispatch(StackActions.pop());
      // A separate action, because an Editor with unsaved changes refuses it and asks first.
      if (previousSource === "alarm" && navigation.canGoBack()) {
        navigation.dispatch(StackActions.popToTop());
      }
    }
  }, [navigation, ringSource]);

  const theme = {
    ...DefaultTheme,
    dark: colors === DARK_COLORS,
    colors: {
      ...DefaultTheme.colors,
      background: colors.background,
      card: colors.background,
    },
  };

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      initialState={ringSource ? RINGING_STATE : undefined}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Editor" component={EditorScreen} />
        <Stack.Screen name="TonePicker" component={TonePickerScreen} />
        <Stack.Screen
          name="Settings"
          component={SettingsScreen}
          // From iOS 26, a drag anywhere goes back by default, which competes with the sliders.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen
          name="Ringing"
          component={RingingScreen}
          options={{ animation: "fade", gestureEnabled: false }}
          listeners={{
            beforeRemove(event) {
              if (ringSource) {
                event.preventDefault();
              }
            },
          }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
