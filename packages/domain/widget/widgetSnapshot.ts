import type { CalendarDate } from "../date/calendarDate";
import { getWeekRange, listWeekDates, type WeekStart } from "../date/dateRange";
import type { LogIndex } from "../log/logIndex";
import { getDayMinutes, getRangeMinutes } from "../stats/totals";
import { getCurrentStreak } from "../streak/streak";

export type WidgetSnapshot = {
  weekStartDate: CalendarDate;
  weekMinutes: number;
  todayMinutes: number;
  currentStreak: number;
  /** Seven values, starting at `weekStartDate`. */
  dailyMinutes: number[];
  /** ISO 8601 instant. */
  updatedAt: string;
};

export type WidgetSource = { logIndex: LogIndex; weekStart: WeekStart; updatedAt: string };

/** Returns the figures that apply when `date` is the current date. */
export function buildWidgetSnapshot(
  { logIndex, weekStart, updatedAt }: WidgetSource,
  date: CalendarDate,
): WidgetSnapshot {
  const week = getWeekRange(date, weekStart);
  return {
    weekStartDate: week.start,
    weekMinutes: getRangeMinutes(logIndex, week),
    todayMinutes: getDayMinutes(logIndex, date),
    currentStreak: getCurrentStreak(logIndex.streaks, date),
    dailyMinutes: listWeekDates(week).map((weekDate) => getDayMinutes(logIndex, weekDate)),
    updatedAt,
  };
}
