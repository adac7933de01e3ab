import type { Backup, CallImportRecord, CallRecord } from '@/lib/backup/backup-format';
import { convertCallToRecord, convertRecordToCall } from '@/lib/backup/backup-records';
import { mapInBatches, scaleProgress } from '@/lib/batches';
import type { ProgressListener } from '@/lib/batches';
import { matchImports } from '@/lib/backup/match-imports';
import { findDuplicatePartIds } from '@/lib/backup/split-parts';
import type { Call } from '@/lib/calls/call';
import type { Repositories } from '@/lib/db/repositories';
import type { Tag } from '@/lib/tags/tag';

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

/** Matches each call of the file by id, else by `sourceKey`. It reads only the matching rows. */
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

  function matchStoredCall(record: CallRecord, storedCall: Call): void {
    storedIdsByRecordId.set(record.id, storedCall.id);
    if (matchedStoredIds.has(storedCall.id)) return;
    matchedStoredIds.add(storedCall.id);
    const fileCall = convertRecordToCall({ ...record, id: storedCall.id }, tagsByRecordId);
    if (shouldReplaceCall(storedCall, fileCall)) replacedCalls.push(fileCall);
  }

  /** Returns the calls of `records` that match nothing on this phone. */
  async function matchRecords(records: CallRecord[]): Promise<Call[]> {
    const recordIds = records.map((record) => record.id);
    const importedIds = recordIds.flatMap((recordId) => storedIdsByRecordId.get(recordId) ?? []);
    const storedCalls = await repositories.calls.listCallsById([...recordIds, ...importedIds]);
    const storedCallsById = new Map(storedCalls.map((call) => [call.id, call]));

    const newCalls: Call[] = [];
    for (const record of records) {
      const importedId = storedIdsByRecordId.get(record.id);
      const storedCall =
        storedCallsById.get(record.id) ?? (importedId && storedCallsById.get(importedId));
      if (storedCall) matchStoredCall(record, storedCall);
      else if (importedId === null) deletedCount += 1;
      else newCalls.push(convertRecordToCall(record, tagsByRecordId));
    }
    return newCalls;
  }

  function relinkImport(fileImport: CallImportRecord): CallImportRecord {
    const callId = fileImport.callId === null ? null : storedIdsByRecordId.get(fileImport.callId);
    return callId === undefined ? fileImport : { ...fileImport, callId };
  }

  const newCalls = await mapInBatches(
    backup.calls,
    matchRecords,
    scaleProgress(onProgress, 0.2, 1),
  );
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
