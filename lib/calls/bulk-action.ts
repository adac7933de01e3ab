import { BATCH_SIZE, processInBatches, scaleProgress } from '@/lib/batches';
import type { ProgressListener } from '@/lib/batches';
import type { RoundingMinutes } from '@/lib/billing/billing';
import type { Call, Decision } from '@/lib/calls/call';
import {
  completeCall,
  isDecided,
  markUserModified,
  needsDurationCheck,
  reopenCall,
  setCallStatus,
  setCallTags,
} from '@/lib/calls/call-transitions';
import type { Runtime } from '@/lib/runtime';
import { findClient } from '@/lib/tags/tag';
import type { Tag } from '@/lib/tags/tag';
import { addTag, includesTag } from '@/lib/tags/tag-selection';

export type BulkAction =
  | { type: 'set_status'; status: Decision | 'pending' }
  | { type: 'add_tag'; tag: Tag }
  | { type: 'complete' }
  | { type: 'reopen' }
  | { type: 'delete' };

export const SKIP_REASONS = [
  'uncertain',
  'undecided',
  'other_client',
  'completed',
  'unchanged',
  'deleted',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export interface BulkRequest {
  callIds: string[];
  action: BulkAction;
}

export interface BulkResult {
  /** The calls that the action changed, as they were before it. */
  previousCalls: Call[];
  skipCounts: Partial<Record<SkipReason, number>>;
}

/** The rest of the progress bar is for the transaction, which reports no progress. */
const READ_PROGRESS = 0.5;

function planStatus(call: Call, status: Decision | 'pending'): Call | SkipReason {
  if (call.status === status) return 'unchanged';
  if (call.completed) return 'completed';
  if (needsDurationCheck(call, status)) return 'uncertain';
  return setCallStatus(call, status);
}

function planTag(call: Call, tag: Tag, roundingMinutes: RoundingMinutes): Call | SkipReason {
  if (includesTag(call.tags, tag)) return 'unchanged';
  if (tag.kind === 'client' && findClient(call.tags)) return 'other_client';
  // A client would replace the terms that the call was completed with.
  if (tag.kind === 'client' && call.completed) return 'completed';
  return setCallTags(call, addTag(call.tags, tag), roundingMinutes);
}

function planCompletion(call: Call, roundingMinutes: RoundingMinutes): Call | SkipReason {
  if (call.completed) return 'unchanged';
  if (!isDecided(call)) return 'undecided';
  if (needsDurationCheck(call, call.status)) return 'uncertain';
  return completeCall(call, roundingMinutes);
}

/** Returns the call to write or delete, or the reason to leave it as it is. */
function planChange(
  call: Call,
  action: BulkAction,
  roundingMinutes: RoundingMinutes,
): Call | SkipReason {
  switch (action.type) {
    case 'set_status':
      return planStatus(call, action.status);
    case 'add_tag':
      return planTag(call, action.tag, roundingMinutes);
    case 'complete':
      return planCompletion(call, roundingMinutes);
    case 'reopen':
      return call.completed ? reopenCall(call) : 'unchanged';
    case 'delete':
      return call;
  }
}

/** Applies `action` in one transaction. `onProgress` runs only for a request of several batches. */
export function applyBulkAction(
  { repositories, writeQueue, clock }: Runtime,
  { callIds, action }: BulkRequest,
  onProgress?: ProgressListener,
): Promise<BulkResult> {
  return writeQueue.runTask(async () => {
    const { roundingMinutes } = await repositories.settings.getSettings();
    const timeMs = clock.getTimeMs();
    const previousCalls: Call[] = [];
    const changedCalls: Call[] = [];
    const skipCounts: BulkResult['skipCounts'] = {};

    function countSkips(reason: SkipReason, count: number): void {
      if (count > 0) skipCounts[reason] = (skipCounts[reason] ?? 0) + count;
    }

    async function planBatch(batchIds: string[]): Promise<void> {
      const storedCalls = await repositories.calls.listCallsById(batchIds);
      countSkips('deleted', batchIds.length - storedCalls.length);
      for (const call of storedCalls) {
        const outcome = planChange(call, action, roundingMinutes);
        if (typeof outcome === 'string') {
          countSkips(outcome, 1);
        } else {
          previousCalls.push(call);
          changedCalls.push(markUserModified(outcome, timeMs));
        }
      }
    }

    await processInBatches(
      callIds,
      planBatch,
      callIds.length > BATCH_SIZE ? scaleProgress(onProgress, 0, READ_PROGRESS) : undefined,
    );

    const changedCallIds = changedCalls.map((call) => call.id);
    if (action.type === 'delete') await repositories.calls.deleteCalls(changedCallIds);
    else await repositories.calls.saveCalls(changedCalls);
    return { previousCalls, skipCounts };
  });
}
