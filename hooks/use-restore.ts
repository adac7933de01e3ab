import { useState } from 'react';
import { useAction } from '@/hooks/use-action';
import { showToast } from '@/hooks/use-toast';
import { previewRestore, restoreBackup } from '@/lib/backup/restore-backup';
import type { RestorePreview } from '@/lib/backup/restore-backup';
import { formatRestoreResult } from '@/lib/backup/restore-summary';
import { getUserMessage } from '@/lib/errors';
import type { Runtime } from '@/lib/runtime';

const UNREADABLE_FILE_MESSAGE =
  'This file couldn’t be read. Save it to this phone and choose it again.';

type RestoreState =
  | { step: 'idle' }
  | { step: 'checking' | 'restoring'; progress: number }
  | { step: 'rejected'; message: string }
  | { step: 'preview'; preview: RestorePreview };

export interface RestoreFlow {
  state: RestoreState;
  isChoosingFile: boolean;
  chooseFile(): void;
  confirmRestore(): void;
  cancelRestore(): void;
}

export function useRestore(): RestoreFlow {
  const [state, setState] = useState<RestoreState>({ step: 'idle' });

  async function pickAndCheckFile(runtime: Runtime): Promise<void> {
    const file = await runtime.files.pickFile();
    if (!file) return;

    const showProgress = (progress: number): void => setState({ step: 'checking', progress });
    showProgress(0);
    try {
      setState({ step: 'preview', preview: await previewRestore(runtime, file, showProgress) });
    } catch (error) {
      setState({ step: 'rejected', message: getUserMessage(error, UNREADABLE_FILE_MESSAGE) });
    }
  }

  // The backup is not the action's input, because `useAction` serializes its input.
  async function applyPreviewedBackup(runtime: Runtime): Promise<void> {
    if (state.step !== 'preview') return;

    const showProgress = (progress: number): void => setState({ step: 'restoring', progress });
    showProgress(0);
    try {
      const summary = await restoreBackup(runtime, state.preview.backup, showProgress);
      setState({ step: 'idle' });
      showToast({ message: formatRestoreResult(summary) });
    } catch (error) {
      setState({ step: 'preview', preview: state.preview });
      throw error;
    }
  }

  const chooseAction = useAction(pickAndCheckFile, {
    failureMessage: 'Couldn’t open the file. Try again.',
    hasHaptic: false,
  });
  const restoreAction = useAction(applyPreviewedBackup, {
    failureMessage: 'Restore failed — check storage. Nothing was changed.',
  });

  return {
    state,
    isChoosingFile: chooseAction.isPending,
    chooseFile: chooseAction.runAction,
    confirmRestore: restoreAction.runAction,
    cancelRestore: () => setState({ step: 'idle' }),
  };
}
