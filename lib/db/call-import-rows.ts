import { gt, sql } from 'drizzle-orm';
import { buildInserts, buildInsertsIfAbsent } from '@/lib/db/bulk-sql';
import type { Orm, Statement } from '@/lib/db/database';
import { callImportsTable } from '@/lib/db/schema/tracking';
import { createDeletionKey } from '@/lib/tracking/call-import';
import type { CallImport } from '@/lib/tracking/call-import';

/** Includes both ends. */
export interface SourceKeyRange {
  /** The call of the backup file that the range belongs to. */
  recordId: string | null;
  fromKey: string;
  toKey: string;
}

/** A stored import, with the `recordId` of the range that contains its key. */
export type ImportInRange = Pick<CallImport, 'sourceKey' | 'callId'> &
  Pick<SourceKeyRange, 'recordId'>;

const { sourceKey, callId } = callImportsTable;
const NO_ENTRY_WINDOW = { firstEventAt: null, earliestEntryAt: null, latestEntryAt: null };

function convertImportToRow({
  entryWindow,
  ...link
}: CallImport): typeof callImportsTable.$inferSelect {
  return { ...link, ...(entryWindow ?? NO_ENTRY_WINDOW) };
}

/** Fails if a source key is already stored. */
export function buildCallImportInserts(orm: Orm, callImports: CallImport[]): Statement[] {
  return buildInserts(orm, callImportsTable, callImports.map(convertImportToRow));
}

/** Marks `callIds` as deleted, and skips those that are already marked. */
export function buildDeletionInserts(orm: Orm, callIds: string[]): Statement[] {
  const rows = callIds.map((id) =>
    convertImportToRow({ sourceKey: createDeletionKey(id), callId: null, entryWindow: null }),
  );
  return buildInsertsIfAbsent(orm, callImportsTable, rows);
}

export async function selectImportPage(
  orm: Orm,
  afterSourceKey: string,
  limit: number,
): Promise<CallImport[]> {
  const rows = await orm
    .select()
    .from(callImportsTable)
    .where(gt(sourceKey, afterSourceKey))
    .orderBy(sourceKey)
    .limit(limit);
  return rows.map(({ firstEventAt, earliestEntryAt, latestEntryAt, ...link }) => {
    const hasWindow = firstEventAt !== null && earliestEntryAt !== null && latestEntryAt !== null;
    return {
      ...link,
      entryWindow: hasWindow ? { firstEventAt, earliestEntryAt, latestEntryAt } : null,
    };
  });
}

export async function selectImportsInRanges(
  orm: Orm,
  ranges: SourceKeyRange[],
): Promise<ImportInRange[]> {
  const bounds = ranges.map(({ fromKey, toKey }) => [fromKey, toKey]);
  // A cross join fixes the loop order, so each range is one search of the primary key.
  const rows = await orm
    .select({ rangeIndex: sql<number>`key`, sourceKey, callId })
    .from(sql`json_each(${JSON.stringify(bounds)})`)
    .crossJoin(callImportsTable)
    .where(sql`${sourceKey} between value ->> 0 and value ->> 1`);
  return rows.map(({ rangeIndex, ...storedImport }) => ({
    ...storedImport,
    recordId: ranges[rangeIndex]?.recordId ?? null,
  }));
}
