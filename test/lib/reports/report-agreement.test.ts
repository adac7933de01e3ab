import fc from 'fast-check';
import { buildCall, buildTag } from '@/dev/data/builders';
import { ROUNDING_OPTIONS } from '@/lib/billing/billing';
import { getMinorUnitDigits, sumByCurrency } from '@/lib/billing/money';
import { CALL_STATUSES } from '@/lib/calls/call';
import { buildWorkbook } from '@/lib/export/build-workbook';
import { createDefaultExportOptions, createExportFilter } from '@/lib/export/export-options';
import { previewExport } from '@/lib/export/preview-export';
import { buildReport } from '@/lib/reports/report';
import type { Report, ReportTotals } from '@/lib/reports/report';
import { createReportPeriod } from '@/lib/reports/report-period';
import type { Runtime } from '@/lib/runtime';
import { addLocalDays, MINUTE_MS, WEEKDAYS } from '@/lib/time/local-time';
import { createTestPhone } from '@/test/support/create-test-phone';
import { readWorkbook } from '@/test/support/read-workbook';
import type { PlainValue } from '@/test/support/read-workbook';

type SheetRecord = Record<string, PlainValue>;

// Calls and periods lie around New Year, which bounds a month and a year and splits most weeks.
const BASE_DATE = '2027-01-01';
const MAX_OFFSET_MINUTES = 8 * 24 * 60;
const CLIENT_COUNT = 4;
/** A sheet rounds each call's billed time to 0.01 minutes. */
const MAX_ROUNDING_ERROR_MINUTES = 0.005;

const roundingArbitrary = fc.constantFrom(...ROUNDING_OPTIONS);
const rateArbitrary = fc.option(
  fc.record({
    amountMinor: fc.nat(99_999_999),
    currency: fc.constantFrom('USD', 'EUR', 'JPY', 'KWD'),
  }),
);
const clientArbitrary = fc.record({
  rate: rateArbitrary,
  roundingMinutes: fc.option(roundingArbitrary),
});
const callArbitrary = fc.record({
  offsetMinutes: fc.integer({ min: -MAX_OFFSET_MINUTES, max: MAX_OFFSET_MINUTES }),
  utcOffsetMinutes: fc.constantFrom(-480, 0, 345, 780),
  durationSec: fc.integer({ min: 5, max: 14_400 }),
  billedDurationSec: fc.option(fc.nat(14_400), { freq: 2 }),
  status: fc.oneof(fc.constant('billable' as const), fc.constantFrom(...CALL_STATUSES)),
  // The index CLIENT_COUNT selects no client.
  clientIndex: fc.nat(CLIENT_COUNT),
  storedTerms: fc.option(fc.record({ rate: rateArbitrary, roundingMinutes: roundingArbitrary }), {
    freq: 2,
  }),
});

const scenarioArbitrary = fc
  .tuple(
    fc.array(clientArbitrary, { minLength: CLIENT_COUNT, maxLength: CLIENT_COUNT }),
    fc.array(callArbitrary, { maxLength: 60, size: 'max' }),
    roundingArbitrary,
  )
  .map(([clientInputs, callInputs, roundingMinutes]) => {
    const clients = clientInputs.map((client, index) =>
      buildTag({
        name: `Client ${index}`,
        hourlyRateMinor: client.rate?.amountMinor ?? null,
        currency: client.rate?.currency ?? null,
        roundingMinutes: client.roundingMinutes,
      }),
    );
    const calls = callInputs.map(({ offsetMinutes, clientIndex, storedTerms, ...fields }) => {
      const terms = fields.status === 'billable' ? storedTerms : null;
      return buildCall({
        ...fields,
        startedAt: Date.parse(BASE_DATE) + offsetMinutes * MINUTE_MS,
        tags: clients.slice(clientIndex, clientIndex + 1),
        completed: terms !== null,
        completedRoundingMinutes: terms?.roundingMinutes ?? null,
        completedRateMinor: terms?.rate?.amountMinor ?? null,
        completedCurrency: terms?.rate?.currency ?? null,
      });
    });
    return { tags: clients, calls, settings: { roundingMinutes } };
  });

const periodArbitrary = fc
  .tuple(
    fc.constantFrom('week', 'month', 'year'),
    fc.integer({ min: -4, max: 4 }),
    fc.constantFrom(...WEEKDAYS),
  )
  .map(([unit, dayOffset, firstWeekday]) =>
    createReportPeriod(unit, addLocalDays(BASE_DATE, dayOffset), firstWeekday),
  );

function assertForAnyReport(checkReport: (report: Report, runtime: Runtime) => Promise<void>) {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, periodArbitrary, async (scenario, period) => {
      const { runtime } = await createTestPhone(scenario);
      await checkReport(await buildReport(runtime, period), runtime);
    }),
    { seed: 2027, numRuns: 40 },
  );
}

async function exportWorkbook({ repositories }: Runtime, { period }: Report) {
  const filter = createExportFilter(createDefaultExportOptions(period.dateRange));
  const calls = await repositories.callLists.listCalls(filter, { limit: 100 });
  const { roundingMinutes } = await repositories.settings.getSettings();
  const options = {
    includesAmounts: true,
    defaultRoundingMinutes: roundingMinutes,
    uses24HourClock: true,
  };
  return readWorkbook(await buildWorkbook(calls, options));
}

function readAmounts(records: SheetRecord[]) {
  return records.flatMap(({ Amount: amount, Currency: currency }) =>
    typeof currency === 'string'
      ? { currency, amountMinor: Math.round(Number(amount) * 10 ** getMinorUnitDigits(currency)) }
      : [],
  );
}

function expectRecordsToSumTo(records: SheetRecord[], totals: ReportTotals) {
  const billedMinutes = records.reduce((sum, record) => sum + Number(record['Billed (min)']), 0);

  expect(sumByCurrency(readAmounts(records))).toEqual(totals.amounts);
  expect(Math.abs(billedMinutes - totals.billedSec / 60)).toBeLessThanOrEqual(
    totals.callCount * MAX_ROUNDING_ERROR_MINUTES,
  );
}

describe('for any calls, rates and period, a report agrees with', () => {
  test('the export preview', () =>
    assertForAnyReport(async (report, runtime) => {
      const preview = await previewExport(
        runtime,
        createDefaultExportOptions(report.period.dateRange),
      );

      expect(preview.totals).toMatchObject(report.totals);
    }));

  test('the Calls sheet', () =>
    assertForAnyReport(async (report, runtime) => {
      const { calls } = await exportWorkbook(runtime, report);

      expect(calls.records).toHaveLength(report.totals.callCount);
      expectRecordsToSumTo(calls.records, report.totals);
    }));

  test('the Total rows of the Summary sheet', () =>
    assertForAnyReport(async (report, runtime) => {
      const { summary } = await exportWorkbook(runtime, report);

      const totalRecords = summary.records.filter((record) => record.Client === 'Total');
      expectRecordsToSumTo(totalRecords, report.totals);
    }));

  test('each client’s rows of the Summary sheet', () =>
    assertForAnyReport(async (report, runtime) => {
      const { summary } = await exportWorkbook(runtime, report);

      for (const clientTotals of report.tagTotals.client) {
        const clientName = clientTotals.tag?.name ?? 'No client';
        const clientRecords = summary.records.filter((record) => record.Client === clientName);
        expectRecordsToSumTo(clientRecords, clientTotals);
      }
    }));
});
