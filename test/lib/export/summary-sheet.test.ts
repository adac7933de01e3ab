import fc from 'fast-check';
import { buildCall, buildTag } from '@/dev/data/builders';
import type { CallOverrides } from '@/dev/data/builders';
import { buildWorkbook } from '@/lib/export/build-workbook';
import { loadWorkbook, readWorkbook } from '@/test/support/read-workbook';

const ACME = buildTag({ name: 'Acme', hourlyRateMinor: 30_000 });
const LINDQVIST = buildTag({ name: 'Lindqvist', hourlyRateMinor: 12_000, currency: 'EUR' });
const OKAFOR = buildTag({ name: 'Okafor' });
const COMPLETED_IN_EUR = { completed: true, completedRateMinor: 20_000, completedCurrency: 'EUR' };

/** Each call is billable and lasts 30 minutes, unless its overrides say otherwise. */
function buildBytes(callOverrides: CallOverrides[], includesAmounts: boolean) {
  const calls = callOverrides.map((overrides) =>
    buildCall({ status: 'billable', durationSec: 1800, ...overrides }),
  );
  return buildWorkbook(calls, {
    includesAmounts,
    defaultRoundingMinutes: 0,
    uses24HourClock: false,
  });
}

async function readSummary(callOverrides: CallOverrides[], { includesAmounts = false } = {}) {
  const { summary } = await readWorkbook(await buildBytes(callOverrides, includesAmounts));
  return summary;
}

describe('without amounts', () => {
  test('has 5 columns', async () => {
    const { headers } = await readSummary([{}]);

    expect(headers).toEqual(['Client', 'Calls', 'Duration (min)', 'Billed (min)', 'Billed (h)']);
  });

  test('has a row per client, a "No client" row and a total', async () => {
    const { rows } = await readSummary([
      { tags: [buildTag({ name: 'Lease', kind: 'project' })] },
      { tags: [OKAFOR] },
      { tags: [ACME] },
      { tags: [ACME], status: 'pending' },
    ]);

    expect(rows).toEqual([
      ['Acme', 2, 60, 30, 0.5],
      ['Okafor', 1, 30, 30, 0.5],
      ['No client', 1, 30, 30, 0.5],
      ['Total', 4, 120, 90, 1.5],
    ]);
  });

  test('does not split rows by currency', async () => {
    const { rows } = await readSummary([{ tags: [ACME] }, { tags: [ACME], ...COMPLETED_IN_EUR }]);

    expect(rows).toEqual([
      ['Acme', 2, 60, 60, 1],
      ['Total', 2, 60, 60, 1],
    ]);
  });

  test('orders clients ignoring case and accents', async () => {
    const calls = ['Zeta', 'Émile', 'delta'].map((name) => ({ tags: [buildTag({ name })] }));

    const { records } = await readSummary(calls);

    expect(records.map((record) => record.Client)).toEqual(['delta', 'Émile', 'Zeta', 'Total']);
  });

  test.each([
    ['Total', 'Total (client)'],
    ['TOTAL', 'TOTAL (client)'],
    ['No client', 'No client (client)'],
  ])('labels a client named %j as %j', async (name, expectedLabel) => {
    const { records } = await readSummary([{ tags: [buildTag({ name })] }, {}]);

    expect(records.map((record) => record.Client)).toEqual([expectedLabel, 'No client', 'Total']);
  });

  test('shows only the total in bold', async () => {
    const workbook = await loadWorkbook(await buildBytes([{ tags: [ACME] }], false));

    const cells = ['A2', 'A3'].map((address) => workbook.worksheets[1].getCell(address));
    expect(cells.map((cell) => cell.font.bold)).toEqual([undefined, true]);
  });
});

describe('with amounts', () => {
  const options = { includesAmounts: true };

  test('appends Amount and Currency', async () => {
    const { headers } = await readSummary([{}], options);

    expect(headers.slice(5)).toEqual(['Amount', 'Currency']);
  });

  test('has one total with one currency', async () => {
    const { rows } = await readSummary([{ tags: [OKAFOR] }, { tags: [ACME] }], options);

    expect(rows).toEqual([
      ['Acme', 1, 30, 30, 0.5, 150, 'USD'],
      ['Okafor', 1, 30, 30, 0.5, null, null],
      ['Total', 2, 60, 60, 1, 150, 'USD'],
    ]);
  });

  test('has a total for each of several currencies, and one for calls without a rate', async () => {
    const calls = [{ tags: [ACME] }, { tags: [LINDQVIST] }, { tags: [OKAFOR] }, {}];

    const { rows } = await readSummary(calls, options);

    expect(rows.slice(4)).toEqual([
      ['Total', 1, 30, 30, 0.5, 60, 'EUR'],
      ['Total', 1, 30, 30, 0.5, 150, 'USD'],
      ['Total', 2, 60, 60, 1, null, null],
    ]);
  });

  test('has a row for each currency of a client', async () => {
    const { rows } = await readSummary(
      [{ tags: [ACME] }, { tags: [ACME], ...COMPLETED_IN_EUR }],
      options,
    );

    expect(rows.slice(0, 2)).toEqual([
      ['Acme', 1, 30, 30, 0.5, 100, 'EUR'],
      ['Acme', 1, 30, 30, 0.5, 150, 'USD'],
    ]);
  });

  test('keeps the billable and other calls of a client in one row', async () => {
    const { rows } = await readSummary(
      [{ tags: [ACME] }, { tags: [ACME], status: 'not_billable' }],
      options,
    );

    expect(rows[0]).toEqual(['Acme', 2, 60, 30, 0.5, 150, 'USD']);
  });
});

describe('rounding', () => {
  test('totals three calls of 1.67 minutes as 5.01', async () => {
    const { records } = await readSummary(Array(3).fill({ durationSec: 100 }));

    expect(records.at(-1)).toMatchObject({ 'Duration (min)': 5.01, 'Billed (min)': 5.01 });
  });

  test('totals 0.1 and 0.2 minutes as exactly 0.3', async () => {
    const { records } = await readSummary([{ durationSec: 6 }, { durationSec: 12 }]);

    expect(records.at(-1)).toMatchObject({ 'Duration (min)': 0.3, 'Billed (min)': 0.3 });
  });

  test('totals two amounts of 16.13 as 32.26', async () => {
    const tags = [buildTag({ hourlyRateMinor: 3225 })];

    const { records } = await readSummary([{ tags }, { tags }], { includesAmounts: true });

    expect(records.at(-1)).toMatchObject({ Amount: 32.26 });
  });

  test.each(['Duration (min)', 'Billed (min)', 'Amount'])(
    'the total of %s equals the sum of the Calls sheet for any durations',
    async (header) => {
      const durations = fc.array(fc.integer({ min: 5, max: 86_400 }), {
        minLength: 1,
        maxLength: 40,
      });

      const property = fc.asyncProperty(durations, async (durationsSec) => {
        const callOverrides = durationsSec.map((durationSec) => ({ durationSec, tags: [ACME] }));
        const { calls, summary } = await readWorkbook(await buildBytes(callOverrides, true));

        const rowSum = calls.records.reduce((sum, record) => sum + Number(record[header]), 0);
        expect(summary.records.at(-1)?.[header]).toBe(Number(rowSum.toFixed(2)));
      });

      await fc.assert(property, { seed: 1, numRuns: 15 });
    },
  );
});
