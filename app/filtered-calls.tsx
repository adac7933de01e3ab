import type { ReactNode } from 'react';
import { CallList } from '@/components/calls/call-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import type { ScreenProps } from '@/hooks/use-app-navigation';

export function FilteredCallsScreen({
  route,
  navigation,
}: ScreenProps<'FilteredCalls'>): ReactNode {
  const { title, subtitle, filter } = route.params;
  return (
    <Screen isScrollable={false} header={<StackHeader title={title} subtitle={subtitle} />}>
      <CallList
        filter={filter}
        emptyState={
          <EmptyState
            icon="filter-list-off"
            title="No calls here"
            message="The calls in this list were changed or deleted."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
