import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import type { ListKind } from '@/components/calls/call-badges';
import { CallRow, offersDecision } from '@/components/calls/call-row';
import { ListMotionProvider, SlidingCell } from '@/components/calls/list-motion';
import { LoadingState, QueryFallback } from '@/components/ui/query-view';
import { GUTTER } from '@/constants/theme';
import type { CallListState } from '@/hooks/use-call-list';
import type { CallSelection } from '@/hooks/use-call-selection';
import type { ListItem } from '@/lib/call-list/list-window';

/** Within this scroll offset the list counts as at its top. */
const TOP_THRESHOLD = 24;

export interface ListContentProps {
  /** Scrolls with the list. */
  header?: ReactNode;
  emptyState: ReactNode;
  selection?: CallSelection;
  /** Room below the last row, for a floating button. */
  bottomPadding?: number;
}

interface SharedListProps<Heading> extends ListContentProps {
  listKind: ListKind;
  renderHeading(heading: Heading): ReactElement;
}

interface LoadedListProps<Heading> extends SharedListProps<Heading> {
  items: ListItem<Heading>[];
  onScroll(firstVisibleIndex: number): void;
}

function LoadedList<Heading>({
  items,
  listKind,
  renderHeading,
  header,
  emptyState,
  selection,
  bottomPadding = GUTTER,
  onScroll,
}: LoadedListProps<Heading>): ReactNode {
  const listRef = useRef<FlashListRef<ListItem<Heading>>>(null);
  const isAtTop = useRef(true);
  const firstItemKey = items[0]?.key;

  // FlashList holds the first visible item still, which would leave a new day above the screen.
  useEffect(() => {
    if (isAtTop.current) listRef.current?.scrollToTop();
  }, [firstItemKey]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    isAtTop.current = nativeEvent.contentOffset.y <= TOP_THRESHOLD;
    if (listRef.current && items.length > 0) onScroll(listRef.current.getFirstVisibleIndex());
  }

  function getItemType(item: ListItem<Heading>): string {
    return item.type === 'call' && offersDecision(item.call, listKind) ? 'decision' : item.type;
  }

  function renderItem({ item }: { item: ListItem<Heading> }): ReactElement {
    if (item.type === 'heading') return renderHeading(item.heading);
    return (
      <CallRow
        call={item.call}
        listKind={listKind}
        isSelected={selection?.isActive ? selection.callIds.has(item.call.id) : undefined}
        onToggle={selection?.toggleCall}
      />
    );
  }

  return (
    <ListMotionProvider>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={getItemType}
        renderItem={renderItem}
        CellRendererComponent={SlidingCell}
        ListHeaderComponent={<View>{header}</View>}
        ListEmptyComponent={<View className="grow">{emptyState}</View>}
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: TOP_THRESHOLD }}
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: GUTTER,
          paddingBottom: bottomPadding,
        }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
      />
    </ListMotionProvider>
  );
}

interface WindowedCallListProps<Heading> extends SharedListProps<Heading> {
  list: CallListState<Heading>;
}

/** Shows `list` with its loading, error and empty states, and applies the gutter. */
export function WindowedCallList<Heading>({
  list: { query, moveWindow },
  emptyState,
  ...listProps
}: WindowedCallListProps<Heading>): ReactNode {
  if (!query.data) {
    return (
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingHorizontal: GUTTER }}>
        {listProps.header}
        <QueryFallback query={query} />
      </ScrollView>
    );
  }
  return (
    <LoadedList
      key={query.data.queryHash}
      items={query.data.items}
      emptyState={query.isPlaceholderData ? <LoadingState /> : emptyState}
      onScroll={moveWindow}
      {...listProps}
    />
  );
}
