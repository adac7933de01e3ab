import { listDatePresets } from '@/lib/export/date-presets';

test.each([
  ['2027-03-31', '2027-02-01', '2027-02-28'],
  ['2028-03-01', '2028-02-01', '2028-02-29'],
  ['2027-01-15', '2026-12-01', '2026-12-31'],
])('on %s, last month is %s to %s', (today, from, to) => {
  expect(listDatePresets(today, 0)).toContainEqual({
    label: 'Last month',
    dateRange: { from, to },
  });
});
