import type { Settings } from "@minutebook/domain/settings/settings";
import type { FileWriter } from "@minutebook/platform/files";

import type { ActionContext, WriteResult } from "./actionContext";
import { EMPTY_DATA } from "./appState";

export type SettingsActions = {
  updateSettings(changes: Partial<Settings>): Promise<WriteResult>;
  /** Deletes subjects, logs and cached exports, and restores the default settings. */
  deleteAllData(): Promise<WriteResult>;
};

export function createSettingsActions(
  { enqueueWrite }: ActionContext,
  fileWriter: FileWriter,
): SettingsActions {
  return {
    updateSettings: (changes) =>
      enqueueWrite(async (state, database) => {
        const settings = { ...state.settings, ...changes };
        await database.updateSettings(settings);
        return { changes: { settings } };
      }),

    deleteAllData: () =>
      enqueueWrite(async (_state, database) => {
        // Files first: if this step fails, the database is unchanged and the write can be retried.
        await fileWriter.deleteFiles();
        await database.deleteAll();
        return { changes: EMPTY_DATA };
      }),
  };
}
