import type { Workbook } from 'exceljs';
import { mapInBatches } from '@/lib/batches';
import type { ProgressListener } from '@/lib/batches';
import type { Call } from '@/lib/calls/call';
import { createCallRow, listCallColumns } from '@/lib/export/excel/calls-sheet';
import type { CallRow, WorkbookOptions } from '@/lib/export/excel/calls-sheet';
import { createSheetWriter } from '@/lib/export/excel/sheet-writer';
import {
  createClientRows,
  createTotalRows,
  listSummaryColumns,
} from '@/lib/export/excel/summary-sheet';
import { yieldToEventLoop } from '@/lib/task-queue';

async function addCallsSheet(
  workbook: Workbook,
  calls: Call[],
  options: WorkbookOptions,
  onProgress?: ProgressListener,
): Promise<CallRow[]> {
  const sheet = createSheetWriter(workbook, 'Calls', 'landscape', listCallColumns(options));
  const callRows = await mapInBatches(
    calls,
    (batch) => {
      const rows = batch.map((call) => createCallRow(call, options));
      rows.forEach(sheet.addRow);
      return rows;
    },
    onProgress,
  );
  sheet.fitColumns();
  return callRows;
}

function addSummarySheet(workbook: Workbook, callRows: CallRow[], options: WorkbookOptions): void {
  const sheet = createSheetWriter(
    workbook,
    'Summary',
    'portrait',
    listSummaryColumns(options.includesAmounts),
  );
  createClientRows(callRows).forEach(sheet.addRow);
  createTotalRows(callRows).forEach(sheet.addTotalRow);
  sheet.fitColumns();
}

/** Returns an .xlsx file with a Calls sheet, in the order of `calls`, and a Summary sheet. */
export async function buildWorkbook(
  calls: Call[],
  options: WorkbookOptions,
  onProgress?: ProgressListener,
): Promise<Uint8Array> {
  // On Hermes, the default build replaces the global Promise with one that lacks allSettled.
  const { default: exceljs } = await import('exceljs/dist/exceljs.bare.min.js');
  const workbook = new exceljs.Workbook();
  workbook.creator = 'Callworth';
  workbook.lastModifiedBy = 'Callworth';

  const callRows = await addCallsSheet(workbook, calls, options, onProgress);
  addSummarySheet(workbook, callRows, options);

  // exceljs encodes a sheet in one synchronous step, so the screen gets an update first.
  await yieldToEventLoop();
  // Compressing in JavaScript would take longer than all the other steps together.
  return new Uint8Array(await workbook.xlsx.writeBuffer({ zip: { compression: 'STORE' } }));
}
