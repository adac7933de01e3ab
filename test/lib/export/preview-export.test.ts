import { buildCall, buildTag } from '@/dev/data/builders';
import { exportCalls } from '@/lib/export/export-calls';
import { createDefaultExportOptions } from '@/lib/export/export-options';
import type { ExportOptions } from '@/lib/export/export-options';
import {
  countExportCalls,
  countOmittedPendingCalls,
  previewExport,
} from '@/lib/export/preview-export';
import type { Runtime } from '@/lib/runtime';
import { createTestPhone } from '@/test/support/create-test-phone';

const MARCH_OPTIONS = createDefaultExportOptions({ from: '2027-03-01', to: '2027-03-31' });

test('totals the billed time and each currency of the billable calls', async () => {
  const acme = buildTag({ hourlyRateMinor: 30_000 });
  const lindqvist = buildTag({ name: 'Lindqvist', hourlyRateMinor: 12_000, currency: 'EUR' });
  const { runtime } = await createTestPhone({
    settings: { roundingMinutes: 6 },
    calls: [
      buildCall({ status: 'billable', durationSec: 420, tags: [acme] }),
      buildCall({ status: 'billable', durationSec: 60, tags: [lindqvist] }),
      buildCall({ status: 'pending', durationSec: 120, tags: [acme] }),
    ],
  });

  const { totals } = await previewExport(runtime, {
    ...MARCH_OPTIONS,
    statuses: ['billable', 'pending'],
  });

  expect(totals).toEqual({
    callCount: 3,
    durationSec: 600,
    billedSec: 1080,
    amounts: [
      { amountMinor: 1200, currency: 'EUR' },
      { amountMinor: 6000, currency: 'USD' },
    ],
  });
});

test.each([
  ['2027-03-01T00:00:00-05:00', '2027-03-01', '2027-03-31', 1],
  ['2027-02-28T23:59:00-05:00', '2027-03-01', '2027-03-31', 0],
  ['2027-03-31T23:55:00-04:00', '2027-03-01', '2027-03-31', 1],
  ['2027-03-31T23:55:00-04:00', '2027-04-01', '2027-04-30', 0],
  // In Berlin, this day has 25 hours.
  ['2027-10-31T23:20:00+01:00', '2027-10-31', '2027-10-31', 1],
  ['2027-10-31T23:20:00+01:00', '2027-10-01', '2027-10-31', 1],
  ['2027-10-31T23:20:00+01:00', '2027-11-01', '2027-11-30', 0],
])('counts a 15-minute call at %s from %s to %s as %i', async (start, from, to, expectedCount) => {
  const { runtime } = await createTestPhone({
    calls: [buildCall({ status: 'billable', start, durationSec: 900 })],
  });

  expect(await countExportCalls(runtime, createDefaultExportOptions({ from, to }))).toBe(
    expectedCount,
  );
});

describe.each([
  ['xlsx', 25_000, 'billable', 'An Excel file holds up to 25,000 calls. Narrow the dates.'],
  ['pdf', 10_000, 'not_billable', 'A PDF holds up to 10,000 calls. Narrow the dates.'],
] as const)('the %s limit of %i calls', (format, limit, status, userMessage) => {
  const optionsOverLimit = { ...MARCH_OPTIONS, format };
  const optionsAtLimit = {
    ...optionsOverLimit,
    dateRange: { from: '2027-03-01', to: '2027-03-30' },
  };
  let runtime: Runtime;

  beforeAll(async () => {
    const calls = Array.from({ length: limit }, () => buildCall({ status }));
    calls.push(buildCall({ status, start: '2027-03-31T09:00:00-04:00' }));
    ({ runtime } = await createTestPhone({ calls }));
  });

  test('allows exactly that many', async () => {
    expect(await countExportCalls(runtime, optionsAtLimit)).toBe(limit);
  });

  test('previews one more without loading rows', async () => {
    const listBillingRows = jest.spyOn(runtime.repositories.callLists, 'listBillingRows');

    expect(await previewExport(runtime, optionsOverLimit)).toEqual({ format, totals: null });
    expect(listBillingRows).not.toHaveBeenCalled();
  });

  test('refuses to export one more without loading rows', async () => {
    const listCalls = jest.spyOn(runtime.repositories.callLists, 'listCalls');

    await expect(exportCalls(runtime, optionsOverLimit)).rejects.toMatchObject({
      userMessage,
    });
    expect(listCalls).not.toHaveBeenCalled();
  });
});

describe('omitted pending calls', () => {
  const acme = buildTag();
  const calls = [
    buildCall({ tags: [acme] }),
    buildCall({ durationSec: 30 }),
    buildCall({ start: '2027-02-26T09:00:00-05:00' }),
    buildCall({ status: 'not_billable' }),
  ];

  test.each<[Partial<ExportOptions>, number]>([
    [{}, 2],
    [{ tagIds: [acme.id] }, 1],
    [{ minDurationSec: 60 }, 1],
    [{ statuses: ['billable', 'pending'] }, 0],
    [{ statuses: ['billable', 'pending'], completedOnly: true }, 2],
    [{ statuses: ['not_billable'] }, 0],
    [{ format: 'pdf' }, 0],
  ])('with %j there are %i', async (changes, expectedCount) => {
    const { runtime } = await createTestPhone({ calls });

    expect(await countOmittedPendingCalls(runtime, { ...MARCH_OPTIONS, ...changes })).toBe(
      expectedCount,
    );
  });
});
