import type { CalendarDate } from "@minutebook/domain/date/calendarDate";
import type { StudyLog } from "@minutebook/domain/log/studyLog";
import type { Settings } from "@minutebook/domain/settings/settings";
import type { Subject } from "@minutebook/domain/subject/subject";

/** What Home needs for its first render. */
type StartupData = {
  /** In sortOrder. */
  subjects: Subject[];
  settings: Settings;
  recentLogs: StudyLog[];
  /** Every distinct log date, ascending. */
  studyDates: CalendarDate[];
};

export type RecordBatch = { subjects: readonly Subject[]; logs: readonly StudyLog[] };

export type ProgressListener = (insertedLogCount: number) => void;

/**
 * Each write is one transaction: it resolves after the commit, or rejects and
 * changes nothing. Calls must not overlap; the store's queue serializes them.
 */
export type Database = {
  /** `recentLogs` holds the logs dated `recentStart` or later. */
  readStartupData(recentStart: CalendarDate): Promise<StartupData>;
  /** The order is unspecified. */
  readAllLogs(): Promise<StudyLog[]>;
  upsertSubjects(subjects: readonly Subject[]): Promise<void>;
  /** Also deletes the subject's logs. */
  deleteSubject(subjectId: string): Promise<void>;
  upsertLog(log: StudyLog): Promise<void>;
  deleteLog(logId: string): Promise<void>;
  updateSettings(settings: Settings): Promise<void>;
  insertBatch(batch: RecordBatch, onProgress?: ProgressListener): Promise<void>;
  /** Deletes all subjects and logs, and restores the default settings. */
  deleteAll(): Promise<void>;
};

/** Opens and migrates the database. Never resets or overwrites an unreadable file. */
export type OpenDatabase = () => Promise<Database>;

export class UnsupportedSchemaError extends Error {
  constructor(schemaVersion: number, maxVersion: number) {
    super(`Database user_version ${schemaVersion} exceeds the supported maximum ${maxVersion}`);
    this.name = "UnsupportedSchemaError";
  }
}
