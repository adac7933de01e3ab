import type { Database } from '@/lib/db/database';
import { settingsTable } from '@/lib/db/schema/settings';

export interface ExportRepository {
  getLastOptions(): Promise<unknown>;
}

export function createExportRepository({ orm }: Database): ExportRepository {
  return {
    async getLastOptions() {
      const [settings] = await orm.select().from(settingsTable);
      return settings?.lastExportOptions ?? null;
    },
  };
}
