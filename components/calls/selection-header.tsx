import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { HeaderRow } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import type { CallSelection } from '@/hooks/use-call-selection';

interface SelectionHeaderProps {
  selection: CallSelection;
  actions?: ReactNode;
}

export function SelectionHeader({ selection, actions }: SelectionHeaderProps): ReactNode {
  return (
    <HeaderRow>
      <IconButton
        icon="close"
        label="Cancel selection"
        variant="plain"
        className="-ml-2"
        onPress={selection.clearSelection}
      />
      <Text role="heading" aria-live="polite" variant="stackTitle" className="flex-1">
        {`${selection.callIds.size} selected`}
      </Text>
      {actions}
    </HeaderRow>
  );
}
