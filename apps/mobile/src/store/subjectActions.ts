import { removeSubjectLogs } from "@minutebook/domain/log/logIndex";
import { findSubject, type Subject, type SubjectFields } from "@minutebook/domain/subject/subject";
import { findNameConflict } from "@minutebook/domain/subject/subjectName";
import {
  getNextSortOrder,
  reassignSortOrders,
  sortSubjects,
} from "@minutebook/domain/subject/subjectOrder";

import type { ActionContext, WriteResult } from "./actionContext";

export type SubjectActions = {
  /** Updates the subject with `subjectId`. Without an id, creates one at the end of the list. */
  saveSubject(fields: SubjectFields, subjectId?: string): Promise<WriteResult>;
  reorderSubjects(orderedIds: readonly string[]): Promise<WriteResult>;
  deleteSubject(subjectId: string): Promise<WriteResult>;
};

function mergeSubjects(
  subjects: readonly Subject[],
  changedSubjects: readonly Subject[],
): Subject[] {
  const unchangedSubjects = subjects.filter(({ id }) => !findSubject(changedSubjects, id));
  return sortSubjects([...unchangedSubjects, ...changedSubjects]);
}

export function createSubjectActions({
  enqueueWrite,
  createId,
  getTimestamp,
}: ActionContext): SubjectActions {
  return {
    saveSubject: (fields, subjectId) =>
      enqueueWrite(async ({ subjects }, database) => {
        const timestamp = getTimestamp();
        const storedSubject = findSubject(subjects, subjectId);
        const subject: Subject = {
          ...fields,
          id: storedSubject?.id ?? createId(),
          sortOrder: storedSubject?.sortOrder ?? getNextSortOrder(subjects),
          createdAt: storedSubject?.createdAt ?? timestamp,
          updatedAt: timestamp,
        };
        const conflict = findNameConflict(subjects, subject);
        if (conflict) {
          return {
            violation: { code: "nameConflict", name: conflict.name, emoji: conflict.emoji },
          };
        }
        await database.upsertSubjects([subject]);
        return { changes: { subjects: mergeSubjects(subjects, [subject]) } };
      }),

    reorderSubjects: (orderedIds) =>
      enqueueWrite(async ({ subjects }, database) => {
        const updatedAt = getTimestamp();
        const movedSubjects = reassignSortOrders(subjects, orderedIds).map((subject) => ({
          ...subject,
          updatedAt,
        }));
        await database.upsertSubjects(movedSubjects);
        return { changes: { subjects: mergeSubjects(subjects, movedSubjects) } };
      }),

    deleteSubject: (subjectId) =>
      enqueueWrite(async ({ subjects, logIndex }, database) => {
        await database.deleteSubject(subjectId);
        return {
          changes: {
            subjects: subjects.filter(({ id }) => id !== subjectId),
            logIndex: removeSubjectLogs(logIndex, subjectId),
          },
        };
      }),
  };
}
