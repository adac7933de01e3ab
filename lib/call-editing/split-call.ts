import type * as z from 'zod';
import { createMinutesSchema } from '@/lib/call-editing/call-schemas';
import { getStoredCall } from '@/lib/call-editing/stored-call';
import { createCallTimes, MIN_CALL_DURATION_SEC } from '@/lib/calls/call';
import type { Call } from '@/lib/calls/call';
import { isDurationUncertain, markUserModified } from '@/lib/calls/call-transitions';
import { UserFacingError } from '@/lib/errors';
import type { Runtime } from '@/lib/runtime';
import type { Tag } from '@/lib/tags/tag';
import { parseInput } from '@/lib/validation';

export interface SplitRequest {
  /** Typed minutes. */
  firstPartDuration: string;
  secondPartTagIds: string[];
}

function getMaxFirstPartMinutes(call: Call): number {
  return Math.floor((call.durationSec - MIN_CALL_DURATION_SEC) / 60);
}

/** Returns the message that says why `call` cannot be split, or null if it can. */
export function findSplitError(call: Call): string | null {
  if (call.completed) return 'Reopen this call first';
  if (isDurationUncertain(call)) return 'Check this call’s duration first';
  return getMaxFirstPartMinutes(call) < 1 ? 'This call is too short to split' : null;
}

export function suggestFirstPartMinutes(call: Call): number {
  return Math.round(call.durationSec / 2 / 60);
}

export function createFirstPartSchema(call: Call): z.ZodType<number, string> {
  return createMinutesSchema(1, getMaxFirstPartMinutes(call));
}

/**
 * Returns two consecutive parts, both still with the id of `call`. The note, tags and any ringing
 * stay with the first part, so that nothing about one client reaches the other's bill.
 */
export function createCallParts(
  call: Call,
  firstPartSec: number,
  secondPartTags: Tag[],
): [Call, Call] {
  const { startedAt, durationSec, utcOffsetMinutes } = call;
  const firstPart: Call = {
    ...call,
    ...createCallTimes(startedAt, firstPartSec, utcOffsetMinutes),
    billedDurationSec: null,
    isPromptPending: false,
  };
  const secondPart: Call = {
    ...firstPart,
    ...createCallTimes(firstPart.endedAt, durationSec - firstPartSec, utcOffsetMinutes),
    durationAccuracy: 'exact',
    note: '',
    tags: secondPartTags,
  };
  return [firstPart, secondPart];
}

export function splitCall(runtime: Runtime, callId: string, request: SplitRequest): Promise<void> {
  const { repositories, clock } = runtime;

  return runtime.writeQueue.runTask(async () => {
    const call = await getStoredCall(runtime, callId);
    const splitError = findSplitError(call);
    if (splitError !== null) {
      throw new UserFacingError(`call ${callId} cannot be split: ${splitError}`, splitError);
    }

    const schema = createFirstPartSchema(call);
    const firstPartSec = parseInput(schema, request.firstPartDuration, 'firstPartDuration');
    const secondPartTags = await repositories.tags.listTagsById(request.secondPartTagIds);
    const timeMs = clock.getTimeMs();
    const modifiedCall = markUserModified(call, timeMs);
    const [firstPart, secondPart] = createCallParts(modifiedCall, firstPartSec, secondPartTags);
    await repositories.calls.saveCalls([
      firstPart,
      { ...secondPart, id: runtime.createId(), createdAt: timeMs },
    ]);
  });
}
