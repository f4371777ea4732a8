import type { DateErrorCode } from "../validation/errorCodes";

export const MAX_FILE_BYTES = 25 * 1024 * 1024;
export const MAX_DATA_ROWS = 200_000;
export const MAX_NEW_SUBJECTS = 500;

/** Rejects the whole file. */
export type FileError = {
  code:
    | "tooLarge"
    | "tooManyRows"
    | "tooManySubjects"
    | "notUtf8"
    | "noRows"
    | "notTable"
    | "unclosedQuote"
    | "readFailed";
  line?: number;
};

export type FileResult<Value> =
  { value: Value; error?: undefined } | { value?: undefined; error: FileError };

export type DurationErrorCode =
  "durationInvalid" | "durationAmbiguous" | "durationZero" | "durationTooLong";

/** Why a row is not imported. */
export type SkipReason =
  | DateErrorCode
  | DurationErrorCode
  | "dateMissing"
  | "durationMissing"
  | "extraCells"
  | "dayCapExceeded";

/** How an imported row differs from the file. */
export type AdjustmentReason = "nameShortened" | "noteShortened";

export type RowNotice<Reason = SkipReason | AdjustmentReason> = {
  /** 1-based line on which the row starts. */
  line: number;
  reason: Reason;
  /** The value that the notice refers to. */
  value: string;
};
