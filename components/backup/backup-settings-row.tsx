import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { Tile } from '@/components/ui/tile';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useBackupStatus } from '@/hooks/use-backup';
import { useLocale } from '@/hooks/use-locale';
import { formatLastBackup } from '@/lib/backup/backup-status';

export function BackupSettingsRow(): ReactNode {
  const navigation = useAppNavigation();
  const { today } = useLocale();
  const { data: status } = useBackupStatus();

  return (
    <ListRow
      title="Backup and restore"
      subtitle={status && formatLastBackup(status.lastBackup, today)}
      leading={<Tile icon="settings-backup-restore" color="blue" />}
      trailing={status?.isDue && <Badge label="Due" tone="warning" icon="warning-amber" />}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
