import type { RoundingMinutes } from '@/lib/billing/billing';
import { createCallTimes } from '@/lib/calls/call';
import type { Call, Decision } from '@/lib/calls/call';
import {
  completeCall,
  markDurationExact,
  reopenCall,
  setCallStatus,
  setCallTags,
} from '@/lib/calls/call-transitions';
import { findClient } from '@/lib/tags/tag';
import type { Tag } from '@/lib/tags/tag';
import { includesTag, toggleCallTag } from '@/lib/tags/tag-selection';

type EditableFieldName =
  | 'contactName'
  | 'phoneNumberE164'
  | 'rawNumber'
  | 'direction'
  | 'startedAt'
  | 'utcOffsetMinutes'
  | 'durationSec'
  | 'billedDurationSec'
  | 'note'
  | 'completed';

/** What the user set in a form. An absent field follows the stored call, even as that changes. */
export interface CallDraft extends Partial<Pick<Call, EditableFieldName>> {
  status?: Decision | 'pending';
  /** Confirms the recorded duration without changing it. */
  durationAccuracy?: 'exact';
  client?: Tag | null;
  /** The projects and services. */
  otherTags?: Tag[];
}

export function listOtherTags(tags: Tag[]): Tag[] {
  return tags.filter((tag) => tag.kind !== 'client');
}

/** Returns the draft field that adds `tag` to `tags`, or removes it. */
export function toggleDraftTag(tags: Tag[], tag: Tag): CallDraft {
  const toggledTags = toggleCallTag(tags, tag);
  return tag.kind === 'client'
    ? { client: findClient(toggledTags) }
    : { otherTags: listOtherTags(toggledTags) };
}

function areTagsEqual(firstTags: Tag[], secondTags: Tag[]): boolean {
  return (
    firstTags.length === secondTags.length && firstTags.every((tag) => includesTag(secondTags, tag))
  );
}

/** Returns the fields of `draft` that differ from `call`. */
export function selectChangedFields(call: Call, draft: CallDraft): CallDraft {
  const { client, otherTags, ...values } = draft;
  const changes: CallDraft = Object.fromEntries(
    Object.entries(values).filter(([fieldName, value]) => value !== call[fieldName as keyof Call]),
  );
  if (client !== undefined && client?.id !== findClient(call.tags)?.id) changes.client = client;
  if (otherTags && !areTagsEqual(otherTags, listOtherTags(call.tags))) {
    changes.otherTags = otherTags;
  }
  return changes;
}

/** Returns the call that a form previews, and that saving `draft` stores. */
export function applyCallDraft(
  call: Call,
  draft: CallDraft,
  defaultRoundingMinutes: RoundingMinutes,
): Call {
  const {
    client = findClient(call.tags),
    otherTags = listOtherTags(call.tags),
    status,
    completed,
    durationAccuracy,
    ...values
  } = selectChangedFields(call, draft);
  const hasDurationChanged = values.durationSec !== undefined;
  let editedCall: Call = { ...call, ...values };

  if (hasDurationChanged || values.startedAt !== undefined) {
    const { startedAt, durationSec, utcOffsetMinutes } = editedCall;
    editedCall = { ...editedCall, ...createCallTimes(startedAt, durationSec, utcOffsetMinutes) };
  }
  if (hasDurationChanged || durationAccuracy) editedCall = markDurationExact(editedCall);
  if (status) editedCall = setCallStatus(editedCall, status);

  const tags = client ? [client, ...otherTags] : otherTags;
  editedCall = setCallTags(editedCall, tags, defaultRoundingMinutes);

  if (completed === undefined) return editedCall;
  return completed ? completeCall(editedCall, defaultRoundingMinutes) : reopenCall(editedCall);
}
