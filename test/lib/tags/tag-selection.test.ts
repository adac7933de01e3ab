import { buildTag } from '@/dev/data/builders';
import { selectSuggestedTags, toggleCallTag } from '@/lib/tags/tag-selection';

const acme = buildTag();
const northwind = buildTag({ name: 'Northwind' });
const merger = buildTag({ name: 'Merger', kind: 'project' });

describe('toggleCallTag', () => {
  test('replaces the previous client', () => {
    expect(toggleCallTag([acme, merger], northwind)).toEqual([northwind, merger]);
  });

  test('removes a selected tag', () => {
    expect(toggleCallTag([acme, merger], acme)).toEqual([merger]);
  });
});

describe('selectSuggestedTags', () => {
  const usages = [
    { tag: acme, callCount: 1, numberCount: 0 },
    { tag: northwind, callCount: 9, numberCount: 0 },
  ];

  test('returns the most used tags up to the limit', () => {
    expect(selectSuggestedTags(usages, [], 1)).toEqual([northwind]);
  });

  test('keeps a selected tag beyond the limit', () => {
    expect(selectSuggestedTags(usages, [acme], 1)).toEqual([northwind, acme]);
  });
});
