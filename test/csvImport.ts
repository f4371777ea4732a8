import { readCsvTable } from "@minutebook/domain/csv/csvTable";
import { resolveFormat } from "@minutebook/domain/csv/importFormat";
import { planImport } from "@minutebook/domain/csv/importPlan";
import { parseRecords } from "@minutebook/domain/csv/importRecords";
import { createLogIndex } from "@minutebook/domain/log/logIndex";

import { TODAY } from "./builders";

export const CSV_HEADER = "date,subject,emoji,minutes,note";

/**
 * Runs the import pipeline on `content` (text or bytes) up to the plan.
 * `rows` holds each log to insert as [date, subject, emoji, minutes, note].
 */
export function previewImport(content, { answers = {}, subjects = [], logs = [] } = {}) {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  const { value: table, error: tableError } = readCsvTable(bytes);
  if (tableError) return { error: tableError };

  const { value: format, questions } = resolveFormat(table, answers, "No subject");
  if (!format) return { questions };

  const parsedImport = parseRecords(table, format, TODAY);
  const { value: plan, error } = planImport(parsedImport, {
    subjects,
    logIndex: createLogIndex(logs),
  });
  if (error) return { error };

  const rows = plan.records.map((record) => {
    const { name, emoji } = plan.getSubject(record);
    return [record.date, name, emoji, record.minutes, record.note];
  });
  return { questions, parsedImport, plan, rows };
}
