import type * as z from 'zod';
import {
  backupEnvelopeSchema,
  callImportRecordSchema,
  callRecordSchema,
  clientNumberRecordSchema,
  excludedContactRecordSchema,
  tagRecordSchema,
  workHoursRecordSchema,
} from '@/lib/backup/backup-format';
import type { Backup } from '@/lib/backup/backup-format';
import { createDamagedBackupError } from '@/lib/backup/damaged-backup-error';
import type { ListName, RecordPosition } from '@/lib/backup/damaged-backup-error';
import { mapInBatches } from '@/lib/batches';
import type { ProgressListener } from '@/lib/batches';
import { validateReferences } from '@/lib/backup/validate-references';

/** Names the field and omits its value, which can be a name, a note or a phone number. */
function describeDefect({ issues: [issue] }: z.ZodError): string {
  if (issue?.path.length) return `has no valid “${issue.path.join('.')}”`;
  return issue?.code === 'custom' ? issue.message : 'can’t be read';
}

function parseValue<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  position?: RecordPosition,
): Output {
  const result = schema.safeParse(value);
  if (!result.success) throw createDamagedBackupError(describeDefect(result.error), position);
  return result.data;
}

/** Returns `document` without unknown members. Throws for the first defect. */
export async function validateBackup(
  document: unknown,
  onProgress: ProgressListener,
): Promise<Backup> {
  const envelope = parseValue(backupEnvelopeSchema, document);

  function parseList<Output>(
    listName: ListName,
    schema: z.ZodType<Output>,
    onListProgress?: ProgressListener,
  ): Promise<Output[]> {
    return mapInBatches(
      envelope[listName],
      (records, offset) =>
        records.map((record, index) =>
          parseValue(schema, record, { listName, index: offset + index }),
        ),
      onListProgress,
    );
  }

  const backup: Backup = {
    createdAt: envelope.createdAt,
    settings: envelope.settings,
    workHours: await parseList('workHours', workHoursRecordSchema),
    tags: await parseList('tags', tagRecordSchema),
    clientNumbers: await parseList('clientNumbers', clientNumberRecordSchema),
    excludedContacts: await parseList('excludedContacts', excludedContactRecordSchema),
    calls: await parseList('calls', callRecordSchema, onProgress),
    callImports: await parseList('callImports', callImportRecordSchema),
  };
  await validateReferences(backup);
  return backup;
}
