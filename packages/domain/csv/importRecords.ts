import type { CalendarDate } from "../date/calendarDate";
import { validateLogDate } from "../log/logRules";
import { MAX_NOTE_LENGTH, normalizeNote } from "../log/note";
import { isSingleEmoji } from "../subject/emoji";
import { truncateGraphemes } from "../text/graphemes";
import { type CsvRow, getCell } from "./csvRows";
import type { CsvTable } from "./csvTable";
import { parseDateCell } from "./dateCell";
import { parseDurationCell } from "./durationCell";
import { unescapeFormula } from "./formulaEscape";
import type { RowNotice, SkipReason } from "./importErrors";
import type { ImportFormat } from "./importFormat";
import { memoize } from "./memoize";
import { createNameShortener, parseSubjectCell } from "./subjectCell";

/** A row that satisfies every rule that is independent of stored data. */
export type ImportRecord = {
  line: number;
  date: CalendarDate;
  minutes: number;
  name: string;
  /** Empty when the row has no valid emoji. */
  emoji: string;
  note: string | null;
  isNameShortened: boolean;
  isNoteShortened: boolean;
};

export type ParsedImport = { records: ImportRecord[]; skippedRows: RowNotice<SkipReason>[] };

type RowParser = (row: CsvRow) => ImportRecord | RowNotice<SkipReason>;

function createRowParser(
  columnCount: number,
  format: ImportFormat,
  today: CalendarDate,
): RowParser {
  const { columns } = format;
  const parseDate = memoize((cell: string) => parseDateCell(cell, format.dateOrder) ?? "");
  const validateDate = memoize((date: string) => validateLogDate(date, today));
  const parseDuration = memoize((cell: string) => parseDurationCell(cell, format.durationFormat));
  const parseName = memoize((cell: string) => parseSubjectCell(cell) || format.fallbackName);
  const shortenName = memoize(createNameShortener());
  const parseEmoji = memoize((cell: string) => (isSingleEmoji(cell) ? cell : ""));

  return (row) => {
    const { line } = row;
    // An unquoted delimiter inside a value shifts every later cell.
    const extraCell = row.cells.slice(columnCount).find(Boolean);
    if (extraCell) return { line, reason: "extraCells", value: extraCell };

    const dateCell = getCell(row, columns.date);
    const date = parseDate(dateCell);
    const dateError = dateCell ? validateDate(date) : "dateMissing";
    if (dateError) return { line, reason: dateError, value: dateCell };

    const durationCell = getCell(row, columns.duration);
    const minutes = durationCell ? parseDuration(durationCell) : "durationMissing";
    if (typeof minutes === "string") return { line, reason: minutes, value: durationCell };

    const fullName = parseName(getCell(row, columns.subject));
    const name = shortenName(fullName);
    const fullNote = normalizeNote(unescapeFormula(getCell(row, columns.note)));
    const note = fullNote && truncateGraphemes(fullNote, MAX_NOTE_LENGTH).trimEnd();
    const emoji = parseEmoji(getCell(row, columns.emoji));
    return {
      line,
      date,
      minutes,
      name,
      emoji,
      note,
      isNameShortened: name !== fullName,
      isNoteShortened: note !== fullNote,
    };
  };
}

export function parseRecords(
  table: CsvTable,
  format: ImportFormat,
  today: CalendarDate,
): ParsedImport {
  const results = table.rows.map(createRowParser(table.columns.length, format, today));
  return {
    records: results.filter((result) => "date" in result),
    skippedRows: results.filter((result) => "reason" in result),
  };
}
