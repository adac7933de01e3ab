import { resetStorage, storage } from '@/test/device/mocks/expo-file-system';
import { setLocalization } from '@/test/device/mocks/expo-localization';
import { mockPhoneEventsModule } from '@/test/device/mocks/phone-events-module';
import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { files } from '@/device/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function printToStorage({ html = '' } = {}) {
  const uri = 'file:///cache/Print/random-name.pdf';
  storage.directoryUris.add('file:///cache/Print');
  storage.contentsByUri.set(uri, html);
  return { uri, numberOfPages: 1 };
}

function setPickedDocument(content: string, size: number | undefined) {
  const asset = { uri: 'content://documents/7', name: 'backup.json', size, lastModified: 0 };
  storage.contentsByUri.set(asset.uri, content);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
}

beforeEach(() => {
  jest.resetAllMocks();
  resetStorage();
  setLocalization();
  jest.mocked(printToFileAsync).mockImplementation(printToStorage);
});

describe('writeFile', () => {
  test('replaces a file with the same name', async () => {
    await files.writeFile('backup.json', 'first');

    const uri = await files.writeFile('backup.json', 'second');

    expect(uri).toBe('file:///cache/exports/backup.json');
    expect([...storage.contentsByUri]).toEqual([[uri, 'second']]);
  });

  test('writes bytes', async () => {
    const uri = await files.writeFile('calls.xlsx', Uint8Array.of(1, 2, 3));

    expect(storage.contentsByUri.get(uri)).toEqual(Uint8Array.of(1, 2, 3));
  });

  test('rejects when only part of the bytes fit in storage', async () => {
    storage.freeBytes = 2;

    const result = files.writeFile('calls.xlsx', Uint8Array.of(1, 2, 3));

    await expect(result).rejects.toThrow('file size must be 3 bytes, received 2');
  });
});

describe('writePdf', () => {
  test('leaves only the newest PDF, under the requested name', async () => {
    await files.writePdf('calls.pdf', '<p>first</p>');

    const uri = await files.writePdf('calls.pdf', '<p>second</p>');

    expect(uri).toBe('file:///cache/exports/calls.pdf');
    expect([...storage.contentsByUri]).toEqual([[uri, '<p>second</p>']]);
  });

  test.each([
    ['us', 612, 792],
    ['ca', 612, 792],
    ['gb', 595, 842],
  ])('prints for region %s on %d by %d points', async (region, width, height) => {
    mockPhoneEventsModule.getSimRegion.mockReturnValue(region);

    await files.writePdf('calls.pdf', '<p></p>');

    expect(printToFileAsync).toHaveBeenCalledWith({
      html: '<p></p>',
      textZoom: 100,
      width,
      height,
    });
  });
});

test('shareFile opens the share sheet with the MIME type', async () => {
  await files.shareFile('file:///calls.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///calls.pdf', { mimeType: 'application/pdf' });
});

describe('pickFile', () => {
  test('accepts every MIME type and makes no copy', async () => {
    setPickedDocument('{}', 2);

    await files.pickFile();

    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: false });
  });

  test('returns the name and size that the provider reports', async () => {
    setPickedDocument('', 5_000_000_000);

    expect(await files.pickFile()).toMatchObject({ name: 'backup.json', sizeBytes: 5_000_000_000 });
  });

  test('measures a file whose provider reports no size', async () => {
    setPickedDocument('[1, 2]', undefined);

    expect(await files.pickFile()).toMatchObject({ sizeBytes: 6 });
  });

  test('reads the text of the picked file', async () => {
    setPickedDocument('{}', 2);

    const pickedFile = await files.pickFile();

    expect(await pickedFile?.readText()).toBe('{}');
  });

  test('returns null when the user cancels', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });
});

describe('deleteOldFiles', () => {
  test('deletes exports and unfinished PDFs, and keeps the cached fonts', async () => {
    await files.writeFile('backup.json', '{}');
    await printToStorage();
    storage.contentsByUri.set('file:///cache/font.ttf', '');

    await files.deleteOldFiles();

    expect([...storage.contentsByUri.keys()]).toEqual(['file:///cache/font.ttf']);
  });

  test('succeeds before the first export', async () => {
    await expect(files.deleteOldFiles()).resolves.toBeUndefined();
  });
});
