import { buildCall, buildTag } from '@/dev/data/builders';
import type { CallOverrides } from '@/dev/data/builders';
import {
  buildCallImport,
  createBackupPhone,
  createBackupText,
  restoreScenario,
  restoreText,
} from '@/test/support/backup';
import { listStoredCalls } from '@/test/support/create-test-phone';

const EDITED: CallOverrides = { status: 'billable', isUserModified: true };

/** Returns the data of a phone that has tracked one call, under the source key `entry:1`. */
function buildTrackedData(overrides: CallOverrides = {}) {
  const call = buildCall(overrides);
  return { calls: [call], callImports: [buildCallImport(call.id)] };
}

describe('a call that is in the file and on the phone', () => {
  test('is replaced if it was tracked and the user never changed it', async () => {
    const { phone } = await restoreScenario({
      file: { calls: [buildCall({ id: 'call', ...EDITED })] },
      stored: { calls: [buildCall({ id: 'call' })] },
    });

    expect(await listStoredCalls(phone)).toMatchObject([{ id: 'call', status: 'billable' }]);
  });

  test.each<[string, CallOverrides]>([
    ['the user changed it', { isUserModified: true }],
    ['it was entered by hand', { source: 'manual' }],
  ])('is kept if %s', async (_description, overrides) => {
    const { phone } = await restoreScenario({
      file: { calls: [buildCall({ id: 'call', ...EDITED, note: 'File' })] },
      stored: { calls: [buildCall({ id: 'call', note: 'Phone', ...overrides })] },
    });

    expect(await listStoredCalls(phone)).toMatchObject([{ note: 'Phone' }]);
  });

  test('counts as kept if both versions are equal', async () => {
    const data = buildTrackedData();

    const { summary } = await restoreScenario({ file: data, stored: data });

    expect(summary).toMatchObject({ keptCallCount: 1, replacedCallCount: 0 });
  });

  test('matches by source key under another id, and keeps the stored id', async () => {
    const { phone } = await restoreScenario({
      file: buildTrackedData({ id: 'file', ...EDITED }),
      stored: buildTrackedData({ id: 'stored' }),
    });

    expect(await listStoredCalls(phone)).toMatchObject([{ id: 'stored', status: 'billable' }]);
  });
});

describe('a call that the file has from events alone', () => {
  const INTERVAL_IMPORT = {
    sourceKey: 'interval:1804600800000',
    callId: 'file',
    entryWindow: {
      firstEventAt: 1804600800000,
      earliestEntryAt: 1804600740000,
      latestEntryAt: 1804600810000,
    },
  };
  const ENTRY_KEY = 'entry:1804600799500';
  const FILE_CALL = buildCall({ id: 'file', phoneNumberE164: null, ...EDITED });
  const STORED_DATA = {
    calls: [buildCall({ id: 'stored' })],
    callImports: [buildCallImport('stored', ENTRY_KEY)],
  };

  test('matches the call that the phone imported from its call log entry', async () => {
    const { phone } = await restoreScenario({
      file: { calls: [FILE_CALL], callImports: [INTERVAL_IMPORT] },
      stored: STORED_DATA,
    });

    expect(await listStoredCalls(phone)).toMatchObject([{ id: 'stored', status: 'billable' }]);
  });

  test('does not replace that call if it has neither a number nor an edit', async () => {
    const call = buildCall({ id: 'file', phoneNumberE164: null });

    const { phone } = await restoreScenario({
      file: { calls: [call], callImports: [INTERVAL_IMPORT] },
      stored: STORED_DATA,
    });

    expect(await listStoredCalls(phone)).toMatchObject([{ phoneNumberE164: '+12025550143' }]);
  });

  test('does not match an entry that the file has as another call', async () => {
    const { phone } = await restoreScenario({
      file: {
        calls: [FILE_CALL, buildCall({ id: 'second' })],
        callImports: [INTERVAL_IMPORT, buildCallImport('second', ENTRY_KEY)],
      },
      stored: STORED_DATA,
    });

    expect(await listStoredCalls(phone)).toMatchObject([{ id: 'file' }, { id: 'stored' }]);
  });
});

describe('a deleted call', () => {
  const DELETED_DATA = { callImports: [buildCallImport(null)] };

  test('stays deleted on the phone when the file has it', async () => {
    const { phone } = await restoreScenario({ file: buildTrackedData(), stored: DELETED_DATA });

    expect(await listStoredCalls(phone)).toEqual([]);
  });

  test('is counted in the summary', async () => {
    const { summary } = await restoreScenario({ file: buildTrackedData(), stored: DELETED_DATA });

    expect(summary).toMatchObject({ addedCallCount: 0, keptCallCount: 0, deletedCallCount: 1 });
  });

  test('stays on the phone when only the file has it as deleted', async () => {
    const stored = buildTrackedData({ id: 'stored' });

    const { phone } = await restoreScenario({ file: DELETED_DATA, stored });

    expect(await listStoredCalls(phone)).toMatchObject([{ id: 'stored' }]);
  });
});

describe('a call that is split in the file', () => {
  /** Returns the data of a phone that has split a 30-minute call after `firstDurationSec`. */
  function buildSplitData(firstDurationSec: number) {
    const data = buildTrackedData({ ...EDITED, id: 'original', durationSec: firstDurationSec });
    const secondPart = buildCall({
      ...EDITED,
      startedAt: data.calls[0].endedAt,
      durationSec: 1800 - firstDurationSec,
    });
    return { ...data, calls: [...data.calls, secondPart] };
  }

  test.each([
    ['lacks the call', {}, [600, 1200]],
    ['has it unsplit and unchanged', buildTrackedData({ durationSec: 1800 }), [600, 1200]],
    ['has it unsplit and changed', buildTrackedData({ ...EDITED, durationSec: 1800 }), [1800]],
    ['has it split at another point', buildSplitData(300), [300, 1500]],
    ['has it split at the same point', buildSplitData(600), [600, 1200]],
  ])(
    'has its 30 minutes once on a phone that %s',
    async (_description, stored, expectedDurations) => {
      const { phone } = await restoreScenario({ file: buildSplitData(600), stored });

      const calls = await listStoredCalls(phone);
      expect(calls.map((call) => call.durationSec)).toEqual(expectedDurations);
    },
  );
});

test('adds a manual call that starts as a stored one with its number ends', async () => {
  const firstCall = buildCall({ id: 'first', source: 'manual' });
  const secondCall = buildCall({ id: 'second', source: 'manual', startedAt: firstCall.endedAt });

  const { phone } = await restoreScenario({
    file: { calls: [firstCall, secondCall] },
    stored: { calls: [firstCall] },
  });

  expect(await listStoredCalls(phone)).toMatchObject([{ id: 'first' }, { id: 'second' }]);
});

describe('a manual call of the file that this phone tracked', () => {
  const file = { calls: [buildCall({ ...EDITED, source: 'manual', durationSec: 1800 })] };
  const trackedTimes = { start: '2027-03-09T09:00:20-05:00', durationSec: 1790 };

  test('replaces the tracked call', async () => {
    const { phone } = await restoreScenario({ file, stored: buildTrackedData(trackedTimes) });

    expect(await listStoredCalls(phone)).toMatchObject([{ status: 'billable', durationSec: 1800 }]);
  });

  test('is not added by a second restore', async () => {
    const { phone, runtime } = await restoreScenario({
      file,
      stored: buildTrackedData(trackedTimes),
    });

    await restoreText(runtime, await createBackupText(file));

    expect(await listStoredCalls(phone)).toHaveLength(1);
  });

  test('is skipped if the user changed the tracked call', async () => {
    const { phone } = await restoreScenario({
      file,
      stored: buildTrackedData({ ...trackedTimes, ...EDITED }),
    });

    expect(await listStoredCalls(phone)).toMatchObject([{ durationSec: 1790 }]);
  });
});

test.each(['manual', 'auto'] as const)(
  'keeps a deleted %s call without an import deleted',
  async (source) => {
    const data = { calls: [buildCall({ id: 'call', source })] };
    const { phone, runtime, repositories } = await createBackupPhone(data);
    await repositories.calls.deleteCalls(['call']);

    await restoreText(runtime, await createBackupText(data));

    expect(await listStoredCalls(phone)).toEqual([]);
  },
);

test('skips a split part that no longer follows its first part, if the whole call is kept', async () => {
  const file = buildTrackedData({ ...EDITED, durationSec: 840 });
  file.calls.push(buildCall({ ...EDITED, start: '2027-03-09T09:15:00-05:00', durationSec: 900 }));

  const { phone } = await restoreScenario({
    file,
    stored: buildTrackedData({ ...EDITED, durationSec: 1800 }),
  });

  expect(await listStoredCalls(phone)).toMatchObject([{ durationSec: 1800 }]);
});

test('keeps the stored number and client when the file has the call without a number', async () => {
  const { phone } = await restoreScenario({
    file: buildTrackedData({ ...EDITED, phoneNumberE164: null }),
    stored: buildTrackedData({ tags: [buildTag({ name: 'Acme' })] }),
  });

  expect(await listStoredCalls(phone)).toMatchObject([
    { status: 'billable', phoneNumberE164: '+12025550143', tags: [{ name: 'Acme' }] },
  ]);
});
