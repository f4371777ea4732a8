import type { CalendarDate } from "../date/calendarDate";
import type { DateRange } from "../date/dateRange";
import { findDay, type LogIndex, listDays, type StudyDay, sumMinutes } from "../log/logIndex";

export function getDayMinutes(logIndex: LogIndex, date: CalendarDate): number {
  return findDay(logIndex, date)?.minutes ?? 0;
}

export function getRangeMinutes(logIndex: LogIndex, range: DateRange): number {
  return sumMinutes(listDays(logIndex, range));
}

/** Returns the mean of `days`, rounded half up, or 0 when `days` is empty. */
export function getAverageMinutes(days: readonly StudyDay[]): number {
  return days.length === 0 ? 0 : Math.round(sumMinutes(days) / days.length);
}

/** Returns minutes by subject id. Subjects without logs in `days` have no key. */
export function sumMinutesBySubject(days: readonly StudyDay[]): Map<string, number> {
  const minutesBySubject = new Map<string, number>();
  for (const day of days) {
    for (const { subjectId, minutes } of day.logs) {
      minutesBySubject.set(subjectId, (minutesBySubject.get(subjectId) ?? 0) + minutes);
    }
  }
  return minutesBySubject;
}
