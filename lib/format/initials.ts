/** `DW` for "Dana Whitlock", `AC` for "Acme", and empty for a name without letters. */
export function getInitials(name: string): string {
  const words = name
    .split(/\s+/)
    .map((word) => word.match(/\p{L}/gu))
    .filter((letters) => letters !== null);
  const letters = words.length > 1 ? words.map(([firstLetter]) => firstLetter) : words.flat();
  return letters.slice(0, 2).join('').toUpperCase();
}
