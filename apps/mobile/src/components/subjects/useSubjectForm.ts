import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { countSubjectLogs } from "@minutebook/domain/log/logQueries";
import { DEFAULT_EMOJI } from "@minutebook/domain/subject/emoji";
import { pickNextColor } from "@minutebook/domain/subject/palette";
import { findSubject, type Subject, type SubjectFields } from "@minutebook/domain/subject/subject";
import { subjectSchema } from "@minutebook/domain/subject/subjectSchema";
import type { RuleViolation } from "@minutebook/domain/validation/errorCodes";
import { useState } from "react";
import { type Control, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useActions, useInitialState } from "../../store/storeContext";
import type { Deletion } from "../form/FormFooter";
import { TRANSLATED_ERROR } from "../form/useFormField";
import { type FormLifecycle, useFormLifecycle } from "../form/useFormLifecycle";

export type SubjectFormControl = Control<SubjectFields, unknown, SubjectFields>;

type SubjectForm = {
  control: SubjectFormControl;
  lifecycle: FormLifecycle;
  editedSubject?: Subject;
  saveSubject(): void;
  /** Saves the form with `archived` inverted. */
  toggleArchived(): void;
  deletion?: Deletion;
};

export function useSubjectForm(subjectId: string | undefined): SubjectForm {
  const { t } = useTranslation();
  const actions = useActions();
  const { subjects, logIndex } = useInitialState();
  const editedSubject = findSubject(subjects, subjectId);
  const [logCount] = useState(() => (subjectId ? countSubjectLogs(logIndex, subjectId) : 0));
  const form = useForm({
    resolver: standardSchemaResolver(subjectSchema),
    defaultValues: {
      name: editedSubject?.name ?? "",
      emoji: editedSubject?.emoji ?? DEFAULT_EMOJI,
      color: editedSubject?.color ?? pickNextColor(subjects),
      archived: editedSubject?.archived ?? false,
    },
  });

  function showViolation(violation: RuleViolation): void {
    if (violation.code !== "nameConflict") return;
    const message = t("errors.nameConflict", { name: violation.name, emoji: violation.emoji });
    form.setError("name", { type: TRANSLATED_ERROR, message }, { shouldFocus: true });
  }

  const lifecycle = useFormLifecycle(form.formState.isDirty, showViolation);

  function writeSubject(fields: SubjectFields): Promise<boolean> {
    return lifecycle.submitWrite(() => actions.saveSubject(fields, subjectId));
  }

  return {
    control: form.control,
    lifecycle,
    editedSubject,
    saveSubject: form.handleSubmit(writeSubject),
    toggleArchived: form.handleSubmit((fields) =>
      writeSubject({ ...fields, archived: !fields.archived }),
    ),
    deletion: editedSubject && {
      title: t("subjects.deleteTitle", { name: editedSubject.name }),
      message: t("subjects.deleteMessage", { count: logCount }),
      onConfirm: () => lifecycle.submitWrite(() => actions.deleteSubject(editedSubject.id)),
    },
  };
}
