import type { CalendarDate } from "../date/calendarDate";
import type { DateRange } from "../date/dateRange";
import { findDay, type LogIndex } from "../log/logIndex";
import { getRemainingMinutes } from "../log/logRules";
import type { LogFields } from "../log/studyLog";
import type { Subject, SubjectFields } from "../subject/subject";
import { toNameKey } from "../subject/subjectName";
import type { AdjustmentReason, FileResult, RowNotice, SkipReason } from "./importErrors";
import type { ImportRecord, ParsedImport } from "./importRecords";
import { memoize } from "./memoize";
import { matchSubjects, type SubjectMatches } from "./subjectMatching";

export type ImportPlan = SubjectMatches & {
  /** The records to insert, in file order. */
  records: ImportRecord[];
  duplicateCount: number;
  skippedRows: RowNotice<SkipReason>[];
  adjustedRows: RowNotice<AdjustmentReason>[];
};

type StoredLogs = { subjects: readonly Subject[]; logIndex: LogIndex };

/** Mutable per-date state while records are classified. */
type DayState = { remainingMinutes: number; unmatchedLogCounts: Map<string, number> };

/** A CSV row identifies its subject by name and emoji only. */
function toSubjectKey({ name, emoji }: SubjectFields): string {
  return `${toNameKey(name)}\n${emoji}`;
}

function toLogKey(
  subjectKey: string | undefined,
  { minutes, note }: Pick<LogFields, "minutes" | "note">,
): string {
  return `${subjectKey}\n${minutes}\n${note ?? ""}`;
}

function createDayStateGetter({
  subjects,
  logIndex,
}: StoredLogs): (date: CalendarDate) => DayState {
  const subjectKeysById = new Map(subjects.map((subject) => [subject.id, toSubjectKey(subject)]));
  return memoize((date) => {
    const unmatchedLogCounts = new Map<string, number>();
    for (const log of findDay(logIndex, date)?.logs ?? []) {
      const logKey = toLogKey(subjectKeysById.get(log.subjectId), log);
      unmatchedLogCounts.set(logKey, (unmatchedLogCounts.get(logKey) ?? 0) + 1);
    }
    return { remainingMinutes: getRemainingMinutes(logIndex, date), unmatchedLogCounts };
  });
}

function listAdjustments(records: readonly ImportRecord[]): RowNotice<AdjustmentReason>[] {
  const notices: RowNotice<AdjustmentReason>[] = [];
  for (const { line, name, isNameShortened, isNoteShortened } of records) {
    if (isNameShortened) notices.push({ line, reason: "nameShortened", value: name });
    if (isNoteShortened) notices.push({ line, reason: "noteShortened", value: "" });
  }
  return notices;
}

/** Each stored log cancels at most one equal record: a second import adds nothing, and repeats survive. */
export function planImport(parsedImport: ParsedImport, stored: StoredLogs): FileResult<ImportPlan> {
  const { value: matches, error } = matchSubjects(parsedImport.records, stored.subjects);
  if (error) return { error };

  const getDayState = createDayStateGetter(stored);
  const getSubjectKey = memoize(toSubjectKey);
  const records: ImportRecord[] = [];
  const skippedRows = [...parsedImport.skippedRows];
  let duplicateCount = 0;

  for (const record of parsedImport.records) {
    const day = getDayState(record.date);
    const logKey = toLogKey(getSubjectKey(matches.getSubject(record)), record);
    const unmatchedCount = day.unmatchedLogCounts.get(logKey) ?? 0;
    if (unmatchedCount > 0) {
      day.unmatchedLogCounts.set(logKey, unmatchedCount - 1);
      duplicateCount += 1;
    } else if (record.minutes > day.remainingMinutes) {
      skippedRows.push({ line: record.line, reason: "dayCapExceeded", value: record.date });
    } else {
      day.remainingMinutes -= record.minutes;
      records.push(record);
    }
  }

  const usedSubjects = new Set(records.map(matches.getSubject));
  return {
    value: {
      records,
      duplicateCount,
      getSubject: matches.getSubject,
      newSubjects: matches.newSubjects.filter((subject) => usedSubjects.has(subject)),
      skippedRows: skippedRows.sort((first, second) => first.line - second.line),
      adjustedRows: listAdjustments(records),
    },
  };
}

export function getDateSpan(records: readonly ImportRecord[]): DateRange | undefined {
  const dates = [...new Set(records.map((record) => record.date))].sort();
  const start = dates[0];
  const end = dates.at(-1);
  return start && end ? { start, end } : undefined;
}
