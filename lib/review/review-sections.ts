import type { CallFilter } from '@/lib/calls/call-filter';
import type { Clock } from '@/lib/services';
import { addLocalDays, getToday } from '@/lib/time/local-time';

/** Each is named by the status of its calls. The reminder counts all but `suppressed`. */
export const REVIEW_SECTIONS = ['pending', 'billable', 'suppressed'] as const;
export type ReviewSection = (typeof REVIEW_SECTIONS)[number];

/** Longer than one invoicing period. Older calls outside work hours remain under All. */
export const OUTSIDE_HOURS_DAY_COUNT = 60;

export function createSectionFilter(section: ReviewSection, clock: Clock): CallFilter {
  if (section === 'pending') return { statuses: ['pending'] };
  if (section === 'billable') return { statuses: ['billable'], completed: false };

  const today = getToday(clock);
  return {
    statuses: ['suppressed'],
    suppressReason: 'outside_hours',
    hasClient: true,
    // After travel westward, a call can be dated tomorrow.
    dateRange: { from: addLocalDays(today, -OUTSIDE_HOURS_DAY_COUNT), to: addLocalDays(today, 1) },
  };
}
