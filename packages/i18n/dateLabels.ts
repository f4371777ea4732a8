import { addDays, type CalendarDate, getDayOfWeek } from "@minutebook/domain/date/calendarDate";
import type { DateRange } from "@minutebook/domain/date/dateRange";
import dayjs from "dayjs";

import type { Translate } from "./createI18n";

const WEEKDAY_INITIALS = "SMTWTFS";

function isSameYear(first: CalendarDate, second: CalendarDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}

/** "Jun 10", with the year when it is not the year of `today`. */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return dayjs(date).format(isSameYear(date, today) ? "MMM D" : "MMM D, YYYY");
}

/** "June 10, 2026". */
export function formatLongDate(date: CalendarDate): string {
  return dayjs(date).format("MMMM D, YYYY");
}

/** "Wednesday, June 10, 2026". */
export function formatFullDate(date: CalendarDate): string {
  return dayjs(date).format("dddd, MMMM D, YYYY");
}

/** "Wed". */
export function formatWeekday(date: CalendarDate): string {
  return dayjs(date).format("ddd");
}

/** "W". */
export function formatWeekdayInitial(date: CalendarDate): string {
  return WEEKDAY_INITIALS.charAt(getDayOfWeek(date));
}

/** "Jun". */
export function formatShortMonth(date: CalendarDate): string {
  return dayjs(date).format("MMM");
}

/** "June 2026". */
export function formatMonth(date: CalendarDate): string {
  return dayjs(date).format("MMMM YYYY");
}

/** "Today", "Yesterday" or "Mon, Jun 8". */
export function formatRelativeDate(t: Translate, date: CalendarDate, today: CalendarDate): string {
  if (date === today) return t("common.today");
  if (date === addDays(today, -1)) return t("common.yesterday");
  return `${formatWeekday(date)}, ${formatShortDate(date, today)}`;
}

/** "Jun 8 – 14" or "Jun 29 – Jul 5", with each year that is not the year of `today`. */
export function formatDateRange({ start, end }: DateRange, today: CalendarDate): string {
  if (start === end) return formatShortDate(start, today);
  if (!isSameYear(start, end))
    return `${formatShortDate(start, today)} – ${dayjs(end).format("MMM D, YYYY")}`;
  const endDay = dayjs(end).format(dayjs(start).isSame(end, "month") ? "D" : "MMM D");
  const yearSuffix = isSameYear(end, today) ? "" : dayjs(end).format(", YYYY");
  return `${dayjs(start).format("MMM D")} – ${endDay}${yearSuffix}`;
}
