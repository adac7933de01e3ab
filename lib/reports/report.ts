import { calculateBilling, calculateTotals } from '@/lib/billing/billing';
import type { Billing, BillingTotals, RoundingMinutes } from '@/lib/billing/billing';
import { sumByCurrency } from '@/lib/billing/money';
import type { CallFilter } from '@/lib/calls/call-filter';
import type { CallListRepository } from '@/lib/db/call-list-repository';
import { getPreviousPeriod, splitPeriod } from '@/lib/reports/report-period';
import type { ReportPeriod } from '@/lib/reports/report-period';
import type { Runtime } from '@/lib/runtime';
import { findClient } from '@/lib/tags/tag';
import type { Tag, TagKind } from '@/lib/tags/tag';
import { yieldToEventLoop } from '@/lib/task-queue';
import type { LocalDate } from '@/lib/time/local-time';

/** Of billable calls only. */
export type ReportTotals = Omit<BillingTotals, 'durationSec'>;

export interface TagTotals extends ReportTotals {
  /** Null for the calls that have no client. */
  tag: Tag | null;
}

/** A day of a week or month, or a month of a year. */
export interface ReportBucket {
  startDate: LocalDate;
  billedSec: number;
}

export interface Report {
  period: ReportPeriod;
  totals: ReportTotals;
  previousTotals: ReportTotals;
  pendingTotals: Pick<BillingTotals, 'callCount' | 'durationSec'>;
  buckets: ReportBucket[];
  /** Longest billed time first. A call counts in full under each of its projects and services. */
  tagTotals: Record<TagKind, TagTotals[]>;
}

interface BilledCall {
  localDate: LocalDate;
  tags: Tag[];
  billing: Billing;
}

/** Reads a year one month at a time, so that the screen stays responsive. */
async function listBilledCalls(
  callLists: CallListRepository,
  period: ReportPeriod,
  defaultRoundingMinutes: RoundingMinutes,
): Promise<BilledCall[]> {
  const dateRanges = period.unit === 'year' ? splitPeriod(period) : [period.dateRange];
  const calls: BilledCall[] = [];
  for (const dateRange of dateRanges) {
    const rows = await callLists.listBillingRows({ dateRange, statuses: ['billable'] });
    for (const row of rows) {
      const billing = calculateBilling(row, defaultRoundingMinutes);
      if (billing) calls.push({ localDate: row.localDate, tags: row.tags, billing });
    }
    if (dateRanges.length > 1 && rows.length > 0) await yieldToEventLoop();
  }
  return calls;
}

function sumBilledSec(calls: BilledCall[]): number {
  return calls.reduce((total, call) => total + call.billing.billedSec, 0);
}

function sumBilledCalls(calls: BilledCall[]): ReportTotals {
  return {
    callCount: calls.length,
    billedSec: sumBilledSec(calls),
    amounts: sumByCurrency(calls.flatMap((call) => call.billing.amount ?? [])),
  };
}

function sumByBucket(calls: BilledCall[], period: ReportPeriod): ReportBucket[] {
  return splitPeriod(period).map(({ from, to }) => ({
    startDate: from,
    billedSec: sumBilledSec(calls.filter(({ localDate }) => from <= localDate && localDate <= to)),
  }));
}

function sumByTag(calls: BilledCall[], kind: TagKind): TagTotals[] {
  const groups = new Map<string | undefined, { tag: Tag | null; calls: BilledCall[] }>();
  for (const call of calls) {
    const tags =
      kind === 'client' ? [findClient(call.tags)] : call.tags.filter((tag) => tag.kind === kind);
    for (const tag of tags) {
      const group = groups.get(tag?.id) ?? { tag, calls: [] };
      group.calls.push(call);
      groups.set(tag?.id, group);
    }
  }
  return [...groups.values()]
    .map((group) => ({ tag: group.tag, ...sumBilledCalls(group.calls) }))
    .sort((first, second) => second.billedSec - first.billedSec);
}

export async function buildReport(
  { repositories }: Runtime,
  period: ReportPeriod,
): Promise<Report> {
  const { callLists, settings } = repositories;
  const { roundingMinutes } = await settings.getSettings();
  const calls = await listBilledCalls(callLists, period, roundingMinutes);
  const previousCalls = await listBilledCalls(
    callLists,
    getPreviousPeriod(period),
    roundingMinutes,
  );
  const pendingRows = await callLists.listBillingRows({
    dateRange: period.dateRange,
    statuses: ['pending'],
  });

  return {
    period,
    totals: sumBilledCalls(calls),
    previousTotals: sumBilledCalls(previousCalls),
    pendingTotals: calculateTotals(pendingRows, roundingMinutes),
    buckets: sumByBucket(calls, period),
    tagTotals: {
      client: sumByTag(calls, 'client'),
      project: sumByTag(calls, 'project'),
      service: sumByTag(calls, 'service'),
    },
  };
}

/** Selects the calls that a row of `Report.tagTotals` sums. */
export function createTagTotalsFilter({ dateRange }: ReportPeriod, tag: Tag | null): CallFilter {
  return {
    dateRange,
    statuses: ['billable'],
    ...(tag ? { tagIds: [tag.id] } : { hasClient: false }),
  };
}
