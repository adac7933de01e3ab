import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useCompleteAll } from '@/hooks/use-review';

export function CompleteAllButton(): ReactNode {
  const { completeAll, isPending, progress } = useCompleteAll();
  return (
    <>
      {progress !== null && <ProgressBar label="Completing calls" fraction={progress} />}
      <Button label="Mark all completed" icon="done-all" isBusy={isPending} onPress={completeAll} />
    </>
  );
}
