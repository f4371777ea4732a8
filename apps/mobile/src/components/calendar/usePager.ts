import { addDays, type CalendarDate } from "@minutebook/domain/date/calendarDate";
import { clampDate, containsDate, type DateRange } from "@minutebook/domain/date/dateRange";
import { useCallback, useState } from "react";

export type Pager = {
  page: DateRange;
  hasPrevious: boolean;
  hasNext: boolean;
  showPrevious(): void;
  showNext(): void;
  showDate(date: CalendarDate): void;
  showLatest(): void;
};

/**
 * Pages through the weeks or months that overlap `bounds`. On the latest page it
 * follows `bounds.end`, so a new week appears at midnight.
 */
export function usePager(
  bounds: DateRange,
  getPageRange: (date: CalendarDate) => DateRange,
  initialDate?: CalendarDate,
): Pager {
  const [anchorDate, setAnchorDate] = useState(initialDate);
  const page = getPageRange(clampDate(anchorDate ?? bounds.end, bounds));

  function showDate(date: CalendarDate): void {
    const isLatestPage = containsDate(getPageRange(date), bounds.end);
    setAnchorDate(isLatestPage ? undefined : date);
  }

  return {
    page,
    hasPrevious: page.start > bounds.start,
    hasNext: page.end < bounds.end,
    // An anchor two days inside the page stays in the same week when the week start changes.
    showPrevious: () => showDate(addDays(page.start, -2)),
    showNext: () => showDate(addDays(page.end, 2)),
    showDate,
    showLatest: useCallback(() => setAnchorDate(undefined), []),
  };
}
