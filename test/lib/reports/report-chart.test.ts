import { buildChart } from '@/lib/reports/report-chart';
import { createReportPeriod, splitPeriod } from '@/lib/reports/report-period';
import type { PeriodUnit } from '@/lib/time/period';

/** `billedSecs` fills the first buckets of the period that contains Tuesday 9 March 2027. */
function buildTestChart(unit: PeriodUnit, billedSecs: number[]) {
  const period = createReportPeriod(unit, '2027-03-09', 1);
  const buckets = splitPeriod(period).map(({ from }, index) => ({
    startDate: from,
    billedSec: billedSecs[index] ?? 0,
  }));
  return buildChart({ period, buckets });
}

test('scales the bars to the tallest', () => {
  const { bars } = buildTestChart('week', [1800, 7200]);

  expect(bars.map((bar) => bar.fraction)).toEqual([0.25, 1, 0, 0, 0, 0, 0]);
});

test.each([
  [3599, 'Billed minutes by day'],
  [3600, 'Billed hours by day'],
])('titles a chart whose tallest bar is %d s as %j', (billedSec, expectedTitle) => {
  expect(buildTestChart('week', [billedSec]).title).toBe(expectedTitle);
});

test('formats values in at most three characters, and never as 0.0', () => {
  const { bars } = buildTestChart('week', [30, 11_160, 35_900, 512_000]);

  expect(bars.map((bar) => bar.valueText)).toEqual(['0.1', '3.1', '10', '142', '', '', '']);
});

test('labels every seventh day of a month', () => {
  const labels = buildTestChart('month', [60]).bars.map((bar) => bar.label);

  expect(labels.filter(Boolean)).toEqual(['1', '8', '15', '22', '29']);
});

test.each([
  [1.6, ['0.5', '1', '1.5']],
  [7, ['2', '4', '6']],
  [142, ['50', '100']],
])('puts round ticks below a tallest bar of %d hours', (hours, expectedTicks) => {
  const { ticks } = buildTestChart('month', [hours * 3600]);

  expect(ticks.map((tick) => tick.valueText)).toEqual(expectedTicks);
});

test('describes each bar that has billed time', () => {
  expect(buildTestChart('year', [3000, 0, 4560]).description).toBe(
    'Billed time by month. January, 50 min. March, 1 h 16 min',
  );
});

test('has no ticks and no peak when every call is billed 0', () => {
  expect(buildTestChart('week', [])).toMatchObject({ ticks: [], peakText: null });
});
