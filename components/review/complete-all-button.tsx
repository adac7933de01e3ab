import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { useCallCounts } from '@/hooks/use-call-counts';
import { useCompleteAll } from '@/hooks/use-review';
import { formatCount } from '@/lib/format/count';

/** The calls that the button completes are below the pending ones, and can be out of view. */
function CompletionHint(): ReactNode {
  const { data: counts } = useCallCounts();
  if (!counts || counts.pendingCount === 0) return null;
  return (
    <Text variant="caption" color="muted" className="text-center">
      {`Applies to ${formatCount(counts.reviewCount - counts.pendingCount, 'billable call')} only`}
    </Text>
  );
}

export function CompleteAllButton(): ReactNode {
  const { completeAll, isPending, progress } = useCompleteAll();
  return (
    <>
      <CompletionHint />
      {progress !== null && <ProgressBar label="Completing calls" fraction={progress} />}
      <Button label="Mark all completed" icon="done-all" isBusy={isPending} onPress={completeAll} />
    </>
  );
}
