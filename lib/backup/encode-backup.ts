import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_SIZE_BYTES,
  MAX_BACKUP_SIZE_MB,
} from '@/lib/backup/backup-format';
import type { Backup } from '@/lib/backup/backup-format';
import { mapInBatches } from '@/lib/batches';
import type { ProgressListener } from '@/lib/batches';
import { UserFacingError } from '@/lib/errors';

function encodeText(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Encodes a member of the top-level object, with its leading comma and one record per line. */
async function encodeList(
  listName: string,
  records: unknown[],
  onProgress?: ProgressListener,
): Promise<Uint8Array[]> {
  function encodeChunk(chunk: unknown[], offset: number): Uint8Array[] {
    const lines = chunk.map((record) => `\n${JSON.stringify(record)}`).join(',');
    return [encodeText(offset > 0 ? `,${lines}` : lines)];
  }

  const chunks = await mapInBatches(records, encodeChunk, onProgress);
  return [encodeText(`,\n"${listName}":[`), ...chunks, encodeText('\n]')];
}

function concatenateChunks(chunks: Uint8Array[], sizeBytes: number): Uint8Array {
  const bytes = new Uint8Array(sizeBytes);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Returns the file as UTF-8. One `JSON.stringify` of a large backup would freeze the screen. */
export async function encodeBackup(
  { createdAt, settings, ...lists }: Backup,
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  const header = { format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt, settings };
  const unclosedHeader = JSON.stringify(header).slice(0, -1);

  const chunks = [encodeText(unclosedHeader)];
  for (const [listName, records] of Object.entries(lists)) {
    const onListProgress = listName === 'calls' ? onProgress : undefined;
    chunks.push(...(await encodeList(listName, records, onListProgress)));
  }
  chunks.push(encodeText('}\n'));

  const sizeBytes = chunks.reduce((total, chunk) => total + chunk.length, 0);
  if (sizeBytes > MAX_BACKUP_SIZE_BYTES) {
    throw new UserFacingError(
      `sizeBytes must be at most ${MAX_BACKUP_SIZE_BYTES}, received ${sizeBytes}`,
      `A backup holds at most ${MAX_BACKUP_SIZE_MB} MB. Export your oldest calls, delete them, and try again.`,
    );
  }
  return concatenateChunks(chunks, sizeBytes);
}
