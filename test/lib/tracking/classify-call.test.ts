import { buildCall } from '@/dev/data/builders';
import { classifyCall } from '@/lib/tracking/classify-call';
import type { ClassificationRules } from '@/lib/tracking/classify-call';

const EXCLUDED_NUMBER = '+14155550112';
const TUESDAY_EVENING = '2027-03-09T20:00:00-05:00';

const rules: ClassificationRules = {
  excludedNumbers: new Set([EXCLUDED_NUMBER]),
  workHours: [
    { weekday: 2, enabled: true, start: '09:00', end: '17:00' },
    { weekday: 6, enabled: false, start: '09:00', end: '17:00' },
  ],
};

test.each([
  ['2027-03-09T08:59:59-05:00', 'suppressed', 'outside_hours'],
  ['2027-03-09T09:00:00-05:00', 'pending', null],
  ['2027-03-09T16:59:59-05:00', 'pending', null],
  ['2027-03-09T17:00:00-05:00', 'suppressed', 'outside_hours'],
  ['2027-03-09T09:00:00+13:00', 'pending', null],
  ['2027-03-13T10:00:00-05:00', 'suppressed', 'outside_hours'],
])('classifies a call that starts at %s as %s', (start, status, suppressReason) => {
  expect(classifyCall(buildCall({ start }), rules)).toMatchObject({ status, suppressReason });
});

test.each([
  ['during work hours', {}],
  ['outside work hours', { start: TUESDAY_EVENING }],
  ['for over 12 h', { durationSec: 43_201 }],
])('suppresses an excluded number that calls %s', (_description, overrides) => {
  const call = buildCall({ phoneNumberE164: EXCLUDED_NUMBER, ...overrides });

  expect(classifyCall(call, rules).suppressReason).toBe('excluded_contact');
});

test.each([
  [43_200, 'suppressed', 'exact', ''],
  [43_201, 'pending', 'uncertain', 'duration uncertain'],
])(
  'classifies an evening call of %i s as %s and %s',
  (durationSec, status, durationAccuracy, note) => {
    const call = buildCall({ start: TUESDAY_EVENING, durationSec });

    expect(classifyCall(call, rules)).toMatchObject({ status, durationAccuracy, note });
  },
);

test('applies work hours to a short uncertain call', () => {
  const call = buildCall({ start: TUESDAY_EVENING, durationAccuracy: 'uncertain' });

  expect(classifyCall(call, rules).suppressReason).toBe('outside_hours');
});
