import { formatComparison } from '@/lib/reports/report-figures';
import { createReportPeriod } from '@/lib/reports/report-period';

const march = createReportPeriod('month', '2027-03-01', 0);

test.each([
  [112, 100, 'Up 12% on month before'],
  [75, 100, 'Down 25% on month before'],
  [100, 100, 'Same as month before'],
  [1001, 1000, 'Close to month before'],
  [100, 0, 'None the month before'],
])('compares %d with %d as %j once the month has ended', (value, previousValue, expectedText) => {
  expect(formatComparison(value, previousValue, march, '2027-04-01')).toBe(expectedText);
});

test('gives the share reached while the month is in progress', () => {
  expect(formatComparison(75, 100, march, '2027-03-31')).toBe('75% of last month');
});
