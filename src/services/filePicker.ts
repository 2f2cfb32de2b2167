export interface PickedFile {
  /** A temporary copy, which the caller moves or removes. */
  uri: string;
  /** Null for a photo that the library gives no name. */
  name: string | null;
}

/** Both methods resolve null when the user cancels. */
export interface FilePicker {
  /** `mimeTypes` only filters the list: the caller still checks the size and the content. */
  pickDocument(mimeTypes: readonly string[]): Promise<PickedFile | null>;
  pickPhoto(): Promise<PickedFile | null>;
}
