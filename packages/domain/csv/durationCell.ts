import { isValidMinutes } from "../log/minutes";
import { foldCase, normalizeDigits } from "../text/normalize";
import type { DurationErrorCode } from "./importErrors";

export const DURATION_UNITS = ["minutes", "hours", "seconds"] as const;
export const CLOCK_UNITS = ["hours", "minutes"] as const;

export type DurationUnit = (typeof DURATION_UNITS)[number];

export type DurationFormat = {
  /** The unit of a number without a suffix, such as "1.5". */
  numberUnit: DurationUnit;
  /** The unit of the first part of a two-part value without a suffix, such as "1:30". */
  clockUnit: (typeof CLOCK_UNITS)[number];
};

const SECONDS_PER_UNIT = { hours: 3600, minutes: 60, seconds: 1 };
const MAX_CELL_LENGTH = 64;

const SPACED_UNIT = /\s*([a-z]+)\.?\s*/g;
const THOUSANDS_SPACE = / (?=\d{3}\b)/g;

// The patterns below match the output of normalizeCell.
const DECIMAL = "(\\d+(?:[.,]\\d+)?)";
const HOURS = "(?:h|hrs?|hours?)";
const MINUTES = "(?:m|mins?|minutes?)";
const SECONDS = "(?:s|secs?|seconds?)";

const PLAIN_NUMBER = /^\d*[.,]?\d+(?:e[+-]?\d+)?$/;
/** "1,200" is 1200 or 1.2, depending on the locale. */
const AMBIGUOUS_NUMBER = /^[1-9]\d?[.,]\d{3}$/;
const THREE_PART_CLOCK = new RegExp(`^(\\d+):([0-5]?\\d):([0-5]?\\d(?:[.,]\\d+)?)${HOURS}?$`);
const TWO_PART_CLOCK = /^\d+:[0-5]?\d$/;
const HOURS_CLOCK = new RegExp(`^(\\d+):([0-5]?\\d)${HOURS}$`);
const MINUTES_CLOCK = new RegExp(`^()(\\d+):([0-5]?\\d)${MINUTES}$`);
const IMPLIED_MINUTES = new RegExp(`^(\\d+)${HOURS}([0-5]\\d)$`);
const SUFFIXED_PARTS = new RegExp(
  `^(?:${DECIMAL}${HOURS})?(?:${DECIMAL}${MINUTES})?(?:${DECIMAL}${SECONDS})?$`,
);

/** Each captures hours, minutes and seconds in groups 1 to 3. A group can be empty or absent. */
const EXPLICIT_PATTERNS = [
  THREE_PART_CLOCK,
  HOURS_CLOCK,
  MINUTES_CLOCK,
  IMPLIED_MINUTES,
  SUFFIXED_PARTS,
];

function normalizeCell(cell: string): string {
  if (cell.length > MAX_CELL_LENGTH) return "";
  return normalizeDigits(foldCase(cell)).replace(SPACED_UNIT, "$1").replace(THOUSANDS_SPACE, "");
}

function toSeconds(amount: string | undefined, unit: DurationUnit): number {
  return amount ? Number(amount.replace(",", ".")) * SECONDS_PER_UNIT[unit] : 0;
}

function parseSeconds(text: string, { numberUnit, clockUnit }: DurationFormat): number | undefined {
  if (text === "") return undefined;
  if (PLAIN_NUMBER.test(text)) return toSeconds(text, numberUnit);
  const explicitText = TWO_PART_CLOCK.test(text) ? text + clockUnit : text;
  const match = EXPLICIT_PATTERNS.map((pattern) => pattern.exec(explicitText)).find(Boolean);
  if (!match) return undefined;
  const [, hours, minutes, seconds] = match;
  return toSeconds(hours, "hours") + toSeconds(minutes, "minutes") + toSeconds(seconds, "seconds");
}

export function needsNumberUnit(cell: string): boolean {
  return PLAIN_NUMBER.test(normalizeCell(cell));
}

export function needsClockUnit(cell: string): boolean {
  return TWO_PART_CLOCK.test(normalizeCell(cell));
}

/** Returns whole minutes, rounded half up, or the reason why `cell` is not a valid duration. */
export function parseDurationCell(
  cell: string,
  format: DurationFormat,
): number | DurationErrorCode {
  const text = normalizeCell(cell);
  if (format.numberUnit !== "hours" && AMBIGUOUS_NUMBER.test(text)) return "durationAmbiguous";
  const seconds = parseSeconds(text, format);
  if (seconds === undefined) return "durationInvalid";
  // Rounding to milliseconds first removes floating-point error: 1.025 * 3600 is 3689.9999999999995.
  const minutes = Math.round(Math.round(seconds * 1000) / 60_000);
  if (minutes === 0) return "durationZero";
  return isValidMinutes(minutes) ? minutes : "durationTooLong";
}
