import { AsYouType, parseDigits } from 'libphonenumber-js/min';
import type { Call } from '@/lib/calls/call';
import { getCountryCode } from '@/lib/calls/phone-number';
import type { Tag } from '@/lib/tags/tag';
import { createSearchKey, extractDigits } from '@/lib/text';

type SearchableFields = Pick<Call, 'contactName' | 'phoneNumberE164' | 'rawNumber' | 'note'>;

/** One word or number of a search. It matches a call that has any of its keys or tags. */
export interface SearchTerm {
  searchKeys: string[];
  tagIds: string[];
}

/** Keeps a pasted text within SQLite's limit on expression depth. */
const MAX_TERM_COUNT = 20;
/** With fewer digits left after its prefix, a number such as 007 would match nearly every call. */
const MIN_REWRITTEN_DIGIT_COUNT = 4;
const NUMBER_TEXT = /^[\p{Nd}\p{Pd}+*#()./ ]+$/u;
/** A number copied from a contacts app has invisible direction marks around it. */
const SURROUNDING_FORMAT_CHARACTERS = /^\p{Cf}+|\p{Cf}+$/gu;

/** Returns the text that a search matches against. SQLite's own case folding covers only ASCII. */
export function createCallSearchKey(call: SearchableFields): string {
  const numbers = [call.phoneNumberE164 ?? '', call.rawNumber].map(extractDigits);
  return createSearchKey([call.contactName ?? '', ...numbers, call.note].join(' '));
}

/** Splits at spaces, except between the groups of a number. */
function splitTerms(searchText: string): string[] {
  const words = createSearchKey(searchText)
    .split(' ')
    .map((word) => word.replace(SURROUNDING_FORMAT_CHARACTERS, ''))
    .filter((word) => word !== '');

  const terms: string[] = [];
  for (const word of words) {
    const continuesNumber = NUMBER_TEXT.test(word) && NUMBER_TEXT.test(terms.at(-1) ?? '');
    terms.push(continuesNumber ? `${terms.pop()} ${word}` : word);
  }
  return terms.slice(0, MAX_TERM_COUNT);
}

/** Returns the digits that a whole or partial number can have in a call's search key. */
function listNumberKeys(numberText: string, region: string | null): string[] {
  const digits = parseDigits(numberText);
  if (digits === '') return [];

  const parser = new AsYouType(getCountryCode(region));
  parser.input(numberText.includes('+') ? `+${digits}` : digits);
  const internationalDigits = extractDigits(parser.getNumber()?.number ?? '');
  // Another country's number may be typed with that country's trunk prefix, which is usually 0.
  const unprefixedDigits = digits.replace(/^0+/, '');
  const rewrittenKeys = [internationalDigits, unprefixedDigits].filter(
    (key) => key.length >= MIN_REWRITTEN_DIGIT_COUNT,
  );
  return [digits, ...rewrittenKeys];
}

/** Parses what the user typed. `region` applies to a number without a country prefix. */
export function createSearchTerms(
  searchText: string,
  tags: Tag[],
  region: string | null,
): SearchTerm[] {
  const tagKeys = tags.map(({ id, name }) => ({ id, searchKey: createSearchKey(name) }));
  return splitTerms(searchText).map((term) => {
    const numberKeys = NUMBER_TEXT.test(term) ? listNumberKeys(term, region) : [];
    return {
      searchKeys: [...new Set([term, ...numberKeys])],
      tagIds: tagKeys.filter(({ searchKey }) => searchKey.includes(term)).map(({ id }) => id),
    };
  });
}
