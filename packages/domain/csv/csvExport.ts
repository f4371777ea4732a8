import Papa from "papaparse";

import type { CalendarDate } from "../date/calendarDate";
import { type LogIndex, listLogs } from "../log/logIndex";
import type { Subject } from "../subject/subject";
import { escapeFormula } from "./formulaEscape";

const HEADER = ["date", "subject", "emoji", "minutes", "note"];
/** Without it, Excel decodes the file with the system code page. */
const BYTE_ORDER_MARK = "\uFEFF";
const LINE_ENDING = "\r\n";

export function getExportFileName(today: CalendarDate): string {
  return `study-log-${today}.csv`;
}

export function serializeLogs(subjects: readonly Subject[], logIndex: LogIndex): string {
  const subjectsById = new Map(subjects.map((subject) => [subject.id, subject]));
  const rows = listLogs(logIndex).map(({ date, subjectId, minutes, note }) => {
    const subject = subjectsById.get(subjectId);
    if (!subject) throw new Error(`No subject exists with subjectId=${subjectId}`);
    return [date, escapeFormula(subject.name), subject.emoji, minutes, escapeFormula(note ?? "")];
  });
  return BYTE_ORDER_MARK + Papa.unparse([HEADER, ...rows], { newline: LINE_ENDING }) + LINE_ENDING;
}
