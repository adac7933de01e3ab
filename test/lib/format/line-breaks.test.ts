import { attachUnits } from '@/lib/format/line-breaks';

test.each([
  ['9:00 AM – 5:00 PM', '9:00\u00A0AM – 5:00\u00A0PM'],
  ['2 h 7 min 2 s', '2\u00A0h 7\u00A0min 2\u00A0s'],
])('attaches each unit in "%s" to its number', (text, expectedText) => {
  expect(attachUnits(text)).toBe(expectedText);
});

test('leaves the space before a word that only starts like a unit', () => {
  expect(attachUnits('6 selected')).toBe('6 selected');
});
