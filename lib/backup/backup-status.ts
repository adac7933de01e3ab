import { formatCount } from '@/lib/format/count';
import { formatFullDate, formatShortDate } from '@/lib/format/date';
import type { Formatter } from '@/lib/format/formatter';
import type { Runtime } from '@/lib/runtime';
import type { Clock } from '@/lib/services';
import { addLocalDays, DAY_MS, getLocalDate, getLocalTime } from '@/lib/time/local-time';
import type { LocalDate, LocalTime } from '@/lib/time/local-time';

export const BACKUP_INTERVAL_DAYS = 30;

export interface BackupTime {
  date: LocalDate;
  time: LocalTime;
}

export interface BackupStatus {
  lastBackup: BackupTime | null;
  isDue: boolean;
}

export function getBackupTime(timeMs: number, clock: Clock): BackupTime {
  const utcOffsetMinutes = clock.getUtcOffsetMinutes(timeMs);
  return {
    date: getLocalDate(timeMs, utcOffsetMinutes),
    time: getLocalTime(timeMs, utcOffsetMinutes),
  };
}

/** Before the first backup, the interval runs from the first call. With no calls, none is due. */
export async function getBackupStatus({ repositories, clock }: Runtime): Promise<BackupStatus> {
  const { lastBackupAt } = await repositories.settings.getSettings();
  const firstCallStoredAt = await repositories.backups.findFirstCallStoredAt();
  return {
    lastBackup: lastBackupAt === null ? null : getBackupTime(lastBackupAt, clock),
    isDue:
      firstCallStoredAt !== null &&
      clock.getTimeMs() - (lastBackupAt ?? firstCallStoredAt) >= BACKUP_INTERVAL_DAYS * DAY_MS,
  };
}

/** `Last backup today`, `Last backup Mar 1` or `No backup yet`. */
function formatLastBackup(lastBackup: BackupTime | null, today: LocalDate): string {
  if (lastBackup === null) return 'No backup yet';
  if (lastBackup.date === today) return 'Last backup today';
  if (lastBackup.date === addLocalDays(today, -1)) return 'Last backup yesterday';
  return `Last backup ${formatShortDate(lastBackup.date, today)}`;
}

/** `Last backup Mar 1`, or `Due · Last backup Jan 22`. */
export function formatBackupStatus({ lastBackup, isDue }: BackupStatus, today: LocalDate): string {
  return `${isDue ? 'Due · ' : ''}${formatLastBackup(lastBackup, today)}`;
}

/** Like `formatLastBackup`, with `9 days ago` in place of a date. */
export function formatBackupAge(lastBackup: BackupTime | null, today: LocalDate): string {
  const dayCount = lastBackup ? (Date.parse(today) - Date.parse(lastBackup.date)) / DAY_MS : 0;
  return dayCount > 1
    ? `Last backup ${formatCount(dayCount, 'day')} ago`
    : formatLastBackup(lastBackup, today);
}

/** `Tue, Mar 9, 2027 at 3:48 PM`. */
export function formatBackupTime({ date, time }: BackupTime, formatter: Formatter): string {
  return `${formatFullDate(date)} at ${formatter.formatTime(time)}`;
}
