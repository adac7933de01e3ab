import { createCallItem, createHeadingItem } from '@/lib/call-list/list-window';
import type { ListItem, WindowRequest } from '@/lib/call-list/list-window';
import type { CallFilter } from '@/lib/calls/call-filter';
import { createSearchTerms } from '@/lib/calls/call-search';
import type { DayTotal } from '@/lib/db/call-list-repository';
import type { Runtime } from '@/lib/runtime';

/** Returns `filter` narrowed to the calls that match `searchText`. */
export async function addSearchTerms(
  { repositories, locale }: Runtime,
  filter: CallFilter,
  searchText: string,
): Promise<CallFilter> {
  if (searchText === '') return filter;
  const tags = await repositories.tags.listTags();
  return { ...filter, searchTerms: createSearchTerms(searchText, tags, locale.getPhoneRegion()) };
}

/** Returns a page of calls under day headings. A heading totals its whole day, beyond the page. */
export async function readDayItems(
  { repositories: { callLists } }: Runtime,
  filter: CallFilter,
  request: WindowRequest,
): Promise<ListItem<DayTotal>[]> {
  const calls = await callLists.listCalls(filter, request);
  const localDates = [...new Set(calls.map((call) => call.localDate))];
  const dayTotals = await callLists.listDayTotals(filter, localDates);

  return dayTotals.flatMap((dayTotal) => {
    const { localDate } = dayTotal;
    const callItems = calls.filter((call) => call.localDate === localDate).map(createCallItem);
    const continuesDay = localDate === request.after?.localDate;
    return continuesDay ? callItems : [createHeadingItem(localDate, dayTotal), ...callItems];
  });
}
