import { useAction } from '@/hooks/use-action';
import { useBulkAction } from '@/hooks/use-bulk-action';
import type { BulkActionRunner } from '@/hooks/use-bulk-action';
import { useCallCounts } from '@/hooks/use-call-counts';
import { useWindowedCallList } from '@/hooks/use-call-list';
import type { CallListState } from '@/hooks/use-call-list';
import type { CallSelection } from '@/hooks/use-call-selection';
import { readReviewItems } from '@/lib/review/review-items';
import type { ReviewHeading } from '@/lib/review/review-items';
import { listSectionCallIds, listSelectAllIds } from '@/lib/review/review-selection';

interface Review {
  list: CallListState<ReviewHeading>;
  /** The reminder's count. Undefined until it has loaded. */
  reviewCount: number | undefined;
  hasCallsToComplete: boolean;
  /** True when the calls outside work hours are all that is left. */
  hasOnlyUncountedCalls: boolean;
}

export function useReview(): Review {
  const list = useWindowedCallList(['review'], readReviewItems);
  const { data: counts } = useCallCounts();
  const firstItem = list.query.data?.items[0];
  return {
    list,
    reviewCount: counts?.reviewCount,
    hasCallsToComplete: counts !== undefined && counts.reviewCount > counts.pendingCount,
    hasOnlyUncountedCalls:
      firstItem?.type === 'heading' && firstItem.heading.section === 'suppressed',
  };
}

/** Returns the function that selects Review's calls, loaded or not. */
export function useSelectAll(selection: CallSelection): () => void {
  const { runAction } = useAction(listSelectAllIds, {
    failureMessage: 'Couldn’t select the calls. Try again.',
    hasHaptic: false,
  });
  return () => runAction(selection.callIds, selection.addCalls);
}

interface CompleteAll extends Omit<BulkActionRunner, 'runBulkAction'> {
  /** Completes every billable call, loaded or not. */
  completeAll(): void;
}

export function useCompleteAll(): CompleteAll {
  const { runBulkAction, isPending, progress } = useBulkAction();
  const listAction = useAction(listSectionCallIds, { hasHaptic: false });
  return {
    completeAll: () =>
      listAction.runAction('billable', (callIds) =>
        runBulkAction({ callIds, action: { type: 'complete' } }),
      ),
    isPending: isPending || listAction.isPending,
    progress,
  };
}
