import type { Database } from '@/lib/db/database';
import { selectTags } from '@/lib/db/tag-rows';
import type { Tag } from '@/lib/tags/tag';

export interface BackupRepository {
  listTags(): Promise<Tag[]>;
}

export function createBackupRepository({ orm }: Database): BackupRepository {
  return { listTags: () => selectTags(orm) };
}
