import { MAX_NOTE_LENGTH } from "@minutebook/domain/log/note";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { testIds } from "../../testing/testIds";
import { TextField } from "../common/TextField";
import { useFormField } from "../form/useFormField";
import type { LogFormControl } from "./useLogForm";

type NoteFieldProps = { control: LogFormControl; onFocusChange(isFocused: boolean): void };

export function NoteField({ control, onFocusChange }: NoteFieldProps): ReactNode {
  const { t } = useTranslation();
  const { ref, value, onChange, error } = useFormField(control, "note");
  return (
    <TextField
      ref={ref}
      label={t("entry.note")}
      placeholder={t("entry.notePlaceholder")}
      text={value}
      maxGraphemes={MAX_NOTE_LENGTH}
      error={error}
      onChangeText={onChange}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
      multiline
      textAlignVertical="top"
      className="min-h-24 px-4 py-3 text-[1rem]"
      testID={testIds.entry.note}
    />
  );
}
