import { isSingleEmoji } from "../subject/emoji";
import { type ColumnMap, matchColumns } from "./columnNames";
import { type CsvRow, getCell, parseCsvRows, SAMPLE_ROW_COUNT } from "./csvRows";
import { isDateCell } from "./dateCell";
import { type FileResult, MAX_DATA_ROWS } from "./importErrors";

export type CsvColumn = {
  index: number;
  /** Empty when the file has no header. */
  name: string;
  /** The first non-empty data cell. */
  sample: string;
};

export type CsvTable = {
  columns: CsvColumn[];
  /** The roles that the file itself identifies. */
  knownColumns: ColumnMap;
  /** Without title, header and totals rows. */
  rows: CsvRow[];
};

const TOTAL_LABEL = /^(?:(?:grand |sub)?totals?|sum)(?: time| minutes| hours)?:?$/i;

function decodeUtf8(bytes: Uint8Array): string | undefined {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    return undefined;
  }
}

function countFilledCells(row: CsvRow): number {
  return row.cells.filter(Boolean).length;
}

function hasDate(row: CsvRow): boolean {
  return row.cells.some(isDateCell);
}

function countKnownNames(row: CsvRow): number {
  return hasDate(row) ? 0 : Object.keys(matchColumns(row.cells)).length;
}

/** Returns the row with the most known names, or else the first full-width row without digits. */
function findHeader(rows: readonly CsvRow[]): CsvRow | undefined {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const nameCounts = sampleRows.map(countKnownNames);
  const maxNameCount = Math.max(...nameCounts);
  if (maxNameCount >= 2) return sampleRows[nameCounts.indexOf(maxNameCount)];

  const width = Math.max(...sampleRows.map(countFilledCells));
  const firstFullRow = sampleRows.find((row) => countFilledCells(row) === width);
  return firstFullRow?.cells.some((cell) => /^\d/.test(cell) || isDateCell(cell))
    ? undefined
    : firstFullRow;
}

function isDataRow(row: CsvRow, header: CsvRow | undefined, columns: ColumnMap): boolean {
  if (header && row.line < header.line) {
    // Sorting a sheet can move its header below data rows.
    return isDateCell(getCell(row, columns.date)) && getCell(row, columns.duration) !== "";
  }
  const repeatsHeader = header?.cells.every((cell, index) => cell === getCell(row, index));
  const isTotalsRow =
    row.cells.some((cell) => TOTAL_LABEL.test(cell)) && !hasDateLikeCell(row, columns);
  return !repeatsHeader && !isTotalsRow;
}

/** Also true for a mistyped date, so that its row is reported instead of dropped. */
function hasDateLikeCell(row: CsvRow, columns: ColumnMap): boolean {
  return columns.date === undefined ? hasDate(row) : /\d/.test(getCell(row, columns.date));
}

function listColumns(header: CsvRow | undefined, rows: readonly CsvRow[]): CsvColumn[] {
  const columnCount =
    header?.cells.length ?? rows.reduce((count, row) => Math.max(count, row.cells.length), 0);
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    name: header?.cells[index] ?? "",
    sample: rows.find((row) => row.cells[index])?.cells[index] ?? "",
  }));
}

export function readCsvTable(bytes: Uint8Array): FileResult<CsvTable> {
  const text = decodeUtf8(bytes);
  if (text === undefined) return { error: { code: "notUtf8" } };
  const { value: allRows, error } = parseCsvRows(text);
  if (error) return { error };

  const header = findHeader(allRows);
  const namedColumns = matchColumns(header?.cells ?? []);
  const rows = allRows.filter((row) => isDataRow(row, header, namedColumns));
  if (rows.length === 0) return { error: { code: "noRows" } };
  if (rows.length > MAX_DATA_ROWS) return { error: { code: "tooManyRows" } };

  const columns = listColumns(header, rows);
  if (columns.length < 2) return { error: { code: "notTable" } };
  const isUnassigned = ({ index }: CsvColumn): boolean =>
    !Object.values(namedColumns).includes(index);
  const emojiColumn = columns.find(
    (column) =>
      isUnassigned(column) && rows.every((row) => isSingleEmoji(getCell(row, column.index))),
  );
  return { value: { columns, rows, knownColumns: { emoji: emojiColumn?.index, ...namedColumns } } };
}
