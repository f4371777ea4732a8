import { foldCase, sanitizeText } from "../text/normalize";
import type { Subject } from "./subject";

/** In graphemes. */
export const MAX_NAME_LENGTH = 30;

/** Returns the stored form of a name: sanitized, trimmed and on one line. */
export function normalizeName(name: string): string {
  return sanitizeText(name).replace(/[\t\n]+/g, " ");
}

/** Two names conflict when their keys are equal. */
export function toNameKey(name: string): string {
  return foldCase(name).trim();
}

/** Returns the other active subject that has the name of an active `candidate`. */
export function findNameConflict(
  subjects: readonly Subject[],
  candidate: Pick<Subject, "id" | "name" | "archived">,
): Subject | undefined {
  if (candidate.archived) return undefined;
  const nameKey = toNameKey(candidate.name);
  return subjects.find(
    (subject) =>
      !subject.archived && subject.id !== candidate.id && toNameKey(subject.name) === nameKey,
  );
}
