import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import version1Data from "../../../../test/fixtures/version-1.json";
import { createSqlJsConnection } from "../../../../test/sqlJsConnection";
import { createTestStore } from "../../../../test/testStore";
import { MIGRATIONS, migrateSchema } from "./migrate";
import { initializeDatabase } from "./sqliteDatabase";

const PAGE_BYTE_COUNT = 4096;

function readVersion1File() {
  return Uint8Array.from(readFileSync("test/fixtures/version-1.db"));
}

async function loadFile(fileBytes) {
  const connection = createSqlJsConnection(fileBytes.slice());
  const { store, actions } = createTestStore({
    openDatabase: () => initializeDatabase(connection),
  });
  await actions.loadData();
  const isFileUnchanged = Buffer.compare(connection.sqlite.export(), fileBytes) === 0;
  return { loadStatus: store.getState().loadStatus, isFileUnchanged };
}

test("a version 1 database opens with all of its data", async () => {
  const database = await initializeDatabase(createSqlJsConnection(readVersion1File()));
  const { subjects, settings } = await database.readStartupData("2000-01-01");
  expect({ subjects, settings, logs: await database.readAllLogs() }).toEqual(version1Data);
});

test("a database from a newer release is reported and not modified", async () => {
  const { sqlite } = createSqlJsConnection(readVersion1File());
  sqlite.run(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  expect(await loadFile(sqlite.export())).toEqual({
    loadStatus: "unsupportedSchema",
    isFileUnchanged: true,
  });
});

test("a database with damaged table pages is reported and not modified", async () => {
  expect(await loadFile(readVersion1File().fill(0xff, PAGE_BYTE_COUNT))).toEqual({
    loadStatus: "unreadable",
    isFileUnchanged: true,
  });
});

test("a failed migration rolls back to the version before it", async () => {
  const connection = createSqlJsConnection();
  const migrations = [
    "CREATE TABLE first (id)",
    "CREATE TABLE second (id); INSERT INTO missing VALUES (1)",
  ];
  await expect(migrateSchema(connection, migrations)).rejects.toThrow("no such table");
  const [result] = connection.sqlite.exec(
    "SELECT name, user_version FROM sqlite_schema, pragma_user_version",
  );
  expect(result.values).toEqual([["first", 1]]);
});
