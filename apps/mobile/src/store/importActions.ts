import { type CsvTable, readCsvTable } from "@minutebook/domain/csv/csvTable";
import { type FileResult, MAX_FILE_BYTES } from "@minutebook/domain/csv/importErrors";
import { type ImportPlan, planImport } from "@minutebook/domain/csv/importPlan";
import type { ParsedImport } from "@minutebook/domain/csv/importRecords";
import { createLogIndex, listLogs } from "@minutebook/domain/log/logIndex";
import type { Subject, SubjectFields } from "@minutebook/domain/subject/subject";
import { getNextSortOrder } from "@minutebook/domain/subject/subjectOrder";
import type { ProgressListener, RecordBatch } from "@minutebook/platform/database";
import type { FilePicker, PickedFile } from "@minutebook/platform/files";

import type { ActionContext, WriteResult } from "./actionContext";

export type ImportActions = {
  pickImportFile(): Promise<PickedFile | null>;
  /** Parses `file` and releases it. Never rejects. */
  readImportFile(file: PickedFile): Promise<FileResult<CsvTable>>;
  importRecords(parsedImport: ParsedImport, onProgress?: ProgressListener): Promise<WriteResult>;
};

function buildBatch(
  plan: ImportPlan,
  storedSubjects: readonly Subject[],
  { createId, getTimestamp }: ActionContext,
): RecordBatch {
  const createdAt = getTimestamp();
  const firstSortOrder = getNextSortOrder(storedSubjects);
  const idsBySubject = new Map<SubjectFields, string>(
    storedSubjects.map((subject) => [subject, subject.id]),
  );

  function getSubjectId(subject: SubjectFields): string {
    const id = idsBySubject.get(subject) ?? createId();
    idsBySubject.set(subject, id);
    return id;
  }

  return {
    subjects: plan.newSubjects.map((fields, index) => ({
      ...fields,
      id: getSubjectId(fields),
      sortOrder: firstSortOrder + index,
      createdAt,
      updatedAt: createdAt,
    })),
    logs: plan.records.map((record) => ({
      id: createId(),
      subjectId: getSubjectId(plan.getSubject(record)),
      minutes: record.minutes,
      date: record.date,
      note: record.note,
      createdAt,
      updatedAt: createdAt,
    })),
  };
}

export function createImportActions(context: ActionContext, filePicker: FilePicker): ImportActions {
  async function readAndRelease(file: PickedFile): Promise<FileResult<CsvTable>> {
    try {
      if (file.byteCount > MAX_FILE_BYTES) return { error: { code: "tooLarge" } };
      return readCsvTable(await filePicker.readFile(file));
    } finally {
      await filePicker.releaseFile(file);
    }
  }

  return {
    pickImportFile: () => filePicker.pickFile(),

    readImportFile: (file) =>
      readAndRelease(file).catch((error) => {
        console.error("Import file read failed", error);
        return { error: { code: "readFailed" } };
      }),

    importRecords: (parsedImport, onProgress) =>
      context.enqueueWrite(async ({ subjects, logIndex }, database) => {
        // Planned again here, because earlier writes may have committed since the preview.
        const { value: plan, error } = planImport(parsedImport, { subjects, logIndex });
        if (error) throw new Error(`planImport failed with code=${error.code}`);
        const batch = buildBatch(plan, subjects, context);
        await database.insertBatch(batch, onProgress);
        return {
          changes: {
            subjects: [...subjects, ...batch.subjects],
            logIndex: createLogIndex(listLogs(logIndex).concat(batch.logs)),
          },
        };
      }),
  };
}
