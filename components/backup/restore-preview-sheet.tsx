import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NoteRow } from '@/components/backup/note-row';
import { RestoreChangesCard } from '@/components/backup/restore-changes-card';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Tile } from '@/components/ui/tile';
import { useFormatter } from '@/hooks/use-locale';
import { formatBackupTime } from '@/lib/backup/backup-status';
import type { RestorePreview } from '@/lib/backup/restore-backup';
import { hasVisibleChanges, listRestoreNotes } from '@/lib/backup/restore-summary';

interface RestorePreviewSheetProps {
  preview: RestorePreview;
  onConfirm(): void;
  onClose(): void;
}

export function RestorePreviewSheet({
  preview: { fileName, backupTime, summary },
  onConfirm,
  onClose,
}: RestorePreviewSheetProps): ReactNode {
  const formatter = useFormatter();
  const hasChanges = hasVisibleChanges(summary);
  const footer = hasChanges ? (
    <Button label="Restore" icon="settings-backup-restore" onPress={onConfirm} />
  ) : (
    <Button label="Done" onPress={onClose} />
  );

  return (
    <Sheet
      title={hasChanges ? 'Restore this backup?' : 'Nothing to restore'}
      onClose={onClose}
      footer={footer}
    >
      <View className="flex-row items-center gap-3">
        <Tile icon="description" color="slate" size={48} />
        <View className="flex-1 gap-0.5">
          <Text variant="rowTitle" numberOfLines={2}>
            {fileName}
          </Text>
          <Text variant="caption" color="muted">
            Made {formatBackupTime(backupTime, formatter)}
          </Text>
        </View>
      </View>
      {hasChanges ? (
        <RestoreChangesCard summary={summary} />
      ) : (
        <Banner
          tone="success"
          icon="check-circle"
          title="This backup has nothing new for this phone"
        />
      )}
      <View className="gap-2">
        {listRestoreNotes(summary).map((note) => (
          <NoteRow key={note} icon="info-outline" text={note} />
        ))}
        {hasChanges && <NoteRow icon="verified-user" text="Nothing on this phone is deleted." />}
      </View>
    </Sheet>
  );
}
