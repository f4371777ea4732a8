import type { CsvColumn } from "./csvTable";
import type { DateOrder } from "./dateCell";
import type { DurationFormat } from "./durationCell";

type ColumnQuestionId = "date" | "duration" | "subject" | "note";

/** Column answers are indexes, or null for "no such column". */
export type ImportAnswers = Partial<
  Record<ColumnQuestionId, number | null> &
    DurationFormat & { dateOrder: DateOrder; subjectName: string }
>;

/** Something that the file leaves ambiguous. `id` is the key of its answer. */
export type ImportQuestion =
  | { id: ColumnQuestionId; columns: CsvColumn[]; isOptional: boolean }
  | { id: "dateOrder"; sample: string; orders: DateOrder[] }
  | { id: "numberUnit" | "clockUnit"; sample: string }
  | { id: "subjectName"; defaultName?: string };

/** `questions` includes answered ones. `value` is absent while an answer is missing. */
export type Resolution<Value> = { questions: ImportQuestion[]; value?: Value };
