export type SqlValue = string | number | null;

/** One SQLite connection: expo-sqlite on the phone, sql.js elsewhere. */
export interface SqlConnection {
  /** Runs one statement, and returns each result row as an array of column values. */
  executeStatement(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
}

/** Commits `runStatements` or rolls it back. Nothing else may use `connection` meanwhile. */
export async function runInTransaction<Result>(
  connection: SqlConnection,
  runStatements: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.executeStatement('BEGIN', []);
    const result = await runStatements();
    await connection.executeStatement('COMMIT', []);
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK's own error would hide `error`.
    await Promise.allSettled([connection.executeStatement('ROLLBACK', [])]);
    throw error;
  }
}
