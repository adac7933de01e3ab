import { getTableColumns, sql } from 'drizzle-orm';
import type { Call } from '@/lib/calls/call';
import { createCallSearchKey } from '@/lib/calls/call-search';
import { buildInserts, buildUpserts, matchAnyValue } from '@/lib/db/bulk-sql';
import type { Orm, Statement } from '@/lib/db/database';
import { selectAsJson } from '@/lib/db/json-selection';
import { callsTable } from '@/lib/db/schema/calls';
import { callTagsTable, tagsTable } from '@/lib/db/schema/tags';
import { selectTags } from '@/lib/db/tag-rows';
import type { Tag } from '@/lib/tags/tag';

export interface TaggedRow<Fields> {
  fields: Fields;
  tagIds: string[];
}

const { searchKey, ...storedCallColumns } = getTableColumns(callsTable);

/** A selection from `calls`. `attachTags` turns its rows into calls. */
export const CALL_COLUMNS = {
  fields: selectAsJson(storedCallColumns),
  tagIds: sql`(select json_group_array(tag_id) from call_tags where call_id = calls.id)`.mapWith(
    (json: string): string[] => JSON.parse(json),
  ),
};

/** Returns each row's `fields` with its tags, in the order of `selectTags`. */
export async function attachTags<Fields>(
  orm: Orm,
  rows: TaggedRow<Fields>[],
): Promise<(Fields & { tags: Tag[] })[]> {
  const usedTagIds = [...new Set(rows.flatMap((row) => row.tagIds))];
  const tags =
    usedTagIds.length > 0 ? await selectTags(orm, matchAnyValue(tagsTable.id, usedTagIds)) : [];
  const indexedTags = new Map(tags.map((tag, index) => [tag.id, { tag, index }]));

  return rows.map(({ fields, tagIds }) => ({
    ...fields,
    tags: tagIds
      .flatMap((tagId) => indexedTags.get(tagId) ?? [])
      .sort((first, second) => first.index - second.index)
      .map(({ tag }) => tag),
  }));
}

export function buildCallRowUpserts(orm: Orm, calls: Call[]): Statement[] {
  const callRows = calls.map((call) => ({ ...call, searchKey: createCallSearchKey(call) }));
  return buildUpserts(orm, callsTable, callRows, callsTable.id);
}

/** In this order, each tag link is inserted next to the previous one in the indexes on `call_id`. */
export function sortCallsById(calls: Call[]): Call[] {
  return [...calls].sort((first, second) => (first.id < second.id ? -1 : 1));
}

export function buildTagLinkReplacements(orm: Orm, calls: Call[]): Statement[] {
  if (calls.length === 0) return [];
  const callIds = calls.map((call) => call.id);
  const linkRows = calls.flatMap((call) =>
    call.tags.map((tag) => ({ callId: call.id, tagId: tag.id, tagKind: tag.kind })),
  );
  return [
    orm.delete(callTagsTable).where(matchAnyValue(callTagsTable.callId, callIds)),
    ...buildInserts(orm, callTagsTable, linkRows),
  ];
}

/** Returns the statements that insert or overwrite `calls` and their tag links. */
export function buildCallUpserts(orm: Orm, calls: Call[]): Statement[] {
  return [
    ...buildCallRowUpserts(orm, calls),
    ...buildTagLinkReplacements(orm, sortCallsById(calls)),
  ];
}
