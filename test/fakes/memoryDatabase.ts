import { isCalendarDate } from "@minutebook/domain/date/calendarDate";
import { MIN_LOG_DATE } from "@minutebook/domain/log/logRules";
import { isValidMinutes } from "@minutebook/domain/log/minutes";
import { DEFAULT_SETTINGS } from "@minutebook/domain/settings/settings";
import { sortSubjects } from "@minutebook/domain/subject/subjectOrder";

/** In-memory implementation of `Database`, with the constraints of the SQL schema on logs. */
export function createMemoryDatabase() {
  let tables = { subjects: new Map(), logs: new Map(), settings: DEFAULT_SETTINGS };

  async function runTransaction(mutate) {
    const draft = { ...tables, subjects: new Map(tables.subjects), logs: new Map(tables.logs) };
    mutate(draft);
    tables = draft;
  }

  function putSubjects(draft, subjects) {
    for (const subject of subjects) draft.subjects.set(subject.id, subject);
  }

  function putLogs(draft, logs) {
    for (const log of logs) {
      const hasValidDate = isCalendarDate(log.date) && log.date >= MIN_LOG_DATE;
      if (!draft.subjects.has(log.subjectId) || !isValidMinutes(log.minutes) || !hasValidDate) {
        throw new Error(`Constraint failed for log ${JSON.stringify(log)}`);
      }
      draft.logs.set(log.id, log);
    }
  }

  const listLogs = () => [...tables.logs.values()];

  return {
    readStartupData: async (recentStart) => ({
      subjects: sortSubjects([...tables.subjects.values()]),
      settings: tables.settings,
      recentLogs: listLogs().filter((log) => log.date >= recentStart),
      studyDates: [...new Set(listLogs().map((log) => log.date))].sort(),
    }),
    readAllLogs: async () => listLogs(),
    upsertSubjects: (subjects) => runTransaction((draft) => putSubjects(draft, subjects)),
    deleteSubject: (subjectId) =>
      runTransaction((draft) => {
        draft.subjects.delete(subjectId);
        draft.logs = new Map([...draft.logs].filter(([, log]) => log.subjectId !== subjectId));
      }),
    upsertLog: (log) => runTransaction((draft) => putLogs(draft, [log])),
    deleteLog: (logId) => runTransaction((draft) => draft.logs.delete(logId)),
    updateSettings: (settings) =>
      runTransaction((draft) => {
        draft.settings = settings;
      }),
    insertBatch: ({ subjects, logs }, onProgress) =>
      runTransaction((draft) => {
        putSubjects(draft, subjects);
        putLogs(draft, logs);
        onProgress?.(logs.length);
      }),
    deleteAll: async () => {
      tables = { subjects: new Map(), logs: new Map(), settings: DEFAULT_SETTINGS };
    },
  };
}
