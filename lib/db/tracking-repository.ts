import { and, desc, eq, gt, gte, sql } from 'drizzle-orm';
import type { Call } from '@/lib/calls/call';
import { matchAnyValue } from '@/lib/db/bulk-sql';
import { buildCallImportInserts } from '@/lib/db/call-import-rows';
import { attachTags, buildCallUpserts, CALL_COLUMNS } from '@/lib/db/call-rows';
import type { Database } from '@/lib/db/database';
import { callsTable } from '@/lib/db/schema/calls';
import { callImportsTable, trackingStateTable } from '@/lib/db/schema/tracking';
import type { CallImport } from '@/lib/tracking/call-import';
import type { EntryWindow } from '@/lib/tracking/entry-window';
import type { ManualCall } from '@/lib/tracking/manual-call-matcher';
import type { TrackingState } from '@/lib/tracking/tracking-state';

export interface TrackingRepository {
  getTrackingState(): Promise<TrackingState>;
  /** Returns the newest call that was not entered by hand. */
  findLastTrackedCall(): Promise<Call | null>;
  /** Returns those of `sourceKeys` that have a `call_imports` row. */
  findImportedKeys(sourceKeys: string[]): Promise<Set<string>>;
  /** Returns the stored windows whose first event is at `sinceMs` or later. */
  listImportedWindows(sinceMs: number): Promise<EntryWindow[]>;
  /** Returns the manual calls that end after `sinceMs`. */
  listManualCalls(sinceMs: number): Promise<ManualCall[]>;
  /** Stores its arguments in one transaction, which fails if a source key is already imported. */
  saveTrackedCalls(calls: Call[], callImports: CallImport[], state?: TrackingState): Promise<void>;
}

export function createTrackingRepository({ orm, executeBatch }: Database): TrackingRepository {
  return {
    async getTrackingState() {
      const [row] = await orm.select().from(trackingStateTable);
      if (!row) throw new Error('table tracking_state must have 1 row, found 0');
      const { id, ...state } = row;
      return state;
    },

    async findLastTrackedCall() {
      const rows = await orm
        .select(CALL_COLUMNS)
        .from(callsTable)
        .where(eq(callsTable.source, 'auto'))
        .orderBy(desc(callsTable.endedAt))
        .limit(1);
      const [call] = await attachTags(orm, rows);
      return call ?? null;
    },

    async findImportedKeys(sourceKeys) {
      if (sourceKeys.length === 0) return new Set();
      const rows = await orm
        .select({ sourceKey: callImportsTable.sourceKey })
        .from(callImportsTable)
        .where(matchAnyValue(callImportsTable.sourceKey, sourceKeys));
      return new Set(rows.map((row) => row.sourceKey));
    },

    // The constraint `entry_window_is_complete` makes all three columns non-null together.
    listImportedWindows: async (sinceMs) =>
      orm
        .select({
          firstEventAt: sql<number>`${callImportsTable.firstEventAt}`,
          earliestEntryAt: sql<number>`${callImportsTable.earliestEntryAt}`,
          latestEntryAt: sql<number>`${callImportsTable.latestEntryAt}`,
        })
        .from(callImportsTable)
        .where(gte(callImportsTable.firstEventAt, sinceMs)),

    async listManualCalls(sinceMs) {
      const { phoneNumberE164, rawNumber, startedAt, endedAt } = callsTable;
      return orm
        .select({ phoneNumberE164, rawNumber, startedAt, endedAt })
        .from(callsTable)
        .where(and(eq(callsTable.source, 'manual'), gt(endedAt, sinceMs)));
    },

    saveTrackedCalls(calls, callImports, state) {
      return executeBatch([
        ...buildCallUpserts(orm, calls),
        ...buildCallImportInserts(orm, callImports),
        ...(state ? [orm.update(trackingStateTable).set(state)] : []),
      ]);
    },
  };
}
