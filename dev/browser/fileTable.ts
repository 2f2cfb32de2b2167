const STORE_NAME = 'files';

function awaitRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Opens the IndexedDB table that keeps stored files across page loads, keyed by URI. */
export async function openFileTable() {
  const openRequest = indexedDB.open('onrecord-files');
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await awaitRequest(openRequest);
  const getStore = () => database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);

  return {
    listKeys: async () => (await awaitRequest(getStore().getAllKeys())).map(String),
    get: (key: string) => awaitRequest<Uint8Array>(getStore().get(key)),
    put: (key: string, bytes: Uint8Array) => awaitRequest(getStore().put(bytes, key)),
    delete: (key: string) => awaitRequest(getStore().delete(key)),
  };
}
