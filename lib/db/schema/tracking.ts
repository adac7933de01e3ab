import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { defineCheck } from '@/lib/db/constraints';
import { callsTable } from '@/lib/db/schema/calls';

/** One row per tracked call. It outlives the call, so that a deleted call never returns. */
export const callImportsTable = sqliteTable(
  'call_imports',
  {
    sourceKey: text('source_key').primaryKey(),
    callId: text('call_id').references(() => callsTable.id, { onDelete: 'set null' }),
  },
  (table) => [index('call_imports_by_call').on(table.callId)],
);

/** Has one row, which the first migration inserts. It belongs to the phone, not to a backup. */
export const trackingStateTable = sqliteTable(
  'tracking_state',
  {
    id: integer('id').primaryKey(),
    trackingStartedAt: integer('tracking_started_at'),
    journalCursor: integer('journal_cursor').notNull().default(0),
    callLogReadAt: integer('call_log_read_at'),
  },
  () => [defineCheck('single_row', 'id = 1')],
);
