const integerFormat = new Intl.NumberFormat('en-US');

/** `1 call`, `25,000 calls`. */
export function formatCount(count: number, singularNoun: string): string {
  return `${integerFormat.format(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}
