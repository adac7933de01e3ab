import type { AddWorksheetOptions, Row as WorksheetRow, Workbook } from 'exceljs';
import { createHeaderStyle, createTotalStyle } from '@/lib/export/excel/cell-styles';
import { encodeCellText, measureCellText } from '@/lib/export/excel/cell-text';
import type { SheetColumn } from '@/lib/export/excel/sheet-columns';

const HEADER_HEIGHT_PT = 22;
// Widths are in digits of the default font.
const DATE_WIDTH = 9;
const MAX_COLUMN_WIDTH = 50;
/** Leaves room for the indent, the filter button and letters that are wider than a digit. */
const COLUMN_PADDING = 4;

export interface SheetWriter<Row> {
  addRows(rows: Row[]): void;
  addTotalRows(rows: Row[]): void;
  /** Sets each column's width from the cells added so far. */
  fitColumns(): void;
}

interface ColumnWriter<Row> {
  writeCell(worksheetRow: WorksheetRow, row: Row): void;
  getWidth(): number;
}

/** Allows for thousands separators and 3 decimals. */
function measureNumber(value: number): number {
  const digitCount = value.toFixed(0).length;
  return digitCount + Math.floor((digitCount - 1) / 3) + '.000'.length;
}

function createColumnWriter<Row>(column: SheetColumn<Row>, columnIndex: number): ColumnWriter<Row> {
  // Most text repeats, so each distinct text is encoded and measured once.
  const encodedTexts = new Map<string, string>();
  let maxTextWidth = column.header.length;
  let maxNumber = 0;
  let hasDate = false;

  function registerText(text: string): string {
    const encodedText = encodeCellText(text);
    encodedTexts.set(text, encodedText);
    maxTextWidth = Math.max(maxTextWidth, measureCellText(text));
    return encodedText;
  }

  return {
    writeCell(worksheetRow, row) {
      let value = column.getValue(row);
      if (value === null || value === '') return;

      if (typeof value === 'string') value = encodedTexts.get(value) ?? registerText(value);
      else if (typeof value === 'number') maxNumber = Math.max(maxNumber, value);
      else hasDate = true;

      const cell = worksheetRow.getCell(columnIndex + 1);
      cell.value = value;
      // exceljs serializes each distinct style object, and copies a column's style for every cell.
      cell.style = column.getStyle?.(row) ?? column.style;
    },

    getWidth() {
      const valueWidth = hasDate ? DATE_WIDTH : measureNumber(maxNumber);
      return Math.min(Math.max(maxTextWidth, valueWidth) + COLUMN_PADDING, MAX_COLUMN_WIDTH);
    },
  };
}

function createSheetOptions(orientation: 'portrait' | 'landscape'): Partial<AddWorksheetOptions> {
  return {
    views: [{ state: 'frozen', ySplit: 1 }],
    pageSetup: {
      orientation,
      fitToPage: true,
      fitToWidth: 1,
      fitToHeight: 0,
      printTitlesRow: '1:1',
      margins: { left: 0.4, right: 0.4, top: 0.5, bottom: 0.6, header: 0.3, footer: 0.3 },
    },
    // &A is the sheet's name, &P the page number and &N the page count.
    headerFooter: { oddFooter: '&L&A&RPage &P of &N' },
  };
}

/** Adds a sheet with a styled, frozen and filterable header, which prints one page wide. */
export function createSheetWriter<Row>(
  workbook: Workbook,
  sheetName: string,
  orientation: 'portrait' | 'landscape',
  columns: SheetColumn<Row>[],
): SheetWriter<Row> {
  const worksheet = workbook.addWorksheet(sheetName, createSheetOptions(orientation));
  worksheet.autoFilter = { from: { row: 1, column: 1 }, to: { row: 1, column: columns.length } };

  const headerRow = worksheet.addRow(columns.map((column) => column.header));
  headerRow.height = HEADER_HEIGHT_PT;
  columns.forEach((column, index) => {
    headerRow.getCell(index + 1).style = createHeaderStyle(column.style);
  });

  const columnWriters = columns.map(createColumnWriter);

  function addRow(row: Row): WorksheetRow {
    const worksheetRow = worksheet.getRow(worksheet.rowCount + 1);
    columnWriters.forEach((columnWriter) => columnWriter.writeCell(worksheetRow, row));
    return worksheetRow;
  }

  function addTotalRow(row: Row): void {
    const worksheetRow = addRow(row);
    columns.forEach((_, index) => {
      const cell = worksheetRow.getCell(index + 1);
      cell.style = createTotalStyle(cell.style);
    });
  }

  return {
    addRows: (rows) => rows.forEach(addRow),
    addTotalRows: (rows) => rows.forEach(addTotalRow),
    fitColumns() {
      columnWriters.forEach((columnWriter, index) => {
        worksheet.getColumn(index + 1).width = columnWriter.getWidth();
      });
    },
  };
}
