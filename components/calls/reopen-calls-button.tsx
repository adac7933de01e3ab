import type { ReactNode } from 'react';
import { HeaderButton } from '@/components/ui/header-button';
import { useBulkAction } from '@/hooks/use-bulk-action';
import type { CallSelection } from '@/hooks/use-call-selection';
import { confirmAction } from '@/hooks/use-confirmation';
import { formatCount } from '@/lib/format/count';

export function ReopenCallsButton({ selection }: { selection: CallSelection }): ReactNode {
  const { runBulkAction, isPending } = useBulkAction();

  function confirmReopen(): void {
    const callIds = [...selection.callIds];
    confirmAction(
      {
        title: `Reopen ${formatCount(callIds.length, 'call')}?`,
        message: 'Reopened calls use today’s rates and increments, so what you bill can change.',
        confirmLabel: 'Reopen',
      },
      () => runBulkAction({ callIds, action: { type: 'reopen' } }, selection.clearSelection),
    );
  }

  return (
    <HeaderButton
      label="Reopen"
      accessibilityLabel="Reopen selected calls"
      icon="remove-done"
      isDisabled={isPending}
      onPress={confirmReopen}
    />
  );
}
