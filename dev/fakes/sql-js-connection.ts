import type { Database } from 'sql.js';
import type { PhoneStore } from '@/dev/fakes/phone-state';
import type { SqlConnection, SqlValue } from '@/lib/db/sql-connection';

export function createSqlJsConnection(database: Database): SqlConnection {
  return {
    async executeStatement(sql, params) {
      const statement = database.prepare(sql, params);
      try {
        const rows: SqlValue[][] = [];
        // The schema has no BLOB column.
        while (statement.step()) rows.push(statement.get() as SqlValue[]);
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}

/** Fails reads or writes while the phone's state asks for that. */
export function addFailureSwitches(connection: SqlConnection, store: PhoneStore): SqlConnection {
  return {
    async executeStatement(sql, params) {
      const { shouldFailDatabaseReads, shouldFailDatabaseWrites } = store.getState();
      if (shouldFailDatabaseReads && /^\s*select/i.test(sql)) throw new Error('disk I/O error');
      if (shouldFailDatabaseWrites && /^\s*(insert|update|delete)/i.test(sql)) {
        throw new Error('database or disk is full');
      }
      return connection.executeStatement(sql, params);
    },
  };
}
