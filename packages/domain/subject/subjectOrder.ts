import type { Subject } from "./subject";

export function sortSubjects(subjects: readonly Subject[]): Subject[] {
  return [...subjects].sort((first, second) => first.sortOrder - second.sortOrder);
}

export function getNextSortOrder(subjects: readonly Subject[]): number {
  return subjects.reduce((next, subject) => Math.max(next, subject.sortOrder + 1), 0);
}

/**
 * Redistributes the sortOrder values of the subjects in `orderedIds` to match
 * that order, and returns only those that changed. Other subjects keep theirs.
 */
export function reassignSortOrders(
  subjects: readonly Subject[],
  orderedIds: readonly string[],
): Subject[] {
  const previousOrder = sortSubjects(subjects).filter(({ id }) => orderedIds.includes(id));
  const nextOrder = [...previousOrder].sort(
    (first, second) => orderedIds.indexOf(first.id) - orderedIds.indexOf(second.id),
  );
  return previousOrder.flatMap(({ sortOrder }, index) => {
    const subject = nextOrder[index];
    return subject && subject.sortOrder !== sortOrder ? [{ ...subject, sortOrder }] : [];
  });
}
