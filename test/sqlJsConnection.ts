import initSqlJs from "sql.js";

const SQL = await initSqlJs();

/**
 * Implements `SqlConnection` on sql.js (real SQLite). `fileBytes` is an existing
 * database file. Set `beforeStatement` to observe statements or to inject a fault.
 */
export function createSqlJsConnection(fileBytes) {
  const sqlite = new SQL.Database(fileBytes);

  const connection = {
    sqlite,
    beforeStatement: (_sql) => {},
    execAsync: async (script) => {
      for (const statement of sqlite.iterateStatements(script)) {
        connection.beforeStatement(statement.getSQL());
        statement.run();
      }
    },
    runAsync: async (sql, parameters) => {
      connection.beforeStatement(sql);
      sqlite.run(sql, parameters);
    },
    getFirstAsync: async (sql, parameters) => {
      connection.beforeStatement(sql);
      const statement = sqlite.prepare(sql, parameters);
      try {
        return statement.step() ? statement.getAsObject() : null;
      } finally {
        statement.free();
      }
    },
    // Issues the same statements as expo-sqlite, including ROLLBACK after a failed BEGIN.
    withTransactionAsync: (task) =>
      connection
        .execAsync("BEGIN")
        .then(task)
        .then(() => connection.execAsync("COMMIT"))
        .catch(async (error) => {
          await connection.execAsync("ROLLBACK");
          throw error;
        }),
    // sql.js discards the file on close; it stays open so that tests can inspect or reopen it.
    closeAsync: async () => {},
  };
  return connection;
}
