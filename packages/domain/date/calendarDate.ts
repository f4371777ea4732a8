/** A Gregorian date as `YYYY-MM-DD`, without a time zone. Compares as a string. */
export type CalendarDate = string;

const MILLISECONDS_PER_DAY = 86_400_000;
const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** `month` is 1-based. The parts are not validated; see `isCalendarDate`. */
export function buildDate(year: number, month: number, day: number): CalendarDate {
  const yearText = String(year).padStart(4, "0");
  const monthText = String(month).padStart(2, "0");
  const dayText = String(day).padStart(2, "0");
  return `${yearText}-${monthText}-${dayText}`;
}

/**
 * Returns the number of days from 1970-01-01 to `date`. Date-only strings parse
 * without an offset, so the device's time zone has no effect on the result.
 */
export function toDayNumber(date: CalendarDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

function fromDayNumber(dayNumber: number): CalendarDate {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  const parsedDate = new Date(date);
  const milliseconds = Date.UTC(
    parsedDate.getUTCFullYear(),
    parsedDate.getUTCMonth() + monthOffset,
  );
  return fromDayNumber(milliseconds / MILLISECONDS_PER_DAY);
}

export function isCalendarDate(text: string): boolean {
  if (!CALENDAR_DATE_PATTERN.test(text)) return false;
  const dayNumber = toDayNumber(text);
  return !Number.isNaN(dayNumber) && fromDayNumber(dayNumber) === text;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getDayOfWeek(date: CalendarDate): number {
  return new Date(date).getUTCDay();
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}
