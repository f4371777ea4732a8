import type { CalendarDate } from "@minutebook/domain/date/calendarDate";
import { createLogIndex, type LogIndex } from "@minutebook/domain/log/logIndex";
import { DEFAULT_SETTINGS, type Settings } from "@minutebook/domain/settings/settings";
import type { Subject } from "@minutebook/domain/subject/subject";

export type LoadError = "unreadable" | "unsupportedSchema";

/** "partial": `logIndex` holds every streak, but only the logs of the current and previous week. */
type LoadStatus = "loading" | "partial" | "complete" | LoadError;

/** The in-memory copy of the database. It changes only after a commit. */
export type StoredData = {
  /** In sortOrder. */
  subjects: readonly Subject[];
  logIndex: LogIndex;
  settings: Settings;
};

export type AppState = StoredData & {
  loadStatus: LoadStatus;
  /** The only source of the current date. */
  today: CalendarDate;
};

export const EMPTY_DATA: StoredData = {
  subjects: [],
  logIndex: createLogIndex([]),
  settings: DEFAULT_SETTINGS,
};
