import { sumByCurrency } from '@/lib/billing/money';
import type { Money } from '@/lib/billing/money';
import type { Call } from '@/lib/calls/call';
import { findClient } from '@/lib/tags/tag';
import type { Tag } from '@/lib/tags/tag';

export const ROUNDING_OPTIONS = [0, 1, 6, 15] as const;
/** The billing increment; 0 bills to the second. */
export type RoundingMinutes = (typeof ROUNDING_OPTIONS)[number];

const HOUR_SEC = 3600;

export interface BillingTerms {
  roundingMinutes: RoundingMinutes;
  hourlyRate: Money | null;
}

/** The fields of a call that its billed duration and amount depend on. */
export type BillingInput = Pick<
  Call,
  | 'status'
  | 'durationSec'
  | 'billedDurationSec'
  | 'completedRoundingMinutes'
  | 'completedRateMinor'
  | 'completedCurrency'
  | 'tags'
>;

export interface Billing extends BillingTerms {
  billedSec: number;
  /** Null without a rate, which is not the same as 0. */
  amount: Money | null;
}

export interface BillingTotals {
  callCount: number;
  durationSec: number;
  billedSec: number;
  /** One total per currency. */
  amounts: Money[];
}

function createHourlyRate(amountMinor: number | null, currency: string | null): Money | null {
  return amountMinor === null || currency === null ? null : { amountMinor, currency };
}

export function getClientRate(client: Tag): Money | null {
  return createHourlyRate(client.hourlyRateMinor, client.currency);
}

export function getCurrentTerms(
  client: Tag | null,
  defaultRoundingMinutes: RoundingMinutes,
): BillingTerms {
  return {
    roundingMinutes: client?.roundingMinutes ?? defaultRoundingMinutes,
    hourlyRate: client && getClientRate(client),
  };
}

/** Null unless the call is completed. It then uses only these terms, even with no rate in them. */
export function getStoredTerms(call: BillingInput): BillingTerms | null {
  if (call.completedRoundingMinutes === null) return null;
  return {
    roundingMinutes: call.completedRoundingMinutes,
    hourlyRate: createHourlyRate(call.completedRateMinor, call.completedCurrency),
  };
}

export function roundUpDurationSec(durationSec: number, roundingMinutes: RoundingMinutes): number {
  if (roundingMinutes === 0) return durationSec;
  const incrementSec = roundingMinutes * 60;
  return Math.ceil(durationSec / incrementSec) * incrementSec;
}

/** Rounds half up. BigInt keeps the product exact where it exceeds 2^53. */
function calculateAmount(billedSec: number, hourlyRate: Money): Money {
  const product = BigInt(billedSec) * BigInt(hourlyRate.amountMinor);
  const amountMinor = Number((product + BigInt(HOUR_SEC / 2)) / BigInt(HOUR_SEC));
  return { amountMinor, currency: hourlyRate.currency };
}

/** Returns what the call is worth if it is billable, whatever its status is. */
export function previewBilling(
  call: BillingInput,
  defaultRoundingMinutes: RoundingMinutes,
): Billing {
  const { roundingMinutes, hourlyRate } =
    getStoredTerms(call) ?? getCurrentTerms(findClient(call.tags), defaultRoundingMinutes);
  const billedSec = call.billedDurationSec ?? roundUpDurationSec(call.durationSec, roundingMinutes);
  const amount = hourlyRate && calculateAmount(billedSec, hourlyRate);
  return { roundingMinutes, hourlyRate, billedSec, amount };
}

/** Returns what the call adds to reports and exports; null unless it is billable. */
export function calculateBilling(
  call: BillingInput,
  defaultRoundingMinutes: RoundingMinutes,
): Billing | null {
  return call.status === 'billable' ? previewBilling(call, defaultRoundingMinutes) : null;
}

export function calculateTotals(
  calls: BillingInput[],
  defaultRoundingMinutes: RoundingMinutes,
): BillingTotals {
  let durationSec = 0;
  let billedSec = 0;
  const amounts: Money[] = [];
  for (const call of calls) {
    const billing = calculateBilling(call, defaultRoundingMinutes);
    durationSec += call.durationSec;
    billedSec += billing?.billedSec ?? 0;
    if (billing?.amount) amounts.push(billing.amount);
  }
  return { callCount: calls.length, durationSec, billedSec, amounts: sumByCurrency(amounts) };
}
