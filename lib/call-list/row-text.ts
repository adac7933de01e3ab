import { previewBilling } from '@/lib/billing/billing';
import type { RoundingMinutes } from '@/lib/billing/billing';
import type { Call } from '@/lib/calls/call';
import { formatBilling } from '@/lib/format/billing';
import { formatShortDate } from '@/lib/format/date';
import type { Formatter } from '@/lib/format/formatter';
import type { LocalDate } from '@/lib/time/local-time';

/** `3:48 PM` for a call of `today`, and `Mar 9, 3:48 PM` for any other. */
export function formatDatedStart(call: Call, today: LocalDate, formatter: Formatter): string {
  const startTime = formatter.formatStartTime(call);
  return call.localDate === today
    ? startTime
    : `${formatShortDate(call.localDate, today)}, ${startTime}`;
}

/** The billed time and amount, or null when they would only repeat the duration. */
export function formatRowBilling(
  call: Call,
  defaultRoundingMinutes: RoundingMinutes,
  formatter: Formatter,
): string | null {
  const billing = previewBilling(call, defaultRoundingMinutes);
  const repeatsDuration =
    billing.amount === null && billing.roundingMinutes === 0 && call.billedDurationSec === null;
  return repeatsDuration ? null : formatBilling(billing, formatter);
}
