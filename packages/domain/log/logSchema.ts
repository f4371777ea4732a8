import { z } from "zod/v3";

import { fitsGraphemeLimit } from "../text/graphemes";
import { isValidMinutes, parseMinutes } from "./minutes";
import { MAX_NOTE_LENGTH, normalizeNote } from "./note";

/**
 * Parses form text into `LogFields`. Issue messages are `FieldErrorCode` values.
 * Rules that depend on stored data or on today's date are in `logRules.ts`.
 */
export const logSchema = z.object({
  subjectId: z.string().min(1, "subjectRequired"),
  minutes: z.string().transform(parseMinutes).refine(isValidMinutes, "minutesInvalid"),
  date: z.string(),
  note: z
    .string()
    .transform(normalizeNote)
    .refine((note) => fitsGraphemeLimit(note ?? "", MAX_NOTE_LENGTH), "noteTooLong"),
});

export type LogInput = z.input<typeof logSchema>;
