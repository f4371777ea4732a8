import { type StudyDay, sumMinutes } from "../log/logIndex";
import type { Subject } from "../subject/subject";
import { sumMinutesBySubject } from "./totals";

export type SubjectTotal = { subject: Subject; minutes: number };
export type RankingEntry = SubjectTotal & { percent: number };

/** Returns the subjects that have logs in `days`, in the order of `subjects`. */
export function listSubjectTotals(
  subjects: readonly Subject[],
  days: readonly StudyDay[],
): SubjectTotal[] {
  const minutesBySubject = sumMinutesBySubject(days);
  return subjects
    .map((subject) => ({ subject, minutes: minutesBySubject.get(subject.id) ?? 0 }))
    .filter(({ minutes }) => minutes > 0);
}

/** Sorts by minutes descending, then by sortOrder. Percentages need not sum to 100. */
export function rankSubjects(
  subjects: readonly Subject[],
  days: readonly StudyDay[],
): RankingEntry[] {
  const totalMinutes = sumMinutes(days);
  // Multiplying first keeps exact halves exact: 29 / 200 * 100 is 14.499999999999998.
  const toPercent = (minutes: number): number => Math.round((minutes * 100) / totalMinutes);
  return listSubjectTotals(subjects, days)
    .map((total) => ({ ...total, percent: toPercent(total.minutes) }))
    .sort(
      (first, second) =>
        second.minutes - first.minutes || first.subject.sortOrder - second.subject.sortOrder,
    );
}
