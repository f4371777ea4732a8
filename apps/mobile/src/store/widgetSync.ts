import {
  buildWidgetTimeline,
  type WidgetFormatter,
} from "@minutebook/domain/widget/widgetTimeline";
import type { WidgetStore } from "@minutebook/platform/widget";
import type { StoreApi } from "zustand/vanilla";

import type { AppState } from "./appState";

type WidgetSyncDependencies = {
  store: StoreApi<AppState>;
  widgetStore: WidgetStore;
  formatter: WidgetFormatter;
  getTimestamp(): string;
};

/** Rewrites the widget timeline on every store update: load, write, foreground and midnight. */
export function connectWidget({
  store,
  widgetStore,
  formatter,
  getTimestamp,
}: WidgetSyncDependencies): void {
  store.subscribe(async ({ loadStatus, logIndex, settings, today }) => {
    if (loadStatus !== "complete") return;
    try {
      const source = { logIndex, weekStart: settings.weekStart, updatedAt: getTimestamp() };
      await widgetStore.writeTimeline(
        JSON.stringify(buildWidgetTimeline(source, today, formatter)),
      );
    } catch (error) {
      console.warn("Widget timeline write failed; the previous value remains", error);
    }
  });
}
