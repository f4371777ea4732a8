/** Reported by the form schemas, from the input alone. */
export type FieldErrorCode =
  | "nameRequired"
  | "nameTooLong"
  | "emojiInvalid"
  | "subjectRequired"
  | "minutesInvalid"
  | "noteTooLong";

export type DateErrorCode = "dateInvalid" | "dateTooEarly" | "dateInFuture";

/** Reported inside a queued write, from the input and the current state. */
export type RuleViolation =
  | { code: DateErrorCode }
  | { code: "dayCapExceeded"; remainingMinutes: number }
  | { code: "nameConflict"; name: string; emoji: string };
