import type { Billing, RoundingMinutes } from '@/lib/billing/billing';
import { formatBilledTime } from '@/lib/format/duration';
import type { Formatter } from '@/lib/format/formatter';

/** `24 min · $120.00`, or `24 min` without a rate. */
export function formatBilling({ billedSec, amount }: Billing, formatter: Formatter): string {
  const billedTime = formatBilledTime(billedSec);
  return amount ? `${billedTime} · ${formatter.formatMoney(amount)}` : billedTime;
}

/** `In 6-minute steps`, or `To the second` without an increment. */
export function formatIncrement(roundingMinutes: RoundingMinutes): string {
  return roundingMinutes === 0 ? 'To the second' : `In ${roundingMinutes}-minute steps`;
}
