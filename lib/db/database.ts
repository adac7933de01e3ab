import type { BatchItem } from 'drizzle-orm/batch';
import { drizzle } from 'drizzle-orm/sqlite-proxy';
import type { SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { migrateDatabase, MIGRATION_SCRIPTS } from '@/lib/db/migrate-database';
import { runInTransaction } from '@/lib/db/sql-connection';
import type { SqlConnection, SqlValue } from '@/lib/db/sql-connection';
import type { Unsubscribe } from '@/lib/services';
import { createTaskQueue } from '@/lib/task-queue';

/** An open `transaction()` would capture unrelated statements; `batch()` is the atomic operation. */
export type Orm = Omit<SqliteRemoteDatabase, 'transaction'>;
export type Statement = BatchItem<'sqlite'>;

/** Runs after a write commits, and the write waits for it. It must not reject or write. */
export type WriteListener = () => Promise<void> | void;

export interface Database {
  orm: Orm;
  /** Runs `statements` in one transaction. */
  executeBatch(statements: Statement[]): Promise<void>;
  subscribeToWrites(listener: WriteListener): Unsubscribe;
}

interface Query {
  sql: string;
  params: SqlValue[];
}

interface QueryResult {
  rows: SqlValue[][];
}

/** Random ids spread a large write over more index pages than the default of 2,000 KiB holds. */
const PAGE_CACHE_SIZE_KIB = 32_000;

export async function openDatabase(connection: SqlConnection): Promise<Database> {
  await migrateDatabase(connection, MIGRATION_SCRIPTS);
  // Enabled only now, because a migration that rebuilds a table would cascade its deletion.
  await connection.executeStatement('PRAGMA foreign_keys = ON', []);
  await connection.executeStatement(`PRAGMA cache_size = -${PAGE_CACHE_SIZE_KIB}`, []);

  const queue = createTaskQueue();
  const writeListeners = new Set<WriteListener>();

  async function executeQuery(query: Query): Promise<QueryResult> {
    return { rows: await connection.executeStatement(query.sql, query.params) };
  }

  function executeTransaction(queries: Query[]): Promise<QueryResult[]> {
    return runInTransaction(connection, async () => {
      const results: QueryResult[] = [];
      for (const query of queries) results.push(await executeQuery(query));
      return results;
    });
  }

  async function notifyWriteListeners(queries: Query[]): Promise<void> {
    if (queries.every((query) => /^\s*select\b/i.test(query.sql))) return;
    await Promise.all([...writeListeners].map(async (listener) => listener()));
  }

  const orm = drizzle(
    async (sql, params: SqlValue[]) => {
      const result = await queue.runTask(() => executeQuery({ sql, params }));
      await notifyWriteListeners([{ sql, params }]);
      return result;
    },
    async (queries: Query[]) => {
      const results = await queue.runTask(() => executeTransaction(queries));
      await notifyWriteListeners(queries);
      return results;
    },
  );

  return {
    orm,
    async executeBatch([firstStatement, ...otherStatements]) {
      if (firstStatement) await orm.batch([firstStatement, ...otherStatements]);
    },
    subscribeToWrites(listener) {
      writeListeners.add(listener);
      return () => void writeListeners.delete(listener);
    },
  };
}
