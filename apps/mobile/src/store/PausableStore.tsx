import { type ReactNode, useLayoutEffect, useState } from "react";
import { createStore } from "zustand/vanilla";

import { StoreContext, useAppStore } from "./storeContext";

type PausableStoreProps = { isPaused: boolean; children: ReactNode };

/** While paused, `children` keep their last state. They catch up before the next paint on resume. */
export function PausableStore({ isPaused, children }: PausableStoreProps): ReactNode {
  const source = useAppStore();
  const [replica] = useState(() => ({ ...source, store: createStore(source.store.getState) }));

  useLayoutEffect(() => {
    if (isPaused) return;
    const copyState = (): void => replica.store.setState(source.store.getState(), true);
    copyState();
    return source.store.subscribe(copyState);
  }, [isPaused, source, replica]);

  return <StoreContext value={replica}>{children}</StoreContext>;
}
