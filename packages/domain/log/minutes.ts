import { normalizeDigits } from "../text/normalize";

export const MINUTES_PER_DAY = 1440;

/** Returns the non-negative integer in `text`, or NaN. The range is not checked. */
export function parseMinutes(text: string): number {
  const digits = normalizeDigits(text).trim();
  return /^\d+$/.test(digits) ? Number(digits) : Number.NaN;
}

export function isValidMinutes(minutes: number): boolean {
  return Number.isInteger(minutes) && minutes >= 1 && minutes <= MINUTES_PER_DAY;
}

/** Adds `increment` to the text of the minutes field. Unparsable text counts as 0. */
export function incrementMinutesText(text: string, increment: number): string {
  const minutes = parseMinutes(text);
  return String(Number.isNaN(minutes) ? increment : minutes + increment);
}
