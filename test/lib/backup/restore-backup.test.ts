import { buildCall, buildTag } from '@/dev/data/builders';
import { placeCall } from '@/dev/fakes/place-call';
import { previewRestore, restoreBackup } from '@/lib/backup/restore-backup';
import { decideCall } from '@/lib/calls/decide-call';
import { importEarlierCalls } from '@/lib/tracking/import-earlier-calls';
import {
  createBackupPhone,
  createBackupText,
  createPickedFile,
  dumpTables,
  readBackupText,
  restoreScenario,
  restoreText,
} from '@/test/support/backup';
import type { BackupScenario } from '@/test/support/backup';
import { listStoredCalls } from '@/test/support/create-test-phone';

const NUMBER = '+12025550143';

describe('the preview', () => {
  test('writes nothing', async () => {
    const text = await createBackupText({ calls: [buildCall({ tags: [buildTag()] })] });
    const { runtime, connection } = await createBackupPhone();
    const initialTables = await dumpTables(connection);

    await previewRestore(runtime, createPickedFile(text));

    expect(await dumpTables(connection)).toEqual(initialTables);
  });

  test('does not bind the restore, which keeps a call that was decided meanwhile', async () => {
    const text = await createBackupText({ calls: [buildCall({ id: 'call', status: 'billable' })] });
    const { runtime, phone } = await createBackupPhone({ calls: [buildCall({ id: 'call' })] });
    const { backup } = await previewRestore(runtime, createPickedFile(text));
    await decideCall(runtime, { id: 'call', status: 'pending' }, 'not_billable');

    await restoreBackup(runtime, backup);

    expect(await listStoredCalls(phone)).toMatchObject([{ status: 'not_billable' }]);
  });
});

test('a blank contact name is restored as no name', async () => {
  const { phone } = await restoreScenario({
    file: { calls: [buildCall({ contactName: ' ' })] },
    stored: {},
  });

  expect(await listStoredCalls(phone)).toMatchObject([{ contactName: null }]);
});

describe('tags and numbers', () => {
  test('a restored call gets the stored tag with the same name and kind', async () => {
    const { phone } = await restoreScenario({
      file: { calls: [buildCall({ tags: [buildTag({ hourlyRateMinor: 10_000 })] })] },
      stored: { tags: [buildTag({ id: 'stored', hourlyRateMinor: 30_000 })] },
    });

    expect(await listStoredCalls(phone)).toMatchObject([
      { tags: [{ id: 'stored', hourlyRateMinor: 30_000 }] },
    ]);
  });

  test('a number keeps its stored client', async () => {
    const { repositories } = await restoreScenario({
      file: {
        tags: [buildTag({ id: 'acme' })],
        clientNumbers: [{ phoneNumberE164: NUMBER, tagId: 'acme' }],
      },
      stored: {
        tags: [buildTag({ id: 'beta', name: 'Beta' })],
        clientNumbers: [{ phoneNumberE164: NUMBER, tagId: 'beta' }],
      },
    });

    expect(await repositories.backups.listClientNumbers()).toMatchObject([{ tagId: 'beta' }]);
  });

  test('a number that is already excluded keeps its label', async () => {
    const { repositories } = await restoreScenario({
      file: { excludedContacts: [{ id: 'file', phoneNumberE164: NUMBER, label: 'Mother' }] },
      stored: { excludedContacts: [{ id: 'stored', phoneNumberE164: NUMBER, label: 'Mom' }] },
    });

    expect(await repositories.settings.listExcludedContacts()).toMatchObject([{ label: 'Mom' }]);
  });

  test('an excluded number is added even if its id is taken', async () => {
    const { repositories } = await restoreScenario({
      file: { excludedContacts: [{ id: 'id', phoneNumberE164: NUMBER, label: 'Dad' }] },
      stored: { excludedContacts: [{ id: 'id', phoneNumberE164: '+15035550101', label: 'Mom' }] },
    });

    expect(await repositories.settings.listExcludedContacts()).toHaveLength(2);
  });
});

describe('settings', () => {
  test('the reminder and the increment come from the file', async () => {
    const settings = { reminderEnabled: false, reminderTime: '18:45', roundingMinutes: 6 } as const;

    const { repositories } = await restoreScenario({
      file: { settings },
      stored: { settings: { roundingMinutes: 15 } },
    });

    expect(await repositories.settings.getSettings()).toMatchObject(settings);
  });

  test.each<[string, BackupScenario, boolean]>([
    ['the same settings', {}, false],
    ['the reminder off', { settings: { reminderEnabled: false } }, true],
    ['another reminder time', { settings: { reminderTime: '08:00' } }, true],
    ['another increment', { settings: { roundingMinutes: 6 } }, true],
    [
      'other work hours',
      { workHours: [{ weekday: 1, enabled: true, start: '09:00', end: '12:00' }] },
      true,
    ],
  ])(
    'the summary reports whether a file with %s differs',
    async (_description, file, isDifferent) => {
      const { summary } = await restoreScenario({ file, stored: {} });

      expect(summary.hasDifferentSettings).toBe(isDifferent);
    },
  );

  test('setup, the lock and the appearance stay as the phone has them', async () => {
    const { repositories } = await restoreScenario({
      file: { settings: { lockEnabled: true, appearance: 'dark' } },
      stored: { isFirstRun: true },
    });

    expect(await repositories.settings.getSettings()).toMatchObject({
      setupDone: false,
      lockEnabled: false,
      appearance: 'system',
    });
  });

  test.each([
    ['becomes the last backup of a phone without calls', [], 1800000000000],
    ['is not the last backup of a phone with calls of its own', [buildCall()], null],
  ])('the file %s', async (_description, calls, lastBackupAt) => {
    const { repositories } = await restoreScenario({
      file: { phoneState: { timeMs: 1800000000000 } },
      stored: { calls },
    });

    expect(await repositories.settings.getSettings()).toMatchObject({ lastBackupAt });
  });
});

describe('tracking after a restore', () => {
  test('has not started on a phone that is not set up', async () => {
    const { repositories } = await restoreScenario({ file: {}, stored: { isFirstRun: true } });

    expect(await repositories.tracking.getTrackingState()).toMatchObject({
      trackingStartedAt: null,
      journalCursor: 0,
    });
  });

  test('prompts for no restored call', async () => {
    const oldPhone = await createBackupPhone();
    await oldPhone.repositories.calls.saveCalls([buildCall({ isPromptPending: true })]);
    const { phone, runtime } = await createBackupPhone();
    await restoreText(runtime, await readBackupText(oldPhone.runtime));

    await phone.runSyncTask();

    expect(phone.store.getState().visiblePrompts).toEqual([]);
  });

  test('imports neither a restored call nor a deleted one from the call log', async () => {
    const oldPhone = await createBackupPhone();
    await placeCall(oldPhone.phone, { number: NUMBER, durationSec: 60 });
    await placeCall(oldPhone.phone, { number: NUMBER, durationSec: 120 });
    const [firstCall] = await listStoredCalls(oldPhone.phone);
    await oldPhone.repositories.calls.deleteCalls([firstCall.id]);
    const { callLogEntries, timeMs } = oldPhone.phone.store.getState();
    const { phone, runtime } = await createBackupPhone({ phoneState: { callLogEntries, timeMs } });
    await restoreText(runtime, await readBackupText(oldPhone.runtime));

    await importEarlierCalls(runtime, 7);

    expect(await listStoredCalls(phone)).toMatchObject([{ durationSec: 120 }]);
  });
});
