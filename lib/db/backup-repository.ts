import { eq, getTableColumns, sql } from 'drizzle-orm';
import { mapInBatches } from '@/lib/batches';
import type { ProgressListener } from '@/lib/batches';
import type { Call } from '@/lib/calls/call';
import { buildInserts, buildUpserts } from '@/lib/db/bulk-sql';
import {
  buildCallImportInserts,
  selectImportPage,
  selectImportsInRanges,
} from '@/lib/db/call-import-rows';
import type { ImportInRange, SourceKeyRange } from '@/lib/db/call-import-rows';
import { buildCallRowUpserts, buildTagLinkReplacements, sortCallsById } from '@/lib/db/call-rows';
import type { Database } from '@/lib/db/database';
import { callsTable } from '@/lib/db/schema/calls';
import { excludedContactsTable, settingsTable, workHoursTable } from '@/lib/db/schema/settings';
import { clientNumbersTable, tagsTable } from '@/lib/db/schema/tags';
import { buildClientNumberUpserts, buildTagUpserts } from '@/lib/db/tag-rows';
import type { ExcludedContact } from '@/lib/settings/excluded-contact';
import type { Settings } from '@/lib/settings/settings';
import type { WorkHours } from '@/lib/settings/work-hours';
import type { ClientNumber, Tag } from '@/lib/tags/tag';
import type { CallImport } from '@/lib/tracking/call-import';

/** The rows that a restore inserts or overwrites. */
export interface RestoreChanges {
  settings: Partial<Settings>;
  workHours: WorkHours[];
  tags: Tag[];
  clientNumbers: ClientNumber[];
  excludedContacts: ExcludedContact[];
  calls: Call[];
  callImports: CallImport[];
}

export interface BackupRepository {
  listClientNumbers(): Promise<ClientNumber[]>;
  /** Returns one page, ordered by `sourceKey`. */
  listCallImports(afterSourceKey: string, limit: number): Promise<CallImport[]>;
  listImportsInRanges(ranges: SourceKeyRange[]): Promise<ImportInRange[]>;
  /** Returns the `createdAt` of the call that was stored first, or null if there is none. */
  findFirstCallStoredAt(): Promise<number | null>;
  /** One transaction. `onProgress` covers building its statements, which precedes it. */
  applyRestore(changes: RestoreChanges, onProgress: ProgressListener): Promise<void>;
}

export function createBackupRepository({ orm, executeBatch }: Database): BackupRepository {
  return {
    listClientNumbers: async () =>
      orm
        .select(getTableColumns(clientNumbersTable))
        .from(clientNumbersTable)
        .innerJoin(tagsTable, eq(tagsTable.id, clientNumbersTable.tagId))
        .where(eq(tagsTable.kind, 'client'))
        .orderBy(clientNumbersTable.phoneNumberE164),

    listCallImports: (afterSourceKey, limit) => selectImportPage(orm, afterSourceKey, limit),

    listImportsInRanges: (ranges) => selectImportsInRanges(orm, ranges),

    async findFirstCallStoredAt() {
      const [firstCall] = await orm
        .select({ createdAt: callsTable.createdAt })
        .from(callsTable)
        .orderBy(sql`rowid`)
        .limit(1);
      return firstCall?.createdAt ?? null;
    },

    async applyRestore(changes, onProgress) {
      const callStatements = await mapInBatches(
        changes.calls,
        (calls) => buildCallRowUpserts(orm, calls),
        onProgress,
      );
      const linkStatements = await mapInBatches(sortCallsById(changes.calls), (calls) =>
        buildTagLinkReplacements(orm, calls),
      );
      const importStatements = await mapInBatches(changes.callImports, (callImports) =>
        buildCallImportInserts(orm, callImports),
      );
      await executeBatch([
        orm.update(settingsTable).set(changes.settings),
        ...buildUpserts(orm, workHoursTable, changes.workHours, workHoursTable.weekday),
        ...buildTagUpserts(orm, changes.tags),
        ...buildClientNumberUpserts(orm, changes.clientNumbers),
        ...buildInserts(orm, excludedContactsTable, changes.excludedContacts),
        ...callStatements,
        ...linkStatements,
        ...importStatements,
      ]);
    },
  };
}
