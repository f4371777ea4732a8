import { type CalendarDate, toDayNumber } from "../date/calendarDate";
import {
  DAYS_PER_WEEK,
  type DateRange,
  getWeekRange,
  listWeekDates,
  shiftWeek,
  type WeekStart,
} from "../date/dateRange";

const WEEKS_PER_PAGE = 6;

/** The minimum minutes of intensity levels 1 to 4. Fixed, so that pages are comparable. */
export const INTENSITY_THRESHOLDS = [1, 60, 120, 180] as const;

/** Returns 0 for a day without logs, otherwise 1 to 4. */
export function getIntensityLevel(minutes: number): number {
  return INTENSITY_THRESHOLDS.filter((threshold) => minutes >= threshold).length;
}

/** Returns every week that overlaps `range`, including its dates outside the range. */
export function listRangeWeeks(range: DateRange, weekStart: WeekStart): CalendarDate[][] {
  const weeks: CalendarDate[][] = [];
  let week = getWeekRange(range.start, weekStart);
  while (week.start <= range.end) {
    weeks.push(listWeekDates(week));
    week = shiftWeek(week, 1);
  }
  return weeks;
}

/** Returns the page that contains `date`. Pages count back from `currentWeek`, so the latest is full. */
export function getCalendarPage(date: CalendarDate, currentWeek: DateRange): DateRange {
  const daysBeforeEnd = toDayNumber(currentWeek.end) - toDayNumber(date);
  const pageIndex = Math.floor(daysBeforeEnd / (WEEKS_PER_PAGE * DAYS_PER_WEEK));
  const lastWeek = shiftWeek(currentWeek, -pageIndex * WEEKS_PER_PAGE);
  return { start: shiftWeek(lastWeek, 1 - WEEKS_PER_PAGE).start, end: lastWeek.end };
}
