import { mapInBatches } from '@/lib/batches';
import type { ProgressListener } from '@/lib/batches';
import type { BackupRepository } from '@/lib/db/backup-repository';
import type { SourceKeyRange } from '@/lib/db/call-import-rows';
import { createEntryKey } from '@/lib/tracking/call-import';
import type { CallImport } from '@/lib/tracking/call-import';

export interface ImportMatches {
  /** Maps a call id of the file to the id of the same call on this phone; null if that is deleted. */
  storedIdsByRecordId: Map<string, string | null>;
  /** The imports of the file whose `sourceKey` is not stored. */
  newImports: CallImport[];
}

/** A call that the file has from events alone can be on this phone under its call log entry's key. */
function listKeyRanges({ sourceKey, callId, entryWindow }: CallImport): SourceKeyRange[] {
  const ranges = [{ recordId: callId, fromKey: sourceKey, toKey: sourceKey }];
  if (entryWindow) {
    ranges.push({
      recordId: callId,
      fromKey: createEntryKey({ at: entryWindow.earliestEntryAt }),
      toKey: createEntryKey({ at: entryWindow.latestEntryAt }),
    });
  }
  return ranges;
}

export async function matchImports(
  backups: BackupRepository,
  fileImports: CallImport[],
  onProgress: ProgressListener,
): Promise<ImportMatches> {
  const matches = await mapInBatches(
    fileImports,
    (batch) => backups.listImportsInRanges(batch.flatMap(listKeyRanges)),
    onProgress,
  );
  const recordIdsByKey = new Map(fileImports.map(({ sourceKey, callId }) => [sourceKey, callId]));

  const storedIdsByRecordId = new Map<string, string | null>();
  for (const { recordId, sourceKey, callId } of matches) {
    const isKeyOfOtherCall =
      recordIdsByKey.has(sourceKey) && recordIdsByKey.get(sourceKey) !== recordId;
    if (recordId === null || isKeyOfOtherCall) continue;
    storedIdsByRecordId.set(recordId, storedIdsByRecordId.get(recordId) ?? callId);
  }

  const storedKeys = new Set(matches.map((match) => match.sourceKey));
  const newImports = fileImports.filter(({ sourceKey }) => !storedKeys.has(sourceKey));
  return { storedIdsByRecordId, newImports };
}
