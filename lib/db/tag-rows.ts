import { getTableColumns, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { buildUpserts } from '@/lib/db/bulk-sql';
import type { Orm, Statement } from '@/lib/db/database';
import { selectAsJson } from '@/lib/db/json-selection';
import { clientNumbersTable, tagsTable } from '@/lib/db/schema/tags';
import type { ClientNumber, Tag } from '@/lib/tags/tag';
import { createNameKey } from '@/lib/text';

const { nameKey, ...tagColumns } = getTableColumns(tagsTable);
export const TAG_SELECTION = selectAsJson(tagColumns);

/** Orders by kind (clients, projects, services), then by name. */
export async function selectTags(orm: Orm, condition?: SQL): Promise<Tag[]> {
  const rows = await orm
    .select({ tag: TAG_SELECTION })
    .from(tagsTable)
    .where(condition)
    .orderBy(tagsTable.kind, nameKey);
  return rows.map((row) => row.tag);
}

export function buildTagUpserts(orm: Orm, tags: Tag[]): Statement[] {
  const rows = tags.map((tag) => ({ ...tag, nameKey: createNameKey(tag.name) }));
  return buildUpserts(orm, tagsTable, rows, tagsTable.id);
}

export function buildClientNumberUpserts(orm: Orm, clientNumbers: ClientNumber[]): Statement[] {
  return buildUpserts(orm, clientNumbersTable, clientNumbers, clientNumbersTable.phoneNumberE164);
}

/**
 * Like `buildClientNumberUpserts`, and also gives the client to each number's unmodified calls
 * outside work hours that have none, since Review offers only those with a client.
 */
export function buildClientNumberLinks(orm: Orm, clientNumbers: ClientNumber[]): Statement[] {
  const tagInserts = clientNumbers.map(({ phoneNumberE164, tagId }) =>
    orm.run(sql`insert into call_tags (call_id, tag_id, tag_kind)
      select id, ${tagId}, 'client' from calls
      where phone_number_e164 = ${phoneNumberE164}
        and suppress_reason = 'outside_hours' and not is_user_modified
      on conflict do nothing`),
  );
  return [...buildClientNumberUpserts(orm, clientNumbers), ...tagInserts];
}
