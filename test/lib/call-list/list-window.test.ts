import { buildCall } from '@/dev/data/builders';
import {
  createCallItem,
  createHeadingItem,
  getWindowStartIndex,
  refreshWindow,
} from '@/lib/call-list/list-window';

const heading = createHeadingItem('day', null);
const firstItem = createCallItem(buildCall());
const secondItem = createCallItem(buildCall());
const thirdItem = createCallItem(buildCall());

test.each([
  [0, 0],
  [59, 0],
  [60, 30],
  [3010, 2970],
])('with item %i at the top, the window starts at %i', (firstVisibleIndex, expectedIndex) => {
  expect(getWindowStartIndex(firstVisibleIndex)).toBe(expectedIndex);
});

test('reads once, from the last call above the window', async () => {
  const readItems = jest.fn(async () => [secondItem]);

  await refreshWindow({ items: [firstItem, heading, secondItem], windowStartIndex: 2 }, readItems);

  expect(readItems.mock.calls).toEqual([[{ limit: 90, after: firstItem.call }]]);
});

test('keeps the items above the window and replaces the others', async () => {
  const list = { items: [heading, firstItem, secondItem], windowStartIndex: 2 };

  const { items } = await refreshWindow(list, async () => [thirdItem]);

  expect(items).toEqual([heading, firstItem, thirdItem]);
});

test('lists a call once after an edit moves it into the window', async () => {
  const list = { items: [firstItem, secondItem, thirdItem], windowStartIndex: 2 };

  const { items } = await refreshWindow(list, async () => [thirdItem, firstItem]);

  expect(items).toEqual([secondItem, thirdItem, firstItem]);
});

test('drops a heading above the window once its calls are gone', async () => {
  const list = { items: [firstItem, heading, secondItem], windowStartIndex: 2 };

  const { items } = await refreshWindow(list, async () => [thirdItem]);

  expect(items).toEqual([firstItem, thirdItem]);
});

test('starts again from the top when the window is empty', async () => {
  const list = { items: [firstItem, secondItem, thirdItem], windowStartIndex: 2 };

  const refreshedList = await refreshWindow(list, async ({ after }) => (after ? [] : [firstItem]));

  expect(refreshedList).toEqual({ items: [firstItem], windowStartIndex: 0 });
});
