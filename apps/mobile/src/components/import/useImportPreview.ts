import type { CsvTable } from "@minutebook/domain/csv/csvTable";
import type { FileError } from "@minutebook/domain/csv/importErrors";
import { resolveFormat } from "@minutebook/domain/csv/importFormat";
import { type ImportPlan, planImport } from "@minutebook/domain/csv/importPlan";
import type { ImportAnswers, ImportQuestion } from "@minutebook/domain/csv/importQuestions";
import { type ParsedImport, parseRecords } from "@minutebook/domain/csv/importRecords";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useInitialState } from "../../store/storeContext";

type ImportPreviewModel = {
  questions: ImportQuestion[];
  /** Absent while a question is unanswered. */
  parsedImport?: ParsedImport;
  plan?: ImportPlan;
  error?: FileError;
};

export function useImportPreview(table: CsvTable, answers: ImportAnswers): ImportPreviewModel {
  const { t } = useTranslation();
  const state = useInitialState();
  const unnamedSubjectName = t("csv.unnamedSubject");

  return useMemo(() => {
    const { questions, value: format } = resolveFormat(table, answers, unnamedSubjectName);
    if (!format) return { questions };
    const parsedImport = parseRecords(table, format, state.today);
    const { value: plan, error } = planImport(parsedImport, state);
    return { questions, parsedImport, plan, error };
  }, [table, answers, unnamedSubjectName, state]);
}
