import "../global.css";

import { createI18n } from "@minutebook/i18n/createI18n";
import { createWidgetFormatter } from "@minutebook/i18n/widgetFormatter";
import type { PlatformServices } from "@minutebook/platform/services";
import { getRandomValues } from "expo-crypto";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { RootSiblingParent } from "react-native-root-siblings";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { StartupGate } from "./components/startup/StartupGate";
import { RootNavigator } from "./navigation/RootNavigator";
import { createAppStore } from "./store/appStore";
import { createIdGenerator } from "./store/idGenerator";
import { StoreContext } from "./store/storeContext";
import { useStoreLifecycle } from "./store/useStoreLifecycle";
import { ReduceMotionProvider } from "./theme/reduceMotion";

export function App({ services }: { services: PlatformServices }): ReactNode {
  const [i18n] = useState(createI18n);
  const [appStore] = useState(() =>
    createAppStore({
      services,
      widgetFormatter: createWidgetFormatter(i18n.t),
      createId: createIdGenerator(getRandomValues),
      getCurrentTime: () => new Date(),
    }),
  );
  useStoreLifecycle(appStore);

  return (
    <I18nextProvider i18n={i18n}>
      <StoreContext value={appStore}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          <ReduceMotionProvider>
            <RootSiblingParent>
              <StartupGate>
                <RootNavigator />
              </StartupGate>
            </RootSiblingParent>
          </ReduceMotionProvider>
        </SafeAreaProvider>
      </StoreContext>
    </I18nextProvider>
  );
}
