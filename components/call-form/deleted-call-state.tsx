import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { DELETED_CALL_MESSAGE } from '@/lib/call-editing/stored-call';

export function DeletedCallState(): ReactNode {
  return (
    <EmptyState
      icon="phone-disabled"
      color="slate"
      title={DELETED_CALL_MESSAGE}
      message="It was deleted, so there’s nothing left to review."
    />
  );
}
