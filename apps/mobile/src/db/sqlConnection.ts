type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export type SqlConnection = {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getFirstAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row | null>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
};

/** Runs a query that must return a row. */
export async function queryRow<Row>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Row> {
  const row = await connection.getFirstAsync<Row>(sql, parameters);
  if (!row) throw new Error(`Expected 1 row, received 0 from query: ${sql}`);
  return row;
}

/** Runs a query whose single row has a `json` column, and returns the parsed value. */
export async function queryJson<Value>(
  connection: SqlConnection,
  sql: string,
  parameters: SqlValue[] = [],
): Promise<Value> {
  const { json } = await queryRow<{ json: string }>(connection, sql, parameters);
  return JSON.parse(json);
}
