import { and, between, eq, gte, inArray, not, or, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { CallFilter } from '@/lib/calls/call-filter';
import type { SearchTerm } from '@/lib/calls/call-search';
import { matchAnyValue } from '@/lib/db/bulk-sql';
import { callsTable } from '@/lib/db/schema/calls';
import { callTagsTable } from '@/lib/db/schema/tags';

/** Matches a call that has a tag link for which `linkCondition` holds. */
function matchTagLink(linkCondition: SQL): SQL {
  return sql`exists (select 1 from ${callTagsTable}
    where ${callTagsTable.callId} = ${callsTable.id} and ${linkCondition})`;
}

/** Unlike LIKE, `instr` has no wildcards, so `%` and `_` are plain text. */
function matchSearchTerm({ searchKeys, tagIds }: SearchTerm): SQL | undefined {
  return or(
    ...searchKeys.map((searchKey) => sql`instr(${callsTable.searchKey}, ${searchKey}) > 0`),
    tagIds.length > 0 ? matchTagLink(matchAnyValue(callTagsTable.tagId, tagIds)) : undefined,
  );
}

export function buildCallCondition(filter: CallFilter): SQL | undefined {
  const { dateRange, statuses, completed, suppressReason, tagIds, hasClient, minDurationSec } =
    filter;
  const conditions: SQL[] = [];

  if (dateRange) conditions.push(between(callsTable.localDate, dateRange.from, dateRange.to));
  if (statuses) conditions.push(inArray(callsTable.status, statuses));
  if (completed !== undefined) conditions.push(eq(callsTable.completed, completed));
  if (suppressReason) conditions.push(eq(callsTable.suppressReason, suppressReason));
  if (minDurationSec) conditions.push(gte(callsTable.durationSec, minDurationSec));
  if (tagIds?.length) conditions.push(matchTagLink(matchAnyValue(callTagsTable.tagId, tagIds)));
  if (hasClient !== undefined) {
    const clientCondition = matchTagLink(eq(callTagsTable.tagKind, 'client'));
    conditions.push(hasClient ? clientCondition : not(clientCondition));
  }
  return and(...conditions, ...(filter.searchTerms ?? []).map(matchSearchTerm));
}
