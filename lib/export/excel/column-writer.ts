import type { Row as WorksheetRow } from 'exceljs';
import { encodeCellText, measureLineWidths } from '@/lib/export/excel/cell-text';
import type { SheetColumn } from '@/lib/export/excel/sheet-columns';

// Widths are in digits of the default font.
const DATE_WIDTH = 9;
const MAX_CONTENT_WIDTH = 46;
/** Leaves room for the indent, the filter button and letters that are wider than a digit. */
const COLUMN_PADDING = 4;

const LINE_HEIGHT_PT = 15;
/** Excel's limit. */
const MAX_ROW_HEIGHT_PT = 409;

export interface ColumnWriter<Row> {
  writeCell(worksheetRow: WorksheetRow, row: Row): void;
  /** Returns the width that fits the header and the cells written so far. */
  getWidth(): number;
}

interface TextLayout {
  encodedText: string;
  width: number;
  heightPt: number;
}

function createTextLayout(text: string): TextLayout {
  const encodedText = encodeCellText(text);
  const lineWidths = measureLineWidths(encodedText);
  const wrappedLineCount = lineWidths.reduce(
    (count, lineWidth) => count + Math.max(Math.ceil(lineWidth / MAX_CONTENT_WIDTH), 1),
    0,
  );
  return {
    encodedText,
    width: Math.min(Math.max(...lineWidths), MAX_CONTENT_WIDTH),
    heightPt: Math.min(wrappedLineCount * LINE_HEIGHT_PT, MAX_ROW_HEIGHT_PT),
  };
}

/** Allows for thousands separators and 3 decimals. */
function measureNumberWidth(value: number): number {
  const digitCount = value.toFixed(0).length;
  return digitCount + Math.floor((digitCount - 1) / 3) + '.000'.length;
}

export function createColumnWriter<Row>(
  column: SheetColumn<Row>,
  columnIndex: number,
): ColumnWriter<Row> {
  // Most text repeats, so each distinct text is encoded and measured once.
  const layoutsByText = new Map<string, TextLayout>();
  let maxTextWidth = column.header.length;
  let maxNumber = 0;
  let hasDate = false;

  function addTextLayout(text: string): TextLayout {
    const layout = createTextLayout(text);
    layoutsByText.set(text, layout);
    maxTextWidth = Math.max(maxTextWidth, layout.width);
    return layout;
  }

  return {
    writeCell(worksheetRow, row) {
      const value = column.getValue(row);
      if (value === null || value === '') return;

      const cell = worksheetRow.getCell(columnIndex + 1);
      // exceljs serializes each distinct style object, and copies a column's style for every cell.
      cell.style = column.getStyle?.(row) ?? column.style;

      if (typeof value === 'string') {
        const { encodedText, heightPt } = layoutsByText.get(value) ?? addTextLayout(value);
        cell.value = encodedText;
        // LibreOffice 7.4 shows only the first line of wrapped text in a row without a height.
        if (heightPt > (worksheetRow.height ?? LINE_HEIGHT_PT)) worksheetRow.height = heightPt;
      } else if (typeof value === 'number') {
        cell.value = value;
        maxNumber = Math.max(maxNumber, value);
      } else {
        cell.value = value;
        hasDate = true;
      }
    },

    getWidth() {
      const valueWidth = hasDate ? DATE_WIDTH : measureNumberWidth(maxNumber);
      return Math.max(maxTextWidth, valueWidth) + COLUMN_PADDING;
    },
  };
}
