import Papa from "papaparse";

import { matchColumns } from "./columnNames";
import { isDateCell } from "./dateCell";
import { type FileError, type FileResult, MAX_DATA_ROWS } from "./importErrors";

export type CsvRow = {
  /** 1-based line on which the row starts. */
  line: number;
  /** Trimmed. */
  cells: string[];
};

/** The delimiter and the header are detected within this many leading rows. */
export const SAMPLE_ROW_COUNT = 50;
const MAX_COLUMN_COUNT = 100;

const SAMPLE_LENGTH = 50_000;
const DELIMITERS = [",", ";", "\t", "|"];

export function getCell(row: CsvRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? "" : (row.cells[columnIndex] ?? "");
}

/** Counts the header names and dates that `delimiter` isolates. */
function scoreDelimiter(sample: string, delimiter: string): number {
  const { data } = Papa.parse<string[]>(sample, { delimiter, skipEmptyLines: "greedy" });
  return data
    .slice(0, SAMPLE_ROW_COUNT)
    .filter((cells) => cells.length > 1)
    .reduce(
      (score, cells) =>
        score + Object.keys(matchColumns(cells)).length + Number(cells.some(isDateCell)),
      0,
    );
}

// Papa's own detection compares field counts, which title rows and decimal commas mislead.
function detectDelimiter(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) => ({
    delimiter,
    score: scoreDelimiter(sample, delimiter),
  }));
  return scores.reduce((best, candidate) => (candidate.score > best.score ? candidate : best))
    .delimiter;
}

/** Papa recognizes an opening quote only directly after the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  const quotedField = new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*){0,1000}")`, "g");
  return text.replace(quotedField, "$1$2");
}

function countLineBreaks(cells: readonly string[]): number {
  return cells.reduce(
    (count, cell) => (cell.includes("\n") ? count + cell.split("\n").length - 1 : count),
    0,
  );
}

/** Returns the non-empty rows of `fileText`. */
export function parseCsvRows(fileText: string): FileResult<CsvRow[]> {
  const text = fileText.replace(/\r\n?/g, "\n").trimEnd();
  const delimiter = detectDelimiter(text);
  const rows: CsvRow[] = [];
  let error: FileError | undefined;
  let line = 1;

  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter), {
    delimiter,
    newline: "\n",
    step: ({ data, errors }, parser) => {
      const cells = data.slice(0, MAX_COLUMN_COUNT).map((cell) => cell.trim());
      if (cells.some(Boolean)) rows.push({ line, cells });
      // An unclosed quote consumes the following rows, so they cannot be reported one by one.
      if (errors.length > 0) error = { code: "unclosedQuote", line };
      if (rows.length > MAX_DATA_ROWS + SAMPLE_ROW_COUNT) error = { code: "tooManyRows" };
      if (error) parser.abort();
      line += 1 + countLineBreaks(data);
    },
  });
  return error ? { error } : { value: rows };
}
