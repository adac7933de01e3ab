import type { Call } from '@/lib/calls/call';
import { formatShortDate } from '@/lib/format/date';
import type { Formatter } from '@/lib/format/formatter';
import type { PermissionStatuses } from '@/lib/services';
import type { LocalDate } from '@/lib/time/local-time';

/** `limited` records calls, but without their numbers or without prompts. */
export type TrackingStatus = 'on' | 'limited' | 'off';

/** Without either of these permissions, a call ends with no prompt. */
export function isRequiredPermissionMissing(permissions: PermissionStatuses): boolean {
  return permissions.phoneState !== 'granted' || permissions.notifications !== 'granted';
}

export function getTrackingStatus({
  phoneState,
  callLog,
  notifications,
}: PermissionStatuses): TrackingStatus {
  if (phoneState !== 'granted') return 'off';
  return callLog === 'granted' && notifications === 'granted' ? 'on' : 'limited';
}

/** `On · last call today, 3:48 PM`. */
export function formatTrackingSummary(
  status: TrackingStatus,
  lastCall: Call | null,
  today: LocalDate,
  formatter: Formatter,
): string {
  if (status === 'off') return 'Off · needs the Phone permission';
  if (status === 'limited') return 'Limited · a permission is missing';
  if (!lastCall) return 'On';

  const dateText =
    lastCall.localDate === today ? 'today' : formatShortDate(lastCall.localDate, today);
  return `On · last call ${dateText}, ${formatter.formatStartTime(lastCall)}`;
}
