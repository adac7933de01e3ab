import type { Scenario } from '@/dev/data/scenario';
import { createBackup } from '@/lib/backup/create-backup';
import { previewRestore, restoreBackup } from '@/lib/backup/restore-backup';
import type { SqlConnection } from '@/lib/db/sql-connection';
import type { Runtime } from '@/lib/runtime';
import type { PickedFile } from '@/lib/services';
import type { WorkHours } from '@/lib/settings/work-hours';
import type { CallImport } from '@/lib/tracking/call-import';
import { createTestPhone } from '@/test/support/create-test-phone';

export interface BackupScenario extends Scenario {
  callImports?: CallImport[];
  workHours?: WorkHours[];
}

export function buildCallImport(callId: string | null, sourceKey = 'entry:1'): CallImport {
  return { sourceKey, callId, entryWindow: null };
}

/** Like `createTestPhone`, with the remaining tables that a backup covers. */
export async function createBackupPhone(scenario: BackupScenario = {}) {
  const testPhone = await createTestPhone(scenario);
  await testPhone.repositories.tracking.saveTrackedCalls([], scenario.callImports ?? []);
  await testPhone.repositories.settings.saveWorkHours(scenario.workHours ?? []);
  return testPhone;
}

export async function readBackupText(runtime: Runtime) {
  return Buffer.from(await createBackup(runtime)).toString();
}

/** Returns the backup of another phone, which holds `scenario`. */
export async function createBackupText(scenario: BackupScenario = {}) {
  return readBackupText((await createBackupPhone(scenario)).runtime);
}

export function createPickedFile(text: string): PickedFile {
  return { name: 'backup.json', sizeBytes: Buffer.byteLength(text), readText: async () => text };
}

export async function restoreText(runtime: Runtime, text: string) {
  const { backup } = await previewRestore(runtime, createPickedFile(text));
  return restoreBackup(runtime, backup);
}

/** Restores a backup of `file` on a phone that holds `stored`. */
export async function restoreScenario({ file, stored }: Record<'file' | 'stored', BackupScenario>) {
  const testPhone = await createBackupPhone(stored);
  const summary = await restoreText(testPhone.runtime, await createBackupText(file));
  return { ...testPhone, summary };
}

/** Returns every row of every table, ordered by primary key. */
export async function dumpTables(connection: SqlConnection) {
  const tableRows = await connection.executeStatement(
    "select name from sqlite_schema where type = 'table'",
    [],
  );
  const tables: Record<string, unknown[]> = {};
  for (const [name] of tableRows) {
    tables[String(name)] = await connection.executeStatement(
      `select * from ${name} order by 1, 2`,
      [],
    );
  }
  return tables;
}
