import type { Settings } from "@minutebook/domain/settings/settings";

import { queryRow, type SqlConnection } from "./sqlConnection";

export function selectSettings(connection: SqlConnection): Promise<Settings> {
  return queryRow(
    connection,
    "SELECT week_start AS weekStart, last_export_at AS lastExportAt FROM settings",
  );
}

export async function updateSettings(connection: SqlConnection, settings: Settings): Promise<void> {
  await connection.runAsync("UPDATE settings SET week_start = ?, last_export_at = ?", [
    settings.weekStart,
    settings.lastExportAt,
  ]);
}
