import type { WidgetEntry } from "@minutebook/domain/widget/widgetTimeline";
import type { SubscribeToWidgetTaps, WidgetStore } from "@minutebook/platform/widget";
import { createStore, type StoreApi } from "zustand/vanilla";

export type PreviewWidget = {
  widgetStore: WidgetStore;
  subscribeToTaps: SubscribeToWidgetTaps;
  timeline: StoreApi<{ entries: WidgetEntry[] }>;
  emitTap(): void;
};

export function createPreviewWidget(): PreviewWidget {
  const timeline = createStore<{ entries: WidgetEntry[] }>(() => ({ entries: [] }));
  const tapEvents = new EventTarget();
  return {
    timeline,
    widgetStore: {
      writeTimeline: async (timelineJson) =>
        timeline.setState({ entries: JSON.parse(timelineJson) }),
    },
    subscribeToTaps: (listener) => {
      tapEvents.addEventListener("tap", listener);
      return () => tapEvents.removeEventListener("tap", listener);
    },
    emitTap: () => tapEvents.dispatchEvent(new Event("tap")),
  };
}
