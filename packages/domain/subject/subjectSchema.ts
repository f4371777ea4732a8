import { z } from "zod/v3";

import { fitsGraphemeLimit } from "../text/graphemes";
import { isSingleEmoji } from "./emoji";
import { SUBJECT_COLORS, type SubjectColor } from "./palette";
import { MAX_NAME_LENGTH, normalizeName } from "./subjectName";

/** Issue messages are `FieldErrorCode` values. */
export const subjectSchema = z.object({
  name: z
    .string()
    .transform(normalizeName)
    .refine((name) => name !== "", "nameRequired")
    .refine((name) => fitsGraphemeLimit(name, MAX_NAME_LENGTH), "nameTooLong"),
  emoji: z.string().trim().refine(isSingleEmoji, "emojiInvalid"),
  color: z.custom<SubjectColor>((color) => SUBJECT_COLORS.includes(color)),
  archived: z.boolean(),
});
