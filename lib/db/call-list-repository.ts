import { and, count, desc, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { BillingInput } from '@/lib/billing/billing';
import type { Call } from '@/lib/calls/call';
import type { CallFilter } from '@/lib/calls/call-filter';
import { buildCallCondition } from '@/lib/db/call-filter-sql';
import { attachTags, CALL_COLUMNS } from '@/lib/db/call-rows';
import type { Database } from '@/lib/db/database';
import { callCountsTable, callsTable } from '@/lib/db/schema/calls';

/** A position in a list. `localDate` sorts first, so a day stays together across time zones. */
export type CallCursor = Pick<Call, 'localDate' | 'startedAt' | 'id'>;

export interface PageRequest {
  limit: number;
  /** The last call of the previous page. */
  after?: CallCursor;
}

export interface CallCounts {
  totalCount: number;
  pendingCount: number;
  /** Pending calls, plus billable calls that are not completed. */
  reviewCount: number;
}

export type BillingRow = BillingInput & Pick<Call, 'localDate'>;

/** Reads the calls that match a filter. */
export interface CallListRepository {
  /** Returns one page, newest first. */
  listCalls(filter: CallFilter, page: PageRequest): Promise<Call[]>;
  /** Returns only the fields that totals need, in no particular order. */
  listBillingRows(filter: CallFilter): Promise<BillingRow[]>;
  /** Stops counting at `limit`. */
  countCalls(filter: CallFilter, limit: number): Promise<number>;
  getCallCounts(): Promise<CallCounts>;
}

const { localDate, startedAt, id } = callsTable;

const BILLING_COLUMNS = {
  localDate,
  status: callsTable.status,
  durationSec: callsTable.durationSec,
  billedDurationSec: callsTable.billedDurationSec,
  completedRoundingMinutes: callsTable.completedRoundingMinutes,
  completedRateMinor: callsTable.completedRateMinor,
  completedCurrency: callsTable.completedCurrency,
  tagIds: CALL_COLUMNS.tagIds,
};

function matchOlderCalls(cursor: CallCursor): SQL {
  return sql`(${localDate}, ${startedAt}, ${id}) < (${cursor.localDate}, ${cursor.startedAt}, ${cursor.id})`;
}

function sumCallCounts(rows: { callCount: number }[]): number {
  return rows.reduce((total, row) => total + row.callCount, 0);
}

export function createCallListRepository({ orm }: Database): CallListRepository {
  return {
    async listCalls(filter, { limit, after }) {
      const rows = await orm
        .select(CALL_COLUMNS)
        .from(callsTable)
        .where(and(after && matchOlderCalls(after), buildCallCondition(filter)))
        .orderBy(desc(localDate), desc(startedAt), desc(id))
        .limit(limit);
      return attachTags(orm, rows);
    },

    async listBillingRows(filter) {
      const rows = await orm
        .select(BILLING_COLUMNS)
        .from(callsTable)
        .where(buildCallCondition(filter));
      return attachTags(orm, rows);
    },

    async countCalls(filter, limit) {
      const matches = orm
        .select({ id })
        .from(callsTable)
        .where(buildCallCondition(filter))
        .limit(limit)
        .as('matches');
      return sumCallCounts(await orm.select({ callCount: count() }).from(matches));
    },

    async getCallCounts() {
      const rows = await orm.select().from(callCountsTable);
      const pendingCount = sumCallCounts(rows.filter((row) => row.status === 'pending'));
      const uncompletedRows = rows.filter((row) => row.status === 'billable' && !row.completed);
      return {
        totalCount: sumCallCounts(rows),
        pendingCount,
        reviewCount: pendingCount + sumCallCounts(uncompletedRows),
      };
    },
  };
}
