// Import this file before the adapter under test.
import type { SqlConnection, SqlValue } from '@/lib/db/sql-connection';

export const mockOpenDatabase = jest.fn();
export const mockFinalizeStatement = jest.fn();

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: mockOpenDatabase }));

/** Makes the mock of expo-sqlite run its statements on `connection`. */
export function setSqliteBackend(connection: SqlConnection): void {
  mockOpenDatabase.mockResolvedValue({
    prepareAsync: async (sql: string) => ({
      async executeForRawResultAsync(params: SqlValue[]) {
        const rows = await connection.executeStatement(sql, params);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: mockFinalizeStatement,
    }),
  });
}
