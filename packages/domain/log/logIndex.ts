import { type CalendarDate, toDayNumber } from "../date/calendarDate";
import type { DateRange } from "../date/dateRange";
import { findStreaks, type Streak } from "../streak/streak";
import { compareByCreation, type StudyLog } from "./studyLog";

/** A date that has at least one log. */
export type StudyDay = {
  date: CalendarDate;
  dayNumber: number;
  minutes: number;
  /** In creation order. */
  logs: readonly StudyLog[];
};

/** Logs grouped by date. Immutable: an update shares the days that it does not change. */
export type LogIndex = {
  /** In ascending date order. */
  days: readonly StudyDay[];
  streaks: readonly Streak[];
};

export function sumMinutes(items: readonly { minutes: number }[]): number {
  return items.reduce((total, item) => total + item.minutes, 0);
}

function createDay(date: CalendarDate, logs: readonly StudyLog[]): StudyDay {
  return {
    date,
    dayNumber: toDayNumber(date),
    minutes: sumMinutes(logs),
    logs: [...logs].sort(compareByCreation),
  };
}

function groupByDate(logs: readonly StudyLog[]): StudyDay[] {
  const logsByDate = new Map<CalendarDate, StudyLog[]>();
  for (const log of logs) {
    const dayLogs = logsByDate.get(log.date);
    if (dayLogs) dayLogs.push(log);
    else logsByDate.set(log.date, [log]);
  }
  const days = Array.from(logsByDate, ([date, dayLogs]) => createDay(date, dayLogs));
  return days.sort((first, second) => first.dayNumber - second.dayNumber);
}

function indexDays(days: readonly StudyDay[]): LogIndex {
  return { days, streaks: findStreaks(days.map((day) => day.dayNumber)) };
}

export function createLogIndex(logs: readonly StudyLog[]): LogIndex {
  return indexDays(groupByDate(logs));
}

/**
 * Builds a read-only index whose days cover `recentLogs` and whose streaks cover
 * `studyDates`: every distinct log date, in ascending order.
 */
export function createPartialLogIndex(
  recentLogs: readonly StudyLog[],
  studyDates: readonly CalendarDate[],
): LogIndex {
  return { days: groupByDate(recentLogs), streaks: findStreaks(studyDates.map(toDayNumber)) };
}

/** Binary search: returns the index of the first day that satisfies `predicate`. */
function findPartitionIndex(
  days: readonly StudyDay[],
  predicate: (day: StudyDay) => boolean,
): number {
  let low = 0;
  let high = days.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const day = days[middle];
    if (day && predicate(day)) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function listDays({ days }: LogIndex, range: DateRange): StudyDay[] {
  const startIndex = findPartitionIndex(days, (day) => day.date >= range.start);
  const endIndex = findPartitionIndex(days, (day) => day.date > range.end);
  return days.slice(startIndex, endIndex);
}

export function findDay(logIndex: LogIndex, date: CalendarDate): StudyDay | undefined {
  return listDays(logIndex, { start: date, end: date })[0];
}

/** Returns every log, by date and then in creation order. */
export function listLogs({ days }: LogIndex): StudyLog[] {
  return days.flatMap((day) => day.logs);
}

export function findLog({ days }: LogIndex, logId: string): StudyLog | undefined {
  const hasId = (log: StudyLog): boolean => log.id === logId;
  return days.findLast((day) => day.logs.some(hasId))?.logs.find(hasId);
}

function updateDay(
  logIndex: LogIndex,
  date: CalendarDate,
  updateLogs: (logs: readonly StudyLog[]) => StudyLog[],
): LogIndex {
  const previousDay = findDay(logIndex, date);
  const logs = updateLogs(previousDay?.logs ?? []);
  const dayIndex = findPartitionIndex(logIndex.days, (day) => day.date >= date);
  const days = logIndex.days.slice();
  if (previousDay) days.splice(dayIndex, 1);
  if (logs.length > 0) days.splice(dayIndex, 0, createDay(date, logs));
  return indexDays(days);
}

export function addLog(logIndex: LogIndex, log: StudyLog): LogIndex {
  return updateDay(logIndex, log.date, (logs) => [...logs, log]);
}

export function removeLog(logIndex: LogIndex, log: StudyLog): LogIndex {
  return updateDay(logIndex, log.date, (logs) => logs.filter(({ id }) => id !== log.id));
}

export function removeSubjectLogs(logIndex: LogIndex, subjectId: string): LogIndex {
  return createLogIndex(listLogs(logIndex).filter((log) => log.subjectId !== subjectId));
}
