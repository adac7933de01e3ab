import type { PhoneStore } from '@/dev/fakes/phone-state';
import type { SharedFile, SystemDialogs } from '@/dev/fakes/system-dialogs';
import type { Files } from '@/lib/services';

export interface FakeFiles extends Files {
  listCachedFileNames(): string[];
}

export function createFakeFiles(store: PhoneStore, dialogs: SystemDialogs): FakeFiles {
  const filesByUri = new Map<string, Omit<SharedFile, 'mimeType'>>();

  async function writeFile(fileName: string, content: Uint8Array | string): Promise<string> {
    if (store.getState().shouldFailFileWrites) throw new Error('ENOSPC: no space left on device');
    const uri = `file:///cache/${encodeURIComponent(fileName)}`;
    filesByUri.set(uri, { fileName, content });
    return uri;
  }

  return {
    writeFile,
    writePdf: writeFile,
    async shareFile(uri, mimeType) {
      const file = filesByUri.get(uri);
      if (!file) throw new Error(`uri must name a cached file, received ${uri}`);
      await dialogs.shareFile({ ...file, mimeType });
    },
    pickFile: () => dialogs.pickFile(),
    deleteOldFiles: async () => filesByUri.clear(),
    listCachedFileNames: () => [...filesByUri.values()].map((file) => file.fileName),
  };
}
