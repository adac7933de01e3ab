import { eq, getTableColumns } from 'drizzle-orm';
import { buildInsertsIfAbsent, buildUpserts } from '@/lib/db/bulk-sql';
import type { Database } from '@/lib/db/database';
import { excludedContactsTable, settingsTable, workHoursTable } from '@/lib/db/schema/settings';
import type { ExcludedContact } from '@/lib/settings/excluded-contact';
import type { Settings } from '@/lib/settings/settings';
import type { WorkHours } from '@/lib/settings/work-hours';

export interface SettingsRepository {
  getSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** Returns all seven days, Sunday first. */
  listWorkHours(): Promise<WorkHours[]>;
  saveWorkHours(week: WorkHours[]): Promise<void>;
  listExcludedContacts(): Promise<ExcludedContact[]>;
  /** Skips numbers that are already excluded. */
  addExcludedContacts(excludedContacts: ExcludedContact[]): Promise<void>;
  deleteExcludedContact(excludedContactId: string): Promise<void>;
}

const { id, lastExportOptions, ...settingsColumns } = getTableColumns(settingsTable);

export function createSettingsRepository({ orm, executeBatch }: Database): SettingsRepository {
  return {
    async getSettings() {
      const [settings] = await orm.select(settingsColumns).from(settingsTable);
      if (!settings) throw new Error('table settings must have 1 row, found 0');
      return settings;
    },

    async updateSettings(changes) {
      await orm.update(settingsTable).set(changes);
    },

    listWorkHours: async () => orm.select().from(workHoursTable).orderBy(workHoursTable.weekday),

    saveWorkHours: (week) =>
      executeBatch(buildUpserts(orm, workHoursTable, week, workHoursTable.weekday)),

    listExcludedContacts: async () =>
      orm
        .select()
        .from(excludedContactsTable)
        .orderBy(excludedContactsTable.label, excludedContactsTable.phoneNumberE164),

    addExcludedContacts: (excludedContacts) =>
      executeBatch(buildInsertsIfAbsent(orm, excludedContactsTable, excludedContacts)),

    async deleteExcludedContact(excludedContactId) {
      await orm
        .delete(excludedContactsTable)
        .where(eq(excludedContactsTable.id, excludedContactId));
    },
  };
}
