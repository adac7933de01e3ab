import { calculateTotals } from '@/lib/billing/billing';
import type { BillingTotals } from '@/lib/billing/billing';
import { findContactName } from '@/lib/calls/contact-name';
import type { Runtime } from '@/lib/runtime';
import { findClient } from '@/lib/tags/tag';
import type { Tag } from '@/lib/tags/tag';
import { getToday } from '@/lib/time/local-time';
import { getPeriodRange } from '@/lib/time/period';

export interface NamedNumber {
  phoneNumberE164: string;
  contactName: string | null;
}

export interface ClientSummary {
  client: Tag;
  numbers: NamedNumber[];
  /** Of the client's billable calls in the current month. */
  monthTotals: BillingTotals;
}

/** Returns null if the tag `tagId` is deleted or is not a client. */
export async function findClientSummary(
  runtime: Runtime,
  tagId: string,
): Promise<ClientSummary | null> {
  const { repositories, clock, locale } = runtime;
  const client = findClient(await repositories.tags.listTagsById([tagId]));
  if (!client) return null;

  const phoneNumbersE164 = await repositories.tags.listClientNumbers(tagId);
  const numbers = await Promise.all(
    phoneNumbersE164.map(async (phoneNumberE164) => ({
      phoneNumberE164,
      contactName: await findContactName(runtime, phoneNumberE164),
    })),
  );

  const { roundingMinutes } = await repositories.settings.getSettings();
  const monthRows = await repositories.callLists.listBillingRows({
    dateRange: getPeriodRange('month', getToday(clock), locale.getSettings().firstWeekday),
    statuses: ['billable'],
    tagIds: [tagId],
  });
  return { client, numbers, monthTotals: calculateTotals(monthRows, roundingMinutes) };
}
