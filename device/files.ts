import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { locale } from '@/device/locale';
import { getPaperSize } from '@/device/paper-size';
import type { Files, PickedFile } from '@/lib/services';

const OUTPUT_DIRECTORY_NAME = 'exports';
/** expo-print writes here, and leaves the file behind when rendering fails. */
const PRINT_DIRECTORY_NAME = 'Print';

function prepareOutputFile(fileName: string): File {
  const outputDirectory = new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME);
  outputDirectory.create({ idempotent: true, intermediates: true });
  return new File(outputDirectory, fileName);
}

async function writeFile(fileName: string, content: Uint8Array | string): Promise<string> {
  const file = prepareOutputFile(fileName);
  file.write(content);
  // Bytes go through a single FileChannel.write, which stops without an error when storage fills.
  if (typeof content !== 'string' && file.size !== content.byteLength) {
    throw new Error(`file size must be ${content.byteLength} bytes, received ${file.size}`);
  }
  return file.uri;
}

async function writePdf(fileName: string, html: string): Promise<string> {
  // Without `textZoom`, the system's font size would scale the document's text.
  const pdf = await printToFileAsync({
    html,
    textZoom: 100,
    ...getPaperSize(locale.getPhoneRegion()),
  });
  const file = prepareOutputFile(fileName);
  await new File(pdf.uri).move(file, { overwrite: true });
  return file.uri;
}

function measureSizeBytes(file: File): number {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.size ?? 0;
  } finally {
    handle.close();
  }
}

async function pickFile(): Promise<PickedFile | null> {
  // Providers disagree on the MIME type of JSON. Reading in place leaves no copy in the cache.
  const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;

  const file = new File(asset.uri);
  return {
    name: asset.name,
    // A document provider may omit the size.
    sizeBytes: asset.size ?? measureSizeBytes(file),
    readText: () => file.text(),
  };
}

async function deleteOldFiles(): Promise<void> {
  for (const directoryName of [OUTPUT_DIRECTORY_NAME, PRINT_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}

export const files: Files = {
  writeFile,
  writePdf,
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  pickFile,
  deleteOldFiles,
};
