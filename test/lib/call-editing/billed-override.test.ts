import { buildCall } from '@/dev/data/builders';
import {
  changeBilledTime,
  getNextBilledSec,
  getPreviousBilledSec,
} from '@/lib/call-editing/billed-override';

test.each([
  [720, 6, 1080],
  [600, 6, 720],
  [422, 0, 480],
] as const)('steps %i s up at increment %i to %i s', (billedSec, roundingMinutes, expectedSec) => {
  expect(getNextBilledSec({ billedSec, roundingMinutes })).toBe(expectedSec);
});

test.each([
  [720, 6, 360],
  [600, 6, 360],
  [422, 0, 420],
  [900, 15, 0],
  [0, 6, 0],
] as const)(
  'steps %i s down at increment %i to %i s',
  (billedSec, roundingMinutes, expectedSec) => {
    expect(getPreviousBilledSec({ billedSec, roundingMinutes })).toBe(expectedSec);
  },
);

test('clears an override that is set to the rounded duration', () => {
  const call = buildCall({ durationSec: 420, billedDurationSec: 1800 });

  expect(changeBilledTime(call, { billedSec: 720, roundingMinutes: 6 })).toEqual({
    billedDurationSec: null,
  });
});

test('keeps an override that is entered again', () => {
  const call = buildCall({ durationSec: 420, billedDurationSec: 720 });

  expect(changeBilledTime(call, { billedSec: 720, roundingMinutes: 6 })).toEqual({});
});
