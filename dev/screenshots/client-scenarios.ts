import { buildTag } from '@/dev/data/builders';
import type { Scenario } from '@/dev/data/scenario';
import { SAMPLE_DATA } from '@/dev/screenshots/define-screenshot';
import { reopenCall } from '@/lib/calls/call-transitions';
import { suggestTagColour } from '@/lib/tags/create-tag';
import type { Tag } from '@/lib/tags/tag';
import { addTag } from '@/lib/tags/tag-selection';

/** Returns the sample data with changed tags. Its calls are reopened, so they use the new terms. */
function changeSampleTags(changesByTagId: Record<string, Partial<Tag>>): Scenario {
  function changeTag(tag: Tag): Tag {
    return { ...tag, ...changesByTagId[tag.id] };
  }

  return {
    ...SAMPLE_DATA,
    tags: SAMPLE_DATA.tags.map(changeTag),
    calls: SAMPLE_DATA.calls.map((call) => ({
      ...reopenCall(call),
      tags: call.tags.map(changeTag),
    })),
  };
}

const NO_RATE = { hourlyRateMinor: null, currency: null };

export const NO_RATES = changeSampleTags({ acme: NO_RATE, harbor: NO_RATE, northwind: NO_RATE });

export const THREE_CURRENCIES = changeSampleTags({
  harbor: { name: 'Lindqvist Studio', hourlyRateMinor: 12_000, currency: 'EUR' },
  northwind: { name: '山田商事株式会社', hourlyRateMinor: 35_000, currency: 'JPY' },
});

export const LARGE_AMOUNTS = changeSampleTags({
  acme: { name: 'Featherstonehaugh & Worthington Holdings', hourlyRateMinor: 48_765_425 },
  northwind: { name: 'Северный ветер', hourlyRateMinor: 25_000_000 },
});

export const CLIENTS = [
  'Alder',
  'Brightwater',
  'Castell',
  'Dunmore',
  'Eastgate',
  'Fairlie',
  'Granite',
  'Holm',
]
  .flatMap((prefix) =>
    ['Capital', 'Foods', 'Labs', 'Logistics', 'Partners'].map((suffix) => `${prefix} ${suffix}`),
  )
  .map((name, index) =>
    buildTag({ name, colour: suggestTagColour(index), hourlyRateMinor: 15_000 + index * 500 }),
  );

export const FORTY_CLIENTS: Scenario = {
  settings: SAMPLE_DATA.settings,
  calls: CLIENTS.flatMap((client, clientIndex) =>
    SAMPLE_DATA.calls
      .filter((call) => call.status === 'billable')
      .filter((_, index) => index % CLIENTS.length === clientIndex)
      .map((call) => ({ ...reopenCall(call), tags: addTag(call.tags, client) })),
  ),
};
