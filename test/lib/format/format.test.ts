import { formatDateRange, formatRelativeDate } from '@/lib/format/date';
import { formatBilledTime, formatDuration, formatTotalTime } from '@/lib/format/duration';
import { createFormatter } from '@/lib/format/formatter';
import { getInitials } from '@/lib/format/initials';

const US_FORMATTER = createFormatter({ languageTag: 'en-US', uses24HourClock: false }, 'US');

test.each([
  [120, '02:00'],
  [3599, '59:59'],
  [3600, '1:00:00'],
])('formats a duration of %i s as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

test.each([
  [0, '0 min'],
  [422, '7 min 2 s'],
  [3000, '50 min'],
  [4560, '1 h 16 min'],
])('formats a billed time of %i s as %s', (durationSec, expectedText) => {
  expect(formatBilledTime(durationSec)).toBe(expectedText);
});

test.each([
  [20, '20 s'],
  [2936, '49 min'],
  [3590, '1 h'],
])('formats a total of %i s as %s', (durationSec, expectedText) => {
  expect(formatTotalTime(durationSec)).toBe(expectedText);
});

test.each([
  ['2027-03-10', 'Today'],
  ['2027-03-09', 'Yesterday'],
  ['2027-03-08', 'Mon, Mar 8'],
  ['2026-03-08', 'Sun, Mar 8, 2026'],
])('formats %s on 10 March 2027 as %s', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-03-10')).toBe(expectedText);
});

test.each([
  ['2027-03-01', 'Mar 1 – Mar 31, 2027'],
  ['2026-12-01', 'Dec 1, 2026 – Mar 31, 2027'],
  ['2027-03-31', 'Mar 31, 2027'],
])('formats the range from %s to 31 March 2027 as %s', (from, expectedText) => {
  expect(formatDateRange({ from, to: '2027-03-31' })).toBe(expectedText);
});

test.each([
  ['00:05', false, '12:05 AM'],
  ['12:00', false, '12:00 PM'],
  ['15:48', false, '3:48 PM'],
  ['15:48', true, '15:48'],
])('formats %s with uses24HourClock %p as %s', (time, uses24HourClock, expectedText) => {
  expect(createFormatter({ uses24HourClock }, 'US').formatTime(time)).toBe(expectedText);
});

test.each([
  [168_000, 'USD', '$1,680.00'],
  [1167, 'JPY', '¥1,167'],
  [1500, 'KWD', 'KWD\u00a01.500'],
])('formats %i minor units of %s as %s', (amountMinor, currency, expectedText) => {
  expect(US_FORMATTER.formatMoney({ amountMinor, currency })).toBe(expectedText);
});

test.each([
  [30_000, '$300/h'],
  [16_250, '$162.50/h'],
])('formats a rate of %i cents as %s', (amountMinor, expectedText) => {
  expect(US_FORMATTER.formatRate({ amountMinor, currency: 'USD' })).toBe(expectedText);
});

test.each([
  ['Dana Whitlock', 'DW'],
  ['Acme', 'AC'],
  ['😀 émile', 'ÉM'],
  ['田中 太郎', '田太'],
  ['007', ''],
])('gives %p the initials %p', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
