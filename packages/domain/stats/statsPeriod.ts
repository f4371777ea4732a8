import type { CalendarDate } from "../date/calendarDate";
import {
  type DateRange,
  getMonthRange,
  getWeekRange,
  shiftWeek,
  type WeekStart,
} from "../date/dateRange";
import type { LogIndex } from "../log/logIndex";

export const STATS_PERIODS = ["thisWeek", "lastWeek", "thisMonth", "allTime"] as const;

export type StatsPeriod = (typeof STATS_PERIODS)[number];

type PeriodContext = { logIndex: LogIndex; today: CalendarDate; weekStart: WeekStart };

/** Returns the smallest range that contains `today` and every log. */
export function getAllTimeRange({ days }: LogIndex, today: CalendarDate): DateRange {
  const firstDate = days[0]?.date ?? today;
  const lastDate = days.at(-1)?.date ?? today;
  return {
    start: firstDate < today ? firstDate : today,
    end: lastDate > today ? lastDate : today,
  };
}

export function getPeriodRange(
  period: StatsPeriod,
  { logIndex, today, weekStart }: PeriodContext,
): DateRange {
  switch (period) {
    case "thisWeek":
      return getWeekRange(today, weekStart);
    case "lastWeek":
      return shiftWeek(getWeekRange(today, weekStart), -1);
    case "thisMonth":
      return getMonthRange(today);
    case "allTime":
      return getAllTimeRange(logIndex, today);
  }
}
