import { toLocalDate } from "@minutebook/domain/date/localTime";
import { Text } from "@minutebook/mobile/src/components/common/Text";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import type { PreviewWidget } from "../services/previewWidget";
import { WidgetCard } from "./WidgetCard";

export function WidgetPanel({ widget }: { widget: PreviewWidget }): ReactNode {
  const { entries } = useStore(widget.timeline);
  const entry = entries.find(({ date }) => date === toLocalDate(new Date()));
  return (
    <View
      role="complementary"
      aria-label="Widget preview"
      className="w-[364px] gap-4"
      testID="widget.panel"
    >
      {entry && (
        <>
          <Text variant="label" tone="muted">
            Widget preview
          </Text>
          <WidgetCard size="medium" entry={entry} onPress={widget.emitTap} />
          <WidgetCard size="small" entry={entry} onPress={widget.emitTap} />
        </>
      )}
    </View>
  );
}
