import type { Runtime } from '@/lib/runtime';

/** What a backup made now would contain. */
export interface BackupContents {
  callCount: number;
  tagCount: number;
  excludedContactCount: number;
}

export async function countBackupContents({ repositories }: Runtime): Promise<BackupContents> {
  return {
    callCount: (await repositories.callLists.getCallCounts()).totalCount,
    tagCount: await repositories.tags.countTags(),
    excludedContactCount: (await repositories.settings.listExcludedContacts()).length,
  };
}
