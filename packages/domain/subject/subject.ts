import type { SubjectColor } from "./palette";

/** The values that the subject form edits. */
export type SubjectFields = {
  name: string;
  emoji: string;
  color: SubjectColor;
  archived: boolean;
};

export type Subject = SubjectFields & {
  id: string;
  sortOrder: number;
  /** ISO 8601 instant. */
  createdAt: string;
  /** ISO 8601 instant. */
  updatedAt: string;
};

export function findSubject(
  subjects: readonly Subject[],
  subjectId: string | undefined,
): Subject | undefined {
  return subjects.find((subject) => subject.id === subjectId);
}
