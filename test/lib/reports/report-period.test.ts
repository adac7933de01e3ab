import {
  createReportPeriod,
  formatPeriodTitle,
  getNextPeriod,
  getPreviousPeriod,
  splitPeriod,
} from '@/lib/reports/report-period';

test.each([
  ['week', '2027-01-01', { from: '2026-12-21', to: '2026-12-27' }],
  ['month', '2028-03-31', { from: '2028-02-01', to: '2028-02-29' }],
  ['year', '2027-03-09', { from: '2026-01-01', to: '2026-12-31' }],
] as const)('finds the %s before that of %s', (unit, date, expectedRange) => {
  expect(getPreviousPeriod(createReportPeriod(unit, date, 1)).dateRange).toEqual(expectedRange);
});

test('the month after that of 31 January is February', () => {
  const period = getNextPeriod(createReportPeriod('month', '2027-01-31', 1));

  expect(period.dateRange).toEqual({ from: '2027-02-01', to: '2027-02-28' });
});

test.each([
  ['week', 7],
  ['month', 31],
  ['year', 12],
] as const)('splits a %s into %d ranges', (unit, expectedCount) => {
  expect(splitPeriod(createReportPeriod(unit, '2027-03-14', 0))).toHaveLength(expectedCount);
});

test.each([
  ['week', '2027-03-09', 'Mar 8 – Mar 14'],
  ['week', '2027-01-01', 'Dec 28, 2026 – Jan 3, 2027'],
  ['week', '2026-03-10', 'Mar 9 – Mar 15, 2026'],
  ['month', '2027-03-09', 'March 2027'],
  ['year', '2027-03-09', '2027'],
] as const)('titles the %s of %s as %s', (unit, date, expectedTitle) => {
  expect(formatPeriodTitle(createReportPeriod(unit, date, 1), '2027-03-09')).toBe(expectedTitle);
});
