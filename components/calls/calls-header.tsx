import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { ReopenCallsButton } from '@/components/calls/reopen-calls-button';
import { SelectionHeader } from '@/components/calls/selection-header';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { HeaderRow, TabHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { SearchField } from '@/components/ui/text-field';
import { TONES } from '@/components/ui/tones';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCallCounts } from '@/hooks/use-call-counts';
import type { CallListControls } from '@/hooks/use-call-list-controls';
import { CALL_TABS } from '@/lib/call-list/call-tabs';
import { formatInteger } from '@/lib/format/count';

/** Opens Review. It counts the pending calls, or else the billable calls left to complete. */
function ReviewBadge(): ReactNode {
  const navigation = useAppNavigation();
  const { data: counts } = useCallCounts();
  if (!counts || counts.reviewCount === 0) return null;

  const hasPendingCalls = counts.pendingCount > 0;
  const label = hasPendingCalls
    ? `${formatInteger(counts.pendingCount)} pending`
    : `${formatInteger(counts.reviewCount)} to complete`;
  const { fillClassName, color } = TONES[hasPendingCalls ? 'warning' : 'success'];
  return (
    <Pressable
      role="button"
      aria-label={`${label}, open Review`}
      onPress={() => navigation.navigate('Review')}
      className="min-h-12 justify-center active:opacity-60"
    >
      <View className={`flex-row items-center rounded-pill py-1 pl-2.5 pr-1 ${fillClassName}`}>
        <Text variant="badge" color={color}>
          {label}
        </Text>
        <Icon name="chevron-right" size={16} color={color} />
      </View>
    </Pressable>
  );
}

function TitleRow({ controls }: { controls: CallListControls }): ReactNode {
  const { selection, tab } = controls;
  if (selection.isActive) {
    return (
      <SelectionHeader
        selection={selection}
        actions={tab !== 'pending' && <ReopenCallsButton selection={selection} />}
      />
    );
  }
  if (controls.isSearchOpen) {
    return (
      <HeaderRow>
        <IconButton
          icon="arrow-back"
          label="Close search"
          variant="plain"
          className="-ml-2"
          onPress={controls.closeSearch}
        />
        <SearchField
          label="Search calls"
          placeholder="Name, number, tag or note"
          autoFocus={controls.searchText === ''}
          className="flex-1"
          value={controls.searchText}
          onChangeText={controls.setSearchText}
        />
      </HeaderRow>
    );
  }
  return (
    <TabHeader
      title="Calls"
      badge={<ReviewBadge />}
      actions={<IconButton icon="search" label="Search" onPress={controls.openSearch} />}
    />
  );
}

export function CallsHeader({ controls }: { controls: CallListControls }): ReactNode {
  return (
    <View className="pb-2.5">
      <TitleRow controls={controls} />
      <SegmentedControl
        role="tab"
        label="Calls to show"
        segments={CALL_TABS}
        value={controls.tab}
        onChange={controls.selectTab}
      />
    </View>
  );
}
