import type { CallRecord, TagRecord } from '@/lib/backup/backup-format';
import { getClientRate, getStoredTerms } from '@/lib/billing/billing';
import type { Call } from '@/lib/calls/call';
import type { Tag } from '@/lib/tags/tag';
import { getLocalDate } from '@/lib/time/local-time';

export function convertTagToRecord(tag: Tag): TagRecord {
  return {
    id: tag.id,
    name: tag.name,
    kind: tag.kind,
    colour: tag.colour,
    hourlyRate: getClientRate(tag),
    roundingMinutes: tag.roundingMinutes,
    createdAt: tag.createdAt,
    updatedAt: tag.updatedAt,
  };
}

export function convertRecordToTag({ hourlyRate, ...fields }: TagRecord): Tag {
  return {
    ...fields,
    hourlyRateMinor: hourlyRate?.amountMinor ?? null,
    currency: hourlyRate?.currency ?? null,
  };
}

export function convertCallToRecord(call: Call): CallRecord {
  return {
    id: call.id,
    phoneNumberE164: call.phoneNumberE164,
    rawNumber: call.rawNumber,
    contactName: call.contactName,
    direction: call.direction,
    startedAt: call.startedAt,
    endedAt: call.endedAt,
    utcOffsetMinutes: call.utcOffsetMinutes,
    durationSec: call.durationSec,
    durationAccuracy: call.durationAccuracy,
    billedDurationSec: call.billedDurationSec,
    status: call.status,
    suppressReason: call.suppressReason,
    completedTerms: getStoredTerms(call),
    source: call.source,
    note: call.note,
    tagIds: call.tags.map((tag) => tag.id).sort(),
    isUserModified: call.isUserModified,
    createdAt: call.createdAt,
    updatedAt: call.updatedAt,
  };
}

/** `tagsByRecordId` maps each tag id of the file to that tag on this phone. */
export function convertRecordToCall(record: CallRecord, tagsByRecordId: Map<string, Tag>): Call {
  const { completedTerms } = record;
  return {
    id: record.id,
    phoneNumberE164: record.phoneNumberE164,
    rawNumber: record.rawNumber,
    // A blank name would hide the number, which the screens show only in place of null.
    contactName: record.contactName?.trim() ? record.contactName : null,
    direction: record.direction,
    startedAt: record.startedAt,
    endedAt: record.endedAt,
    utcOffsetMinutes: record.utcOffsetMinutes,
    localDate: getLocalDate(record.startedAt, record.utcOffsetMinutes),
    durationSec: record.durationSec,
    durationAccuracy: record.durationAccuracy,
    billedDurationSec: record.billedDurationSec,
    status: record.status,
    suppressReason: record.suppressReason,
    completed: completedTerms !== null,
    completedRoundingMinutes: completedTerms?.roundingMinutes ?? null,
    completedRateMinor: completedTerms?.hourlyRate?.amountMinor ?? null,
    completedCurrency: completedTerms?.hourlyRate?.currency ?? null,
    source: record.source,
    note: record.note,
    tags: record.tagIds.flatMap((tagId) => tagsByRecordId.get(tagId) ?? []),
    isPromptPending: false,
    isUserModified: record.isUserModified,
    createdAt: record.createdAt,
    updatedAt: record.updatedAt,
  };
}
