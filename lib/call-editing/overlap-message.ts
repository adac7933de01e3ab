import type { Call } from '@/lib/calls/call';
import { formatCount } from '@/lib/format/count';
import { formatShortDate } from '@/lib/format/date';
import { formatTotalTime } from '@/lib/format/duration';
import type { Formatter } from '@/lib/format/formatter';
import type { LocalDate } from '@/lib/time/local-time';

/** Names the first of the overlapped calls. Returns null if there is none. */
export function formatOverlapMessage(
  [call, ...otherCalls]: Call[],
  today: LocalDate,
  formatter: Formatter,
): string | null {
  if (!call) return null;
  const caller = formatter.formatCaller(call);
  const start = `${formatShortDate(call.localDate, today)} at ${formatter.formatStartTime(call)}`;
  const others =
    otherCalls.length > 0 ? ` and ${formatCount(otherCalls.length, 'other call')}` : '';
  return `It overlaps your call with ${caller} on ${start} (${formatTotalTime(call.durationSec)})${others}, so the same time could be billed twice.`;
}
