import { buildDate, type CalendarDate } from "./calendarDate";

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): CalendarDate {
  return buildDate(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

export function getMillisecondsUntilMidnight(instant: Date): number {
  const nextMidnight = new Date(instant.getFullYear(), instant.getMonth(), instant.getDate() + 1);
  return nextMidnight.getTime() - instant.getTime();
}
