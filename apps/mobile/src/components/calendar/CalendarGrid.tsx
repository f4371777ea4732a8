import { type CalendarDate, getDayOfWeek } from "@minutebook/domain/date/calendarDate";
import { containsDate, type DateRange } from "@minutebook/domain/date/dateRange";
import { listRangeWeeks } from "@minutebook/domain/stats/studyCalendar";
import { formatWeekdayInitial } from "@minutebook/i18n/dateLabels";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useAppState } from "../../store/storeContext";
import { Text } from "../common/Text";

type CalendarGridProps = { range: DateRange; renderDay(date: CalendarDate): ReactNode };

/** Seven columns that follow the week start setting. */
export function CalendarGrid({ range, renderDay }: CalendarGridProps): ReactNode {
  const weekStart = useAppState((state) => state.settings.weekStart);
  const weeks = listRangeWeeks(range, weekStart);

  return (
    <View className="-mx-2">
      <View aria-hidden className="flex-row pb-1">
        {weeks[0]?.map((date) => (
          <Text
            key={getDayOfWeek(date)}
            variant="microStrong"
            tone="muted"
            className="flex-1 text-center"
          >
            {formatWeekdayInitial(date)}
          </Text>
        ))}
      </View>
      {weeks.map((dates) => (
        <View key={dates[0]} className="flex-row">
          {dates.map((date) => (
            <View key={date} className="h-11 flex-1">
              {containsDate(range, date) && renderDay(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
