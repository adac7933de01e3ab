import { calculateBilling, previewBilling } from '@/lib/billing/billing';
import type { RoundingMinutes } from '@/lib/billing/billing';
import type { Money } from '@/lib/billing/money';
import type { Call } from '@/lib/calls/call';
import { DIRECTION_LABELS, STATUS_LABELS } from '@/lib/calls/call-labels';
import { convertToCentiminutes, convertToMinutes } from '@/lib/export/excel/decimal-minutes';
import { DATE_STYLE, TIME_12_HOUR_STYLE, TIME_24_HOUR_STYLE } from '@/lib/export/excel/cell-styles';
import {
  defineDecimalColumn,
  defineMoneyColumn,
  defineTextColumn,
} from '@/lib/export/excel/sheet-columns';
import type { SheetColumn } from '@/lib/export/excel/sheet-columns';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/local-time';

export interface WorkbookOptions {
  includesAmounts: boolean;
  /** The billing increment in Settings. */
  defaultRoundingMinutes: RoundingMinutes;
  uses24HourClock: boolean;
}

/** A call with its figures as the Calls sheet shows them. The Summary sheet adds these up. */
export interface CallRow {
  call: Call;
  durationCentiminutes: number;
  billedCentiminutes: number;
  /** Null when the call has no rate or the workbook has no amounts. */
  hourlyRate: Money | null;
  /** Null when `hourlyRate` is null; otherwise 0 unless the call is billable. */
  amount: Money | null;
}

export function createCallRow(call: Call, options: WorkbookOptions): CallRow {
  const billing = calculateBilling(call, options.defaultRoundingMinutes);
  const terms = billing ?? previewBilling(call, options.defaultRoundingMinutes);
  const hourlyRate = options.includesAmounts ? terms.hourlyRate : null;
  return {
    call,
    durationCentiminutes: convertToCentiminutes(call.durationSec),
    billedCentiminutes: convertToCentiminutes(billing?.billedSec ?? 0),
    hourlyRate,
    amount: hourlyRate && (billing?.amount ?? { amountMinor: 0, currency: hourlyRate.currency }),
  };
}

/**
 * exceljs writes a `Date` as UTC, so the offset is added first. Milliseconds are dropped, because
 * Excel would round 23:59:59.6 up to the next day.
 */
function createLocalDateTime(timeMs: number, utcOffsetMinutes: number): Date {
  return new Date(timeMs - (timeMs % SECOND_MS) + utcOffsetMinutes * MINUTE_MS);
}

const AMOUNT_COLUMNS: SheetColumn<CallRow>[] = [
  defineMoneyColumn('Rate', (row) => row.hourlyRate),
  defineMoneyColumn('Amount', (row) => row.amount),
  defineTextColumn('Currency', (row) => row.amount?.currency ?? null),
];

export function listCallColumns(options: WorkbookOptions): SheetColumn<CallRow>[] {
  const timeStyle = options.uses24HourClock ? TIME_24_HOUR_STYLE : TIME_12_HOUR_STYLE;
  return [
    { header: 'Date', style: DATE_STYLE, getValue: ({ call }) => new Date(call.localDate) },
    {
      header: 'Start',
      style: timeStyle,
      getValue: ({ call }) => createLocalDateTime(call.startedAt, call.utcOffsetMinutes),
    },
    {
      header: 'End',
      style: timeStyle,
      getValue: ({ call }) => createLocalDateTime(call.endedAt, call.utcOffsetMinutes),
    },
    defineTextColumn('Contact', ({ call }) => call.contactName),
    defineTextColumn('Number', ({ call }) => call.phoneNumberE164 ?? call.rawNumber),
    defineTextColumn('Direction', ({ call }) => DIRECTION_LABELS[call.direction]),
    defineDecimalColumn('Duration (min)', (row) => convertToMinutes(row.durationCentiminutes)),
    defineDecimalColumn('Billed (min)', (row) => convertToMinutes(row.billedCentiminutes)),
    defineTextColumn('Status', ({ call }) => STATUS_LABELS[call.status]),
    defineTextColumn('Completed', ({ call }) => (call.completed ? 'Yes' : 'No')),
    defineTextColumn('Tags', ({ call }) => call.tags.map((tag) => tag.name).join('; ')),
    defineTextColumn('Note', ({ call }) => call.note),
    ...(options.includesAmounts ? AMOUNT_COLUMNS : []),
  ];
}
