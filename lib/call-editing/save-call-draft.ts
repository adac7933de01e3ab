import { applyCallDraft, listOtherTags } from '@/lib/call-editing/call-draft';
import type { CallDraft } from '@/lib/call-editing/call-draft';
import { createDraftSchema } from '@/lib/call-editing/call-schemas';
import { getStoredCall } from '@/lib/call-editing/stored-call';
import type { Call } from '@/lib/calls/call';
import { markUserModified, needsDurationCheck } from '@/lib/calls/call-transitions';
import { UserFacingError } from '@/lib/errors';
import type { Runtime } from '@/lib/runtime';
import { findClient } from '@/lib/tags/tag';
import type { ClientNumber } from '@/lib/tags/tag';
import { parseInput } from '@/lib/validation';

export interface DraftSubmission {
  draft: CallDraft;
  /** Links the call's number to its client, for later calls. */
  shouldRememberClient?: boolean;
}

/** A draft's tags date from when they were chosen; a rate can change, or a tag be deleted, since. */
async function reloadDraftTags({ repositories }: Runtime, draft: CallDraft): Promise<CallDraft> {
  const reloadedDraft = { ...draft };
  if (draft.client) {
    reloadedDraft.client = findClient(await repositories.tags.listTagsById([draft.client.id]));
  }
  if (draft.otherTags) {
    const tagIds = draft.otherTags.map((tag) => tag.id);
    reloadedDraft.otherTags = listOtherTags(await repositories.tags.listTagsById(tagIds));
  }
  return reloadedDraft;
}

function createClientNumbers({ phoneNumberE164, tags }: Call): ClientNumber[] {
  const client = findClient(tags);
  return client && phoneNumberE164 !== null ? [{ phoneNumberE164, tagId: client.id }] : [];
}

/** Validates the draft, applies it to `call` and stores the result. Run it inside `writeQueue`. */
export async function writeCallDraft(
  runtime: Runtime,
  call: Call,
  { draft, shouldRememberClient = false }: DraftSubmission,
): Promise<Call> {
  const { repositories, clock } = runtime;
  const timeMs = clock.getTimeMs();
  const parsedFields = parseInput(createDraftSchema(timeMs), draft, 'draft');
  const currentDraft = await reloadDraftTags(runtime, { ...draft, ...parsedFields });
  const { roundingMinutes } = await repositories.settings.getSettings();
  const editedCall = markUserModified(applyCallDraft(call, currentDraft, roundingMinutes), timeMs);

  if (needsDurationCheck(editedCall, draft.status)) {
    throw new UserFacingError(
      `durationAccuracy must not be uncertain to make call ${call.id} billable`,
      'Check the duration before you bill this call',
    );
  }

  const clientNumbers = shouldRememberClient ? createClientNumbers(editedCall) : [];
  await repositories.calls.saveCalls([editedCall], clientNumbers);
  return editedCall;
}

/** Applies the draft to the call as it is stored now, which may differ from what the form opened. */
export function saveCallDraft(
  runtime: Runtime,
  callId: string,
  submission: DraftSubmission,
): Promise<Call> {
  return runtime.writeQueue.runTask(async () =>
    writeCallDraft(runtime, await getStoredCall(runtime, callId), submission),
  );
}
