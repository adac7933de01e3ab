import { createPhoneStore } from '@/dev/fakes/phone-state';
import { createFormatter } from '@/lib/format/formatter';
import { formatWorkHoursSummary } from '@/lib/settings/work-hours-summary';
import { buildWeek } from '@/test/support/build-week';

const { localeSettings } = createPhoneStore().getState();
const formatter = createFormatter({ ...localeSettings, uses24HourClock: true }, 'US');

test.each([
  [[1, 2, 3, 4, 5], 0, 'Mon–Fri, 09:00 – 17:00'],
  [[3], 0, 'Wed, 09:00 – 17:00'],
  [[1, 3, 5], 0, 'Mon, Wed, Fri, 09:00 – 17:00'],
  [[1, 2, 4, 5, 6], 0, 'Mon, Tue, Thu–Sat, 09:00 – 17:00'],
  [[0, 6], 1, 'Sat, Sun, 09:00 – 17:00'],
  [[0, 1, 2, 3, 4], 0, 'Sun–Thu, 09:00 – 17:00'],
  [[0, 1, 2, 3, 4], 1, 'Mon–Thu, Sun, 09:00 – 17:00'],
  [[0, 1, 2, 3, 6], 6, 'Sat–Wed, 09:00 – 17:00'],
  [[0, 1, 2, 3, 4, 5, 6], 1, 'Every day, 09:00 – 17:00'],
  [[], 0, 'No work days'],
] as const)(
  'summarizes weekdays %j with first weekday %i as "%s"',
  (workWeekdays, firstWeekday, expectedSummary) => {
    const week = buildWeek(workWeekdays);

    expect(formatWorkHoursSummary(week, firstWeekday, formatter)).toBe(expectedSummary);
  },
);

test('gives no times when work days have different hours', () => {
  const week = buildWeek([1, 2, 3, 4, 5], { 5: { end: '13:00' } });

  expect(formatWorkHoursSummary(week, 0, formatter)).toBe('Mon–Fri, hours vary');
});

test('ignores the hours of a day that is off', () => {
  const week = buildWeek([1, 2, 3, 4, 5], { 0: { start: '11:00' } });

  expect(formatWorkHoursSummary(week, 0, formatter)).toBe('Mon–Fri, 09:00 – 17:00');
});
