import { SKIP_REASONS } from '@/lib/calls/bulk-action';
import type { BulkAction, BulkResult, SkipReason } from '@/lib/calls/bulk-action';
import { STATUS_LABELS } from '@/lib/calls/call-labels';
import { formatCount } from '@/lib/format/count';

const SKIP_PHRASES: Record<Exclude<SkipReason, 'unchanged'>, string> = {
  uncertain: 'with an uncertain duration',
  undecided: 'not decided yet',
  other_client: 'with another client',
  completed: 'already completed',
  deleted: 'already deleted',
};

function describeAction(action: BulkAction): string {
  switch (action.type) {
    case 'set_status':
      return `marked ${STATUS_LABELS[action.status].toLowerCase()}`;
    case 'add_tag':
      return `tagged ${action.tag.name}`;
    case 'complete':
      return 'completed';
    case 'reopen':
      return 'reopened';
    case 'delete':
      return 'deleted';
  }
}

/** `8 calls marked billable. Skipped 2 calls with an uncertain duration.` */
export function formatBulkResult(
  action: BulkAction,
  { previousCalls, skipCounts }: BulkResult,
): string {
  const actionPhrase = describeAction(action);
  const summary =
    previousCalls.length > 0
      ? `${formatCount(previousCalls.length, 'call')} ${actionPhrase}`
      : 'Nothing changed';
  const skipPhrases = SKIP_REASONS.flatMap((reason) => {
    const skipCount = skipCounts[reason];
    const phrase = reason === 'unchanged' ? `already ${actionPhrase}` : SKIP_PHRASES[reason];
    return skipCount ? `${formatCount(skipCount, 'call')} ${phrase}` : [];
  });
  return skipPhrases.length > 0 ? `${summary}. Skipped ${skipPhrases.join(' and ')}.` : summary;
}
