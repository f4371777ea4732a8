import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import type { PreviewWidget } from "../services/previewWidget";
import { WidgetPanel } from "./WidgetPanel";

const WIDE_LAYOUT_WIDTH = 900;

/** In a wide window, shows the app at phone width with the widget preview beside it. */
export function PreviewFrame({
  widget,
  children,
}: {
  widget: PreviewWidget;
  children: ReactNode;
}): ReactNode {
  const isWide = useWindowDimensions().width >= WIDE_LAYOUT_WIDTH;
  return (
    <View
      className={
        isWide ? "flex-1 flex-row items-center justify-center gap-12 bg-soft p-4" : "flex-1"
      }
    >
      <View
        className={
          isWide
            ? "h-full max-h-[846px] w-[392px] overflow-hidden rounded-[28px] border border-line bg-page"
            : "flex-1 bg-page"
        }
      >
        {children}
      </View>
      {isWide && <WidgetPanel widget={widget} />}
    </View>
  );
}
