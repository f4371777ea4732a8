import type { ColumnMap } from "./columnNames";
import type { CsvTable } from "./csvTable";
import type { ImportAnswers, ImportQuestion, Resolution } from "./importQuestions";

const ROLES_IN_QUESTION_ORDER = ["date", "duration", "subject", "note"] as const;

/** Assigns a column to each role. Stops at the first role that needs an answer. */
export function resolveColumns(table: CsvTable, answers: ImportAnswers): Resolution<ColumnMap> {
  const columnMap = { ...table.knownColumns };
  const questions: ImportQuestion[] = [];

  for (const role of ROLES_IN_QUESTION_ORDER) {
    if (columnMap[role] !== undefined) continue;
    // When the header names the date, duration and subject, other columns are extra data.
    if (role === "note" && questions.length === 0) continue;

    const isOptional = role === "subject" || role === "note";
    const assignedIndexes = Object.values(columnMap);
    const unassignedColumns = table.columns.filter(({ index }) => !assignedIndexes.includes(index));
    const columns = unassignedColumns.filter(({ sample }) => sample !== "");
    // A required role without a candidate stays unassigned, and each row reports the missing value.
    if (columns.length === 0) continue;

    questions.push({ id: role, columns, isOptional });
    if (isOptional && answers[role] === null) continue;
    const column = columns.find(({ index }) => index === answers[role]);
    if (!column) return { questions };
    columnMap[role] = column.index;
  }
  return { questions, value: columnMap };
}
