const SPACE_BEFORE_UNIT = /(\d) (?=(?:AM|PM|h|min|s)\b)/g;

/** Puts a no-break space between a number and its unit, as in `5:00 PM` and `54 min`. */
export function attachUnits(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT, '$1\u00A0');
}
