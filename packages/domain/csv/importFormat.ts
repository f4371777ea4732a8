import { normalizeName } from "../subject/subjectName";
import { type ColumnMap, findHeaderUnit } from "./columnNames";
import { resolveColumns } from "./columnResolution";
import { getCell } from "./csvRows";
import type { CsvTable } from "./csvTable";
import { analyzeDateOrder, type DateOrder } from "./dateCell";
import { type DurationFormat, needsClockUnit, needsNumberUnit } from "./durationCell";
import type { ImportAnswers, ImportQuestion, Resolution } from "./importQuestions";
import { parseSubjectCell } from "./subjectCell";

export type ImportFormat = {
  columns: ColumnMap;
  dateOrder: DateOrder;
  durationFormat: DurationFormat;
  /** The subject of rows that name none. */
  fallbackName: string;
};

function listDistinctCells(table: CsvTable, columnIndex: number | undefined): string[] {
  return [...new Set(table.rows.map((row) => getCell(row, columnIndex)))];
}

function resolveDateOrder(
  table: CsvTable,
  columns: ColumnMap,
  answers: ImportAnswers,
): Resolution<DateOrder> {
  const { orders, ambiguousCell } = analyzeDateOrder(listDistinctCells(table, columns.date));
  if (ambiguousCell === undefined) return { questions: [], value: orders[0] };
  return {
    questions: [{ id: "dateOrder", sample: ambiguousCell, orders }],
    value: orders.find((order) => order === answers.dateOrder),
  };
}

function resolveDurationFormat(
  table: CsvTable,
  columns: ColumnMap,
  answers: ImportAnswers,
): Resolution<DurationFormat> {
  const cells = listDistinctCells(table, columns.duration);
  const headerUnit = findHeaderUnit(
    table.columns.find(({ index }) => index === columns.duration)?.name ?? "",
  );
  const numberSample = headerUnit ? undefined : cells.find(needsNumberUnit);
  // "1:30" under a "minutes" header is ambiguous too: people type it for 90 minutes.
  const clockSample = headerUnit === "hours" ? undefined : cells.find(needsClockUnit);

  const questions: ImportQuestion[] = [];
  if (numberSample) questions.push({ id: "numberUnit", sample: numberSample });
  if (clockSample) questions.push({ id: "clockUnit", sample: clockSample });
  const numberUnit = numberSample ? answers.numberUnit : (headerUnit ?? "minutes");
  const clockUnit = clockSample ? answers.clockUnit : "hours";
  return { questions, value: numberUnit && clockUnit && { numberUnit, clockUnit } };
}

function resolveFallbackName(
  table: CsvTable,
  columns: ColumnMap,
  answers: ImportAnswers,
  unnamedSubjectName: string,
): Resolution<string> {
  const names = listDistinctCells(table, columns.subject).map(parseSubjectCell);
  if (names.every(Boolean)) return { questions: [], value: unnamedSubjectName };
  const defaultName = columns.subject === undefined ? undefined : unnamedSubjectName;
  return {
    questions: [{ id: "subjectName", defaultName }],
    value: normalizeName(answers.subjectName ?? "") || defaultName,
  };
}

/** `unnamedSubjectName` is the default subject for blank cells in a subject column. */
export function resolveFormat(
  table: CsvTable,
  answers: ImportAnswers,
  unnamedSubjectName: string,
): Resolution<ImportFormat> {
  const { questions: columnQuestions, value: columns } = resolveColumns(table, answers);
  if (!columns) return { questions: columnQuestions };

  const order = resolveDateOrder(table, columns, answers);
  const duration = resolveDurationFormat(table, columns, answers);
  const name = resolveFallbackName(table, columns, answers, unnamedSubjectName);
  const questions = [
    ...columnQuestions,
    ...order.questions,
    ...duration.questions,
    ...name.questions,
  ];
  if (!order.value || !duration.value || !name.value) return { questions };
  return {
    questions,
    value: {
      columns,
      dateOrder: order.value,
      durationFormat: duration.value,
      fallbackName: name.value,
    },
  };
}
