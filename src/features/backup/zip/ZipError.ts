export type ZipErrorCode = 'damaged' | 'unsupported' | 'entry_too_large';

export class ZipError extends Error {
  constructor(
    readonly code: ZipErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'ZipError';
  }
}
