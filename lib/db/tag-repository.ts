import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import { matchAnyValue } from '@/lib/db/bulk-sql';
import type { Database, Statement } from '@/lib/db/database';
import { callsTable } from '@/lib/db/schema/calls';
import {
  callTagsTable,
  clientNumbersTable,
  tagCallCountsTable,
  tagsTable,
} from '@/lib/db/schema/tags';
import {
  buildClientNumberLinks,
  buildTagUpserts,
  selectTags,
  TAG_SELECTION,
} from '@/lib/db/tag-rows';
import type { ClientNumber, Tag, TagUsage } from '@/lib/tags/tag';
import { createNameKey } from '@/lib/text';

export interface TagRepository {
  listTags(): Promise<Tag[]>;
  /** Returns every tag with its counts, ordered by name. */
  listTagUsages(): Promise<TagUsage[]>;
  findTagUsage(tagId: string): Promise<TagUsage | null>;
  /** Omits ids that are not stored. */
  listTagsById(tagIds: string[]): Promise<Tag[]>;
  countTags(): Promise<number>;
  /** Ignores case, spacing and Unicode form. */
  findTagByName(name: string): Promise<Tag | null>;
  /** Maps each of `phoneNumbersE164` that is linked to a client to that client. */
  findClientsByNumber(phoneNumbersE164: string[]): Promise<Map<string, Tag>>;
  /** Returns the numbers that are linked to the client `tagId`, in E.164 and in order. */
  listClientNumbers(tagId: string): Promise<string[]>;
  countCompletedCallsWithoutRate(tagId: string): Promise<number>;
  /** Inserts or overwrites. */
  saveTags(tags: Tag[]): Promise<void>;
  /**
   * Overwrites `tag`, and unlinks its numbers unless it is a client. `shouldBackfillRate` also
   * stores its rate on those of its completed calls that have none.
   */
  updateTag(tag: Tag, options: { shouldBackfillRate: boolean }): Promise<void>;
  /** Replaces each number's previous client. */
  saveClientNumbers(clientNumbers: ClientNumber[]): Promise<void>;
  deleteClientNumber(clientNumber: ClientNumber): Promise<void>;
  /** Also removes the tag from its calls and numbers. */
  deleteTag(tagId: string): Promise<void>;
}

export function createTagRepository({ orm, executeBatch }: Database): TagRepository {
  async function selectTagUsages(condition?: SQL): Promise<TagUsage[]> {
    return orm
      .select({
        tag: TAG_SELECTION,
        callCount: sql<number>`coalesce(${tagCallCountsTable.callCount}, 0)`,
        numberCount: orm.$count(clientNumbersTable, eq(clientNumbersTable.tagId, tagsTable.id)),
      })
      .from(tagsTable)
      .leftJoin(tagCallCountsTable, eq(tagCallCountsTable.tagId, tagsTable.id))
      .where(condition)
      .orderBy(tagsTable.nameKey);
  }

  function matchCompletedCallsWithoutRate(tagId: string): SQL | undefined {
    const taggedCallIds = orm
      .select({ callId: callTagsTable.callId })
      .from(callTagsTable)
      .where(eq(callTagsTable.tagId, tagId));
    return and(
      inArray(callsTable.id, taggedCallIds),
      eq(callsTable.completed, true),
      isNull(callsTable.completedRateMinor),
    );
  }

  function buildRateBackfill(client: Tag): Statement {
    return orm
      .update(callsTable)
      .set({
        completedRateMinor: client.hourlyRateMinor,
        completedCurrency: client.currency,
        isUserModified: true,
        updatedAt: client.updatedAt,
      })
      .where(matchCompletedCallsWithoutRate(client.id));
  }

  return {
    listTags: () => selectTags(orm),

    listTagUsages: () => selectTagUsages(),

    async findTagUsage(tagId) {
      const [usage] = await selectTagUsages(eq(tagsTable.id, tagId));
      return usage ?? null;
    },

    listTagsById: (tagIds) => selectTags(orm, matchAnyValue(tagsTable.id, tagIds)),

    countTags: async () => orm.$count(tagsTable),

    async findTagByName(name) {
      const [tag] = await selectTags(orm, eq(tagsTable.nameKey, createNameKey(name)));
      return tag ?? null;
    },

    async findClientsByNumber(phoneNumbersE164) {
      const rows = await orm
        .select({ phoneNumberE164: clientNumbersTable.phoneNumberE164, client: TAG_SELECTION })
        .from(clientNumbersTable)
        .innerJoin(tagsTable, eq(tagsTable.id, clientNumbersTable.tagId))
        .where(matchAnyValue(clientNumbersTable.phoneNumberE164, phoneNumbersE164));
      return new Map(rows.map((row) => [row.phoneNumberE164, row.client]));
    },

    async listClientNumbers(tagId) {
      const rows = await orm
        .select()
        .from(clientNumbersTable)
        .where(eq(clientNumbersTable.tagId, tagId))
        .orderBy(clientNumbersTable.phoneNumberE164);
      return rows.map((row) => row.phoneNumberE164);
    },

    countCompletedCallsWithoutRate: async (tagId) =>
      orm.$count(callsTable, matchCompletedCallsWithoutRate(tagId)),

    saveTags: (tags) => executeBatch(buildTagUpserts(orm, tags)),

    async updateTag(tag, { shouldBackfillRate }) {
      const statements = buildTagUpserts(orm, [tag]);
      if (tag.kind !== 'client') {
        statements.push(orm.delete(clientNumbersTable).where(eq(clientNumbersTable.tagId, tag.id)));
      }
      if (shouldBackfillRate) statements.push(buildRateBackfill(tag));
      await executeBatch(statements);
    },

    saveClientNumbers: (clientNumbers) => executeBatch(buildClientNumberLinks(orm, clientNumbers)),

    async deleteClientNumber({ phoneNumberE164, tagId }) {
      await orm
        .delete(clientNumbersTable)
        .where(
          and(
            eq(clientNumbersTable.phoneNumberE164, phoneNumberE164),
            eq(clientNumbersTable.tagId, tagId),
          ),
        );
    },

    async deleteTag(tagId) {
      await orm.delete(tagsTable).where(eq(tagsTable.id, tagId));
    },
  };
}
