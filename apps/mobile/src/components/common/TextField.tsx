import { countGraphemes } from "@minutebook/domain/text/graphemes";
import { sanitizeText } from "@minutebook/domain/text/normalize";
import type { ReactNode } from "react";

import { Field } from "./Field";
import { Input, type InputProps } from "./Input";
import { Text } from "./Text";

type TextFieldProps = InputProps & { text: string; maxGraphemes: number; error?: string };

/** A labelled input with a grapheme counter. Text over the limit is kept. */
export function TextField({ text, maxGraphemes, error, ...inputProps }: TextFieldProps): ReactNode {
  const graphemeCount = countGraphemes(sanitizeText(text));
  const counter = (
    <Text variant="caption" tone={graphemeCount > maxGraphemes ? "danger" : "muted"}>
      {graphemeCount} / {maxGraphemes}
    </Text>
  );
  return (
    <Field label={inputProps.label} accessory={counter} error={error}>
      <Input defaultValue={text} hasError={error !== undefined} {...inputProps} />
    </Field>
  );
}
