import * as z from 'zod';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_SIZE_BYTES,
  MAX_BACKUP_SIZE_MB,
} from '@/lib/backup/backup-format';
import type { Backup } from '@/lib/backup/backup-format';
import { createDamagedBackupError } from '@/lib/backup/damaged-backup-error';
import type { ProgressListener } from '@/lib/batches';
import { validateBackup } from '@/lib/backup/validate-backup';
import { UserFacingError } from '@/lib/errors';
import type { PickedFile } from '@/lib/services';

const BYTE_ORDER_MARK = /^\uFEFF/;
const FILE_START = `{"format":"${BACKUP_FORMAT}"`;
const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const versionSchema = z.object({ version: z.int().positive() });

function createUnknownFormatError(): UserFacingError {
  return new UserFacingError(
    `file must be a JSON object with format "${BACKUP_FORMAT}"`,
    'This file isn’t a Callworth backup. Look for a .json file whose name starts with “Callworth backup”.',
  );
}

function parseJson(text: string): unknown {
  if (!/\S/.test(text)) throw new UserFacingError('file must not be empty', 'This file is empty.');
  try {
    return JSON.parse(text);
  } catch {
    // The SyntaxError is not passed on, because its message quotes the file.
    const isPartOfBackup = text.includes(BACKUP_FORMAT) || FILE_START.startsWith(text);
    if (!isPartOfBackup) throw createUnknownFormatError();
    throw new UserFacingError(
      'backup must be well-formed JSON',
      'This backup is cut off or damaged: it isn’t valid JSON. Copy or download it again, or choose an earlier one.',
    );
  }
}

function checkFormatVersion(document: unknown): void {
  if (!formatSchema.safeParse(document).success) throw createUnknownFormatError();

  const version = versionSchema.safeParse(document).data?.version;
  if (version === undefined) throw createDamagedBackupError('has no valid “version”');
  if (version > BACKUP_VERSION) {
    throw new UserFacingError(
      `version must be at most ${BACKUP_VERSION}, received ${version}`,
      'This backup was made by a newer version of Callworth. Update the app, then try again.',
    );
  }
}

/** Reads and validates all of `file`. A bad file throws a `UserFacingError` that names the cause. */
export async function readBackupFile(
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_BYTES) {
    throw new UserFacingError(
      `sizeBytes must be at most ${MAX_BACKUP_SIZE_BYTES}, received ${file.sizeBytes}`,
      `This file is over ${MAX_BACKUP_SIZE_MB} MB, which is too large to be a Callworth backup.`,
    );
  }
  const document = parseJson((await file.readText()).replace(BYTE_ORDER_MARK, ''));
  checkFormatVersion(document);
  return validateBackup(document, onProgress);
}
