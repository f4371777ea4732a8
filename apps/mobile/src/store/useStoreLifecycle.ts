import { useEffect } from "react";
import { AppState } from "react-native";

import type { AppStore } from "./appStore";

/** Loads the data on mount, and refreshes `today` at midnight and on foreground. */
export function useStoreLifecycle({ actions, todayTimer }: AppStore): void {
  useEffect(() => {
    actions.loadData();
    todayTimer.restart();
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") todayTimer.restart();
    });
    return () => {
      subscription.remove();
      todayTimer.stop();
    };
  }, [actions, todayTimer]);
}
