import { type ReactNode, type Ref, useState } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { useColors } from "../../theme/useColors";

export type InputProps = Omit<TextInputProps, "value" | "maxLength"> & {
  /** The accessible name. */
  label: string;
  hasError?: boolean;
  ref?: Ref<TextInput>;
};

/**
 * Uncontrolled: on iOS, `value` and `maxLength` interrupt IME composition. A changed
 * `defaultValue` also reaches the native view, so only the first one is used.
 */
export function Input({
  label,
  hasError,
  defaultValue,
  className = "min-h-[52px] px-4 py-3 text-[1rem]",
  ...props
}: InputProps): ReactNode {
  const colors = useColors();
  const [initialText] = useState(defaultValue);
  const borderClass = hasError
    ? "border-danger focus:border-danger"
    : "border-line focus:border-ink";
  return (
    <TextInput
      aria-label={label}
      defaultValue={initialText}
      placeholderTextColor={colors.muted}
      className={`rounded-card border bg-card font-medium text-ink ${borderClass} ${className}`}
      {...props}
    />
  );
}
