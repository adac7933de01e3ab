import { buildCall } from '@/dev/data/builders';
import { formatBackupAge, formatBackupStatus, getBackupStatus } from '@/lib/backup/backup-status';
import { DAY_MS } from '@/lib/time/local-time';
import { createTestPhone } from '@/test/support/create-test-phone';

const NOW_MS = Date.parse('2027-03-09T10:00:00-05:00');

function subtractDays(dayCount: number) {
  return NOW_MS - dayCount * DAY_MS;
}

describe('getBackupStatus', () => {
  test.each([
    [29, false],
    [30, true],
  ])('%d days after a backup, isDue is %s', async (dayCount, isDue) => {
    const { runtime } = await createTestPhone({
      calls: [buildCall({ createdAt: subtractDays(90) })],
      settings: { lastBackupAt: subtractDays(dayCount) },
    });

    expect(await getBackupStatus(runtime)).toMatchObject({ isDue });
  });

  test.each([
    [29, false],
    [30, true],
  ])('%d days after the first call and with no backup, isDue is %s', async (dayCount, isDue) => {
    const calls = [buildCall({ createdAt: subtractDays(dayCount) }), buildCall()];
    const { runtime } = await createTestPhone({ calls });

    expect(await getBackupStatus(runtime)).toEqual({ lastBackup: null, isDue });
  });

  test('is not due for an old call that was imported today', async () => {
    const call = buildCall({ startedAt: subtractDays(30), createdAt: NOW_MS });
    const { runtime } = await createTestPhone({ calls: [call] });

    expect(await getBackupStatus(runtime)).toMatchObject({ isDue: false });
  });

  test('is not due without calls', async () => {
    const { runtime } = await createTestPhone({ settings: { lastBackupAt: subtractDays(90) } });

    expect(await getBackupStatus(runtime)).toMatchObject({ isDue: false });
  });

  test('gives the last backup in local time', async () => {
    const lastBackupAt = Date.parse('2027-03-02T03:15:00Z');
    const { runtime } = await createTestPhone({ settings: { lastBackupAt } });

    expect((await getBackupStatus(runtime)).lastBackup).toEqual({
      date: '2027-03-01',
      time: '22:15',
    });
  });
});

test.each([
  ['2027-03-09', 'Last backup today'],
  ['2027-03-08', 'Last backup yesterday'],
  ['2027-03-01', 'Last backup Mar 1'],
  ['2026-12-31', 'Last backup Dec 31, 2026'],
])('formatBackupStatus describes %s as "%s"', (date, expectedText) => {
  const status = { lastBackup: { date, time: '12:00' }, isDue: false };

  expect(formatBackupStatus(status, '2027-03-09')).toBe(expectedText);
});

test.each([
  ['2027-03-19', 'Last backup yesterday'],
  ['2027-03-01', 'Last backup 19 days ago'],
])('formatBackupAge describes %s as "%s"', (date, expectedText) => {
  expect(formatBackupAge({ date, time: '12:00' }, '2027-03-20')).toBe(expectedText);
});
