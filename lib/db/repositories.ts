import { createBackupRepository } from '@/lib/db/backup-repository';
import type { BackupRepository } from '@/lib/db/backup-repository';
import { createCallListRepository } from '@/lib/db/call-list-repository';
import type { CallListRepository } from '@/lib/db/call-list-repository';
import { createCallRepository } from '@/lib/db/call-repository';
import type { CallRepository } from '@/lib/db/call-repository';
import { openDatabase } from '@/lib/db/database';
import type { Database } from '@/lib/db/database';
import { createExportRepository } from '@/lib/db/export-repository';
import type { ExportRepository } from '@/lib/db/export-repository';
import { createSettingsRepository } from '@/lib/db/settings-repository';
import type { SettingsRepository } from '@/lib/db/settings-repository';
import type { SqlConnection } from '@/lib/db/sql-connection';
import { createTagRepository } from '@/lib/db/tag-repository';
import type { TagRepository } from '@/lib/db/tag-repository';
import { createTrackingRepository } from '@/lib/db/tracking-repository';
import type { TrackingRepository } from '@/lib/db/tracking-repository';

/** The only access to stored data from outside `lib/db/`. Each write method is one transaction. */
export interface Repositories extends Pick<Database, 'subscribeToWrites'> {
  backups: BackupRepository;
  callLists: CallListRepository;
  calls: CallRepository;
  exports: ExportRepository;
  settings: SettingsRepository;
  tags: TagRepository;
  tracking: TrackingRepository;
}

export async function openRepositories(connection: SqlConnection): Promise<Repositories> {
  const database = await openDatabase(connection);
  return {
    backups: createBackupRepository(database),
    callLists: createCallListRepository(database),
    calls: createCallRepository(database),
    exports: createExportRepository(database),
    settings: createSettingsRepository(database),
    tags: createTagRepository(database),
    tracking: createTrackingRepository(database),
    subscribeToWrites: database.subscribeToWrites,
  };
}
