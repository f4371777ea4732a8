import { createContext, useContext, useState } from "react";
import { useStore } from "zustand";

import type { AppState } from "./appState";
import type { AppActions, AppStore } from "./appStore";

export const StoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  const appStore = useContext(StoreContext);
  if (!appStore)
    throw new Error("StoreContext has no provider; render this component inside <App>");
  return appStore;
}

export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useAppStore().store, selector);
}

/** Returns the state at mount, without subscribing to updates. */
export function useInitialState(): AppState {
  const [initialState] = useState(useAppStore().store.getState);
  return initialState;
}

export function useActions(): AppActions {
  return useAppStore().actions;
}
