import type { CalendarDate } from "../date/calendarDate";
import { type DateRange, listWeekDates } from "../date/dateRange";
import { MINUTES_PER_HOUR } from "../duration/duration";
import { findDay, type LogIndex } from "../log/logIndex";
import { isLoggableDate } from "../log/logRules";
import type { Subject } from "../subject/subject";
import { listSubjectTotals, type SubjectTotal } from "./ranking";

export type ChartDay = { date: CalendarDate; minutes: number; segments: SubjectTotal[] };

/** Returns the seven days of `week`, each with its segments in the order of `subjects`. */
export function buildWeekChart(
  logIndex: LogIndex,
  subjects: readonly Subject[],
  week: DateRange,
): ChartDay[] {
  return listWeekDates(week).map((date) => {
    const day = findDay(logIndex, date);
    if (!day) return { date, minutes: 0, segments: [] };
    return { date, minutes: day.minutes, segments: listSubjectTotals(subjects, [day]) };
  });
}

/** Returns a bar's height from 0 to 1. The scale is the longest day, and at least one hour. */
export function getBarRatio(minutes: number, dailyMinutes: readonly number[]): number {
  return minutes / Math.max(MINUTES_PER_HOUR, ...dailyMinutes);
}

/** Day Detail is available for a date that has logs or accepts new ones. */
export function canOpenDay(
  { date, minutes }: Pick<ChartDay, "date" | "minutes">,
  today: CalendarDate,
): boolean {
  return minutes > 0 || isLoggableDate(date, today);
}
