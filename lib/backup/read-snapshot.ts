import type { Backup, CallImportRecord, CallRecord } from '@/lib/backup/backup-format';
import { convertCallToRecord, convertTagToRecord } from '@/lib/backup/backup-records';
import { BATCH_SIZE } from '@/lib/batches';
import type { ProgressListener } from '@/lib/batches';
import type { CallCursor } from '@/lib/db/call-list-repository';
import type { Repositories } from '@/lib/db/repositories';
import { yieldToEventLoop } from '@/lib/task-queue';

/** Returns every call, oldest first. */
async function readCalls(
  { callLists }: Repositories,
  onProgress: ProgressListener,
): Promise<CallRecord[]> {
  const { totalCount } = await callLists.getCallCounts();
  const records: CallRecord[] = [];
  let after: CallCursor | undefined;
  for (let offset = 0; offset < totalCount; offset += BATCH_SIZE) {
    if (offset > 0) await yieldToEventLoop();
    const page = await callLists.listCalls({}, { limit: BATCH_SIZE, after });
    records.push(...page.map(convertCallToRecord));
    after = page.at(-1);
    onProgress(Math.min(records.length / totalCount, 1));
  }
  return records.reverse();
}

async function readCallImports({ backups }: Repositories): Promise<CallImportRecord[]> {
  const records: CallImportRecord[] = [];
  while (true) {
    const page = await backups.listCallImports(records.at(-1)?.sourceKey ?? '', BATCH_SIZE);
    records.push(...page);
    if (page.length < BATCH_SIZE) return records;
    await yieldToEventLoop();
  }
}

async function readTables(
  repositories: Repositories,
  onProgress: ProgressListener,
): Promise<Omit<Backup, 'createdAt'>> {
  const { backups, settings, tags } = repositories;
  const { reminderEnabled, reminderTime, roundingMinutes } = await settings.getSettings();
  return {
    settings: { reminderEnabled, reminderTime, roundingMinutes },
    workHours: await settings.listWorkHours(),
    tags: (await tags.listTags()).map(convertTagToRecord),
    clientNumbers: await backups.listClientNumbers(),
    excludedContacts: await settings.listExcludedContacts(),
    calls: await readCalls(repositories, onProgress),
    callImports: await readCallImports(repositories),
  };
}

/**
 * Returns all user data as it was at one instant. It reads again if a write commits meanwhile:
 * a lock or a long transaction would instead keep a call that just ended from being stored.
 */
export async function readSnapshot(
  repositories: Repositories,
  onProgress: ProgressListener,
): Promise<Omit<Backup, 'createdAt'>> {
  let writeCount = 0;
  const unsubscribe = repositories.subscribeToWrites(() => {
    writeCount += 1;
  });
  try {
    while (true) {
      const initialWriteCount = writeCount;
      const snapshot = await readTables(repositories, onProgress);
      if (writeCount === initialWriteCount) return snapshot;
    }
  } finally {
    unsubscribe();
  }
}
