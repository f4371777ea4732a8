import type { CalendarDate } from "@minutebook/domain/date/calendarDate";
import { formatCompactDuration } from "@minutebook/domain/duration/duration";
import { type ChartDay, canOpenDay } from "@minutebook/domain/stats/weekChart";
import { formatWeekday } from "@minutebook/i18n/dateLabels";
import { describeDay } from "@minutebook/i18n/dayDescription";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { testIds } from "../../testing/testIds";
import { Text } from "../common/Text";
import { StackedBar } from "./StackedBar";

type DayColumnProps = { day: ChartDay; barHeight: number; today: CalendarDate };

export function DayColumn({ day, barHeight, today }: DayColumnProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isToday = day.date === today;

  return (
    <Pressable
      role="button"
      aria-label={describeDay(t, day)}
      disabled={!canOpenDay(day, today)}
      onPress={() => navigation.navigate("dayDetail", { date: day.date })}
      testID={testIds.chart.bar}
      className="flex-1 items-center justify-end gap-1 active:opacity-60"
    >
      {day.minutes > 0 ? (
        <>
          <Text variant="micro" tone="muted">
            {formatCompactDuration(day.minutes)}
          </Text>
          <StackedBar day={day} height={barHeight} />
        </>
      ) : (
        <View className="h-1 w-[62%] max-w-11 rounded-full bg-line" />
      )}
      <View
        className={`w-full max-w-10 items-center rounded-full py-0.5 ${isToday ? "bg-tint" : "bg-card"}`}
      >
        <Text variant="microStrong" tone={isToday ? "accent" : "muted"}>
          {formatWeekday(day.date)}
        </Text>
      </View>
    </Pressable>
  );
}
