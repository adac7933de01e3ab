import { buildCall, buildTag } from '@/dev/data/builders';
import { createBackup, shareBackup } from '@/lib/backup/create-backup';
import { buildCallImport, createBackupPhone, createBackupText } from '@/test/support/backup';

function buildCalls(callCount: number, overrides = {}) {
  return Array.from({ length: callCount }, () => buildCall(overrides));
}

describe('createBackup', () => {
  test('starts with the format and its version', async () => {
    const text = await createBackupText();

    expect(text).toMatch(/^\{"format":"callworth-backup","version":1,/);
  });

  test('leaves out the settings that belong to the phone', async () => {
    const text = await createBackupText({ settings: { lockEnabled: true, appearance: 'dark' } });

    expect(JSON.parse(text).settings).toEqual({
      reminderEnabled: true,
      reminderTime: '17:30',
      roundingMinutes: 0,
    });
  });

  test('leaves out a number that is linked to a tag of another kind than client', async () => {
    const text = await createBackupText({
      tags: [buildTag({ id: 'lease', kind: 'project' })],
      clientNumbers: [{ phoneNumberE164: '+12025550143', tagId: 'lease' }],
    });

    expect(JSON.parse(text).clientNumbers).toEqual([]);
  });

  test.each([1000, 2001])('has each of %d calls and imports once', async (callCount) => {
    const calls = buildCalls(callCount);
    const callImports = calls.map((call, index) => buildCallImport(call.id, `entry:${index}`));

    const backup = JSON.parse(await createBackupText({ calls, callImports }));

    expect([backup.calls.length, backup.callImports.length]).toEqual([callCount, callCount]);
  });

  test('reports increasing progress up to 1', async () => {
    const { runtime } = await createBackupPhone({ calls: buildCalls(1001) });
    const fractions: number[] = [];

    await createBackup(runtime, (fraction) => fractions.push(fraction));

    expect(fractions.map((fraction) => Math.round(fraction * 100))).toEqual([
      60, 60, 85, 85, 100, 100,
    ]);
  });

  test('is one snapshot when a tag is deleted between two pages of calls', async () => {
    const calls = buildCalls(1001, { tags: [buildTag({ id: 'acme' })] });
    const { runtime, repositories } = await createBackupPhone({ calls });
    const onProgress = jest.fn().mockImplementationOnce(() => repositories.tags.deleteTag('acme'));

    const bytes = await createBackup(runtime, onProgress);

    expect(Buffer.from(bytes).includes('"acme"')).toBe(false);
  });

  test('refuses data that a restore would reject', async () => {
    const tag = buildTag({ hourlyRateMinor: 100, currency: 'dollars' });
    const { runtime } = await createBackupPhone({ tags: [tag] });

    await expect(createBackup(runtime)).rejects.toThrow('backup.tags[0]');
  });

  test('refuses to exceed 100 MB', async () => {
    const calls = buildCalls(100, { contactName: 'x'.repeat(1_000_000) });
    const { runtime, repositories } = await createBackupPhone({ calls: buildCalls(100) });
    jest.spyOn(repositories.callLists, 'listCalls').mockResolvedValue(calls);

    await expect(createBackup(runtime)).rejects.toThrow('sizeBytes must be at most 100000000');
  });
});

describe('shareBackup', () => {
  test('shares a JSON file named after the local date', async () => {
    const timeMs = Date.parse('2027-03-09T23:30:00-05:00');
    const { runtime, dialogs } = await createBackupPhone({ phoneState: { timeMs } });

    await shareBackup(runtime);

    expect(dialogs.sharedFiles).toMatchObject([
      { fileName: 'Callworth backup 2027-03-09.json', mimeType: 'application/json' },
    ]);
  });

  test('records the time of the backup', async () => {
    const { runtime, repositories } = await createBackupPhone({
      phoneState: { timeMs: 1804604400000 },
    });

    await shareBackup(runtime);

    expect(await repositories.settings.getSettings()).toMatchObject({
      lastBackupAt: 1804604400000,
    });
  });

  test('records no time when the file cannot be written', async () => {
    const { runtime, repositories } = await createBackupPhone({
      phoneState: { shouldFailFileWrites: true },
    });

    await expect(shareBackup(runtime)).rejects.toThrow('ENOSPC');

    expect(await repositories.settings.getSettings()).toMatchObject({ lastBackupAt: null });
  });
});
