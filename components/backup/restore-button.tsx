import type { ReactNode } from 'react';
import { ProgressDialog } from '@/components/backup/progress-dialog';
import { RejectedFileDialog } from '@/components/backup/rejected-file-dialog';
import { RestorePreviewSheet } from '@/components/backup/restore-preview-sheet';
import { Button } from '@/components/ui/button';
import type { ButtonProps } from '@/components/ui/button';
import { Overlay } from '@/components/ui/overlay';
import { useRestore } from '@/hooks/use-restore';

/** Runs the whole restore in overlays, so it needs no route and works during setup. */
export function RestoreButton({ variant, size }: Pick<ButtonProps, 'variant' | 'size'>): ReactNode {
  const { state, isChoosingFile, chooseFile, confirmRestore, cancelRestore } = useRestore();

  return (
    <>
      <Button
        label="Restore from a backup"
        variant={variant}
        size={size}
        isBusy={isChoosingFile}
        onPress={chooseFile}
      />
      {state.step !== 'idle' && (
        <Overlay>
          {state.step === 'checking' && (
            <ProgressDialog title="Checking the backup…" progress={state.progress} />
          )}
          {state.step === 'rejected' && (
            <RejectedFileDialog
              message={state.message}
              onChooseFile={chooseFile}
              onClose={cancelRestore}
            />
          )}
          {state.step === 'preview' && (
            <RestorePreviewSheet
              preview={state.preview}
              onConfirm={confirmRestore}
              onClose={cancelRestore}
            />
          )}
          {state.step === 'restoring' && (
            <ProgressDialog title="Restoring…" progress={state.progress} />
          )}
        </Overlay>
      )}
    </>
  );
}
