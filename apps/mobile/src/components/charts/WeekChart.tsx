import { getDayOfWeek } from "@minutebook/domain/date/calendarDate";
import type { DateRange } from "@minutebook/domain/date/dateRange";
import { buildWeekChart, getBarRatio } from "@minutebook/domain/stats/weekChart";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useAppState } from "../../store/storeContext";
import { DayColumn } from "./DayColumn";

const MIN_BAR_HEIGHT = 6;
/** The duration above a bar and the weekday below it, at their largest font scale. */
const LABELS_HEIGHT = 52;

type WeekChartProps = { week: DateRange; maxBarHeight: number };

export function WeekChart({ week, maxBarHeight }: WeekChartProps): ReactNode {
  const logIndex = useAppState((state) => state.logIndex);
  const subjects = useAppState((state) => state.subjects);
  const today = useAppState((state) => state.today);
  const days = buildWeekChart(logIndex, subjects, week);
  const dailyMinutes = days.map((day) => day.minutes);

  return (
    <View className="-mx-2 flex-row" style={{ height: maxBarHeight + LABELS_HEIGHT }}>
      {days.map((day) => (
        <DayColumn
          key={getDayOfWeek(day.date)}
          day={day}
          today={today}
          barHeight={Math.max(
            MIN_BAR_HEIGHT,
            Math.round(getBarRatio(day.minutes, dailyMinutes) * maxBarHeight),
          )}
        />
      ))}
    </View>
  );
}
