import { sql } from 'drizzle-orm';
import {
  foreignKey,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';
import { ROUNDING_OPTIONS } from '@/lib/billing/billing';
import type { RoundingMinutes } from '@/lib/billing/billing';
import { defineCheck, defineEnumCheck } from '@/lib/db/constraints';
import { callsTable } from '@/lib/db/schema/calls';
import { MAX_TAG_NAME_LENGTH, TAG_KINDS } from '@/lib/tags/tag';

export const tagsTable = sqliteTable(
  'tags',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    kind: text('kind', { enum: TAG_KINDS }).notNull(),
    colour: text('colour').notNull(),
    hourlyRateMinor: integer('hourly_rate_minor'),
    currency: text('currency'),
    roundingMinutes: integer('rounding_minutes').$type<RoundingMinutes>(),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
    nameKey: text('name_key').notNull(),
  },
  (table) => [
    uniqueIndex('tags_by_name').on(table.nameKey),
    uniqueIndex('tags_by_id_and_kind').on(table.id, table.kind),
    defineEnumCheck('kind', TAG_KINDS),
    defineEnumCheck('rounding_minutes', ROUNDING_OPTIONS),
    defineCheck('name_length', `length(name) BETWEEN 1 AND ${MAX_TAG_NAME_LENGTH}`),
    defineCheck('rate_range', 'hourly_rate_minor >= 0'),
    defineCheck('rate_has_currency', '(hourly_rate_minor IS NULL) = (currency IS NULL)'),
    defineCheck(
      'terms_need_client',
      "kind = 'client' OR (hourly_rate_minor IS NULL AND rounding_minutes IS NULL)",
    ),
  ],
);

/**
 * `tagKind` repeats the tag's kind so that SQLite enforces two rules: a call has at most one
 * client, and a tag's kind is fixed once a call uses it.
 */
export const callTagsTable = sqliteTable(
  'call_tags',
  {
    callId: text('call_id')
      .notNull()
      .references(() => callsTable.id, { onDelete: 'cascade' }),
    tagId: text('tag_id').notNull(),
    tagKind: text('tag_kind', { enum: TAG_KINDS }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.callId, table.tagId] }),
    foreignKey({
      columns: [table.tagId, table.tagKind],
      foreignColumns: [tagsTable.id, tagsTable.kind],
    }).onDelete('cascade'),
    index('call_tags_by_tag').on(table.tagId, table.tagKind),
    uniqueIndex('call_tags_one_client')
      .on(table.callId)
      .where(sql`tag_kind = 'client'`),
  ],
);

/** Maintained by triggers on `call_tags`, so that counting never scans. */
export const tagCallCountsTable = sqliteTable('tag_call_counts', {
  tagId: text('tag_id')
    .primaryKey()
    .references(() => tagsTable.id, { onDelete: 'cascade' }),
  callCount: integer('call_count').notNull(),
});

export const clientNumbersTable = sqliteTable(
  'client_numbers',
  {
    phoneNumberE164: text('phone_number_e164').primaryKey(),
    tagId: text('tag_id')
      .notNull()
      .references(() => tagsTable.id, { onDelete: 'cascade' }),
  },
  (table) => [index('client_numbers_by_tag').on(table.tagId)],
);
