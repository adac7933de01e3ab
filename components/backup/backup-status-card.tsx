import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { useFormatter, useLocale } from '@/hooks/use-locale';
import {
  BACKUP_INTERVAL_DAYS,
  formatBackupTime,
  formatBackupAge,
} from '@/lib/backup/backup-status';
import type { BackupStatus } from '@/lib/backup/backup-status';

const TILE_SIZE = 52;

function StatusTile({ lastBackup, isDue }: BackupStatus): ReactNode {
  if (isDue) return <Tile icon="history" color="warning" size={TILE_SIZE} />;
  if (lastBackup) return <Tile icon="verified-user" color="success" size={TILE_SIZE} />;
  return <Tile icon="settings-backup-restore" color="blue" size={TILE_SIZE} />;
}

export function BackupStatusCard({ status }: { status: BackupStatus }): ReactNode {
  const { today } = useLocale();
  const formatter = useFormatter();
  const { lastBackup, isDue } = status;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <StatusTile {...status} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="sheetTitle">
            {formatBackupAge(lastBackup, today)}
          </Text>
          {lastBackup && (
            <Text variant="chip" color="muted">
              {formatBackupTime(lastBackup, formatter)}
            </Text>
          )}
        </View>
      </View>
      <Text color="muted">
        Your records are only on this phone. Save a backup somewhere else, so that losing the phone
        doesn’t lose them.
      </Text>
      {isDue && (
        <Banner
          tone="warning"
          icon="warning-amber"
          title="Time to back up"
          message={`You haven’t made one in the last ${BACKUP_INTERVAL_DAYS} days.`}
        />
      )}
    </Card>
  );
}
