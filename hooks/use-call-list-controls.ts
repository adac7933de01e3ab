import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useCallSelection } from '@/hooks/use-call-selection';
import type { CallSelection } from '@/hooks/use-call-selection';
import type { CallTab } from '@/lib/call-list/call-tabs';

export interface CallListControls {
  tab: CallTab;
  isSearchOpen: boolean;
  searchText: string;
  selection: CallSelection;
  selectTab(tab: CallTab): void;
  openSearch(): void;
  setSearchText(text: string): void;
  closeSearch(): void;
}

/** The Calls screen's tab, search and selection. A search has its own tab, which starts at All. */
export function useCallListControls(): CallListControls {
  const [listTab, setListTab] = useState<CallTab>('pending');
  const [searchTab, setSearchTab] = useState<CallTab | null>(null);
  const [searchText, setSearchText] = useState('');
  const selection = useCallSelection();
  const isFocused = useIsFocused();
  const isSearchOpen = searchTab !== null;

  function selectTab(tab: CallTab): void {
    selection.clearSelection();
    if (isSearchOpen) setSearchTab(tab);
    else setListTab(tab);
  }

  function closeSearch(): void {
    setSearchTab(null);
    setSearchText('');
  }

  useBackHandler(isFocused && isSearchOpen && !selection.isActive, closeSearch);

  return {
    tab: searchTab ?? listTab,
    isSearchOpen,
    searchText,
    selection,
    selectTab,
    openSearch: () => setSearchTab('all'),
    setSearchText,
    closeSearch,
  };
}
