import { describe, expect, test } from "vitest";

import { initializeDatabase } from "../../apps/mobile/src/db/sqliteDatabase";
import { buildLog, buildLogFields, ENGLISH, MATH } from "../builders";
import { previewImport } from "../csvImport";
import { createSqlJsConnection } from "../sqlJsConnection";
import { createLoadedStore, createTestStore } from "../testStore";

const STORED_LOGS = [buildLog({ id: "first" }), buildLog({ id: "second", subjectId: "english" })];

// More rows than one insert statement takes.
const { parsedImport } = previewImport(
  `date,subject,minutes\n${"2026-06-01,Biology,1\n2026-06-02,Math,1\n".repeat(1100)}`,
);

const WRITES = {
  "create log": (actions) =>
    actions.createLog(buildLogFields({ minutes: 1, note: "n".repeat(140) })),
  "move log": (actions) => actions.updateLog("first", buildLogFields({ date: "2026-06-01" })),
  "delete log": (actions) => actions.deleteLog("first"),
  "create subject": (actions) => actions.saveSubject({ ...MATH, archived: true }),
  "archive subject": (actions) => actions.saveSubject({ ...MATH, archived: true }, "math"),
  "reorder subjects": (actions) => actions.reorderSubjects(["english", "math"]),
  "delete subject": (actions) => actions.deleteSubject("math"),
  "update settings": (actions) => actions.updateSettings({ weekStart: "sunday" }),
  import: (actions) => actions.importRecords(parsedImport),
  "delete all": (actions) => actions.deleteAllData(),
};

function selectData(store) {
  const { subjects, logIndex, settings } = store.getState();
  return { subjects, logIndex, settings };
}

async function createSqliteStore() {
  const connection = createSqlJsConnection();
  const database = await initializeDatabase(connection);
  const services = { openDatabase: async () => database };
  const { store, actions } = await createLoadedStore({
    subjects: [MATH, ENGLISH],
    logs: STORED_LOGS,
    services,
  });

  /** Returns the store's data, after asserting that a restart would load the same. */
  async function readConsistentData() {
    const restarted = createTestStore(services);
    await restarted.actions.loadData();
    expect(selectData(store)).toEqual(selectData(restarted.store));
    return selectData(store);
  }
  return { connection, actions, readConsistentData };
}

async function listStatements(connection, runOperation) {
  const statements = [];
  connection.beforeStatement = (sql) => statements.push(sql);
  await runOperation();
  expect(statements).toContain("COMMIT");
  return statements;
}

function injectFailures(connection, failingIndexes) {
  let statementIndex = -1;
  connection.beforeStatement = (sql) => {
    statementIndex += 1;
    if (failingIndexes.includes(statementIndex)) throw new Error(`Injected failure at: ${sql}`);
  };
}

describe("a failure at each statement in turn", () => {
  test.each(Object.entries(WRITES))(
    "%s changes nothing and succeeds on retry",
    async (_name, runWrite) => {
      const probe = await createSqliteStore();
      const statements = await listStatements(probe.connection, () => runWrite(probe.actions));

      for (const [index, sql] of statements.entries()) {
        const { connection, actions, readConsistentData } = await createSqliteStore();
        const initialData = await readConsistentData();
        injectFailures(connection, [index]);

        expect(await runWrite(actions), sql).toEqual({ status: "failed" });
        expect(await readConsistentData(), sql).toEqual(initialData);
        expect(await runWrite(actions), sql).toEqual({ status: "saved" });
        expect(await readConsistentData(), sql).not.toEqual(initialData);
      }
    },
  );

  test("the initial migration creates nothing and succeeds on retry", async () => {
    const probe = createSqlJsConnection();
    const statements = await listStatements(probe, () => initializeDatabase(probe));

    for (const [index, sql] of statements.entries()) {
      const connection = createSqlJsConnection();
      injectFailures(connection, [index]);

      await expect(initializeDatabase(connection), sql).rejects.toThrow();
      expect(connection.sqlite.exec("SELECT name FROM sqlite_schema"), sql).toEqual([]);
      const database = await initializeDatabase(connection);
      expect(await database.readAllLogs(), sql).toEqual([]);
    }
  });
});

test("a write whose COMMIT and ROLLBACK both fail is not committed by a later write", async () => {
  const { connection, actions, readConsistentData } = await createSqliteStore();
  injectFailures(connection, [2, 3]);
  await actions.deleteLog("first");
  await actions.updateSettings({ weekStart: "sunday" });
  expect((await readConsistentData()).logIndex.days[0].logs).toEqual(STORED_LOGS);
});

test.each(["create log", "create subject", "import"])(
  "at the page limit, %s changes nothing and succeeds once there is space",
  async (writeName) => {
    const { connection, actions, readConsistentData } = await createSqliteStore();
    // SQLite clamps the limit to the current page count.
    connection.sqlite.run("PRAGMA max_page_count = 1");

    let previousData: unknown;
    let result = { status: "saved" };
    for (let writeCount = 0; writeCount < 100 && result.status === "saved"; writeCount += 1) {
      previousData = await readConsistentData();
      result = await WRITES[writeName](actions);
    }
    expect(result).toEqual({ status: "failed" });
    expect(await readConsistentData()).toEqual(previousData);

    connection.sqlite.run("PRAGMA max_page_count = 10000");
    expect(await WRITES[writeName](actions)).toEqual({ status: "saved" });
  },
);

test("at the page limit, the initial migration creates nothing and succeeds once there is space", async () => {
  const connection = createSqlJsConnection();
  connection.sqlite.run("PRAGMA max_page_count = 4");
  await expect(initializeDatabase(connection)).rejects.toThrow();
  expect(connection.sqlite.exec("SELECT name FROM sqlite_schema")).toEqual([]);

  connection.sqlite.run("PRAGMA max_page_count = 10000");
  const database = await initializeDatabase(connection);
  expect(await database.readAllLogs()).toEqual([]);
});
