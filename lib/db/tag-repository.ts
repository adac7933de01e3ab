import { eq, sql } from 'drizzle-orm';
import { matchAnyValue } from '@/lib/db/bulk-sql';
import type { Database } from '@/lib/db/database';
import { clientNumbersTable, tagCallCountsTable, tagsTable } from '@/lib/db/schema/tags';
import {
  buildClientNumberUpserts,
  buildTagUpserts,
  selectTags,
  TAG_COLUMNS,
} from '@/lib/db/tag-rows';
import type { ClientNumber, Tag, TagUsage } from '@/lib/tags/tag';
import { createNameKey } from '@/lib/text';

export interface TagRepository {
  /** Returns every tag, ordered by name. */
  listTagUsages(): Promise<TagUsage[]>;
  /** Omits ids that are not stored. */
  listTagsById(tagIds: string[]): Promise<Tag[]>;
  countTags(): Promise<number>;
  /** Ignores case, spacing and Unicode form. */
  findTagByName(name: string): Promise<Tag | null>;
  /** Maps each of `phoneNumbersE164` that is linked to a client to that client. */
  findClientsByNumber(phoneNumbersE164: string[]): Promise<Map<string, Tag>>;
  /** Inserts or overwrites. */
  saveTags(tags: Tag[]): Promise<void>;
  /** Replaces each number's previous client. */
  saveClientNumbers(clientNumbers: ClientNumber[]): Promise<void>;
  /** Also removes the tag from its calls and numbers. */
  deleteTag(tagId: string): Promise<void>;
}

export function createTagRepository({ orm, executeBatch }: Database): TagRepository {
  return {
    async listTagUsages() {
      return orm
        .select({
          tag: TAG_COLUMNS,
          callCount: sql<number>`coalesce(${tagCallCountsTable.callCount}, 0)`,
          numberCount: orm.$count(clientNumbersTable, eq(clientNumbersTable.tagId, tagsTable.id)),
        })
        .from(tagsTable)
        .leftJoin(tagCallCountsTable, eq(tagCallCountsTable.tagId, tagsTable.id))
        .orderBy(tagsTable.nameKey);
    },

    listTagsById: (tagIds) => selectTags(orm, matchAnyValue(tagsTable.id, tagIds)),

    countTags: async () => orm.$count(tagsTable),

    async findTagByName(name) {
      const [tag] = await selectTags(orm, eq(tagsTable.nameKey, createNameKey(name)));
      return tag ?? null;
    },

    async findClientsByNumber(phoneNumbersE164) {
      const rows = await orm
        .select({ phoneNumberE164: clientNumbersTable.phoneNumberE164, client: TAG_COLUMNS })
        .from(clientNumbersTable)
        .innerJoin(tagsTable, eq(tagsTable.id, clientNumbersTable.tagId))
        .where(matchAnyValue(clientNumbersTable.phoneNumberE164, phoneNumbersE164));
      return new Map(rows.map((row) => [row.phoneNumberE164, row.client]));
    },

    saveTags: (tags) => executeBatch(buildTagUpserts(orm, tags)),

    saveClientNumbers: (clientNumbers) =>
      executeBatch(buildClientNumberUpserts(orm, clientNumbers)),

    async deleteTag(tagId) {
      await orm.delete(tagsTable).where(eq(tagsTable.id, tagId));
    },
  };
}
