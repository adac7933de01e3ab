import generatedMigrations from '@/lib/db/migrations/migrations';
import { runInTransaction } from '@/lib/db/sql-connection';
import type { SqlConnection } from '@/lib/db/sql-connection';
import { UserFacingError } from '@/lib/errors';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

/** The script at index N upgrades `PRAGMA user_version` N to N + 1. */
export const MIGRATION_SCRIPTS: string[] = Object.values(generatedMigrations.migrations);

/** Applies the missing migrations in one transaction, so that a failure changes nothing. */
export async function migrateDatabase(connection: SqlConnection, scripts: string[]): Promise<void> {
  const [versionRow] = await connection.executeStatement('PRAGMA user_version', []);
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion === scripts.length) return;
  if (storedVersion > scripts.length) {
    throw new UserFacingError(
      `user_version must be at most ${scripts.length}, received ${storedVersion}`,
      'Your calls were saved by a newer version of Callworth. Update the app to open them.',
    );
  }

  const statements = scripts
    .slice(storedVersion)
    .flatMap((script) => script.split(STATEMENT_SEPARATOR));
  await runInTransaction(connection, async () => {
    for (const statement of statements) await connection.executeStatement(statement, []);
    await connection.executeStatement(`PRAGMA user_version = ${scripts.length}`, []);
  });
}
