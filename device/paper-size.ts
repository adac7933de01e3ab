/** In points, 72 to the inch. */
interface PaperSize {
  width: number;
  height: number;
}

const A4: PaperSize = { width: 595, height: 842 };
const US_LETTER: PaperSize = { width: 612, height: 792 };

const US_LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getPaperSize(region: string | null): PaperSize {
  return region !== null && US_LETTER_REGIONS.includes(region) ? US_LETTER : A4;
}
