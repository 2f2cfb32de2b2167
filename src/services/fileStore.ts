export interface ChunkReader {
  readonly size: number;
  /** Resolves fewer than `length` bytes at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): Promise<void>;
}

export interface ChunkWriter {
  /** Appends `chunk` to the file. */
  write(chunk: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * Stored files (attachments, thumbnails, scanned pages) and temporary files.
 *
 * A URI is opaque and can change between launches, so the database holds only a `localPath`.
 * Every method that writes creates the parent directory and replaces an existing file.
 */
export interface FileStore {
  /** `localPath` is a generated file name without a directory, such as `<uuid>.pdf`. */
  getStoredUri(localPath: string): string;
  /**
   * Returns an unused cache URI that ends in `fileName`, which is the name a recipient sees.
   * Pass user text through `createFileName` first.
   */
  createTemporaryUri(fileName: string): string;
  /** Resolves the size in bytes, or null if the file does not exist. */
  getSize(uri: string): Promise<number | null>;
  getFreeByteCount(): Promise<number>;
  readBytes(uri: string): Promise<Uint8Array>;
  readText(uri: string): Promise<string>;
  readBase64(uri: string): Promise<string>;
  /** A string is written as UTF-8. */
  write(uri: string, content: Uint8Array | string): Promise<void>;
  openReader(uri: string): Promise<ChunkReader>;
  openWriter(uri: string): Promise<ChunkWriter>;
  copy(sourceUri: string, destinationUri: string): Promise<void>;
  move(sourceUri: string, destinationUri: string): Promise<void>;
  /** Resolves normally if the file does not exist. */
  remove(uri: string): Promise<void>;
  /** Resolves the `localPath` of every stored file. */
  listStored(): Promise<string[]>;
  /** Removes temporary files, including the copies that pickers, the camera and printing leave. */
  clearCache(): Promise<void>;
}

/** Returns `name`, or throws if it could address a file outside its directory. */
export function requirePathSegment(name: string): string {
  if (/^\.*$|[/\\%]/.test(name)) {
    throw new Error(`name must be a single path segment, received "${name}"`);
  }
  return name;
}
