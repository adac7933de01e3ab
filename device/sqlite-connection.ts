import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '@/lib/db/sql-connection';

const DATABASE_NAME = 'callworth.db';

/** expo-sqlite binds a whole number as a 64-bit INTEGER, which suits `LIMIT` and epoch times. */
export async function openSqliteConnection(): Promise<SqlConnection> {
  const database = await openDatabaseAsync(DATABASE_NAME);

  return {
    async executeStatement(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        // After a failed step `finalizeAsync` rejects too, which would replace the step's error.
        await Promise.allSettled([statement.finalizeAsync()]);
      }
    },
  };
}
