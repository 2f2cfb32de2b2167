import type { FileStore } from '@/services/fileStore';

/**
 * Makes the call at `stepIndex` reject, counting the calls of `fileStore` and of the readers and
 * writers that it opens. The returned function ends that, and tells whether the fault fired.
 */
export function injectFileFault(fileStore: FileStore, stepIndex: number): () => boolean {
  const original = { ...fileStore };
  let callCount = 0;

  function countCalls<Values extends unknown[], Result>(
    method: (...values: Values) => Promise<Result>,
  ) {
    return async (...values: Values) => {
      callCount += 1;
      if (callCount === stepIndex + 1) throw new Error(`Injected failure at step ${stepIndex}`);
      return method(...values);
    };
  }

  Object.assign(fileStore, {
    getSize: countCalls(original.getSize),
    getFreeByteCount: countCalls(original.getFreeByteCount),
    listStored: countCalls(original.listStored),
    readBytes: countCalls(original.readBytes),
    readBase64: countCalls(original.readBase64),
    write: countCalls(original.write),
    move: countCalls(original.move),
    remove: countCalls(original.remove),
    openReader: countCalls(async (uri: string) => {
      const { size, read, close } = await original.openReader(uri);
      return { size, read: countCalls(read), close: countCalls(close) };
    }),
    openWriter: countCalls(async (uri: string) => {
      const { write, close } = await original.openWriter(uri);
      return { write: countCalls(write), close: countCalls(close) };
    }),
  });

  return () => {
    Object.assign(fileStore, original);
    return callCount > stepIndex;
  };
}
