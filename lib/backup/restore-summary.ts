import type { TagRename } from '@/lib/backup/merge-tags';
import { formatCount } from '@/lib/format/count';

/** What a restore does to this phone. */
export interface RestoreSummary {
  addedCallCount: number;
  replacedCallCount: number;
  keptCallCount: number;
  deletedCallCount: number;
  addedTagCount: number;
  updatedClientCount: number;
  tagRenames: TagRename[];
  addedClientNumberCount: number;
  addedExcludedContactCount: number;
  hasDifferentSettings: boolean;
}

export function hasVisibleChanges(summary: RestoreSummary): boolean {
  const counts = [
    summary.addedCallCount,
    summary.replacedCallCount,
    summary.addedTagCount,
    summary.updatedClientCount,
    summary.addedClientNumberCount,
    summary.addedExcludedContactCount,
  ];
  return summary.hasDifferentSettings || counts.some((count) => count > 0);
}

/** Returns a sentence for each thing that the restore leaves out or renames. */
export function listRestoreNotes(summary: RestoreSummary): string[] {
  const { keptCallCount, deletedCallCount, tagRenames } = summary;
  const notes: string[] = [];
  if (keptCallCount > 0) {
    notes.push(`Skips ${formatCount(keptCallCount, 'call')} already on this phone.`);
  }
  if (deletedCallCount > 0) {
    notes.push(`Skips ${formatCount(deletedCallCount, 'call')} that you deleted.`);
  }
  for (const { previousName, name } of tagRenames) {
    notes.push(`Adds “${previousName}” as “${name}”, because another tag has that name.`);
  }
  return notes;
}

export function formatRestoreResult({ addedCallCount, replacedCallCount }: RestoreSummary): string {
  const callCount = addedCallCount + replacedCallCount;
  return callCount > 0 ? `${formatCount(callCount, 'call')} restored` : 'Backup restored';
}
