export type AttachmentErrorReason =
  'empty' | 'too_large' | 'unsupported' | 'unreadable_image' | 'disk_full';

/** A failure whose cause the user can be told. */
export class AttachmentError extends Error {
  constructor(
    readonly reason: AttachmentErrorReason,
    options?: ErrorOptions,
  ) {
    super(`The file was not attached, reason "${reason}"`, options);
    this.name = 'AttachmentError';
  }
}
