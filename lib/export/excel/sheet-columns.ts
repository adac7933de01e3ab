import { convertToMajorUnits } from '@/lib/billing/money';
import type { Money } from '@/lib/billing/money';
import { getMoneyStyle, TEXT_STYLE, TWO_DECIMAL_STYLE } from '@/lib/export/excel/cell-styles';
import type { CellStyle } from '@/lib/export/excel/cell-styles';

/** Null and the empty string leave the cell empty. */
export type CellValue = string | number | Date | null;

export interface SheetColumn<Row> {
  header: string;
  style: CellStyle;
  getValue(row: Row): CellValue;
  /** Overrides `style` for one row. */
  getStyle?(row: Row): CellStyle | null;
}

export function defineTextColumn<Row>(
  header: string,
  getValue: (row: Row) => string | null,
): SheetColumn<Row> {
  return { header, style: TEXT_STYLE, getValue };
}

export function defineDecimalColumn<Row>(
  header: string,
  getValue: (row: Row) => number,
): SheetColumn<Row> {
  return { header, style: TWO_DECIMAL_STYLE, getValue };
}

/** Shows each amount with the decimals of its currency. */
export function defineMoneyColumn<Row>(
  header: string,
  getMoney: (row: Row) => Money | null,
): SheetColumn<Row> {
  return {
    header,
    style: TWO_DECIMAL_STYLE,
    getValue(row) {
      const money = getMoney(row);
      return money && convertToMajorUnits(money);
    },
    getStyle(row) {
      const money = getMoney(row);
      return money && getMoneyStyle(money.currency);
    },
  };
}
