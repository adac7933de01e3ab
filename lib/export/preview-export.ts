import { calculateTotals } from '@/lib/billing/billing';
import type { BillingTotals } from '@/lib/billing/billing';
import type { CallFilter } from '@/lib/calls/call-filter';
import { createExportFilter, MAX_CALL_COUNTS } from '@/lib/export/export-options';
import type { ExportFormat, ExportOptions } from '@/lib/export/export-options';
import type { Runtime } from '@/lib/runtime';

export interface ExportPreview {
  format: ExportFormat;
  /** Null when more calls match than the limit of `format`. */
  totals: BillingTotals | null;
}

/** Counts without loading rows. Returns null when the count is over the format's limit. */
export async function countExportCalls(
  { repositories }: Runtime,
  options: ExportOptions,
): Promise<number | null> {
  const maxCallCount = MAX_CALL_COUNTS[options.format];
  const filter = createExportFilter(options);
  const callCount = await repositories.callLists.countCalls(filter, maxCallCount + 1);
  return callCount > maxCallCount ? null : callCount;
}

export async function previewExport(
  runtime: Runtime,
  options: ExportOptions,
): Promise<ExportPreview> {
  const { format } = options;
  if ((await countExportCalls(runtime, options)) === null) return { format, totals: null };

  const { callLists, settings } = runtime.repositories;
  const { roundingMinutes } = await settings.getSettings();
  const rows = await callLists.listBillingRows(createExportFilter(options));
  return { format, totals: calculateTotals(rows, roundingMinutes) };
}

/** Counts the pending calls that a workbook leaves out, and could include once they are decided. */
export async function countOmittedPendingCalls(
  { repositories }: Runtime,
  { format, dateRange, statuses, tagIds, minDurationSec, completedOnly }: ExportOptions,
): Promise<number> {
  const includesPendingCalls = statuses.includes('pending') && !completedOnly;
  if (format === 'pdf' || includesPendingCalls || !statuses.includes('billable')) return 0;
  return repositories.callLists.countCalls(
    { dateRange, statuses: ['pending'], tagIds, minDurationSec },
    MAX_CALL_COUNTS.xlsx,
  );
}

/** Counts the billable calls of the chosen dates and tags that the other filters leave out. */
export async function countOmittedBillableCalls(
  { repositories: { callLists } }: Runtime,
  options: ExportOptions,
): Promise<number> {
  const { format, dateRange, statuses, tagIds } = options;
  if (format === 'pdf') return 0;

  function countBillableCalls(filter: CallFilter): Promise<number> {
    return callLists.countCalls({ ...filter, statuses: ['billable'] }, MAX_CALL_COUNTS.xlsx);
  }

  const includedCount = statuses.includes('billable')
    ? await countBillableCalls(createExportFilter(options))
    : 0;
  return (await countBillableCalls({ dateRange, tagIds })) - includedCount;
}
