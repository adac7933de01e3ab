import type { Backup } from '@/lib/backup/backup-format';
import type { Call } from '@/lib/calls/call';
import type { Repositories } from '@/lib/db/repositories';

/** A later part of a split call has no import. A manual one starts as a call with its number ends. */
function selectSplitParts(backup: Backup, calls: Call[]): Call[] {
  const importedCallIds = new Set(backup.callImports.map((callImport) => callImport.callId));
  const endKeys = new Set(backup.calls.map((call) => `${call.endedAt} ${call.rawNumber}`));
  return calls.filter(
    (call) =>
      !importedCallIds.has(call.id) &&
      (call.source === 'auto' || endKeys.has(`${call.startedAt} ${call.rawNumber}`)),
  );
}

/**
 * Returns the ids of the split parts among `newCalls` whose minutes stay on this phone in another
 * call: the unsplit one, or a part of a different split. Adding them would bill the minutes twice.
 */
export async function findDuplicatePartIds(
  repositories: Repositories,
  backup: Backup,
  newCalls: Call[],
  replacedCalls: Call[],
): Promise<Set<string>> {
  const replacedCallIds = new Set(replacedCalls.map((call) => call.id));
  const partIds = new Set<string>();
  for (const part of selectSplitParts(backup, newCalls)) {
    const overlappingCalls = await repositories.calls.listOverlappingCalls(part);
    const isDuplicate = overlappingCalls.some(
      (call) => call.phoneNumberE164 === part.phoneNumberE164 && !replacedCallIds.has(call.id),
    );
    if (isDuplicate) partIds.add(part.id);
  }
  return partIds;
}
