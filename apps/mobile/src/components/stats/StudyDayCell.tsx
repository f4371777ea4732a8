import { type CalendarDate, getDayOfMonth } from "@minutebook/domain/date/calendarDate";
import { getIntensityLevel } from "@minutebook/domain/stats/studyCalendar";
import { canOpenDay } from "@minutebook/domain/stats/weekChart";
import { formatShortMonth } from "@minutebook/i18n/dateLabels";
import { describeDay } from "@minutebook/i18n/dayDescription";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { Text } from "../common/Text";
import { INTENSITY_CLASSES } from "./IntensityLegend";

type StudyDayCellProps = { date: CalendarDate; minutes: number; today: CalendarDate };

export const StudyDayCell = memo(function StudyDayCell({
  date,
  minutes,
  today,
}: StudyDayCellProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dayOfMonth = getDayOfMonth(date);
  const isEnabled = canOpenDay({ date, minutes }, today);
  const backgroundClass = isEnabled ? INTENSITY_CLASSES[getIntensityLevel(minutes)] : "bg-card";
  const outlineClass = date === today ? "border-2 border-ink" : "";

  return (
    <Pressable
      role="button"
      aria-label={describeDay(t, { date, minutes, segments: [] })}
      disabled={!isEnabled}
      onPress={() => navigation.navigate("dayDetail", { date })}
      className="flex-1 p-0.5 active:opacity-60"
    >
      <View
        className={`flex-1 items-center justify-center rounded-[10px] ${backgroundClass} ${outlineClass}`}
      >
        <Text variant={minutes > 0 ? "cell" : "micro"} tone={minutes > 0 ? "ink" : "muted"}>
          {dayOfMonth === 1 ? formatShortMonth(date) : dayOfMonth}
        </Text>
      </View>
    </Pressable>
  );
});
