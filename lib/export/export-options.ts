import * as z from 'zod';
import { CALL_STATUSES } from '@/lib/calls/call';
import type { CallStatus } from '@/lib/calls/call';
import type { CallFilter } from '@/lib/calls/call-filter';
import { formatCount } from '@/lib/format/count';
import type { DateRange } from '@/lib/time/local-time';

export const EXPORT_FORMATS = ['xlsx', 'pdf'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const MAX_CALL_COUNTS: Record<ExportFormat, number> = { xlsx: 25_000, pdf: 10_000 };
export const UNLOGGED_STATUSES: CallStatus[] = ['pending', 'not_billable', 'suppressed'];
export const MIN_DURATION_OPTIONS_SEC = [0, 15, 30, 60, 120, 180, 300, 360, 600, 900, 1800, 3600];

export const NO_MATCH_MESSAGE = 'No calls match';

export const dateRangeSchema = z
  .object({ from: z.iso.date('Choose a start date'), to: z.iso.date('Choose an end date') })
  .refine(({ from, to }) => from <= to, 'The start date is after the end date');

export const statusesSchema = z.array(z.enum(CALL_STATUSES)).min(1, 'Choose at least one status');

/** The PDF uses only `dateRange`; the fields after it apply to Excel. */
export interface ExportOptions {
  format: ExportFormat;
  dateRange: DateRange;
  statuses: CallStatus[];
  /** Matches a call that has any of these tags. An empty list matches every call. */
  tagIds: string[];
  minDurationSec: number;
  completedOnly: boolean;
  includesAmounts: boolean;
}

/** Returns the options for a workbook of every billable call in `dateRange`, with amounts. */
export function createDefaultExportOptions(dateRange: DateRange): ExportOptions {
  return {
    format: 'xlsx',
    dateRange,
    statuses: ['billable'],
    tagIds: [],
    minDurationSec: 0,
    completedOnly: false,
    includesAmounts: true,
  };
}

/** Returns the filter that both the preview and the file use. */
export function createExportFilter(options: ExportOptions): CallFilter {
  const { format, dateRange, statuses, tagIds, minDurationSec, completedOnly } = options;
  if (format === 'pdf') return { dateRange, statuses: UNLOGGED_STATUSES };
  const completed = completedOnly ? true : undefined;
  return { dateRange, statuses, tagIds, minDurationSec, completed };
}

export function formatLimitMessage(format: ExportFormat): string {
  const fileLabel = format === 'pdf' ? 'A PDF' : 'An Excel file';
  return `${fileLabel} holds up to ${formatCount(MAX_CALL_COUNTS[format], 'call')}. Narrow the dates.`;
}

/** Adds `item` to a multiple-choice filter, or removes it. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((otherItem) => otherItem !== item) : [...items, item];
}
