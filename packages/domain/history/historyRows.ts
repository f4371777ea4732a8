import type { CalendarDate } from "../date/calendarDate";
import { type LogIndex, sumMinutes } from "../log/logIndex";
import type { StudyLog } from "../log/studyLog";
import { foldCase } from "../text/normalize";

type HistoryFilter = { subjectId?: string; searchText: string };

export type HistoryRow =
  | { type: "header"; key: string; date: CalendarDate; minutes: number }
  | { type: "log"; key: string; log: StudyLog; isFirst: boolean; isLast: boolean };

function createLogPredicate({ subjectId, searchText }: HistoryFilter): (log: StudyLog) => boolean {
  const query = foldCase(searchText).trim();
  return (log) => {
    if (subjectId && log.subjectId !== subjectId) return false;
    return query === "" || (log.note !== null && foldCase(log.note).includes(query));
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
  const matchesFilter = createLogPredicate(filter);
  const rows: HistoryRow[] = [];
  for (const day of logIndex.days.slice().reverse()) {
    if (rows.length >= rowLimit) break;
    const logs = day.logs.filter(matchesFilter).reverse();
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
