import type { Money } from '@/lib/billing/money';
import { convertToHours, convertToMinutes } from '@/lib/export/excel/decimal-minutes';
import type { CallRow } from '@/lib/export/excel/calls-sheet';
import { INTEGER_STYLE } from '@/lib/export/excel/cell-styles';
import {
  defineDecimalColumn,
  defineMoneyColumn,
  defineTextColumn,
} from '@/lib/export/excel/sheet-columns';
import type { SheetColumn } from '@/lib/export/excel/sheet-columns';
import { findClient } from '@/lib/tags/tag';
import { NO_CLIENT_LABEL } from '@/lib/tags/tag-labels';
import { createNameKey, createSearchKey } from '@/lib/text';

const TOTAL_LABEL = 'Total';
const RESERVED_NAME_KEYS = [TOTAL_LABEL, NO_CLIENT_LABEL].map(createNameKey);

interface SummaryRow {
  label: string;
  callCount: number;
  durationCentiminutes: number;
  billedCentiminutes: number;
  amount: Money | null;
}

/** Returns the groups in alphabetical order of their keys, with the group for null last. */
function groupRows(
  rows: CallRow[],
  getKey: (row: CallRow) => string | null,
): { key: string | null; rows: CallRow[] }[] {
  const rowsByKey = new Map<string | null, CallRow[]>();
  for (const row of rows) {
    const key = getKey(row);
    const group = rowsByKey.get(key);
    if (group) group.push(row);
    else rowsByKey.set(key, [row]);
  }
  return [...rowsByKey]
    .map(([key, group]) => ({ key, rows: group, sortKey: key && createSearchKey(key) }))
    .sort((first, second) => compareSortKeys(first.sortKey, second.sortKey));
}

function compareSortKeys(first: string | null, second: string | null): number {
  if (first === second) return 0;
  if (first === null) return 1;
  return second === null || first < second ? -1 : 1;
}

function getClientName(row: CallRow): string | null {
  return findClient(row.call.tags)?.name ?? null;
}

function getCurrency(row: CallRow): string | null {
  return row.amount?.currency ?? null;
}

/** Marks a client whose name would pass for one of the sheet's own rows. */
function formatClientLabel(clientName: string | null): string {
  if (clientName === null) return NO_CLIENT_LABEL;
  return RESERVED_NAME_KEYS.includes(createNameKey(clientName))
    ? `${clientName} (client)`
    : clientName;
}

/** `rows` must have at most one currency. */
function sumRows(label: string, rows: CallRow[]): SummaryRow {
  let durationCentiminutes = 0;
  let billedCentiminutes = 0;
  let amountMinor = 0;
  let currency: string | null = null;
  for (const row of rows) {
    durationCentiminutes += row.durationCentiminutes;
    billedCentiminutes += row.billedCentiminutes;
    amountMinor += row.amount?.amountMinor ?? 0;
    currency ??= getCurrency(row);
  }
  const amount = currency === null ? null : { amountMinor, currency };
  return { label, callCount: rows.length, durationCentiminutes, billedCentiminutes, amount };
}

/** Returns one row per client and currency. */
export function createClientRows(callRows: CallRow[]): SummaryRow[] {
  return groupRows(callRows, getClientName).flatMap((clientGroup) => {
    const label = formatClientLabel(clientGroup.key);
    return groupRows(clientGroup.rows, getCurrency).map(({ rows }) => sumRows(label, rows));
  });
}

/** Returns one total, or with several currencies one for each and one for calls without a rate. */
export function createTotalRows(callRows: CallRow[]): SummaryRow[] {
  const groups = groupRows(callRows, getCurrency);
  const currencyCount = groups.filter(({ key }) => key !== null).length;
  if (currencyCount <= 1) return [sumRows(TOTAL_LABEL, callRows)];
  return groups.map(({ rows }) => sumRows(TOTAL_LABEL, rows));
}

const AMOUNT_COLUMNS: SheetColumn<SummaryRow>[] = [
  defineMoneyColumn('Amount', (row) => row.amount),
  defineTextColumn('Currency', (row) => row.amount?.currency ?? null),
];

export function listSummaryColumns(includesAmounts: boolean): SheetColumn<SummaryRow>[] {
  return [
    defineTextColumn('Client', (row) => row.label),
    { header: 'Calls', style: INTEGER_STYLE, getValue: (row) => row.callCount },
    defineDecimalColumn('Duration (min)', (row) => convertToMinutes(row.durationCentiminutes)),
    defineDecimalColumn('Billed (min)', (row) => convertToMinutes(row.billedCentiminutes)),
    defineDecimalColumn('Billed (h)', (row) => convertToHours(row.billedCentiminutes)),
    ...(includesAmounts ? AMOUNT_COLUMNS : []),
  ];
}
