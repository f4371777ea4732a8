import { MAX_NAME_LENGTH, normalizeName, toNameKey } from "../subject/subjectName";
import { fitsGraphemeLimit, truncateGraphemes } from "../text/graphemes";
import { unescapeFormula } from "./formulaEscape";

/** What Toggl Track writes for an entry without a project. */
const NO_PROJECT = "-";

const CHECKSUM_LENGTH = 4;
/** The largest prime below 36 ** CHECKSUM_LENGTH. */
const CHECKSUM_MODULUS = 1_679_609;
const CHECKSUM_MULTIPLIER = 65_599;

/** Returns the subject name in `cell`, or "" when it has none. */
export function parseSubjectCell(cell: string): string {
  return cell === NO_PROJECT ? "" : normalizeName(unescapeFormula(cell));
}

function computeChecksum(text: string): number {
  let checksum = 0;
  for (let index = 0; index < text.length; index += 1) {
    checksum = (checksum * CHECKSUM_MULTIPLIER + text.charCodeAt(index)) % CHECKSUM_MODULUS;
  }
  return checksum;
}

/**
 * Returns a function that fits names to `MAX_NAME_LENGTH`. A shortened name ends in a
 * checksum of the full name, so names with a common prefix stay distinct across imports.
 */
export function createNameShortener(): (name: string) => string {
  const nameKeysByChecksum = new Map<number, string>();

  return (name) => {
    if (fitsGraphemeLimit(name, MAX_NAME_LENGTH)) return name;
    const nameKey = toNameKey(name);
    let checksum = computeChecksum(nameKey);
    while (nameKeysByChecksum.has(checksum) && nameKeysByChecksum.get(checksum) !== nameKey) {
      checksum = (checksum + 1) % CHECKSUM_MODULUS;
    }
    nameKeysByChecksum.set(checksum, nameKey);

    const suffix = `… ${checksum.toString(36).toUpperCase().padStart(CHECKSUM_LENGTH, "0")}`;
    return truncateGraphemes(name, MAX_NAME_LENGTH - suffix.length).trimEnd() + suffix;
  };
}
