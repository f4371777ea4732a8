import { type CalendarDate, isCalendarDate } from "../date/calendarDate";
import type { DateRange } from "../date/dateRange";
import type { DateErrorCode, RuleViolation } from "../validation/errorCodes";
import { findDay, type LogIndex } from "./logIndex";
import { MINUTES_PER_DAY } from "./minutes";
import type { LogFields, StudyLog } from "./studyLog";

export const MIN_LOG_DATE: CalendarDate = "2000-01-01";

export function validateLogDate(date: string, today: CalendarDate): DateErrorCode | undefined {
  if (!isCalendarDate(date)) return "dateInvalid";
  if (date < MIN_LOG_DATE) return "dateTooEarly";
  if (date > today) return "dateInFuture";
  return undefined;
}

export function isLoggableDate(date: CalendarDate, today: CalendarDate): boolean {
  return validateLogDate(date, today) === undefined;
}

/** Returns the dates that accept a new log. */
export function getLoggableRange(today: CalendarDate): DateRange {
  return { start: MIN_LOG_DATE, end: today };
}

/** Returns the unlogged minutes of `date`, not counting the log that is being edited. */
export function getRemainingMinutes(
  logIndex: LogIndex,
  date: CalendarDate,
  editedLog?: StudyLog,
): number {
  const loggedMinutes = findDay(logIndex, date)?.minutes ?? 0;
  const releasedMinutes = editedLog?.date === date ? editedLog.minutes : 0;
  return MINUTES_PER_DAY - loggedMinutes + releasedMinutes;
}

type LogContext = { logIndex: LogIndex; today: CalendarDate; editedLog?: StudyLog };

export function validateLog(
  fields: LogFields,
  { logIndex, today, editedLog }: LogContext,
): RuleViolation | undefined {
  // An unchanged date stays valid: it can be after `today` following a time zone change.
  if (fields.date !== editedLog?.date) {
    const code = validateLogDate(fields.date, today);
    if (code) return { code };
  }
  const remainingMinutes = getRemainingMinutes(logIndex, fields.date, editedLog);
  return fields.minutes > remainingMinutes
    ? { code: "dayCapExceeded", remainingMinutes }
    : undefined;
}
