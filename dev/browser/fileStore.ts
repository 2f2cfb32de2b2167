import { createFakeFileStore, type FakeFileStore, STORED_DIRECTORY_URI } from '../fileStore.fake';
import { openFileTable } from './fileTable';

/**
 * The memory fake, with stored files mirrored to IndexedDB. The URI of an existing stored file is
 * an object URL, so that `Image` can display it.
 */
export function createBrowserFileStore(): FakeFileStore {
  const files = new Map<string, Uint8Array>();
  const objectUrlsByUri = new Map<string, string>();
  const urisByObjectUrl = new Map<string, string>();
  const resolveUri = (uri: string) => urisByObjectUrl.get(uri) ?? uri;

  function setInMemory(uri: string, bytes: Uint8Array): void {
    files.set(uri, bytes);
    objectUrlsByUri.delete(uri);
  }

  const loadedTable = openFileTable().then(async (table) => {
    for (const uri of await table.listKeys()) setInMemory(uri, await table.get(uri));
    return table;
  });

  const memoryStore = createFakeFileStore({
    keys: () => files.keys(),
    get: (uri) => files.get(resolveUri(uri)),
    set(uriOrObjectUrl, bytes) {
      const uri = resolveUri(uriOrObjectUrl);
      setInMemory(uri, bytes);
      if (uri.startsWith(STORED_DIRECTORY_URI))
        void loadedTable.then((table) => table.put(uri, bytes));
    },
    delete(uriOrObjectUrl) {
      const uri = resolveUri(uriOrObjectUrl);
      files.delete(uri);
      void loadedTable.then((table) => table.delete(uri));
    },
  });

  function runAfterLoad<Arguments extends unknown[], Result>(
    method: (...values: Arguments) => Promise<Result>,
  ) {
    return (...values: Arguments) => loadedTable.then(() => method(...values));
  }

  return {
    ...memoryStore,
    getStoredUri(localPath) {
      const uri = memoryStore.getStoredUri(localPath);
      const bytes = files.get(uri);
      if (!bytes) return uri;
      const objectUrl = objectUrlsByUri.get(uri) ?? URL.createObjectURL(new Blob([bytes.slice()]));
      objectUrlsByUri.set(uri, objectUrl);
      urisByObjectUrl.set(objectUrl, uri);
      return objectUrl;
    },
    getSize: runAfterLoad(memoryStore.getSize),
    readBytes: runAfterLoad(memoryStore.readBytes),
    readText: runAfterLoad(memoryStore.readText),
    readBase64: runAfterLoad(memoryStore.readBase64),
    openReader: runAfterLoad(memoryStore.openReader),
    copy: runAfterLoad(memoryStore.copy),
    move: runAfterLoad(memoryStore.move),
    remove: runAfterLoad(memoryStore.remove),
    listStored: runAfterLoad(memoryStore.listStored),
  };
}
