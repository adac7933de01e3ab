import type { ReactNode } from 'react';
import { SelectionToolbar } from '@/components/calls/selection-toolbar';
import { WindowedCallList } from '@/components/calls/windowed-call-list';
import { CompleteAllButton } from '@/components/review/complete-all-button';
import { ReportsButton } from '@/components/review/reports-button';
import { ReviewDoneState } from '@/components/review/review-done-state';
import { ReviewHeader } from '@/components/review/review-header';
import { SectionHeading } from '@/components/review/section-heading';
import { Screen } from '@/components/ui/screen';
import { useCallSelection } from '@/hooks/use-call-selection';
import { useReview } from '@/hooks/use-review';

export function ReviewScreen(): ReactNode {
  const { list, reviewCount, hasCallsToComplete, hasOnlyUncountedCalls } = useReview();
  const selection = useCallSelection();

  function renderFooter(): ReactNode {
    if (!list.query.data) return null;
    if (selection.isActive) return <SelectionToolbar selection={selection} />;
    if (hasCallsToComplete) return <CompleteAllButton />;
    return reviewCount === 0 && <ReportsButton />;
  }

  return (
    <Screen
      isScrollable={false}
      header={<ReviewHeader reviewCount={reviewCount} selection={selection} />}
      footer={renderFooter()}
    >
      <WindowedCallList
        list={list}
        listKind="review"
        selection={selection}
        renderHeading={(heading) => <SectionHeading {...heading} />}
        header={hasOnlyUncountedCalls && <ReviewDoneState />}
        emptyState={<ReviewDoneState />}
      />
    </Screen>
  );
}
