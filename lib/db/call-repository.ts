import { eq } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Call } from '@/lib/calls/call';
import { matchAnyValue } from '@/lib/db/bulk-sql';
import { attachTags, buildCallUpserts, CALL_COLUMNS } from '@/lib/db/call-rows';
import type { Database } from '@/lib/db/database';
import { callsTable } from '@/lib/db/schema/calls';
import { buildClientNumberUpserts } from '@/lib/db/tag-rows';
import type { ClientNumber } from '@/lib/tags/tag';

/** Reads and writes particular calls. Lists are ordered oldest first. */
export interface CallRepository {
  findCall(callId: string): Promise<Call | null>;
  /** Omits ids that are not stored. */
  listCallsById(callIds: string[]): Promise<Call[]>;
  listCallsToPrompt(): Promise<Call[]>;
  /** Inserts or overwrites `calls`, their tag links and `clientNumbers` in one transaction. */
  saveCalls(calls: Call[], clientNumbers?: ClientNumber[]): Promise<void>;
  clearPromptFlags(callIds: string[]): Promise<void>;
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

    saveCalls: (calls, clientNumbers = []) =>
      executeBatch([
        ...buildCallUpserts(orm, calls),
        ...buildClientNumberUpserts(orm, clientNumbers),
      ]),

    async clearPromptFlags(callIds) {
      await orm
        .update(callsTable)
        .set({ isPromptPending: false })
        .where(matchAnyValue(callsTable.id, callIds));
    },

    async deleteCalls(callIds) {
      await orm.delete(callsTable).where(matchAnyValue(callsTable.id, callIds));
    },
  };
}
