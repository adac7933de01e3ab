import type { AddWorksheetOptions, Row as WorksheetRow, Workbook } from 'exceljs';
import { createHeaderStyle, createTotalStyle } from '@/lib/export/excel/cell-styles';
import { createColumnWriter } from '@/lib/export/excel/column-writer';
import type { SheetColumn } from '@/lib/export/excel/sheet-columns';

const HEADER_HEIGHT_PT = 22;

export interface SheetWriter<Row> {
  addRow(row: Row): void;
  addTotalRow(row: Row): void;
  /** Sets each column's width from the cells added so far. */
  fitColumns(): void;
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
    addRow,
    addTotalRow,
    fitColumns() {
      columnWriters.forEach((columnWriter, index) => {
        worksheet.getColumn(index + 1).width = columnWriter.getWidth();
      });
    },
  };
}
