import { reducePhoneEvents } from '@/lib/tracking/reduce-phone-events';
import {
  buildEvents,
  INCOMING_CALL,
  NUMBER,
  OTHER_NUMBER,
  parseTime,
} from '@/test/lib/tracking/builders';
import type { EventTuple } from '@/test/lib/tracking/builders';

function reduceFromStart(eventTuples: EventTuple[], options = { isIdleExpected: false }) {
  return reducePhoneEvents(
    buildEvents(eventTuples),
    { journalCursor: 0, lastIdleAt: null },
    options,
  );
}

describe('the state machine', () => {
  test('times an incoming call from offhook to idle', () => {
    expect(reduceFromStart(INCOMING_CALL).intervals).toMatchObject([
      {
        direction: 'incoming',
        number: NUMBER,
        startedAt: parseTime('10:00:05'),
        durationSec: 120,
        isUncertain: false,
      },
    ]);
  });

  test('reads offhook without ringing as an outgoing call', () => {
    const { intervals } = reduceFromStart([
      ['offhook', '10:00:00'],
      ['idle', '10:01:00'],
    ]);

    expect(intervals).toMatchObject([{ direction: 'outgoing', durationSec: 60 }]);
  });

  test('returns no interval for a missed call, and moves the cursor past it', () => {
    const journal = reduceFromStart([
      ['ringing', '10:00:00'],
      ['idle', '10:00:20'],
    ]);

    expect(journal).toMatchObject({ intervals: [], position: { journalCursor: 2 } });
  });

  test('rounds a duration down to whole seconds', () => {
    const { intervals } = reduceFromStart([
      ['offhook', '10:00:00'],
      ['idle', '10:00:04.999'],
    ]);

    expect(intervals).toMatchObject([{ durationSec: 4 }]);
  });

  test('skips the events up to the cursor', () => {
    const position = { journalCursor: 3, lastIdleAt: parseTime('10:02:05') };

    const journal = reducePhoneEvents(buildEvents(INCOMING_CALL), position, {
      isIdleExpected: false,
    });

    expect(journal).toEqual({ intervals: [], openWindow: null, position });
  });
});

describe('repeated states', () => {
  test.each([
    ['10:00:05.000', false],
    ['10:00:05.001', true],
  ])('after offhook at 10:00:00, another at %s sets hasSecondCall to %s', (time, hasSecondCall) => {
    const { intervals } = reduceFromStart([
      ['offhook', '10:00:00'],
      ['offhook', time],
      ['idle', '10:01:00'],
    ]);

    expect(intervals).toMatchObject([{ durationSec: 60, hasSecondCall }]);
  });

  test('takes the number from the answer when the ringing has none', () => {
    const { intervals } = reduceFromStart([
      ['ringing', '10:00:00', { number: '' }],
      ['offhook', '10:00:20', { number: NUMBER }],
      ['idle', '10:01:00'],
    ]);

    expect(intervals).toMatchObject([{ number: NUMBER }]);
  });

  test('does not give a withheld caller the number of a second call', () => {
    const { intervals } = reduceFromStart([
      ['ringing', '10:00:00'],
      ['offhook', '10:00:05'],
      ['ringing', '10:00:30', { number: OTHER_NUMBER }],
      ['idle', '10:01:00', { number: OTHER_NUMBER }],
    ]);

    expect(intervals).toMatchObject([{ number: '' }]);
  });

  test('keeps the time of the first of two idle events', () => {
    const { position } = reduceFromStart([...INCOMING_CALL, ['idle', '10:02:08']]);

    expect(position).toEqual({ journalCursor: 4, lastIdleAt: parseTime('10:02:05') });
  });
});

describe('an interval with no idle event', () => {
  const eventTuples: EventTuple[] = [
    ...INCOMING_CALL,
    ['offhook', '10:10:00'],
    ['ringing', '10:14:00'],
  ];

  test('stays in the journal while its idle event is expected', () => {
    expect(reduceFromStart(eventTuples, { isIdleExpected: true })).toMatchObject({
      intervals: [{ durationSec: 120 }],
      openWindow: { firstEventAt: parseTime('10:10:00') },
      position: { journalCursor: 3 },
    });
  });

  test('otherwise ends at its last event, as uncertain', () => {
    expect(reduceFromStart(eventTuples)).toMatchObject({
      intervals: [{ durationSec: 120 }, { durationSec: 240, isUncertain: true }],
      position: { journalCursor: 5 },
    });
  });

  test.each([
    ['a new boot count', { bootCount: 2 }],
    ['a lower uptime', { elapsedRealtimeMs: 30_000 }],
  ])('ends before an event with %s', (_description, overrides) => {
    const { intervals } = reduceFromStart(
      [
        ['offhook', '10:00:00'],
        ['offhook', '10:10:00', overrides],
      ],
      { isIdleExpected: true },
    );

    expect(intervals).toMatchObject([{ durationSec: 0, isUncertain: true }]);
  });
});
