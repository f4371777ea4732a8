import { addDays } from "@minutebook/domain/date/calendarDate";
import type { WidgetBar, WidgetEntry } from "@minutebook/domain/widget/widgetTimeline";
import { Icon } from "@minutebook/mobile/src/components/common/Icon";
import { Text } from "@minutebook/mobile/src/components/common/Text";
import Flame from "lucide-react-native/icons/flame";
import type { ReactNode } from "react";
import { Text as NativeText, Pressable, View } from "react-native";

/** The native widgets shrink longer totals automatically. */
const MAX_FULL_SIZE_LENGTH = "9 h 45 min".length;

function Bar({ label, heightPercent, isToday }: WidgetBar): ReactNode {
  const filledClass = isToday ? "bg-accent" : "bg-muted";
  return (
    <View className="flex-1 items-center gap-1">
      <View className="w-3.5 flex-1 justify-end">
        <View
          className={`min-h-1 rounded-full ${heightPercent > 0 ? filledClass : "bg-line"}`}
          style={{ height: `${heightPercent}%` }}
        />
      </View>
      <Text variant={isToday ? "microStrong" : "micro"} tone={isToday ? "accent" : "muted"}>
        {label}
      </Text>
    </View>
  );
}

type WidgetCardProps = { size: "small" | "medium"; entry: WidgetEntry; onPress(): void };

export function WidgetCard({ size, entry, onPress }: WidgetCardProps): ReactNode {
  const isMedium = size === "medium";
  const idPrefix = isMedium ? "widget" : "smallWidget";
  const totalSizeClass =
    entry.totalText.length > MAX_FULL_SIZE_LENGTH ? "text-[21px]" : "text-[25px]";

  return (
    <Pressable
      role="button"
      aria-label={entry.spokenText}
      onPress={onPress}
      testID={idPrefix}
      className={`h-[170px] flex-row rounded-[24px] bg-card p-4 active:opacity-80 ${isMedium ? "" : "w-[170px]"}`}
    >
      <View className="w-[138px]">
        <NativeText
          className={`font-extrabold text-ink ${totalSizeClass}`}
          testID={`${idPrefix}.total`}
        >
          {entry.totalText}
        </NativeText>
        <Text variant="caption" tone="muted" className="flex-1">
          {entry.captionText}
        </Text>
        <Text variant="captionStrong" testID={`${idPrefix}.today`}>
          {entry.todayText}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon source={Flame} size={14} tone="accent" />
          <Text variant="captionStrong" tone="accent" testID={`${idPrefix}.streak`}>
            {entry.streakText}
          </Text>
        </View>
      </View>
      {isMedium &&
        entry.bars.map((bar, index) => <Bar key={addDays(entry.weekStartDate, index)} {...bar} />)}
    </Pressable>
  );
}
