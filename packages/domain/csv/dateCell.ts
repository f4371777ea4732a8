import { addDays, buildDate, type CalendarDate, isCalendarDate } from "../date/calendarDate";
import { foldCase, normalizeDigits } from "../text/normalize";

const DATE_ORDERS = ["dayFirst", "monthFirst", "yearFirst"] as const;

/** Applies only to all-numeric dates that do not start with a four-digit year. */
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTH_NAMES =
  "january february march april may june july august september october november december".split(
    " ",
  );
const MAX_CELL_LENGTH = 64;
const SPREADSHEET_EPOCH: CalendarDate = "1899-12-30";

const TIME_SUFFIX = /(?:t|,? (?:at )?)\d{1,2}:\d{2}.*$/;
const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const ORDINAL_SUFFIX = /(\d)(?:st|nd|rd|th)\b/;
const PART_SEPARATOR = /[\s,./\-年月日년월일]+/;

function buildValidDate(year: string, month: string, day: string): CalendarDate | undefined {
  if (!/^(?:\d{2}){1,2} \d{1,2} \d{1,2}$/.test(`${year} ${month} ${day}`)) return undefined;
  const fullYear = year.length === 2 ? `20${year}` : year;
  const date = buildDate(Number(fullYear), Number(month), Number(day));
  return isCalendarDate(date) ? date : undefined;
}

/** Returns "1" to "12" for an English month name of at least three letters. */
function findMonthNumber(part: string): string | undefined {
  const index = MONTH_NAMES.findIndex((name) => part.length >= 3 && name.startsWith(part));
  return index === -1 ? undefined : String(index + 1);
}

/** Parses a spreadsheet serial number (46183) or a date without separators (20260610). */
function parseNumericDate(text: string): CalendarDate | undefined {
  if (/^\d{5}(?:[.,]\d+)?$/.test(text)) return addDays(SPREADSHEET_EPOCH, Number(text.slice(0, 5)));
  if (/^\d{8}$/.test(text))
    return buildValidDate(text.slice(0, 4), text.slice(4, 6), text.slice(6));
  return undefined;
}

/** Returns the date as written. A time of day and its UTC offset are ignored. */
export function parseDateCell(cell: string, order: DateOrder): CalendarDate | undefined {
  if (cell.length > MAX_CELL_LENGTH) return undefined;
  const text = normalizeDigits(foldCase(cell))
    .replace(TIME_SUFFIX, "")
    .replace(WEEKDAY_PREFIX, "")
    .replace(ORDINAL_SUFFIX, "$1");
  const [first, second, third, ...extraParts] = text.split(PART_SEPARATOR).filter(Boolean);
  if (!first || !second || !third || extraParts.length > 0) return parseNumericDate(text);

  const leadingMonth = findMonthNumber(first);
  const middleMonth = findMonthNumber(second);
  if (leadingMonth) return buildValidDate(third, leadingMonth, second);
  if (first.length === 4) return buildValidDate(first, middleMonth ?? second, third);
  if (middleMonth) return buildValidDate(third, middleMonth, first);
  if (order === "dayFirst") return buildValidDate(third, second, first);
  if (order === "monthFirst") return buildValidDate(third, first, second);
  return buildValidDate(first, second, third);
}

export function isDateCell(cell: string): boolean {
  return DATE_ORDERS.some((order) => parseDateCell(cell, order));
}

export type DateOrderAnalysis = {
  orders: DateOrder[];
  /** A cell on which `orders` disagree. When absent, any of them gives the same dates. */
  ambiguousCell?: string;
};

/** Keeps the orders that parse every date in `cells` or, if none does, those that parse any. */
export function analyzeDateOrder(cells: readonly string[]): DateOrderAnalysis {
  const hasConflictingDates = (cell: string, orders: readonly DateOrder[]): boolean =>
    new Set(orders.map((order) => parseDateCell(cell, order))).size > 1;

  const dependentCells = cells.filter(
    (cell) => !isCalendarDate(cell) && hasConflictingDates(cell, DATE_ORDERS),
  );
  const fullMatches = DATE_ORDERS.filter((order) =>
    dependentCells.every((cell) => parseDateCell(cell, order)),
  );
  const partialMatches = DATE_ORDERS.filter((order) =>
    dependentCells.some((cell) => parseDateCell(cell, order)),
  );
  const orders = fullMatches.length > 0 ? fullMatches : partialMatches;
  return {
    orders,
    ambiguousCell: dependentCells.find((cell) => hasConflictingDates(cell, orders)),
  };
}
