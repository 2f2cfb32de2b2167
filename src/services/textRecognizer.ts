export interface TextRecognizer {
  /** Runs on the device. `imageUri` must be an upright image with an ASCII file name. */
  recognize(imageUri: string): Promise<string>;
}
