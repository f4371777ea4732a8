import { toLocalDate } from "@minutebook/domain/date/localTime";
import { initializeDatabase } from "@minutebook/mobile/src/db/sqliteDatabase";
import type { Database } from "@minutebook/platform/database";
import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import { generateSampleData } from "../sample/sampleData";

const FILLED_DATABASES_KEY = "minutebook.sampleDatabases";
/** expo-sqlite's web build has six file slots, shared with the main database and journals. */
const MAX_SAMPLE_DATABASES = 3;

async function openNamedDatabase(fileName: string): Promise<Database> {
  return initializeDatabase(await openDatabaseAsync(fileName));
}

/** `sampleParameter` is the `sample` query value: null for no sample, "" for a year, or a log count. */
export async function openPreviewDatabase(sampleParameter: string | null): Promise<Database> {
  if (sampleParameter === null) return openNamedDatabase("minutebook.db");

  const logCount = /^\d+$/.test(sampleParameter) ? Number(sampleParameter) : undefined;
  const fileName = `sample-${logCount ?? "year"}.db`;
  const filledNames: string[] = JSON.parse(localStorage.getItem(FILLED_DATABASES_KEY) ?? "[]");
  if (filledNames.includes(fileName)) return openNamedDatabase(fileName);

  const database = await openNamedDatabase(fileName);
  await database.insertBatch(generateSampleData({ today: toLocalDate(new Date()), logCount }));
  filledNames.unshift(fileName);
  const evictedNames = filledNames.splice(MAX_SAMPLE_DATABASES);
  localStorage.setItem(FILLED_DATABASES_KEY, JSON.stringify(filledNames));
  for (const evictedName of evictedNames) await deleteDatabaseAsync(evictedName);
  return database;
}
