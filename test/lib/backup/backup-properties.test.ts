import fc from 'fast-check';
import { previewRestore, restoreBackup } from '@/lib/backup/restore-backup';
import { hasVisibleChanges } from '@/lib/backup/restore-summary';
import type { SqlConnection } from '@/lib/db/sql-connection';
import {
  createBackupPhone,
  createBackupText,
  createPickedFile,
  dumpTables,
  readBackupText,
  restoreText,
} from '@/test/support/backup';
import type { BackupScenario } from '@/test/support/backup';
import { phoneData } from '@/test/support/backup-arbitraries';
import { listStoredCalls } from '@/test/support/create-test-phone';

const SEED = 20270309;
const CASE_COUNT = Number(process.env.BACKUP_CASE_COUNT ?? 60);

/** Checks `assertProperty` for pairs of a phone that made a backup and a phone that restores it. */
function checkPhonePairs(
  assertProperty: (file: BackupScenario, stored: BackupScenario) => Promise<void>,
  numRuns = CASE_COUNT,
) {
  return fc.assert(fc.asyncProperty(phoneData, phoneData, assertProperty), { seed: SEED, numRuns });
}

/** Runs `operation` while the statement at `failingIndex` fails. Returns that statement's SQL. */
async function runWithFailure(
  connection: SqlConnection,
  failingIndex: number,
  operation: () => Promise<unknown>,
) {
  const { executeStatement } = connection;
  const statements: string[] = [];
  connection.executeStatement = async (sql, params) => {
    statements.push(sql);
    if (statements.length === failingIndex + 1) throw new Error('disk I/O error');
    return executeStatement(sql, params);
  };
  await expect(operation()).rejects.toThrow();
  connection.executeStatement = executeStatement;
  return statements[failingIndex];
}

test('a restore on an empty phone reproduces every column of every table', async () => {
  const property = fc.asyncProperty(phoneData, async (data) => {
    const oldPhone = await createBackupPhone(data);
    const newPhone = await createBackupPhone();
    const lastBackupAt = oldPhone.runtime.clock.getTimeMs();
    await oldPhone.repositories.settings.updateSettings({ lastBackupAt });

    await restoreText(newPhone.runtime, await readBackupText(oldPhone.runtime));

    expect(await dumpTables(newPhone.connection)).toEqual(await dumpTables(oldPhone.connection));
  });

  await fc.assert(property, { seed: SEED, numRuns: CASE_COUNT });
});

test('restoring twice equals restoring once', () =>
  checkPhonePairs(async (file, stored) => {
    const text = await createBackupText(file);
    const { runtime, connection } = await createBackupPhone(stored);
    await restoreText(runtime, text);
    const expectedTables = await dumpTables(connection);

    const summary = await restoreText(runtime, text);

    expect(await dumpTables(connection)).toEqual(expectedTables);
    expect(hasVisibleChanges(summary)).toBe(false);
  }));

test('a restore deletes no call, and changes none that the user entered or changed', () =>
  checkPhonePairs(async (file, stored) => {
    const { runtime, phone } = await createBackupPhone(stored);
    const expectedCalls = (await listStoredCalls(phone)).map((call) =>
      call.isUserModified || call.source === 'manual'
        ? { ...call, tags: call.tags.map(({ id, name }) => expect.objectContaining({ id, name })) }
        : expect.objectContaining({ id: call.id }),
    );

    await restoreText(runtime, await createBackupText(file));

    expect(await listStoredCalls(phone)).toEqual(expect.arrayContaining(expectedCalls));
  }));

test('a failure at any statement of a restore leaves every table unchanged', () =>
  checkPhonePairs(
    async (file, stored) => {
      const { runtime, connection } = await createBackupPhone(stored);
      const { backup } = await previewRestore(
        runtime,
        createPickedFile(await createBackupText(file)),
      );
      const expectedTables = await dumpTables(connection);

      let failedStatement = '';
      for (let index = 0; failedStatement !== 'COMMIT'; index += 1) {
        failedStatement = await runWithFailure(connection, index, () =>
          restoreBackup(runtime, backup),
        );

        expect(await dumpTables(connection)).toEqual(expectedTables);
      }
    },
    Math.ceil(CASE_COUNT / 6),
  ));
