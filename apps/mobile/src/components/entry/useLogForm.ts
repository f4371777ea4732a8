import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { formatDuration } from "@minutebook/domain/duration/duration";
import { findLog } from "@minutebook/domain/log/logIndex";
import { type LogInput, logSchema } from "@minutebook/domain/log/logSchema";
import type { LogFields } from "@minutebook/domain/log/studyLog";
import type { RuleViolation } from "@minutebook/domain/validation/errorCodes";
import { formatShortDate } from "@minutebook/i18n/dateLabels";
import { useState } from "react";
import { type Control, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import type { StackParams } from "../../navigation/routes";
import { useActions, useInitialState } from "../../store/storeContext";
import { useToast } from "../common/useToast";
import type { Deletion } from "../form/FormFooter";
import { TRANSLATED_ERROR } from "../form/useFormField";
import { type FormLifecycle, useFormLifecycle } from "../form/useFormLifecycle";
import { buildNewLogInput, toLogInput } from "./initialLogInput";

export type LogFormControl = Control<LogInput, unknown, LogFields>;

type LogForm = {
  control: LogFormControl;
  lifecycle: FormLifecycle;
  saveLog(): void;
  deletion?: Deletion;
};

export function useLogForm(params: StackParams["logEntry"]): LogForm {
  const { t } = useTranslation();
  const { createLog, updateLog, deleteLog } = useActions();
  const showToast = useToast();
  const initialState = useInitialState();
  const [editedLog] = useState(() =>
    params.logId ? findLog(initialState.logIndex, params.logId) : undefined,
  );
  const [defaultValues] = useState(() =>
    editedLog ? toLogInput(editedLog) : buildNewLogInput(initialState, params),
  );
  const form = useForm({ defaultValues, resolver: standardSchemaResolver(logSchema) });

  function showViolation(violation: RuleViolation): void {
    if (violation.code === "dayCapExceeded") {
      const message = t("entry.remainingMinutes", { count: violation.remainingMinutes });
      form.setError("minutes", { type: TRANSLATED_ERROR, message }, { shouldFocus: true });
      showToast(t("errors.dayCapExceeded"));
    } else {
      form.setError("date", { message: violation.code });
    }
  }

  const lifecycle = useFormLifecycle(form.formState.isDirty, showViolation);

  return {
    control: form.control,
    lifecycle,
    saveLog: form.handleSubmit(async (fields) => {
      const isSaved = await lifecycle.submitWrite(() =>
        editedLog ? updateLog(editedLog.id, fields) : createLog(fields),
      );
      if (isSaved) showToast(t("entry.saved"));
    }),
    deletion: editedLog && {
      title: t("entry.deleteTitle"),
      message: t("entry.deleteMessage", {
        duration: formatDuration(editedLog.minutes),
        date: formatShortDate(editedLog.date, initialState.today),
      }),
      onConfirm: async () => {
        const isDeleted = await lifecycle.submitWrite(() => deleteLog(editedLog.id));
        if (isDeleted) showToast(t("entry.deleted"));
      },
    },
  };
}
