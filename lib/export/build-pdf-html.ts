import { mapInBatches } from '@/lib/batches';
import type { ProgressListener } from '@/lib/batches';
import type { Call } from '@/lib/calls/call';
import { STATUS_LABELS } from '@/lib/calls/call-labels';
import { UNLOGGED_STATUSES } from '@/lib/export/export-options';
import { renderCallRow, renderCallsTable } from '@/lib/export/pdf/calls-table';
import { PDF_STYLES } from '@/lib/export/pdf/pdf-styles';
import { formatDateRange, formatFullDate } from '@/lib/format/date';
import type { Formatter } from '@/lib/format/formatter';
import type { DateRange, LocalDate } from '@/lib/time/local-time';

export interface PdfOptions {
  dateRange: DateRange;
  today: LocalDate;
  formatter: Formatter;
}

const figureFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

function renderCard(label: string, figure: number, className: string): string {
  return `<div class="${className}"><dt>${label}</dt><dd>${figureFormat.format(figure)}</dd></div>`;
}

function renderSummaryCards(calls: Call[], totalDurationSec: number): string {
  const statusCards = UNLOGGED_STATUSES.map((status) => {
    const callCount = calls.filter((call) => call.status === status).length;
    return renderCard(STATUS_LABELS[status], callCount, 'card');
  });
  return `<dl class="cards">
${renderCard('Calls', calls.length, 'card main')}
${renderCard('Total minutes', totalDurationSec / 60, 'card main')}
${statusCards.join('\n')}
</dl>`;
}

/** Returns the "Unlogged calls" document, in the order of `calls`. It loads no other resource. */
export async function buildPdfHtml(
  calls: Call[],
  { dateRange, today, formatter }: PdfOptions,
  onProgress?: ProgressListener,
): Promise<string> {
  const rows = await mapInBatches(
    calls,
    (batch) => batch.map((call) => renderCallRow(call, formatter)),
    onProgress,
  );
  const totalDurationSec = calls.reduce((total, call) => total + call.durationSec, 0);

  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>Unlogged calls, ${formatDateRange(dateRange)}</title>
<style>${PDF_STYLES}</style>
</head>
<body>
<header>
<div><h1>Unlogged calls</h1><p class="dates">${formatDateRange(dateRange)}</p></div>
<div class="origin"><p class="brand">Callworth</p><p class="muted">Created ${formatFullDate(today)}</p></div>
</header>
${renderSummaryCards(calls, totalDurationSec)}
${renderCallsTable(rows, totalDurationSec)}
</body>
</html>`;
}
