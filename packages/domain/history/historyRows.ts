import type { CalendarDate } from "../date/calendarDate";
import { type LogIndex, type StudyDay, sumMinutes } from "../log/logIndex";
import type { StudyLog } from "../log/studyLog";
import { foldCase } from "../text/normalize";

type HistoryFilter = { subjectId?: string; searchText: string };

export type HistoryRow =
  | { type: "header"; key: string; date: CalendarDate; minutes: number }
  | { type: "log"; key: string; log: StudyLog; isFirst: boolean; isLast: boolean };

// Days are immutable, so each is folded once instead of on every keystroke and write.
const foldedNotesByDay = new WeakMap<StudyDay, string[]>();

function getFoldedNotes(day: StudyDay): string[] {
  let foldedNotes = foldedNotesByDay.get(day);
  if (!foldedNotes) {
    foldedNotes = day.logs.map(({ note }) => (note === null ? "" : foldCase(note)));
    foldedNotesByDay.set(day, foldedNotes);
  }
  return foldedNotes;
}

function createDayFilter({ subjectId, searchText }: HistoryFilter): (day: StudyDay) => StudyLog[] {
  const query = foldCase(searchText).trim();
  const matchesSubject = (log: StudyLog): boolean => !subjectId || log.subjectId === subjectId;
  return (day) => {
    if (query === "") return day.logs.filter(matchesSubject);
    const foldedNotes = getFoldedNotes(day);
    return day.logs.filter(
      (log, index) => foldedNotes[index]?.includes(query) && matchesSubject(log),
    );
  };
}

/**
 * Returns matching logs, newest first, each day under a header with the total of
 * its matching logs. Stops after the day that reaches `rowLimit`.
 */
export function buildHistoryRows(
  logIndex: LogIndex,
  filter: HistoryFilter,
  rowLimit: number,
): HistoryRow[] {
  const filterLogs = createDayFilter(filter);
  const rows: HistoryRow[] = [];
  for (const day of logIndex.days.slice().reverse()) {
    if (rows.length >= rowLimit) break;
    const logs = filterLogs(day).reverse();
    if (logs.length === 0) continue;
    rows.push({ type: "header", key: day.date, date: day.date, minutes: sumMinutes(logs) });
    for (const [index, log] of logs.entries()) {
      rows.push({
        type: "log",
        key: log.id,
        log,
        isFirst: index === 0,
        isLast: index === logs.length - 1,
      });
    }
  }
  return rows;
}
