import { encodeBackup } from '@/lib/backup/encode-backup';
import { scaleProgress } from '@/lib/batches';
import type { ProgressListener } from '@/lib/batches';
import { readSnapshot } from '@/lib/backup/read-snapshot';
import { validateBackup } from '@/lib/backup/validate-backup';
import type { Runtime } from '@/lib/runtime';
import { getToday } from '@/lib/time/local-time';

/** Returns the content of a backup file. It has passed every check that a restore applies. */
export async function createBackup(
  { repositories, clock }: Runtime,
  onProgress?: ProgressListener,
): Promise<Uint8Array> {
  const snapshot = await readSnapshot(repositories, scaleProgress(onProgress, 0, 0.6));
  const document = { ...snapshot, createdAt: clock.getTimeMs() };
  const backup = await validateBackup(document, scaleProgress(onProgress, 0.6, 0.85));
  return encodeBackup(backup, scaleProgress(onProgress, 0.85, 1));
}

/** `onProgress` reaches 1 before the share sheet opens. */
export async function shareBackup(runtime: Runtime, onProgress?: ProgressListener): Promise<void> {
  const { repositories, clock, files } = runtime;
  const content = await createBackup(runtime, onProgress);
  const lastBackupAt = clock.getTimeMs();
  const uri = await files.writeFile(`Callworth backup ${getToday(clock)}.json`, content);
  onProgress?.(1);
  // Android does not report whether the user chose a target, so a closed share sheet counts.
  await files.shareFile(uri, 'application/json');
  await repositories.settings.updateSettings({ lastBackupAt });
}
