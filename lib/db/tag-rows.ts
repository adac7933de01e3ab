import { getTableColumns } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { buildUpserts } from '@/lib/db/bulk-sql';
import type { Orm, Statement } from '@/lib/db/database';
import { clientNumbersTable, tagsTable } from '@/lib/db/schema/tags';
import type { ClientNumber, Tag } from '@/lib/tags/tag';
import { createNameKey } from '@/lib/text';

const { nameKey, ...tagColumns } = getTableColumns(tagsTable);
export const TAG_COLUMNS = tagColumns;

/** Orders by kind (clients, projects, services), then by name. */
export function selectTags(orm: Orm, condition?: SQL): Promise<Tag[]> {
  return orm
    .select(TAG_COLUMNS)
    .from(tagsTable)
    .where(condition)
    .orderBy(tagsTable.kind, nameKey)
    .execute();
}

export function buildTagUpserts(orm: Orm, tags: Tag[]): Statement[] {
  const rows = tags.map((tag) => ({ ...tag, nameKey: createNameKey(tag.name) }));
  return buildUpserts(orm, tagsTable, rows, tagsTable.id);
}

export function buildClientNumberUpserts(orm: Orm, clientNumbers: ClientNumber[]): Statement[] {
  return buildUpserts(orm, clientNumbersTable, clientNumbers, clientNumbersTable.phoneNumberE164);
}
