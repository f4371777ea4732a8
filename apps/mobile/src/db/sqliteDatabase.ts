import { DEFAULT_SETTINGS } from "@minutebook/domain/settings/settings";
import type { Database } from "@minutebook/platform/database";

import {
  deleteLog,
  selectAllLogs,
  selectLogsSince,
  selectStudyDates,
  upsertLogs,
} from "./logTable";
import { MIGRATIONS, migrateSchema } from "./migrate";
import { selectSettings, updateSettings } from "./settingsTable";
import type { SqlConnection } from "./sqlConnection";
import { deleteSubject, selectSubjects, upsertSubjects } from "./subjectTable";

function createDatabase(connection: SqlConnection): Database {
  const runTransaction = (task: () => Promise<void>): Promise<void> =>
    connection.withTransactionAsync(task);

  return {
    readStartupData: async (recentStart) => ({
      subjects: await selectSubjects(connection),
      settings: await selectSettings(connection),
      recentLogs: await selectLogsSince(connection, recentStart),
      studyDates: await selectStudyDates(connection),
    }),
    readAllLogs: () => selectAllLogs(connection),
    upsertSubjects: (subjects) => runTransaction(() => upsertSubjects(connection, subjects)),
    deleteSubject: (subjectId) => runTransaction(() => deleteSubject(connection, subjectId)),
    upsertLog: (log) => runTransaction(() => upsertLogs(connection, [log])),
    deleteLog: (logId) => runTransaction(() => deleteLog(connection, logId)),
    updateSettings: (settings) => runTransaction(() => updateSettings(connection, settings)),
    insertBatch: ({ subjects, logs }, onProgress) =>
      runTransaction(async () => {
        await upsertSubjects(connection, subjects);
        await upsertLogs(connection, logs, onProgress);
      }),
    deleteAll: () =>
      runTransaction(async () => {
        await connection.execAsync("DELETE FROM study_logs");
        await connection.execAsync("DELETE FROM subjects");
        await updateSettings(connection, DEFAULT_SETTINGS);
      }),
  };
}

/** Configures and migrates `connection`. Closes it when either step fails. */
export async function initializeDatabase(connection: SqlConnection): Promise<Database> {
  try {
    // secure_delete overwrites deleted rows, so deleted notes do not remain in the file.
    await connection.execAsync("PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON");
    await migrateSchema(connection, MIGRATIONS);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return createDatabase(connection);
}
