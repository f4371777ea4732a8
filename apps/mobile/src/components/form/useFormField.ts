import type { FieldErrorCode } from "@minutebook/domain/validation/errorCodes";
import {
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
  useController,
} from "react-hook-form";
import { useTranslation } from "react-i18next";

/** The `type` of an error whose message is already translated. Other messages are `FieldErrorCode` values. */
export const TRANSLATED_ERROR = "translated";

/**
 * Returns a field's controller props and its error as user-facing text.
 * A change also revalidates the field `dependentName`.
 */
export function useFormField<Input extends FieldValues, Name extends FieldPath<Input>, Output>(
  control: Control<Input, unknown, Output>,
  name: Name,
  dependentName?: FieldPath<Input>,
): ControllerRenderProps<Input, Name> & { error: string | undefined } {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name, rules: { deps: dependentName } });
  const { error } = fieldState;
  if (!error || error.type === TRANSLATED_ERROR) return { ...field, error: error?.message };
  return { ...field, error: t(`errors.${error.message as FieldErrorCode}`) };
}
