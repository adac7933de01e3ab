import type { Backup, CallRecord } from '@/lib/backup/backup-format';
import { createDamagedBackupError } from '@/lib/backup/damaged-backup-error';
import type { ListName } from '@/lib/backup/damaged-backup-error';
import { processInBatches } from '@/lib/batches';
import type { TagKind } from '@/lib/tags/tag';
import { createNameKey } from '@/lib/text';

const MISSING_TAG_DEFECT = 'refers to a tag that isn’t in the file';

/** Throws for the first record of the list for which `findDefect` returns a defect. */
function checkRecords<Name extends ListName>(
  backup: Backup,
  listName: Name,
  findDefect: (record: Backup[Name][number]) => string | null,
): Promise<void> {
  return processInBatches<Backup[Name][number]>(backup[listName], (records, offset) =>
    records.forEach((record, batchIndex) => {
      const index = offset + batchIndex;
      const defect = findDefect(record);
      if (defect !== null) throw createDamagedBackupError(defect, { listName, index });
    }),
  );
}

function checkUniqueKeys<Name extends ListName>(
  backup: Backup,
  listName: Name,
  fieldName: string,
  getKey: (record: Backup[Name][number]) => string | number,
): Promise<void> {
  const keys = new Set<string | number>();
  return checkRecords(backup, listName, (record) => {
    const key = getKey(record);
    if (keys.has(key)) return `has the same “${fieldName}” as an earlier one`;
    keys.add(key);
    return null;
  });
}

function findCallTagDefect({ tagIds }: CallRecord, tagKinds: Map<string, TagKind>): string | null {
  const kinds = tagIds.map((tagId) => tagKinds.get(tagId));
  if (kinds.includes(undefined)) return MISSING_TAG_DEFECT;
  if (new Set(tagIds).size < tagIds.length) return 'has the same tag twice';
  return kinds.filter((kind) => kind === 'client').length > 1 ? 'has more than one client' : null;
}

/** Checks the rules that span records: the database's unique and foreign keys. */
export async function validateReferences(backup: Backup): Promise<void> {
  await checkUniqueKeys(backup, 'workHours', 'weekday', (day) => day.weekday);
  await checkUniqueKeys(backup, 'tags', 'id', (tag) => tag.id);
  await checkUniqueKeys(backup, 'tags', 'name', (tag) => createNameKey(tag.name));
  await checkUniqueKeys(backup, 'clientNumbers', 'phoneNumberE164', (link) => link.phoneNumberE164);
  await checkUniqueKeys(backup, 'excludedContacts', 'id', (contact) => contact.id);
  await checkUniqueKeys(
    backup,
    'excludedContacts',
    'phoneNumberE164',
    (contact) => contact.phoneNumberE164,
  );
  await checkUniqueKeys(backup, 'calls', 'id', (call) => call.id);
  await checkUniqueKeys(backup, 'callImports', 'sourceKey', (callImport) => callImport.sourceKey);

  const tagKinds = new Map(backup.tags.map((tag) => [tag.id, tag.kind]));
  await checkRecords(backup, 'calls', (call) => findCallTagDefect(call, tagKinds));
  await checkRecords(backup, 'clientNumbers', ({ tagId }) => {
    if (!tagKinds.has(tagId)) return MISSING_TAG_DEFECT;
    return tagKinds.get(tagId) === 'client' ? null : 'is linked to a tag that isn’t a client';
  });

  const callIds = new Set(backup.calls.map((call) => call.id));
  await checkRecords(backup, 'callImports', ({ callId }) =>
    callId === null || callIds.has(callId) ? null : 'refers to a call that isn’t in the file',
  );
}
