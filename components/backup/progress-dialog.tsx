import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Dialog } from '@/components/ui/dialog';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useBackHandler } from '@/hooks/use-back-handler';

interface ProgressDialogProps {
  title: string;
  /** Between 0 and 1. */
  progress: number;
}

function ignoreDismissal(): void {
  // The work cannot be cancelled, so Back and the scrim leave the dialog open.
}

export function ProgressDialog({ title, progress }: ProgressDialogProps): ReactNode {
  useBackHandler(true, ignoreDismissal);

  return (
    <Dialog title={title} onDismiss={ignoreDismissal}>
      <View className="flex-row items-center gap-3 pb-2">
        <Text color="muted" className="flex-1">
          Keep Callworth open until this finishes.
        </Text>
        <Spinner />
      </View>
      <ProgressBar label={title} fraction={progress} />
    </Dialog>
  );
}
