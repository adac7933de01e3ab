import type { ReactNode } from 'react';
import { BackupContentsCard } from '@/components/backup/backup-contents-card';
import { BackupStatusCard } from '@/components/backup/backup-status-card';
import { NoteRow } from '@/components/backup/note-row';
import { ProgressDialog } from '@/components/backup/progress-dialog';
import { RestoreButton } from '@/components/backup/restore-button';
import { Button } from '@/components/ui/button';
import { Overlay } from '@/components/ui/overlay';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { Section } from '@/components/ui/section';
import { useBackupAction, useBackupOverview } from '@/hooks/use-backup';

export function BackupScreen(): ReactNode {
  const overviewQuery = useBackupOverview();
  const { progress, startBackup } = useBackupAction();

  const footer = (
    <>
      <Button label="Back up now" icon="share" onPress={startBackup} />
      <RestoreButton variant="tonal" size="medium" />
    </>
  );
  return (
    <Screen header={<StackHeader title="Backup and restore" />} footer={footer}>
      <QueryView query={overviewQuery}>
        {({ status, contents }) => (
          <>
            <BackupStatusCard status={status} />
            <Section title="In the backup file">
              <BackupContentsCard contents={contents} />
            </Section>
            <NoteRow
              icon="lock-open"
              text="The file isn’t encrypted, and it names your clients. Keep it somewhere private."
            />
          </>
        )}
      </QueryView>
      {progress !== null && (
        <Overlay>
          <ProgressDialog title="Backing up…" progress={progress} />
        </Overlay>
      )}
    </Screen>
  );
}
