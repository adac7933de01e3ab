const CARRIAGE_RETURNS = /\r\n?/g;
/**
 * Captures a surrogate pair, or else matches a character that XML 1.0 forbids. Babel's translation
 * of the `u` flag would also match the character before a lone low surrogate.
 */
const PAIR_OR_FORBIDDEN_CHARACTER =
  /([\uD800-\uDBFF][\uDC00-\uDFFF])|[^\t\n -\uD7FF\uE000-\uFFFD]/g;
/** A spreadsheet reads `_x000D_` as the character U+000D unless its underscore is escaped. */
const ESCAPE_SEQUENCE_STARTS = /_(?=x[0-9a-f]{1,4}_)/gi;
const ESCAPED_UNDERSCORE = '_x005F_';
/** CJK characters, which are two digits wide. An emoji already has a `length` of 2. */
const WIDE_CHARACTERS = /[\u2E80-\uD7A3\uF900-\uFAFF\uFF01-\uFF60]/g;

/** Returns the string to store in a cell so that a spreadsheet shows `text` as typed. */
export function encodeCellText(text: string): string {
  return text
    .replace(CARRIAGE_RETURNS, '\n')
    .replace(PAIR_OR_FORBIDDEN_CHARACTER, '$1')
    .replace(ESCAPE_SEQUENCE_STARTS, ESCAPED_UNDERSCORE);
}

/** Estimates the width of each line in digits, the unit of a column's width. */
export function measureLineWidths(text: string): number[] {
  return text
    .replace(WIDE_CHARACTERS, '00')
    .split('\n')
    .map((line) => line.length);
}
