import { and, isNotNull } from 'drizzle-orm';
import { buildCallCondition } from '@/lib/db/call-filter-sql';
import type { Database } from '@/lib/db/database';
import { callsTable } from '@/lib/db/schema/calls';
import { settingsTable } from '@/lib/db/schema/settings';
import { tagsTable } from '@/lib/db/schema/tags';
import type { RememberedOptions } from '@/lib/export/remembered-options';
import type { DateRange } from '@/lib/time/local-time';

export interface ExportRepository {
  /** Returns the stored JSON without validating it; null before the first export. */
  getLastOptions(): Promise<unknown>;
  saveLastOptions(options: RememberedOptions): Promise<void>;
  /** Whether a client has a rate, or a call in `dateRange` was completed with one. */
  hasRates(dateRange: DateRange): Promise<boolean>;
}

export function createExportRepository({ orm }: Database): ExportRepository {
  return {
    async getLastOptions() {
      const [settings] = await orm.select().from(settingsTable);
      return settings?.lastExportOptions ?? null;
    },

    async saveLastOptions(options) {
      await orm.update(settingsTable).set({ lastExportOptions: options });
    },

    async hasRates(dateRange) {
      const ratedClientCount = await orm.$count(tagsTable, isNotNull(tagsTable.hourlyRateMinor));
      if (ratedClientCount > 0) return true;

      const ratedCalls = await orm
        .select({ id: callsTable.id })
        .from(callsTable)
        .where(and(buildCallCondition({ dateRange }), isNotNull(callsTable.completedRateMinor)))
        .limit(1);
      return ratedCalls.length > 0;
    },
  };
}
