import { buildCall } from '@/dev/data/builders';
import { ENTRY_TYPES } from '@/lib/tracking/call-log-entry';
import { createEntryWindow } from '@/lib/tracking/entry-window';
import { reconcileCalls } from '@/lib/tracking/reconcile-calls';
import type { CallSources, ImportHistory } from '@/lib/tracking/reconcile-calls';
import type { CallInterval } from '@/lib/tracking/reduce-phone-events';
import { buildEntry, NUMBER, OTHER_NUMBER, parseTime } from '@/test/lib/tracking/builders';

const ENTRY_KEY = 'entry:1804604400000';
const INTERVAL_KEY = 'interval:1804604400000';

const interval: CallInterval = {
  entryWindow: createEntryWindow(parseTime('10:00:00'), null, null),
  direction: 'outgoing',
  number: NUMBER,
  startedAt: parseTime('10:00:00'),
  lastEventAt: parseTime('10:02:30'),
  durationSec: 150,
  hasSecondCall: false,
  isUncertain: false,
};
const entry = buildEntry({ type: ENTRY_TYPES.outgoing });

function reconcileWithDefaults(
  sources: Partial<CallSources>,
  history: Partial<ImportHistory> = {},
) {
  const entryRange = { fromMs: 0, toMs: Infinity };
  return reconcileCalls(
    { intervals: [], entries: [], deferredWindows: [], entryRange, ...sources },
    { importedKeys: new Set(), importedWindows: [], manualCalls: [], ...history },
    'US',
  );
}

describe('an interval', () => {
  test('is replaced by its primary entry, counted back from idle', () => {
    const { detectedCalls } = reconcileWithDefaults({ intervals: [interval], entries: [entry] });

    expect(detectedCalls).toMatchObject([
      { sourceKey: ENTRY_KEY, startedAt: parseTime('10:00:30'), durationSec: 120 },
    ]);
  });

  test('starts at the date of its primary entry if it is uncertain', () => {
    const intervals = [{ ...interval, isUncertain: true }];

    const { detectedCalls } = reconcileWithDefaults({ intervals, entries: [entry] });

    expect(detectedCalls).toMatchObject([
      { startedAt: parseTime('10:00:00'), durationAccuracy: 'exact' },
    ]);
  });

  test('is kept with its window if it has no entry', () => {
    expect(reconcileWithDefaults({ intervals: [interval] }).detectedCalls).toMatchObject([
      { sourceKey: INTERVAL_KEY, entryWindow: interval.entryWindow, durationSec: 150 },
    ]);
  });

  test('does not match a missed call', () => {
    const entries = [buildEntry({ type: ENTRY_TYPES.missed, durationSec: 0 })];

    const { detectedCalls } = reconcileWithDefaults({ intervals: [interval], entries });

    expect(detectedCalls).toMatchObject([{ sourceKey: INTERVAL_KEY }]);
  });

  test('is kept when a clock change puts it inside an imported call', () => {
    const entries = [buildEntry({ at: parseTime('09:50:00'), durationSec: 1800 })];
    const importedKeys = new Set(['entry:1804603800000']);

    const { detectedCalls } = reconcileWithDefaults(
      { intervals: [interval], entries },
      { importedKeys },
    );

    expect(detectedCalls).toMatchObject([{ sourceKey: INTERVAL_KEY }]);
  });
});

test.each<[string, Partial<CallSources>, Partial<ImportHistory>]>([
  ['an imported entry', { entries: [entry] }, { importedKeys: new Set([ENTRY_KEY]) }],
  ['an imported interval', { intervals: [interval] }, { importedKeys: new Set([INTERVAL_KEY]) }],
  [
    'the late events of an imported entry',
    { intervals: [interval], entries: [entry] },
    { importedKeys: new Set([ENTRY_KEY]) },
  ],
  [
    'the late entry of an imported interval',
    { entries: [entry] },
    { importedWindows: [interval.entryWindow] },
  ],
  [
    'the entry of a deferred interval',
    { entries: [entry], deferredWindows: [interval.entryWindow] },
    {},
  ],
  [
    'an entry before entryRange',
    { entries: [entry], entryRange: { fromMs: entry.at + 1, toMs: Infinity } },
    {},
  ],
  [
    'an entry after entryRange',
    { entries: [entry], entryRange: { fromMs: 0, toMs: entry.at - 1 } },
    {},
  ],
  ['an entry of 4 s', { entries: [buildEntry({ durationSec: 4 })] }, {}],
])('detects no call in %s', (_description, sources, history) => {
  expect(reconcileWithDefaults(sources, history).detectedCalls).toEqual([]);
});

test('detects one call in an entry that the call log lists twice', () => {
  expect(reconcileWithDefaults({ entries: [entry, { ...entry }] }).detectedCalls).toHaveLength(1);
});

describe('a manual call', () => {
  const start = '2027-03-09T10:01:00-05:00';

  test('replaces an overlapping entry with the same number', () => {
    const result = reconcileWithDefaults(
      { entries: [entry] },
      { manualCalls: [buildCall({ start })] },
    );

    expect(result).toEqual({ detectedCalls: [], manualCallKeys: [ENTRY_KEY] });
  });

  test.each([
    ['has another number', buildEntry({ number: OTHER_NUMBER }), buildCall({ start })],
    ['ends as it starts', buildEntry({ durationSec: 60 }), buildCall({ start })],
    ['is withheld', buildEntry({ number: '' }), buildCall({ start, phoneNumberE164: null })],
  ])('does not replace an entry that %s', (_description, otherEntry, manualCall) => {
    const result = reconcileWithDefaults({ entries: [otherEntry] }, { manualCalls: [manualCall] });

    expect(result.detectedCalls).toHaveLength(1);
  });
});
