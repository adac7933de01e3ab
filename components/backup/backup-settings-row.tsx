import type { ReactNode } from 'react';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Tile } from '@/components/ui/tile';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useBackupStatus } from '@/hooks/use-backup';
import { useLocale } from '@/hooks/use-locale';
import { formatBackupStatus } from '@/lib/backup/backup-status';

export function BackupSettingsRow(): ReactNode {
  const navigation = useAppNavigation();
  const { today } = useLocale();
  const { data: status } = useBackupStatus();

  return (
    <ListRow
      title="Backup and restore"
      subtitle={status && formatBackupStatus(status, today)}
      leading={<Tile icon="settings-backup-restore" color="blue" />}
      trailing={status?.isDue && <Icon name="warning" color="warning" />}
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
