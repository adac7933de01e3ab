import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import type { EmptyStateProps } from '@/components/ui/empty-state';
import { QueryFallback } from '@/components/ui/query-view';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCallCounts } from '@/hooks/use-call-counts';
import type { CallListControls } from '@/hooks/use-call-list-controls';
import type { CallTab } from '@/lib/call-list/call-tabs';

const EMPTY_TABS: Record<Exclude<CallTab, 'all'>, EmptyStateProps> = {
  pending: {
    icon: 'task-alt',
    title: 'No pending calls',
    message: 'Calls in your work hours wait here until you decide them.',
  },
  billable: {
    icon: 'receipt-long',
    title: 'No billable calls',
    message: 'Mark a call billable and it appears here, ready to export.',
  },
  not_billable: {
    icon: 'do-not-disturb-on',
    title: 'No calls marked not billable',
    message: 'Calls you don’t charge for are kept here for your records.',
  },
};

export function CallsEmptyState({ controls }: { controls: CallListControls }): ReactNode {
  const navigation = useAppNavigation();
  const countsQuery = useCallCounts();
  const { tab, searchText, selectTab } = controls;

  if (searchText.trim() !== '') {
    return (
      <EmptyState
        icon="search-off"
        title="No calls found"
        message="Try a name, part of a number, a tag or a word from a note."
        action={
          tab === 'all' ? undefined : { label: 'Search all calls', onPress: () => selectTab('all') }
        }
      />
    );
  }
  if (!countsQuery.data) return <QueryFallback query={countsQuery} />;
  if (tab === 'all' || countsQuery.data.totalCount === 0) {
    return (
      <EmptyState
        icon="phone-in-talk"
        title="No calls yet — finish a call and it appears here"
        action={{ label: 'Add a call by hand', onPress: () => navigation.navigate('ManualEntry') }}
      />
    );
  }
  return (
    <EmptyState
      {...EMPTY_TABS[tab]}
      action={{ label: 'Show all calls', onPress: () => selectTab('all') }}
    />
  );
}
