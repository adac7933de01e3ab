import type { CallCounts } from '@/lib/db/call-list-repository';
import { formatCount } from '@/lib/format/count';
import type { Reminder } from '@/lib/services';
import type { Settings } from '@/lib/settings/settings';

/** Returns null when no reminder should fire. */
export function createReminder(settings: Settings, { reviewCount }: CallCounts): Reminder | null {
  if (!settings.setupDone || !settings.reminderEnabled || reviewCount === 0) return null;
  return {
    time: settings.reminderTime,
    title: 'Close off your day',
    body: `${formatCount(reviewCount, 'call')} to review`,
  };
}
