import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useAction } from '@/hooks/use-action';
import { useRuntimeQuery } from '@/hooks/use-runtime-query';
import { countBackupContents } from '@/lib/backup/backup-contents';
import type { BackupContents } from '@/lib/backup/backup-contents';
import { getBackupStatus } from '@/lib/backup/backup-status';
import type { BackupStatus } from '@/lib/backup/backup-status';
import { shareBackup } from '@/lib/backup/create-backup';

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  return useRuntimeQuery(['backupStatus'], getBackupStatus);
}

export function useBackupOverview(): UseQueryResult<{
  status: BackupStatus;
  contents: BackupContents;
}> {
  return useRuntimeQuery(['backupOverview'], async (runtime) => ({
    status: await getBackupStatus(runtime),
    contents: await countBackupContents(runtime),
  }));
}

interface BackupAction {
  /** Between 0 and 1 while a backup is being made, and null otherwise. */
  progress: number | null;
  startBackup(): void;
}

export function useBackupAction(): BackupAction {
  const [progress, setProgress] = useState<number | null>(null);

  // Ends at 1, because the screen stays visible behind the share sheet.
  function showProgress(fraction: number): void {
    setProgress(fraction < 1 ? fraction : null);
  }

  const { runAction } = useAction(
    (runtime) => {
      setProgress(0);
      return shareBackup(runtime, showProgress).finally(() => setProgress(null));
    },
    { failureMessage: 'Backup failed — check storage' },
  );
  return { progress, startBackup: runAction };
}
