import type { Call } from '@/lib/calls/call';
import { DIRECTION_LABELS, STATUS_LABELS, SUPPRESS_REASON_LABELS } from '@/lib/calls/call-labels';
import { formatCount } from '@/lib/format/count';
import { formatFullDate } from '@/lib/format/date';
import { formatDuration } from '@/lib/format/duration';
import type { Formatter } from '@/lib/format/formatter';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** The only way that user text enters the document. Returns nothing for a missing `text`. */
function renderText(text: string | null, className: 'strong' | 'muted' | 'note'): string {
  // <bdi> keeps a right-to-left name from reordering the text around it.
  return text ? `<p class="${className}"><bdi>${escapeHtml(text)}</bdi></p>` : '';
}

export function renderCallRow(call: Call, formatter: Formatter): string {
  const number = formatter.formatCallNumber(call);
  const reason = call.suppressReason && SUPPRESS_REASON_LABELS[call.suppressReason];
  const tagNames = call.tags.map((tag) => tag.name).join(' · ');
  return `<tr>
<td>${formatFullDate(call.localDate)}${renderText(formatter.formatStartTime(call), 'muted')}</td>
<td>${renderText(call.contactName ?? number, 'strong')}${renderText(call.contactName && number, 'muted')}</td>
<td>${DIRECTION_LABELS[call.direction]}</td>
<td><span class="badge ${call.status}">${STATUS_LABELS[call.status]}</span>${renderText(reason, 'muted')}</td>
<td>${renderText(tagNames, 'strong')}${renderText(call.note, 'note')}</td>
<td class="number">${formatDuration(call.durationSec)}</td>
</tr>`;
}

/** `rows` come from `renderCallRow`. The total is a body row, since a footer repeats on each page. */
export function renderCallsTable(rows: string[], totalDurationSec: number): string {
  return `<table>
<thead><tr>
<th style="width: 17%">Date</th>
<th style="width: 20%">Contact</th>
<th style="width: 10%">Direction</th>
<th style="width: 14%">Status</th>
<th>Tags and note</th>
<th style="width: 11%" class="number">Duration</th>
</tr></thead>
<tbody>
${rows.join('\n')}
<tr class="total">
<td colspan="5">Total of ${formatCount(rows.length, 'call')}</td>
<td class="number">${formatDuration(totalDurationSec)}</td>
</tr>
</tbody>
</table>`;
}
