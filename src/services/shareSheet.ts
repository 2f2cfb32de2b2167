export interface SharedFile {
  /** A `file://` URI. The receiver sees the file under its on-disk name. */
  uri: string;
  mimeType: string;
}

export interface ShareSheet {
  /**
   * Resolves when the sheet closes, whether the user shared the file or cancelled. The receiver
   * may read the file later, so the caller leaves it for the cache cleanup at launch.
   */
  shareFile(file: SharedFile): Promise<void>;
}
