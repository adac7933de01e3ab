import {
  createEntryWindow,
  findPrimaryEntry,
  matchPrimaryEntries,
} from '@/lib/tracking/entry-window';
import { buildEntry, parseTime } from '@/test/lib/tracking/builders';

const FIRST_EVENT_AT = parseTime('10:00:00');

describe('createEntryWindow', () => {
  test('spans from 60 s before the first event to 10 s after it', () => {
    expect(createEntryWindow(FIRST_EVENT_AT, null, null)).toMatchObject({
      earliestEntryAt: parseTime('09:59:00'),
      latestEntryAt: parseTime('10:00:10'),
    });
  });

  test('starts after the previous idle', () => {
    const { earliestEntryAt } = createEntryWindow(FIRST_EVENT_AT, parseTime('09:59:50'), null);

    expect(earliestEntryAt).toBe(parseTime('09:59:50.001'));
  });

  test('ignores a previous idle from before the clock was set back', () => {
    const { earliestEntryAt } = createEntryWindow(FIRST_EVENT_AT, parseTime('11:00:00'), null);

    expect(earliestEntryAt).toBe(parseTime('09:59:00'));
  });

  test('ends at the idle of a short interval', () => {
    expect(createEntryWindow(FIRST_EVENT_AT, null, 6000).latestEntryAt).toBe(parseTime('10:00:06'));
  });
});

describe('findPrimaryEntry, for a first event at 10:00:00', () => {
  const entryWindow = createEntryWindow(FIRST_EVENT_AT, null, null);

  test.each([
    ['09:59:00', 0],
    ['10:00:10', 0],
    ['09:50:00', 601],
  ])('matches an entry at %s that lasts %i s', (time, durationSec) => {
    const entry = buildEntry({ at: parseTime(time), durationSec });

    expect(findPrimaryEntry(entryWindow, [entry])).toBe(entry);
  });

  test.each([
    ['09:58:59.999', 0],
    ['10:00:10.001', 60],
    ['09:50:00', 600],
  ])('rejects an entry at %s that lasts %i s', (time, durationSec) => {
    const entry = buildEntry({ at: parseTime(time), durationSec });

    expect(findPrimaryEntry(entryWindow, [entry])).toBeUndefined();
  });

  test('prefers the entry in progress to a closer second call', () => {
    const firstEntry = buildEntry({ at: parseTime('09:59:50') });
    const secondEntry = buildEntry({ at: parseTime('10:00:08') });

    expect(findPrimaryEntry(entryWindow, [firstEntry, secondEntry])).toBe(firstEntry);
  });

  test('prefers the closer of two unanswered attempts', () => {
    const firstEntry = buildEntry({ at: parseTime('09:59:20'), durationSec: 0 });
    const secondEntry = buildEntry({ at: parseTime('09:59:59'), durationSec: 0 });

    expect(findPrimaryEntry(entryWindow, [firstEntry, secondEntry])).toBe(secondEntry);
  });
});

test('matchPrimaryEntries finds a long entry that is dated before shorter ones', () => {
  const longEntry = buildEntry({ at: parseTime('09:00:00'), durationSec: 7200 });
  const shortEntry = buildEntry({ at: parseTime('09:30:00') });
  const laterWindow = createEntryWindow(parseTime('10:30:00'), null, null);
  const earlierWindow = createEntryWindow(parseTime('09:30:00'), null, null);

  const primaryEntries = matchPrimaryEntries([laterWindow, earlierWindow], [longEntry, shortEntry]);

  expect(primaryEntries).toEqual(
    new Map([
      [earlierWindow, shortEntry],
      [laterWindow, longEntry],
    ]),
  );
});
