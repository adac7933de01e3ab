import type { CallStatus, SuppressReason } from '@/lib/calls/call';
import type { SearchTerm } from '@/lib/calls/call-search';
import type { DateRange } from '@/lib/time/local-time';

/** Selects the calls that match every field that is set. Lists, reports and exports share it. */
export interface CallFilter {
  dateRange?: DateRange;
  /** An empty list matches no call. */
  statuses?: CallStatus[];
  completed?: boolean;
  suppressReason?: SuppressReason;
  /** Matches a call that has any of these tags. An empty list matches every call. */
  tagIds?: string[];
  hasClient?: boolean;
  minDurationSec?: number;
  /** Matches a call that has every term. */
  searchTerms?: SearchTerm[];
}
