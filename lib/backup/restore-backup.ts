import type { Backup } from '@/lib/backup/backup-format';
import { getBackupTime } from '@/lib/backup/backup-status';
import type { BackupTime } from '@/lib/backup/backup-status';
import { planRestore } from '@/lib/backup/plan-restore';
import { scaleProgress } from '@/lib/batches';
import type { ProgressListener } from '@/lib/batches';
import { readBackupFile } from '@/lib/backup/read-backup-file';
import type { RestoreSummary } from '@/lib/backup/restore-summary';
import type { Runtime } from '@/lib/runtime';
import type { PickedFile } from '@/lib/services';

export interface RestorePreview {
  fileName: string;
  backupTime: BackupTime;
  backup: Backup;
  summary: RestoreSummary;
}

/** Validates `file` and says what restoring it would do. It writes nothing. */
export async function previewRestore(
  runtime: Runtime,
  file: PickedFile,
  onProgress?: ProgressListener,
): Promise<RestorePreview> {
  const backup = await readBackupFile(file, scaleProgress(onProgress, 0, 0.5));
  const { summary } = await planRestore(runtime, backup, scaleProgress(onProgress, 0.5, 1));
  const backupTime = getBackupTime(backup.createdAt, runtime.clock);
  return { fileName: file.name, backupTime, backup, summary };
}

/** Applies `backup` in one transaction. It plans again, since a call can end during the preview. */
export function restoreBackup(
  runtime: Runtime,
  backup: Backup,
  onProgress?: ProgressListener,
): Promise<RestoreSummary> {
  return runtime.writeQueue.runTask(async () => {
    const plan = await planRestore(runtime, backup, scaleProgress(onProgress, 0, 0.3));
    // The transaction reports no progress, so the last part of the bar stays open for it.
    await runtime.repositories.backups.applyRestore(
      plan.changes,
      scaleProgress(onProgress, 0.3, 0.8),
    );
    return plan.summary;
  });
}
