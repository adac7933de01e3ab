import type { Worksheet } from 'exceljs';
import exceljs from 'exceljs/dist/exceljs.bare.min.js';

export type PlainValue = string | number | null;

/** Opens an .xlsx file, for assertions on styles and sheet settings. */
export function loadWorkbook(bytes: Uint8Array) {
  return new exceljs.Workbook().xlsx.load(Uint8Array.from(bytes).buffer);
}

function convertToPlainValue(value: unknown): PlainValue {
  if (value instanceof Date) return value.toISOString().slice(0, 19);
  if (value === null || typeof value === 'string' || typeof value === 'number') return value;
  throw new Error(`value must be a date, string or number, received ${JSON.stringify(value)}`);
}

function readSheet(worksheet: Worksheet | undefined) {
  if (!worksheet) throw new Error('workbook must have the sheets Calls and Summary');
  const { columnCount, rowCount } = worksheet;
  const [headers = [], ...rows] = (worksheet.getRows(1, rowCount) ?? []).map((row) =>
    Array.from({ length: columnCount }, (_, index) =>
      convertToPlainValue(row.getCell(index + 1).value),
    ),
  );
  const records: Record<string, PlainValue>[] = rows.map((row) =>
    Object.fromEntries(headers.map((header, index) => [header, row[index]])),
  );
  return { headers, rows, records };
}

/**
 * Reads both sheets. Each has its `headers`, the `rows` below them, and the same rows as `records`
 * keyed by header. An empty cell is null, and a date or time cell reads `2027-03-09T09:00:00`.
 */
export async function readWorkbook(content: Uint8Array | string) {
  if (typeof content === 'string') throw new Error('content must be bytes, received a string');
  const workbook = await loadWorkbook(content);
  return {
    calls: readSheet(workbook.getWorksheet('Calls')),
    summary: readSheet(workbook.getWorksheet('Summary')),
  };
}
