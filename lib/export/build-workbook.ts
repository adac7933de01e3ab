import type { Call } from '@/lib/calls/call';
import { processInBatches } from '@/lib/export/batches';
import type { ProgressListener } from '@/lib/export/batches';
import { createCallRow, listCallColumns } from '@/lib/export/excel/calls-sheet';
import type { CallRow, WorkbookOptions } from '@/lib/export/excel/calls-sheet';
import { createSheetWriter } from '@/lib/export/excel/sheet-writer';
import {
  createClientRows,
  createTotalRows,
  listSummaryColumns,
} from '@/lib/export/excel/summary-sheet';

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

  const callRows: CallRow[] = [];
  const callsSheet = createSheetWriter(workbook, 'Calls', 'landscape', listCallColumns(options));
  await processInBatches(
    calls,
    (batch) => {
      const rows = batch.map((call) => createCallRow(call, options));
      callsSheet.addRows(rows);
      callRows.push(...rows);
    },
    onProgress,
  );
  callsSheet.fitColumns();

  const summaryColumns = listSummaryColumns(options.includesAmounts);
  const summarySheet = createSheetWriter(workbook, 'Summary', 'portrait', summaryColumns);
  summarySheet.addRows(createClientRows(callRows));
  summarySheet.addTotalRows(createTotalRows(callRows));
  summarySheet.fitColumns();

  // Compressing in JavaScript would take longer than all the other steps together.
  return new Uint8Array(await workbook.xlsx.writeBuffer({ zip: { compression: 'STORE' } }));
}
