import { formatRoundingExample } from '@/lib/settings/rounding-labels';

test.each([
  [0, 'Calls are billed to the second'],
  [1, 'A 7½-minute call is billed as 8 minutes'],
  [6, 'A 7-minute call is billed as 12 minutes'],
  [15, 'A 7-minute call is billed as 15 minutes'],
] as const)('explains a %i-minute increment as "%s"', (roundingMinutes, expectedExample) => {
  expect(formatRoundingExample(roundingMinutes)).toBe(expectedExample);
});
