import { and, count, desc, inArray, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { BillingInput } from '@/lib/billing/billing';
import type { Call } from '@/lib/calls/call';
import type { CallFilter } from '@/lib/calls/call-filter';
import { matchAnyValue } from '@/lib/db/bulk-sql';
import { buildCallCondition } from '@/lib/db/call-filter-sql';
import { attachTags, CALL_COLUMNS } from '@/lib/db/call-rows';
import type { TaggedRow } from '@/lib/db/call-rows';
import type { Database } from '@/lib/db/database';
import { selectAsJson } from '@/lib/db/json-selection';
import { callCountsTable, callsTable } from '@/lib/db/schema/calls';
import { callTagsTable, tagCallCountsTable } from '@/lib/db/schema/tags';
import type { LocalDate } from '@/lib/time/local-time';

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

export interface DayTotal {
  localDate: LocalDate;
  callCount: number;
  durationSec: number;
}

export type BillingRow = BillingInput & Pick<Call, 'localDate'>;

/** Reads the calls that match a filter. */
export interface CallListRepository {
  /** Returns one page, newest first. */
  listCalls(filter: CallFilter, page: PageRequest): Promise<Call[]>;
  /** Returns only the fields that totals need, in no particular order. */
  listBillingRows(filter: CallFilter): Promise<BillingRow[]>;
  /** Returns the id of every match, in no particular order. */
  listCallIds(filter: CallFilter): Promise<string[]>;
  /** Returns the totals of each of `localDates` that has a match, newest first. */
  listDayTotals(filter: CallFilter, localDates: LocalDate[]): Promise<DayTotal[]>;
  /** Stops counting at `limit`. */
  countCalls(filter: CallFilter, limit: number): Promise<number>;
  getCallCounts(): Promise<CallCounts>;
}

const { localDate, startedAt, id } = callsTable;
const NEWEST_FIRST = [desc(localDate), desc(startedAt), desc(id)];
const ROW_ID = sql`rowid`;

/** Up to this many calls, sorting a tag's calls is quicker than finding them in date order. */
const MAX_SORTED_CALL_COUNT = 3000;

type BillingFields = Omit<BillingRow, 'tags'>;

const BILLING_FIELDS: SQL<BillingFields> = selectAsJson({
  localDate,
  status: callsTable.status,
  durationSec: callsTable.durationSec,
  billedDurationSec: callsTable.billedDurationSec,
  completedRoundingMinutes: callsTable.completedRoundingMinutes,
  completedRateMinor: callsTable.completedRateMinor,
  completedCurrency: callsTable.completedCurrency,
});

/** All matches as one value, which spares a report the cost of each result row. */
const BILLING_ROWS = sql`json_group_array(
  json_object('fields', ${BILLING_FIELDS}, 'tagIds', json(${CALL_COLUMNS.tagIds}))
)`.mapWith((json: string): TaggedRow<BillingFields>[] => JSON.parse(json));

function matchOlderCalls(cursor: CallCursor): SQL {
  return sql`(${localDate}, ${startedAt}, ${id}) < (${cursor.localDate}, ${cursor.startedAt}, ${cursor.id})`;
}

/**
 * SQLite uses one upper bound per index, and prefers a date range's to the cursor's. Ending the
 * range at the cursor keeps a page from scanning all the pages before it.
 */
function buildPageCondition(filter: CallFilter, after?: CallCursor): SQL | undefined {
  if (!after) return buildCallCondition(filter);
  const dateRange =
    filter.dateRange && filter.dateRange.to > after.localDate
      ? { from: filter.dateRange.from, to: after.localDate }
      : filter.dateRange;
  return and(matchOlderCalls(after), buildCallCondition({ ...filter, dateRange }));
}

function sumCallCounts(rows: { callCount: number }[]): number {
  return rows.reduce((total, row) => total + row.callCount, 0);
}

export function createCallListRepository({ orm }: Database): CallListRepository {
  /**
   * Repeats the tag filter in a form that makes SQLite start from the tags' links. Without it, one
   * page of a rarely used tag scans every call.
   */
  async function buildRareTagCondition({
    tagIds,
    dateRange,
  }: CallFilter): Promise<SQL | undefined> {
    if (!tagIds?.length || dateRange) return undefined;
    const tagCounts = await orm
      .select()
      .from(tagCallCountsTable)
      .where(matchAnyValue(tagCallCountsTable.tagId, tagIds));
    if (sumCallCounts(tagCounts) > MAX_SORTED_CALL_COUNT) return undefined;
    return sql`${id} in (select ${callTagsTable.callId} from ${callTagsTable}
      where ${matchAnyValue(callTagsTable.tagId, tagIds)})`;
  }

  return {
    async listCalls(filter, { limit, after }) {
      const rareTagCondition = await buildRareTagCondition(filter);
      // Where SQLite has to sort the matches, the subquery keeps it from reading them in full.
      const pageRowIds = orm
        .select({ rowId: ROW_ID })
        .from(callsTable)
        .where(and(rareTagCondition, buildPageCondition(filter, after)))
        .orderBy(...NEWEST_FIRST)
        .limit(limit);
      const rows = await orm
        .select(CALL_COLUMNS)
        .from(callsTable)
        .where(inArray(ROW_ID, pageRowIds))
        .orderBy(...NEWEST_FIRST);
      return attachTags(orm, rows);
    },

    async listBillingRows(filter) {
      const [result] = await orm
        .select({ rows: BILLING_ROWS })
        .from(callsTable)
        .where(buildCallCondition(filter));
      return attachTags(orm, result?.rows ?? []);
    },

    async listCallIds(filter) {
      const rows = await orm.select({ id }).from(callsTable).where(buildCallCondition(filter));
      return rows.map((row) => row.id);
    },

    async listDayTotals(filter, localDates) {
      return orm
        .select({
          localDate,
          callCount: count(),
          durationSec: sql<number>`sum(${callsTable.durationSec})`,
        })
        .from(callsTable)
        .where(and(matchAnyValue(localDate, localDates), buildCallCondition(filter)))
        .groupBy(localDate)
        .orderBy(desc(localDate));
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
