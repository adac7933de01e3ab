// Import this file before the adapter under test.
type Content = Uint8Array | string;
type PathSegment = string | { uri: string };

export const storage = {
  contentsByUri: new Map<string, Content>(),
  directoryUris: new Set<string>(),
  freeBytes: Infinity,
};

export function resetStorage(): void {
  storage.contentsByUri.clear();
  storage.directoryUris.clear();
  storage.freeBytes = Infinity;
}

class MockPath {
  uri: string;

  constructor(...segments: PathSegment[]) {
    this.uri = segments.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
}

class MockDirectory extends MockPath {
  get exists() {
    return storage.directoryUris.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    storage.directoryUris.add(this.uri);
  }

  delete() {
    if (!storage.directoryUris.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    for (const uri of storage.contentsByUri.keys()) {
      if (uri.startsWith(`${this.uri}/`)) storage.contentsByUri.delete(uri);
    }
  }
}

class MockFile extends MockPath {
  get size() {
    return storage.contentsByUri.get(this.uri)?.length ?? 0;
  }

  open() {
    return { size: this.size, close: jest.fn() };
  }

  async text() {
    return storage.contentsByUri.get(this.uri);
  }

  write(content: Content) {
    const parentUri = this.uri.slice(0, this.uri.lastIndexOf('/'));
    if (!storage.directoryUris.has(parentUri)) throw new Error(`${parentUri} does not exist`);
    storage.contentsByUri.set(this.uri, content.slice(0, storage.freeBytes));
  }

  async move(destination: MockFile, { overwrite = false } = {}) {
    if (storage.contentsByUri.has(destination.uri) && !overwrite) {
      throw new Error(`${destination.uri} already exists`);
    }
    destination.write(storage.contentsByUri.get(this.uri) ?? '');
    storage.contentsByUri.delete(this.uri);
  }
}

jest.mock('expo-file-system', () => ({
  Directory: MockDirectory,
  File: MockFile,
  FileMode: { ReadOnly: 'r' },
  Paths: { cache: 'file:///cache' },
}));
