import { UnsupportedSchemaError } from "@minutebook/platform/database";

import { INITIAL_SCHEMA } from "./migrations/001-initial-schema";
import { queryRow, type SqlConnection } from "./sqlConnection";

/** Append only. The script at index N upgrades user_version N to N + 1. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

/** Applies pending migrations. Each commits together with its user_version. */
export async function migrateSchema(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const { user_version: schemaVersion } = await queryRow<{ user_version: number }>(
    connection,
    "PRAGMA user_version",
  );
  if (schemaVersion > migrations.length)
    throw new UnsupportedSchemaError(schemaVersion, migrations.length);

  for (const [index, script] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await connection.withTransactionAsync(async () => {
      await connection.execAsync(script);
      await connection.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
