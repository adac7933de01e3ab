import type { Style } from 'exceljs';
import { COLORS } from '@/constants/theme';
import type { ColorToken } from '@/constants/theme';
import { getMinorUnitDigits } from '@/lib/billing/money';

export type CellStyle = Partial<Style>;

function createColor(token: ColorToken): { argb: string } {
  return { argb: COLORS.light[token].replace('#', 'FF') };
}

function createFill(token: ColorToken): Style['fill'] {
  return { type: 'pattern', pattern: 'solid', fgColor: createColor(token) };
}

function createBoldFont(token: ColorToken): Style['font'] {
  return { name: 'Calibri', family: 2, size: 11, bold: true, color: createColor(token) };
}

function createNumberStyle(numFmt: string, horizontal: 'left' | 'right'): CellStyle {
  return { numFmt, alignment: { horizontal, vertical: 'top', indent: 1 } };
}

/** The text format keeps `=1+1` and `007` as text even after the user edits the cell. */
export const TEXT_STYLE: CellStyle = {
  numFmt: '@',
  alignment: { horizontal: 'left', vertical: 'top', indent: 1, wrapText: true },
};
export const DATE_STYLE = createNumberStyle('yyyy-mm-dd', 'left');
export const TIME_12_HOUR_STYLE = createNumberStyle('h:mm AM/PM', 'left');
export const TIME_24_HOUR_STYLE = createNumberStyle('hh:mm', 'left');
export const INTEGER_STYLE = createNumberStyle('#,##0', 'right');
export const TWO_DECIMAL_STYLE = createNumberStyle('#,##0.00', 'right');
const THREE_DECIMAL_STYLE = createNumberStyle('#,##0.000', 'right');

export function getMoneyStyle(currency: string): CellStyle {
  const digitCount = getMinorUnitDigits(currency);
  if (digitCount === 0) return INTEGER_STYLE;
  return digitCount === 3 ? THREE_DECIMAL_STYLE : TWO_DECIMAL_STYLE;
}

export function createHeaderStyle(columnStyle: CellStyle): CellStyle {
  const horizontal = columnStyle.alignment?.horizontal;
  return {
    font: createBoldFont('on-primary'),
    fill: createFill('primary'),
    // The filter button covers the right edge of the cell.
    alignment: { horizontal, vertical: 'middle', indent: horizontal === 'right' ? 2 : 1 },
  };
}

export function createTotalStyle(cellStyle: CellStyle): CellStyle {
  return {
    ...cellStyle,
    font: createBoldFont('foreground'),
    fill: createFill('background-middle'),
    border: { top: { style: 'thin', color: createColor('primary') } },
  };
}
