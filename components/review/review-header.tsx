import type { ReactNode } from 'react';
import { SelectionHeader } from '@/components/calls/selection-header';
import { HeaderButton } from '@/components/ui/header-button';
import { StackHeader } from '@/components/ui/screen-header';
import type { CallSelection } from '@/hooks/use-call-selection';
import { useSelectAll } from '@/hooks/use-review';
import { formatCount } from '@/lib/format/count';

interface ReviewHeaderProps {
  reviewCount: number | undefined;
  selection: CallSelection;
}

export function ReviewHeader({ reviewCount = 0, selection }: ReviewHeaderProps): ReactNode {
  const selectAll = useSelectAll(selection);
  const selectAllButton = <HeaderButton label="Select all" icon="select-all" onPress={selectAll} />;

  if (selection.isActive)
    return <SelectionHeader selection={selection} actions={selectAllButton} />;
  if (reviewCount === 0) return <StackHeader title="Review" />;
  return (
    <StackHeader
      title="Review"
      subtitle={`${formatCount(reviewCount, 'call')} to review`}
      actions={selectAllButton}
    />
  );
}
