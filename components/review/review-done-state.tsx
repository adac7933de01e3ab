import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';

export function ReviewDoneState(): ReactNode {
  return (
    <EmptyState
      icon="done-all"
      title="All done"
      message="No calls are waiting to be decided or completed."
    />
  );
}
