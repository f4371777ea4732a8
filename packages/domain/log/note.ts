import { sanitizeText } from "../text/normalize";

/** In graphemes. */
export const MAX_NOTE_LENGTH = 140;

/** Returns the stored form of a note: sanitized, or null when blank. */
export function normalizeNote(note: string): string | null {
  return sanitizeText(note) || null;
}
