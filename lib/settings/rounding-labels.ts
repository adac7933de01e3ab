import { roundUpDurationSec } from '@/lib/billing/billing';
import type { RoundingMinutes } from '@/lib/billing/billing';

export const ROUNDING_LABELS: Record<RoundingMinutes, string> = {
  0: 'None',
  1: '1 min',
  6: '6 min',
  15: '15 min',
};

const WHOLE_MINUTE_EXAMPLE = { durationSec: 420, label: '7-minute' };
const HALF_MINUTE_EXAMPLE = { durationSec: 450, label: '7½-minute' };

/** `A 7-minute call is billed as 12 minutes`. */
export function formatRoundingExample(roundingMinutes: RoundingMinutes): string {
  if (roundingMinutes === 0) return 'Calls are billed to the second';

  // A 1-minute increment has no effect on whole minutes.
  const example = roundingMinutes === 1 ? HALF_MINUTE_EXAMPLE : WHOLE_MINUTE_EXAMPLE;
  const billedMinutes = roundUpDurationSec(example.durationSec, roundingMinutes) / 60;
  return `A ${example.label} call is billed as ${billedMinutes} minutes`;
}
