import { calculateTotals } from '@/lib/billing/billing';
import type { BillingTotals } from '@/lib/billing/billing';
import { createCallItem, createHeadingItem } from '@/lib/call-list/list-window';
import type { ListItem, WindowRequest } from '@/lib/call-list/list-window';
import { createSectionFilter, REVIEW_SECTIONS } from '@/lib/review/review-sections';
import type { ReviewSection } from '@/lib/review/review-sections';
import type { Runtime } from '@/lib/runtime';
import { findClient } from '@/lib/tags/tag';

export interface SectionTotals extends BillingTotals {
  noClientCount: number;
}

export interface ReviewHeading {
  section: ReviewSection;
  callCount: number;
  /** What the calls are worth if all are billed. Null above `MAX_TOTALED_CALL_COUNT` calls. */
  totals: SectionTotals | null;
}

/** Totals read every call of a section after each decision, which a large backlog would slow. */
const MAX_TOTALED_CALL_COUNT = 500;

async function countSectionCalls(
  { repositories: { callLists }, clock }: Runtime,
  section: ReviewSection,
): Promise<number> {
  if (section === 'suppressed') {
    return callLists.countCalls(createSectionFilter(section, clock), Number.MAX_SAFE_INTEGER);
  }
  const { pendingCount, reviewCount } = await callLists.getCallCounts();
  return section === 'pending' ? pendingCount : reviewCount - pendingCount;
}

async function readSectionTotals(
  { repositories, clock }: Runtime,
  section: ReviewSection,
): Promise<SectionTotals> {
  const { roundingMinutes } = await repositories.settings.getSettings();
  const rows = await repositories.callLists.listBillingRows(createSectionFilter(section, clock));
  const billableRows = rows.map((row) => ({ ...row, status: 'billable' as const }));
  return {
    ...calculateTotals(billableRows, roundingMinutes),
    noClientCount: rows.filter((row) => !findClient(row.tags)).length,
  };
}

async function readHeading(runtime: Runtime, section: ReviewSection): Promise<ReviewHeading> {
  const callCount = await countSectionCalls(runtime, section);
  const hasTotals = callCount <= MAX_TOTALED_CALL_COUNT;
  return {
    section,
    callCount,
    totals: hasTotals ? await readSectionTotals(runtime, section) : null,
  };
}

/** Returns a page of Review, which continues from one section into the next. */
export async function readReviewItems(
  runtime: Runtime,
  { limit, after }: WindowRequest,
): Promise<ListItem<ReviewHeading>[]> {
  const firstSectionIndex = after
    ? REVIEW_SECTIONS.findIndex((section) => section === after.status)
    : 0;
  const items: ListItem<ReviewHeading>[] = [];
  let remainingCount = limit;

  for (const section of REVIEW_SECTIONS.slice(firstSectionIndex)) {
    if (remainingCount === 0) break;
    const continuesSection = section === after?.status;
    const calls = await runtime.repositories.callLists.listCalls(
      createSectionFilter(section, runtime.clock),
      {
        limit: remainingCount,
        after: continuesSection ? after : undefined,
      },
    );
    if (calls.length > 0 && !continuesSection) {
      items.push(createHeadingItem(section, await readHeading(runtime, section)));
    }
    items.push(...calls.map(createCallItem));
    remainingCount -= calls.length;
  }
  return items;
}
