import { buildCall, buildTag } from '@/dev/data/builders';
import type { CallOverrides } from '@/dev/data/builders';
import { buildReport } from '@/lib/reports/report';
import { createReportPeriod } from '@/lib/reports/report-period';
import type { PeriodUnit } from '@/lib/time/period';
import { createTestPhone } from '@/test/support/create-test-phone';

const acme = buildTag({ hourlyRateMinor: 30_000 });
const lindqvist = buildTag({ name: 'Lindqvist', hourlyRateMinor: 12_000, currency: 'EUR' });

/** Reports on the period of 9 March 2027. A call is billable and 7 minutes long, billed as 12. */
async function buildTestReport(unit: PeriodUnit, callOverrides: CallOverrides[]) {
  const calls = callOverrides.map((overrides) =>
    buildCall({ status: 'billable', durationSec: 420, ...overrides }),
  );
  const { runtime } = await createTestPhone({ calls, settings: { roundingMinutes: 6 } });
  return buildReport(runtime, createReportPeriod(unit, '2027-03-09', 0));
}

test('totals each currency separately', async () => {
  const { totals } = await buildTestReport('month', [{ tags: [acme] }, { tags: [lindqvist] }, {}]);

  expect(totals).toEqual({
    callCount: 3,
    billedSec: 2160,
    amounts: [
      { amountMinor: 2400, currency: 'EUR' },
      { amountMinor: 6000, currency: 'USD' },
    ],
  });
});

test.each(['pending', 'not_billable', 'suppressed'] as const)(
  'omits a %s call from the totals',
  async (status) => {
    const { totals } = await buildTestReport('month', [{ status, tags: [acme] }]);

    expect(totals).toEqual({ callCount: 0, billedSec: 0, amounts: [] });
  },
);

test('totals the unrounded duration of the period’s pending calls', async () => {
  const { pendingTotals } = await buildTestReport('month', [
    { status: 'pending' },
    { status: 'pending', start: '2027-02-26T10:00:00-05:00' },
  ]);

  expect(pendingTotals).toMatchObject({ callCount: 1, durationSec: 420 });
});

test('counts a call that crosses midnight in the month of its start', async () => {
  const report = await buildTestReport('month', [{ start: '2027-02-28T23:55:00-05:00' }]);

  expect(report).toMatchObject({ totals: { billedSec: 0 }, previousTotals: { billedSec: 720 } });
});

test('sums a year by month', async () => {
  const { buckets } = await buildTestReport('year', [
    { start: '2027-01-01T00:00:00-05:00' },
    { start: '2027-01-31T23:59:00-05:00' },
    { start: '2027-12-31T23:59:00-05:00' },
  ]);

  expect(buckets.map((bucket) => bucket.billedSec)).toEqual([
    1440, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 720,
  ]);
});

test('orders clients by billed time, with a row for calls without one', async () => {
  const { tagTotals } = await buildTestReport('week', [{ tags: [acme] }, {}, {}]);

  expect(tagTotals.client).toMatchObject([
    { tag: null, billedSec: 1440 },
    { tag: { name: 'Acme' }, billedSec: 720 },
  ]);
});

test('counts a call in full under each of its projects', async () => {
  const tags = ['Lease', 'Merger'].map((name) => buildTag({ name, kind: 'project' }));

  const { tagTotals } = await buildTestReport('week', [{ tags }]);

  expect(tagTotals.project.map((row) => row.billedSec)).toEqual([720, 720]);
});
