import type { CallFilter } from '@/lib/calls/call-filter';
import { STATUS_LABELS } from '@/lib/calls/call-labels';

export const CALL_TABS = [
  { value: 'pending', label: STATUS_LABELS.pending },
  { value: 'billable', label: STATUS_LABELS.billable },
  { value: 'not_billable', label: STATUS_LABELS.not_billable },
  { value: 'all', label: 'All' },
] as const;

export type CallTab = (typeof CALL_TABS)[number]['value'];

/** Suppressed calls appear only under All. */
export function createTabFilter(tab: CallTab): CallFilter {
  return tab === 'all' ? {} : { statuses: [tab] };
}
