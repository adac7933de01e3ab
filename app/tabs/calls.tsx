import type { ReactNode } from 'react';
import { ADD_BUTTON_CLEARANCE, AddCallButton } from '@/components/calls/add-call-button';
import { CallList } from '@/components/calls/call-list';
import { CallsEmptyState } from '@/components/calls/calls-empty-state';
import { CallsHeader } from '@/components/calls/calls-header';
import { PermissionBanners } from '@/components/calls/permission-banners';
import { SelectionToolbar } from '@/components/calls/selection-toolbar';
import { Screen } from '@/components/ui/screen';
import { useCallListControls } from '@/hooks/use-call-list-controls';
import { createTabFilter } from '@/lib/call-list/call-tabs';

export function CallsScreen(): ReactNode {
  const controls = useCallListControls();
  const { tab, isSearchOpen, searchText, selection } = controls;

  return (
    <Screen
      isScrollable={false}
      header={<CallsHeader controls={controls} />}
      footer={selection.isActive && <SelectionToolbar selection={selection} />}
    >
      <CallList
        filter={createTabFilter(tab)}
        searchText={searchText}
        selection={selection}
        header={!isSearchOpen && <PermissionBanners />}
        emptyState={<CallsEmptyState controls={controls} />}
        bottomPadding={ADD_BUTTON_CLEARANCE}
      />
      {!isSearchOpen && !selection.isActive && <AddCallButton />}
    </Screen>
  );
}
