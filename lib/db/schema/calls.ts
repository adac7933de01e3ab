import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ROUNDING_OPTIONS } from '@/lib/billing/billing';
import type { RoundingMinutes } from '@/lib/billing/billing';
import {
  CALL_DIRECTIONS,
  CALL_SOURCES,
  CALL_STATUSES,
  DURATION_ACCURACIES,
  MAX_NOTE_LENGTH,
  SUPPRESS_REASONS,
} from '@/lib/calls/call';
import { defineCheck, defineEnumCheck } from '@/lib/db/constraints';

export const callsTable = sqliteTable(
  'calls',
  {
    id: text('id').primaryKey(),
    phoneNumberE164: text('phone_number_e164'),
    rawNumber: text('raw_number').notNull(),
    contactName: text('contact_name'),
    direction: text('direction', { enum: CALL_DIRECTIONS }).notNull(),
    startedAt: integer('started_at').notNull(),
    endedAt: integer('ended_at').notNull(),
    durationSec: integer('duration_sec').notNull(),
    utcOffsetMinutes: integer('utc_offset_minutes').notNull(),
    localDate: text('local_date').notNull(),
    durationAccuracy: text('duration_accuracy', { enum: DURATION_ACCURACIES }).notNull(),
    billedDurationSec: integer('billed_duration_sec'),
    status: text('status', { enum: CALL_STATUSES }).notNull(),
    suppressReason: text('suppress_reason', { enum: SUPPRESS_REASONS }),
    completed: integer('completed', { mode: 'boolean' }).notNull(),
    completedRoundingMinutes: integer('completed_rounding_minutes').$type<RoundingMinutes>(),
    completedRateMinor: integer('completed_rate_minor'),
    completedCurrency: text('completed_currency'),
    source: text('source', { enum: CALL_SOURCES }).notNull(),
    note: text('note').notNull(),
    isPromptPending: integer('is_prompt_pending', { mode: 'boolean' }).notNull(),
    isUserModified: integer('is_user_modified', { mode: 'boolean' }).notNull(),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
    searchKey: text('search_key').notNull(),
  },
  (table) => [
    index('calls_by_date').on(table.localDate, table.startedAt, table.id),
    index('calls_by_status').on(table.status, table.localDate, table.startedAt, table.id),
    index('calls_by_completion').on(
      table.status,
      table.completed,
      table.localDate,
      table.startedAt,
      table.id,
    ),
    index('calls_by_number').on(table.phoneNumberE164, table.startedAt),
    index('calls_by_prompt').on(table.isPromptPending, table.startedAt),
    index('calls_by_source').on(table.source, table.endedAt),
    defineEnumCheck('direction', CALL_DIRECTIONS),
    defineEnumCheck('duration_accuracy', DURATION_ACCURACIES),
    defineEnumCheck('status', CALL_STATUSES),
    defineEnumCheck('suppress_reason', SUPPRESS_REASONS),
    defineEnumCheck('source', CALL_SOURCES),
    defineEnumCheck('completed_rounding_minutes', ROUNDING_OPTIONS),
    defineCheck('time_order', 'ended_at >= started_at AND duration_sec >= 0'),
    defineCheck('local_date_format', 'local_date IS date(local_date)'),
    defineCheck('billed_duration_range', 'billed_duration_sec >= 0'),
    defineCheck('note_length', `length(note) <= ${MAX_NOTE_LENGTH}`),
    defineCheck('suppressed_has_reason', "(status = 'suppressed') = (suppress_reason IS NOT NULL)"),
    defineCheck('completed_is_decided', "NOT completed OR status IN ('billable', 'not_billable')"),
    defineCheck('completed_has_terms', 'completed = (completed_rounding_minutes IS NOT NULL)'),
    defineCheck('rate_needs_completion', 'completed OR completed_rate_minor IS NULL'),
    defineCheck('rate_range', 'completed_rate_minor >= 0'),
    defineCheck(
      'rate_has_currency',
      '(completed_rate_minor IS NULL) = (completed_currency IS NULL)',
    ),
    defineCheck('prompt_is_pending', "NOT is_prompt_pending OR status = 'pending'"),
  ],
);

/** Maintained by triggers on `calls`, so that counting never scans. */
export const callCountsTable = sqliteTable(
  'call_counts',
  {
    status: text('status', { enum: CALL_STATUSES }).notNull(),
    completed: integer('completed', { mode: 'boolean' }).notNull(),
    callCount: integer('call_count').notNull(),
  },
  (table) => [primaryKey({ columns: [table.status, table.completed] })],
);
