import { buildCall, buildTag } from '@/dev/data/builders';
import { addSearchTerms } from '@/lib/call-list/day-items';
import { createTestPhone } from '@/test/support/create-test-phone';

const calls = [
  buildCall({
    id: 'dana',
    contactName: 'Dana Whitlock',
    note: '50% off the lease',
    tags: [buildTag({ name: 'Café Zürich' })],
  }),
  buildCall({
    id: 'emile',
    contactName: 'Émile Sørensen',
    phoneNumberE164: '+442079460958',
    note: 'Lease draft_2',
  }),
  buildCall({ id: 'olga', contactName: 'Ольга', phoneNumberE164: '+74951234567', note: 'O’Brien' }),
  buildCall({ id: 'voicemail', phoneNumberE164: null, rawNumber: '*86' }),
];

async function searchCallIds(searchText: string, simRegion = 'US') {
  const { runtime, repositories } = await createTestPhone({ calls, phoneState: { simRegion } });
  const filter = await addSearchTerms(runtime, {}, searchText);
  return (await repositories.callLists.listCallIds(filter)).sort();
}

test.each([
  ['part of a name', 'whit', ['dana']],
  ['a name without its accents', 'emile sorensen', ['emile']],
  ['a non-Latin name in another case', 'ОЛЬГА', ['olga']],
  ['words in any order', 'whitlock  dana', ['dana']],
  ['a tag without its accents', 'ZURICH', ['dana']],
  ['a word of a note', 'lease', ['dana', 'emile']],
  ['words from a name, a tag and a note', 'dana cafe lease', ['dana']],
  ['a straight apostrophe', "o'brien", ['olga']],
  ['a percent sign as plain text', '%', ['dana']],
  ['an underscore as plain text', '_', ['emile']],
  ['a name beside a number', 'dana (202) 555', ['dana']],
  ['a service code', '*86', ['voicemail']],
])('finds %s', async (_, searchText, expectedIds) => {
  expect(await searchCallIds(searchText)).toEqual(expectedIds);
});

test.each([
  ['(202) 555-0143', 'US', 'dana'],
  ['202.555.0143', 'US', 'dana'],
  ['+1 202 555 0143', 'GB', 'dana'],
  ['1-202-555', 'US', 'dana'],
  ['0143', 'US', 'dana'],
  ['\u202a+1 (202) 555\u20110143\u202c', 'US', 'dana'],
  ['020 7946 0958', 'GB', 'emile'],
  ['020', 'GB', 'emile'],
  ['020 7946 0958', 'US', 'emile'],
  ['+44 (0)20 7946 0958', 'US', 'emile'],
  ['0044 20 7946', 'DE', 'emile'],
  ['011 44 20 7946 0958', 'US', 'emile'],
  ['8 (495) 123-45-67', 'RU', 'olga'],
])('finds the number %s on a phone in %s', async (searchText, simRegion, expectedId) => {
  expect(await searchCallIds(searchText, simRegion)).toEqual([expectedId]);
});

test.each([
  ['words that match different calls', 'dana emile'],
  ['a short number with leading zeros', '007'],
  ['SQL', "' or 1=1 --"],
  ['punctuation alone', '()'],
  ['a long pasted text', Array.from({ length: 2000 }, (_, index) => `word${index}`).join(' ')],
])('finds nothing for %s', async (_, searchText) => {
  expect(await searchCallIds(searchText)).toEqual([]);
});
