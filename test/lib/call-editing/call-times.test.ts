import { buildCall } from '@/dev/data/builders';
import { createFakeClock } from '@/dev/fakes/fake-clock';
import { createPhoneStore } from '@/dev/fakes/phone-state';
import { applyCallDraft } from '@/lib/call-editing/call-draft';
import {
  changeCallDate,
  changeEndTime,
  changeStartTime,
  formatEndTime,
} from '@/lib/call-editing/call-times';
import { createFormatter } from '@/lib/format/formatter';

function createClock(timeZone: string) {
  return createFakeClock(createPhoneStore({ timeZone }));
}

const NEW_YORK = createClock('America/New_York');
const LONDON = createClock('Europe/London');
const BERLIN = createClock('Europe/Berlin');

/** 14:10:20 to 14:51:50. */
const AFTERNOON_CALL = buildCall({ start: '2027-03-09T14:10:20-05:00', durationSec: 2490 });
/** 23:55 to 00:10 on the next day. */
const MIDNIGHT_CALL = buildCall({ start: '2027-03-31T23:55:00-04:00', durationSec: 900 });
/** 01:50 EDT to 01:10 EST. */
const CLOCK_CHANGE_CALL = buildCall({ start: '2027-11-07T01:50:00-04:00', durationSec: 1200 });

describe('changeCallDate', () => {
  test('moves both ends and keeps the duration', () => {
    const draft = changeCallDate(AFTERNOON_CALL, '2027-03-05', NEW_YORK);

    expect(applyCallDraft(AFTERNOON_CALL, draft, 0)).toMatchObject({
      localDate: '2027-03-05',
      startedAt: Date.parse('2027-03-05T14:10:20-05:00'),
      endedAt: Date.parse('2027-03-05T14:51:50-05:00'),
      durationSec: 2490,
    });
  });

  test('keeps the wall-clock start across a daylight-saving change', () => {
    expect(changeCallDate(AFTERNOON_CALL, '2027-03-15', NEW_YORK)).toEqual({
      startedAt: Date.parse('2027-03-15T14:10:20-04:00'),
      utcOffsetMinutes: -240,
    });
  });

  test('keeps the offset of a call made in another time zone', () => {
    expect(changeCallDate(AFTERNOON_CALL, '2027-03-08', LONDON)).toEqual({
      startedAt: Date.parse('2027-03-08T14:10:20-05:00'),
      utcOffsetMinutes: -300,
    });
  });

  test('puts 23:20 on a 25-hour day in that day', () => {
    const call = buildCall({ start: '2027-10-29T23:20:00+02:00' });

    const draft = changeCallDate(call, '2027-10-31', BERLIN);

    expect(applyCallDraft(call, draft, 0)).toMatchObject({
      localDate: '2027-10-31',
      startedAt: Date.parse('2027-10-31T23:20:00+01:00'),
    });
  });

  test('changes nothing when the same date is picked', () => {
    expect(changeCallDate(AFTERNOON_CALL, '2027-03-09', NEW_YORK)).toEqual({});
  });
});

describe('changeStartTime', () => {
  test('keeps the seconds of the untouched end', () => {
    const draft = changeStartTime(AFTERNOON_CALL, '14:00', NEW_YORK);

    expect(applyCallDraft(AFTERNOON_CALL, draft, 0)).toMatchObject({
      startedAt: Date.parse('2027-03-09T14:00:00-05:00'),
      endedAt: Date.parse('2027-03-09T14:51:50-05:00'),
      durationSec: 3110,
    });
  });

  test('changes nothing when the same minute is picked', () => {
    expect(changeStartTime(AFTERNOON_CALL, '14:10', NEW_YORK)).toEqual({});
  });

  test('reads the time in the zone where the call was made', () => {
    expect(changeStartTime(AFTERNOON_CALL, '14:00', LONDON)).toEqual({
      startedAt: Date.parse('2027-03-09T14:00:00-05:00'),
      utcOffsetMinutes: -300,
      durationSec: 3110,
    });
  });

  test('gives a negative duration for a start after the end', () => {
    expect(changeStartTime(AFTERNOON_CALL, '15:00', NEW_YORK).durationSec).toBe(-490);
  });

  test('moves a start past midnight to the day of the end', () => {
    const draft = changeStartTime(MIDNIGHT_CALL, '00:02', NEW_YORK);

    expect(applyCallDraft(MIDNIGHT_CALL, draft, 0)).toMatchObject({
      localDate: '2027-04-01',
      durationSec: 480,
    });
  });

  test.each([
    ['01:40', -240, 1800],
    ['01:05', -300, 300],
  ])(
    'takes the last %s before the end when clocks go back',
    (time, utcOffsetMinutes, durationSec) => {
      expect(changeStartTime(CLOCK_CHANGE_CALL, time, NEW_YORK)).toMatchObject({
        utcOffsetMinutes,
        durationSec,
      });
    },
  );
});

describe('changeEndTime', () => {
  test.each([
    ['a later end', AFTERNOON_CALL, '15:00', 2980],
    ['an end just before the start', AFTERNOON_CALL, '14:00', -620],
    ['AM picked for PM', AFTERNOON_CALL, '02:51', -40_760],
    ['an end after midnight', MIDNIGHT_CALL, '00:25', 1800],
    ['an end moved back before midnight', MIDNIGHT_CALL, '23:59', 240],
    ['an end before clocks go back', CLOCK_CHANGE_CALL, '01:55', 300],
    ['an end after clocks go back', CLOCK_CHANGE_CALL, '01:15', 1500],
    [
      'an end after clocks go forward',
      buildCall({ start: '2027-03-14T01:50:00-05:00' }),
      '03:10',
      1200,
    ],
  ])('calculates the duration for %s', (_description, call, time, expectedDurationSec) => {
    expect(changeEndTime(call, time, NEW_YORK)).toEqual({ durationSec: expectedDurationSec });
  });

  test('reads the time in the zone where the call was made', () => {
    expect(changeEndTime(AFTERNOON_CALL, '15:00', LONDON)).toEqual({ durationSec: 2980 });
  });

  test('changes nothing when the same minute is picked', () => {
    expect(changeEndTime(AFTERNOON_CALL, '14:51', NEW_YORK)).toEqual({});
  });
});

describe('formatEndTime', () => {
  const formatter = createFormatter(createPhoneStore().getState().localeSettings, 'US');

  test.each([
    ['2:51 PM', AFTERNOON_CALL],
    ['12:10 AM next day', MIDNIGHT_CALL],
    ['1:10 AM after clock change', CLOCK_CHANGE_CALL],
    ['9:00 AM on Mar 11', buildCall({ durationSec: 172_800 })],
  ])('returns "%s"', (expectedText, call) => {
    expect(formatEndTime(call, NEW_YORK, formatter)).toBe(expectedText);
  });

  test('uses the zone where the call was made', () => {
    expect(formatEndTime(AFTERNOON_CALL, LONDON, formatter)).toBe('2:51 PM');
  });
});
