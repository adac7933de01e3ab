import type { ReactNode } from 'react';
import { AddNumberSheet } from '@/components/contacts/add-number-sheet';
import type { NumberSelection } from '@/components/contacts/add-number-sheet';
import { useExcludeNumbers } from '@/hooks/use-excluded-contacts';
import { showToast } from '@/hooks/use-toast';
import { formatCount } from '@/lib/format/count';

export function ExcludeNumberSheet({ onClose }: { onClose(): void }): ReactNode {
  const excludeNumbers = useExcludeNumbers();

  function excludeSelection(selection: NumberSelection): void {
    excludeNumbers.runAction(selection, (addedCount) => {
      showToast({ message: `${formatCount(addedCount, 'number')} excluded` });
      onClose();
    });
  }

  return (
    <AddNumberSheet
      title="Exclude a contact"
      submitLabel="Exclude"
      hasNameField
      isBusy={excludeNumbers.isPending}
      onSubmit={excludeSelection}
      onClose={onClose}
    />
  );
}
