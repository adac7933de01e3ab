import type { Backup, CallRecord } from '@/lib/backup/backup-format';
import { createDamagedBackupError } from '@/lib/backup/damaged-backup-error';
import type { ListName } from '@/lib/backup/damaged-backup-error';
import type { TagKind } from '@/lib/tags/tag';
import { createNameKey } from '@/lib/text';

const MISSING_TAG_DEFECT = 'refers to a tag that isn’t in the file';

/** Throws for the first record of the list for which `findDefect` returns a defect. */
function checkRecords<Name extends ListName>(
  backup: Backup,
  listName: Name,
  findDefect: (record: Backup[Name][number]) => string | null,
): void {
  backup[listName].forEach((record, index) => {
    const defect = findDefect(record);
    if (defect !== null) throw createDamagedBackupError(defect, { listName, index });
  });
}

function checkUniqueKeys<Name extends ListName>(
  backup: Backup,
  listName: Name,
  fieldName: string,
  getKey: (record: Backup[Name][number]) => string | number,
): void {
  const keys = new Set<string | number>();
  checkRecords(backup, listName, (record) => {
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
export function validateReferences(backup: Backup): void {
  checkUniqueKeys(backup, 'workHours', 'weekday', (day) => day.weekday);
  checkUniqueKeys(backup, 'tags', 'id', (tag) => tag.id);
  checkUniqueKeys(backup, 'tags', 'name', (tag) => createNameKey(tag.name));
  checkUniqueKeys(backup, 'clientNumbers', 'phoneNumberE164', (link) => link.phoneNumberE164);
  checkUniqueKeys(backup, 'excludedContacts', 'id', (contact) => contact.id);
  checkUniqueKeys(
    backup,
    'excludedContacts',
    'phoneNumberE164',
    (contact) => contact.phoneNumberE164,
  );
  checkUniqueKeys(backup, 'calls', 'id', (call) => call.id);
  checkUniqueKeys(backup, 'callImports', 'sourceKey', (callImport) => callImport.sourceKey);

  const tagKinds = new Map(backup.tags.map((tag) => [tag.id, tag.kind]));
  checkRecords(backup, 'calls', (call) => findCallTagDefect(call, tagKinds));
  checkRecords(backup, 'clientNumbers', ({ tagId }) => {
    if (!tagKinds.has(tagId)) return MISSING_TAG_DEFECT;
    return tagKinds.get(tagId) === 'client' ? null : 'is linked to a tag that isn’t a client';
  });

  const callIds = new Set(backup.calls.map((call) => call.id));
  checkRecords(backup, 'callImports', ({ callId }) =>
    callId === null || callIds.has(callId) ? null : 'refers to a call that isn’t in the file',
  );
}
