import { and, between, desc, eq, gt, inArray, lt } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Call, CallTimes } from '@/lib/calls/call';
import { matchAnyValue } from '@/lib/db/bulk-sql';
import { buildDeletionInserts } from '@/lib/db/call-import-rows';
import { attachTags, buildCallUpserts, CALL_COLUMNS } from '@/lib/db/call-rows';
import type { Database } from '@/lib/db/database';
import { callsTable } from '@/lib/db/schema/calls';
import { callTagsTable } from '@/lib/db/schema/tags';
import { callImportsTable } from '@/lib/db/schema/tracking';
import { buildClientNumberLinks } from '@/lib/db/tag-rows';
import type { ClientNumber } from '@/lib/tags/tag';
import { addLocalDays } from '@/lib/time/local-time';

/** Covers a 24-hour call plus the 26 hours by which two calls' UTC offsets can differ. */
const OVERLAP_MARGIN_DAYS = 3;
const RECENT_CALL_COUNT = 100;

/** Reads and writes particular calls. Lists are ordered oldest first. */
export interface CallRepository {
  findCall(callId: string): Promise<Call | null>;
  /** Omits ids that are not stored. */
  listCallsById(callIds: string[]): Promise<Call[]>;
  listCallsToPrompt(): Promise<Call[]>;
  /** A call that ends at the instant at which another starts does not overlap it. */
  listOverlappingCalls(times: CallTimes): Promise<Call[]>;
  /** Returns the distinct ids of the clients on the latest calls with `phoneNumberE164`. */
  listRecentClientIds(phoneNumberE164: string): Promise<string[]>;
  /** Inserts or overwrites `calls`, their tag links and `clientNumbers` in one transaction. */
  saveCalls(calls: Call[], clientNumbers?: ClientNumber[]): Promise<void>;
  clearPromptFlags(callIds: string[]): Promise<void>;
  /** Leaves a `call_imports` row for each call, so that neither a sync nor a restore adds it again. */
  deleteCalls(callIds: string[]): Promise<void>;
}

export function createCallRepository({ orm, executeBatch }: Database): CallRepository {
  async function selectCalls(condition: SQL | undefined): Promise<Call[]> {
    const rows = await orm
      .select(CALL_COLUMNS)
      .from(callsTable)
      .where(condition)
      .orderBy(callsTable.startedAt);
    return attachTags(orm, rows);
  }

  return {
    async findCall(callId) {
      const [call] = await selectCalls(eq(callsTable.id, callId));
      return call ?? null;
    },

    async listCallsById(callIds) {
      return callIds.length > 0 ? selectCalls(matchAnyValue(callsTable.id, callIds)) : [];
    },

    listCallsToPrompt: () => selectCalls(eq(callsTable.isPromptPending, true)),

    listOverlappingCalls: ({ startedAt, endedAt, localDate }) =>
      selectCalls(
        and(
          between(
            callsTable.localDate,
            addLocalDays(localDate, -OVERLAP_MARGIN_DAYS),
            addLocalDays(localDate, OVERLAP_MARGIN_DAYS),
          ),
          lt(callsTable.startedAt, endedAt),
          gt(callsTable.endedAt, startedAt),
        ),
      ),

    async listRecentClientIds(phoneNumberE164) {
      const recentCallIds = orm
        .select({ id: callsTable.id })
        .from(callsTable)
        .where(eq(callsTable.phoneNumberE164, phoneNumberE164))
        .orderBy(desc(callsTable.startedAt))
        .limit(RECENT_CALL_COUNT);
      const rows = await orm
        .select({ tagId: callTagsTable.tagId })
        .from(callTagsTable)
        .where(
          and(inArray(callTagsTable.callId, recentCallIds), eq(callTagsTable.tagKind, 'client')),
        );
      return [...new Set(rows.map((row) => row.tagId))];
    },

    saveCalls: (calls, clientNumbers = []) =>
      executeBatch([
        ...buildCallUpserts(orm, calls),
        ...buildClientNumberLinks(orm, clientNumbers),
      ]),

    async clearPromptFlags(callIds) {
      await orm
        .update(callsTable)
        .set({ isPromptPending: false })
        .where(matchAnyValue(callsTable.id, callIds));
    },

    async deleteCalls(callIds) {
      const importRows = await orm
        .select({ callId: callImportsTable.callId })
        .from(callImportsTable)
        .where(matchAnyValue(callImportsTable.callId, callIds));
      const trackedCallIds = new Set(importRows.map((row) => row.callId));
      const untrackedCallIds = callIds.filter((callId) => !trackedCallIds.has(callId));
      await executeBatch([
        orm.delete(callsTable).where(matchAnyValue(callsTable.id, callIds)),
        ...buildDeletionInserts(orm, untrackedCallIds),
      ]);
    },
  };
}
