import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { defineCheck } from '@/lib/db/constraints';
import { callsTable } from '@/lib/db/schema/calls';

/**
 * One row per tracked call. It outlives the call, so that a deleted call never returns.
 * The three times are the `EntryWindow` of a call tracked from events alone, and otherwise null.
 */
export const callImportsTable = sqliteTable(
  'call_imports',
  {
    sourceKey: text('source_key').primaryKey(),
    callId: text('call_id').references(() => callsTable.id, { onDelete: 'set null' }),
    firstEventAt: integer('first_event_at'),
    earliestEntryAt: integer('earliest_entry_at'),
    latestEntryAt: integer('latest_entry_at'),
  },
  (table) => [
    index('call_imports_by_call').on(table.callId),
    index('call_imports_by_first_event').on(table.firstEventAt),
    defineCheck(
      'entry_window_is_complete',
      '(first_event_at IS NULL) + (earliest_entry_at IS NULL) + (latest_entry_at IS NULL) IN (0, 3)',
    ),
  ],
);

/** Has one row, which the first migration inserts. It belongs to the phone, not to a backup. */
export const trackingStateTable = sqliteTable(
  'tracking_state',
  {
    id: integer('id').primaryKey(),
    trackingStartedAt: integer('tracking_started_at'),
    journalCursor: integer('journal_cursor').notNull().default(0),
    lastIdleAt: integer('last_idle_at'),
    callLogReadAt: integer('call_log_read_at'),
  },
  () => [defineCheck('single_row', 'id = 1')],
);
