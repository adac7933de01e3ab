import type { RoundingMinutes } from '@/lib/billing/billing';
import type { Call, Decision } from '@/lib/calls/call';
import {
  addTag,
  completeCall,
  isDecided,
  isDurationUncertain,
  reopenCall,
  setCallStatus,
  setCallTags,
} from '@/lib/calls/call-transitions';
import { markUserModified } from '@/lib/calls/update-calls';
import type { Runtime } from '@/lib/runtime';
import { findClient } from '@/lib/tags/tag';
import type { Tag } from '@/lib/tags/tag';
import { includesTag } from '@/lib/tags/tag-selection';
import { yieldToEventLoop } from '@/lib/task-queue';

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
  changedCallIds: string[];
  skipCounts: Partial<Record<SkipReason, number>>;
}

const CALLS_PER_READ = 500;

function planStatus(call: Call, status: Decision | 'pending'): Call | SkipReason {
  if (call.status === status) return 'unchanged';
  if (call.completed) return 'completed';
  if (status === 'billable' && isDurationUncertain(call)) return 'uncertain';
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
  if (call.status === 'billable' && isDurationUncertain(call)) return 'uncertain';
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

/**
 * Applies `action` in one transaction. `onProgress` receives the fraction of `callIds` that has
 * been read, and runs only for a request that takes several reads.
 */
export function applyBulkAction(
  { repositories, writeQueue, clock }: Runtime,
  { callIds, action }: BulkRequest,
  onProgress?: (fraction: number) => void,
): Promise<BulkResult> {
  return writeQueue.runTask(async () => {
    const { roundingMinutes } = await repositories.settings.getSettings();
    const timeMs = clock.getTimeMs();
    const changedCalls: Call[] = [];
    const skipCounts: BulkResult['skipCounts'] = {};

    for (let offset = 0; offset < callIds.length; offset += CALLS_PER_READ) {
      if (offset > 0) {
        onProgress?.(offset / callIds.length);
        await yieldToEventLoop();
      }
      const batchIds = callIds.slice(offset, offset + CALLS_PER_READ);
      const storedCalls = await repositories.calls.listCallsById(batchIds);
      const callsById = new Map(storedCalls.map((call) => [call.id, call]));

      for (const callId of batchIds) {
        const call = callsById.get(callId);
        const outcome = call ? planChange(call, action, roundingMinutes) : 'deleted';
        if (typeof outcome === 'string') skipCounts[outcome] = (skipCounts[outcome] ?? 0) + 1;
        else changedCalls.push(markUserModified(outcome, timeMs));
      }
    }

    const changedCallIds = changedCalls.map((call) => call.id);
    if (action.type === 'delete') await repositories.calls.deleteCalls(changedCallIds);
    else await repositories.calls.saveCalls(changedCalls);
    return { changedCallIds, skipCounts };
  });
}
