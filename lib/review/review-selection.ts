import { createSectionFilter } from '@/lib/review/review-sections';
import type { ReviewSection } from '@/lib/review/review-sections';
import type { Runtime } from '@/lib/runtime';

export function listSectionCallIds(
  { repositories, clock }: Runtime,
  section: ReviewSection,
): Promise<string[]> {
  return repositories.callLists.listCallIds(createSectionFilter(section, clock));
}

/**
 * Returns what "Select all" selects: the calls that the reminder counts. The calls outside work
 * hours join them only if `selectedIds` has one, so that none is billed by accident.
 */
export async function listSelectAllIds(
  runtime: Runtime,
  selectedIds: ReadonlySet<string>,
): Promise<string[]> {
  const pendingIds = await listSectionCallIds(runtime, 'pending');
  const billableIds = await listSectionCallIds(runtime, 'billable');
  const suppressedIds = await listSectionCallIds(runtime, 'suppressed');
  const includesSuppressed = suppressedIds.some((callId) => selectedIds.has(callId));
  return [...pendingIds, ...billableIds, ...(includesSuppressed ? suppressedIds : [])];
}
