import { addDays, type CalendarDate, getDayOfWeek, getMonthStart } from "./calendarDate";

export const DAYS_PER_WEEK = 7;
export const WEEK_STARTS = ["monday", "sunday"] as const;

export type WeekStart = (typeof WEEK_STARTS)[number];

/** Both bounds are inclusive. */
export type DateRange = { start: CalendarDate; end: CalendarDate };

/** Values follow `getDayOfWeek`. */
const FIRST_DAY_OF_WEEK: Record<WeekStart, number> = { sunday: 0, monday: 1 };

export function getWeekRange(date: CalendarDate, weekStart: WeekStart): DateRange {
  const dayOffset =
    (getDayOfWeek(date) - FIRST_DAY_OF_WEEK[weekStart] + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const start = addDays(date, -dayOffset);
  return { start, end: addDays(start, DAYS_PER_WEEK - 1) };
}

export function shiftWeek(week: DateRange, weekCount: number): DateRange {
  const dayCount = weekCount * DAYS_PER_WEEK;
  return { start: addDays(week.start, dayCount), end: addDays(week.end, dayCount) };
}

export function listWeekDates(week: DateRange): CalendarDate[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(week.start, index));
}

export function getMonthRange(date: CalendarDate): DateRange {
  return { start: getMonthStart(date), end: addDays(getMonthStart(date, 1), -1) };
}

export function containsDate(range: DateRange, date: CalendarDate): boolean {
  return date >= range.start && date <= range.end;
}

export function clampDate(date: CalendarDate, range: DateRange): CalendarDate {
  if (date > range.end) return range.end;
  if (date < range.start) return range.start;
  return date;
}
