import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { useAppNavigation } from '@/hooks/use-app-navigation';

export function ReviewDoneState(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="done-all"
      title="All done"
      message="No calls are waiting to be decided or completed."
      action={{
        label: 'See your reports',
        onPress: () => navigation.popTo('Tabs', { screen: 'Reports' }),
      }}
    />
  );
}
