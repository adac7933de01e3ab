import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { HeaderRow } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useBulkAction } from '@/hooks/use-bulk-action';
import type { CallSelection } from '@/hooks/use-call-selection';
import { confirmAction } from '@/hooks/use-confirmation';
import { formatCount, formatInteger } from '@/lib/format/count';

interface SelectionHeaderProps {
  selection: CallSelection;
  actions?: ReactNode;
}

export function SelectionHeader({ selection, actions }: SelectionHeaderProps): ReactNode {
  const { runBulkAction, isPending, progress } = useBulkAction();

  function confirmDeletion(): void {
    const callIds = [...selection.callIds];
    confirmAction(
      {
        title: `Delete ${formatCount(callIds.length, 'call')}?`,
        message: 'Deleted calls leave your reports and exports. This can’t be undone.',
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      () => runBulkAction({ callIds, action: { type: 'delete' } }, selection.clearSelection),
    );
  }

  return (
    <>
      <HeaderRow>
        <IconButton
          icon="close"
          label="Cancel selection"
          variant="plain"
          className="-ml-2"
          onPress={selection.clearSelection}
        />

        <Text
          role="heading"
          accessibilityLiveRegion="polite"
          variant="stackTitle"
          numberOfLines={2}
          className="min-w-0 flex-1"
        >{`${formatInteger(selection.callIds.size)} selected`}</Text>
        {actions}

        <IconButton
          icon="delete-outline"
          label="Delete selected calls"
          isDisabled={isPending}
          onPress={confirmDeletion}
        />
      </HeaderRow>
      {progress !== null && <ProgressBar label="Deleting calls" fraction={progress} />}
    </>
  );
}
