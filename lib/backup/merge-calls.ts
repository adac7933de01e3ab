import type { Backup, CallImportRecord, CallRecord } from '@/lib/backup/backup-format';
import { convertCallToRecord, convertRecordToCall } from '@/lib/backup/backup-records';
import { findStoredEquivalent } from '@/lib/backup/manual-calls';
import { mapInBatches, scaleProgress } from '@/lib/batches';
import type { ProgressListener } from '@/lib/batches';
import { matchImports } from '@/lib/backup/match-imports';
import { findDuplicatePartIds } from '@/lib/backup/split-parts';
import type { Call } from '@/lib/calls/call';
import type { Repositories } from '@/lib/db/repositories';
import type { Tag } from '@/lib/tags/tag';
import { findClient } from '@/lib/tags/tag';
import { addTag } from '@/lib/tags/tag-selection';
import { createDeletionKey } from '@/lib/tracking/call-import';

export interface CallMerge {
  addedCalls: Call[];
  /** The file's version of each call, under the id of the stored call that it replaces. */
  replacedCalls: Call[];
  addedImports: CallImportRecord[];
  /** Calls of the file that are on this phone and stay as they are. */
  keptCount: number;
  /** Calls of the file that the user deleted on this phone. */
  deletedCount: number;
}

function shouldReplaceCall(storedCall: Call, fileCall: Call): boolean {
  if (storedCall.source !== 'auto' || storedCall.isUserModified) return false;
  // With no number and no edit, the file's version has nothing that the stored one lacks.
  if (fileCall.rawNumber === '' && !fileCall.isUserModified) return false;
  return (
    JSON.stringify(convertCallToRecord(storedCall)) !==
    JSON.stringify(convertCallToRecord(fileCall))
  );
}

/** A call tracked from events alone has no caller, so it keeps the stored one and that client. */
function keepStoredCaller(storedCall: Call, fileCall: Call): Call {
  if (fileCall.rawNumber !== '') return fileCall;
  const storedClient = findClient(storedCall.tags);
  const needsClient = !fileCall.completed && !findClient(fileCall.tags);
  return {
    ...fileCall,
    phoneNumberE164: storedCall.phoneNumberE164,
    rawNumber: storedCall.rawNumber,
    contactName: fileCall.contactName ?? storedCall.contactName,
    tags: storedClient && needsClient ? addTag(fileCall.tags, storedClient) : fileCall.tags,
  };
}

/**
 * Matches each call of the file by id, else by `sourceKey`, and a manual call also by number and
 * time. It reads only the matching rows.
 */
export async function mergeCalls(
  repositories: Repositories,
  backup: Backup,
  tagsByRecordId: Map<string, Tag>,
  onProgress: ProgressListener,
): Promise<CallMerge> {
  const { storedIdsByRecordId, newImports } = await matchImports(
    repositories.backups,
    backup.callImports,
    scaleProgress(onProgress, 0, 0.2),
  );
  const matchedStoredIds = new Set<string>();
  const replacedCalls: Call[] = [];
  let deletedCount = 0;

  function matchStoredCall(call: Call, storedCall: Call): void {
    storedIdsByRecordId.set(call.id, storedCall.id);
    if (matchedStoredIds.has(storedCall.id)) return;
    matchedStoredIds.add(storedCall.id);
    const fileCall = { ...call, id: storedCall.id };
    if (shouldReplaceCall(storedCall, fileCall)) {
      replacedCalls.push(keepStoredCaller(storedCall, fileCall));
    }
  }

  /** Returns the calls of `records` that match nothing on this phone. */
  async function matchRecords(records: CallRecord[]): Promise<Call[]> {
    const recordIds = records.map((record) => record.id);
    const importedIds = recordIds.flatMap((recordId) => storedIdsByRecordId.get(recordId) ?? []);
    const storedCalls = await repositories.calls.listCallsById([...recordIds, ...importedIds]);
    const storedCallsById = new Map(storedCalls.map((call) => [call.id, call]));
    const deletionKeys = await repositories.tracking.findImportedKeys(
      recordIds.map(createDeletionKey),
    );

    const newCalls: Call[] = [];
    for (const record of records) {
      const importedId = storedIdsByRecordId.get(record.id);
      const storedCall =
        storedCallsById.get(record.id) ?? (importedId && storedCallsById.get(importedId));
      const call = convertRecordToCall(record, tagsByRecordId);
      const isDeleted = importedId === null || deletionKeys.has(createDeletionKey(record.id));
      if (storedCall) matchStoredCall(call, storedCall);
      else if (isDeleted) deletedCount += 1;
      else newCalls.push(call);
    }
    return newCalls;
  }

  /** Runs once every id and key is matched. Returns the calls that remain unmatched. */
  async function matchManualCalls(calls: Call[]): Promise<Call[]> {
    const newCalls: Call[] = [];
    for (const call of calls) {
      const storedCall =
        call.source === 'manual' &&
        (await findStoredEquivalent(repositories, call, matchedStoredIds));
      if (storedCall) matchStoredCall(call, storedCall);
      else newCalls.push(call);
    }
    return newCalls;
  }

  function relinkImport(fileImport: CallImportRecord): CallImportRecord {
    const callId = fileImport.callId === null ? null : storedIdsByRecordId.get(fileImport.callId);
    return callId === undefined ? fileImport : { ...fileImport, callId };
  }

  const unmatchedCalls = await mapInBatches(
    backup.calls,
    matchRecords,
    scaleProgress(onProgress, 0.2, 1),
  );
  const { totalCount } = await repositories.callLists.getCallCounts();
  const areAllMatched = matchedStoredIds.size === totalCount;
  const newCalls = areAllMatched
    ? unmatchedCalls
    : await mapInBatches(unmatchedCalls, matchManualCalls);
  const duplicateIds = await findDuplicatePartIds(repositories, backup, newCalls, replacedCalls);
  const addedCalls = newCalls.filter((call) => !duplicateIds.has(call.id));
  return {
    addedCalls,
    replacedCalls,
    addedImports: newImports.map(relinkImport),
    keptCount: backup.calls.length - addedCalls.length - replacedCalls.length - deletedCount,
    deletedCount,
  };
}
