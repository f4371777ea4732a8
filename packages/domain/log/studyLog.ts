import type { CalendarDate } from "../date/calendarDate";

/** The values that the log form edits. */
export type LogFields = {
  subjectId: string;
  minutes: number;
  date: CalendarDate;
  note: string | null;
};

export type StudyLog = LogFields & {
  id: string;
  /** ISO 8601 instant. */
  createdAt: string;
  /** ISO 8601 instant. */
  updatedAt: string;
};

/** Orders by `createdAt`, then by id: ids are generated in ascending order. */
export function compareByCreation(first: StudyLog, second: StudyLog): number {
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}
