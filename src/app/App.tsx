import { Provider, useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { StatusBar, StyleSheet, useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { loadStatusAtom } from "../atoms/dataAtoms";
import type { Runtime } from "../atoms/runtime";
import { i18n } from "../core/i18n/i18n";
import type { Services } from "../core/platform/services";
import { RuntimeContext } from "../hooks/useRuntime";
import { AppNavigator } from "../navigation/AppNavigator";
import { ToastHost } from "../ui/Toast";
import { DARK_COLORS, LIGHT_COLORS } from "../ui/tokens";
import { ColorsContext } from "../ui/useColors";
import { ErrorBoundary } from "./ErrorBoundary";
import { SplashScreen } from "./SplashScreen";
import { startRuntime } from "./startRuntime";

// The runtime outlives <App>, so a remount with the same services continues it.
const runtimes = new WeakMap<Services, Runtime>();

function getRuntime(services: Services): Runtime {
  const runtime = runtimes.get(services) ?? startRuntime(services);
  runtimes.set(services, runtime);
  return runtime;
}

/** The entry point provides the safe-area insets, as it does the services. */
export function App({ services }: { services: Services }): ReactNode {
  const runtime = getRuntime(services);
  const isLoading =
    useAtomValue(loadStatusAtom, { store: runtime.state }) === "loading";
  const isDark = useColorScheme() === "dark";
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: colors.background }]}
    >
      <RuntimeContext value={runtime}>
        <Provider store={runtime.state}>
          <I18nextProvider i18n={i18n}>
            <ColorsContext value={colors}>
              <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />
              <ErrorBoundary logError={services.logError}>
                {isLoading ? <SplashScreen /> : <AppNavigator />}
              </ErrorBoundary>
              <ToastHost />
            </ColorsContext>
          </I18nextProvider>
        </Provider>
      </RuntimeContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: "hidden" },
});
