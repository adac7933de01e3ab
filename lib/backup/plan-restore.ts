import type { Backup } from '@/lib/backup/backup-format';
import { convertRecordToTag } from '@/lib/backup/backup-records';
import { mergeCalls } from '@/lib/backup/merge-calls';
import { mergeTags } from '@/lib/backup/merge-tags';
import type { ProgressListener } from '@/lib/batches';
import type { RestoreSummary } from '@/lib/backup/restore-summary';
import type { RestoreChanges } from '@/lib/db/backup-repository';
import type { Runtime } from '@/lib/runtime';
import type { ExcludedContact } from '@/lib/settings/excluded-contact';
import type { ClientNumber, Tag } from '@/lib/tags/tag';

export interface RestorePlan {
  changes: RestoreChanges;
  summary: RestoreSummary;
}

async function listNewClientNumbers(
  { repositories }: Runtime,
  backup: Backup,
  tagsByRecordId: Map<string, Tag>,
): Promise<ClientNumber[]> {
  const storedLinks = await repositories.backups.listClientNumbers();
  const linkedNumbers = new Set(storedLinks.map((link) => link.phoneNumberE164));
  return backup.clientNumbers.flatMap(({ phoneNumberE164, tagId }) => {
    const client = tagsByRecordId.get(tagId);
    return client && !linkedNumbers.has(phoneNumberE164)
      ? { phoneNumberE164, tagId: client.id }
      : [];
  });
}

async function listNewExcludedContacts(
  runtime: Runtime,
  backup: Backup,
): Promise<ExcludedContact[]> {
  const storedContacts = await runtime.repositories.settings.listExcludedContacts();
  const storedNumbers = new Set(storedContacts.map((contact) => contact.phoneNumberE164));
  const storedIds = new Set(storedContacts.map((contact) => contact.id));
  return backup.excludedContacts
    .filter((contact) => !storedNumbers.has(contact.phoneNumberE164))
    .map((contact) =>
      storedIds.has(contact.id) ? { ...contact, id: runtime.createId() } : contact,
    );
}

async function hasDifferentSettings({ repositories }: Runtime, backup: Backup): Promise<boolean> {
  const settings = await repositories.settings.getSettings();
  const week = await repositories.settings.listWorkHours();
  return (
    settings.reminderEnabled !== backup.settings.reminderEnabled ||
    settings.reminderTime !== backup.settings.reminderTime ||
    settings.roundingMinutes !== backup.settings.roundingMinutes ||
    backup.workHours.some(({ weekday, enabled, start, end }) => {
      const day = week[weekday];
      return day?.enabled !== enabled || day.start !== start || day.end !== end;
    })
  );
}

/** On a phone without calls, the restored file is a backup of every call that it will have. */
async function getRestoredSettings(
  { repositories }: Runtime,
  backup: Backup,
): Promise<RestoreChanges['settings']> {
  const { totalCount } = await repositories.callLists.getCallCounts();
  return totalCount === 0
    ? { ...backup.settings, lastBackupAt: backup.createdAt }
    : backup.settings;
}

/** Compares `backup` with the stored data, and writes nothing. */
export async function planRestore(
  runtime: Runtime,
  backup: Backup,
  onProgress: ProgressListener,
): Promise<RestorePlan> {
  const { repositories, createId } = runtime;
  const storedTags = await repositories.tags.listTags();
  const tagMerge = mergeTags(backup.tags.map(convertRecordToTag), storedTags, createId);
  const callMerge = await mergeCalls(repositories, backup, tagMerge.tagsByRecordId, onProgress);
  const clientNumbers = await listNewClientNumbers(runtime, backup, tagMerge.tagsByRecordId);
  const excludedContacts = await listNewExcludedContacts(runtime, backup);

  return {
    changes: {
      settings: await getRestoredSettings(runtime, backup),
      workHours: backup.workHours,
      tags: [...tagMerge.addedTags, ...tagMerge.updatedClients],
      clientNumbers,
      excludedContacts,
      calls: callMerge.addedCalls.concat(callMerge.replacedCalls),
      callImports: callMerge.addedImports,
    },
    summary: {
      addedCallCount: callMerge.addedCalls.length,
      replacedCallCount: callMerge.replacedCalls.length,
      keptCallCount: callMerge.keptCount,
      deletedCallCount: callMerge.deletedCount,
      addedTagCount: tagMerge.addedTags.length,
      updatedClientCount: tagMerge.updatedClients.length,
      tagRenames: tagMerge.renames,
      addedClientNumberCount: clientNumbers.length,
      addedExcludedContactCount: excludedContacts.length,
      hasDifferentSettings: await hasDifferentSettings(runtime, backup),
    },
  };
}
