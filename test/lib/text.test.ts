import { createNameKey, createSearchKey } from '@/lib/text';

test.each([
  ['Émile', 'émile'],
  ['e\u0301mile ', 'émile'],
  ['Straße', 'strasse'],
  ['Harbor \u00a0 Dental', 'harbor dental'],
])('gives %p the name key %p', (name, expectedKey) => {
  expect(createNameKey(name)).toBe(expectedKey);
});

test.each([
  ['Émile', 'emile'],
  ['Sørensen', 'sorensen'],
  ['Łukasz', 'lukasz'],
  ['İpek Yıldız', 'ipek yildiz'],
  ['O’Brien', "o'brien"],
])('gives %p the search key %p', (text, expectedKey) => {
  expect(createSearchKey(text)).toBe(expectedKey);
});
