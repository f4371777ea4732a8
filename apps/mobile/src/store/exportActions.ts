import { getExportFileName, serializeLogs } from "@minutebook/domain/csv/csvExport";
import type { ShareOutcome } from "@minutebook/platform/files";
import type { PlatformServices } from "@minutebook/platform/services";

import type { ActionContext } from "./actionContext";
import type { SettingsActions } from "./settingsActions";

export type ExportActions = { exportCsv(): Promise<ShareOutcome | "failed"> };

export function createExportActions(
  { getState, getTimestamp }: ActionContext,
  { fileWriter, shareFile }: PlatformServices,
  { updateSettings }: SettingsActions,
): ExportActions {
  return {
    exportCsv: async () => {
      const { subjects, logIndex, today } = getState();
      try {
        const fileUri = await fileWriter.writeFile(
          getExportFileName(today),
          serializeLogs(subjects, logIndex),
        );
        const outcome = await shareFile(fileUri);
        // The export has succeeded even if its timestamp cannot be stored.
        if (outcome === "closed") await updateSettings({ lastExportAt: getTimestamp() });
        return outcome;
      } catch (error) {
        console.error("CSV export failed", error);
        return "failed";
      }
    },
  };
}
