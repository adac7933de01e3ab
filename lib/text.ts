const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Characters that Unicode normalization does not decompose, and what people type for them. */
const SEARCH_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
};
const REPLACEABLE_CHARACTERS = new RegExp(`[${Object.keys(SEARCH_REPLACEMENTS).join('')}]`, 'g');

export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns a key that is equal for texts that differ only in case, spacing or Unicode form. */
export function createNameKey(text: string): string {
  // Uppercasing first folds ß to ss, which toLowerCase alone does not.
  return collapseWhitespace(text.normalize('NFKC')).toUpperCase().toLowerCase();
}

/** Like `createNameKey`, and also ignores accents. */
export function createSearchKey(text: string): string {
  return createNameKey(text)
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(REPLACEABLE_CHARACTERS, (character) => SEARCH_REPLACEMENTS[character] ?? character);
}

export function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}
