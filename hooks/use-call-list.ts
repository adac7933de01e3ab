import { useIsFocused } from '@react-navigation/native';
import {
  hashKey,
  keepPreviousData,
  replaceEqualDeep,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useRuntime } from '@/hooks/use-runtime';
import { useRuntimeQuery } from '@/hooks/use-runtime-query';
import { addSearchTerms, readDayItems } from '@/lib/call-list/day-items';
import { getWindowStartIndex, refreshWindow } from '@/lib/call-list/list-window';
import type { ListItem, WindowedList, WindowRequest } from '@/lib/call-list/list-window';
import type { Call } from '@/lib/calls/call';
import type { CallFilter } from '@/lib/calls/call-filter';
import type { DayTotal } from '@/lib/db/call-list-repository';
import type { Runtime } from '@/lib/runtime';

const SEARCH_DEBOUNCE_MS = 150;
const EMPTY_LIST: WindowedList<never> = { items: [], windowStartIndex: 0 };

interface ListData<Heading> extends WindowedList<Heading> {
  /** Identifies the query that read `items`. They stay on the screen while the next one loads. */
  queryHash: string;
}

export interface CallListState<Heading> {
  query: UseQueryResult<ListData<Heading>>;
  /** Loads the items around the one at the top of the screen. */
  moveWindow(firstVisibleIndex: number): void;
}

/**
 * Keeps the object of each unchanged item, so that its row does not render again. React Query's own
 * sharing compares by index, and so replaces every item below one that was added or removed.
 */
function shareItemsByKey(previousData: unknown, nextData: unknown): ListData<unknown> {
  const previousList = previousData as ListData<unknown> | undefined;
  const nextList = nextData as ListData<unknown>;
  // Placeholder data passes through here on each render, so the same list must stay the same object.
  if (!previousList || previousList === nextList || previousList.queryHash !== nextList.queryHash) {
    return nextList;
  }

  const previousItems = new Map(previousList.items.map((item) => [item.key, item]));
  return {
    ...nextList,
    items: nextList.items.map((item) => replaceEqualDeep(previousItems.get(item.key), item)),
  };
}

/** Reads a `WindowedList`. A list on an unfocused screen waits to refresh until it is focused. */
export function useWindowedCallList<Heading>(
  queryKey: QueryKey,
  readItems: (runtime: Runtime, request: WindowRequest) => Promise<ListItem<Heading>[]>,
  debounceMs = 0,
): CallListState<Heading> {
  const runtime = useRuntime();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();

  function getLoadedList(): ListData<Heading> | undefined {
    return queryClient.getQueryData(queryKey);
  }

  const query = useQuery<ListData<Heading>>({
    queryKey,
    queryFn: async ({ signal }) => {
      const queryHash = hashKey(queryKey);
      const loadedList = getLoadedList();
      if (!loadedList && debounceMs > 0) await runtime.clock.waitForDuration(debounceMs);
      if (signal.aborted) return { ...EMPTY_LIST, queryHash };

      const list = await refreshWindow(loadedList ?? EMPTY_LIST, (request) =>
        readItems(runtime, request),
      );
      return { ...list, queryHash };
    },
    enabled: isFocused,
    placeholderData: keepPreviousData,
    structuralSharing: shareItemsByKey,
  });

  function moveWindow(firstVisibleIndex: number): void {
    const loadedList = getLoadedList();
    const windowStartIndex = getWindowStartIndex(firstVisibleIndex);
    if (!loadedList || loadedList.windowStartIndex === windowStartIndex) return;
    queryClient.setQueryData(queryKey, { ...loadedList, windowStartIndex });
    void queryClient.invalidateQueries({ queryKey, exact: true });
  }

  return { query, moveWindow };
}

/** The calls that match `filter` and `searchText`, grouped by day. */
export function useCallList(filter: CallFilter, searchText: string): CallListState<DayTotal> {
  return useWindowedCallList(
    ['callList', filter, searchText],
    async (runtime, request) =>
      readDayItems(runtime, await addSearchTerms(runtime, filter, searchText), request),
    searchText === '' ? 0 : SEARCH_DEBOUNCE_MS,
  );
}

export function useLatestPendingCall(): UseQueryResult<Call | null> {
  return useRuntimeQuery(['latestPendingCall'], async ({ repositories }) => {
    const [call] = await repositories.callLists.listCalls({ statuses: ['pending'] }, { limit: 1 });
    return call ?? null;
  });
}
