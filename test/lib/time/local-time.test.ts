import { createFakeClock } from '@/dev/fakes/fake-clock';
import { createPhoneStore } from '@/dev/fakes/phone-state';
import { addLocalDays, getLocalDate, getTimeMsInZone } from '@/lib/time/local-time';
import { getPeriodRange } from '@/lib/time/period';

test.each([
  ['2027-04-01T02:00:00Z', -240, '2027-03-31'],
  ['2027-10-31T22:20:00Z', 60, '2027-10-31'],
  ['2027-03-31T18:30:00Z', 330, '2027-04-01'],
])('dates %s at offset %i as %s', (timestamp, utcOffsetMinutes, expectedDate) => {
  expect(getLocalDate(Date.parse(timestamp), utcOffsetMinutes)).toBe(expectedDate);
});

test.each([
  ['an ordinary time', '2027-03-09', '10:00', '2027-03-09T15:00:00.000Z'],
  ['a time after the spring change', '2027-03-14', '10:00', '2027-03-14T14:00:00.000Z'],
  ['a skipped time', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
  ['a repeated time', '2027-11-07', '01:50', '2027-11-07T05:50:00.000Z'],
])('resolves %s in New York', (_, date, time, expectedTimestamp) => {
  const clock = createFakeClock(createPhoneStore({ timeZone: 'America/New_York' }));

  expect(new Date(getTimeMsInZone(date, time, clock)).toISOString()).toBe(expectedTimestamp);
});

test('adds days across the end of a year', () => {
  expect(addLocalDays('2027-12-31', 1)).toBe('2028-01-01');
});

test.each([
  ['week', 0, { from: '2028-02-06', to: '2028-02-12' }],
  ['week', 1, { from: '2028-01-31', to: '2028-02-06' }],
  ['month', 0, { from: '2028-02-01', to: '2028-02-29' }],
  ['year', 0, { from: '2028-01-01', to: '2028-12-31' }],
])(
  'finds the %s of Sunday 6 February 2028 with first weekday %i',
  (unit, firstWeekday, expectedRange) => {
    expect(getPeriodRange(unit, '2028-02-06', firstWeekday)).toEqual(expectedRange);
  },
);
