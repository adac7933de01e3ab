import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { ROUNDING_OPTIONS } from '@/lib/billing/billing';
import type { RoundingMinutes } from '@/lib/billing/billing';
import { defineCheck, defineEnumCheck, LOCAL_TIME_GLOB } from '@/lib/db/constraints';
import { APPEARANCES } from '@/lib/settings/settings';
import { WEEKDAYS } from '@/lib/time/local-time';
import type { Weekday } from '@/lib/time/local-time';

/** Has one row, which the first migration inserts. */
export const settingsTable = sqliteTable(
  'settings',
  {
    id: integer('id').primaryKey(),
    reminderEnabled: integer('reminder_enabled', { mode: 'boolean' }).notNull().default(true),
    reminderTime: text('reminder_time').notNull().default('17:30'),
    roundingMinutes: integer('rounding_minutes').$type<RoundingMinutes>().notNull().default(0),
    setupDone: integer('setup_done', { mode: 'boolean' }).notNull().default(false),
    appearance: text('appearance', { enum: APPEARANCES }).notNull().default('system'),
    lockEnabled: integer('lock_enabled', { mode: 'boolean' }).notNull().default(false),
    lastBackupAt: integer('last_backup_at'),
    lastExportOptions: text('last_export_options', { mode: 'json' }),
  },
  () => [
    defineCheck('single_row', 'id = 1'),
    defineCheck('reminder_time_format', `reminder_time GLOB ${LOCAL_TIME_GLOB}`),
    defineEnumCheck('rounding_minutes', ROUNDING_OPTIONS),
    defineEnumCheck('appearance', APPEARANCES),
  ],
);

/** Has one row per weekday, which the first migration inserts. */
export const workHoursTable = sqliteTable(
  'work_hours',
  {
    weekday: integer('weekday').$type<Weekday>().primaryKey(),
    enabled: integer('enabled', { mode: 'boolean' }).notNull(),
    start: text('start_time').notNull().default('09:00'),
    end: text('end_time').notNull().default('17:00'),
  },
  () => [
    defineEnumCheck('weekday', WEEKDAYS),
    defineCheck('start_time_format', `start_time GLOB ${LOCAL_TIME_GLOB}`),
    defineCheck('end_time_format', `end_time GLOB ${LOCAL_TIME_GLOB}`),
    defineCheck('time_order', 'NOT enabled OR end_time > start_time'),
  ],
);

export const excludedContactsTable = sqliteTable('excluded_contacts', {
  id: text('id').primaryKey(),
  phoneNumberE164: text('phone_number_e164').notNull().unique(),
  label: text('label').notNull(),
});
