import { ExtensionStorage } from "@bacons/apple-targets";
import type { WidgetStore } from "@minutebook/platform/widget";
import { requireOptionalNativeModule } from "expo";
import { Linking, Platform } from "react-native";

import { APP_GROUP, WIDGET_TIMELINE_KEY, WIDGET_URL } from "../appIdentity";

/** Without its native module, as in Expo Go, each store discards the write. */
export function createWidgetStore(): WidgetStore {
  if (Platform.OS === "ios") {
    return {
      writeTimeline: async (timelineJson) => {
        new ExtensionStorage(APP_GROUP).set(WIDGET_TIMELINE_KEY, timelineJson);
        ExtensionStorage.reloadWidget();
      },
    };
  }
  return {
    writeTimeline: async (timelineJson) => {
      await requireOptionalNativeModule<WidgetStore>("WeekWidget")?.writeTimeline(timelineJson);
    },
  };
}

/** A tap that starts the app needs no event: Home on the current week is the initial screen. */
export function subscribeToWidgetTaps(listener: () => void): () => void {
  const subscription = Linking.addEventListener("url", ({ url }) => {
    if (url === WIDGET_URL) listener();
  });
  return () => subscription.remove();
}
