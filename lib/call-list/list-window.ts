import type { Call } from '@/lib/calls/call';

export interface CallItem {
  type: 'call';
  key: string;
  call: Call;
}

export interface HeadingItem<Heading> {
  type: 'heading';
  key: string;
  heading: Heading;
}

export type ListItem<Heading> = CallItem | HeadingItem<Heading>;

/**
 * A list from its top to a little below the screen. Only the window, the items from
 * `windowStartIndex`, is read again after a write, so a refresh costs the same at any depth. The
 * items above it keep the scroll position, and are read again before they return to the screen.
 */
export interface WindowedList<Heading> {
  items: ListItem<Heading>[];
  windowStartIndex: number;
}

export interface WindowRequest {
  limit: number;
  /** The last call above the window. */
  after?: Call;
}

const PAGE_SIZE = 30;
/** The page on the screen, the one before it and the one after it. */
const WINDOW_CALL_COUNT = 3 * PAGE_SIZE;

export function createCallItem(call: Call): CallItem {
  return { type: 'call', key: `call:${call.id}`, call };
}

export function createHeadingItem<Heading>(id: string, heading: Heading): HeadingItem<Heading> {
  return { type: 'heading', key: `heading:${id}`, heading };
}

export function getWindowStartIndex(firstVisibleIndex: number): number {
  return Math.max(0, Math.floor(firstVisibleIndex / PAGE_SIZE) - 1) * PAGE_SIZE;
}

/** Returns `list` with its window replaced by the result of `readItems`. */
export async function refreshWindow<Heading>(
  list: WindowedList<Heading>,
  readItems: (request: WindowRequest) => Promise<ListItem<Heading>[]>,
): Promise<WindowedList<Heading>> {
  const itemsAbove = list.items.slice(0, list.windowStartIndex);
  const after = itemsAbove.findLast((item) => item.type === 'call')?.call;
  const windowItems = await readItems({ limit: WINDOW_CALL_COUNT, after });
  // After a bulk action has emptied the window, the outdated items above would come into view.
  if (after && windowItems.length === 0) {
    return refreshWindow({ items: [], windowStartIndex: 0 }, readItems);
  }

  // A heading is read with its first call, and an edit can move a call from above into the window.
  if (itemsAbove.at(-1)?.type === 'heading') itemsAbove.pop();
  const windowKeys = new Set(windowItems.map((item) => item.key));
  return {
    items: [...itemsAbove.filter((item) => !windowKeys.has(item.key)), ...windowItems],
    windowStartIndex: list.windowStartIndex,
  };
}
